import { formatAnswerText } from '../formatAnswerText.js';
import { selectRowExcerpt } from './rowPassage.js';
import { selectTextExcerpt } from './textPassage.js';

// In characters. A numbered list is quoted whole up to maxStepsLength.
const MAIN_LIMITS = { maxLength: 600, maxProcedureLength: 800, maxStepsLength: 1200 };
const RUNNER_UP_LIMITS = { maxLength: 300, maxProcedureLength: 300, maxStepsLength: 300 };
const MAX_COMBINED_LENGTH = 1100;
const NEIGHBOUR_OFFSETS = [-4, -3, -2, -1, 1, 2, 3, 4];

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

function isSubsection(other, chunk) {
  return chunk.headingTerms !== '' && other.contextTerms.split('\n').includes(chunk.headingTerms);
}

/** Returns the chunks around `chunk` in its section and, after it, its subsections: only rows, or only prose. */
function collectSection(chunk, chunksById) {
  const isSibling = (other) => other?.manualId === chunk.manualId && other.language === chunk.language;
  const isInSection = (other) => isSibling(other) && other.sectionNumber === chunk.sectionNumber;
  const continuesSection = (other) => isInSection(other) || (isSibling(other) && isSubsection(other, chunk));
  const section = [chunk];
  while (isInSection(chunksById.get(section[0].id - 1))) section.unshift(chunksById.get(section[0].id - 1));
  while (continuesSection(chunksById.get(section.at(-1).id + 1)))
    section.push(chunksById.get(section.at(-1).id + 1));
  return section.filter((other) => (other.blocks[0].type === 'tableRow') === (chunk.kind === 'tableRow'));
}

function createCitations(manualId, sources) {
  return [...new Set(sources.map((source) => source.pageNumber))].map((pageNumber) => ({
    manualId,
    pageNumber,
    box: mergeBoxes(sources.filter((source) => source.pageNumber === pageNumber).map((source) => source.box)),
  }));
}

function createPassage(query, chunk, chunksById, limits) {
  const sectionChunks = collectSection(chunk, chunksById);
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
    heading,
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
  return isRepeated || mainText.length + runnerUpText.length > MAX_COMBINED_LENGTH
    ? passages.slice(0, 1)
    : passages;
}
