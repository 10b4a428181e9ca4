import {
  hasPageWithWord,
  selectErrorCodesByFirstPart,
  selectErrorCodesByHomoglyphKeys,
  selectListedErrorCodes,
} from '../../database/errorCodes.js';
import { computeHomoglyphKey, normalizeCode } from '../indexing/errorCodes/codeSyntax.js';
import { parseCodeQuestion } from './errorCodes/parseCodeQuestion.js';

const MAX_RETRIEVED_CHUNK_COUNT = 5;
const MAX_SUGGESTION_COUNT = 3;
const FALLBACK_LANGUAGE = 'en';
const KIND_PRIORITIES = ['mixed', 'number', 'letters'];
const FAULT_TOPICS = ['error', 'fault', 'fehler', 'erreur'];
const ERROR_PREFIXES = ['E', 'ER', 'ERR'];
const ERROR_NUMBER_PATTERN = /^(?:E|ERR?)(\d[\d-]*)$/;
const UNSEPARATED_NUMBER_PATTERN = /^([A-Z]*\d{1,2})(\d\d)$/;
const TWO_PART_CODE_PATTERN = /^(E\d+)(F\d+)$/;
const LETTER_DIGIT_BOUNDARY_PATTERN = /(?<=[A-Z])(?=\d)|(?<=\d)(?=[A-Z])/;

/** Returns other keys of the same code: "error 18" is E18 or F18, "Err 3" is E3, "E6103" is E:61-03. */
function listAliasKeys({ code, kind, certainty }) {
  const key = normalizeCode(code);
  if (kind === 'number') {
    const prefixes = certainty === 'certain' ? [...ERROR_PREFIXES, 'F'] : [];
    return [
      ...prefixes.map((prefix) => prefix + key),
      normalizeCode(key.replace(UNSEPARATED_NUMBER_PATTERN, '$1-$2')),
    ];
  }
  const aliasKeys = [
    normalizeCode(key.replace(UNSEPARATED_NUMBER_PATTERN, '$1-$2')),
    key.replace(TWO_PART_CODE_PATTERN, '$2$1'),
  ];
  const number = ERROR_NUMBER_PATTERN.exec(key)?.[1];
  if (!number) return aliasKeys;
  return [...aliasKeys, ...ERROR_PREFIXES.map((prefix) => prefix + number), number];
}

function groupBy(rows, getKey) {
  const groups = new Map();
  for (const row of rows) groups.set(getKey(row), [...(groups.get(getKey(row)) ?? []), row]);
  return [...groups.values()];
}

/** Picks one of a code's rows: a definition before a mention, and then by the order of `languages`. */
function selectBestRow(rows, languages) {
  const definitions = rows.filter((row) => row.source === 'definition');
  const bestRows = definitions.length > 0 ? definitions : rows;
  const language = languages.find((preferred) => bestRows.some((row) => row.language === preferred));
  return bestRows.find((row) => row.language === language) ?? bestRows[0];
}

function createPassage({ productId, manualId, language, code, meaning, blocks, citations }) {
  return {
    productId,
    manualId,
    language,
    code,
    heading: meaning,
    blocks,
    citations: citations.map((citation) => ({ manualId, ...citation })),
  };
}

function createRetrievedChunk({ productId, manualId, language, code, meaning, blocks, citations }) {
  const text = [meaning, ...blocks.map((block) => block.text)].filter(Boolean).join('\n');
  return { productId, manualId, language, heading: code, text, ...citations[0] };
}

function createAnswer(kind, { rows = [], suggestedCodes = [] } = {}) {
  return {
    kind,
    passages: rows.map(createPassage),
    suggestedCodes,
    retrievedChunks: rows.slice(0, MAX_RETRIEVED_CHUNK_COUNT).map(createRetrievedChunk),
  };
}

function findMatchingRows(candidate, rows) {
  // A sentence that only mentions a code answers only a question about the display.
  const usableRows = rows.filter((row) => row.source === 'definition' || candidate.isAsked);
  const exactRows = usableRows.filter((row) => row.codeKey === normalizeCode(candidate.code));
  if (exactRows.length > 0) return exactRows;
  const aliasKeys = listAliasKeys(candidate);
  const aliasRows = usableRows.filter((row) => aliasKeys.includes(row.codeKey));
  const rowsByProduct = groupBy(aliasRows, (row) => row.productId);
  return rowsByProduct
    .filter((productRows) => productRows.every((row) => row.codeKey === productRows[0].codeKey))
    .flat();
}

