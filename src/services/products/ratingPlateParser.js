import { foldText } from '../foldText.js';
import { MAX_NAME_LENGTH } from './productSchema.js';
import { findLabels } from './ratingPlateLabels.js';

const EDGE_PUNCTUATION_PATTERN = /^[\s:.#=/|,;()-]+|[\s:.#=/|,;(-]+$/g;
const ELECTRICAL_RATING_PATTERN = /(?:^|\s)(?:AC ?)?\d{2,4}(?:[-/–]\d{2,3})? ?(?:V|VAC|Hz|W)(?![a-z0-9]).*$/i;
// A word in lower case, such as "Dishwasher", describes the product and ends a code.
const TRAILING_WORDS_PATTERN = /\s[A-ZÀ-Þ]?[a-zß-ÿ]{4,}.*$/;
const DIGIT_PATTERN = /\d/;
const SERIAL_PATTERN = /^(?=.*\d)[a-z0-9][a-z0-9 ./-]{3,}$/i;
const NON_ALPHANUMERIC_PATTERN = /[^a-z0-9]+/g;
const MAX_LINE_HEIGHTS_BELOW = 1.5;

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

function findLineBeside(line, lines) {
  const middle = line.y + line.height / 2;
  return lines
    .filter((other) => other.x > line.x && other.y <= middle && middle <= other.y + other.height)
    .sort((first, second) => first.x - second.x)[0];
}

function findLineBelow(line, lines) {
  const bottom = line.y + line.height;
  return lines
    .filter(
      (other) =>
        other.y + other.height / 2 > bottom && other.y - bottom <= MAX_LINE_HEIGHTS_BELOW * line.height,
    )
    .filter((other) => other.x < line.x + line.width && line.x < other.x + other.width)
    .sort((first, second) => first.y - second.y)[0];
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

function padWords(text) {
  return ` ${foldText(text).replace(NON_ALPHANUMERIC_PATTERN, ' ').trim()} `;
}

/** Returns the known brand that comes first on the plate, since a parent company is printed further down. */
function findKnownBrand(lines, knownBrands) {
  const brands = knownBrands.filter((brand) => padWords(brand).trim() !== '');
  for (const line of lines) {
    const words = padWords(line.text);
    const brand = brands.find((name) => words.includes(padWords(name)));
    if (brand) return brand;
  }
  return null;
}

/**
 * Reads { brand, model, serial } from the recognized lines of an English, German or French rating plate.
 * A field is null unless the plate labels it; a brand may also be one of `knownBrands`.
 */
export function parseRatingPlate(recognizedLines, knownBrands) {
  const lines = recognizedLines.map((line) => ({
    ...line,
    text: line.text.normalize('NFKC').replace(/\s+/g, ' '),
  }));
  return {
    brand: findLabelledValue('brand', lines) ?? findKnownBrand(lines, knownBrands),
    model: findLabelledValue('model', lines),
    serial: findLabelledValue('serial', lines),
  };
}
