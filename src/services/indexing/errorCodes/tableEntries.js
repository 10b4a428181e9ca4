// Reads the codes of a table. A table is a run of tableRow blocks, perhaps over several pages.
import {
  CODE_HEADER_PATTERN,
  LOWER_CASE_START_PATTERN,
  REMEDY_HEADER_PATTERN,
  WORD_PATTERN,
} from '../structure/vocabulary.js';
import {
  describeColumn,
  findCodeColumn,
  isDistinctCode,
  isFaultTable,
  parseCodeCell,
} from './codeColumns.js';
import { DISPLAY_CUE_PATTERN, FAULT_SYMPTOM_PATTERN } from './codeContext.js';
import { findCodesInText, splitLeadingCodes } from './codesInText.js';
import { classifyCode, hasErrorPrefix, parseCodeLabel, replaceHomoglyphs } from './codeSyntax.js';
import { convertCell } from './passageBlocks.js';

const MIN_DETAIL_NUMBER_LENGTH = 3;
const MAX_SYMPTOM_CELL_LENGTH = 220;
const MISREAD_CODE_PATTERN = /^([EF][-:.]?)([\dOoIlSZB]{1,3})$/;
// Without its header, a yes, a no or a program identifier says nothing.
const FLAG_CELL_PATTERN = /^(?:[Yy]es|YES|[Nn][Oo]|[Jj]a|[Nn]ein|[Oo]ui|[Nn]on|[A-Z]?[a-z]+[A-Z]+[a-z]\w*)$/;
// One letter and what it does: "H flashes", "U is lit". "A" and "I" are words.
const LETTER_SYMPTOM_PATTERN = /^["“„«]?([B-HJ-Z])["”“»]?(?: [a-zà-ÿ]+){1,3}\.?$/;
const INSTRUCTION_PATTERN = /^(?:\d\. )?(?:press|hold|drücken|appuye)/i;

/** OCR reads "E5" as "ES". Among codes of one pattern the digits can be restored. */
function repairMisreadCode(code, row, column) {
  const match = row.isRecognized && column.hasErrorPrefixes && MISREAD_CODE_PATTERN.exec(code);
  return match ? match[1] + replaceHomoglyphs(match[2]) : code;
}

function readCodeCell(row, column) {
  const codes = parseCodeCell(row.cells[column.columnIndex]).map((code) =>
    repairMisreadCode(code, row, column),
  );
  const isAccepted = (code) => {
    const kind = classifyCode(code);
    if (kind === 'number') return column.hasNumbers || column.hasCodeHeader;
    return kind !== 'word' || column.hasCodes || column.hasCodeHeader;
  };
  return codes.length > 0 && codes.every(isAccepted)
    ? { codes, columnIndex: column.columnIndex, explanation: '' }
    : null;
}

/** Reads a cell that holds a code among other words: "dE Door open", or "E:18 is lit". */
function readSymptomCell(row, columnIndex, isAboutFaults) {
  const text = row.cells[columnIndex];
  if (text.length > MAX_SYMPTOM_CELL_LENGTH) return null;
  const letter = isAboutFaults && LETTER_SYMPTOM_PATTERN.exec(text)?.[1];
  if (letter) return { codes: [letter], columnIndex, explanation: text };
  const lead = splitLeadingCodes(text);
  const namedCodes = findCodesInText(text);
  if (lead && (isAboutFaults || (lead.codes.every(hasErrorPrefix) && FAULT_SYMPTOM_PATTERN.test(row.text)))) {
    const codes = [...new Set([...lead.codes, ...namedCodes.filter(hasErrorPrefix)])];
    const isMidSentence = !lead.isPunctuated && LOWER_CASE_START_PATTERN.test(lead.explanation);
    return { codes, columnIndex, explanation: isMidSentence ? text : lead.explanation };
  }
  if (INSTRUCTION_PATTERN.test(text)) return null;
  const codes = namedCodes.filter(
    (code) => (isAboutFaults && hasErrorPrefix(code)) || DISPLAY_CUE_PATTERN.test(text),
  );
  return codes.length > 0 && (isAboutFaults || codes.some(hasErrorPrefix))
    ? { codes, columnIndex, explanation: text }
    : null;
}

