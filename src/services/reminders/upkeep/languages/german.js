import { createIntervalFinder } from '../intervals.js';
import { createVocabulary, createWordPattern } from '../patterns.js';

// German nouns are capitalized; an article without a preposition before it marks the subject or the object.
const ARTICLE_NOUN_PATTERN =
  /(?<!(?:^|\s)(?:an|auf|aus|bei|durch|für|in|mit|nach|ohne|über|um|unter|von|vor|zu)\s)(?:^|(?<=\s))(?:[Dd](?:er|ie|as|en)|Ihr(?:en?)?)\s+(?:[a-zäöüß]+\s+)?([A-ZÄÖÜ][\wäöüß-]+)/;
const GENITIVE_NOUN_PATTERN = /^\s*(?:des\s+([A-ZÄÖÜ][\wäöüß-]+?)e?s|der\s+([A-ZÄÖÜ][\wäöüß-]+))(?![\wäöüß])/;
const LEADING_NOUN_PATTERN = /^([A-ZÄÖÜ][\wäöüß-]+)/;
const NOMINALIZATION_PATTERN = /ung$/;
const NON_NOUN_PATTERN = createWordPattern(
  'sie|es|wir|er|dies\\w*|bitte|mindestens|spätestens|etwa|ca|regelmäßig|bei|nach|vor|mit|um|für|zur?|i[mn]|je',
  'd(?:er|ie|as|en)|deshalb|daher|danach|dazu|außerdem|wenn|falls',
);

function parseNounPhrase(text) {
  const noun = (ARTICLE_NOUN_PATTERN.exec(text) ?? LEADING_NOUN_PATTERN.exec(text.trim()))?.[1];
  return noun && !NON_NOUN_PATTERN.test(noun) ? noun : null;
}

/** Reads "Reinigen Sie den Filter", "Reinigung des Filters", "der Filter muss gereinigt werden", "Filter reinigen". */
function findObject({ textBefore, verb, textAfter }) {
  const genitive = GENITIVE_NOUN_PATTERN.exec(textAfter);
  if (genitive) return genitive[1] ?? genitive[2];
  // The capitalized word before the noun in "Gründliche Reinigung" is an adjective.
  if (NOMINALIZATION_PATTERN.test(verb)) return null;
  return ARTICLE_NOUN_PATTERN.exec(textAfter)?.[1] ?? parseNounPhrase(textBefore);
}

// An inflected adverb is an adjective, which states an interval only before a noun for upkeep.
const ADVERB_END = '(?:e[nr]?(?=\\s+(?:Reinigung|Wartung|Pflege|Entkalkung|Kontrolle|Prüfung)))?';

export const GERMAN = {
  timeWords: 'tag|täglich|woche|wöchentlich|monat|quartal|jahr|jährlich',
  findIntervals: createIntervalFinder({
    numbers: {
      1: 'ein',
      2: 'zwei(?:te[ns]?)?',
      3: 'drei',
      4: 'vier',
      5: 'fünf',
      6: 'sechs',
      8: 'acht',
      12: 'zwölf',
    },
    units: {
      halfYear: 'halbe Jahr|Halbjahr',
      day: 'Tag(?:en?)?',
      week: 'Wochen?',
      month: 'Monat(?:en?)?',
      quarter: 'Quartal|Vierteljahr',
      year: 'Jahr(?:en?)?',
    },
    adverbs: {
      day: `täglich${ADVERB_END}`,
      week: `wöchentlich${ADVERB_END}`,
      fortnight: `(?:vierzehntägig|zweiwöchentlich)${ADVERB_END}`,
      month: `monatlich${ADVERB_END}`,
      quarter: `vierteljährlich${ADVERB_END}`,
      halfYear: `halbjährlich${ADVERB_END}`,
      year: `jährlich${ADVERB_END}`,
    },
    every: 'alle|jede[nrs]?|im Abstand von',
    to: 'bis|oder',
    times: 'mal|x',
    per: 'pro|im|in der|am|je|/',
  }),
  actions: createVocabulary({
    reinigen: '(?:ge)?reinig(?:en|t|e|ung)|säubern|gesäubert',
    entkalken: 'entkalk(?:en|t|e|ung)',
    abtauen: 'ab(?:zu|ge)?tau(?:en|t)|tauen',
    wechseln: '(?:aus)?(?:zu|ge)?(?:wechsel[nt]?|tausch(?:en|t)?)|ersetz(?:en|t)|erneuer[nt]',
    prüfen: '(?:über|ge)?prüf(?:en|t|ung)|kontroll(?:ieren|iert|e)',
    leeren: '(?:ent|ge)?leer(?:en|t)',
    spülen: '(?:aus|durch)(?:zu|ge)?spül(?:en|t)|spülen(?= Sie)',
    schmieren: '(?:ein)?(?:ge)?(?:schmier|fett|öl)(?:en|e?t)',
    desinfizieren: 'desinfizier(?:en|t)',
    warten: 'gewartet|warten(?= lassen)',
  }),
  selfExplanatoryActions: ['entkalken', 'abtauen'],
  exclusionPattern: createWordPattern(
    'nicht|nie(?:mals)?|kein\\w*|automatisch|garantie\\w*|\\w*verbrauch|meldung|^\\W*(?:siehe|vgl)',
  ),
  alternativePattern: createWordPattern('oder (?:wenn|falls|sobald)'),
  conditionPattern: createWordPattern('wenn|falls|sofern'),
  genericHeadingPattern: createWordPattern(
    'pflege|wartung|reinigung|\\w*hinweise?|tipps?|wichtig|achtung|vorsicht|warnung|allgemeines?',
  ),
  findObject,
  parseNounPhrase,
  formatTitle: (action, object) => `${object} ${action}`,
};
