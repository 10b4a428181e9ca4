import { isDeepStrictEqual } from 'node:util';

/** Returns one problem for each item that is in only one of the lists. */
export function compareLists(subject, actualItems, expectedItems) {
  return [
    ...actualItems
      .filter((item) => !expectedItems.includes(item))
      .map((item) => `${subject}: unexpected ${item}`),
    ...expectedItems
      .filter((item) => !actualItems.includes(item))
      .map((item) => `${subject}: missing ${item}`),
  ];
}

/** Returns one problem if `text` lacks `expectedPart`. */
export function checkIncludes(subject, text, expectedPart) {
  return text.includes(expectedPart) ? [] : [`${subject}: missing ${expectedPart}`];
}

/** Returns one problem for each key of `expectedValues` that has another value in `actualValues`. */
export function compareValues(subject, actualValues, expectedValues) {
  return Object.entries(expectedValues)
    .filter(([key, expected]) => !isDeepStrictEqual(actualValues[key], expected))
    .map(
      ([key, expected]) =>
        `${subject}: ${key} is ${JSON.stringify(actualValues[key])}, expected ${JSON.stringify(expected)}`,
    );
}
