// SQLite and file access for the preview. Synchronous file handles exist only in a worker.
import { expose, proxy } from './vendor/comlink/comlink.mjs';
import initializeSqlite from './vendor/sqlite/index.mjs';

const sqliteLoading = initializeSqlite();

async function getDirectory(names, create) {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name, { create });
  return directory;
}

async function getFileHandle(path, create = false) {
  const names = path.split('/');
  return (await getDirectory(names.slice(0, -1), create)).getFileHandle(names.at(-1), { create });
}

async function catchNotFound(promise, fallbackValue) {
  try {
    return await promise;
  } catch (error) {
    if (error.name === 'NotFoundError') return fallbackValue;
    throw error;
  }
}

async function appendBytes(path, bytes) {
  const handle = await (await getFileHandle(path, true)).createSyncAccessHandle();
  try {
    handle.write(bytes, { at: handle.getSize() });
  } finally {
    handle.close();
  }
}

async function writeBlob(path, blob) {
  await blob.stream().pipeTo(await (await getFileHandle(path, true)).createWritable());
}

async function readFile(path) {
  return (await getFileHandle(path)).getFile();
}

async function removeEntry(path) {
  const names = path.split('/');
  await (await getDirectory(names.slice(0, -1), false)).removeEntry(names.at(-1), { recursive: true });
}

async function listEntries(path) {
  const entries = await Array.fromAsync((await getDirectory(path.split('/'), false)).values());
  return entries.map((entry) => ({ name: entry.name, isDirectory: entry.kind === 'directory' }));
}

/** Keeps the database's file pool inside its library directory, so that deleting the directory deletes it. */
async function openConnection(path) {
  const sqlite = await sqliteLoading;
  const pool = await sqlite.installOpfsSAHPoolVfs({ name: crypto.randomUUID(), directory: `${path}.pool` });
  const database = new pool.OpfsSAHPoolDb('/library.db');
  // This file system has no shared memory, which write-ahead logging needs unless locking is exclusive.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  const getBindings = (parameters) => (parameters?.length ? parameters : undefined);
  return proxy({
    executeScript: (sql) => void database.exec(sql),
    selectRows: (sql, parameters) => database.selectObjects(sql, getBindings(parameters)),
    runStatement(sql, parameters) {
      database.exec({ sql, bind: getBindings(parameters) });
      return {
        changeCount: database.changes(),
        lastRowId: database.selectValue('SELECT last_insert_rowid()'),
      };
    },
    runBatch(sql, parameterRows) {
      const statement = database.prepare(sql);
      try {
        parameterRows.forEach((parameters) => statement.bind(parameters).stepReset());
      } finally {
        statement.finalize();
      }
    },
    close() {
      database.close();
      pool.pauseVfs();
    },
  });
}

expose({
  openConnection,
  appendBytes,
  writeBlob,
  readFile,
  getFileSize: async (path) => (await catchNotFound(readFile(path), null))?.size ?? null,
  deleteEntry: (path) => catchNotFound(removeEntry(path)),
  listDirectory: (path) => catchNotFound(listEntries(path), []),
});
