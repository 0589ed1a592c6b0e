/** Deletes each checkpoint that covers a changed row of `tableName`. A trigger also runs for a cascading deletion. */
function buildCheckpointTriggers(tableName: string, buildCondition: (rowName: 'old' | 'new') => string): string {
  const buildDelete = (rowName: 'old' | 'new') => `DELETE FROM habit_checkpoints WHERE ${buildCondition(rowName)};`
  return `
CREATE TRIGGER ${tableName}_after_insert AFTER INSERT ON ${tableName} BEGIN ${buildDelete('new')} END;
CREATE TRIGGER ${tableName}_after_update AFTER UPDATE ON ${tableName} BEGIN ${buildDelete('old')} ${buildDelete('new')} END;
CREATE TRIGGER ${tableName}_after_delete AFTER DELETE ON ${tableName} BEGIN ${buildDelete('old')} END;`
}

// past_rules is a JSON array of replaced rules, oldest first. The skip of a habit that is still archived ends on 9999-12-31.
// Release 1.0.0 stored no archive date, so the day after the last log is used.
const HABITS_SCRIPT = `
CREATE TABLE new_habits (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('habit', 'anti')),
  period TEXT NOT NULL CHECK (period IN ('daily', 'weekly', 'monthly')),
  target_count REAL NOT NULL CHECK (target_count > 0),
  weekdays TEXT,
  past_rules TEXT NOT NULL,
  unit TEXT NOT NULL,
  step REAL NOT NULL CHECK (step > 0),
  start_date TEXT NOT NULL,
  color TEXT NOT NULL,
  icon TEXT,
  reminder_minutes TEXT NOT NULL,
  linked_activity TEXT CHECK (linked_activity IN ('workout', 'cardio', 'study')),
  is_archived INTEGER NOT NULL,
  sort_index INTEGER
) STRICT;
INSERT INTO new_habits
  SELECT id, name, kind, period, target_count, weekdays, '[]', '', 1, start_date, color, NULL,
    iif(reminder_minute IS NULL, '[]', json_array(reminder_minute)), linked_activity, is_archived, sort_index
  FROM habits ORDER BY rowid;
DROP TABLE habits;
ALTER TABLE new_habits RENAME TO habits;

ALTER TABLE habit_logs ADD COLUMN amount REAL NOT NULL DEFAULT 1 CHECK (amount > 0);
ALTER TABLE habit_logs ADD COLUMN cardio_session_id TEXT REFERENCES cardio_sessions ON DELETE CASCADE;
DROP INDEX habit_logs_linked_by_date;
DROP INDEX habit_logs_by_date;
CREATE INDEX habit_logs_by_date ON habit_logs (habit_id, date, amount);
CREATE UNIQUE INDEX habit_logs_by_cardio ON habit_logs (cardio_session_id, habit_id) WHERE cardio_session_id IS NOT NULL;

CREATE TABLE habit_skips (
  habit_id TEXT NOT NULL REFERENCES habits ON DELETE CASCADE,
  reason TEXT NOT NULL CHECK (reason IN ('skip', 'archive')),
  start_date TEXT NOT NULL,
  end_date TEXT NOT NULL CHECK (end_date >= start_date)
) STRICT;
CREATE INDEX habit_skips_by_end ON habit_skips (habit_id, end_date);
INSERT INTO habit_skips
  SELECT id, 'archive', coalesce((SELECT date(max(date), '+1 day') FROM habit_logs WHERE habit_id = habits.id), start_date),
    '9999-12-31'
  FROM habits WHERE is_archived;

CREATE TABLE habit_pauses (
  id TEXT PRIMARY KEY,
  start_date TEXT NOT NULL,
  end_date TEXT NOT NULL CHECK (end_date >= start_date)
) STRICT;
CREATE INDEX habit_pauses_by_end ON habit_pauses (end_date);

CREATE TABLE habit_notes (
  habit_id TEXT NOT NULL REFERENCES habits ON DELETE CASCADE,
  date TEXT NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (habit_id, date)
) STRICT;

DROP TABLE habit_checkpoints;
CREATE TABLE habit_checkpoints (
  habit_id TEXT PRIMARY KEY REFERENCES habits ON DELETE CASCADE,
  week_starts_on INTEGER NOT NULL,
  date TEXT NOT NULL,
  streak INTEGER NOT NULL,
  streak_period TEXT NOT NULL,
  best_streak INTEGER NOT NULL,
  best_streak_period TEXT NOT NULL,
  met_count INTEGER NOT NULL,
  scheduled_count INTEGER NOT NULL,
  total_count REAL NOT NULL
) STRICT;
CREATE TRIGGER habits_after_update AFTER UPDATE ON habits
  WHEN (old.period, old.target_count, old.weekdays, old.past_rules, old.start_date)
    IS NOT (new.period, new.target_count, new.weekdays, new.past_rules, new.start_date)
  BEGIN DELETE FROM habit_checkpoints WHERE habit_id = new.id; END;
${buildCheckpointTriggers('habit_logs', rowName => `habit_id = ${rowName}.habit_id AND date > ${rowName}.date`)}
${buildCheckpointTriggers('habit_skips', rowName => `habit_id = ${rowName}.habit_id AND date > ${rowName}.start_date`)}
${buildCheckpointTriggers('habit_pauses', rowName => `date > ${rowName}.start_date`)}
`

