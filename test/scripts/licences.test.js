import { readFileSync } from 'node:fs';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const { packages } = readJson('src/screens/settings/licences.json');

test("the licence list names exactly the app's dependencies (update it with scripts/list-licences.js)", () => {
  expect(packages.map(({ name }) => name)).toEqual(Object.keys(readJson('package.json').dependencies));
});

test('each entry has the licence that the installed package declares', () => {
  const declaredLicences = packages.map(({ name }) => readJson(`node_modules/${name}/package.json`).license);
  expect(packages.map(({ licence }) => licence)).toEqual(declaredLicences);
});
