import { createIntervalFinder } from '../intervals.js';
import { createVocabulary, createWordPattern, cutAtPattern } from '../patterns.js';

// In "daily use" or "annual consumption" the word is an adjective, and states no interval for a task.
const ADVERB_END =
  '(?=\\s*(?:$|[^\\w\\s]|(?:and|or|to|with|by|in|for|using|if|when|as|basis|clean\\w*|descal\\w*|' +
  'maintenance|care|service|check|inspect\\w*)\\b))';

const CYCLE_NOUN = '(?:cycle|program(?:me)?|course|function|wash)';
const UPKEEP_CYCLE = `(?:\\S+ ){0,3}(?:\\S*clean|descal|care|maintenance|empty|hot)\\S* ${CYCLE_NOUN}`;

// Conjunctions, prepositions, adverbs, auxiliary verbs and determiners, which end the name of a part.
const NOUN_PHRASE_END_PATTERN = createWordPattern(
  'and|or|but|either|then|if|when|whenever|as|so|that|which',
  'at|to|with|without|by|in|into|on|for|from|under|using|after|before|about|around|depending',
  'inside|outside(?! of)|out|off|down|up',
  'approx\\w*|once|regularly|periodically|thoroughly|carefully|manually|frequently|gently',
  'is|are|be|has|have|should|must|needs?|requires?|can|may|will',
  'every|each|this|these',
);
const LEADING_WORDS_PATTERN = /^(?:(?:out|off|down|up|of|all)\s+)+/i;
const DETERMINER_PATTERN = /^(?:the|your|this|these|both|an?)\s+/i;
const LAST_DETERMINER_PATTERN = /^.*\b(?=(?:the|your|this|these)\s)/i;
const PASSIVE_AUXILIARY_PATTERN =
  /\s(?:(?:should|must|shall|needs?|ha(?:s|ve) to|requires?|is|are|be)\s.*)$/i;
const PRONOUN_PATTERN = /^(?:it|them|they|you|we|there|no|the|your)(?:\s|$)/i;
// Neither the dirt that is cleaned off nor the upkeep itself is a part.
const NON_PART_PATTERN =
  /\b(?:residues?|dirt|dust|debris|deposits?|build.?up|(?:lime)?scale|lint|fluff|stains?|maintenance|care|schedule|routine)$/i;
const LEADING_ACRONYM_PATTERN = /^[A-Z]{2,4}(?= [A-Z]?[a-z])/;
const LEADING_VOWEL_PATTERN = /^[aeiou]/i;
const PARTICIPLE_PATTERN = /ed$/i;

/** Keeps the capitals of "HEPA filter", but not of "PUMP FILTER". */
function lowerCaseExceptAcronym(noun) {
  const acronym = LEADING_ACRONYM_PATTERN.exec(noun)?.[0] ?? '';
  return acronym + noun.slice(acronym.length).toLowerCase();
}

function parseNounPhrase(text) {
  const phrase = text.trim().replace(LEADING_WORDS_PATTERN, '').replace(DETERMINER_PATTERN, '');
  const noun = cutAtPattern(phrase, NOUN_PHRASE_END_PATTERN);
  const isPart = noun !== '' && !PRONOUN_PATTERN.test(noun) && !NON_PART_PATTERN.test(noun);
  return isPart ? lowerCaseExceptAcronym(noun) : null;
}

/** Reads "clean the filter", "the filter should be cleaned" and "remove the filter and clean it". */
function findObject({ textBefore, verb, textAfter }) {
  const directObject = PARTICIPLE_PATTERN.test(verb) ? null : parseNounPhrase(textAfter);
  if (directObject) return directObject;
  const subject = textBefore.replace(PASSIVE_AUXILIARY_PATTERN, '');
  const isNamed = subject !== textBefore || LAST_DETERMINER_PATTERN.test(subject);
  return isNamed ? parseNounPhrase(subject.replace(LAST_DETERMINER_PATTERN, '')) : null;
}

