import { selectChunkTerms } from '../../../database/chunks.js';
import { splitWords } from '../../indexing/terms/splitWords.js';
import { createConcepts } from './concepts.js';
import { narrowScope } from './productScope.js';
import { detectIntent } from './questionIntent.js';
import { detectQuestionLanguages } from './questionLanguage.js';
import { rankChunks, selectCandidateIds } from './rankChunks.js';
import { weighConcepts } from './weighConcepts.js';

/** Returns the manuals that the question is about, its possible languages among theirs, and its name terms. */
export function resolveScope(indexes, text) {
  const languages = detectQuestionLanguages(splitWords(text), [
    ...new Set(indexes.flatMap((index) => index.languages)),
  ]);
  return { languages, ...narrowScope(indexes, text, languages[0]) };
}

/** Returns the analyzed query, and the candidate chunks best first. */
export async function searchChunks(database, text, scope) {
  const intent = detectIntent(text);
  const concepts = await weighConcepts(database, { ...scope, intent, concepts: createConcepts(text, scope) });
  const query = { concepts, intent, languages: scope.languages };
  const candidates = await selectChunkTerms(database, selectCandidateIds(concepts));
  return { query, rankedChunks: rankChunks(query, candidates) };
}
