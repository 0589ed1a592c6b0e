// last_date is the last date that any occurrence can cover. Its index keeps past events out of range queries.
export const AGENDA_MIGRATION = `
CREATE TABLE events (
  id TEXT PRIMARY KEY,
  series_id TEXT REFERENCES events ON DELETE CASCADE,
  title TEXT NOT NULL,
  note TEXT NOT NULL,
  color TEXT NOT NULL,
  is_all_day INTEGER NOT NULL,
  start_date TEXT NOT NULL,
  start_minute INTEGER NOT NULL CHECK (start_minute BETWEEN 0 AND 1439),
  end_date TEXT NOT NULL CHECK (end_date >= start_date),
  end_minute INTEGER NOT NULL CHECK (end_minute BETWEEN 0 AND 1439),
  frequency TEXT CHECK (frequency IN ('daily', 'weekly', 'monthly', 'yearly')),
  until_date TEXT,
  excluded_dates TEXT NOT NULL,
  reminder_lead_min INTEGER,
  last_date TEXT NOT NULL
) STRICT;
CREATE INDEX events_by_last_date ON events (last_date, start_date);
CREATE INDEX events_by_series ON events (series_id) WHERE series_id IS NOT NULL;
`
