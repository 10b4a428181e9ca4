/** An expected failure. Screens translate `code`, interpolating `details`; `message` is for developers. */
export class AppError extends Error {
  constructor(code, message, { details = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

// SQLite, Android (errno ENOSPC) and iOS (NSFileWriteOutOfSpaceError) report a full disk only in the message.
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space|quota/i;

/** Runs a storage operation, and rethrows a full-disk failure with the code DISK_FULL. */
export async function detectDiskFull(operation) {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof AppError || !DISK_FULL_PATTERN.test(error.message)) throw error;
    throw new AppError('DISK_FULL', `write failed: ${error.message}`, { cause: error });
  }
}
