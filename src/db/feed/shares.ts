import type { Share, ShareListName } from '@contracts/feed'
import type { SqlExecutor } from '@/db/database'
import { PAGE_SIZE } from '@/config/limits'
import { upsertRows } from '@/db/rows'

/** Newest first. */
export async function listSharePage(executor: SqlExecutor, listName: ShareListName, lastShare: Share | null): Promise<Share[]> {
  const rows = await executor.listRows<{ share: string }>(
    'SELECT share FROM shares WHERE list_name = ? AND position < ? ORDER BY position DESC LIMIT ?',
    [listName, lastShare?.position ?? Number.MAX_SAFE_INTEGER, PAGE_SIZE],
  )
  return rows.map(row => JSON.parse(row.share))
}

export async function countShares(executor: SqlExecutor, listName: ShareListName): Promise<number> {
  const row = await executor.getRow<{ count: number }>('SELECT count(*) AS count FROM shares WHERE list_name = ?', [listName])
  return row.count
}

export async function listSharePhotoRefs(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.listRows<{ value: string }>(`SELECT value FROM shares, json_each(share, '$.photoRefs')`)
  return rows.map(row => row.value)
}

export function upsertShares(executor: SqlExecutor, listName: ShareListName, shares: readonly Share[]) {
  const rows = shares.map(share => ({ position: share.position, listName, share: JSON.stringify(share) }))
  return upsertRows(executor, 'shares', rows)
}

export async function deleteShares(executor: SqlExecutor, listName: ShareListName) {
  await executor.runStatement('DELETE FROM shares WHERE list_name = ?', [listName])
}
