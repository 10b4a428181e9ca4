import { jest } from '@jest/globals';
import { detectDiskFull } from '../../../src/services/errors.js';
import { resolveLibraryPath } from '../../../src/services/library/paths.js';
import { importManualFile } from '../../../src/services/manuals/importManualFile.js';
import { listProductManuals } from '../../../src/services/manuals/manuals.js';
import { addProduct, listProducts, updateProduct } from '../../../src/services/products/products.js';
import { openTestLibrary } from '../../support/testLibrary.js';
import { createPickedPdf } from '../../support/testManuals.js';

const LONG_NOTES = 'n'.repeat(1900);

test.each([
  'database or disk is full',
  'write failed: ENOSPC (No space left on device)',
  'You can’t save the file “a.pdf” because the volume “User” is out of space.',
  '“a.pdf” couldn’t be copied because there isn’t enough space.',
])('recognizes a full disk in "%s"', async (message) => {
  await expect(detectDiskFull(() => Promise.reject(new Error(message)))).rejects.toMatchObject({
    code: 'DISK_FULL',
  });
});

test('leaves another failure unchanged', async () => {
  const error = new Error('permission denied');
  await expect(detectDiskFull(() => Promise.reject(error))).rejects.toBe(error);
});

describe('when the database cannot grow', () => {
  let context;
  let savedProducts;
  let failure;

  beforeEach(async () => {
    context = await openTestLibrary();
    savedProducts = [await addProduct(context, { name: 'Oven' })];
    // SQLite raises this limit to the current size, and reports it as it reports a full disk.
    await context.database.selectRows('PRAGMA max_page_count = 1');
    try {
      while (savedProducts.length < 100)
        savedProducts.push(await addProduct(context, { name: 'Lamp', notes: LONG_NOTES }));
    } catch (error) {
      failure = error;
    }
  });

  test('a save fails with DISK_FULL', () => {
    expect(failure.code).toBe('DISK_FULL');
  });

  test('every earlier save is kept', async () => {
    expect(await listProducts(context)).toEqual(savedProducts);
  });

  test('saving works again once there is space', async () => {
    await context.database.selectRows('PRAGMA max_page_count = 100000');
    expect((await updateProduct(context, savedProducts[0].id, { notes: LONG_NOTES })).notes).toBe(LONG_NOTES);
  });
});

test('an import that fills the disk leaves neither a manual nor a partial file', async () => {
  const context = await openTestLibrary();
  const { id: productId } = await addProduct(context, { name: 'Oven' });
  jest.spyOn(context.fileStore, 'importFile').mockImplementation(async (_uri, path) => {
    await context.fileStore.appendBytes(path, new Uint8Array(8));
    await detectDiskFull(() => Promise.reject(new Error('ENOSPC')));
  });

  const file = createPickedPdf(['Rinse the filter.']);
  await expect(importManualFile(context, { productId, file })).rejects.toMatchObject({ code: 'DISK_FULL' });
  expect(await listProductManuals(context, productId)).toEqual([]);
  expect(await context.fileStore.listDirectory(resolveLibraryPath(context, 'files'))).toEqual([]);
});