function formatTitle(action, object) {
  const indefiniteArticle = LEADING_VOWEL_PATTERN.test(object) ? 'an' : 'a';
  return `${action} ${action === 'Run' ? indefiniteArticle : 'the'} ${object}`;
}

export const ENGLISH = {
  timeWords: 'day|daily|week|fortnight|month|quarterly|year|annual',
  findIntervals: createIntervalFinder({
    numbers: {
      1: 'once|one',
      2: 'twice|two|other|second',
      3: 'three',
      4: 'four',
      5: 'five',
      6: 'six',
      8: 'eight',
      12: 'twelve',
    },
    units: { day: 'days?', week: 'weeks?', fortnight: 'fortnight', month: 'months?', year: 'years?' },
    adverbs: {
      halfYear: '(?:semi-?annually|half-yearly)',
      day: `daily${ADVERB_END}`,
      week: `weekly${ADVERB_END}`,
      fortnight: 'fortnightly',
      month: `monthly${ADVERB_END}`,
      quarter: `quarterly${ADVERB_END}`,
      year: `annually|(?:yearly|annual)${ADVERB_END}`,
    },
    every: 'every|each',
    to: 'to|or',
    times: 'times?|x|(?<=ce)',
    per: 'a|per|in|/',
  }),
  actions: createVocabulary({
    Run: `(?:run(?:ning)?|us(?:e|ing)|perform(?:ing)?|start)(?= ${UPKEEP_CYCLE})|run(?= an? \\S+ clean)`,
    // Not in a name such as "self-clean", nor in "clean water" or "keep it clean".
    Clean: `(?<![&-]|run an? \\S+ |keeps? (?:\\w+ ){1,4})clean(?:ed|ing)?(?!\\S* (?:${CYCLE_NOUN}|water|cloth|agent|tablet))`,
    Descale: `descal(?:e|ed|ing)(?! ${CYCLE_NOUN})|decalcif(?:y|ied|ying)`,
    Defrost: 'defrost(?:ed|ing)?',
    Replace:
      'replac(?:e|ed|ing|ement)|(?<!(?:an?|any|seasonal|sudden) )chang(?:e|ed|ing)(?!.over| in| of)|renew(?:ed)?',
    Check: 'check(?:ed|ing)?|inspect(?:ed|ing|ion)?',
    Test: 'test(?:ed)?',
    Empty: '(?<!(?:an|is|when) )empt(?:y|ied|ying)',
    Rinse: 'rins(?:e|ed)|flush(?:ed)?',
    Wash: 'wash(?:ed)?(?= the| your| it)|washed',
    Wipe: 'wip(?:e|ed)',
    Vacuum: 'vacuum(?:ed)?(?! cleaner)',
    Lubricate: 'lubricat(?:e|ed|ing)|greased?(?= the)|greased|oiled',
    Disinfect: 'disinfect(?:ed|ing)?|saniti[sz](?:e|ed|ing)',
    Service: 'servic(?:e(?= the| your)|ed|ing)',
  }),
  selfExplanatoryActions: ['Descale', 'Defrost', 'Service'],
  // A negation, an option, a cross-reference, or something that the product or its maker does.
  exclusionPattern: createWordPattern(
    "not|never|no need|\\w+n['’]t|automatic(?:ally)?|itself|warrant(?:y|ies)|guarantee\\w*|consumption|messages?",
    'you can|will(?! need| keep| help)|can be set|settings|^\\W*(?:see|refer to)',
  ),
  alternativePattern: createWordPattern('or (?:if|when|whenever)'),
  conditionPattern: createWordPattern('if|when|unless'),
  genericHeadingPattern: createWordPattern(
    'care|maintenance|cleaning|notes?|tips?|important|caution|warning|notice|safety|general|instructions?',
  ),
  findObject,
  parseNounPhrase,
  formatTitle,
};
