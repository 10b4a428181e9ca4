// The few words and marks that the layout rules recognize, in English, German and French.

const BULLET = String.raw`[•·‣⁃∙⋅・※★☆♦⚪⚫→⇒☛☞\u0250-\u02af\u25a0-\u25ff\u2700-\u2775\u2794-\u27bf\u2b1b-\u2b2f\ue000-\uf8ff]`;
const DASH_BULLET = String.raw`[-–—−‒*>»]`;
const STEP_NUMBER = String.raw`\(?\d{1,2}[.)*]|\(?[a-h]\)|[a-h]\.|[①-⑳❶-❿]`;

export const LIST_ITEM_PATTERN = new RegExp(
  String.raw`^(?:(?:${BULLET}\s*)+|${DASH_BULLET}(?:\s+|(?=[A-ZÀ-Þ][a-zà-ÿ]))|(${STEP_NUMBER})(?:\s+|(?=[A-ZÀ-Þ][A-Za-zà-ÿ])))(?=\S)`,
);
export const LONE_BULLET_PATTERN = new RegExp(`^(?:${BULLET}|${DASH_BULLET}|[g-z§¨Øü])$`);
export const LONE_STEP_NUMBER_PATTERN = new RegExp(`^(?:${STEP_NUMBER})$`);
export const SECTION_NUMBER_PATTERN = /^\d{1,2}(?:\.\d{1,2}){1,3}\.?(?= [A-ZÀ-Þ]|$)/;

export const SENTENCE_END_PATTERN = /[.!?:;。！？][)"”»]?$/;
export const LOWER_CASE_START_PATTERN = /^[a-zß-öø-ÿа-я]/;
export const WORD_PATTERN = /[A-Za-zÀ-ÿ]{2}|[\u0370-\u1fff\u3040-\ud7af]/;

const WARNING_WORDS =
  'warnings?|cautions?|danger|attention|important|warnung|warnhinweis|vorsicht|achtung|gefahr|wichtig|avertissement|mise en garde|prudence|advertencia|precaución';
const NOTE_WORDS = 'notes?|notice|tips?|hints?|hinweise?|tipps?|anmerkung|remarques?|conseils?|astuce|nota';
const createLabelPattern = (words) => new RegExp(String.raw`^[⚠!\s]*(?:${words})(?:\s*[:!.–-]+\s*|$)`, 'i');

export const WARNING_LABEL_PATTERN = createLabelPattern(WARNING_WORDS);
export const NOTE_LABEL_PATTERN = createLabelPattern(NOTE_WORDS);
export const HAZARD_PATTERN =
  /^(?:(?:WARNING|CAUTION|DANGER|WARNUNG|VORSICHT|ACHTUNG|AVERTISSEMENT|ATTENTION)\s|(?:Warning|Caution|Achtung|Vorsicht) [A-Z]|(?:[Rr]isk|Danger) of |(?:Risques?|Danger) d|[A-Z][a-z]+(?: or [a-z]+)? [Hh]azard\b|[A-ZÄÖÜ][a-zäöüß]+gefahr\b)/;

const CODE_HEADER_WORDS = String.raw`codes?|error|fault (?:no|number)|display(?:ed)?|indication|fehler-?(?:code|nummer|meldung|nr)|fehleranzeige|st[öo]rungs?-?(?:code|nummer)|anzeige|affichage|erreur|alarm|messages?|meldung`;
const FAULT_HEADER_WORDS = String.raw`problems?|symptoms?|faults?|trouble|issue|malfunction|failure|st[öo]rung(?:en)?|fehler|probl[èe]mes?|sympt[ôo]mes?|pannes?|anomalies?|d[ée]fauts?`;
const CAUSE_HEADER_WORDS = String.raw`causes?|reasons?|meaning|description|explanation|ursachen?|grund|bedeutung|beschreibung|signification|explication`;
const REMEDY_HEADER_WORDS = String.raw`solutions?|remed(?:y|ies)|actions?|what to do|to do|measures?|troubleshooting|correction|abhilfe|l[öo]sung(?:en)?|behebung|ma(?:ß|ss)nahmen?|rem[èe]des?|que faire|mesures?`;
const createHeaderPattern = (words) => new RegExp(String.raw`(?:^|[\s/’'(])(?:${words})(?:$|[\s/:(?.])`, 'i');

export const CODE_HEADER_PATTERN = createHeaderPattern(CODE_HEADER_WORDS);
export const FAULT_HEADER_PATTERN = createHeaderPattern(FAULT_HEADER_WORDS);
export const CAUSE_HEADER_PATTERN = createHeaderPattern(CAUSE_HEADER_WORDS);
export const REMEDY_HEADER_PATTERN = createHeaderPattern(REMEDY_HEADER_WORDS);

const ANY_HEADER_PATTERN = createHeaderPattern(
  [CODE_HEADER_WORDS, FAULT_HEADER_WORDS, CAUSE_HEADER_WORDS, REMEDY_HEADER_WORDS].join('|'),
);
const MAX_HEADER_LENGTH = 36;
const SENTENCE_PATTERN = /[a-z]{4}\.$|\d/;

/** Tells whether a cell reads like a column header of a troubleshooting table. */
export function isColumnHeaderText(text) {
  return text.length <= MAX_HEADER_LENGTH && ANY_HEADER_PATTERN.test(text) && !SENTENCE_PATTERN.test(text);
}
