import { readFileSync } from 'node:fs';
import { jest } from '@jest/globals';
import * as pdfjs from 'pdfjs-dist/legacy/build/pdf.mjs';
import { NODE_DOCUMENT_OPTIONS } from '../../scripts/adapters/pdfEngine.js';
import { encodeBase64 } from '../../src/pdf/base64.js';
import { createEngineClient } from '../../src/pdf/engineClient.js';
import { createEngineServer } from '../../src/pdf/engineServer.js';
import { createPdf } from '../fixtures/pdfFiles.js';
import { addTeardownTask } from '../support/teardown.js';

const copyAsJson = (value) => JSON.parse(JSON.stringify(value));

/** Connects a client to a server through JSON, as the WebView's bridge does. */
function connectEngine(pdfBytes) {
  const { engine, store, receiveResponse } = createEngineClient();
  const bridge = {
    getFileSize: async () => pdfBytes.length,
    readRange: async (_path, offset, length) => encodeBase64(pdfBytes.subarray(offset, offset + length)),
    readDataFile: jest.fn(async (kind, fileName) =>
      readFileSync(NODE_DOCUMENT_OPTIONS[kind] + fileName, 'base64'),
    ),
    sendResponse: jest.fn((id, response) => receiveResponse(id, copyAsJson(response))),
  };
  const server = createEngineServer(pdfjs, bridge);
  store.subscribe(({ requests }) => server.handleRequests(copyAsJson(requests)));
  addTeardownTask(server.close);
  return { engine, bridge };
}

// The client's idle timer would otherwise outlive the test.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('answers concurrent requests once each', async () => {
  const { engine, bridge } = connectEngine(await createPdf([{ text: 'First' }, { text: 'Second' }]));

  const layouts = await Promise.all(
    [1, 2].map((pageNumber) => engine.extractPageLayout('a.pdf', pageNumber)),
  );

  expect(layouts.map((layout) => layout.lines[0].text)).toEqual(['First', 'Second']);
  expect(bridge.sendResponse).toHaveBeenCalledTimes(2);
});

test('loads a standard font over the bridge', async () => {
  const { engine, bridge } = connectEngine(await createPdf([{ text: 'First' }]));

  await engine.renderPage('a.pdf', 1, 100);

  expect(bridge.readDataFile).toHaveBeenCalledWith('standardFontDataUrl', 'LiberationSans-Regular.ttf');
});

test('keeps the code of an error', async () => {
  const { engine } = connectEngine(await createPdf([{}], { needsPassword: true }));

  await expect(engine.openDocument('a.pdf')).rejects.toMatchObject({ code: 'PDF_PASSWORD_REQUIRED' });
});
