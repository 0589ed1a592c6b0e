import type { SqlExecutor } from '@/db/database'

export async function listAppGroupNames(_executor: SqlExecutor): Promise<{ id: string, name: string }[]> {
  return []
}