// goal_values holds the progress at the end of each date on which the user changed it.
const GOALS_SCRIPT = `
CREATE TABLE new_goals (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  start_value REAL NOT NULL CHECK (start_value >= 0),
  target REAL NOT NULL CHECK (target >= 0 AND target <> start_value),
  progress REAL NOT NULL CHECK (progress >= 0),
  unit TEXT NOT NULL,
  quick_add_amount REAL NOT NULL CHECK (quick_add_amount > 0),
  source TEXT,
  source_start_date TEXT CHECK ((source IS NULL) = (source_start_date IS NULL)),
  due_date TEXT,
  reminder_at INTEGER,
  reminder_frequency TEXT
) STRICT;
INSERT INTO new_goals
  SELECT id, title, 0, target, progress, unit, quick_add_amount, NULL, NULL, due_date, reminder_at, reminder_frequency
  FROM goals ORDER BY rowid;
DROP TABLE goals;
ALTER TABLE new_goals RENAME TO goals;

CREATE TABLE goal_values (
  goal_id TEXT NOT NULL REFERENCES goals ON DELETE CASCADE,
  date TEXT NOT NULL,
  value REAL NOT NULL,
  PRIMARY KEY (goal_id, date)
) STRICT;
`

// A tag without a name shows the default one in the user's language. A photo without an entry belongs to the new entry's draft.
const JOURNAL_SCRIPT = `
CREATE TABLE journal_tags (
  id TEXT PRIMARY KEY,
  name TEXT
) STRICT;
INSERT INTO journal_tags (id)
  VALUES ('family'), ('friends'), ('work'), ('study'), ('exercise'), ('outdoors'), ('rest'), ('goodSleep');

CREATE TABLE journal_entry_tags (
  entry_id TEXT NOT NULL REFERENCES journal_entries ON DELETE CASCADE,
  tag_id TEXT NOT NULL REFERENCES journal_tags ON DELETE CASCADE,
  PRIMARY KEY (entry_id, tag_id)
) STRICT;
CREATE INDEX journal_entry_tags_by_tag ON journal_entry_tags (tag_id);

CREATE TABLE journal_photos (
  id TEXT PRIMARY KEY,
  entry_id TEXT REFERENCES journal_entries ON DELETE CASCADE,
  path TEXT NOT NULL
) STRICT;
CREATE INDEX journal_photos_by_entry ON journal_photos (entry_id);

ALTER TABLE journal_drafts ADD COLUMN tag_ids TEXT NOT NULL DEFAULT '[]';
`

export const HABIT_HISTORY_MIGRATION = HABITS_SCRIPT + GOALS_SCRIPT + JOURNAL_SCRIPT
