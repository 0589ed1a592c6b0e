import type { Profile } from '@contracts/auth'
import type { SqlExecutor } from '@/db/database'
import { upsertRows } from '@/db/rows'

/** The tables whose rows belong to the signed-in account rather than to the phone's owner. No backup holds them. */
export const ACCOUNT_TABLE_NAMES = [
  'account',
  'friends',
  'messages',
  'outbox_messages',
  'chat_threads',
  'shares',
  'shared_subjects',
  'trip_invitations',
  'trip_tombstones',
  'trip_changes',
  'trip_links',
]

export function findProfile(executor: SqlExecutor) {
  return executor.findRow<Profile>(
    `SELECT user_id AS userId, display_name AS displayName, friend_code AS friendCode, identity_hash AS identityHash
     FROM account`,
  )
}

export function upsertProfile(executor: SqlExecutor, profile: Profile) {
  return upsertRows(executor, 'account', [{ id: 1, ...profile }])
}

/** Trips stay, with name-only members. */
export async function deleteAccountRows(transaction: SqlExecutor) {
  for (const tableName of ACCOUNT_TABLE_NAMES)
    await transaction.runStatement(`DELETE FROM ${tableName}`)
}
