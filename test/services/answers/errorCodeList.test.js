import { filterErrorCodeEntries } from '../../../src/services/answers/errorCodeList.js';

const ENTRIES = [
  ['E5', 'Drain blocked'],
  ['E51', 'Motor fault'],
  ['F-02', 'Tür offen'],
].map(([code, heading]) => ({ passage: { code, heading, blocks: [] } }));

test.each([
  ['', ['E5', 'E51', 'F-02']],
  ['e', ['E5', 'E51']],
  ['E-05', ['E5', 'E51']],
  ['f2', ['F-02']],
  ['f0', ['F-02']],
  [' DRAIN ', ['E5']],
  ['tur', ['F-02']],
  ['E9', []],
])('filters by %j to %j', (searchText, expectedCodes) => {
  expect(filterErrorCodeEntries(ENTRIES, searchText).map((entry) => entry.passage.code)).toEqual(
    expectedCodes,
  );
});
