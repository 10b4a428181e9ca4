import { getTerm, NEGATION_TERM } from '../../indexing/terms/extractTerms.js';
import { isStopWord } from '../../indexing/terms/stopWords.js';
import { isFillerWord } from '../lexicon/fillerWords.js';
import { isGenericTerm } from '../lexicon/genericWords.js';
import { isSymptomTerm } from '../lexicon/symptomWords.js';
import { getSynonymMap } from '../lexicon/synonyms.js';
import { splitClauses } from './questionWords.js';
import { STRENGTHS } from './strengths.js';

const MAX_PHRASE_LENGTH = 3;
const GERMAN_PREFIXED_VERB_PATTERN = /^(?:ein|aus|an|ab|auf|um|zuruck|nach|heraus)(?:ge|zu)?(.{3,}en?)$/;

/** A passage must cover a subject or a generic word, but not the product's name or a filler. */
export function isRequired({ role }) {
  return role === 'subject' || role === 'generic';
}

/** Tells whether a looked-up concept is in neither the manuals nor the synonym maps. */
export function isUnknown({ alternatives, isInLexicon }) {
  return alternatives.length === 0 && !isInLexicon;
}

export function namesSymptom({ role, phrases }, language) {
  return role === 'subject' && [...phrases.keys()].some((phrase) => isSymptomTerm(phrase, language));
}

export function addPhrase(concept, phrase, strength) {
  if (phrase && strength > (concept.phrases.get(phrase) ?? 0)) concept.phrases.set(phrase, strength);
}

/** Adds the synonyms of `phrase` to each of `concepts`, and returns whether the language's map has it. */
export function addSynonyms(concepts, phrase, language, strength = STRENGTHS.literal) {
  const entry = getSynonymMap(language).get(phrase);
  if (!entry) return false;
  // "Rattle" leads to "noise", and so to every other word for that symptom.
  const listSymptomWords = (term) =>
    (isSymptomTerm(term, language) && getSynonymMap(language).get(term)?.equivalents) || [];
  const relatedPhrases = [...entry.related, ...entry.related.flatMap(listSymptomWords)];
  for (const concept of concepts) {
    concept.isInLexicon = true;
    for (const synonym of entry.equivalents) addPhrase(concept, synonym, strength * STRENGTHS.equivalent);
    for (const synonym of relatedPhrases) addPhrase(concept, synonym, strength * STRENGTHS.related);
  }
  return true;
}

/** Looks up the longest phrases first, so that "power cut" does not take the synonyms of "power". */
function addClauseSynonyms(concepts, language) {
  const terms = concepts.map((concept) => getTerm(concept.word, language));
  const addRange = (start, end) =>
    addSynonyms(concepts.slice(start, end), terms.slice(start, end).join(' '), language);
  let start = 0;
  while (start < concepts.length) {
    let end = Math.min(start + MAX_PHRASE_LENGTH, concepts.length);
    while (!addRange(start, end) && end > start + 1) end -= 1;
    // Fillers that form a phrase, such as "nothing happens", are its subject.
    const phraseConcepts = concepts.slice(start, end);
    if (phraseConcepts.length > 1 && phraseConcepts.every(({ role }) => role === 'filler'))
      phraseConcepts.at(-1).role = 'subject';
    start = end;
  }
}

/** "Pre wash" also finds "prewash". */
function addJoinedWords(concepts, language) {
  for (let index = 1; index < concepts.length; index += 1) {
    const pair = concepts.slice(index - 1, index + 1);
    const joinedTerm = getTerm(pair[0].word + pair[1].word, language);
    for (const concept of pair) addPhrase(concept, joinedTerm, STRENGTHS.joinedWords);
  }
}

function getRole(word, term, { languages: [language], nameTerms }) {
  if (nameTerms.has(term)) return 'name';
  if (term === NEGATION_TERM || isFillerWord(word, language)) return 'filler';
  return isGenericTerm(term, language) ? 'generic' : 'subject';
}

function createConcept(word, scope) {
  const term = getTerm(word, scope.languages[0]);
  const concept = { word, term, role: getRole(word, term, scope), isInLexicon: false, phrases: new Map() };
  for (const language of scope.languages) addPhrase(concept, getTerm(word, language), STRENGTHS.literal);
  // A German manual writes "einstellen" as "Stellen Sie … ein".
  const baseVerb = scope.languages.includes('de') && GERMAN_PREFIXED_VERB_PATTERN.exec(word)?.[1];
  if (baseVerb) addPhrase(concept, getTerm(baseVerb, 'de'), STRENGTHS.related);
  return concept;
}

/**
 * Returns the question's concepts in order. A concept is one word with every phrase that may stand for it:
 * { word, term, role, isInLexicon, phrases (a Map from index terms to strength), clauseIndex, previousWord }.
 * scope.languages holds the question's possible languages, most likely first.
 */
export function createConcepts(text, scope) {
  const [mainLanguage] = scope.languages;
  const concepts = splitClauses(text, mainLanguage).flatMap((words, clauseIndex) => {
    const clauseConcepts = words.flatMap((word, index) =>
      isStopWord(word, mainLanguage)
        ? []
        : { ...createConcept(word, scope), clauseIndex, previousWord: words[index - 1] },
    );
    for (const language of scope.languages) addClauseSynonyms(clauseConcepts, language);
    addJoinedWords(clauseConcepts, mainLanguage);
    return clauseConcepts;
  });
  return concepts.filter(
    (concept, index) => concepts.findIndex(({ term }) => term === concept.term) === index,
  );
}
