// Finds the column of a table that holds its codes.
import { computeShare } from '../structure/geometry.js';
import {
  CAUSE_HEADER_PATTERN,
  CODE_HEADER_PATTERN,
  FAULT_HEADER_PATTERN,
  isColumnHeaderText,
  REMEDY_HEADER_PATTERN,
} from '../structure/vocabulary.js';
import { CODE_TOPIC_PATTERN, FAULT_SYMPTOM_PATTERN, FAULT_TOPIC_PATTERN } from './codeContext.js';
import { classifyCode, hasErrorPrefix, isLikelyNonCode, parseCodeLabel } from './codeSyntax.js';

const MIN_CODE_SHARE = 0.5;
const MIN_SYMPTOM_SHARE = 0.5;
const MIN_HEADERLESS_ROW_COUNT = 3;
const LIST_CODE_PATTERN = /^.{2,3}$|\d/;

export function isDistinctCode(code) {
  const kind = classifyCode(code);
  return (kind === 'letters' && code.length > 1) || (kind === 'mixed' && !isLikelyNonCode(code));
}

export function parseCodeCell(text) {
  const codes = parseCodeLabel(text);
  // The lines of a narrow cell are joined with spaces, which also separate its codes.
  const wordCodes = codes.length > 0 ? codes : parseCodeLabel(text.replaceAll(' ', ','));
  const isList = wordCodes.every(isDistinctCode) && wordCodes.every((code) => LIST_CODE_PATTERN.test(code));
  return codes.length > 0 || isList ? wordCodes : [];
}

export function describeColumn(rows, columnIndex) {
  const header = rows.find((row) => row.columnHeaders)?.columnHeaders[columnIndex] ?? '';
  const labels = rows
    .map((row) => row.cells[columnIndex])
    .filter(Boolean)
    .map(parseCodeCell);
  const isMostly = (predicate) => computeShare(labels, (codes) => codes.some(predicate)) >= MIN_CODE_SHARE;
  const isExplanation = CAUSE_HEADER_PATTERN.test(header) || REMEDY_HEADER_PATTERN.test(header);
  return {
    columnIndex,
    header,
    hasCodeHeader: CODE_HEADER_PATTERN.test(header) && !isExplanation,
    hasCodes: isMostly(isDistinctCode),
    hasNumbers: isMostly((code) => classifyCode(code) === 'number'),
    hasErrorPrefixes: isMostly(hasErrorPrefix),
  };
}

export function isFaultTable(rows, columns) {
  const hasHeader = (pattern) => columns.some(({ header }) => pattern.test(header));
  // "Action" alone also heads tables of settings and care symbols.
  const explainsRemedies =
    hasHeader(REMEDY_HEADER_PATTERN) && (hasHeader(CODE_HEADER_PATTERN) || hasHeader(CAUSE_HEADER_PATTERN));
  return (
    rows[0].isInFaultSection ||
    hasHeader(FAULT_TOPIC_PATTERN) ||
    hasHeader(FAULT_HEADER_PATTERN) ||
    explainsRemedies
  );
}

function isNumberCodeColumn({ hasNumbers, header, columnIndex }, rows) {
  if (!hasNumbers) return false;
  if (FAULT_TOPIC_PATTERN.test(header)) return true;
  const countsRows = rows.every(
    ({ cells }, index) => cells[columnIndex] === String(Number(rows[0].cells[columnIndex]) + index),
  );
  const hasHeaders = rows[0].columnHeaders?.some(isColumnHeaderText) ?? false;
  return (
    columnIndex === 0 &&
    !countsRows &&
    (hasHeaders || (rows[0].isInCodeSection && rows.length >= MIN_HEADERLESS_ROW_COUNT))
  );
}

/** Returns the column that holds nothing but codes, or undefined. */
export function findCodeColumn(rows, columns) {
  const hasSymptoms = computeShare(rows, (row) => FAULT_SYMPTOM_PATTERN.test(row.text)) >= MIN_SYMPTOM_SHARE;
  const codeColumns = columns.filter((column) => column.hasCodes);
  if (!isFaultTable(rows, columns)) {
    const holdsErrorCode = ({ columnIndex }) =>
      rows.some(({ cells }) => parseCodeCell(cells[columnIndex]).some(hasErrorPrefix));
    return codeColumns.find((column) =>
      column.hasCodeHeader
        ? hasSymptoms || holdsErrorCode(column)
        : hasSymptoms && (column.hasErrorPrefixes || rows.length >= MIN_HEADERLESS_ROW_COUNT),
    );
  }
  return (
    codeColumns.find((column) => column.hasCodeHeader) ??
    codeColumns.find((column) => column.hasErrorPrefixes || column.columnIndex === 0 || hasSymptoms) ??
    columns.find((column) => isNumberCodeColumn(column, rows)) ??
    columns.find((column) => column.hasCodeHeader && CODE_TOPIC_PATTERN.test(column.header))
  );
}
