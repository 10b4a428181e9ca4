import { distance } from 'fastest-levenshtein';

const MIN_CORRECTED_LENGTH = 4;
const MIN_LENGTH_FOR_ANY_LETTER = 5;
const MIN_LENGTH_FOR_LIKELY_EDITS = 6;
const MIN_LENGTH_FOR_ANY_EDITS = 8;
const MAX_EDIT_COUNT = 2;
// The lower the cost, the more likely the typo.
const COSTS = { swapOrDoubling: 1, likelyEdit: 2, anyEdit: 3, twoLikelyEdits: 4, anyTwoEdits: 5 };
const DOUBLED_LETTER_PATTERN = /(.)\1/g;
const VOWEL_PATTERN = /[aeiouy]/g;
const SILENT_INITIAL_PATTERN = /^(k(?=n)|w(?=r))/;
const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const SIMILAR_SOUNDS = ['aeiouy', 'csz', 'ck', 'dt', 'fv'];

function isTransposition(word, candidate) {
  const index = [...word].findIndex((letter, position) => letter !== candidate[position]);
  return candidate === word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2);
}

function isLikelySubstitution(word, candidate) {
  const index = [...word].findIndex((letter, position) => letter !== candidate[position]);
  const [typed, intended] = [word[index], candidate[index]];
  return (
    KEYBOARD_ROWS.some((row) => row.includes(typed + intended) || row.includes(intended + typed)) ||
    SIMILAR_SOUNDS.some((letters) => letters.includes(typed) && letters.includes(intended))
  );
}

const collapseDoubles = (word) => word.replace(DOUBLED_LETTER_PATTERN, '$1');
const removeVowels = (word) => collapseDoubles(word).replace(VOWEL_PATTERN, '');

function isSubsequence(word, candidate) {
  let matchedCount = 0;
  for (const letter of candidate) if (letter === word[matchedCount]) matchedCount += 1;
  return matchedCount === word.length;
}

/**
 * Returns how unlikely it is that `word` is a typo for `candidate`, or Infinity if it is another word.
 * No dictionary says that "bread" is a word, so the shorter the word, the fewer kinds of edit are accepted.
 */
function computeTypoCost(word, candidate) {
  const editCount = distance(word, candidate);
  if (editCount > MAX_EDIT_COUNT) return Infinity;
  if (collapseDoubles(word) === collapseDoubles(candidate) || isTransposition(word, candidate))
    return COSTS.swapOrDoubling;
  if (editCount === 1) {
    if (word.length < candidate.length) {
      const isLikely = removeVowels(word) === removeVowels(candidate) || candidate.startsWith(word);
      return isLikely || word.length >= MIN_LENGTH_FOR_ANY_LETTER ? COSTS.likelyEdit : Infinity;
    }
    if (word.length > candidate.length)
      return word.length >= MIN_LENGTH_FOR_ANY_LETTER ? COSTS.likelyEdit : Infinity;
    if (word.length >= MIN_LENGTH_FOR_LIKELY_EDITS && isLikelySubstitution(word, candidate))
      return COSTS.likelyEdit;
    return word.length >= MIN_LENGTH_FOR_ANY_EDITS ? COSTS.anyEdit : Infinity;
  }
  if (word.length < MIN_LENGTH_FOR_LIKELY_EDITS) return Infinity;
  const hasOmissions = isSubsequence(word, candidate) && word.at(-1) === candidate.at(-1);
  const hasOtherVowels = candidate.length >= word.length && removeVowels(word) === removeVowels(candidate);
  if (hasOmissions || hasOtherVowels) return COSTS.twoLikelyEdits;
  return word.length > MIN_LENGTH_FOR_ANY_EDITS ? COSTS.anyTwoEdits : Infinity;
}

/** Returns the words of `vocabulary` that `word` is most likely a typo for. */
export function findCorrections(word, vocabulary) {
  const homophone = vocabulary.find(
    (candidate) => candidate.slice(1) === word && SILENT_INITIAL_PATTERN.test(candidate),
  );
  if (homophone) return [homophone];
  if (word.length < MIN_CORRECTED_LENGTH) return [];
  const candidates = vocabulary.filter(
    (candidate) => candidate[0] === word[0] && Math.abs(candidate.length - word.length) <= MAX_EDIT_COUNT,
  );
  const costs = candidates.map((candidate) => computeTypoCost(word, candidate));
  const minCost = Math.min(...costs);
  return minCost === Infinity ? [] : candidates.filter((_, index) => costs[index] === minCost);
}
