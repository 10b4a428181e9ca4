import { isStep } from '../../indexing/createChunks.js';
import { listSentences } from './sectionSentences.js';
import { selectSentenceRange } from './sentenceRange.js';

const WHITESPACE_PATTERN = /\s+/g;
const MAX_WARNING_LENGTH = 300;

/** Returns the sentences of the warning that directly precedes or follows the range. */
function findAdjacentWarning(sentences, index, step) {
  const block = sentences[index]?.block;
  if (!block?.isWarning || block.text.length > MAX_WARNING_LENGTH) return [];
  return sentences.filter((sentence, position) => sentence.block === block && (position - index) * step >= 0);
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
  const [start, end] = selectSentenceRange(query, chunk, sentences, limits);
  const selected = [
    ...findAdjacentWarning(sentences, start - 1, -1),
    ...sentences.slice(start, end),
    ...findAdjacentWarning(sentences, end, 1),
  ];
  return {
    heading: chunk.heading,
    blocks: joinSentences(selected),
    sources: selected.map(({ pageNumber, block }) => ({ pageNumber, box: block.box })),
  };
}
