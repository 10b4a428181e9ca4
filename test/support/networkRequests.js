import { addTeardownTask } from './teardown.js';

/** Returns a list that receives an entry for each use of the app's network paths from now on. None is sent. */
export function recordNetworkRequests({ httpClient, translator }) {
  const requests = [];
  const createRecorder = (source) => (request) => {
    requests.push({ source, request });
    throw new Error(`unexpected request through ${source}`);
  };
  httpClient.interceptors.request.use(createRecorder('httpClient'));
  translator.downloadLanguagePack = createRecorder('downloadLanguagePack');
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    const original = globalThis[name];
    globalThis[name] = jest.fn(createRecorder(name));
    addTeardownTask(() => (globalThis[name] = original));
  }
  return requests;
}
