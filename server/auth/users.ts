import type { Profile, ProviderName } from '@contracts/auth'
import type { SqlExecutor } from '../database'
import { randomInt } from 'node:crypto'
import { FRIEND_CODE_ALPHABET, FRIEND_CODE_LENGTH } from '@contracts/friends'
import { findRow, isConstraintViolation, listValues } from '../database'
import { RequestError } from '../errors'

interface Identity {
  provider: ProviderName
  subject: string
  displayName: string
  refreshToken: string | null
}

const PROFILE_COLUMNS = `id AS "userId", display_name AS "displayName", friend_code AS "friendCode",
  encode(sha256(convert_to(provider || ':' || subject, 'UTF8')), 'hex') AS "identityHash"`

function generateFriendCode(): string {
  return Array.from({ length: FRIEND_CODE_LENGTH }, () => FRIEND_CODE_ALPHABET[randomInt(FRIEND_CODE_ALPHABET.length)]).join('')
}

async function queryProfile(executor: SqlExecutor, sql: string, params: unknown[]): Promise<Profile> {
  const profile = await findRow<Profile>(executor, sql, params)
  if (!profile)
    throw new RequestError('unauthorized', 'The account was deleted')
  return profile
}

/** Creates the user on the first sign-in. A later one keeps the display name and the friend code. */
export async function upsertUser(executor: SqlExecutor, identity: Identity): Promise<Profile> {
  try {
    return await queryProfile(
      executor,
      `INSERT INTO users (provider, subject, display_name, provider_refresh_token, friend_code) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (provider, subject) DO UPDATE SET provider_refresh_token = coalesce($4, users.provider_refresh_token)
       RETURNING ${PROFILE_COLUMNS}`,
      [identity.provider, identity.subject, identity.displayName, identity.refreshToken, generateFriendCode()],
    )
  }
  catch (error) {
    // The generated friend code belongs to another user.
    if (isConstraintViolation(error, 'users_friend_code_key'))
      return upsertUser(executor, identity)
    throw error
  }
}

export function getProfile(executor: SqlExecutor, userId: string) {
  return queryProfile(executor, `SELECT ${PROFILE_COLUMNS} FROM users WHERE id = $1`, [userId])
}

export function updateDisplayName(executor: SqlExecutor, userId: string, displayName: string) {
  return queryProfile(
    executor,
    `UPDATE users SET display_name = $2 WHERE id = $1 RETURNING ${PROFILE_COLUMNS}`,
    [userId, displayName],
  )
}

/** Returns the IDs that exist. Locking in ID order keeps two opposite calls from deadlocking. */
export function lockUsers(transaction: SqlExecutor, userIds: readonly string[]) {
  return listValues(transaction, 'SELECT id FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [userIds])
}

/** Foreign keys delete everything that the user owns. */
export function deleteUser(executor: SqlExecutor, userId: string) {
  return findRow<Pick<Identity, 'provider' | 'refreshToken'>>(
    executor,
    'DELETE FROM users WHERE id = $1 RETURNING provider, provider_refresh_token AS "refreshToken"',
    [userId],
  )
}
