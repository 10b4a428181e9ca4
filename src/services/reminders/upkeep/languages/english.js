import { createIntervalFinder } from '../intervals.js';
import { createVocabulary, createWordPattern, cutAtPattern } from '../patterns.js';

// In "daily use" or "annual consumption" the word is an adjective, and states no interval for a task.
const ADVERB_END =
  '(?=\\s*(?:$|[^\\w\\s]|(?:and|or|to|with|by|in|for|using|if|when|as|basis|clean\\w*|descal\\w*|' +
  'maintenance|care|service|check|inspect\\w*)\\b))';

const NOUN_PHRASE_END_PATTERN = createWordPattern(
  'and|or|at|to|with|without|by|in|into|on|for|from|under|using|if|when|whenever|as|after|before|so|that|which',
  'about|around|approx\\w*|once|regularly|periodically|thoroughly|carefully|is|are|should|must|needs?|can|may|will',
  'out|off|down|up|has|have|requires?|be',
);
const LEADING_WORDS_PATTERN = /^(?:(?:out|off|down|up|of|all)\s+)+/i;
const DETERMINER_PATTERN = /^(?:the|your|this|these|both)\s+/i;
const LAST_DETERMINER_PATTERN = /^.*\b(?=(?:the|your)\s)/i;
const PASSIVE_AUXILIARY_PATTERN = /\s(?:(?:should|must|shall|needs?|ha(?:s|ve)|requires?|is|are|be)\s.*)$/i;
const PRONOUN_PATTERN = /^(?:it|them|this|these|they|you|we|a|an)\b/i;
const PARTICIPLE_PATTERN = /ed$/i;

function parseNounPhrase(text) {
  const phrase = cutAtPattern(text.trim().replace(LEADING_WORDS_PATTERN, ''), NOUN_PHRASE_END_PATTERN);
  const noun = phrase.replace(DETERMINER_PATTERN, '');
  return noun === '' || PRONOUN_PATTERN.test(noun) ? null : noun.toLowerCase();
}

/** Reads "clean the filter", "the filter should be cleaned" and "remove the filter and clean it". */
function findObject({ textBefore, verb, textAfter }) {
  const directObject = PARTICIPLE_PATTERN.test(verb) ? null : parseNounPhrase(textAfter);
  if (directObject) return directObject;
  const subject = textBefore.replace(PASSIVE_AUXILIARY_PATTERN, '');
  const isNamed = subject !== textBefore || LAST_DETERMINER_PATTERN.test(subject);
  return isNamed ? parseNounPhrase(subject.replace(LAST_DETERMINER_PATTERN, '')) : null;
}

export const ENGLISH = {
  timeWords: 'day|daily|week|fortnight|month|quarterly|year|annual',
  findInterval: createIntervalFinder({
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
    Clean: 'clean(?:ed|ing)?',
    Descale: 'descal(?:e|ed|ing)|decalcif(?:y|ied|ying)',
    Defrost: 'defrost(?:ed|ing)?',
    Replace: 'replac(?:e|ed|ing|ement)|chang(?:e|ed|ing)|renew(?:ed)?',
    Check: 'check(?:ed|ing)?|inspect(?:ed|ing|ion)?',
    Test: 'test(?:ed)?',
    Empty: 'empt(?:y|ied|ying)',
    Rinse: 'rins(?:e|ed)|flush(?:ed)?',
    Wash: 'wash(?:ed)?(?= the| your| it)|washed',
    Wipe: 'wip(?:e|ed)',
    Vacuum: 'vacuum(?:ed)?(?! cleaner)',
    Lubricate: 'lubricat(?:e|ed|ing)|greased?(?= the)|greased|oiled',
    Disinfect: 'disinfect(?:ed|ing)?|saniti[sz](?:e|ed|ing)',
    Service: 'servic(?:e(?= the| your)|ed|ing)',
  }),
  selfExplanatoryActions: ['Descale', 'Defrost', 'Service'],
  // A negation, a fault's description, or something that the product or its maker does.
  exclusionPattern: createWordPattern(
    "not|never|no need|\\w+n['’]t|automatic(?:ally)?|itself|warrant(?:y|ies)|guarantee\\w*|consumption",
  ),
  genericHeadingPattern: createWordPattern(
    'care|maintenance|cleaning|notes?|tips?|important|caution|warning|notice|safety|general|instructions?',
  ),
  findObject,
  parseNounPhrase,
  formatTitle: (action, object) => `${action} the ${object}`,
};
