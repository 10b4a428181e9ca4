import { replaceErrorCodes } from '../../../database/errorCodes.js';
import { extractErrorCodes } from './extractErrorCodes.js';

/** Replaces the manual's error codes with those that `structuredPages` explain. */
export function saveErrorCodes(transaction, manual, structuredPages) {
  return replaceErrorCodes(transaction, manual.id, extractErrorCodes(structuredPages));
}
