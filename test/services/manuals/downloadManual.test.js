import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { createHttpClient, createStreamingAdapter } from '../../../src/services/manuals/httpClient.js';
import { MAX_FILE_BYTES } from '../../../src/services/manuals/limits.js';
import { addManualFromLink } from '../../../src/services/manuals/linkManual.js';
import { deleteManual } from '../../../src/services/manuals/manuals.js';
import { createFakeImageBytes, createFakePdfBytes } from '../../fakes/fakeFiles.js';
import { ENGLISH_PAGE } from '../../fixtures/pageTexts.js';
import { addTeardownTask } from '../../support/teardown.js';
import { listStoredFiles, openLibraryWithProduct, waitForManual } from '../../support/testManuals.js';

const PDF_BYTES = createFakePdfBytes([ENGLISH_PAGE]);

/** Starts a download from a loopback server. `respond(response, requestNumber, path)` answers each request. */
async function startDownload(respond, clientOptions) {
  const requestPaths = [];
  const server = createServer(({ url }, response) => respond(response, requestPaths.push(url), url));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addTeardownTask(() => server.close().closeAllConnections());

  const httpClient = createHttpClient(createStreamingAdapter(fetch), { retryDelay: 1, ...clientOptions });
  const { context, productId } = await openLibraryWithProduct({ httpClient });
  const link = `http://127.0.0.1:${server.address().port}/manual.pdf`;
  const { id } = await addManualFromLink(context, { productId, link });
  return { context, id, server, requestPaths };
}

async function downloadFromServer(respond, clientOptions) {
  const { context, id, requestPaths } = await startDownload(respond, clientOptions);
  return { ...(await waitForManual(context, id)), context, requestCount: requestPaths.length };
}

test('accepts a PDF that is served as application/octet-stream', async () => {
  const result = await downloadFromServer((response) =>
    response.writeHead(200, { 'content-type': 'application/octet-stream' }).end(PDF_BYTES),
  );

  expect(result.status).toBe('ready');
});

test('accepts an image', async () => {
  const result = await downloadFromServer((response) => response.end(createFakeImageBytes(ENGLISH_PAGE)));

  expect(result).toMatchObject({ status: 'ready', fileType: 'images' });
});

test('accepts a compressed response', async () => {
  const body = gzipSync(PDF_BYTES, { level: 0 });
  const result = await downloadFromServer((response) =>
    response.writeHead(200, { 'content-encoding': 'gzip', 'content-length': body.length }).end(body),
  );

  expect(result.status).toBe('ready');
});

test('follows redirects', async () => {
  const result = await downloadFromServer((response, _requestNumber, path) =>
    path === '/moved.pdf'
      ? response.end(PDF_BYTES)
      : response.writeHead(302, { location: '/moved.pdf' }).end(),
  );

  expect(result.status).toBe('ready');
});

test.each([
  ['an error page that is served as a PDF', '<html><body>Sign in</body></html>', 'LINK_IS_WEB_PAGE'],
  ['a JSON body', '{"error":true}', 'LINK_WRONG_TYPE'],
  ['an empty body', '', 'FILE_EMPTY'],
])('refuses %s', async (_description, body, errorCode) => {
  const result = await downloadFromServer((response) =>
    response.writeHead(200, { 'content-type': 'application/pdf' }).end(body),
  );

  expect(result).toMatchObject({ errorCode, requestCount: 1 });
});

test.each([
  [404, 'LINK_NOT_FOUND', 1],
  [403, 'LINK_REFUSED', 1],
  [503, 'LINK_SERVER_ERROR', 4],
])('fails status %i with %s after %i requests', async (status, errorCode, requestCount) => {
  const result = await downloadFromServer((response) => response.writeHead(status).end());

  expect(result).toMatchObject({ status: 'failed', errorCode, requestCount });
});

test('succeeds on the third retry', async () => {
  const result = await downloadFromServer((response, requestNumber) =>
    requestNumber < 4 ? response.writeHead(500).end() : response.end(PDF_BYTES),
  );

  expect(result.status).toBe('ready');
});

test('starts from an empty file after the connection breaks mid-transfer', async () => {
  const result = await downloadFromServer((response, requestNumber) => {
    response.writeHead(200, { 'content-length': PDF_BYTES.length });
    if (requestNumber === 1) response.write(PDF_BYTES.subarray(0, 40), () => response.destroy());
    else response.end(PDF_BYTES);
  });

  expect(result).toMatchObject({ status: 'ready', downloadedBytes: PDF_BYTES.length });
});

test('times out when the body stops arriving', async () => {
  const result = await downloadFromServer((response) => response.write('%PDF-'), { timeout: 50 });

  expect(result.errorCode).toBe('LINK_TIMEOUT');
});

test('refuses a declared length over the limit at the first chunk', async () => {
  const result = await downloadFromServer((response) =>
    response.writeHead(200, { 'content-length': MAX_FILE_BYTES + 1 }).write('%PDF-'),
  );

  expect(result.errorCode).toBe('FILE_TOO_LARGE');
});

test('stops an endless body at the limit, and removes it', async () => {
  const chunk = Buffer.alloc(1024 * 1024);
  const result = await downloadFromServer((response) =>
    response.on('drain', () => response.write(chunk)).write(chunk),
  );

  expect(result.errorCode).toBe('FILE_TOO_LARGE');
  expect(listStoredFiles(result.context)).toEqual([]);
});

test('deleting the manual ends a stalled download and leaves no file', async () => {
  const { context, id, server } = await startDownload((response) => response.write('%PDF-'));
  const [, response] = await once(server, 'request');

  await Promise.all([deleteManual(context, id), once(response, 'close')]);

  expect(listStoredFiles(context)).toEqual([]);
});
