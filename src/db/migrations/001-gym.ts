export const GYM_MIGRATION = `
CREATE TABLE exercises (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL,
  -- The keys of the name and of each alias, as "| key | key |".
  search_text TEXT NOT NULL,
  primary_muscles TEXT NOT NULL CHECK (json_valid(primary_muscles)),
  secondary_muscles TEXT NOT NULL CHECK (json_valid(secondary_muscles)),
  equipment TEXT NOT NULL,
  set_metric_kind TEXT NOT NULL CHECK (set_metric_kind IN ('weight-reps', 'bodyweight', 'assisted', 'duration')),
  -- The index in the catalogue, which lists common exercises first. NULL for a custom exercise.
  catalogue_index INTEGER,
  is_archived INTEGER NOT NULL DEFAULT 0 CHECK (is_archived IN (0, 1)),
  description TEXT NOT NULL
) STRICT;

CREATE TABLE exercise_words (word TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE exercise_catalogue (id INTEGER PRIMARY KEY CHECK (id = 1), version TEXT NOT NULL) STRICT;

CREATE TABLE routines (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL
) STRICT;

CREATE TABLE routine_items (
  routine_id TEXT NOT NULL REFERENCES routines ON DELETE CASCADE,
  sort_index INTEGER NOT NULL,
  exercise_id TEXT NOT NULL REFERENCES exercises,
  set_count INTEGER NOT NULL CHECK (set_count > 0),
  reps INTEGER NOT NULL CHECK (reps > 0),
  rest_sec INTEGER NOT NULL CHECK (rest_sec >= 0),
  superset_id TEXT,
  PRIMARY KEY (routine_id, sort_index)
) STRICT;
CREATE INDEX routine_items_by_exercise ON routine_items (exercise_id);

CREATE TABLE workout_sessions (
  id TEXT PRIMARY KEY,
  routine_id TEXT REFERENCES routines ON DELETE SET NULL,
  name TEXT NOT NULL,
  note TEXT NOT NULL DEFAULT '',
  state TEXT NOT NULL CHECK (state IN ('active', 'finished')),
  started_at INTEGER NOT NULL,
  ended_at INTEGER CHECK (ended_at >= started_at),
  rest_ends_at INTEGER,
  rest_set_id TEXT,
  CHECK ((state = 'active') = (ended_at IS NULL))
) STRICT;
CREATE INDEX workout_sessions_by_start ON workout_sessions (state, started_at, id);
CREATE UNIQUE INDEX workout_sessions_single_active ON workout_sessions (state) WHERE state = 'active';

CREATE TABLE workout_exercises (
  id TEXT PRIMARY KEY,
  session_id TEXT NOT NULL REFERENCES workout_sessions ON DELETE CASCADE,
  exercise_id TEXT NOT NULL REFERENCES exercises,
  sort_index INTEGER NOT NULL,
  rest_sec INTEGER NOT NULL CHECK (rest_sec >= 0),
  target_reps INTEGER CHECK (target_reps > 0),
  note TEXT NOT NULL DEFAULT '',
  superset_id TEXT
) STRICT;
CREATE INDEX workout_exercises_by_session ON workout_exercises (session_id, exercise_id);
CREATE INDEX workout_exercises_by_exercise ON workout_exercises (exercise_id);

CREATE TABLE set_entries (
  id TEXT PRIMARY KEY,
  workout_exercise_id TEXT NOT NULL REFERENCES workout_exercises ON DELETE CASCADE,
  sort_index INTEGER NOT NULL,
  set_type TEXT NOT NULL CHECK (set_type IN ('normal', 'warm-up', 'drop', 'failure')),
  weight_kg REAL CHECK (weight_kg >= 0),
  reps INTEGER CHECK (reps > 0),
  duration_sec INTEGER CHECK (duration_sec > 0),
  rpe REAL CHECK (rpe BETWEEN 1 AND 10),
  done_at INTEGER
) STRICT;
CREATE INDEX set_entries_by_workout_exercise ON set_entries (workout_exercise_id, sort_index);

CREATE TABLE workout_photos (
  id TEXT PRIMARY KEY,
  session_id TEXT NOT NULL REFERENCES workout_sessions ON DELETE CASCADE,
  path TEXT NOT NULL
) STRICT;
CREATE INDEX workout_photos_by_session ON workout_photos (session_id);

-- Derived from set_entries: one row per finished workout and exercise.
CREATE TABLE exercise_summaries (
  exercise_id TEXT NOT NULL REFERENCES exercises,
  started_at INTEGER NOT NULL,
  session_id TEXT NOT NULL REFERENCES workout_sessions ON DELETE CASCADE,
  sort_index INTEGER NOT NULL,
  set_count INTEGER NOT NULL,
  max_weight_kg REAL,
  best_set_kg REAL,
  volume_kg REAL,
  max_reps INTEGER,
  max_duration_sec INTEGER,
  PRIMARY KEY (exercise_id, started_at, session_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX exercise_summaries_by_session ON exercise_summaries (session_id, sort_index);

-- Derived from exercise_summaries.
CREATE TABLE personal_records (
  exercise_id TEXT NOT NULL REFERENCES exercises,
  kind TEXT NOT NULL CHECK (kind IN ('maxWeight', 'bestSet', 'bestSession', 'maxReps', 'volume', 'maxDuration')),
  value REAL NOT NULL,
  session_id TEXT NOT NULL REFERENCES workout_sessions ON DELETE CASCADE,
  achieved_at INTEGER NOT NULL,
  PRIMARY KEY (exercise_id, kind)
) STRICT, WITHOUT ROWID;
CREATE INDEX personal_records_by_session ON personal_records (session_id);
`