function readLabel(row, codeColumn, isAboutFaults) {
  const label = codeColumn && readCodeCell(row, codeColumn);
  if (label) return label;
  const columnIndexes = new Set([
    codeColumn?.columnIndex ?? 0,
    0,
    ...(row.cells.length > 2 && !codeColumn ? [1] : []),
  ]);
  return [...columnIndexes]
    .map((index) => readSymptomCell(row, index, isAboutFaults || Boolean(codeColumn)))
    .find(Boolean);
}

/** A fault can have a second code, for another display or as its detail number. */
function readSecondaryCodes(row, columns, label) {
  return columns
    .filter(
      (column) =>
        column.columnIndex !== label.columnIndex &&
        CODE_HEADER_PATTERN.test(column.header) &&
        (column.hasCodes || column.hasNumbers),
    )
    .flatMap((column) => parseCodeCell(row.cells[column.columnIndex]))
    .filter(
      (code) =>
        isDistinctCode(code) || (code.length >= MIN_DETAIL_NUMBER_LENGTH && classifyCode(code) === 'number'),
    );
}

function readExplanationCells(row, label) {
  return row.cells.map((text, index) => (index === label.columnIndex ? label.explanation : text));
}

/** An empty last cell below a full one is a remedy that both rows share. */
function inheritRemedy(cells, previousCells, columns) {
  const lastIndex = cells.length - 1;
  const isShared =
    cells.length > 2 && cells[lastIndex] === '' && REMEDY_HEADER_PATTERN.test(columns[lastIndex].header);
  return isShared && previousCells ? [...cells.slice(0, lastIndex), previousCells[lastIndex]] : cells;
}

function convertCells(cells) {
  return cells
    .filter(
      (text) => WORD_PATTERN.test(text) && classifyCode(text) !== 'mixed' && !FLAG_CELL_PATTERN.test(text),
    )
    .flatMap(convertCell);
}

function isTransposed([{ cells }, ...otherRows]) {
  const hasErrorCode = (text) => parseCodeLabel(text).some(hasErrorPrefix);
  return (
    otherRows.length > 0 &&
    cells.length > 2 &&
    cells.slice(1).every(hasErrorCode) &&
    !otherRows[0].cells.some(hasErrorCode)
  );
}

/** Reads a table whose first row holds the codes, each explained by the cells below it. */
function readTransposedEntries([codeRow, ...otherRows]) {
  return codeRow.cells
    .map((text, index) => ({
      codes: parseCodeLabel(text).filter(hasErrorPrefix),
      source: 'definition',
      blocks: convertCells(otherRows.map((row) => row.cells[index])),
      sourceBlocks: [codeRow, ...otherRows],
    }))
    .filter((entry) => entry.blocks.length > 0);
}

/** Returns { codes, source, blocks, sourceBlocks } for each row of `rows` that explains a code. */
export function readTableEntries(rows) {
  if (isTransposed(rows)) return readTransposedEntries(rows);
  const columns = rows[0].cells.map((_, columnIndex) => describeColumn(rows, columnIndex));
  const codeColumn = findCodeColumn(rows, columns);
  const isAboutFaults = isFaultTable(rows, columns);
  const entries = [];
  let openEntry = null;
  let previousCells = null;
  for (const row of rows) {
    const label = readLabel(row, codeColumn, isAboutFaults);
    if (label) {
      previousCells = inheritRemedy(readExplanationCells(row, label), previousCells, columns);
      openEntry = {
        codes: [...label.codes, ...readSecondaryCodes(row, columns, label)],
        source: 'definition',
        blocks: convertCells(previousCells),
        sourceBlocks: [row],
      };
      entries.push(openEntry);
    } else if (
      openEntry &&
      row.cells[0] === '' &&
      row.cells[codeColumn?.columnIndex ?? 0] === '' &&
      row.pageNumber > openEntry.sourceBlocks[0].pageNumber
    ) {
      openEntry.blocks.push(...convertCells(row.cells));
      openEntry.sourceBlocks.push(row);
    } else {
      openEntry = null;
    }
  }
  return entries.filter((entry) => entry.blocks.length > 0);
}
