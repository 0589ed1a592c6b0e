export const WATCH_MIGRATION = `
-- The IDs of the commands that the phone has processed, in rowid order.
CREATE TABLE watch_receipts (command_id TEXT PRIMARY KEY) STRICT;
`
