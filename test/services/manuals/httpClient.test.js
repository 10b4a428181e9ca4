import { jest } from '@jest/globals';
import { createHttpClient, createStreamingAdapter } from '../../../src/services/manuals/httpClient.js';

const CHUNK_INTERVAL = 20_000;

function createClient({ chunkCount, contentLength }) {
  let sentCount = 0;
  async function read() {
    await new Promise((resolve) => setTimeout(resolve, CHUNK_INTERVAL));
    sentCount += 1;
    return sentCount > chunkCount ? { done: true } : { done: false, value: new Uint8Array(10) };
  }
  const headers = new Headers({ 'content-length': contentLength });
  return createHttpClient(
    createStreamingAdapter(async () => ({ status: 200, headers, body: { getReader: () => ({ read }) } })),
  );
}

async function requestOutcome(client) {
  const outcome = client.get('https://manuals.example/a.pdf', { onChunk() {} }).then(
    (response) => response.status,
    (error) => error.code,
  );
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('lets a transfer outlast the timeout while data keeps arriving', async () => {
  expect(await requestOutcome(createClient({ chunkCount: 5, contentLength: '50' }))).toBe(200);
});

test('treats a body that is shorter than declared as a network error', async () => {
  expect(await requestOutcome(createClient({ chunkCount: 2, contentLength: '50' }))).toBe('ERR_NETWORK');
});

test('times out when no response arrives', async () => {
  const client = createHttpClient(createStreamingAdapter(() => new Promise(() => {})));

  expect(await requestOutcome(client)).toBe('ETIMEDOUT');
});
