import { readFileSync } from 'node:fs';

const readJson = (path) => JSON.parse(readFileSync(new URL(`../../${path}`, import.meta.url), 'utf8'));

// After a dependency changes, run `node scripts/list-licences.js`.
test('the licence list names every dependency', () => {
  const listedNames = readJson('src/screens/settings/licences.json').packages.map(({ name }) => name);
  expect(listedNames).toEqual(Object.keys(readJson('package.json').dependencies));
});
