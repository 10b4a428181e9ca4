import { getUnixTime } from 'date-fns/getUnixTime';
import PQueue from 'p-queue';
import { selectManualPage } from '../../database/manualPages.js';
import { selectManual } from '../../database/manuals.js';
import { AppError } from '../errors.js';
import { getLibraryFileUri } from '../library/libraryFiles.js';
import { getManualCacheDirectory, resolveLibraryPath } from '../library/paths.js';
import { convertImage } from './images.js';
import { requireManual } from './manualRows.js';
import { withTemporaryFile } from './temporaryFile.js';

const MAX_DIMENSIONS = { thumbnail: 320, full: 2000 };
const renderQueue = new PQueue({ concurrency: 1 });
// Larger than any Unix time in seconds.
const PRIORITY_OFFSETS = { thumbnail: 0, full: 1e10 };
const ROTATIONS = [0, 90, 180, 270];

/** Full pages render before thumbnails, and the latest second's requests first: older ones have scrolled away. */
function computePriority({ clock }, size) {
  return PRIORITY_OFFSETS[size] + getUnixTime(clock.getCurrentTime());
}

// The name follows the photo, not the page number, so that no image cache shows a retaken page's old photo.
function getThumbnailPath(context, manualId, imagePath, rotation) {
  return `${getManualCacheDirectory(context, manualId)}/${rotation}-${imagePath.split('/').pop()}`;
}

export async function deleteThumbnail(context, manualId, imagePath) {
  for (const rotation of ROTATIONS) {
    await context.fileStore.deleteFile(getThumbnailPath(context, manualId, imagePath, rotation));
  }
}

/** Returns the URI of `cachePath`, which `render(outputPath)` fills on first use. */
async function getCachedImageUri(context, { manualId, cachePath, size }, render) {
  const { database, fileStore } = context;
  const isCached = async () => (await fileStore.getFileSize(cachePath)) !== null;

  async function renderToCache(outputPath) {
    if (await isCached()) return;
    await render(outputPath);
    await fileStore.moveFile(outputPath, cachePath);
    if (await selectManual(database, manualId)) return;
    await fileStore.deleteDirectory(getManualCacheDirectory(context, manualId));
    throw new AppError('MANUAL_NOT_FOUND', `manualId ${manualId} was deleted during rendering`);
  }

  if (!(await isCached())) {
    await renderQueue.add(() => withTemporaryFile(context, 'jpg', renderToCache), {
      priority: computePriority(context, size),
    });
  }
  return fileStore.getFileUri(cachePath);
}

/** Returns the URI of a page's JPEG. `size` is 'thumbnail' or 'full'. */
export async function getPageImageUri(context, { manualId, pageNumber, size }) {
  const manual = await requireManual(context.database, manualId);
  if (!(pageNumber >= 1 && pageNumber <= manual.pageCount)) {
    throw new AppError('PAGE_NOT_FOUND', `pageNumber ${pageNumber} is outside 1 to ${manual.pageCount}`);
  }
  const maxDimension = MAX_DIMENSIONS[size];

  if (manual.fileType === 'pdf') {
    const pdfPath = resolveLibraryPath(context, manual.filePath);
    const cachePath = `${getManualCacheDirectory(context, manualId)}/${pageNumber}-${size}.jpg`;
    return getCachedImageUri(context, { manualId, cachePath, size }, (outputPath) =>
      context.pdfReader.renderPage(pdfPath, pageNumber, { outputPath, maxDimension }),
    );
  }

  const { imagePath, layout } = await selectManualPage(context.database, manualId, pageNumber);
  const photoUri = await getLibraryFileUri(context, imagePath);
  if (size === 'full') return photoUri;
  const rotation = layout?.rotation ?? 0;
  const cachePath = getThumbnailPath(context, manualId, imagePath, rotation);
  return getCachedImageUri(context, { manualId, cachePath, size }, (outputPath) =>
    convertImage(context, photoUri, outputPath, { maxDimension, rotation }),
  );
}
