import { createDocumentCache } from '../../src/pdf/documentCache.js';

let cache;
let events;

const useDocument = (path) => cache.useDocument(path, () => {});

beforeEach(() => {
  events = [];
  cache = createDocumentCache(async (path) => {
    events.push(`open ${path}`);
    return { close: () => events.push(`close ${path}`) };
  });
});
afterEach(() => cache.close());

test('closes the least recently used of three documents', async () => {
  for (const path of ['a', 'b', 'a', 'c']) await useDocument(path);

  expect(events).toEqual(['open a', 'open b', 'open c', 'close b']);
});

test('keeps a document open while it is in use', async () => {
  await cache.useDocument('a', async () => {
    for (const path of ['b', 'c', 'd']) await useDocument(path);
  });

  expect(events.indexOf('close a')).toBeGreaterThan(events.indexOf('close b'));
});

test('loads a document anew after a failure', async () => {
  await cache.useDocument('a', () => Promise.reject(new Error('failed'))).catch(() => {});
  await useDocument('a');

  expect(events).toEqual(['open a', 'close a', 'open a']);
});
