import crypto from 'node:crypto';
import fc from 'fast-check';
import { createCipher } from '../../../src/adapters/cipher.js';
import { openArchive } from '../../../src/services/backup/format/archiveReader.js';
import {
  derivePassphraseKey,
  HEADER_BYTES,
  readHeader,
  TAG_BYTES,
} from '../../../src/services/backup/format/header.js';
import { createArchiveBytes, flipBit, PASSPHRASE } from '../../support/backupFixtures.js';

const PROPERTY_OPTIONS = { seed: 20250405, numRuns: 100 };
const CHUNK_BYTES = 64;
const STORED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;
const SAMPLE = {
  tables: { products: [{ name: 'Dishwasher' }] },
  files: [{ path: 'files/manual.pdf', bytes: new Uint8Array(300).fill(7) }],
  chunkBytes: CHUNK_BYTES,
};

async function readArchiveBytes(bytes, passphrase = PASSPHRASE) {
  const adapters = {
    cipher: createCipher(crypto),
    fileStore: {
      getFileSize: async () => bytes.length,
      readRange: async (path, offset, length) => bytes.subarray(offset, offset + length),
    },
  };
  const key = await derivePassphraseKey(adapters.cipher, passphrase, await readHeader(adapters, 'backup'));
  const content = { tables: {}, files: {} };
  const archive = await openArchive(adapters, 'backup', key);
  await archive.readEntries({
    onRows: (table, rows) => (content.tables[table] ??= []).push(...rows),
    onFileBytes: (path, fileBytes) => (content.files[path] ??= []).push(...fileBytes),
  });
  return content;
}

function expectErrorCode(bytes, code) {
  return expect(readArchiveBytes(bytes)).rejects.toMatchObject({ code });
}

/** Changes header fields and recomputes the checksum, as another writer would. */
function editHeader(bytes, edit) {
  const editedBytes = Buffer.from(bytes);
  edit(editedBytes);
  crypto.createHash('sha256').update(editedBytes.subarray(8, 89)).digest().copy(editedBytes, 89);
  return editedBytes;
}

test('returns any rows and files unchanged at any chunk size', async () => {
  const value = fc.oneof(fc.string({ unit: 'binary' }), fc.maxSafeInteger(), fc.constant(null));
  const rows = fc.array(fc.record({ name: value, notes: value }), { maxLength: 5 });
  const contents = fc.array(fc.uint8Array({ maxLength: 400, size: 'max' }), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(
      rows,
      contents,
      fc.integer({ min: 16, max: 500 }),
      async (products, byteArrays, chunkBytes) => {
        const files = byteArrays.map((bytes, index) => ({ path: `files/${index}.jpg`, bytes }));

        expect(
          await readArchiveBytes(await createArchiveBytes({ tables: { products }, files, chunkBytes })),
        ).toEqual({
          tables: { products },
          files: Object.fromEntries(files.map(({ path, bytes }) => [path, [...bytes]])),
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('reads a payload that fills its final chunk exactly', async () => {
  const payloadBytes =
    (await createArchiveBytes({ ...SAMPLE, chunkBytes: 10_000 })).length - HEADER_BYTES - TAG_BYTES;
  const bytes = await createArchiveBytes({ ...SAMPLE, chunkBytes: payloadBytes });

  expect((await readArchiveBytes(bytes)).files['files/manual.pdf']).toHaveLength(300);
});

test('reports a flipped bit at any offset as damage', async () => {
  const bytes = await createArchiveBytes(SAMPLE);
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(7), (offset, bitIndex) =>
      expectErrorCode(flipBit(bytes, offset, bitIndex), 'BACKUP_DAMAGED'),
    ),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
});

test('reports a truncation at every length as damage', async () => {
  const bytes = await createArchiveBytes(SAMPLE);

  for (let length = 1; length < bytes.length; length += 1) {
    await expectErrorCode(bytes.subarray(0, length), 'BACKUP_DAMAGED');
  }
});

test('reports any trailing bytes as damage', async () => {
  const bytes = await createArchiveBytes(SAMPLE);
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ minLength: 1, maxLength: 200, size: 'max' }), (trailingBytes) =>
      expectErrorCode(Buffer.concat([bytes, trailingBytes]), 'BACKUP_DAMAGED'),
    ),
    PROPERTY_OPTIONS,
  );
});

test('reports any two swapped chunks as damage', async () => {
  const bytes = await createArchiveBytes(SAMPLE);
  const lastFullChunkIndex = Math.floor((bytes.length - HEADER_BYTES) / STORED_CHUNK_BYTES) - 1;
  const chunkOffset = fc.nat(lastFullChunkIndex).map((index) => HEADER_BYTES + index * STORED_CHUNK_BYTES);
  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(chunkOffset, { minLength: 2, maxLength: 2 }), ([first, second]) => {
      const swappedBytes = Buffer.from(bytes);
      bytes.copy(swappedBytes, first, second, second + STORED_CHUNK_BYTES);
      bytes.copy(swappedBytes, second, first, first + STORED_CHUNK_BYTES);
      return expectErrorCode(swappedBytes, 'BACKUP_DAMAGED');
    }),
    PROPERTY_OPTIONS,
  );
});

