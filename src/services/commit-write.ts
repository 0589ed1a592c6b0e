import type { ServiceContext } from './dependencies'
import type { SqlExecutor } from '@/db/database'
import type { DataChange } from '@/lib/data-change'

export function emitChanges({ dataChanges }: ServiceContext, changes: readonly DataChange[]) {
  changes.forEach(change => dataChanges.emit(change))
}

/** Runs `writeRows` in a transaction, and emits `changes` once it has committed. */
export async function commitWrite<Result>(
  context: ServiceContext,
  changes: readonly DataChange[],
  writeRows: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const result = await context.database.runTransaction(writeRows)
  emitChanges(context, changes)
  return result
}
