export const FOCUS_MIGRATION = `
CREATE TABLE app_groups (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  restriction TEXT NOT NULL CHECK (json_valid(restriction)),
  pending_change TEXT CHECK (pending_change IS NULL OR json_valid(pending_change)),
  unlocked_until INTEGER,
  ignored_until INTEGER,
  first_unjudged_date TEXT NOT NULL,
  -- Both streaks are derived from the results in usage_days before first_unjudged_date.
  streak INTEGER NOT NULL CHECK (streak >= 0),
  best_streak INTEGER NOT NULL CHECK (best_streak >= streak)
) STRICT;

CREATE TABLE usage_days (
  group_id TEXT NOT NULL REFERENCES app_groups ON DELETE CASCADE,
  date TEXT NOT NULL,
  opens INTEGER NOT NULL CHECK (opens >= 0),
  minutes REAL NOT NULL CHECK (minutes >= 0),
  result TEXT CHECK (result IN ('passed', 'failed', 'unenforced')),
  PRIMARY KEY (group_id, date)
) STRICT, WITHOUT ROWID;

CREATE TABLE focus_challenge (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  group_id TEXT NOT NULL REFERENCES app_groups ON DELETE CASCADE,
  start_date TEXT NOT NULL
) STRICT;
`