test('reports the payload of another backup as damage', async () => {
  const [first, second] = [await createArchiveBytes(SAMPLE), await createArchiveBytes(SAMPLE)];

  await expectErrorCode(
    Buffer.concat([first.subarray(0, HEADER_BYTES), second.subarray(HEADER_BYTES)]),
    'BACKUP_DAMAGED',
  );
});

test('rejects a wrong passphrase', async () => {
  await expectErrorCode(
    await createArchiveBytes({ passphrase: 'another phrase' }),
    'BACKUP_WRONG_PASSPHRASE',
  );
});

test('rejects a header field that was changed along with the checksum', async () => {
  const bytes = editHeader(await createArchiveBytes(SAMPLE), (header) => header.writeUInt32BE(65, 14));

  await expectErrorCode(bytes, 'BACKUP_WRONG_PASSPHRASE');
});

test.each([
  ['decomposed accents', 'cre\u0300me bru\u0302le\u0301e'],
  ['a trailing space', 'crème brûlée '],
])('accepts the passphrase typed with %s', async (description, passphrase) => {
  const bytes = await createArchiveBytes({ ...SAMPLE, passphrase: 'crème brûlée' });

  expect((await readArchiveBytes(bytes, passphrase)).tables).toEqual({ products: [{ name: 'Dishwasher' }] });
});

test('reports an empty file', async () => {
  await expectErrorCode(Buffer.alloc(0), 'BACKUP_EMPTY');
});

test.each([
  ['short', Buffer.from('hello')],
  ['long', Buffer.from('%PDF-1.7'.repeat(100))],
])('reports a %s file of another type as foreign', async (description, bytes) => {
  await expectErrorCode(bytes, 'BACKUP_FOREIGN');
});

test('reports a later format version', async () => {
  const bytes = editHeader(await createArchiveBytes(), (header) => header.writeUInt16BE(2, 8));

  await expectErrorCode(bytes, 'BACKUP_TOO_NEW');
});

test.each([
  ['an iteration count of 0', 10, 0],
  ['an iteration count above the cap', 10, 0x7fffffff],
  ['a chunk size of 0', 14, 0],
  ['a chunk size above the cap', 14, 0x7fffffff],
])('refuses %s', async (description, offset, value) => {
  const bytes = editHeader(await createArchiveBytes(), (header) => header.writeUInt32BE(value, offset));

  await expectErrorCode(bytes, 'BACKUP_DAMAGED');
});

test.each([
  '../outside.txt',
  '/outside.txt',
  'files/../library.db',
  'files/..',
  'files/a\\..\\b',
  'files/%2e%2e',
  'files/',
  'library.db',
  'files/a.jpg\n',
])('refuses the file path %j', async (path) => {
  await expectErrorCode(
    await createArchiveBytes({ files: [{ path, bytes: new Uint8Array(1) }] }),
    'BACKUP_UNSAFE_PATH',
  );
});

test.each([
  ['a repeated file', { files: [SAMPLE.files[0], SAMPLE.files[0]] }],
  ['fewer files than the manifest counts', { manifest: { fileCount: 1 } }],
  ['fewer rows than the manifest counts', { manifest: { rowCounts: { products: 1 } } }],
  ['rows of a table that the manifest lacks', { tables: SAMPLE.tables, manifest: { rowCounts: {} } }],
  ['an object as a column value', { tables: { products: [{ name: {} }] } }],
  ['an invalid creation time', { manifest: { createdAt: 'yesterday' } }],
])('reports %s as damage', async (description, content) => {
  await expectErrorCode(await createArchiveBytes(content), 'BACKUP_DAMAGED');
});

test('decrypts by the steps and offsets in docs/backup-format.md', async () => {
  const bytes = await createArchiveBytes();
  const passphraseKey = crypto.pbkdf2Sync(
    PASSPHRASE,
    bytes.subarray(18, 34),
    bytes.readUInt32BE(10),
    32,
    'sha256',
  );
  const fileKey = Buffer.from(
    crypto.hkdfSync('sha256', passphraseKey, bytes.subarray(34, 66), 'dogear backup v1', 32),
  );
  const iv = Buffer.concat([bytes.subarray(66, 73), Buffer.from([0, 0, 0, 1, 1])]);
  const decipher = crypto.createDecipheriv('aes-256-gcm', fileKey, iv).setAuthTag(bytes.subarray(-16));
  const payload = Buffer.concat([decipher.update(bytes.subarray(121, -16)), decipher.final()]);

  expect(JSON.parse(payload.subarray(4, 4 + payload.readUInt32BE(0)))).toMatchObject({ type: 'manifest' });
});
