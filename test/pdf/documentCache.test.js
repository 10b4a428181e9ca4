import { createDocumentCache } from '../../src/pdf/documentCache.js';

let cache;
let events;

const withDocument = (path) => cache.withDocument(path, () => {});

beforeEach(() => {
  events = [];
  cache = createDocumentCache(async (path) => {
    events.push(`open ${path}`);
    return { close: () => events.push(`close ${path}`) };
  });
});
afterEach(() => cache.close());

test('closes the least recently used of three documents', async () => {
  for (const path of ['a', 'b', 'a', 'c']) await withDocument(path);

  expect(events).toEqual(['open a', 'open b', 'open c', 'close b']);
});

test('keeps a document open while it is in use', async () => {
  await cache.withDocument('a', async () => {
    for (const path of ['b', 'c', 'd']) await withDocument(path);
  });

  expect(events.indexOf('close a')).toBeGreaterThan(events.indexOf('close b'));
});

test('loads a document anew after a failure', async () => {
  await cache.withDocument('a', () => Promise.reject(new Error('failed'))).catch(() => {});
  await withDocument('a');

  expect(events).toEqual(['open a', 'close a', 'open a']);
});
