import { extractTerms } from '../../indexing/terms/extractTerms.js';
import { splitWords } from '../../indexing/terms/splitWords.js';
import { isFillerWord } from '../lexicon/fillerWords.js';
import { getSynonymMap } from '../lexicon/synonyms.js';

const MIN_IDENTIFIER_LENGTH = 2;
// Like "machine", these do not name a product on their own: a question about "the pump" is not about the heat pump.
const PART_WORDS = new Set(
  splitWords(`alarm blower control door fan filter heater lamp light lock maker motor pump screen sensor speaker tank
    thermostat timer filtre pompe porte lampe pumpe tür`),
);

function containsPhrase(terms, phrase) {
  return phrase.length >= MIN_IDENTIFIER_LENGTH && ` ${terms.join(' ')} `.includes(` ${phrase} `);
}

/** Returns the phrases that name a product: its name, its kind ("dishwasher" in "Old dishwasher") and synonyms. */
function listNamePhrases(name, language) {
  const words = splitWords(name).filter((word) => Number.isNaN(Number(word)));
  const needsQualifier = isFillerWord(words.at(-1), language) || PART_WORDS.has(words.at(-1));
  const kindWords = words.slice(needsQualifier ? -2 : -1);
  const [fullName, kind] = [name, kindWords.join(' ')].map((text) => extractTerms(text, language).join(' '));
  const synonyms = [fullName, kind].flatMap(
    (phrase) => getSynonymMap(language).get(phrase)?.equivalents ?? [],
  );
  return { fullName, kinds: [kind, ...synonyms] };
}

/** Returns the phrases of the question that name the product by its name, kind, brand or model. */
function findMentions({ name, brand, model }, questionTerms, language) {
  const { fullName, kinds } = listNamePhrases(name, language);
  const identifiers = [brand, model].map((text) => extractTerms(text ?? '', language).join(' '));
  const isMentioned = (phrase) => containsPhrase(questionTerms, phrase);
  const kind = kinds.find(isMentioned);
  return [...new Set([fullName, ...identifiers].filter(isMentioned).concat(kind ?? []))];
}

/**
 * Keeps the manual indexes of the products that the question names best, or all if it names none.
 * Also returns nameTerms: the terms that only say which product is meant.
 */
export function narrowScope(indexes, text, language) {
  const questionTerms = extractTerms(text, language);
  const mentions = indexes.map((index) => findMentions(index, questionTerms, language));
  const maxCount = Math.max(...mentions.map((phrases) => phrases.length));
  const namedIndexes = indexes.filter((_, position) => mentions[position].length === maxCount);
  const nameTerms = mentions
    .filter((phrases) => phrases.length === maxCount)
    .flatMap((phrases) => phrases.flatMap((phrase) => phrase.split(' ')));
  // Within one product, any word of its name is a reference to it.
  if (namedIndexes.every((index) => index.productId === namedIndexes[0].productId)) {
    nameTerms.push(...extractTerms(namedIndexes[0].name, language));
  }
  return { indexes: namedIndexes, nameTerms: new Set(nameTerms) };
}
