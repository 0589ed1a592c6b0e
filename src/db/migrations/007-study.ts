export const STUDY_MIGRATION = `
CREATE TABLE study_sessions (
  id TEXT PRIMARY KEY,
  subject_id TEXT REFERENCES subjects ON DELETE SET NULL,
  focus_min INTEGER NOT NULL CHECK (focus_min > 0),
  break_min INTEGER NOT NULL CHECK (break_min > 0),
  round_count INTEGER NOT NULL CHECK (round_count > 0),
  block_group_ids TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('running', 'paused', 'done', 'cancelled')),
  started_at INTEGER NOT NULL,
  checkpoint_at INTEGER NOT NULL,
  position_ms INTEGER NOT NULL,
  focus_ms INTEGER NOT NULL CHECK (focus_ms BETWEEN 0 AND position_ms)
) STRICT;
CREATE INDEX study_sessions_by_start ON study_sessions (started_at);
CREATE UNIQUE INDEX study_sessions_single_active ON study_sessions ((TRUE)) WHERE state IN ('running', 'paused');
`