function listDistinctCodes(rows) {
  return groupBy(rows, (row) => row.codeKey).map(([row]) => row.code);
}

function listLookAlikes(candidate, rows) {
  if (!candidate.isAsked || candidate.isCommonWord) return [];
  const homoglyphKey = computeHomoglyphKey(candidate.code);
  const aliasKeys = listAliasKeys(candidate);
  const similarRows = rows.filter(
    (row) =>
      row.source === 'definition' && (row.homoglyphKey === homoglyphKey || aliasKeys.includes(row.codeKey)),
  );
  return listDistinctCodes(similarRows);
}

/** Returns the two-part codes of which the question names only the first part. */
async function listCompletions(context, { code, kind, certainty }, productIds) {
  if (kind !== 'mixed' || certainty === 'possible') return [];
  const rows = await selectErrorCodesByFirstPart(context.database, normalizeCode(code), productIds);
  return listDistinctCodes(rows);
}

function listSpellings(code) {
  const parts = code.toUpperCase().replaceAll('-', '').split(LETTER_DIGIT_BOUNDARY_PATTERN);
  return [...new Set(['', '-', ' '].map((separator) => parts.join(separator)))];
}

/**
 * A code that the manual prints without defining it, such as a programme name, is left to the ordinary search.
 * Where the question calls it a fault, it must be printed on a page about faults. Any number is printed somewhere.
 */
async function isUndefinedCode(context, candidates, productIds) {
  const candidate =
    candidates.find(({ certainty }) => certainty === 'certain') ??
    candidates.find(({ certainty }) => certainty === 'likely');
  if (!candidate) return false;
  if (candidate.kind === 'number') return true;
  const topics = candidate.certainty === 'certain' ? FAULT_TOPICS : [''];
  return !(await hasPageWithWord(context.database, {
    words: listSpellings(candidate.code),
    topics,
    productIds,
  }));
}

/** Beside a clear code, common words are only words: "le code erreur E9" does not ask for LE. */
function rankCandidates(candidates) {
  const hasClearCode = candidates.some(({ certainty }) => certainty !== 'possible');
  return candidates
    .filter(({ kind, certainty }) => !hasClearCode || certainty !== 'possible' || kind === 'mixed')
    .sort(
      (first, second) =>
        KIND_PRIORITIES.indexOf(first.kind) - KIND_PRIORITIES.indexOf(second.kind) ||
        first.isCommonWord - second.isCommonWord,
    );
}

function listPreferredLanguages(context, questionLanguage) {
  return [questionLanguage, context.deviceLocale.getLanguageCode(), FALLBACK_LANGUAGE];
}

/**
 * Answers a question about an error code from the manuals of `productIds` (null for all), with one passage for
 * each product that defines it. Returns null if the question is not about a code.
 */
export async function answerErrorCodeQuestion(context, { text, productIds }) {
  const question = parseCodeQuestion(text);
  const candidates = rankCandidates(question.candidates);
  if (candidates.length === 0) return null;
  const codes = candidates.flatMap((candidate) => [candidate.code, ...listAliasKeys(candidate)]);
  const rows = await selectErrorCodesByHomoglyphKeys(
    context.database,
    codes.map(computeHomoglyphKey),
    productIds,
  );

  const matchingRows = candidates
    .map((candidate) => findMatchingRows(candidate, rows))
    .find((matches) => matches.length > 0);
  if (matchingRows) {
    const languages = listPreferredLanguages(context, question.language);
    const rowsByProduct = groupBy(matchingRows, (row) => row.productId);
    return createAnswer('errorCode', {
      rows: rowsByProduct.map((productRows) => selectBestRow(productRows, languages)),
    });
  }

  const lookAlikes = candidates.flatMap((candidate) => listLookAlikes(candidate, rows));
  const suggestedCodes = [
    ...new Set([...(await listCompletions(context, candidates[0], productIds)), ...lookAlikes]),
  ];
  if (suggestedCodes.length > 0) {
    return createAnswer('codeSuggestion', { suggestedCodes: suggestedCodes.slice(0, MAX_SUGGESTION_COUNT) });
  }
  return (await isUndefinedCode(context, candidates, productIds)) ? createAnswer('notFound') : null;
}

/** Returns a passage for each code that the product's manuals define, in the order that they print them. */
export async function listErrorCodes(context, productId) {
  const rows = await selectListedErrorCodes(context.database, productId);
  const languages = listPreferredLanguages(context, null);
  return groupBy(rows, (row) => row.codeKey).map((codeRows) =>
    createPassage(selectBestRow(codeRows, languages)),
  );
}
