import axios, { AxiosError } from 'axios';

const INACTIVITY_TIMEOUT_MILLISECONDS = 30_000;
const FIRST_RETRY_DELAY_MILLISECONDS = 1000;

/**
 * Returns the axios instance for downloads. Its adapter passes the body of a successful response to the
 * request's `onChunk(bytes, totalBytes)` and returns no `data`. `retryDelay` is the first backoff delay.
 */
export function createHttpClient(adapter, overrides = {}) {
  return axios.create({
    adapter,
    timeout: INACTIVITY_TIMEOUT_MILLISECONDS,
    retryDelay: FIRST_RETRY_DELAY_MILLISECONDS,
    headers: { Accept: 'application/pdf, image/*;q=0.9, */*;q=0.8' },
    ...overrides,
  });
}

export function createStatusError(status, config) {
  const response = { status, headers: {}, config };
  return new AxiosError(`HTTP status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

export function createTimeoutError(config) {
  return new AxiosError(`no data for timeout ${config.timeout} ms`, AxiosError.ETIMEDOUT, config);
}

export function createNetworkError(message, config) {
  return new AxiosError(message, AxiosError.ERR_NETWORK, config);
}

/** Waits for one network step. It ends at `timeout` or on abort, even if the native promise never settles. */
function waitForNetwork(promise, config) {
  let removeListeners;
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new axios.CanceledError());
    const timer = setTimeout(() => reject(createTimeoutError(config)), config.timeout);
    config.signal?.addEventListener('abort', handleAbort);
    removeListeners = () => {
      clearTimeout(timer);
      config.signal?.removeEventListener('abort', handleAbort);
    };
    promise.then(resolve, (error) => reject(createNetworkError(error.message, config)));
    if (config.signal?.aborted) handleAbort();
  }).finally(() => removeListeners());
}

function getContentLength({ headers }) {
  // With a content encoding, the header counts the compressed bytes.
  return headers.get('content-encoding') ? null : Number(headers.get('content-length')) || null;
}

async function streamBody(response, config) {
  const totalBytes = getContentLength(response);
  const reader = response.body.getReader();
  let receivedBytes = 0;
  for (;;) {
    const { done, value } = await waitForNetwork(reader.read(), config);
    if (done) break;
    receivedBytes += value.length;
    await config.onChunk(value, totalBytes);
  }
  if (receivedBytes < (totalBytes ?? 0)) {
    throw createNetworkError(`received ${receivedBytes} of totalBytes ${totalBytes}`, config);
  }
}

/**
 * Returns an axios adapter over a streaming `fetch`, which follows redirects. The stock adapter holds the
 * whole body in memory, and its timeout covers the whole transfer; here `timeout` counts inactivity.
 */
export function createStreamingAdapter(fetch) {
  return async function streamRequest(config) {
    const controller = new AbortController();
    try {
      const options = { headers: config.headers.toJSON(), credentials: 'omit', signal: controller.signal };
      const response = await waitForNetwork(fetch(config.url, options), config);
      if (!config.validateStatus(response.status)) throw createStatusError(response.status, config);
      if (response.body) await streamBody(response, config);
      return { status: response.status, headers: {}, data: null, config };
    } catch (error) {
      controller.abort();
      throw error;
    }
  };
}
