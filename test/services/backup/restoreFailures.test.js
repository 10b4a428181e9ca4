import { selectManual } from '../../../src/database/manuals.js';
import { pickBackupFile } from '../../../src/services/backup/restoreBackup.js';
import { listLibraryIds } from '../../../src/services/library/activeLibrary.js';
import { addProduct } from '../../../src/services/products/products.js';
import {
  addReceiptFile,
  createArchiveBytes,
  flipBit,
  PASSPHRASE,
  readLibraryState,
  restoreBytes,
} from '../../support/backupFixtures.js';
import { openTestLibrary, restartTestLibrary } from '../../support/testLibrary.js';
import { addReadyManual } from '../../support/testManuals.js';

const LARGE_FILES = [{ path: 'files/large.pdf', bytes: new Uint8Array(2_000_000) }];

/** Opens a library with one product, and returns its rows for use in crafted backups. */
async function openLibraryWithRows() {
  const context = await openTestLibrary();
  const product = await addProduct(context, { name: 'Kettle' });
  await addReceiptFile(context, product.id, new Uint8Array([1]));
  const { id } = await addReadyManual(context, {
    productId: product.id,
    pages: ['Fill the kettle with water.'],
  });
  return { context, product, manual: { ...(await selectManual(context.database, id)), filePath: null } };
}

/** Expects `restore` to reject with `code`, and to leave the same single library before and after a restart. */
async function expectRefusal(context, restore, code) {
  const expectedState = await readLibraryState(context);

  await expect(restore()).rejects.toMatchObject({ code });

  expect(await listLibraryIds(context)).toEqual([context.libraryId]);
  expect(await readLibraryState(await restartTestLibrary(context))).toEqual(expectedState);
}

const craftRows = (tables) => createArchiveBytes({ tables });

test.each([
  [
    'a wrong passphrase',
    'BACKUP_WRONG_PASSPHRASE',
    () => createArchiveBytes({ passphrase: 'another phrase' }),
  ],
  ['an empty file', 'BACKUP_EMPTY', () => Buffer.alloc(0)],
  ['a foreign file', 'BACKUP_FOREIGN', () => Buffer.from('%PDF-1.7')],
  [
    'a later schema version',
    'BACKUP_TOO_NEW',
    () => createArchiveBytes({ manifest: { schemaVersion: 999 } }),
  ],
  [
    'damage near the end',
    'BACKUP_DAMAGED',
    async () => flipBit(await createArchiveBytes({ files: LARGE_FILES }), 1_999_000),
  ],
  [
    'a truncated file',
    'BACKUP_DAMAGED',
    async () => (await createArchiveBytes({ files: LARGE_FILES })).subarray(0, 1_000_000),
  ],
  [
    'a file outside the library',
    'BACKUP_UNSAFE_PATH',
    () => createArchiveBytes({ files: [{ path: '../other.txt', bytes: new Uint8Array(1) }] }),
  ],
  [
    'a row with a path outside the library',
    'BACKUP_UNSAFE_PATH',
    ({ product }) => craftRows({ products: [{ ...product, photoPath: '../other.txt' }] }),
  ],
  [
    'a manual id that is a path',
    'BACKUP_UNSAFE_PATH',
    ({ product, manual }) => craftRows({ products: [product], manuals: [{ ...manual, id: '../files' }] }),
  ],
  [
    'a row whose file is absent',
    'BACKUP_DAMAGED',
    ({ product }) => craftRows({ products: [{ ...product, photoPath: 'files/absent.jpg' }] }),
  ],
  ['an unknown table', 'BACKUP_DAMAGED', () => craftRows({ entitlements: [{ id: 'labels' }] })],
  [
    'rows of a derived table',
    'BACKUP_DAMAGED',
    () => craftRows({ chunkSearch: [{ headingTerms: '', contextTerms: '', bodyTerms: '' }] }),
  ],
  [
    'SQL in a column name',
    'BACKUP_DAMAGED',
    ({ product }) => craftRows({ products: [{ ...product, 'id); DROP TABLE products; --': 1 }] }),
  ],
  ['a repeated primary key', 'BACKUP_DAMAGED', ({ product }) => craftRows({ products: [product, product] })],
  ['a manual without its product', 'BACKUP_DAMAGED', ({ manual }) => craftRows({ manuals: [manual] })],
])('%s gives %s and changes nothing', async (description, code, createBytes) => {
  const { context, ...rows } = await openLibraryWithRows();
  const bytes = await createBytes(rows);

  await expectRefusal(context, () => restoreBytes(context, bytes), code);
});

test('an empty passphrase is refused before a key is derived', async () => {
  const { context } = await openLibraryWithRows();
  const bytes = await createArchiveBytes();

  await expectRefusal(context, () => restoreBytes(context, bytes, ' '), 'PASSPHRASE_MISSING');
});

test('too little storage changes nothing', async () => {
  const { context } = await openLibraryWithRows();
  const bytes = await createArchiveBytes({ files: LARGE_FILES });
  context.fileStore.getAvailableBytes = async () => 1_000_000;

  await expectRefusal(context, () => restoreBytes(context, bytes), 'BACKUP_NO_SPACE');
});

test('a cancel changes nothing', async () => {
  const { context } = await openLibraryWithRows();
  const bytes = await createArchiveBytes({ files: LARGE_FILES });
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: ({ percent }) => percent > 50 && controller.abort(),
  };

  await expectRefusal(context, () => restoreBytes(context, bytes, PASSPHRASE, options), 'BACKUP_CANCELLED');
});

test('an unavailable drive changes nothing', async () => {
  const { context } = await openLibraryWithRows();
  context.controls.setState({ drive: 'unavailable' });

  await expectRefusal(context, () => pickBackupFile(context), 'DRIVE_UNAVAILABLE');
});

test('a picked file that the drive cannot supply counts as an unavailable drive', async () => {
  const { context } = await openLibraryWithRows();
  context.cloudDrive.getBackup = async () => ({ uri: `file://${context.rootDirectory}/absent.dogear` });

  await expectRefusal(context, () => pickBackupFile(context), 'DRIVE_UNAVAILABLE');
});
