import { createIntervalFinder } from '../intervals.js';
import { createVocabulary, createWordPattern, cutAtPattern } from '../patterns.js';

const ARTICLE_PATTERN = /(?:^|\s)(le\s|la\s|les\s|l['’]\s?|votre\s|vos\s|du\s|des\s)(.+)/i;
const DEFINITE_ARTICLES = { du: 'le', des: 'les' };
const NOUN_PHRASE_END_PATTERN = createWordPattern(
  'et|ou|avec|sans|pour|afin|dans|sous|sur|en|si|qui|que|au|environ|après|avant|par|lorsque|à l.(?:aide|eau)',
  'doit|doivent|devrai(?:t|ent)|est|sont|soit|peut|régulièrement|soigneusement|minimum|tous|toutes',
);
const COMPLEMENT_START_PATTERN = createWordPattern('avec|pour|afin|dans|sous|sur|si|à(?= l)');
const PARTICIPLE_PATTERN = /ée?s?$/i;
const APOSTROPHE_END_PATTERN = /['’]$/;

function parseNounPhrase(text) {
  const match = ARTICLE_PATTERN.exec(text);
  const noun = match && cutAtPattern(match[2], NOUN_PHRASE_END_PATTERN);
  if (!noun) return null;
  const word = match[1].trim().toLowerCase();
  const article = DEFINITE_ARTICLES[word] ?? word;
  return `${article}${APOSTROPHE_END_PATTERN.test(article) ? '' : ' '}${noun.toLowerCase()}`;
}

/** Reads "nettoyez le filtre", "nettoyage du filtre" and "le filtre doit être nettoyé". */
function findObject({ textBefore, verb, textAfter }) {
  const directObject = PARTICIPLE_PATTERN.test(verb)
    ? null
    : parseNounPhrase(cutAtPattern(textAfter, COMPLEMENT_START_PATTERN));
  return directObject ?? parseNounPhrase(textBefore);
}

const VERB_END = '(?:e[rz]|ée?s?)';
// An adjective states an interval only after a noun for upkeep.
const UPKEEP_NOUN = '(?<=(?:nettoyage|entretien|détartrage|contrôle|maintenance|vérification)\\s)';

export const FRENCH = {
  timeWords: 'jour|quotidien|semaine|hebdo|mois|mensuel|mestr|\\bans?\\b|année|annuel',
  findIntervals: createIntervalFinder({
    numbers: {
      1: 'une?',
      2: 'deux',
      3: 'trois',
      4: 'quatre',
      5: 'cinq',
      6: 'six',
      8: 'huit',
      12: 'douze',
      15: 'quinze',
    },
    units: {
      day: 'jours?',
      week: 'semaines?',
      month: 'mois',
      quarter: 'trimestres?',
      halfYear: 'semestres?',
      year: 'ans?|années?',
    },
    adverbs: {
      day: `quotidiennement|${UPKEEP_NOUN}quotidien(?:ne)?`,
      week: `hebdomadairement|${UPKEEP_NOUN}hebdomadaire`,
      month: `mensuellement|${UPKEEP_NOUN}mensuel(?:le)?`,
      year: `annuellement|${UPKEEP_NOUN}annuel(?:le)?`,
    },
    // "De tous les jours" is the adjective "everyday".
    every: '(?<!de )tous les|toutes les|chaque',
    to: 'à|ou',
    times: 'fois|x',
    per: "par|l['’]|/",
  }),
  actions: createVocabulary({
    Nettoyer: `nettoy${VERB_END}|nettoyage`,
    Détartrer: `détartr${VERB_END}|détartrage`,
    Dégivrer: `dégivr${VERB_END}|dégivrage`,
    Remplacer: `(?:remplac|chang)${VERB_END}|remplacement`,
    Vérifier: `(?:vérifi|contrôl|inspect)${VERB_END}|vérification|inspection`,
    Tester: `(?:test|analys)${VERB_END}`,
    Vider: `(?:vid|vidang)${VERB_END}`,
    Rincer: `rinc${VERB_END}`,
    Laver: `lav${VERB_END}`,
    Lubrifier: `(?:lubrifi|graiss|huil)${VERB_END}`,
    Désinfecter: `désinfect${VERB_END}`,
  }),
  selfExplanatoryActions: ['Détartrer', 'Dégivrer'],
  exclusionPattern: createWordPattern(
    'pas|jamais|inutile|automatique(?:ment)?|garantie|consommation|message|^\\W*(?:voir|cf)',
  ),
  alternativePattern: createWordPattern('ou (?:si|lorsque|quand|dès que)'),
  conditionPattern: createWordPattern('si|lorsque|quand'),
  genericHeadingPattern: createWordPattern(
    'entretien|maintenance|nettoyage|remarques?|notes?|conseils?|important|attention|avertissement|sécurité',
  ),
  findObject,
  parseNounPhrase,
  formatTitle: (action, object) => `${action} ${object}`,
};
