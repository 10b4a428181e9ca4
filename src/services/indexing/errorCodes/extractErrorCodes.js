import { getLast, uniteBoxes } from '../structure/geometry.js';
import { REMEDY_HEADER_PATTERN } from '../structure/vocabulary.js';
import { CODE_TOPIC_PATTERN, FAULT_TOPIC_PATTERN } from './codeContext.js';
import {
  classifyCode,
  computeHomoglyphKey,
  hasErrorPrefix,
  isCodeLine,
  normalizeCode,
  startsWithCode,
} from './codeSyntax.js';
import { separateMeaning } from './passageBlocks.js';
import { readProseEntries } from './proseEntries.js';
import { readTableEntries } from './tableEntries.js';

const MAX_INTRODUCTION_LENGTH = 240;
const MISREAD_FOUR_PATTERN = /^a/;
const MAX_TABLE_INTERRUPTION = 2;
const MAX_MERGED_ENTRY_COUNT = 4;
const MAX_LISTED_RANGE_SIZE = 10;

function describeTopic(titles, hasIntroduction) {
  const isInCodeSection = hasIntroduction || titles.some((text) => CODE_TOPIC_PATTERN.test(text));
  return {
    isInCodeSection,
    isInFaultSection: isInCodeSection || titles.some((text) => FAULT_TOPIC_PATTERN.test(text)),
  };
}

/** A list of codes may have no heading. Its introduction, or an entry that names a fault, stands in for one. */
function introducesCodes({ type, text }) {
  if (type === 'tableRow' || text.length > MAX_INTRODUCTION_LENGTH) return false;
  return (
    (type === 'paragraph' && CODE_TOPIC_PATTERN.test(text)) ||
    (startsWithCode(text) && FAULT_TOPIC_PATTERN.test(text))
  );
}

/** Returns all blocks in one list, each with its page and with what the text that heads it is about. */
function listBlocksInContext(pages) {
  const contextBlocks = [];
  let headings = [];
  let hasIntroduction = false;
  for (const { pageNumber, language, isNavigationPage, isRecognized, runningText = '', blocks } of pages) {
    const readTopic = () =>
      describeTopic([runningText, ...headings.map(({ text }) => text)], hasIntroduction);
    let topic = readTopic();
    for (const block of isNavigationPage ? [] : blocks) {
      if (block.type === 'heading') {
        headings = [...headings.filter(({ level }) => level < block.level), block];
        hasIntroduction &&= isCodeLine(block.text) || startsWithCode(block.text);
        topic = readTopic();
      } else if (introducesCodes(block)) {
        hasIntroduction = true;
        topic = readTopic();
      }
      contextBlocks.push({ ...block, pageNumber, language, isRecognized, ...topic });
    }
  }
  return contextBlocks;
}

function listTables(blocks) {
  const tables = [];
  let interruptionCount = Infinity;
  for (const block of blocks) {
    if (block.type !== 'tableRow') {
      interruptionCount += block.type === 'heading' ? Infinity : 1;
      continue;
    }
    const previous =
      tables.length > 0 && interruptionCount <= MAX_TABLE_INTERRUPTION && getLast(getLast(tables));
    const isSameTable =
      previous &&
      previous.cells.length === block.cells.length &&
      String(previous.columnHeaders) === String(block.columnHeaders);
    if (isSameTable) getLast(tables).push(block);
    else tables.push([block]);
    interruptionCount = 0;
  }
  return tables;
}

/** OCR may read a table's "5E" as "SE". The manual's sentences can show which was printed. */
function correctMisreadCodes(tableEntries, proseEntries) {
  const tableKeys = tableEntries.flatMap(({ codes }) => codes.map(normalizeCode));
  const undefinedCodes = proseEntries
    .flatMap(({ codes }) => codes)
    .filter((code) => classifyCode(code) === 'mixed' && !tableKeys.includes(normalizeCode(code)));
  const correctCode = (code) => {
    const misreadKey = computeHomoglyphKey(code.replace(MISREAD_FOUR_PATTERN, '4'));
    return undefinedCodes.find((other) => computeHomoglyphKey(other) === misreadKey) ?? code;
  };
  return tableEntries.map((entry) =>
    entry.sourceBlocks[0].isRecognized ? { ...entry, codes: entry.codes.map(correctCode) } : entry,
  );
}

