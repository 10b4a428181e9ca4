/** Stores a manual's distinct words in one row per initial, so that typo correction reads only a few. */
export function insertVocabulary(transaction, manualId, words) {
  const wordsByInitial = {};
  for (const word of words) (wordsByInitial[word[0]] ??= []).push(word);
  const rows = Object.values(wordsByInitial).map((group) => group.join(' '));
  return transaction.runStatement(
    'INSERT INTO vocabularies (manualId, initial, words) SELECT ?, substr(value, 1, 1), value FROM json_each(?)',
    [manualId, JSON.stringify(rows)],
  );
}

/** Returns the distinct words of the listed manuals that start with one of `initials`. */
export async function selectVocabulary(database, manualIds, initials) {
  const rows = await database.selectRows(
    `SELECT words FROM vocabularies
     WHERE manualId IN (SELECT value FROM json_each(?)) AND initial IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(manualIds), JSON.stringify(initials)],
  );
  return [...new Set(rows.flatMap((row) => row.words.split(' ')))];
}
