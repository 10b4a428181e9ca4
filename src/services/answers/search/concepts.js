import { getTerm, NEGATION_TERM } from '../../indexing/terms/extractTerms.js';
import { splitWords } from '../../indexing/terms/splitWords.js';
import { isStopWord } from '../../indexing/terms/stopWords.js';
import { isFillerWord } from '../lexicon/fillerWords.js';
import { getSynonymMap } from '../lexicon/synonyms.js';
import { P } from './P.js';

// A concept is one word of the question with every phrase that may stand for it in a manual:
// { word, clauseIndex, isOptional, hasSynonyms, alternatives: Map from phrase to strength (1 is the word itself) }.
const CLAUSE_BOUNDARY_PATTERN = /[,;?!]|\.\s|\s[-–]\s|\band (?=how|what|where|why|can)\b/i;
const MAX_PHRASE_LENGTH = 3;
const ENGLISH_PARTICLES = new Set(['on', 'off', 'up', 'down', 'out']);
const GERMAN_PARTICLES = new Set(['ein', 'aus', 'an', 'ab', 'auf', 'um', 'zu', 'zuruck', 'nach', 'vor']);
const GERMAN_PREFIXED_VERB_PATTERN = /^(?:ein|aus|an|ab|auf|um|zuruck|nach|heraus)(?:ge|zu)?(.{3,}en)$/;

export function addAlternative(concept, phrase, strength) {
  if (phrase && strength > (concept.alternatives.get(phrase) ?? 0))
    concept.alternatives.set(phrase, strength);
}

/** Adds the synonyms of `phrase` to each of `concepts`, and returns whether it has any. */
export function addSynonyms(concepts, phrase, language, strength = 1) {
  const entry = getSynonymMap(language).get(phrase);
  if (!entry) return false;
  for (const concept of concepts) {
    concept.hasSynonyms = true;
    for (const synonym of entry.equivalents)
      addAlternative(concept, synonym, strength * P.EQUIVALENT_STRENGTH);
    for (const synonym of entry.related) addAlternative(concept, synonym, strength * P.RELATED_STRENGTH);
  }
  return true;
}

/** "Wie stelle ich die Uhr ein" becomes "wie einstelle ich die Uhr". */
function joinGermanParticle(words) {
  const verbIndex = words.findIndex((word) => !isStopWord(word, 'de'));
  if (!GERMAN_PARTICLES.has(words.at(-1)) || verbIndex < 0 || verbIndex === words.length - 1) return words;
  return words.slice(0, -1).map((word, index) => (index === verbIndex ? words.at(-1) + word : word));
}

/** "Turn the lock off" becomes "turn off the lock". */
function joinEnglishParticle(words) {
  const particle = words.at(-1);
  if (!ENGLISH_PARTICLES.has(particle)) return words;
  const verbIndex = words.findIndex((word) => getSynonymMap('en').has(`${getTerm(word, 'en')} ${particle}`));
  if (verbIndex < 0) return words;
  return [...words.slice(0, verbIndex + 1), particle, ...words.slice(verbIndex + 1, -1)];
}

const PARTICLE_JOINERS = { en: joinEnglishParticle, de: joinGermanParticle };

/** Looks up the longest phrases first, so that "power cut" does not take the synonyms of "power". */
function addClauseSynonyms(concepts, language) {
  const terms = concepts.map((concept) => getTerm(concept.word, language));
  for (let start = 0; start < concepts.length;) {
    let end = Math.min(start + MAX_PHRASE_LENGTH, concepts.length);
    while (
      !addSynonyms(concepts.slice(start, end), terms.slice(start, end).join(' '), language) &&
      end > start + 1
    )
      end -= 1;
    start = end;
  }
}

function createConcept(word, clauseIndex, { languages, nameTerms }) {
  const terms = languages.map((language) => getTerm(word, language)).filter((term) => term !== null);
  const isName = nameTerms.has(terms[0]);
  const isOptional = isName || terms[0] === NEGATION_TERM || isFillerWord(word, languages[0]);
  const concept = {
    word,
    term: terms[0],
    clauseIndex,
    isOptional,
    isName,
    hasSynonyms: false,
    alternatives: new Map(terms.map((term) => [term, 1])),
  };
  // A German manual writes "einstellen" as "Stellen Sie … ein".
  const baseVerb = languages.includes('de') && GERMAN_PREFIXED_VERB_PATTERN.exec(word)?.[1];
  if (baseVerb) addAlternative(concept, getTerm(baseVerb, 'de'), P.RELATED_STRENGTH);
  return concept;
}

/** "Pre wash" also finds "prewash". */
function addJoinedWords(concepts, language) {
  for (let index = 1; index < concepts.length; index += 1) {
    const pair = concepts.slice(index - 1, index + 1);
    const joinedTerm = getTerm(pair[0].word + pair[1].word, language);
    for (const concept of pair) addAlternative(concept, joinedTerm, P.JOINED_STRENGTH);
  }
}

/** Returns the question's concepts in order. `languages` are its possible languages, most likely first. */
export function createConcepts(text, { languages, nameTerms }) {
  const [language] = languages;
  const concepts = text.split(CLAUSE_BOUNDARY_PATTERN).flatMap((clause, clauseIndex) => {
    const words = splitWords(clause);
    const clauseConcepts = (PARTICLE_JOINERS[language]?.(words) ?? words)
      .filter((word) => !isStopWord(word, language))
      .map((word) => createConcept(word, clauseIndex, { languages, nameTerms }));
    for (const possibleLanguage of languages) addClauseSynonyms(clauseConcepts, possibleLanguage);
    addJoinedWords(clauseConcepts, language);
    return clauseConcepts;
  });
  return concepts.filter(
    (concept, index) => concepts.findIndex(({ term }) => term === concept.term) === index,
  );
}
