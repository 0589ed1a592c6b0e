-- A version is the time of its change in microseconds, so a restored database does not issue a lost version again.
ALTER TABLE trips ALTER version TYPE bigint, ADD details_version bigint NOT NULL DEFAULT 0;
ALTER TABLE trip_members ADD version bigint NOT NULL DEFAULT 0;
ALTER TABLE trip_expenses ALTER version TYPE bigint;
ALTER TABLE applied_trip_changes ADD version bigint NOT NULL DEFAULT 0;
UPDATE trips SET details_version = version;
UPDATE trip_members SET version = trips.version FROM trips WHERE trips.id = trip_id;

-- Every version that a trip has had. A phone that knows another one has seen changes that a restore has lost.
CREATE TABLE trip_versions (
  trip_id uuid REFERENCES trips ON DELETE CASCADE,
  version bigint,
  PRIMARY KEY (trip_id, version)
);
INSERT INTO trip_versions SELECT id, generate_series(1, version) FROM trips;

-- Tombstones, by which a phone distinguishes a trip or thread that has ended from one that a restore has lost.
CREATE TABLE left_trips (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  trip_id uuid,
  PRIMARY KEY (user_id, trip_id)
);
CREATE TABLE deleted_threads (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  thread_id uuid,
  PRIMARY KEY (user_id, thread_id)
);

-- The sessions of deleted accounts, by which a phone distinguishes a completed deletion from an expired session.
CREATE TABLE deleted_account_sessions (token_hash text PRIMARY KEY, expires_at timestamptz NOT NULL);

-- Two rows per ended friendship. friend_name is the name at that time, because later names are private.
CREATE TABLE former_friendships (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  friend_id uuid NOT NULL,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  friend_name text NOT NULL,
  PRIMARY KEY (user_id, friend_id)
);
CREATE INDEX ON former_friendships (thread_id);
INSERT INTO former_friendships (user_id, friend_id, thread_id, friend_name)
SELECT user_id, friend_id, threads.id, display_name
FROM threads
CROSS JOIN LATERAL (VALUES (first_user_id, second_user_id), (second_user_id, first_user_id)) AS pair (user_id, friend_id)
JOIN users ON users.id = friend_id
WHERE NOT EXISTS (SELECT FROM friendships WHERE thread_id = threads.id);

-- The threads whose messages and voice notes user_id can download.
CREATE VIEW readable_threads AS
SELECT user_id, thread_id, friend_id, display_name AS friend_name, true AS is_open
FROM friendships JOIN users ON users.id = friend_id
UNION ALL
SELECT user_id, thread_id, friend_id, friend_name, false
FROM former_friendships WHERE NOT EXISTS (SELECT FROM blocks WHERE blocker_id = user_id AND blocked_id = friend_id);

-- The blocker's name at the time of the block, which is the last one that the blocked user sees.
ALTER TABLE blocks ADD blocker_name text;
UPDATE blocks SET blocker_name = display_name FROM users WHERE users.id = blocker_id;
ALTER TABLE blocks ALTER blocker_name SET NOT NULL;

-- A report outlives both accounts, without a reference to a deleted one.
ALTER TABLE reports
  ALTER reporter_id DROP NOT NULL,
  ALTER reported_id DROP NOT NULL,
  DROP CONSTRAINT reports_reporter_id_fkey,
  DROP CONSTRAINT reports_reported_id_fkey,
  ADD FOREIGN KEY (reporter_id) REFERENCES users ON DELETE SET NULL,
  ADD FOREIGN KEY (reported_id) REFERENCES users ON DELETE SET NULL;

-- Counted for the quota of repeated requests.
CREATE TABLE sent_friend_requests (
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sent_friend_requests (sender_id, recipient_id);
CREATE INDEX ON sent_friend_requests (recipient_id);

ALTER TABLE shares
  ADD subject_id text,
  ADD payload_byte_count integer NOT NULL GENERATED ALWAYS AS (octet_length(payload::text)) STORED;
