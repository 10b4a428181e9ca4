import { createYieldControl } from '../../yieldControl.js';
import { splitSentences } from '../splitSentences.js';
import { splitCompound } from './compounds.js';
import { getTerm } from './extractTerms.js';
import { isUnspacedWord, splitWords } from './splitWords.js';

const MIN_VOCABULARY_WORD_LENGTH = 3;
const MAX_ROW_TITLE_LENGTH = 150;

/** Returns a block's sentences; a chunk's bodyTerms has one line for each, in order. */
export function splitBlockSentences(block) {
  return block.type === 'tableRow' ? block.cells.flatMap(splitSentences) : splitSentences(block.text);
}

/** Returns the lines of text of each indexed field. A table row's heading is its first cell. */
function listFieldTexts({ heading, parentHeadings, blocks }) {
  const body = blocks.flatMap(splitBlockSentences);
  const [{ type, cells, columnHeaders }] = blocks;
  if (type !== 'tableRow') return { heading: [heading ?? ''], context: parentHeadings, body };
  return {
    heading: [cells[0].length <= MAX_ROW_TITLE_LENGTH ? cells[0] : ''],
    context: [...parentHeadings, heading ?? '', ...(columnHeaders ?? [])],
    body,
  };
}

/** Returns the terms of every word of the manual's German text. A compound is followed by its parts. */
function indexGermanCompounds(chunks, termCache) {
  for (const { heading, blocks } of chunks) {
    for (const word of splitWords([heading ?? '', ...blocks.map((block) => block.text)].join(' '))) {
      if (!termCache.has(word)) termCache.set(word, getTerm(word, 'de'));
    }
  }
  const knownTerms = new Map(
    [...termCache]
      .filter(([, term]) => term !== null)
      .flatMap(([word, term]) => [
        [word, term],
        [term, term],
      ]),
  );
  for (const [word, term] of termCache) {
    if (term !== null) termCache.set(word, [term, ...splitCompound(word, knownTerms)].join(' '));
  }
}

function isVocabularyWord(word) {
  return word.length >= MIN_VOCABULARY_WORD_LENGTH && word[0] > '9' && !isUnspacedWord(word);
}

/** Returns the chunks with headingTerms, contextTerms and bodyTerms, and the distinct words that they contain. */
export async function indexChunkTerms(chunks) {
  const termCaches = new Map(chunks.map((chunk) => [chunk.language, new Map()]));
  if (termCaches.has('de'))
    indexGermanCompounds(
      chunks.filter((chunk) => chunk.language === 'de'),
      termCaches.get('de'),
    );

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
    const { heading, context, body } = listFieldTexts(chunk);
    indexedChunks.push({
      ...chunk,
      headingTerms: formatLines(heading),
      contextTerms: formatLines(context),
      bodyTerms: formatLines(body),
    });
    await yieldControl();
  }
  const words = new Set([...termCaches.values()].flatMap((termCache) => [...termCache.keys()]));
  return { chunks: indexedChunks, vocabulary: [...words].filter(isVocabularyWord) };
}
