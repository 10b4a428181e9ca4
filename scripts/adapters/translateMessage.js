import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { createInstance } from 'i18next';

/** Returns i18next's `t` over the app's messages. Scripts and tests run from the project's root. */
export function createMessageTranslator(language = 'en') {
  const directory = join('src', 'locales', language);
  const namespaces = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      basename(fileName, '.json'),
      JSON.parse(readFileSync(join(directory, fileName), 'utf8')),
    ]);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
