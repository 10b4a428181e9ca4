const INSERTED_COLUMNS = [
  'id',
  'manualId',
  'pageNumber',
  'sectionNumber',
  'language',
  'kind',
  'topic',
  'heading',
  'headingTerms',
  'contextTerms',
  'bodyTerms',
  'blocksJson',
];
const ROW_PLACEHOLDERS = `(${INSERTED_COLUMNS.map(() => '?').join(', ')})`;
// Each statement is one native call on the phone, so rows are inserted many at a time.
const ROWS_PER_INSERT = 100;

/** The number of other terms that may separate a phrase's terms, as in "switch the oven off". */
export const MAX_PHRASE_GAP = 1;

/** Inserts a manual's chunks with consecutive ids from firstChunkId, and adds their terms to the FTS5 index. */
export async function insertChunks(transaction, { manualId, firstChunkId }, chunks) {
  for (let start = 0; start < chunks.length; start += ROWS_PER_INSERT) {
    const rows = chunks.slice(start, start + ROWS_PER_INSERT).map((chunk, offset) => ({
      ...chunk,
      id: firstChunkId + start + offset,
      manualId,
      blocksJson: JSON.stringify(chunk.blocks),
    }));
    await transaction.runStatement(
      `INSERT INTO chunks (${INSERTED_COLUMNS.join(', ')})
       VALUES ${rows.map(() => ROW_PLACEHOLDERS).join(', ')}`,
      rows.flatMap((row) => INSERTED_COLUMNS.map((columnName) => row[columnName])),
    );
  }
  await transaction.runStatement(
    `INSERT INTO chunkSearch (rowid, headingTerms, contextTerms, bodyTerms)
     SELECT id, headingTerms, contextTerms, bodyTerms FROM chunks WHERE id >= ? ORDER BY id`,
    [firstChunkId],
  );
}

/** Every term is quoted, so that none is read as FTS5 syntax. */
function formatPhraseQuery(phrase) {
  const quotedTerms = phrase.split(' ').map((term) => `"${term.replaceAll('"', '""')}"`);
  // NEAR counts all terms between the first and the last, the phrase's own included.
  return `NEAR(${quotedTerms.join(' ')}, ${MAX_PHRASE_GAP + Math.max(0, quotedTerms.length - 2)})`;
}

/**
 * Returns, for each phrase (one or more terms), { chunkIds, headingChunkIds }: the chunks within idRanges
 * ([first, last] pairs) that contain it anywhere, and those that contain it in the heading.
 * FTS5's bm25() is not used because it reads each term's postings for the whole library.
 */
export async function selectPostings(database, phrases, idRanges) {
  const queries = phrases.map(formatPhraseQuery).flatMap((query) => [query, `headingTerms : ${query}`]);
  const rows = await database.selectRows(
    `SELECT (
       SELECT json_group_array(chunkSearch.rowid) FROM json_each(?) AS idRange CROSS JOIN chunkSearch
       WHERE chunkSearch MATCH query.value
         AND chunkSearch.rowid BETWEEN idRange.value ->> 0 AND idRange.value ->> 1
     ) AS idsJson
     FROM json_each(?) AS query ORDER BY query.key`,
    [JSON.stringify(idRanges), JSON.stringify(queries)],
  );
  return phrases.map((_, index) => ({
    chunkIds: JSON.parse(rows[2 * index].idsJson),
    headingChunkIds: JSON.parse(rows[2 * index + 1].idsJson),
  }));
}

/** Returns the listed chunks without their blocks, which ranking does not need. */
export function selectChunkTerms(database, chunkIds) {
  return database.selectRows(
    `SELECT id, manualId, pageNumber, sectionNumber, language, kind, topic,
       headingTerms, contextTerms, bodyTerms
     FROM chunks WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(chunkIds)],
  );
}

/** Returns the listed chunks that exist, in id order. */
export async function selectChunks(database, chunkIds) {
  const rows = await database.selectRows(
    'SELECT * FROM chunks WHERE id IN (SELECT value FROM json_each(?)) ORDER BY id',
    [JSON.stringify(chunkIds)],
  );
  return rows.map(({ blocksJson, ...chunk }) => ({ ...chunk, blocks: JSON.parse(blocksJson) }));
}

/** Returns a manual's distinct headings in one language, in order, and whether each has numbered steps. */
export function selectHeadings(database, manualId, language) {
  return database.selectRows(
    `SELECT heading, MAX(kind = 'steps') AS hasSteps FROM chunks
     WHERE manualId = ? AND language = ? AND heading IS NOT NULL AND kind IN ('text', 'steps')
     GROUP BY heading ORDER BY MIN(id)`,
    [manualId, language],
  );
}
