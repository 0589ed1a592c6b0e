import type { SqlExecutor } from '@/db/database'
/** The number of rows that this connection has written. */
export async function countChanges(executor: SqlExecutor): Promise<number> {
  return (await executor.getRow<{ changeCount: number }>('SELECT total_changes() AS changeCount')).changeCount
}
