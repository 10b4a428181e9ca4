import { act, render } from '@testing-library/react-native';
import PdfEnginePage from '../../src/adapters/pdf/PdfEnginePage.js';
import { createWebViewPdfReader } from '../../src/adapters/pdf/webViewPdfReader.js';

jest.mock('../../src/adapters/pdf/PdfEnginePage.js', () => jest.fn(() => null));
jest.mock('../../src/adapters/pdf/dataFiles.js', () => ({ readDataFile: jest.fn() }));

const getPageProps = () => PdfEnginePage.mock.lastCall[0];

function startRendering() {
  const fileStore = { appendBytes: jest.fn(), readRange: async () => Uint8Array.of(1, 2, 255) };
  const { pdfReader, PdfReaderHost } = createWebViewPdfReader(fileStore);
  const rendering = pdfReader.renderPage('a.pdf', 4, { outputPath: 'page.jpg', maxDimension: 320 });
  render(<PdfReaderHost />);
  return { fileStore, rendering };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('gives the page a request that was made before the host was mounted', () => {
  startRendering();

  expect(getPageProps().requests).toMatchObject([{ method: 'renderPage', parameters: ['a.pdf', 4, 320] }]);
});

test('sends file ranges as base64', async () => {
  startRendering();

  expect(await getPageProps().readRange('a.pdf', 0, 3)).toBe('AQL/');
});

test('writes the rendered page to outputPath', async () => {
  const { fileStore, rendering } = startRendering();
  const { requests, sendResponse } = getPageProps();

  act(() => sendResponse(requests[0].id, { result: 'AQL/' }));
  await rendering;

  expect(fileStore.appendBytes).toHaveBeenCalledWith('page.jpg', Uint8Array.of(1, 2, 255));
});
