export const ERROR_CODE_TABLES = ''; // PLACEHOLDER
