import { insertRows, selectFirstRow } from './rows.js';

const SELECT_READY_CODES = `
  SELECT errorCodes.*, manuals.productId FROM errorCodes
  JOIN manuals ON manuals.id = errorCodes.manualId AND manuals.status = 'ready'`;
const ORDER_BY_MANUAL = 'ORDER BY manuals.createdAt, manuals.rowid, errorCodes.id';
const IS_IN_SCOPE = '(? IS NULL OR manuals.productId IN (SELECT value FROM json_each(?)))';

function createScopeParameters(productIds) {
  const productIdsJson = productIds ? JSON.stringify(productIds) : null;
  return [productIdsJson, productIdsJson];
}

function parseErrorCode({ blocksJson, citationsJson, isListed, ...row }) {
  return {
    ...row,
    isListed: isListed === 1,
    blocks: JSON.parse(blocksJson),
    citations: JSON.parse(citationsJson),
  };
}

export async function replaceErrorCodes(transaction, manualId, errorCodes) {
  await transaction.runStatement('DELETE FROM errorCodes WHERE manualId = ?', [manualId]);
  const rows = errorCodes.map(({ blocks, citations, isListed, ...row }) => ({
    ...row,
    manualId,
    isListed: isListed ? 1 : 0,
    blocksJson: JSON.stringify(blocks),
    citationsJson: JSON.stringify(citations),
  }));
  await insertRows(transaction, 'errorCodes', rows);
}

/** Returns the codes with one of `homoglyphKeys` in the ready manuals of `productIds` (null for all). */
export async function selectErrorCodesByHomoglyphKeys(database, homoglyphKeys, productIds) {
  const rows = await database.selectRows(
    `${SELECT_READY_CODES}
     WHERE homoglyphKey IN (SELECT value FROM json_each(?)) AND ${IS_IN_SCOPE} ${ORDER_BY_MANUAL}`,
    [JSON.stringify(homoglyphKeys), ...createScopeParameters(productIds)],
  );
  return rows.map(parseErrorCode);
}

/** Returns the defined two-part codes that start with `firstPartKey`: "E12" gives E12-40. */
export async function selectErrorCodesByFirstPart(database, firstPartKey, productIds) {
  const rows = await database.selectRows(
    `${SELECT_READY_CODES}
     WHERE codeKey GLOB ? AND errorCodes.source = 'definition' AND ${IS_IN_SCOPE} ${ORDER_BY_MANUAL}`,
    [`${firstPartKey}-*`, ...createScopeParameters(productIds)],
  );
  return rows.map(parseErrorCode);
}

export async function selectListedErrorCodes(database, productId) {
  const rows = await database.selectRows(
    `${SELECT_READY_CODES} WHERE manuals.productId = ? AND isListed = 1 ${ORDER_BY_MANUAL}`,
    [productId],
  );
  return rows.map(parseErrorCode);
}

/**
 * Tells whether a page in scope prints one of `words` (upper-case letters, digits, spaces or hyphens) as a whole
 * word, and contains one of `topics` anywhere.
 */
export async function hasPageWithWord(database, { words, topics, productIds }) {
  const wordConditions = words.map(() => "' ' || upper(manualPages.text) || ' ' GLOB ?").join(' OR ');
  const topicConditions = topics.map(() => 'manualPages.text LIKE ?').join(' OR ');
  const row = await selectFirstRow(
    database,
    `SELECT 1 FROM manuals CROSS JOIN manualPages ON manualPages.manualId = manuals.id
     WHERE manuals.status = 'ready' AND ${IS_IN_SCOPE} AND (${topicConditions}) AND (${wordConditions}) LIMIT 1`,
    [
      ...createScopeParameters(productIds),
      ...topics.map((topic) => `%${topic}%`),
      ...words.map((word) => `*[^A-Z0-9]${word}[^A-Z0-9]*`),
    ],
  );
  return row !== null;
}
