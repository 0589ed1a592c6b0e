export const SETTINGS_MIGRATION = `
-- Identifies imported workouts independently of later edits and of the phone's time zone.
CREATE TABLE workout_imports (
  import_key TEXT PRIMARY KEY,
  workout_id TEXT UNIQUE REFERENCES workout_sessions ON DELETE CASCADE,
  cardio_session_id TEXT UNIQUE REFERENCES cardio_sessions ON DELETE CASCADE,
  CHECK ((workout_id IS NULL) <> (cardio_session_id IS NULL))
) STRICT;

-- Written by a restore's transaction, and deleted once its settings and files are in place too.
CREATE TABLE pending_restore (id INTEGER PRIMARY KEY CHECK (id = 1), settings TEXT NOT NULL) STRICT;
`
