import { readdirSync, readFileSync } from 'node:fs';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /\{\{(\w+)/g;
const ERROR_CODE_PATTERN = /new AppError\(\s*'(\w+)'/g;
const NAMESPACE_FILES = readdirSync('src/locales/en').filter((fileName) => fileName.endsWith('.json'));

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function readMessages(language, fileName) {
  return Object.fromEntries(
    flattenMessages(JSON.parse(readFileSync(`src/locales/${language}/${fileName}`, 'utf8'))),
  );
}

function listBaseKeys(messages) {
  return [...new Set(Object.keys(messages).map((key) => key.replace(PLURAL_SUFFIX_PATTERN, '')))].sort();
}

function listPlaceholders(message) {
  return [...new Set([...message.matchAll(PLACEHOLDER_PATTERN)].map((match) => match[1]))].sort();
}

describe.each(NAMESPACE_FILES)('%s', (fileName) => {
  const english = readMessages('en', fileName);
  const arabic = readMessages('ar', fileName);

  test('has the same keys in English and Arabic', () => {
    expect(listBaseKeys(arabic)).toEqual(listBaseKeys(english));
  });

  test('has every plural form of Arabic', () => {
    const { pluralCategories } = new Intl.PluralRules('ar').resolvedOptions();
    const expectedKeys = Object.keys(english)
      .filter((key) => key.endsWith('_other'))
      .flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
      );

    expect(expectedKeys.filter((key) => !(key in arabic))).toEqual([]);
  });

  test('uses the same placeholders in both languages', () => {
    const singularKeys = Object.keys(english).filter((key) => !PLURAL_SUFFIX_PATTERN.test(key));
    const mapPlaceholders = (messages) => singularKeys.map((key) => [key, listPlaceholders(messages[key])]);

    expect(mapPlaceholders(arabic)).toEqual(mapPlaceholders(english));
  });
});

test('every error code that the app throws has a sentence', () => {
  const keys = NAMESPACE_FILES.flatMap((fileName) => listBaseKeys(readMessages('en', fileName)));
  const thrownCodes = readdirSync('src', { recursive: true })
    .filter((path) => path.endsWith('.js'))
    .flatMap((path) => [...readFileSync(`src/${path}`, 'utf8').matchAll(ERROR_CODE_PATTERN)])
    .map((match) => match[1]);

  expect(thrownCodes.filter((code) => !keys.includes(`errors.${code}`))).toEqual([]);
});
