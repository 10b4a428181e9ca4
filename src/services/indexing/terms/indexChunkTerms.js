import { createYieldControl } from '../../yieldControl.js';
import { splitSentences } from '../splitSentences.js';
import { getTerm } from './extractTerms.js';
import { isUnspacedWord, splitWords } from './splitWords.js';

const MIN_VOCABULARY_WORD_LENGTH = 3;

/** Returns a block's sentences; a chunk's bodyTerms has one line for each, in order. */
export function splitBlockSentences(block) {
  return block.type === 'tableRow' ? block.cells.flatMap(splitSentences) : splitSentences(block.text);
}

/** Returns the chunks with headingTerms, contextTerms and bodyTerms, and the distinct words that they contain. */
export async function indexChunkTerms(chunks) {
  const termCaches = new Map(chunks.map((chunk) => [chunk.language, new Map()]));
  function formatTerms(text, language) {
    const termCache = termCaches.get(language);
    const terms = [];
    for (const word of splitWords(text)) {
      if (!termCache.has(word)) termCache.set(word, getTerm(word, language));
      const term = termCache.get(word);
      if (term !== null) terms.push(term);
    }
    return terms.join(' ');
  }

  const yieldControl = createYieldControl();
  const indexedChunks = [];
  for (const chunk of chunks) {
    const formatLines = (texts) => texts.map((text) => formatTerms(text, chunk.language)).join('\n');
    indexedChunks.push({
      ...chunk,
      headingTerms: formatLines([chunk.heading ?? '']),
      contextTerms: formatLines([...chunk.parentHeadings, ...(chunk.blocks[0].columnHeaders ?? [])]),
      bodyTerms: formatLines(chunk.blocks.flatMap(splitBlockSentences)),
    });
    await yieldControl();
  }
  const words = new Set([...termCaches.values()].flatMap((termCache) => [...termCache.keys()]));
  const vocabulary = [...words].filter(
    (word) => word.length >= MIN_VOCABULARY_WORD_LENGTH && word[0] > '9' && !isUnspacedWord(word),
  );
  return { chunks: indexedChunks, vocabulary };
}
