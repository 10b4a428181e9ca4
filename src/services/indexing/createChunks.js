import { detectTopic } from './detectTopic.js';
import { splitSentences } from './splitSentences.js';
import { NOTE_LABEL_PATTERN, WARNING_LABEL_PATTERN } from './structure/vocabulary.js';

const MAX_CHUNK_LENGTH = 800;
const MAX_PARENT_HEADING_COUNT = 2;
// Text this many pages after the last heading more likely follows an unrecognized one.
const MAX_HEADING_PAGE_DISTANCE = 2;
const MAX_SYMPTOM_LENGTH = 120;
const STEP_MARKER_PATTERN = /\d/;
const HAZARD_TITLE_PATTERN = /^(risk|danger) of |\bhazard\b|^risques? d|gefahr\b/i;
// Figure labels and page numbers have neither a word nor a number with a unit.
const CONTENT_PATTERN =
  /[A-Za-z\u00c0-\u1fff]{3}|[\u3040-\ud7af]|\d\s?(°|%|[a-z]{2}|[glVW]\b)|\d{3}[ -]\d{3}/;
// Enough for a table row, such as "pH | 7.2".
const SHORT_WORD_PATTERN = /[A-Za-z]{2}/;

export function isStep(block) {
  return block.type === 'listItem' && STEP_MARKER_PATTERN.test(block.marker ?? '');
}

function isRow(block) {
  return block.type === 'tableRow';
}

/** Groups consecutive items so that no group's total length exceeds MAX_CHUNK_LENGTH, unless one item does. */
function groupByLength(items, getLength) {
  const groups = [];
  let length = Infinity;
  for (const item of items) {
    length += getLength(item);
    if (length > MAX_CHUNK_LENGTH) {
      groups.push([]);
      length = getLength(item);
    }
    groups.at(-1).push(item);
  }
  return groups;
}

function splitLongBlock(block) {
  if (block.text.length <= MAX_CHUNK_LENGTH) return block;
  return groupByLength(splitSentences(block.text), (sentence) => sentence.length).map((sentences, index) => ({
    ...block,
    ...(index > 0 && { type: 'paragraph', marker: undefined }),
    text: sentences.join('').trim(),
  }));
}

/** Returns the page's blocks without figure labels. The title of a note or warning does not start a section. */
function listContentBlocks(page) {
  return page.blocks
    .filter(
      (block) => CONTENT_PATTERN.test(block.text) || (isRow(block) && SHORT_WORD_PATTERN.test(block.text)),
    )
    .map((block) => {
      if (block.type !== 'heading') return block;
      const isWarning = WARNING_LABEL_PATTERN.test(block.text) || HAZARD_TITLE_PATTERN.test(block.text);
      return isWarning || NOTE_LABEL_PATTERN.test(block.text)
        ? { ...block, type: 'paragraph', isWarning }
        : block;
    });
}

/** A row with an empty first cell, such as a further cause of a symptom, takes that of the row before it. */
function fillFirstCell(row, previousRun) {
  const previousCells = previousRun?.blocks[0].cells;
  if (row.cells[0] !== '' || previousCells?.length !== row.cells.length) return row;
  return {
    ...row,
    cells: [previousCells[0], ...row.cells.slice(1)],
    text: `${previousCells[0]} ${row.text}`,
  };
}

/** In a troubleshooting section that is not a table, a short paragraph before a list names a symptom. */
function isSymptomTitle(block, nextBlock, headings) {
  return (
    block.type === 'paragraph' &&
    !block.isWarning &&
    block.text.length <= MAX_SYMPTOM_LENGTH &&
    !block.text.endsWith(':') &&
    nextBlock?.type === 'listItem' &&
    detectTopic(headings.map((heading) => heading.text)) === 'troubleshooting'
  );
}

/** Returns the section that `heading` opens. A heading with no text of its own is a parent, whatever its size. */
function openSection(previousSection, heading, pageNumber) {
  const { number, headings, hasText } = previousSection;
  const parents = headings.filter(
    (parent) => parent.level < heading.level || (!hasText && parent === headings.at(-1)),
  );
  return {
    number: number + 1,
    headings: [...parents.slice(-MAX_PARENT_HEADING_COUNT), heading],
    pageNumber,
    hasText: false,
  };
}

/** Returns runs of blocks that share a page and a section. Each table row is a run of its own. */
function splitRuns(pages) {
  const runs = [];
  let section = { number: 0, headings: [], pageNumber: 0, hasText: false };
  for (const page of pages) {
    const blocks = listContentBlocks(page);
    for (const [index, block] of blocks.entries()) {
      if (block.type === 'heading' || isSymptomTitle(block, blocks[index + 1], section.headings)) {
        section = openSection(section, { text: block.text, level: block.level ?? Infinity }, page.pageNumber);
        continue;
      }
      section.hasText = true;
      const run = runs.at(-1);
      if (isRow(block)) runs.push({ page, section, blocks: [fillFirstCell(block, run)] });
      else if (run?.page === page && run.section === section && !isRow(run.blocks[0])) run.blocks.push(block);
      else runs.push({ page, section, blocks: [block] });
    }
  }
  return runs;
}

function getChunkKind(page, blocks) {
  if (page.isNavigationPage) return 'navigation';
  if (isRow(blocks[0])) return 'tableRow';
  return blocks.some(isStep) ? 'steps' : 'text';
}

/** Splits structured pages into chunks of about MAX_CHUNK_LENGTH characters that never cross a heading or page. */
export function createChunks(structuredPages) {
  return splitRuns(structuredPages).flatMap(({ page, section, blocks }) => {
    const isTableRow = isRow(blocks[0]);
    const isNearHeading = isTableRow || page.pageNumber - section.pageNumber <= MAX_HEADING_PAGE_DISTANCE;
    const headings = isNearHeading ? section.headings.map((heading) => heading.text) : [];
    const groups = isTableRow
      ? [blocks]
      : groupByLength(blocks.flatMap(splitLongBlock), (block) => block.text.length);
    const topic = detectTopic([page.runningText ?? '', ...headings, ...(blocks[0].columnHeaders ?? [])]);
    return groups.map((group) => ({
      pageNumber: page.pageNumber,
      language: page.language,
      sectionNumber: section.number,
      kind: getChunkKind(page, group),
      topic,
      heading: headings.at(-1) ?? null,
      parentHeadings: headings.slice(0, -1),
      blocks: group,
    }));
  });
}
