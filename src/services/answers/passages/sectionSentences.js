import { splitBlockSentences } from '../../indexing/terms/indexChunkTerms.js';
import { createLineMatcher } from '../search/matchTerms.js';

const MAX_LABEL_LENGTH = 30;
const SHORT_SENTENCE_PATTERN = /^[^:].* .*[^.][.!?:]$|[。！？]$/;

/** A few words that are not a sentence are a label in a figure, which means nothing without the figure. */
function isFigureLabel({ type, text }) {
  return type === 'paragraph' && text.length <= MAX_LABEL_LENGTH && !SHORT_SENTENCE_PATTERN.test(text);
}

/**
 * Returns the sentences of consecutive chunks as { text, line, block, chunkId, pageNumber }, where
 * `line` holds the matched concepts. The heading of a subsection is a sentence too.
 */
export function listSentences(concepts, chunks) {
  const matchLine = createLineMatcher(concepts);
  return chunks.flatMap((chunk, chunkIndex) => {
    const termLines = chunk.bodyTerms.split('\n');
    const sentences = chunk.blocks
      .flatMap((block) => splitBlockSentences(block).map((text) => ({ text, block })))
      .map((sentence, index) => ({ ...sentence, line: matchLine(termLines[index]) }))
      .filter(
        ({ block, line }) =>
          line.hits.length > 0 || !isFigureLabel(block) || chunk.blocks.every(isFigureLabel),
      );
    if (chunkIndex > 0 && chunk.heading && chunk.sectionNumber !== chunks[chunkIndex - 1].sectionNumber) {
      const block = { type: 'paragraph', text: chunk.heading, box: chunk.blocks[0].box, isSubheading: true };
      sentences.unshift({ text: chunk.heading, block, line: matchLine('') });
    }
    return sentences.map((sentence) => ({ ...sentence, chunkId: chunk.id, pageNumber: chunk.pageNumber }));
  });
}
