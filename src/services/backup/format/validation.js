import { AppError } from '../../errors.js';

export function createDamagedError(message, cause) {
  return new AppError('BACKUP_DAMAGED', message, { cause });
}

// One path segment that cannot be "..", a hidden file, or contain a separator or a URI escape.
const SAFE_NAME_PATTERN = /^\w[\w.-]{0,127}$/;
const FILE_PATH_PREFIX = 'files/';

/** Throws unless `name`, which comes from a backup, is safe to use as one path segment. */
export function requireSafeName(name) {
  if (typeof name !== 'string' || !SAFE_NAME_PATTERN.test(name)) {
    throw new AppError('BACKUP_UNSAFE_PATH', `name ${JSON.stringify(name)} is not a safe path segment`);
  }
}

/** Throws unless `path`, which comes from a backup, names a file directly inside files/. */
export function requireSafeFilePath(path) {
  if (typeof path !== 'string' || !path.startsWith(FILE_PATH_PREFIX)) {
    throw new AppError('BACKUP_UNSAFE_PATH', `path ${JSON.stringify(path)} is outside ${FILE_PATH_PREFIX}`);
  }
  requireSafeName(path.slice(FILE_PATH_PREFIX.length));
}
