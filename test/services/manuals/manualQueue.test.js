import { jest } from '@jest/globals';
import { updateManualRow } from '../../../src/database/manuals.js';
import { AppError } from '../../../src/services/errors.js';
import { INDEX_VERSION } from '../../../src/services/indexing/buildManualIndex.js';
import { deleteManual, getManual, rescanManual } from '../../../src/services/manuals/manuals.js';
import { getPageImageUri } from '../../../src/services/manuals/pageImages.js';
import { deleteProduct } from '../../../src/services/products/products.js';
import { ENGLISH_PAGE, SECOND_ENGLISH_PAGE, THIRD_ENGLISH_PAGE } from '../../fixtures/pageTexts.js';
import { restartTestLibrary } from '../../support/testLibrary.js';
import {
  addPhotoManual,
  addReadyManual,
  createPickedImage,
  listPageTexts,
  listStoredFiles,
  openLibraryWithProduct,
  suspendCall,
  waitForManual,
} from '../../support/testManuals.js';

const PAGES = [ENGLISH_PAGE, SECOND_ENGLISH_PAGE, THIRD_ENGLISH_PAGE];

let library;
let context;

const addThreePhotos = () =>
  addPhotoManual(
    library,
    PAGES.map((page) => createPickedImage(page)),
  );

beforeEach(async () => {
  library = await openLibraryWithProduct();
  ({ context } = library);
});

describe('while page 2 of 3 is being read', () => {
  let manualId;
  let suspension;

  beforeEach(async () => {
    suspension = suspendCall(context.textRecognizer, 'recognizeText', 2);
    manualId = (await addThreePhotos()).id;
    await suspension.reached;
  });

  async function resumeDuring(operation) {
    await new Promise(setImmediate);
    suspension.resume();
    return operation;
  }

  test('a product deletion that fails lets the reading continue', async () => {
    await context.database.executeScript(
      "CREATE TRIGGER failDeletion BEFORE DELETE ON products BEGIN SELECT RAISE(ABORT, 'write failed'); END",
    );

    await expect(resumeDuring(deleteProduct(context, library.productId))).rejects.toThrow('write failed');

    expect((await waitForManual(context, manualId)).status).toBe('ready');
  });

  test('the manual shows its progress', async () => {
    expect(await getManual(context, manualId)).toMatchObject({
      status: 'indexing',
      readPageCount: 1,
      pageCount: 3,
    });
  });

  test('a second manual is pending', async () => {
    const { id } = await addThreePhotos();

    expect((await getManual(context, id)).status).toBe('pending');
  });

  test('a restart resumes at page 2', async () => {
    const restartedContext = await resumeDuring(restartTestLibrary(context));
    await waitForManual(restartedContext, manualId);

    const imagePaths = suspension.calls.map(([path]) => path);
    expect(imagePaths.map((path) => imagePaths.indexOf(path))).toEqual([0, 1, 1, 3]);
    expect(await listPageTexts(restartedContext, manualId)).toEqual(PAGES);
  });

  test.each([
    ['manual', () => deleteManual(context, manualId)],
    ['product', () => deleteProduct(context, library.productId)],
  ])('deleting the %s leaves no row or file', async (_subject, deleteSubject) => {
    await resumeDuring(deleteSubject());

    expect(await waitForManual(context, manualId)).toBeNull();
    expect(await listPageTexts(context, manualId)).toEqual([]);
    expect(listStoredFiles(context)).toEqual([]);
  });

  test('deleting the manual lets the next one be read', async () => {
    const { id } = await addThreePhotos();

    await resumeDuring(deleteManual(context, manualId));

    expect((await waitForManual(context, id)).status).toBe('ready');
  });

  test('runWhilePaused runs its task with no job in progress', async () => {
    const manual = await resumeDuring(
      context.manualQueue.runWhilePaused(() => waitForManual(context, manualId)),
    );

    expect(manual).toMatchObject({ status: 'indexing', readPageCount: 1 });
  });

  test('the queue continues after a paused task throws', async () => {
    const task = () => Promise.reject(new Error('task failed'));

    await expect(resumeDuring(context.manualQueue.runWhilePaused(task))).rejects.toThrow('task failed');

    expect((await waitForManual(context, manualId)).status).toBe('ready');
  });
});

describe('after the recognizer fails on page 2', () => {
  let manualId;
  let recognizeText;

  beforeEach(async () => {
    const original = context.textRecognizer.recognizeText;
    recognizeText = jest.spyOn(context.textRecognizer, 'recognizeText');
    recognizeText.mockImplementationOnce(original).mockRejectedValueOnce(new Error('out of memory'));
    manualId = (await addThreePhotos()).id;
    await context.manualQueue.waitUntilIdle();
  });

  test('the manual is failed', async () => {
    expect(await getManual(context, manualId)).toMatchObject({
      status: 'failed',
      errorCode: 'RECOGNITION_FAILED',
    });
  });

  test('its unread pages can be viewed', async () => {
    expect(await getPageImageUri(context, { manualId, pageNumber: 3, size: 'full' })).toMatch(/\.jpg$/);
  });

  test('Re-scan reads only the remaining pages', async () => {
    recognizeText.mockClear();

    await rescanManual(context, manualId);

    expect(await waitForManual(context, manualId)).toMatchObject({ status: 'ready', errorCode: null });
    expect(recognizeText).toHaveBeenCalledTimes(2);
  });
});

describe('on a full disk', () => {
  const diskFullError = new AppError('DISK_FULL', 'write failed');

  async function fillDiskAtPage2(databaseMethodNames) {
    const suspension = suspendCall(context.textRecognizer, 'recognizeText', 2);
    const { id } = await addThreePhotos();
    await suspension.reached;
    databaseMethodNames.forEach((name) =>
      jest.spyOn(context.database, name).mockRejectedValue(diskFullError),
    );
    suspension.resume();
    const manual = await waitForManual(context, id);
    jest.restoreAllMocks();
    return manual;
  }

  test('the manual fails with DISK_FULL and keeps what was read', async () => {
    expect(await fillDiskAtPage2(['runTransaction'])).toMatchObject({
      errorCode: 'DISK_FULL',
      readPageCount: 1,
    });
  });

  test('a manual whose failure cannot be saved completes after a restart', async () => {
    const { id } = await fillDiskAtPage2(['runTransaction', 'runStatement']);

    expect((await waitForManual(await restartTestLibrary(context), id)).status).toBe('ready');
  });
});

test.each(['ready', 'indexing'])(
  'rebuilds the old index of a %s manual without reading its file',
  async (status) => {
    const { id } = await addReadyManual(context, { productId: library.productId, pages: PAGES });
    await updateManualRow(context.database, id, { status, indexVersion: 0 });

    const restartedContext = await restartTestLibrary({ ...context, pdfReader: {} });

    expect(await waitForManual(restartedContext, id)).toMatchObject({
      status: 'ready',
      indexVersion: INDEX_VERSION,
    });
  },
);

test('finds its work through indexes, so that start-up does not grow with the library', async () => {
  await context.manualQueue.waitUntilIdle();
  const selectRows = jest.spyOn(context.database, 'selectRows');
  context.manualQueue.start();
  await context.manualQueue.waitUntilIdle();

  const queries = selectRows.mock.calls.filter(([sql]) => sql.includes('json_each'));
  const plans = await Promise.all(
    queries.map(([sql, values]) => context.database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, values)),
  );

  expect(plans.map(([step]) => step.detail)).toEqual(
    Array(3).fill(expect.stringContaining('USING INDEX manualsByStatus')),
  );
});
