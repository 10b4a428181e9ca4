import { isStep } from '../../indexing/createChunks.js';
import { listSentences } from './sectionSentences.js';
import { measureLength, selectSentenceRange } from './sentenceRange.js';

const WHITESPACE_PATTERN = /\s+/g;
const MAX_WARNING_LENGTH = 400;

/** Returns the runs of consecutive warning sentences, as [start, end) ranges. */
function findWarnings(sentences) {
  const warnings = [];
  sentences.forEach(({ block }, index) => {
    if (!block.isWarning) return;
    if (warnings.at(-1)?.[1] === index) warnings.at(-1)[1] = index + 1;
    else warnings.push([index, index + 1]);
  });
  return warnings;
}

/** Returns the range's sentences with the warnings that touch it. Steps also get the last warning before them. */
function addWarnings(sentences, [start, end]) {
  const warnings = findWarnings(sentences).filter(
    ([from, to]) => measureLength(sentences, from, to) <= MAX_WARNING_LENGTH,
  );
  const hasSteps = sentences.slice(start, end).some(({ block }) => isStep(block));
  const precedingWarning = hasSteps ? warnings.findLast(([from]) => from < start) : undefined;
  const attached = warnings.filter(
    (warning) => warning === precedingWarning || (warning[0] <= end && warning[1] >= start),
  );
  return sentences.filter((_, index) =>
    [[start, end], ...attached].some(([from, to]) => index >= from && index < to),
  );
}

function getBlockType(block) {
  if (isStep(block)) return 'step';
  if (block.isWarning) return 'warning';
  return block.type === 'listItem' ? 'bullet' : 'paragraph';
}

function joinSentences(sentences) {
  const blocks = [...new Set(sentences.map((sentence) => sentence.block))];
  return blocks.map((block) => ({
    type: getBlockType(block),
    text: sentences
      .filter((sentence) => sentence.block === block)
      .map((sentence) => sentence.text)
      .join(block.type === 'tableRow' ? ' ' : '')
      .replace(WHITESPACE_PATTERN, ' ')
      .trim(),
    ...(isStep(block) && { marker: block.marker }),
  }));
}

/** Returns { heading, blocks, sources }: the steps or sentences around the best match, with their warning. */
export function selectTextExcerpt(query, chunk, sectionChunks, limits) {
  const sentences = listSentences(query.concepts, sectionChunks);
  const selected = addWarnings(sentences, selectSentenceRange(query, chunk, sentences, limits));
  return {
    heading: chunk.heading,
    blocks: joinSentences(selected),
    sources: selected.map(({ pageNumber, block }) => ({ pageNumber, box: block.box })),
  };
}
