const SPECIAL_CHARACTER_PATTERN = /[&<>"']/g;
const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(SPECIAL_CHARACTER_PATTERN, (character) => ENTITIES[character]);
}

/** A template tag that escapes every value except other markup. Arrays are joined; null and false give nothing. */
export function html(strings, ...values) {
  return new Markup(strings.map((string, index) => string + serializeValue(values[index])).join(''));
}

/** Marks text from the code, such as CSS or generated SVG, as markup. Never pass it the user's text. */
export function createTrustedMarkup(text) {
  return new Markup(text);
}
