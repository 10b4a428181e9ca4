import { selectPageSummaries } from '../../database/manualPages.js';
import { AppError } from '../errors.js';
import { createTemporaryPath, resolveLibraryPath } from '../library/paths.js';
import { requireManual } from './manualRows.js';
import { writePhotoPdf } from './writePhotoPdf.js';

const RESERVED_FILE_NAME_PATTERN = /[\s\\/:*?"<>|%#]+|^\.+/g;
// File systems allow 255 bytes, and a character takes up to 4.
const MAX_FILE_NAME_LENGTH = 60;

function createFileName(title) {
  const characters = [...title.replace(RESERVED_FILE_NAME_PATTERN, ' ').trim()];
  return `${characters.slice(0, MAX_FILE_NAME_LENGTH).join('') || 'Manual'}.pdf`;
}

/** Opens the share sheet with the manual as one PDF that is named after its title. */
export async function shareManual(context, manualId) {
  const manual = await requireManual(context.database, manualId);
  if (manual.fileType === null)
    throw new AppError('MANUAL_NOT_DOWNLOADED', `manualId ${manualId} has no file`);

  const outputPath = createTemporaryPath(context, createFileName(manual.title));
  if (manual.fileType === 'pdf') {
    await context.fileStore.copyFile(resolveLibraryPath(context, manual.filePath), outputPath);
  } else {
    const pages = await selectPageSummaries(context.database, manualId);
    const imagePaths = pages.map((page) => resolveLibraryPath(context, page.imagePath));
    await writePhotoPdf(context, imagePaths, outputPath);
  }
  await context.shareSheet.shareFile(outputPath, { mimeType: 'application/pdf', title: manual.title });
}
