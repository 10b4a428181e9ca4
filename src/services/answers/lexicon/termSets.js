import { extractTerms } from '../../indexing/terms/extractTerms.js';

/** Returns a function (term, language) that tells whether an index term is that of one of the language's words. */
export function createTermTest(wordsByLanguage) {
  const termSets = new Map();
  return (term, language) => {
    if (!termSets.has(language))
      termSets.set(language, new Set(extractTerms(wordsByLanguage[language] ?? '', language)));
    return termSets.get(language).has(term);
  };
}
