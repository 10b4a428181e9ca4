import { deleteRowById, insertRows, selectRowById, updateRowById } from './rows.js';

function parsePassage({ id, passageJson, translationJson }) {
  return { ...JSON.parse(passageJson), id, translation: JSON.parse(translationJson) };
}

/** Returns the questions of `rows`, each with its passages. */
async function parseQuestions(database, rows) {
  const passageRows = await database.selectRows(
    'SELECT * FROM answerPassages WHERE questionId IN (SELECT value FROM json_each(?)) ORDER BY passageIndex',
    [JSON.stringify(rows.map((row) => row.id))],
  );
  return rows.map(({ suggestedCodesJson, missingPacksJson, ...row }) => ({
    ...row,
    suggestedCodes: JSON.parse(suggestedCodesJson),
    missingPacks: JSON.parse(missingPacksJson),
    isTranslationShown: row.isTranslationShown === 1,
    passages: passageRows.filter((passageRow) => passageRow.questionId === row.id).map(parsePassage),
  }));
}

/** Returns the newest questions first: those of productId, or all if it is null. */
export async function selectQuestions(database, productId, limit) {
  const [condition, parameters] = productId === null ? ['', []] : ['WHERE productId = ?', [productId]];
  const rows = await database.selectRows(
    `SELECT * FROM questions ${condition} ORDER BY sequenceNumber DESC LIMIT ?`,
    [...parameters, limit],
  );
  return parseQuestions(database, rows);
}

export async function selectQuestion(database, questionId) {
  const row = await selectRowById(database, 'questions', questionId);
  return row && (await parseQuestions(database, [row]))[0];
}

/** Inserts a question and its passages. Without a sequenceNumber it becomes the newest. */
export async function insertQuestion(transaction, { passages, suggestedCodes, missingPacks, ...question }) {
  await insertRows(transaction, 'questions', [
    {
      ...question,
      suggestedCodesJson: JSON.stringify(suggestedCodes),
      missingPacksJson: JSON.stringify(missingPacks),
      isTranslationShown: Number(question.isTranslationShown),
    },
  ]);
  const passageRows = passages.map(({ id, translation, ...passage }, passageIndex) => ({
    id,
    questionId: question.id,
    passageIndex,
    productId: passage.productId,
    passageJson: JSON.stringify(passage),
    translationJson: translation && JSON.stringify(translation),
  }));
  await insertRows(transaction, 'answerPassages', passageRows);
}

export function updateTranslationShown(database, questionId, isShown) {
  return updateRowById(database, 'questions', questionId, { isTranslationShown: Number(isShown) });
}

export function updatePassageTranslation(database, passageId, translation) {
  return updateRowById(database, 'answerPassages', passageId, {
    translationJson: JSON.stringify(translation),
  });
}

export function deleteQuestionRow(database, questionId) {
  return deleteRowById(database, 'questions', questionId);
}

/** Returns every manual with the name of its product, oldest first. */
export function selectManualsWithProductNames(database) {
  return database.selectRows(
    `SELECT manuals.*, products.name AS productName FROM manuals JOIN products ON products.id = manuals.productId
     ORDER BY manuals.createdAt, manuals.rowid`,
  );
}
