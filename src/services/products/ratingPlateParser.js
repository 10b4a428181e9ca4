import { foldText } from '../foldText.js';
import { MAX_NAME_LENGTH } from './productSchema.js';
import { findLabels } from './ratingPlateLabels.js';
import { findLineBelow, findLineBeside, levelLines } from './ratingPlateLines.js';

const EDGE_PUNCTUATION_PATTERN = /^[\s:.#=/|,;()-]+|[\s:.#=/|,;(-]+$/g;
const ELECTRICAL_RATING_PATTERN = /(?:^|\s)(?:AC ?)?\d{2,4}(?:[-/–]\d{2,3})? ?(?:V|VAC|Hz|W)(?![a-z0-9]).*$/i;
// A word in lower case, such as "Dishwasher", describes the product and ends a code.
const TRAILING_WORDS_PATTERN = /\s[A-ZÀ-Þ]?[a-zß-ÿ]{4,}.*$/;
const DIGIT_PATTERN = /\d/;
const SERIAL_PATTERN = /^(?=.*\d)[a-z0-9][a-z0-9 ./-]{3,}$/i;
const NON_ALPHANUMERIC_PATTERN = /[^a-z0-9]+/g;
// A shorter name would match units: "LG" in "384 L G".
const MIN_SPACED_BRAND_LENGTH = 4;

function cleanValue(field, text) {
  const value = text.replace(ELECTRICAL_RATING_PATTERN, '').replace(EDGE_PUNCTUATION_PATTERN, '');
  if (field === 'brand') return value;
  const code = value.replace(TRAILING_WORDS_PATTERN, '');
  return DIGIT_PATTERN.test(code) ? code.replace(EDGE_PUNCTUATION_PATTERN, '') : value;
}

function isPlausibleValue(field, value) {
  if (value.length < 2 || value.length > MAX_NAME_LENGTH) return false;
  if (field === 'serial') return SERIAL_PATTERN.test(value);
  return field === 'brand' || DIGIT_PATTERN.test(value);
}

/** Returns the texts that may hold the label's value: the rest of its line, or else the neighbouring lines. */
function listValueTexts(label, line, lines) {
  const hasInlineValue = label.valueText.replace(EDGE_PUNCTUATION_PATTERN, '') !== '';
  if (hasInlineValue || !label.endsLine) return [label.valueText];
  return [findLineBeside(line, lines), findLineBelow(line, lines)]
    .filter((neighbour) => neighbour && findLabels(neighbour.text).length === 0)
    .map((neighbour) => neighbour.text);
}

function findLabelledValue(field, lines) {
  const candidates = lines.flatMap((line) =>
    findLabels(line.text)
      .filter((label) => label.field === field)
      .flatMap((label) =>
        listValueTexts(label, line, lines).map((text) => ({
          rank: label.rank,
          value: cleanValue(field, text),
        })),
      ),
  );
  const plausibleCandidates = candidates.filter(({ value }) => isPlausibleValue(field, value));
  return plausibleCandidates.sort((first, second) => first.rank - second.rank)[0]?.value ?? null;
}

/** Returns a pattern for the brand in folded text. Logos drop punctuation and space their letters out. */
function createBrandPattern(brand) {
  const characters = [...foldText(brand).replace(NON_ALPHANUMERIC_PATTERN, '')];
  const separator = characters.length >= MIN_SPACED_BRAND_LENGTH ? '[^a-z0-9]{0,3}' : '';
  return characters.length > 0 ? new RegExp(`\\b${characters.join(separator)}\\b`) : null;
}

/** Returns the known brand that comes first on the plate, since a parent company is printed further down. */
function findKnownBrand(lines, knownBrands) {
  const patterns = knownBrands.map(createBrandPattern);
  for (const line of lines) {
    const text = foldText(line.text);
    const brand = knownBrands.find((_, index) => patterns[index]?.test(text));
    if (brand) return brand;
  }
  return null;
}

/**
 * Reads { brand, model, serial } from a recognizer's result for an English, German or French rating plate.
 * A field is null unless the plate labels it; a brand may also be one of `knownBrands`.
 */
export function parseRatingPlate(recognition, knownBrands) {
  const lines = levelLines(recognition).map((line) => ({
    ...line,
    text: line.text.normalize('NFKC').replace(/\s+/g, ' '),
  }));
  return {
    brand: findLabelledValue('brand', lines) ?? findKnownBrand(lines, knownBrands),
    model: findLabelledValue('model', lines),
    serial: findLabelledValue('serial', lines),
  };
}
