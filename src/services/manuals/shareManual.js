import { selectPageSummaries } from '../../database/manualPages.js';
import { AppError } from '../errors.js';
import { resolveLibraryPath } from '../library/paths.js';
import { createSharedFilePath } from '../library/sharedFilePath.js';
import { requireManual } from './manualRows.js';
import { writePhotoPdf } from './writePhotoPdf.js';

/** Opens the share sheet with the manual as one PDF that is named after its title. */
export async function shareManual(context, manualId) {
  const manual = await requireManual(context.database, manualId);
  if (manual.fileType === null)
    throw new AppError('MANUAL_NOT_DOWNLOADED', `manualId ${manualId} has no file`);

  const outputPath = createSharedFilePath(context, manual.title, 'pdf');
  if (manual.fileType === 'pdf') {
    await context.fileStore.copyFile(resolveLibraryPath(context, manual.filePath), outputPath);
  } else {
    const pages = await selectPageSummaries(context.database, manualId);
    const imagePaths = pages.map((page) => resolveLibraryPath(context, page.imagePath));
    await writePhotoPdf(context, imagePaths, outputPath);
  }
  await context.shareSheet.shareFile(outputPath, { mimeType: 'application/pdf', title: manual.title });
}
