import { stem as stemEnglishWord } from 'porter2';
import { newStemmer } from 'snowball-stemmers';

// English uses porter2, a much faster implementation of the same Snowball algorithm.
const ALGORITHM_NAMES = new Map([
  ['de', 'german'],
  ['fr', 'french'],
  ['es', 'spanish'],
  ['it', 'italian'],
  ['nl', 'dutch'],
  ['pt', 'portuguese'],
  ['ar', 'arabic'],
]);
const MIN_STEMMED_LENGTH = 3;

const ENGLISH_BASE_FORMS = new Map(
  `bent:bend blew:blow blown:blow broke:break broken:break built:build burnt:burn caught:catch children:child
  chose:choose chosen:choose dirty:dirt dusty:dust foamy:foam frosty:frost greasy:grease icy:ice leaky:leak noisy:noise
  rusty:rust smelly:smell smoky:smoke wobbly:wobble cheaper:cheap colder:cold darker:dark brighter:bright stronger:strong weaker:weak faster:fast feet:foot fell:fall fallen:fall found:find froze:freeze
  frozen:freeze heard:hear held:hold hotter:hot knives:knife lit:light lost:lose quicker:quick ran:run
  shook:shake shown:show slower:slow spilt:spill spun:spin taken:take torn:tear worn:wear`
    .split(/\s+/)
    .map((pair) => pair.split(':')),
);

// Words are stemmed without accents, because people often type none, and the French algorithm recognizes
// "réglée" only by its accent. It also leaves "réglage" and "règlent" apart from "régler".
const FRENCH_PLURAL_PATTERN = /([^s]{3})s$/;
const FRENCH_VERB_ENDING_PATTERN = /(?:(.{2})ee|(.{4})age|(.{3}[^m])ent)$/;
const FRENCH_FINAL_Y_PATTERN = /y$/;
// The German algorithm leaves "blinkt" and "gereinigt" apart from "blinken" and "reinigen".
const GERMAN_UMLAUT_DIGRAPH_PATTERN = /([aou])e/g;
const GERMAN_PARTICIPLE_PATTERN = /^(ein|aus|an|ab|auf)?ge(.{3,}t)$/;
const GERMAN_VERB_ENDING_PATTERN = /^(.{3,}?)(?:e?t)+$/;

const stemmers = new Map();

function runSnowball(word, language) {
  if (!stemmers.has(language)) stemmers.set(language, newStemmer(ALGORITHM_NAMES.get(language)));
  return stemmers.get(language).stem(word);
}

function stemFrenchWord(word) {
  const baseForm = word.replace(FRENCH_PLURAL_PATTERN, '$1').replace(FRENCH_VERB_ENDING_PATTERN, '$1$2$3e');
  return runSnowball(baseForm, 'fr').replace(FRENCH_FINAL_Y_PATTERN, 'i');
}

function stemGermanWord(word) {
  const stem = runSnowball(word.replace(GERMAN_UMLAUT_DIGRAPH_PATTERN, '$1'), 'de');
  if (!stem.endsWith('t')) return stem;
  return runSnowball(
    stem.replace(GERMAN_PARTICIPLE_PATTERN, '$1$2').replace(GERMAN_VERB_ENDING_PATTERN, '$1'),
    'de',
  );
}

/** Returns the stem of a folded word, or the word itself in a language without a stemmer. */
export function stemWord(word, language) {
  if (word.length < MIN_STEMMED_LENGTH) return word;
  if (language === 'en') return stemEnglishWord(ENGLISH_BASE_FORMS.get(word) ?? word);
  if (language === 'fr') return stemFrenchWord(word);
  if (language === 'de') return stemGermanWord(word);
  return ALGORITHM_NAMES.has(language) ? runSnowball(word, language) : word;
}
