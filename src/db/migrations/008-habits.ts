// habit_logs has one row per completion, or per relapse of an anti-habit, so that a linked row can cascade alone.
// habit_checkpoints caches the totals of older logs. Its linked_count reveals a log that a cascade has deleted.
export const HABITS_MIGRATION = `
CREATE TABLE habits (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('habit', 'anti')),
  period TEXT NOT NULL CHECK (period IN ('daily', 'weekly', 'monthly')),
  target_count INTEGER NOT NULL CHECK (target_count > 0),
  weekdays TEXT,
  start_date TEXT NOT NULL,
  color TEXT NOT NULL,
  reminder_minute INTEGER CHECK (reminder_minute BETWEEN 0 AND 1439),
  linked_activity TEXT CHECK (linked_activity IN ('workout', 'study')),
  is_archived INTEGER NOT NULL,
  sort_index INTEGER
) STRICT;

CREATE TABLE habit_logs (
  habit_id TEXT NOT NULL REFERENCES habits ON DELETE CASCADE,
  date TEXT NOT NULL,
  workout_id TEXT REFERENCES workout_sessions ON DELETE CASCADE,
  study_session_id TEXT REFERENCES study_sessions ON DELETE CASCADE
) STRICT;
CREATE INDEX habit_logs_by_date ON habit_logs (habit_id, date);
CREATE UNIQUE INDEX habit_logs_by_workout ON habit_logs (workout_id, habit_id) WHERE workout_id IS NOT NULL;
CREATE UNIQUE INDEX habit_logs_by_study ON habit_logs (study_session_id, habit_id) WHERE study_session_id IS NOT NULL;
CREATE INDEX habit_logs_linked_by_date ON habit_logs (habit_id, date) WHERE coalesce(workout_id, study_session_id) IS NOT NULL;

CREATE TABLE habit_checkpoints (
  habit_id TEXT PRIMARY KEY REFERENCES habits ON DELETE CASCADE,
  rule_key TEXT NOT NULL,
  date TEXT NOT NULL,
  streak INTEGER NOT NULL,
  best_streak INTEGER NOT NULL,
  met_count INTEGER NOT NULL,
  scheduled_count INTEGER NOT NULL,
  total_count INTEGER NOT NULL,
  linked_count INTEGER NOT NULL
) STRICT;
`
