// \b treats accented letters as word boundaries, and \p{L} is slow on Hermes.
const LETTER = '[a-zà-öø-ÿœ]';

/** Returns a case-insensitive pattern that matches any of `alternatives` (regex sources) as whole words. */
export function createWordPattern(...alternatives) {
  return new RegExp(`(?<!${LETTER})(?:${alternatives.join('|')})(?!${LETTER})`, 'i');
}

/** Turns { value: regex source } into a list of { value, pattern }. */
export function createVocabulary(sourcesByValue) {
  return Object.entries(sourcesByValue).map(([value, source]) => ({
    value,
    pattern: createWordPattern(source),
  }));
}

export function findAllMatches(pattern, text) {
  return [...text.matchAll(new RegExp(pattern, 'gi'))];
}

/** Returns the text before the first match of `pattern`, or all of it if there is none. */
export function cutAtPattern(text, pattern) {
  const index = text.search(pattern);
  return (index < 0 ? text : text.slice(0, index)).trim();
}
