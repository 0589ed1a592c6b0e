import type { SqlExecutor } from '@/db/database'
import { upsertRows } from '@/db/rows'

export function findReceipt(executor: SqlExecutor, commandId: string) {
  return executor.findRow('SELECT 1 FROM watch_receipts WHERE command_id = ?', [commandId])
}

export async function findLastCommandId(executor: SqlExecutor): Promise<string | null> {
  const row = await executor.findRow<{ id: string }>('SELECT command_id AS id FROM watch_receipts ORDER BY rowid DESC LIMIT 1')
  return row?.id ?? null
}

export function upsertReceipt(executor: SqlExecutor, commandId: string) {
  return upsertRows(executor, 'watch_receipts', [{ commandId }])
}
