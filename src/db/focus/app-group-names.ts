import type { SqlExecutor } from '@/db/database'

export function listAppGroupNames(executor: SqlExecutor) {
  return executor.listRows<{ id: string, name: string }>('SELECT id, name FROM app_groups ORDER BY rowid')
}
