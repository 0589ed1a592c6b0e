export const SOCIAL_MIGRATION = `
-- The account that the rows of the other tables here belong to.
CREATE TABLE account (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  user_id TEXT NOT NULL,
  display_name TEXT NOT NULL,
  friend_code TEXT NOT NULL
) STRICT;

CREATE TABLE friends (
  user_id TEXT PRIMARY KEY,
  display_name TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('incoming', 'outgoing', 'accepted', 'blocked'))
) STRICT, WITHOUT ROWID;

CREATE TABLE chat_threads (
  id TEXT PRIMARY KEY,
  friend_id TEXT NOT NULL,
  friend_name TEXT NOT NULL,
  is_open INTEGER NOT NULL CHECK (is_open IN (0, 1)),
  read_sequence INTEGER NOT NULL DEFAULT 0,
  draft TEXT NOT NULL DEFAULT ''
) STRICT, WITHOUT ROWID;

-- A thread's sequence numbers have no gaps, so the highest one is the cursor for catching up.
CREATE TABLE messages (
  thread_id TEXT NOT NULL REFERENCES chat_threads ON DELETE CASCADE,
  sequence INTEGER NOT NULL,
  id TEXT NOT NULL,
  is_own INTEGER NOT NULL CHECK (is_own IN (0, 1)),
  kind TEXT NOT NULL CHECK (kind IN ('text', 'voice')),
  body TEXT,
  audio_ref TEXT,
  duration_sec INTEGER,
  sent_at INTEGER NOT NULL,
  PRIMARY KEY (thread_id, sequence)
) STRICT, WITHOUT ROWID;

-- A row stays until the server's copy, which has the sequence number, is stored in messages.
CREATE TABLE outbox_messages (
  position INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  thread_id TEXT NOT NULL REFERENCES chat_threads ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('text', 'voice')),
  body TEXT,
  audio_ref TEXT,
  duration_sec INTEGER,
  sent_at INTEGER NOT NULL,
  state TEXT NOT NULL DEFAULT 'sending' CHECK (state IN ('sending', 'sent', 'failed')),
  failure_count INTEGER NOT NULL DEFAULT 0
) STRICT;

-- The newest shares of each list, without gaps.
CREATE TABLE shares (
  position INTEGER PRIMARY KEY,
  list_name TEXT NOT NULL CHECK (list_name IN ('received', 'own')),
  share TEXT NOT NULL CHECK (json_valid(share))
) STRICT;

CREATE TABLE trip_invitations (invitation TEXT NOT NULL CHECK (json_valid(invitation))) STRICT;
`
