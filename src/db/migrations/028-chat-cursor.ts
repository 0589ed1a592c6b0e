// A message that is uploaded again after a restore of the server can get its former sequence number, but not its time.
export const CHAT_CURSOR_MIGRATION = `
ALTER TABLE chat_threads ADD COLUMN cursor_sent_at INTEGER;
UPDATE chat_threads
SET cursor_sent_at = (SELECT sent_at FROM messages WHERE thread_id = chat_threads.id AND messages.id = cursor_message_id);
`
