// One document for the queue and one for the viewer.
const MAX_IDLE_DOCUMENT_COUNT = 2;
const IDLE_TIMEOUT_MILLISECONDS = 30_000;

/** Keeps recently used documents open. `loadDocument(path)` resolves to an object with `close`. */
export function createDocumentCache(loadDocument) {
  const entries = new Map();
  let idleTimer = null;

  async function closeEntry(entry) {
    const document = await entry.document.catch(() => null);
    await document?.close();
  }

  function closeIdleDocuments(keptCount) {
    const idleEntries = [...entries].filter(([, entry]) => entry.userCount === 0).reverse();
    return Promise.all(
      idleEntries.slice(keptCount).map(([path, entry]) => {
        entries.delete(path);
        return closeEntry(entry);
      }),
    );
  }

  return {
    /** Runs `task` with the open document. After a failure the document is loaded anew. */
    async withDocument(path, task) {
      const entry = entries.get(path) ?? { document: loadDocument(path), userCount: 0, hasFailed: false };
      // A Map iterates in insertion order, so this makes the entry the most recent one.
      entries.delete(path);
      entries.set(path, entry);
      entry.userCount += 1;
      try {
        return await task(await entry.document);
      } catch (error) {
        entry.hasFailed = true;
        throw error;
      } finally {
        entry.userCount -= 1;
        if (entry.hasFailed && entry.userCount === 0) {
          entries.delete(path);
          await closeEntry(entry);
        }
        await closeIdleDocuments(MAX_IDLE_DOCUMENT_COUNT);
        clearTimeout(idleTimer);
        idleTimer = setTimeout(() => closeIdleDocuments(0), IDLE_TIMEOUT_MILLISECONDS);
      }
    },
    async close() {
      clearTimeout(idleTimer);
      await closeIdleDocuments(0);
    },
  };
}
