import { CAPTURE_TABLES } from './v1/captureTables.js';
import { ERROR_CODE_TABLES } from './v1/errorCodeTables.js';
import { MANUAL_TABLES } from './v1/manualTables.js';
import { PRODUCT_TABLES } from './v1/productTables.js';
import { QUESTION_TABLES } from './v1/questionTables.js';
import { REFERENCED_FILES_VIEW } from './v1/referencedFilesView.js';
import { REMINDER_TABLES } from './v1/reminderTables.js';
import { SEARCH_TABLES } from './v1/searchTables.js';

const VERSION_1 = [
  PRODUCT_TABLES,
  MANUAL_TABLES,
  CAPTURE_TABLES,
  SEARCH_TABLES,
  ERROR_CODE_TABLES,
  QUESTION_TABLES,
  REMINDER_TABLES,
  REFERENCED_FILES_VIEW,
].join('');

/** SQL scripts in order; entry N creates schema version N + 1. A released entry is never edited. */
export const MIGRATIONS = [VERSION_1];
