import { getTerm } from './extractTerms.js';

const MIN_PART_LENGTH = 3;
const MIN_COMPOUND_LENGTH = 7;
const MAX_COMPOUND_LENGTH = 40;
// The linking "s" of "Reinigungsmittel". The stemmer removes a linking "e", "n" or "en".
const LINKING_LETTER_PATTERN = /(ung|heit|keit|ion|tat)s$/;
const PREFIX_PATTERN = /^(ein|aus|ver|ent|zer|auf)(ge|zu)?$/;
const SUFFIX_PATTERN = /^(ung|lich|isch|keit|heit|bar|end|ier|ig)/;

/** Returns every way to read `word` as two words, as [modifier, head] pairs with the longest head first. */
export function listCompoundSplits(word) {
  if (word.length < MIN_COMPOUND_LENGTH || word.length > MAX_COMPOUND_LENGTH) return [];
  const splits = [];
  for (let index = MIN_PART_LENGTH; index <= word.length - MIN_PART_LENGTH; index += 1) {
    splits.push([word.slice(0, index).replace(LINKING_LETTER_PATTERN, '$1'), word.slice(index)]);
  }
  return splits;
}

/**
 * Returns the terms of a German compound's parts, or none if neither part is in knownTerms (a Map from the
 * manual's words and stems to terms). One long known part is enough: "Flusensieb" needs only "Sieb".
 */
export function splitCompound(word, knownTerms) {
  const splits = listCompoundSplits(word).filter(([modifier]) => !PREFIX_PATTERN.test(modifier));
  const isLongKnown = (part, other) =>
    knownTerms.has(part) && Math.min(part.length, other.length) > MIN_PART_LENGTH;
  const parts =
    splits.find(([modifier, head]) => knownTerms.has(modifier) && knownTerms.has(head)) ??
    splits.find(([modifier, head]) => isLongKnown(head, modifier)) ??
    splits.findLast(([modifier, head]) => isLongKnown(modifier, head) && !SUFFIX_PATTERN.test(head));
  return (parts ?? []).flatMap((part) =>
    [knownTerms.get(part) ?? getTerm(part, 'de') ?? [], splitCompound(part, knownTerms)].flat(),
  );
}
