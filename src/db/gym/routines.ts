import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { Routine, StoredRoutine } from '@/domain/gym/routine'
import { omit } from 'es-toolkit/object/omit'
import { deleteRow, insertRows, updateSortOrder } from '@/db/rows'

const SELECT_ROUTINES = `
  SELECT id, name, weekdays,
    (SELECT max(started_at) FROM workout_sessions WHERE routine_id = routines.id AND state = 'finished') AS lastDoneAt,
    (
      SELECT json_group_array(json_object(
        'itemId', item_id, 'exerciseId', exercise_id, 'exerciseName', exercises.name, 'equipment', equipment,
        'setMetricKind', set_metric_kind, 'setCount', set_count, 'reps', reps, 'maxReps', max_reps,
        'incrementKg', increment_kg, 'warmUpCount', warm_up_count, 'warmUpRestSec', warm_up_rest_sec,
        'restSec', rest_sec, 'supersetId', superset_id
      ) ORDER BY routine_items.sort_index)
      FROM routine_items JOIN exercises ON exercises.id = exercise_id
      WHERE routine_id = routines.id
    ) AS items
  FROM routines`

function parseRoutineRow(row: SqlRow<StoredRoutine>): StoredRoutine {
  return { ...row, weekdays: JSON.parse(row.weekdays), items: JSON.parse(row.items) }
}

/** In the user's order. */
export async function listRoutines(executor: SqlExecutor): Promise<StoredRoutine[]> {
  const rows = await executor.listRows<SqlRow<StoredRoutine>>(`${SELECT_ROUTINES} ORDER BY sort_index`)
  return rows.map(parseRoutineRow)
}

export async function findRoutine(executor: SqlExecutor, routineId: string): Promise<StoredRoutine | null> {
  const row = await executor.findRow<SqlRow<StoredRoutine>>(`${SELECT_ROUTINES} WHERE id = ?`, [routineId])
  return row && parseRoutineRow(row)
}

/** A new routine goes to the end of the list. */
export async function upsertRoutine(transaction: SqlExecutor, { id, name, weekdays, items }: Routine) {
  await transaction.runStatement(
    `INSERT INTO routines (id, name, weekdays, sort_index)
     VALUES (?, ?, ?, (SELECT coalesce(max(sort_index) + 1, 0) FROM routines))
     ON CONFLICT DO UPDATE SET name = excluded.name, weekdays = excluded.weekdays`,
    [id, name, JSON.stringify(weekdays)],
  )
  await transaction.runStatement('DELETE FROM routine_items WHERE routine_id = ?', [id])
  await insertRows(transaction, 'routine_items', items.map((item, sortIndex) => (
    { ...omit(item, ['exerciseName', 'equipment', 'setMetricKind']), routineId: id, sortIndex }
  )))
}

export function updateRoutineOrder(executor: SqlExecutor, orderedIds: readonly string[]) {
  return updateSortOrder(executor, 'routines', orderedIds)
}

export function deleteRoutine(executor: SqlExecutor, routineId: string) {
  return deleteRow(executor, 'routines', routineId)
}
