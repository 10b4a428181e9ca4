import { AppError } from '../errors.js';

export const PACK_MISSING = 'PackMissing';
export const PACK_DOWNLOAD_TIMED_OUT = 'PACK_DOWNLOAD_TIMED_OUT';

/** Throws PackMissing, with `details.languages`, unless each of requiredLanguages is in installedLanguages. */
export function requireLanguagePacks(installedLanguages, requiredLanguages) {
  const languages = requiredLanguages.filter((language) => !installedLanguages.includes(language));
  if (languages.length === 0) return;
  throw new AppError(PACK_MISSING, `language packs ${languages.join(', ')} are not installed`, {
    details: { languages },
  });
}

export function createDownloadTimeoutError(language) {
  return new AppError(PACK_DOWNLOAD_TIMED_OUT, `download of language pack ${language} timed out`);
}
