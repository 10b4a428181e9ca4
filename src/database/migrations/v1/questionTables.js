export const QUESTION_TABLES = `
  CREATE TABLE questions (
    sequenceNumber INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    productId TEXT REFERENCES products (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('passage', 'errorCode', 'codeSuggestion', 'notFound')),
    suggestedCodesJson TEXT NOT NULL,
    missingPacksJson TEXT NOT NULL,
    isTranslationShown INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX questionsByProduct ON questions (productId);

  -- One row for each passage, so that deleting a product removes its text from all-products answers too.
  CREATE TABLE answerPassages (
    id TEXT PRIMARY KEY,
    questionId TEXT NOT NULL REFERENCES questions (id) ON DELETE CASCADE,
    passageIndex INTEGER NOT NULL,
    productId TEXT NOT NULL REFERENCES products (id) ON DELETE CASCADE,
    passageJson TEXT NOT NULL,
    translationJson TEXT
  );
  CREATE INDEX answerPassagesByQuestion ON answerPassages (questionId, passageIndex);
  CREATE INDEX answerPassagesByProduct ON answerPassages (productId);

  CREATE TRIGGER deleteQuestionWithoutPassages AFTER DELETE ON answerPassages BEGIN
    DELETE FROM questions
    WHERE id = old.questionId AND NOT EXISTS (SELECT 1 FROM answerPassages WHERE questionId = old.questionId);
  END;

  CREATE TABLE pageTranslations (
    pageId TEXT NOT NULL REFERENCES manualPages (id) ON DELETE CASCADE,
    targetLanguage TEXT NOT NULL,
    blocksJson TEXT NOT NULL,
    PRIMARY KEY (pageId, targetLanguage)
  );

  CREATE TRIGGER deleteOutdatedTranslations AFTER UPDATE OF text, layoutJson, language ON manualPages BEGIN
    DELETE FROM pageTranslations WHERE pageId = old.id;
  END;
`;
