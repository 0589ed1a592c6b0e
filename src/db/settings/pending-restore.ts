import type { SqlExecutor } from '@/db/database'
import type { Settings } from '@/domain/settings/settings'
import { upsertRows } from '@/db/rows'

export function upsertPendingSettings(executor: SqlExecutor, settings: Settings) {
  return upsertRows(executor, 'pending_restore', [{ id: 1, settings: JSON.stringify(settings) }])
}

export async function findPendingSettings(executor: SqlExecutor): Promise<Settings | null> {
  const row = await executor.findRow<{ settings: string }>('SELECT settings FROM pending_restore')
  return row && JSON.parse(row.settings)
}

export async function deletePendingSettings(executor: SqlExecutor) {
  await executor.runStatement('DELETE FROM pending_restore')
}
