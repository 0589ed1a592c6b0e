export const SYNC_MIGRATION = `
-- Each record of a trip as this phone last saw it on the server: JSON null after a deletion, and NULL when only its
-- version is known. The rows outlive the trip's link, so that edits of an unshared copy can be merged later.
CREATE TABLE trip_record_bases (
  trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
  record_kind TEXT NOT NULL CHECK (record_kind IN ('details', 'member', 'expense')),
  record_id TEXT NOT NULL,
  version INTEGER NOT NULL,
  record TEXT CHECK (record IS NULL OR json_valid(record)),
  PRIMARY KEY (trip_id, record_kind, record_id)
) STRICT;
CREATE INDEX trip_record_bases_by_version ON trip_record_bases (trip_id, version);

INSERT INTO trip_record_bases (trip_id, record_kind, record_id, version)
SELECT trip_id, record_kind, record_id, version FROM trip_links JOIN (
  SELECT trip_id, record_kind, record_id FROM trip_changes
  UNION SELECT id, 'details', id FROM trips
  UNION SELECT trip_id, 'member', id FROM trip_members
  UNION SELECT trip_id, 'expense', id FROM expenses
) USING (trip_id);
-- The next download fills in the records.
UPDATE trip_links SET version = 0;

ALTER TABLE trip_changes DROP COLUMN change_id;
ALTER TABLE trip_changes DROP COLUMN is_insert_only;
ALTER TABLE trip_changes ADD COLUMN upload TEXT CHECK (upload IS NULL OR json_valid(upload));
ALTER TABLE trip_changes ADD COLUMN rejection_code TEXT;

-- An edit that was not applied. It is the difference between base_record and own_record.
CREATE TABLE trip_conflicts (
  id TEXT PRIMARY KEY,
  trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
  record_kind TEXT NOT NULL CHECK (record_kind IN ('details', 'member', 'expense')),
  record_id TEXT NOT NULL,
  base_record TEXT NOT NULL CHECK (json_valid(base_record)),
  own_record TEXT NOT NULL CHECK (json_valid(own_record))
) STRICT;
CREATE INDEX trip_conflicts_by_trip ON trip_conflicts (trip_id);

-- The shared trips that were left or deleted on this phone. A row stays, because a restored server can list the trip again.
CREATE TABLE trip_tombstones (id TEXT PRIMARY KEY, joined_at INTEGER) STRICT, WITHOUT ROWID;

-- The IDs of the records that have a post. One whose record no longer exists is a withdrawal that waits for the server.
CREATE TABLE shared_subjects (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

-- The server's sequence number and the ID of the last downloaded message. messages.sequence now counts on this phone,
-- because a restored server issues its numbers again.
ALTER TABLE chat_threads ADD COLUMN cursor_sequence INTEGER NOT NULL DEFAULT 0;
ALTER TABLE chat_threads ADD COLUMN cursor_message_id TEXT;
ALTER TABLE chat_threads ADD COLUMN notified_sequence INTEGER NOT NULL DEFAULT 0;
UPDATE chat_threads SET cursor_sequence = latest.sequence, cursor_message_id = latest.id, notified_sequence = latest.sequence
FROM (SELECT thread_id, id, max(sequence) AS sequence FROM messages GROUP BY thread_id) AS latest
WHERE latest.thread_id = chat_threads.id;
CREATE INDEX messages_by_id ON messages (id);

ALTER TABLE account ADD COLUMN identity_hash TEXT NOT NULL DEFAULT '';
ALTER TABLE friends ADD COLUMN code_suffix TEXT NOT NULL DEFAULT '';
`
