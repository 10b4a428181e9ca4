import { Directory, File, Paths } from 'expo-file-system';
import { createFileStore } from '../../src/adapters/fileStore.js';

jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

const fileStore = createFileStore();

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.deleteDirectory('files');
});

function createSourceFile(directory) {
  const file = new File(directory, 'picked.pdf');
  file.create({ intermediates: true, overwrite: true });
  file.write('%PDF-');
  return file.uri;
}

test('reads a range of appended bytes', async () => {
  await fileStore.appendBytes('files/a.bin', Uint8Array.of(1, 2));
  await fileStore.appendBytes('files/a.bin', Uint8Array.of(3, 4));

  expect([...(await fileStore.readRange('files/a.bin', 1, 2))]).toEqual([2, 3]);
});

test('reads no bytes past the end of a file', async () => {
  await fileStore.appendBytes('files/a.bin', Uint8Array.of(1, 2));

  expect(await fileStore.readRange('files/a.bin', 2, 10)).toHaveLength(0);
});

test('gives null as the size of a missing file', async () => {
  expect(await fileStore.getFileSize('files/missing.bin')).toBeNull();
});

test('lists a missing directory as empty', async () => {
  expect(await fileStore.listDirectory('missing')).toEqual([]);
});

test('tells directories from files', async () => {
  await fileStore.appendBytes('files/pages/1.jpg', Uint8Array.of(1));

  expect(await fileStore.listDirectory('files')).toEqual([{ name: 'pages', isDirectory: true }]);
});

test('moves a picked file out of the cache', async () => {
  const uri = createSourceFile(Paths.cache);

  await fileStore.importFile(uri, 'files/a.pdf');

  expect(new File(uri).exists).toBe(false);
});

test('leaves a picked file outside the cache where it is', async () => {
  const uri = createSourceFile(Paths.document);

  await fileStore.importFile(uri, 'files/a.pdf');

  expect(new File(uri).exists).toBe(true);
});

test('reports a full disk as DISK_FULL', async () => {
  jest.spyOn(Directory.prototype, 'create').mockImplementationOnce(() => {
    throw new Error('write failed: ENOSPC (No space left on device)');
  });

  await expect(fileStore.appendBytes('files/a.bin', Uint8Array.of(1))).rejects.toMatchObject({
    code: 'DISK_FULL',
  });
});
