import type { SqlExecutor } from '@/db/database'
import type { SetMetricKind } from '@/domain/gym/exercise'
import type { SetValues } from '@/domain/gym/workout'
import { SET_VALUE_COLUMNS } from './set-entries'

/** `exerciseName` is null when every set is done. */
type NextSet = { exerciseName: null } | SetValues & { exerciseName: string, setMetricKind: SetMetricKind }

/**
 * The active workout's rest, if it ends after `now`, with the set that follows: the next round of the same exercise or
 * superset, then the later exercises, then the earlier ones.
 */
export function findRunningRest(executor: SqlExecutor, now: number) {
  return executor.findRow<{ startAt: number, endAt: number } & NextSet>(
    `WITH undone_sets AS (
       SELECT session_id, entry.id AS entry_id, superset_id, entry.sort_index AS exercise_index,
         set_entries.sort_index AS set_index, name AS exerciseName, set_metric_kind AS setMetricKind, ${SET_VALUE_COLUMNS}
       FROM workout_exercises AS entry
       JOIN exercises ON exercises.id = exercise_id JOIN set_entries ON workout_exercise_id = entry.id
       WHERE done_at IS NULL AND session_id = (SELECT id FROM workout_sessions WHERE state = 'active')
     )
     SELECT ticked_set.done_at AS startAt, rest_ends_at AS endAt,
       exerciseName, setMetricKind, setType, weightKg, undone_sets.reps, durationSec
     FROM workout_sessions
     JOIN set_entries AS ticked_set ON ticked_set.id = rest_set_id
     JOIN workout_exercises AS ticked ON ticked.id = ticked_set.workout_exercise_id
     LEFT JOIN undone_sets
     WHERE state = 'active' AND rest_ends_at > ?
     ORDER BY iif(entry_id = ticked.id OR undone_sets.superset_id = ticked.superset_id, set_index, NULL) NULLS LAST,
       exercise_index < ticked.sort_index AND undone_sets.superset_id IS NOT coalesce(ticked.superset_id, ''),
       exercise_index, set_index
     LIMIT 1`,
    [now],
  )
}
