import { encodeBase64 } from '../../pdf/base64.js';
import { getToday } from '../dates.js';
import { getLibraryFileUri } from '../library/libraryFiles.js';
import { resolveLibraryPath } from '../library/paths.js';
import { convertImage } from '../manuals/images.js';
import { withTemporaryFile } from '../manuals/temporaryFile.js';
import { listCompletionDates, listProductReminders } from '../reminders/reminders.js';
import { computeWarrantyStatus } from '../reminders/schedule.js';
import { listChosenRooms } from './productSelection.js';

// Notes are private unless the user includes them, since the report is made for other people.
export const DEFAULT_REPORT_CONTENTS = { photos: true, maintenance: true, notes: false };

// About 270 dpi at the printed size. The whole document is one string in memory, so photos stay small.
const PHOTO_DIMENSION = 360;
const MAX_LISTED_COMPLETIONS = 12;

/** Returns the photo as a data URI, because the iOS print view cannot load a file, or null if the file is missing. */
async function readPhotoUri(context, photoPath) {
  if ((await context.fileStore.getFileSize(resolveLibraryPath(context, photoPath))) === null) return null;
  return withTemporaryFile(context, 'jpg', async (path) => {
    await convertImage(context, await getLibraryFileUri(context, photoPath), path, {
      maxDimension: PHOTO_DIMENSION,
    });
    const bytes = await context.fileStore.readRange(path, 0, await context.fileStore.getFileSize(path));
    return `data:image/jpeg;base64,${encodeBase64(bytes)}`;
  });
}

async function listTaskHistories(context, productId) {
  const reminders = await listProductReminders(context, productId);
  const tasks = [];
  for (const { id, title, intervalDays, dueDate } of reminders.filter(({ kind }) => kind === 'maintenance')) {
    const dates = await listCompletionDates(context, id);
    const recentDates = dates.slice(0, MAX_LISTED_COMPLETIONS);
    tasks.push({
      title,
      intervalDays,
      dueDate,
      recentDates,
      earlierCount: dates.length - recentDates.length,
    });
  }
  return tasks;
}

async function buildEntry(context, product, contents) {
  return {
    product,
    warranty: computeWarrantyStatus(product, getToday(context)),
    tasks: contents.maintenance ? await listTaskHistories(context, product.id) : [],
    notes: contents.notes ? product.notes : null,
    photoUri: contents.photos && product.photoPath ? await readPhotoUri(context, product.photoPath) : null,
  };
}

export function computeReportTotals(products, today) {
  const warranties = products.map((product) => computeWarrantyStatus(product, today));
  return {
    products: products.length,
    rooms: new Set(products.map((product) => product.room).filter(Boolean)).size,
    underWarranty: warranties.filter((warranty) => warranty && warranty.status !== 'expired').length,
  };
}

/** Returns { date, totals, rooms: [{ room, entries }] }. `contents` has the keys of DEFAULT_REPORT_CONTENTS. */
export async function buildHomeReport(context, productIds, contents = DEFAULT_REPORT_CONTENTS) {
  const chosenRooms = await listChosenRooms(context, productIds);
  const rooms = [];
  for (const { room, products } of chosenRooms) {
    const entries = [];
    for (const product of products) entries.push(await buildEntry(context, product, contents));
    rooms.push({ room, entries });
  }
  const date = getToday(context);
  const chosenProducts = chosenRooms.flatMap(({ products }) => products);
  return { date, totals: computeReportTotals(chosenProducts, date), rooms };
}
