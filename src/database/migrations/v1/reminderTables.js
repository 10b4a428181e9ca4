export const REMINDER_TABLES = `
  CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    productId TEXT NOT NULL REFERENCES products (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('warranty', 'maintenance')),
    title TEXT,
    dueDate TEXT NOT NULL,
    intervalDays INTEGER CHECK (intervalDays BETWEEN 1 AND 730),
    warrantyEndDate TEXT,
    lastDone TEXT,
    snoozeDate TEXT,
    creationDate TEXT NOT NULL,
    manualId TEXT REFERENCES manuals (id) ON DELETE SET NULL,
    pageNumber INTEGER,
    quote TEXT,
    boxJson TEXT
  );
  CREATE INDEX remindersByProduct ON reminders (productId);
  CREATE INDEX remindersByManual ON reminders (manualId);
  CREATE UNIQUE INDEX warrantyReminderByProduct ON reminders (productId) WHERE kind = 'warranty';

  CREATE TABLE taskCompletions (
    reminderId TEXT NOT NULL REFERENCES reminders (id) ON DELETE CASCADE,
    completionDate TEXT NOT NULL,
    PRIMARY KEY (reminderId, completionDate)
  );

  CREATE TABLE upkeepSuggestions (
    manualId TEXT NOT NULL REFERENCES manuals (id) ON DELETE CASCADE,
    suggestionKey TEXT NOT NULL,
    title TEXT NOT NULL,
    intervalDays INTEGER NOT NULL,
    quote TEXT NOT NULL,
    pageNumber INTEGER NOT NULL,
    boxJson TEXT NOT NULL,
    PRIMARY KEY (manualId, suggestionKey)
  );

  -- The suggestions that the user added or dismissed. Indexing replaces upkeepSuggestions, never these.
  CREATE TABLE resolvedSuggestions (
    productId TEXT NOT NULL REFERENCES products (id) ON DELETE CASCADE,
    suggestionKey TEXT NOT NULL,
    PRIMARY KEY (productId, suggestionKey)
  );
`;
