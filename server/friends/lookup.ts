import type { User } from '@contracts/friends'
import type { SqlExecutor } from '../database'
import { randomBytes } from 'node:crypto'
import { NEARBY_TOKEN_LIFETIME_SEC } from '@contracts/friends'
import { findRow } from '../database'
import { RequestError } from '../errors'

const NEARBY_TOKEN_BYTE_COUNT = 8

/** A user who has blocked `viewerId` is treated as nonexistent. `condition` reads `value` as $2. */
async function getVisibleUser(executor: SqlExecutor, viewerId: string, condition: string, value: string): Promise<User> {
  const user = await findRow<User>(
    executor,
    `SELECT id AS "userId", display_name AS "displayName" FROM users
     WHERE ${condition} AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = users.id AND blocked_id = $1)`,
    [viewerId, value],
  )
  if (!user)
    throw new RequestError('not_found', 'No user matches the lookup')
  return user
}

export function getUserByCode(executor: SqlExecutor, viewerId: string, code: string) {
  return getVisibleUser(executor, viewerId, 'friend_code = $2', code)
}

export function getUserByNearbyToken(executor: SqlExecutor, viewerId: string, token: string) {
  const condition = 'id = (SELECT user_id FROM nearby_tokens WHERE token = $2 AND expires_at > now())'
  return getVisibleUser(executor, viewerId, condition, token)
}

export async function insertNearbyToken(executor: SqlExecutor, userId: string) {
  const token = randomBytes(NEARBY_TOKEN_BYTE_COUNT).toString('hex')
  await executor.query(
    'INSERT INTO nearby_tokens (token, user_id, expires_at) VALUES ($1, $2, now() + make_interval(secs => $3))',
    [token, userId, NEARBY_TOKEN_LIFETIME_SEC],
  )
  return { token }
}
