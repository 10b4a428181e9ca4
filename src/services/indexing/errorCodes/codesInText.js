// Finds codes inside sentences, headings and cells.
import { DISPLAY_CUE_PATTERN } from './codeContext.js';
import {
  classifyCode,
  hasErrorPrefix,
  isLikelyNonCode,
  joinCodeParts,
  MIXED_CODE_SOURCE,
  parseCodeLabel,
} from './codeSyntax.js';

const MAX_LABEL_WORD_COUNT = 12;
const CONTEXT_LENGTH = 28;
const NUMBERING_PATTERN = /^\d{1,2}(?:[.-]\d{1,2})*[.)]?\s+(?=\D)/;
const LABEL_END_PATTERN = /\s?[:=](?!\d)\s*|\s[-–—]\s|\s+|[-–—](?=[A-Za-z]{4})/g;
const LABEL_PUNCTUATION_PATTERN = /[:=\-–—\n]/;
const NUMBERED_ERROR_PATTERN = /^(?:error|fault|alarm|code|fehler|störung|erreur|défaut)/i;
const LABEL_START_PATTERN =
  /^["“„«(]?\s?(?:[A-Za-z]{0,3}[-–:._ ]{0,3}\d|[A-Za-z]{1,2}[A-Z]\b|[A-Z]{2}[a-z]\b|Err?\b)/;
const EXPLANATION_START_PATTERN = /^(?:[A-ZÀ-Þ(]|means|indicates|bedeutet|signifie|indique)/;
const EMBEDDED_CODE_PATTERN = new RegExp(
  String.raw`(?<![\wÀ-ÿ.-])${MIXED_CODE_SOURCE}(?![\wÀ-ÿ°%]|[-.,]\d|-[A-Z])`,
  'g',
);
const QUOTED_CODE_PATTERN = /["“„«‘]\s?([A-Za-z0-9][\w:. -]{0,7}?)\s?["”“»’]/g;
const ANNOUNCED_CODE_PATTERN =
  /(?:[Ee]rror|[Ff]ault|[Cc]ode|Fehler(?:code)?|[Ee]rreur|shows|displays|affiche|zeigt)(?: message| number)?:? ([A-Za-z]{1,3}|\d{1,4})(?![\wÀ-ÿ°%’'-]|[:.,]\d| ?\d)|\b([A-Za-z]{2,3}) (?:error|(appears|is displayed|is shown|flashes|s.affiche|erscheint))/g;
const WORD_AND_NUMBER_PATTERN = /^[a-z]{2,3}\W|^[A-Z][a-z]{1,2}(?<!Err?)\W|^[AI] /;
const SHORT_CAPITALIZED_PATTERN = /^[A-Z][a-z]{1,2}$/;
const NUMBER_SERIES_PATTERN = /^\d+(?:,|$)/;
const FAULT_ANNOUNCEMENT_PATTERN = /^(?:error|fault|fehler|erreur)/i;
const CONTROL_BEFORE_PATTERN =
  /(?:buttons?|keys?|press(?:ing)?|model(?:l|s)?|modèles?|type|fig(?:ure)?\.?|program(?:me|m)?s?|tasten?|touches?|boutons?|terminals?|fuse|zip|postal|pin)\s*["“„«([]?\s?$|\[$/i;
const CONTROL_AFTER_PATTERN =
  /^\s?["”“»)\]]?(?:(?:,| and| or|\/) ?[A-Z]\d)*[\s-]*(?:buttons?|keys?|tasten?|bulb|lamp|socket|fuse|terminal)\b/i;
const COMMON_ABBREVIATION_PATTERN =
  /^(?:ON|OFF|OK|NO|[IVX]{2,4}|LED|LCD|PCB|NTC|TV|USB|PIN|QR|AM|PM|EU|UK|US|NB|PS|MIN|MAX|ECO|THE|AND|NOT|FOR|DO|IS|IN|TO|OR|OF|AN?|I)$/;
const COMMON_WORD_PATTERN = /^(?:It|Il|Es|One|All|Red|Bar|Dot|Key|Fan|Lid|Set)$/;

export function removeNumbering(text) {
  return text.replace(NUMBERING_PATTERN, '');
}

function isDisplayLetters(code) {
  return classifyCode(code) === 'letters' && !COMMON_ABBREVIATION_PATTERN.test(code);
}

/** Where the text marks it as a display text, a short word such as "Ub" counts too. */
function isDisplayText(code) {
  return (
    isDisplayLetters(code) ||
    (SHORT_CAPITALIZED_PATTERN.test(code) &&
      !COMMON_WORD_PATTERN.test(code) &&
      !COMMON_ABBREVIATION_PATTERN.test(code.toUpperCase()))
  );
}

function isAcceptedLabel(codes, label, separator, explanation) {
  if (NUMBER_SERIES_PATTERN.test(explanation)) return false;
  const isPunctuated = LABEL_PUNCTUATION_PATTERN.test(separator);
  if (!isPunctuated && explanation !== '' && !EXPLANATION_START_PATTERN.test(explanation)) {
    return (
      codes.every((code) => classifyCode(code) === 'mixed' && hasErrorPrefix(code)) &&
      !DISPLAY_CUE_PATTERN.test(explanation)
    );
  }
  return codes.every((code) => {
    const kind = classifyCode(code);
    if (kind === 'number') return NUMBERED_ERROR_PATTERN.test(label);
    return kind === 'mixed' ? !isLikelyNonCode(code) : code.length > 1 && isDisplayLetters(code);
  });
}

/** Splits "E1, E2: sensor fault" into { codes, explanation, isPunctuated }, or returns null if no code leads. */
export function splitLeadingCodes(fullText) {
  const text = removeNumbering(fullText);
  if (!LABEL_START_PATTERN.test(text) && !NUMBERED_ERROR_PATTERN.test(text)) return null;
  const ends = [...text.matchAll(LABEL_END_PATTERN)].slice(0, MAX_LABEL_WORD_COUNT);
  // The longest label comes first, so that "E1, E2" is not read as "E1".
  for (const { index, 0: separator } of [...ends, { index: text.length, 0: '' }].reverse()) {
    const label = text.slice(0, index);
    const explanation = text.slice(index + separator.length);
    const codes = parseCodeLabel(label);
    const isControl = CONTROL_AFTER_PATTERN.test(explanation);
    const endsInWord =
      codes.length > 1 &&
      classifyCode(codes[codes.length - 1]) !== classifyCode(codes[0]) &&
      label.includes('\n');
    if (
      codes.length > 0 &&
      !isControl &&
      !endsInWord &&
      isAcceptedLabel(codes, label, separator, explanation)
    ) {
      return { codes, explanation, isPunctuated: LABEL_PUNCTUATION_PATTERN.test(separator) };
    }
  }
  return null;
}

function namesControl(text, match) {
  const end = match.index + match[0].length;
  return (
    CONTROL_BEFORE_PATTERN.test(text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index)) ||
    CONTROL_AFTER_PATTERN.test(text.slice(end, end + CONTEXT_LENGTH))
  );
}

function findMixedCodes(text) {
  const matches = [...text.matchAll(EMBEDDED_CODE_PATTERN)].filter(
    (match) =>
      !isLikelyNonCode(match[0]) && !WORD_AND_NUMBER_PATTERN.test(match[0]) && !namesControl(text, match),
  );
  return matches.flatMap((match, index) => {
    const next = matches[index + 1];
    const rangeCodes = next ? parseCodeLabel(text.slice(match.index, next.index + next[0].length)) : [];
    return rangeCodes.length > 2 ? rangeCodes : parseCodeLabel(match[0]);
  });
}

function findQuotedCodes(text) {
  return [...text.matchAll(QUOTED_CODE_PATTERN)]
    .filter((match) => !namesControl(text, match))
    .map((match) => match[1])
    .filter(isDisplayText);
}

function findAnnouncedCodes(text) {
  return [...text.matchAll(ANNOUNCED_CODE_PATTERN)]
    .filter((match) => {
      const code = match[1] ?? match[2];
      return classifyCode(code) === 'number'
        ? FAULT_ANNOUNCEMENT_PATTERN.test(match[0])
        : (match[3] ? isDisplayText : isDisplayLetters)(code);
    })
    .map((match) => match[1] ?? match[2]);
}

/** Returns the codes that a text names. Letters or digits alone count only in quotes or after a word like "error". */
export function findCodesInText(text) {
  const mixedCodes = findMixedCodes(joinCodeParts(text));
  const otherCodes = [...findQuotedCodes(text), ...findAnnouncedCodes(text)].filter(
    (code) => !mixedCodes.some((mixedCode) => mixedCode.startsWith(code)),
  );
  return [...new Set([...mixedCodes, ...otherCodes])];
}
