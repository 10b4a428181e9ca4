import {
  createNetworkError,
  createStatusError,
  createTimeoutError,
} from '../../src/services/manuals/httpClient.js';

const HOST_NAME = 'manuals.example';
const CHUNK_COUNT = 8;
const WEB_PAGE = '<!DOCTYPE html><html><body><h1>Support</h1></body></html>';

/** The links that the fake adapter knows. Any other path gives a 404, and any other host is unreachable. */
export const FAKE_LINKS = {
  pdf: `https://${HOST_NAME}/dishwasher.pdf`,
  notFound: `https://${HOST_NAME}/missing.pdf`,
  webPage: `https://${HOST_NAME}/support`,
  timeout: `https://${HOST_NAME}/timeout.pdf`,
  serverError: `https://${HOST_NAME}/server-error.pdf`,
};

/** Returns an axios adapter that makes no request. It waits `chunkDelay` milliseconds before each chunk. */
export function createFakeHttpAdapter({ controls, createPdfBytes, chunkDelay = 0 }) {
  function assertReachable(config) {
    const isOnline = controls.getState().network === 'online';
    if (isOnline && !config.signal?.aborted && new URL(config.url).hostname === HOST_NAME) return;
    throw createNetworkError(`${config.url} is unreachable`, config);
  }

  async function sendBody(bytes, config) {
    const chunkLength = Math.ceil(bytes.length / CHUNK_COUNT);
    for (let offset = 0; offset < bytes.length; offset += chunkLength) {
      if (chunkDelay > 0) await new Promise((resolve) => setTimeout(resolve, chunkDelay));
      assertReachable(config);
      await config.onChunk(bytes.slice(offset, offset + chunkLength), bytes.length);
    }
    return { status: 200, headers: {}, data: null, config };
  }

  return async function sendFakeRequest(config) {
    assertReachable(config);
    switch (config.url.replace(/^http:/, 'https:')) {
      case FAKE_LINKS.pdf:
        return sendBody(await createPdfBytes(), config);
      case FAKE_LINKS.webPage:
        return sendBody(new TextEncoder().encode(WEB_PAGE), config);
      case FAKE_LINKS.timeout:
        throw createTimeoutError(config);
      case FAKE_LINKS.serverError:
        throw createStatusError(503, config);
      default:
        throw createStatusError(404, config);
    }
  };
}
