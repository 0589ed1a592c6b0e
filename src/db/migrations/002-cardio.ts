export const CARDIO_MIGRATION = `
CREATE TABLE cardio_sessions (
  id TEXT PRIMARY KEY,
  started_at INTEGER NOT NULL,
  ended_at INTEGER CHECK (ended_at >= started_at),
  resumed_at INTEGER CHECK (resumed_at IS NULL OR ended_at IS NULL),
  segments TEXT NOT NULL CHECK (json_array_length(segments) > 0),
  note TEXT NOT NULL
) STRICT;
CREATE INDEX cardio_sessions_by_start ON cardio_sessions (started_at, id);
CREATE UNIQUE INDEX cardio_sessions_single_active ON cardio_sessions ((ended_at IS NULL)) WHERE ended_at IS NULL;
`
