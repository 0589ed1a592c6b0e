import type { Friend } from '@contracts/friends'
import type { SqlExecutor } from '@/db/database'
import { insertRows } from '@/db/rows'

/** Incoming requests first, then friends, outgoing requests and blocked users. */
export function listFriends(executor: SqlExecutor) {
  return executor.listRows<Friend & { id: string }>(
    `SELECT user_id AS id, user_id AS userId, display_name AS displayName, code_suffix AS codeSuffix, status FROM friends
     ORDER BY CASE status WHEN 'incoming' THEN 0 WHEN 'accepted' THEN 1 WHEN 'outgoing' THEN 2 ELSE 3 END,
       display_name COLLATE NOCASE`,
  )
}

export async function updateFriends(transaction: SqlExecutor, friends: readonly Friend[]) {
  await transaction.runStatement('DELETE FROM friends')
  await insertRows(transaction, 'friends', friends)
}
