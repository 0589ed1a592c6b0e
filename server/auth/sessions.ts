import type { SqlExecutor } from '../database'
import { hash, randomBytes } from 'node:crypto'
import { findRow } from '../database'
import { RequestError } from '../errors'

export interface Session {
  userId: string
  tokenHash: string
}

const TOKEN_BYTE_COUNT = 32
const MAX_IDLE_INTERVAL = '180 days'

/** Returns the new token. Only its hash is stored. */
export async function insertSession(executor: SqlExecutor, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url')
  await executor.query(
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, now() + $3::interval)',
    [hash('sha256', token), userId, MAX_IDLE_INTERVAL],
  )
  return token
}

/** Returns the session of `token` and extends it, with at most one write a day. */
export async function authenticateToken(executor: SqlExecutor, token: unknown): Promise<Session> {
  if (typeof token !== 'string')
    throw new RequestError('unauthorized', 'The session token is missing')
  const tokenHash = hash('sha256', token)
  const session = await findRow<Session>(
    executor,
    `WITH renewal AS (
       UPDATE sessions SET expires_at = now() + $2::interval
       WHERE token_hash = $1 AND expires_at > now() AND expires_at < now() + $2::interval - interval '1 day'
     )
     SELECT user_id AS "userId", token_hash AS "tokenHash" FROM sessions WHERE token_hash = $1 AND expires_at > now()`,
    [tokenHash, MAX_IDLE_INTERVAL],
  )
  if (session)
    return session
  const tombstone = await findRow(executor, 'SELECT FROM deleted_account_sessions WHERE token_hash = $1', [tokenHash])
  throw new RequestError('unauthorized', 'The session token is revoked or expired', { isAccountDeleted: tombstone !== null })
}

export async function insertSessionTombstones(executor: SqlExecutor, userId: string) {
  await executor.query(
    'INSERT INTO deleted_account_sessions SELECT token_hash, expires_at FROM sessions WHERE user_id = $1 ON CONFLICT DO NOTHING',
    [userId],
  )
}

export async function deleteSession(executor: SqlExecutor, tokenHash: string) {
  await executor.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash])
}
