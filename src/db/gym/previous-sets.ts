import type { SqlExecutor } from '@/db/database'
import type { SetMetricKind } from '@/domain/gym/exercise'
import type { SetValues, WorkoutSession } from '@/domain/gym/workout'
import { copySetValues } from '@/domain/gym/set-plan'
import { SET_VALUE_COLUMNS } from './set-entries'

/** An exercise of a workout or of a routine. */
interface ExerciseReference {
  exerciseId: string
  routineId?: string | null
  routineItemId?: string | null
}

/** A subquery for the latest other workout with an exercise. Its parameters are a session's `startedAt` and `id`. */
export function buildPreviousSessionQuery(exerciseIdColumn: string): string {
  return `SELECT session_id FROM exercise_summaries
    WHERE exercise_id = ${exerciseIdColumn} AND started_at <= ? AND session_id <> ? ORDER BY started_at DESC LIMIT 1`
}

const SELECT_ITEM_ENTRY = `
  SELECT entry.id FROM workout_sessions AS session
  CROSS JOIN workout_exercises AS entry ON session_id = session.id AND entry.exercise_id = request.exercise_id
  WHERE request.item_id IS NOT NULL AND routine_item_id = request.item_id
    AND session.routine_id = request.routine_id AND state = 'finished' AND started_at <= ? AND session.id <> ?
    AND EXISTS (SELECT 1 FROM set_entries WHERE workout_exercise_id = entry.id AND done_at IS NOT NULL AND set_type <> 'warm-up')
  ORDER BY started_at DESC LIMIT 1`

const SELECT_EXERCISE_ENTRY = `
  SELECT json_group_array(id ORDER BY sort_index) ->> max(0, min(request.occurrence_index, count(*) - 1)) FROM workout_exercises
  WHERE exercise_id = request.exercise_id AND session_id = (${buildPreviousSessionQuery('request.exercise_id')})`

/**
 * Returns, for each of `references`, its done sets in the latest other workout that started no later than `session`.
 * The routine item's own history comes first. Otherwise the nth occurrence of an exercise takes its nth occurrence there.
 */
export async function listPreviousSets(
  executor: SqlExecutor,
  references: readonly ExerciseReference[],
  session: Pick<WorkoutSession, 'id' | 'startedAt'>,
): Promise<SetValues[][]> {
  const requests = references.map(({ exerciseId, routineId, routineItemId }, index) => {
    const isSameExercise = (other: ExerciseReference) => other.exerciseId === exerciseId && other.routineId === routineId
    return [exerciseId, routineId, routineItemId, references.slice(0, index).filter(isSameExercise).length]
  })
  const rows = await executor.listRows<SetValues & { requestIndex: number, setMetricKind: SetMetricKind }>(
    `WITH request (request_index, exercise_id, routine_id, item_id, occurrence_index) AS MATERIALIZED (
       SELECT key, value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)
     )
     SELECT request_index AS requestIndex, set_metric_kind AS setMetricKind, ${SET_VALUE_COLUMNS}
     FROM request
     CROSS JOIN exercises ON exercises.id = request.exercise_id
     CROSS JOIN set_entries ON workout_exercise_id = coalesce((${SELECT_ITEM_ENTRY}), (${SELECT_EXERCISE_ENTRY}))
     WHERE done_at IS NOT NULL ORDER BY set_entries.sort_index`,
    [JSON.stringify(requests), session.startedAt, session.id, session.startedAt, session.id],
  )
  const setLists = references.map((): SetValues[] => [])
  for (const row of rows)
    setLists[row.requestIndex]!.push(copySetValues(row, row.setMetricKind))
  return setLists
}
