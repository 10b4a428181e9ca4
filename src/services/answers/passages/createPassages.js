import { formatAnswerText } from '../formatAnswerText.js';
import { selectRowExcerpt } from './rowPassage.js';
import { collectSectionChunks } from './sectionChunks.js';
import { selectTextExcerpt } from './textPassage.js';

// In characters. A numbered list is quoted whole up to maxStepsLength.
const MAIN_LIMITS = { maxLength: 600, maxProcedureLength: 900, maxStepsLength: 1500 };
const RUNNER_UP_LIMITS = { maxLength: 300, maxProcedureLength: 300, maxStepsLength: 300 };
const MAX_RUNNER_UP_LENGTH = 450;
const MAX_COMBINED_LENGTH = 1100;
const NEIGHBOUR_OFFSETS = [-5, -4, -3, -2, -1, 1, 2, 3, 4, 5, 6, 7];
// Symbol fonts leave stray marks before a heading, and some manuals put headings in brackets.
const HEADING_MARKS_PATTERN = /^[\s':$=/@*<[-]+|[>\]]+$/g;

/** Returns the ids of the chunks into which a chunk's passage may continue. */
export function listNeighbourIds(chunk) {
  return NEIGHBOUR_OFFSETS.map((offset) => chunk.id + offset);
}

export function mergeBoxes(boxes) {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const width = Math.max(...boxes.map((box) => box.x + box.width)) - x;
  const height = Math.max(...boxes.map((box) => box.y + box.height)) - y;
  return { x, y, width, height };
}

function createCitations(manualId, sources) {
  return [...new Set(sources.map((source) => source.pageNumber))].map((pageNumber) => ({
    manualId,
    pageNumber,
    box: mergeBoxes(sources.filter((source) => source.pageNumber === pageNumber).map((source) => source.box)),
  }));
}

function createPassage(query, chunk, chunksById, limits) {
  const sectionChunks = collectSectionChunks(chunk, chunksById);
  const { heading, blocks, sources } =
    chunk.kind === 'tableRow'
      ? selectRowExcerpt(chunk, sectionChunks)
      : selectTextExcerpt(query, chunk, sectionChunks, limits);
  const { productId, manualId, language } = chunk;
  return {
    productId,
    manualId,
    language,
    code: null,
    heading: heading?.replace(HEADING_MARKS_PATTERN, '') || null,
    blocks,
    citations: createCitations(manualId, sources),
  };
}

/**
 * Returns the passages that quote the best chunk and, if the answer stays short, the runner-up.
 * chunksById holds their neighbours.
 */
export function createPassages(query, answerChunks, chunksById) {
  const passages = answerChunks.map((chunk, rank) =>
    createPassage(query, chunk, chunksById, rank === 0 ? MAIN_LIMITS : RUNNER_UP_LIMITS),
  );
  const [mainText, runnerUpText] = passages.map((passage) => formatAnswerText({ passages: [passage] }));
  if (runnerUpText === undefined) return passages;
  const isRepeated = passages[1].blocks.every((block) => mainText.includes(block.text));
  const isShort =
    runnerUpText.length <= Math.min(MAX_RUNNER_UP_LENGTH, MAX_COMBINED_LENGTH - mainText.length);
  return isShort && !isRepeated ? passages : passages.slice(0, 1);
}
