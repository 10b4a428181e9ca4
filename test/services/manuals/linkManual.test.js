import fc from 'fast-check';
import { FAKE_LINKS } from '../../../dev/standIns/httpAdapter.js';
import { addManualFromLink, parseManualLink } from '../../../src/services/manuals/linkManual.js';
import { getManual, listProductManuals, rescanManual } from '../../../src/services/manuals/manuals.js';
import { ENGLISH_PAGE } from '../../fixtures/pageTexts.js';
import { restartTestLibrary } from '../../support/testLibrary.js';
import {
  createPickedPdf,
  importAndWait,
  listStoredFiles,
  openLibraryWithProduct,
  suspendCall,
  waitForManual,
} from '../../support/testManuals.js';

const OFFLINE = { controls: { network: 'offline' } };

async function fetchLink({ context, productId }, link) {
  const { id } = await addManualFromLink(context, { productId, link });
  return waitForManual(context, id);
}

describe('parseManualLink', () => {
  test.each([
    ['  https://manuals.example/a.pdf\n', 'https://manuals.example/a.pdf'],
    ['manuals.example/a.pdf', 'https://manuals.example/a.pdf'],
    ['manuals.example:8443/a.pdf', 'https://manuals.example:8443/a.pdf'],
    ['HTTP://Manuals.Example/A.pdf#page=3', 'http://manuals.example/A.pdf'],
    ['<https://manuals.example/a.pdf>.', 'https://manuals.example/a.pdf'],
    ['\u200ehttps://manuals.example/user guide.pdf', 'https://manuals.example/user%20guide.pdf'],
    ['Norda manual\nhttps://manuals.example/a.pdf', 'https://manuals.example/a.pdf'],
  ])('reads %j as %s', (text, expectedUrl) => {
    expect(parseManualLink(text)).toBe(expectedUrl);
  });

  test.each([
    ['   ', 'LINK_EMPTY'],
    ['ftp://manuals.example/a.pdf', 'LINK_SCHEME_UNSUPPORTED'],
    ['file:///manual.pdf', 'LINK_SCHEME_UNSUPPORTED'],
    ['dishwasher manual', 'LINK_INVALID'],
    ['manual.pdf', 'LINK_INVALID'],
    ['https://', 'LINK_INVALID'],
  ])('refuses %j with %s', (text, code) => {
    expect(() => parseManualLink(text)).toThrow(expect.objectContaining({ code }));
  });

  test('gives an http URL or a link error for any text', () => {
    function describeOutcome(text) {
      try {
        return parseManualLink(text);
      } catch (error) {
        return error.code;
      }
    }
    const texts = fc
      .tuple(fc.constantFrom('', 'http://', 'a.example/'), fc.string())
      .map((parts) => parts.join(''));
    fc.assert(
      fc.property(texts, (text) => expect(describeOutcome(text)).toMatch(/^(https?:\/\/|LINK_)/)),
      { seed: 1 },
    );
  });
});

test('downloads and indexes a linked PDF', async () => {
  const manual = await fetchLink(await openLibraryWithProduct(), FAKE_LINKS.pdf);

  expect(manual).toMatchObject({ status: 'ready', source: 'link', sourceUrl: FAKE_LINKS.pdf, pageCount: 2 });
});

test.each([
  [FAKE_LINKS.notFound, 'LINK_NOT_FOUND'],
  [FAKE_LINKS.webPage, 'LINK_IS_WEB_PAGE'],
  [FAKE_LINKS.timeout, 'LINK_TIMEOUT'],
  [FAKE_LINKS.serverError, 'LINK_SERVER_ERROR'],
  ['https://other.example/a.pdf', 'LINK_UNREACHABLE'],
])('fails %s with %s', async (link, errorCode) => {
  expect(await fetchLink(await openLibraryWithProduct(), link)).toMatchObject({
    status: 'failed',
    errorCode,
  });
});

test('adds one manual for a link that is submitted twice', async () => {
  const library = await openLibraryWithProduct();

  await Promise.all([fetchLink(library, FAKE_LINKS.pdf), fetchLink(library, FAKE_LINKS.pdf)]);

  expect(await listProductManuals(library.context, library.productId)).toHaveLength(1);
});

test('keeps a link in downloading while offline', async () => {
  const manual = await fetchLink(await openLibraryWithProduct(OFFLINE), FAKE_LINKS.pdf);

  expect(manual).toMatchObject({ status: 'downloading', isWaitingForConnection: true });
});

test('indexes other manuals while a link waits for a connection', async () => {
  const library = await openLibraryWithProduct(OFFLINE);
  await fetchLink(library, FAKE_LINKS.pdf);

  expect((await importAndWait(library, createPickedPdf([ENGLISH_PAGE]))).status).toBe('ready');
});

test('completes a queued link when the connection returns after a restart', async () => {
  const library = await openLibraryWithProduct(OFFLINE);
  const { id } = await fetchLink(library, FAKE_LINKS.pdf);
  const context = await restartTestLibrary(library.context);

  context.controls.setState({ network: 'online' });

  expect((await waitForManual(context, id)).status).toBe('ready');
});

describe('a download that has received its first chunk', () => {
  async function startDownload() {
    const { context, productId } = await openLibraryWithProduct();
    const suspension = suspendCall(context.fileStore, 'appendBytes', 2);
    const { id } = await addManualFromLink(context, { productId, link: FAKE_LINKS.pdf });
    await suspension.reached;
    return { context, id, resume: suspension.resume };
  }

  test('reports its progress', async () => {
    const { context, id } = await startDownload();

    const { downloadedBytes, totalBytes } = await getManual(context, id);

    expect(downloadedBytes).toBe(Math.ceil(totalBytes / 8));
  });

  test('waits, with no partial file, when the connection is lost', async () => {
    const { context, id, resume } = await startDownload();

    context.controls.setState({ network: 'offline' });
    resume();

    expect((await waitForManual(context, id)).status).toBe('downloading');
    expect(listStoredFiles(context)).toEqual([]);
  });
});

test('Re-scan fetches a failed download again', async () => {
  const library = await openLibraryWithProduct();
  const { context } = library;
  const { get } = context.httpClient;
  context.httpClient.get = (_url, config) => get(FAKE_LINKS.notFound, config);
  const { id } = await fetchLink(library, FAKE_LINKS.pdf);
  context.httpClient.get = get;

  await rescanManual(context, id);

  expect(await waitForManual(context, id)).toMatchObject({ status: 'ready', errorCode: null });
});
