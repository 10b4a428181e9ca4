import { updateManualRow } from '../../database/manuals.js';
import { AppError } from '../errors.js';
import { assertFileSize } from './limits.js';
import { updateManual } from './manualRows.js';
import { createProgressThrottle } from './progressThrottle.js';
import { commitManualFile, storeManualFile } from './storeManualFile.js';
import { withTemporaryFile } from './temporaryFile.js';

const MAX_RETRY_COUNT = 3;
const RETRIED_ERROR_CODES = ['LINK_TIMEOUT', 'LINK_SERVER_ERROR', 'LINK_UNREACHABLE'];
const STATUS_ERROR_CODES = {
  404: 'LINK_NOT_FOUND',
  408: 'LINK_TIMEOUT',
  410: 'LINK_NOT_FOUND',
  429: 'LINK_SERVER_ERROR',
};
// The user chose a link, not a file, so the advice differs.
const FILE_ERROR_CODES = { FILE_IS_WEB_PAGE: 'LINK_IS_WEB_PAGE', FILE_TYPE_UNSUPPORTED: 'LINK_WRONG_TYPE' };

function getErrorCode(error) {
  if (error instanceof AppError) return FILE_ERROR_CODES[error.code] ?? error.code;
  if (!error.response) return error.code === 'ETIMEDOUT' ? 'LINK_TIMEOUT' : 'LINK_UNREACHABLE';
  const { status } = error.response;
  return STATUS_ERROR_CODES[status] ?? (status >= 500 ? 'LINK_SERVER_ERROR' : 'LINK_REFUSED');
}

// p-retry's delay cannot be aborted on React Native, and deleting a manual waits for its job.
function waitUnlessAborted(milliseconds, signal) {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, milliseconds);
    signal.addEventListener('abort', finish);
    if (signal.aborted) finish();
    function finish() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    }
  });
}

async function fetchToFile(context, manual, path, signal) {
  const isReportDue = createProgressThrottle();
  let downloadedBytes = 0;
  await context.httpClient.get(manual.sourceUrl, {
    signal,
    async onChunk(bytes, totalBytes) {
      const isFirstChunk = downloadedBytes === 0;
      downloadedBytes += bytes.length;
      assertFileSize(Math.max(downloadedBytes, totalBytes ?? 0));
      await context.fileStore.appendBytes(path, bytes);
      if (isFirstChunk || isReportDue())
        await updateManual(context, manual.id, { downloadedBytes, totalBytes });
    },
  });
  return downloadedBytes;
}

function attemptDownload(context, manual, signal) {
  return withTemporaryFile(context, 'download', async (path) => {
    const downloadedBytes = await fetchToFile(context, manual, path, signal);
    const storedFile = await storeManualFile(context, path);
    await commitManualFile(context, storedFile, async (transaction, fileValues) => {
      await updateManualRow(transaction, manual.id, { ...fileValues, downloadedBytes, status: 'indexing' });
      return manual;
    });
    context.changes.publishChange('manuals');
  });
}

/** Fetches a manual's link and moves it to indexing. It stays in downloading if the connection is lost. */
export async function downloadManual(context, manual, signal) {
  for (let retryCount = 0; !signal.aborted; retryCount += 1) {
    try {
      return await attemptDownload(context, manual, signal);
    } catch (error) {
      const errorCode = getErrorCode(error);
      const isTransient = RETRIED_ERROR_CODES.includes(errorCode);
      if (isTransient && !(await context.connectivity.isConnected())) return;
      if (!isTransient || retryCount === MAX_RETRY_COUNT) {
        throw new AppError(errorCode, error.message, { cause: error });
      }
      await waitUnlessAborted(context.httpClient.defaults.retryDelay * 2 ** retryCount, signal);
    }
  }
}
