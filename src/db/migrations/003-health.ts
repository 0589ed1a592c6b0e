export const HEALTH_MIGRATION = `
CREATE TABLE health_records (
  -- A gym or cardio workout. A pending row outlives its workout, until the store's copy is deleted too.
  workout_id TEXT PRIMARY KEY,
  sync_state TEXT NOT NULL DEFAULT 'skipped' CHECK (sync_state IN ('pending', 'synced', 'skipped')),
  writer TEXT NOT NULL DEFAULT 'phone' CHECK (writer IN ('phone', 'watch')),
  version INTEGER NOT NULL DEFAULT 0,
  avg_heart_rate_bpm INTEGER CHECK (avg_heart_rate_bpm > 0),
  active_kcal INTEGER CHECK (active_kcal > 0)
) STRICT, WITHOUT ROWID;
CREATE INDEX health_records_pending ON health_records (sync_state) WHERE sync_state = 'pending';
`