function createCitations(sourceBlocks) {
  const pageNumbers = [...new Set(sourceBlocks.map((block) => block.pageNumber))];
  return pageNumbers.map((pageNumber) => ({
    pageNumber,
    box: uniteBoxes(
      sourceBlocks.filter((block) => block.pageNumber === pageNumber).map((block) => block.box),
    ),
  }));
}

function hasRemedyColumn({ sourceBlocks: [{ columnHeaders = [] }] }) {
  return columnHeaders.some((header) => REMEDY_HEADER_PATTERN.test(header));
}

/** The first definition leads. Later ones add to it if they are rows of its table, or it lacks a remedy. */
function selectEntries(entries) {
  const definitions = entries.filter((entry) => entry.source === 'definition');
  if (definitions.length === 0) {
    return [entries.find((entry) => entry.sourceBlocks[0].isInFaultSection) ?? entries[0]];
  }
  // A row for one code says more than a row for a whole range.
  const specificDefinitions = definitions.filter((entry) => entry.codes.length <= MAX_LISTED_RANGE_SIZE);
  const [first, ...others] = specificDefinitions.length > 0 ? specificDefinitions : definitions;
  const hasRemedy = separateMeaning(first.blocks).blocks.length > 0;
  const additions = others.filter(
    (entry) =>
      !hasRemedy ||
      entry.sourceBlocks[0].pageNumber === first.sourceBlocks[0].pageNumber ||
      (hasRemedyColumn(entry) && !hasRemedyColumn(first)),
  );
  return [first, ...additions].slice(0, MAX_MERGED_ENTRY_COUNT);
}

/** The browsable list leaves out mere display texts, and the inside of a long range. */
function isListed({ source, codes, code, sourceBlocks: [block] }) {
  if (source === 'mention')
    return (
      hasErrorPrefix(code) &&
      block.type !== 'tableRow' &&
      (block.isInFaultSection || FAULT_TOPIC_PATTERN.test(block.text))
    );
  return codes.length <= MAX_LISTED_RANGE_SIZE || code === codes[0] || code === getLast(codes);
}

function createErrorCode(selectedEntries) {
  const [{ code, source, sourceBlocks }] = selectedEntries;
  const allBlocks = selectedEntries.flatMap((entry) => entry.blocks);
  const uniqueBlocks = allBlocks.filter(
    (block, index) =>
      allBlocks.findIndex(({ text }) => text === block.text) === index &&
      normalizeCode(block.text) !== normalizeCode(code),
  );
  return {
    code,
    codeKey: normalizeCode(code),
    homoglyphKey: computeHomoglyphKey(code),
    source,
    isListed: isListed(selectedEntries[0]),
    language: sourceBlocks[0].language,
    ...(source === 'definition' ? separateMeaning(uniqueBlocks) : { meaning: null, blocks: uniqueBlocks }),
    citations: createCitations(selectedEntries.flatMap((entry) => entry.sourceBlocks)),
  };
}

/**
 * Returns one record for each code and language of a manual, in the manual's order. `source` is 'definition'
 * for a row, heading or line of its own, and 'mention' for a sentence that only says that it is displayed.
 */
export function extractErrorCodes(structuredPages) {
  const blocks = listBlocksInContext(structuredPages);
  const blockIndexes = new Map(blocks.map((block, index) => [block, index]));
  const compareByPosition = (first, second) =>
    blockIndexes.get(first.sourceBlocks[0]) - blockIndexes.get(second.sourceBlocks[0]);
  const tableEntries = listTables(blocks).flatMap(readTableEntries);
  const proseEntries = readProseEntries(blocks, tableEntries);
  const entries = [...correctMisreadCodes(tableEntries, proseEntries), ...proseEntries].sort(
    compareByPosition,
  );

  const entriesByKey = new Map();
  for (const entry of entries) {
    for (const code of entry.codes) {
      const key = `${entry.sourceBlocks[0].language}|${normalizeCode(code)}`;
      if (!entriesByKey.has(key)) entriesByKey.set(key, []);
      entriesByKey.get(key).push({ ...entry, code });
    }
  }
  return [...entriesByKey.values()]
    .map(selectEntries)
    .sort(([first], [second]) => compareByPosition(first, second))
    .map(createErrorCode);
}
