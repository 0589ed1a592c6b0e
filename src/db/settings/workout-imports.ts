import type { SqlExecutor } from '@/db/database'
import { insertRows } from '@/db/rows'

type WorkoutImport = { importKey: string } & ({ workoutId: string } | { cardioSessionId: string })

export async function listImportKeys(executor: SqlExecutor): Promise<Set<string>> {
  const rows = await executor.listRows<{ importKey: string }>('SELECT import_key AS importKey FROM workout_imports')
  return new Set(rows.map(row => row.importKey))
}

export function insertWorkoutImports(executor: SqlExecutor, imports: readonly WorkoutImport[]) {
  return insertRows(executor, 'workout_imports', imports.map(row => ({ workoutId: null, cardioSessionId: null, ...row })))
}
