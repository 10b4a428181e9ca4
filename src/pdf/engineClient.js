import { createStore } from 'zustand/vanilla';
import { AppError } from '../services/errors.js';

const REQUEST_TIMEOUT_MILLISECONDS = 45_000;
const MAX_ATTEMPT_COUNT = 2;
const IDLE_TIMEOUT_MILLISECONDS = 60_000;

/**
 * Returns an `engine` with pdfEngine's calls, for an engine that runs in a WebView. `store` holds the
 * unanswered `requests` and the `hostKey` of the WebView, which is null while none is needed. A WebView that
 * reloads receives the requests again; one that does not answer in time is replaced.
 */
export function createEngineClient() {
  const store = createStore(() => ({ hostKey: null, requests: [] }));
  const responseHandlers = new Map();
  let lastId = 0;
  let idleTimer = null;

  const createId = () => (lastId += 1);

  function addRequest(request) {
    clearTimeout(idleTimer);
    store.setState(({ hostKey, requests }) => ({
      hostKey: hostKey ?? createId(),
      requests: [...requests, request],
    }));
  }

  function removeRequest(id) {
    responseHandlers.delete(id);
    store.setState(({ requests }) => ({ requests: requests.filter((request) => request.id !== id) }));
    if (responseHandlers.size > 0) return;
    idleTimer = setTimeout(() => store.setState({ hostKey: null }), IDLE_TIMEOUT_MILLISECONDS);
  }

  /** Resolves to the response, or to null after the timeout. */
  function sendRequest(method, parameters) {
    const id = createId();
    return new Promise((resolve) => {
      const timer = setTimeout(finish, REQUEST_TIMEOUT_MILLISECONDS, null);
      function finish(response) {
        clearTimeout(timer);
        removeRequest(id);
        resolve(response);
      }
      responseHandlers.set(id, finish);
      addRequest({ id, method, parameters });
    });
  }

  function createCall(method, timeoutErrorCode) {
    return async (...parameters) => {
      for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
        const response = await sendRequest(method, parameters);
        if (response?.error) throw new AppError(response.error.code, response.error.message);
        if (response) return response.result;
        store.setState({ hostKey: createId() });
      }
      throw new AppError(timeoutErrorCode, `${method} got no response in ${MAX_ATTEMPT_COUNT} attempts`);
    };
  }

  return {
    store,
    /** Ignores a response to a request that timed out or was answered before a reload. */
    receiveResponse: (id, response) => responseHandlers.get(id)?.(response),
    // A page that stops pdf.js twice is skipped, so that the rest of its manual can be read.
    engine: {
      openDocument: createCall('openDocument', 'PDF_READER_FAILED'),
      extractPageLayout: createCall('extractPageLayout', 'PDF_PAGE_DAMAGED'),
      measurePageGraphics: createCall('measurePageGraphics', 'PDF_PAGE_DAMAGED'),
      renderPage: createCall('renderPage', 'PDF_PAGE_DAMAGED'),
      flattenImage: createCall('flattenImage', 'IMAGE_UNREADABLE'),
    },
  };
}
