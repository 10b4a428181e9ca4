import { getTerm } from '../../indexing/terms/extractTerms.js';
import { splitWords } from '../../indexing/terms/splitWords.js';
import { isStopWord } from '../../indexing/terms/stopWords.js';
import { getSynonymMap } from '../lexicon/synonyms.js';

const CLAUSE_BOUNDARY_PATTERN = /[,;?!，。？！،؟]|\.\s|\s[-–]\s|\band (?=how|what|where|why|can)/i;
// Chinese, Japanese and Korean question words and particles, which would otherwise form character pairs.
const CJK_FUNCTION_WORD_PATTERN =
  /如何|怎[么麼]?[样樣办辦]?|[为為]?什[么麼]|请问|請問|[是的吗嗎呢了我]|方法|教えて|(?:は|を|の|が|に)?(?:どう|どの|なぜ|何)[ぁ-ん]*|(?:する|します|ます|です|たい)[ぁ-ん]*|어떻게|방법|[하되]나요|합니까/g;
const ENGLISH_PARTICLES = new Set(['on', 'off', 'up', 'down', 'out']);
const GERMAN_PARTICLES = new Set(['ein', 'aus', 'an', 'ab', 'auf', 'um', 'zu', 'zuruck', 'nach', 'vor']);
const GERMAN_DETERMINERS = new Set(['der', 'die', 'das', 'mein', 'meine', 'unser', 'unsere']);

/** "Turn the lock off" becomes "turn off the lock". */
function joinEnglishParticle(words) {
  const particle = words.at(-1);
  if (!ENGLISH_PARTICLES.has(particle)) return words;
  const verbIndex = words.findIndex((word) => getSynonymMap('en').has(`${getTerm(word, 'en')} ${particle}`));
  if (verbIndex < 0) return words;
  return [...words.slice(0, verbIndex + 1), particle, ...words.slice(verbIndex + 1, -1)];
}

/** The verb is the first content word, unless the clause opens with its subject: "die Lampe geht aus". */
function findGermanVerbIndex(words, particle) {
  if (!GERMAN_DETERMINERS.has(words[0])) return words.findIndex((word) => !isStopWord(word, 'de'));
  return words.findLastIndex((word) => getSynonymMap('de').has(getTerm(particle + word, 'de')));
}

/** "Wie stelle ich den Timer ein" becomes "wie einstelle ich den Timer". */
function joinGermanParticle(words) {
  const particle = words.at(-1);
  if (!GERMAN_PARTICLES.has(particle)) return words;
  const otherWords = words.slice(0, -1);
  const verbIndex = findGermanVerbIndex(otherWords, particle);
  if (verbIndex < 0) return words;
  return otherWords.map((word, index) => (index === verbIndex ? particle + word : word));
}

const PARTICLE_JOINERS = new Map([
  ['en', joinEnglishParticle],
  ['de', joinGermanParticle],
]);

/** Returns the folded words of each clause of a question, with a separated verb particle back at its verb. */
export function splitClauses(text, language) {
  return text
    .replace(CJK_FUNCTION_WORD_PATTERN, ' ')
    .split(CLAUSE_BOUNDARY_PATTERN)
    .map(splitWords)
    .map((words) => PARTICLE_JOINERS.get(language)?.(words) ?? words);
}
