import { jest } from '@jest/globals';
import { createEngineClient } from '../../src/pdf/engineClient.js';

let client;

const getState = () => client.store.getState();
const answerRequest = (response) => client.receiveResponse(getState().requests[0].id, response);

beforeEach(() => {
  jest.useFakeTimers();
  client = createEngineClient();
});
afterEach(() => jest.useRealTimers());

test('needs no WebView before the first request', () => {
  expect(getState().hostKey).toBeNull();
});

test('releases the WebView after a minute without requests', async () => {
  client.engine.openDocument('a.pdf');
  answerRequest({ result: {} });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getState().hostKey).toBeNull();
});

test('repeats an unanswered request in a new WebView', async () => {
  const opening = client.engine.openDocument('a.pdf');
  const firstHostKey = getState().hostKey;

  await jest.advanceTimersByTimeAsync(45_000);
  answerRequest({ result: { pageCount: 3 } });

  expect(await opening).toEqual({ pageCount: 3 });
  expect(getState().hostKey).not.toBe(firstHostKey);
});

test.each([
  ['openDocument', 'PDF_READER_FAILED'],
  ['renderPage', 'PDF_PAGE_DAMAGED'],
])('fails %s with %s after two timeouts', async (method, expectedCode) => {
  const errorCode = client.engine[method]('a.pdf').catch((error) => error.code);

  await jest.advanceTimersByTimeAsync(90_000);

  expect(await errorCode).toBe(expectedCode);
});

test('ignores the late response to a request that timed out', async () => {
  client.engine.openDocument('a.pdf');
  const [{ id }] = getState().requests;
  await jest.advanceTimersByTimeAsync(45_000);

  client.receiveResponse(id, { result: {} });

  expect(getState().requests).toHaveLength(1);
});
