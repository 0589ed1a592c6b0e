import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { Routine } from '@/domain/gym/routine'
import { deleteRow, insertRows, upsertRows } from '@/db/rows'

const SELECT_ROUTINES = `
  SELECT id, name, (
    SELECT json_group_array(json_object(
      'exerciseId', exercise_id, 'exerciseName', exercises.name, 'setMetricKind', set_metric_kind,
      'setCount', set_count, 'reps', reps, 'restSec', rest_sec, 'supersetId', superset_id
    ) ORDER BY sort_index)
    FROM routine_items JOIN exercises ON exercises.id = exercise_id
    WHERE routine_id = routines.id
  ) AS items
  FROM routines`

function parseRoutineRow(row: SqlRow<Routine>): Routine {
  return { ...row, items: JSON.parse(row.items) }
}

export async function listRoutines(executor: SqlExecutor): Promise<Routine[]> {
  const rows = await executor.listRows<SqlRow<Routine>>(`${SELECT_ROUTINES} ORDER BY name COLLATE NOCASE`)
  return rows.map(parseRoutineRow)
}

export async function findRoutine(executor: SqlExecutor, routineId: string): Promise<Routine | null> {
  const row = await executor.findRow<SqlRow<Routine>>(`${SELECT_ROUTINES} WHERE id = ?`, [routineId])
  return row && parseRoutineRow(row)
}

export async function upsertRoutine(transaction: SqlExecutor, { id, name, items }: Routine) {
  await upsertRows(transaction, 'routines', [{ id, name }])
  await transaction.runStatement('DELETE FROM routine_items WHERE routine_id = ?', [id])
  await insertRows(transaction, 'routine_items', items.map((item, sortIndex) => ({
    routineId: id,
    sortIndex,
    exerciseId: item.exerciseId,
    setCount: item.setCount,
    reps: item.reps,
    restSec: item.restSec,
    supersetId: item.supersetId,
  })))
}

export function deleteRoutine(executor: SqlExecutor, routineId: string) {
  return deleteRow(executor, 'routines', routineId)
}
