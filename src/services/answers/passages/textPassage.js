import { isStep } from '../../indexing/createChunks.js';
import { splitBlockSentences } from '../../indexing/terms/indexChunkTerms.js';
import { createLineMatcher, getBestHits, sumWeights } from '../search/matchTerms.js';
import { P } from '../search/P.js';

const MAX_WARNING_LENGTH = 300;
const NUMBER_PATTERN = /\d/;

/** Returns the sentences of the section's prose, each with its block, page and matched concepts. */
function listSentences(concepts, sectionChunks) {
  const matchLine = createLineMatcher(concepts);
  return sectionChunks.flatMap((chunk) => {
    const lines = chunk.bodyTerms.split('\n');
    return chunk.blocks
      .flatMap((block) => splitBlockSentences(block).map((text) => ({ text, block })))
      .map((sentence, index) => ({
        ...sentence,
        chunkId: chunk.id,
        pageNumber: chunk.pageNumber,
        line: matchLine(lines[index]),
      }));
  });
}

function measureLength(sentences, start, end) {
  return sentences.slice(start, end).reduce((sum, sentence) => sum + sentence.text.length, 0);
}

/** Returns the index of the sentence that adds most to what the heading says, or -1 if none adds anything. */
function findAnchor({ concepts, intent }, chunk, sentences) {
  const headingValues = getBestHits(concepts, [chunk.match.heading], 'value');
  const needsNumber = intent === 'quantity' || intent === 'duration';
  const scores = sentences.map(({ chunkId, line, text }) => {
    if (chunkId !== chunk.id) return 0;
    const values = getBestHits(concepts, [line], 'value');
    const addedValues = values.map((value, index) =>
      concepts[index].isOptional ? 0 : Math.max(0, value - headingValues[index]),
    );
    const added = sumWeights(concepts, addedValues);
    const isNumberAnswer = needsNumber && NUMBER_PATTERN.test(text);
    if (added === 0 && !isNumberAnswer) return 0;
    return (added + 0.3 * sumWeights(concepts, values) + 0.01) * (isNumberAnswer ? 1.5 : 1);
  });
  const maxScore = Math.max(...scores);
  return maxScore > 0 ? scores.indexOf(maxScore) : -1;
}

/** Returns the [start, end) sentence ranges of the numbered lists. Notes between two steps belong to the list. */
function findStepLists(sentences) {
  const lists = [];
  let lastNumber = Infinity;
  sentences.forEach(({ block }, index) => {
    if (!isStep(block)) return;
    const number = Number(block.marker.replace(/\D/g, ''));
    const isSameBlock = block === sentences[index - 1]?.block;
    if (!isSameBlock && number <= lastNumber) lists.push([index, index]);
    lists.at(-1)[1] = index + 1;
    lastNumber = number;
  });
  return lists;
}

/** Extends [start, end) forward and then backward by whole sentences, up to maxLength characters. */
function growRange(sentences, [start, end], maxLength) {
  const fits = (from, to) =>
    from >= 0 && to <= sentences.length && measureLength(sentences, from, to) <= maxLength;
  let [from, to] = [start, end];
  while (fits(from - 1, to) && sentences[from - 1].block === sentences[start].block) from -= 1;
  while (fits(from, to + 1)) to += 1;
  while (fits(from - 1, to)) from -= 1;
  return [from, to];
}

function selectRange(query, anchor, sentences, { maxLength, maxStepsLength }) {
  const stepList = findStepLists(sentences).find(
    ([start, end]) => anchor < end && (anchor >= start || query.intent === 'procedure'),
  );
  if (!stepList) return growRange(sentences, [anchor, anchor + 1], maxLength);
  const [start, end] = stepList;
  if (anchor < start && measureLength(sentences, anchor, start) > maxLength / 2) {
    if (sentences[anchor].line.hits.length > 0 && anchor > 0)
      return growRange(sentences, [anchor, anchor + 1], maxLength);
    return selectRange(query, start, sentences, { maxLength, maxStepsLength });
  }
  const from = Math.min(anchor, start);
  if (measureLength(sentences, from, end) <= maxStepsLength)
    return growRange(sentences, [from, end], maxLength);
  const first = measureLength(sentences, from, anchor) <= maxLength ? from : anchor;
  return growRange(sentences, [first, first + 1], maxStepsLength);
}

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
      .join('')
      .trim(),
    ...(isStep(block) && { marker: block.marker }),
  }));
}

/** Returns { heading, blocks, sources }: the steps or sentences around the best match, with their warning. */
export function selectTextExcerpt(query, chunk, sectionChunks, limits) {
  const sentences = listSentences(query.concepts, sectionChunks);
  const anchor = Math.max(0, findAnchor(query, chunk, sentences));
  const [start, end] = selectRange(query, anchor, sentences, limits);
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
