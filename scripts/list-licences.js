// Writes the licence list that Settings shows. Run `node scripts/list-licences.js` after a dependency changes.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { format } from 'prettier';

const ROOT_URL = new URL('..', import.meta.url);
const OUTPUT_URL = new URL('src/screens/settings/licences.json', ROOT_URL);
const LICENCE_FILE_PATTERN = /^licen[cs]e/i;
const SINGLE_LINE_BREAK_PATTERN = /(?<!\n) *\n *(?!\n)/g;

const readJson = (url) => JSON.parse(readFileSync(url, 'utf8'));

/** Returns the text of each licence file with its paragraphs unwrapped, since a phone wraps them itself. */
function readLicenceText(packageUrl) {
  return readdirSync(packageUrl, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
    .map((entry) => readFileSync(new URL(entry.name, packageUrl), 'utf8').replaceAll('\r', '').trim())
    .join('\n\n')
    .replace(SINGLE_LINE_BREAK_PATTERN, ' ');
}

// Many packages share one text, so each package holds an index into `texts`, or null if it ships none.
const texts = [];
const packages = Object.keys(readJson(new URL('package.json', ROOT_URL)).dependencies).map((name) => {
  const packageUrl = new URL(`node_modules/${name}/`, ROOT_URL);
  const text = readLicenceText(packageUrl);
  if (text && !texts.includes(text)) texts.push(text);
  const { license } = readJson(new URL('package.json', packageUrl));
  return { name, licence: license, textIndex: text ? texts.indexOf(text) : null };
});

writeFileSync(
  OUTPUT_URL,
  await format(JSON.stringify({ packages, texts }), { parser: 'json', printWidth: 110 }),
);
