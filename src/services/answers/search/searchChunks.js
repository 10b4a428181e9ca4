import { selectChunkTerms } from '../../../database/chunks.js';
import { splitWords } from '../../indexing/terms/splitWords.js';
import { createConcepts } from './concepts.js';
import { correctFunctionWords } from './functionWordTypos.js';
import { lookUpConcepts } from './lookUpConcepts.js';
import { narrowScope } from './productScope.js';
import { detectIntent } from './questionIntent.js';
import { detectQuestionLanguages } from './questionLanguage.js';
import { rankChunks, selectCandidateIds } from './rankChunks.js';
import { weighConcepts } from './weighConcepts.js';

/** Returns the manual indexes that the question is about, its possible languages among theirs, and its name terms. */
export function resolveScope(indexes, text) {
  const manualLanguages = [...new Set(indexes.flatMap((index) => index.languages))];
  const languages = detectQuestionLanguages(splitWords(text), manualLanguages);
  return { languages, ...narrowScope(indexes, text, languages[0]) };
}

/** A misspelled function word may change the intent and the phrases, so the corrected text is analyzed anew. */
async function analyzeQuestion(database, text, scope) {
  const [language] = scope.languages;
  const findConcepts = (question) => lookUpConcepts(database, createConcepts(question, scope), scope);
  const typedConcepts = await findConcepts(text);
  const correctedText = correctFunctionWords(text, typedConcepts, language);
  const foundConcepts = correctedText === text ? typedConcepts : await findConcepts(correctedText);
  return { foundConcepts, intent: detectIntent(correctedText, foundConcepts, language) };
}

/** Returns the analyzed query, and the chunks that match it, best first and without their blocks. */
export async function searchChunks(database, text, scope) {
  const [language] = scope.languages;
  const chunkCount = scope.indexes.reduce((sum, index) => sum + index.chunkCount, 0);
  const { foundConcepts, intent } = await analyzeQuestion(database, text, scope);
  const concepts = weighConcepts(foundConcepts, { chunkCount, intent, language });
  const query = { concepts, intent, languages: scope.languages };

  const productIds = new Map(scope.indexes.map((index) => [index.manualId, index.productId]));
  const candidates = (await selectChunkTerms(database, selectCandidateIds(concepts)))
    // A manual that was deleted since `scope` was read may have left its chunk ids to another.
    .filter((chunk) => productIds.has(chunk.manualId))
    .map((chunk) => ({ ...chunk, productId: productIds.get(chunk.manualId) }));
  return { query, rankedChunks: rankChunks(query, candidates) };
}
