import { AppError } from '../services/errors.js';

const RANGE_CHUNK_BYTES = 256 * 1024;
// pdf.js asks for a whole image, or a whole damaged file, at once. The file store gets smaller reads.
const MAX_READ_BYTES = 1024 * 1024;

export async function readBytes(files, path, begin, end) {
  const bytes = new Uint8Array(end - begin);
  for (let offset = begin; offset < end; offset += MAX_READ_BYTES) {
    bytes.set(await files.readRange(path, offset, Math.min(MAX_READ_BYTES, end - offset)), offset - begin);
  }
  return bytes;
}

function convertOpenError(error) {
  if (error instanceof AppError) return error;
  const code = error.name === 'PasswordException' ? 'PDF_PASSWORD_REQUIRED' : 'PDF_DAMAGED';
  return new AppError(code, `pdf.js could not open the file: ${error.message}`, { cause: error });
}

/**
 * Opens a PDF through range reads, and returns { runTask, close }. `runTask(task)` calls `task` with the
 * pdf.js document, and rejects if a read fails: pdf.js itself would wait for that range forever.
 */
export async function loadPdfDocument({ pdfjs, files, documentOptions }, path) {
  const byteLength = await files.getFileSize(path);
  if (byteLength === null) throw new AppError('MANUAL_FILE_MISSING', `${path} does not exist`);

  const taskRejecters = new Set();
  const range = new pdfjs.PDFDataRangeTransport(byteLength, null);
  range.requestDataRange = async (begin, end) => {
    try {
      range.onDataRange(begin, await readBytes(files, path, begin, end));
    } catch (cause) {
      const error = new AppError('MANUAL_FILE_MISSING', `reading ${path} failed: ${cause.message}`, {
        cause,
      });
      taskRejecters.forEach((reject) => reject(error));
    }
  };
  const loadingTask = pdfjs.getDocument({
    range,
    rangeChunkSize: RANGE_CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
    ...documentOptions,
  });

  function runTask(task) {
    return new Promise((resolve, reject) => {
      taskRejecters.add(reject);
      loadingTask.promise
        .then(task)
        .then(resolve, reject)
        .finally(() => taskRejecters.delete(reject));
    });
  }

  const close = () => loadingTask.destroy();
  try {
    await runTask(() => {});
  } catch (error) {
    await close();
    throw convertOpenError(error);
  }
  return { runTask, close };
}
