export const JOURNAL_MIGRATION = `
CREATE TABLE journal_entries (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  minute_of_day INTEGER NOT NULL CHECK (minute_of_day BETWEEN 0 AND 1439),
  mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
  search_text TEXT NOT NULL,
  text TEXT NOT NULL
) STRICT;
CREATE INDEX journal_entries_by_time ON journal_entries (date, minute_of_day);

CREATE TABLE journal_drafts (
  entry_id TEXT REFERENCES journal_entries ON DELETE CASCADE,
  date TEXT NOT NULL,
  minute_of_day INTEGER NOT NULL,
  mood INTEGER,
  text TEXT NOT NULL
) STRICT;
`
