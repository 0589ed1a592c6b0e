CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL,
  display_name text NOT NULL,
  friend_code text NOT NULL UNIQUE CHECK (length(friend_code) = 8),
  provider_refresh_token text,
  UNIQUE (provider, subject)
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE friend_requests (
  sender_id uuid REFERENCES users ON DELETE CASCADE,
  recipient_id uuid REFERENCES users ON DELETE CASCADE CHECK (recipient_id <> sender_id),
  PRIMARY KEY (sender_id, recipient_id)
);
CREATE INDEX ON friend_requests (recipient_id);

-- A thread outlives a friendship, and opens again when the two become friends again.
CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  first_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  second_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (first_user_id < second_user_id),
  last_sequence integer NOT NULL DEFAULT 0,
  UNIQUE (first_user_id, second_user_id)
);
CREATE INDEX ON threads (second_user_id);

-- Two rows per friendship, one in each direction.
CREATE TABLE friendships (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  friend_id uuid REFERENCES users ON DELETE CASCADE,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  PRIMARY KEY (user_id, friend_id),
  UNIQUE (thread_id, user_id)
);
CREATE INDEX ON friendships (friend_id);

CREATE TABLE blocks (
  blocker_id uuid REFERENCES users ON DELETE CASCADE,
  blocked_id uuid REFERENCES users ON DELETE CASCADE CHECK (blocked_id <> blocker_id),
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE TABLE reports (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reported_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL,
  details text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (reported_id);

CREATE TABLE nearby_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON nearby_tokens (user_id);

CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('audio', 'photo')),
  bytes bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
-- AAC and JPEG are already compressed.
ALTER TABLE media ALTER bytes SET STORAGE EXTERNAL;
CREATE INDEX ON media (owner_id, created_at);

-- sender_id is one of the thread's users, so deleting the sender deletes the thread and its messages.
CREATE TABLE messages (
  thread_id uuid REFERENCES threads ON DELETE CASCADE,
  sequence integer,
  sender_id uuid NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('text', 'voice')),
  body text,
  audio_id uuid REFERENCES media ON DELETE CASCADE,
  duration_sec integer,
  sent_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (thread_id, sequence),
  UNIQUE (sender_id, id)
);
CREATE INDEX ON messages (audio_id) WHERE audio_id IS NOT NULL;

CREATE TABLE shares (
  id uuid PRIMARY KEY,
  position integer NOT NULL GENERATED ALWAYS AS IDENTITY UNIQUE,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  payload jsonb NOT NULL,
  allow_save boolean NOT NULL,
  shared_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON shares (owner_id, position);

-- The foreign key to friendships ends a recipient's access together with the friendship.
CREATE TABLE share_recipients (
  recipient_id uuid,
  share_position integer REFERENCES shares (position) ON DELETE CASCADE,
  owner_id uuid NOT NULL,
  PRIMARY KEY (recipient_id, share_position),
  FOREIGN KEY (owner_id, recipient_id) REFERENCES friendships ON DELETE CASCADE
);
CREATE INDEX ON share_recipients (share_position);
CREATE INDEX ON share_recipients (owner_id, recipient_id);

CREATE TABLE share_photos (
  media_id uuid PRIMARY KEY REFERENCES media ON DELETE CASCADE,
  share_position integer NOT NULL REFERENCES shares (position) ON DELETE CASCADE,
  sort_index integer NOT NULL
);
CREATE INDEX ON share_photos (share_position);

-- version increases with every change to the trip, its members, links or expenses.
CREATE TABLE trips (
  id uuid PRIMARY KEY,
  details jsonb NOT NULL,
  version integer NOT NULL DEFAULT 1
);

CREATE TABLE trip_members (
  trip_id uuid REFERENCES trips ON DELETE CASCADE,
  id uuid,
  name text NOT NULL,
  is_removed boolean NOT NULL,
  PRIMARY KEY (trip_id, id)
);

CREATE TABLE trip_links (
  trip_id uuid,
  member_id uuid,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- NULL until the invitation is accepted.
  joined_at timestamptz,
  PRIMARY KEY (trip_id, member_id),
  UNIQUE (user_id, trip_id),
  FOREIGN KEY (trip_id, member_id) REFERENCES trip_members ON DELETE CASCADE
);

CREATE TABLE trip_expenses (
  trip_id uuid REFERENCES trips ON DELETE CASCADE,
  id uuid,
  -- NULL after deletion.
  expense jsonb,
  version integer NOT NULL,
  PRIMARY KEY (trip_id, id)
);
CREATE INDEX ON trip_expenses (trip_id, version);

CREATE TABLE applied_trip_changes (
  trip_id uuid REFERENCES trips ON DELETE CASCADE,
  change_id uuid,
  PRIMARY KEY (trip_id, change_id)
);

-- @socket.io/postgres-adapter passes packets above 8,000 bytes through this table.
CREATE TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);
