import { selectRowExcerpt } from './rowPassage.js';
import { selectTextExcerpt } from './textPassage.js';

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

/** Returns the passage that quotes a ranked chunk. chunksById holds its neighbours, where it may continue. */
export function createPassage(query, chunk, chunksById, limits) {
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
