// done_at stays NULL for an assignment that was completed before this migration, because its time is unknown.
export const ASSIGNMENT_COMPLETION_MIGRATION = `
ALTER TABLE assignments ADD COLUMN done_at INTEGER;
CREATE INDEX assignments_by_done_time ON assignments (done_at) WHERE done_at IS NOT NULL;
`
