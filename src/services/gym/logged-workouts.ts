import type { SqlExecutor } from '@/db/database'
import type { SetEntryRow } from '@/db/gym/set-entries'
import type { StoredWorkoutExercise } from '@/db/gym/workout-exercises'
import type { SetEntry } from '@/domain/gym/workout'
import type { ServiceContext } from '@/services/dependencies'
import { uniq } from 'es-toolkit/array/uniq'
import { updateExerciseRecords } from '@/db/gym/records'
import { insertSetEntries } from '@/db/gym/set-entries'
import { insertSummaries } from '@/db/gym/summaries'
import { insertWorkoutExercises } from '@/db/gym/workout-exercises'
import { insertWorkoutSessions } from '@/db/gym/workouts'
import { DEFAULT_REST_SEC } from '@/domain/gym/workout'

/** A workout that was completed outside the app. */
export interface LoggedWorkout {
  name: string
  note: string
  startedAt: number
  endedAt: number
  exercises: {
    exerciseId: string
    note: string
    supersetId: string | null
    sets: Omit<SetEntry, 'id' | 'doneAt'>[]
  }[]
}

/** Stores finished workouts in bulk with their summaries, and returns their IDs. The caller updates the records. */
export async function insertLoggedWorkouts(
  { generateId }: ServiceContext,
  transaction: SqlExecutor,
  loggedWorkouts: readonly LoggedWorkout[],
): Promise<string[]> {
  const workouts = loggedWorkouts.map(workout => ({ ...workout, id: generateId() }))
  const exerciseRows: StoredWorkoutExercise[] = []
  const setRows: SetEntryRow[] = []
  for (const { id: sessionId, endedAt: doneAt, exercises } of workouts) {
    exercises.forEach(({ exerciseId, note, supersetId, sets }, exerciseIndex) => {
      // IDs that extend their parent's are adjacent in the indexes, which makes a bulk insert faster than random ones.
      const id = `${sessionId}.${exerciseIndex}`
      exerciseRows.push({ id, sessionId, exerciseId, sortIndex: exerciseIndex, restSec: DEFAULT_REST_SEC, note, supersetId })
      sets.forEach(({ setType, weightKg, reps, durationSec, rpe }, sortIndex) => setRows.push(
        { id: `${id}.${sortIndex}`, workoutExerciseId: id, sortIndex, setType, weightKg, reps, durationSec, rpe, doneAt },
      ))
    })
  }

  const workoutIds = workouts.map(workout => workout.id)
  await insertWorkoutSessions(transaction, workouts.map(({ id, name, note, startedAt, endedAt }) => (
    { id, routineId: null, name, note, state: 'finished', startedAt, endedAt }
  )))
  await insertWorkoutExercises(transaction, exerciseRows)
  await insertSetEntries(transaction, setRows)
  await insertSummaries(transaction, workoutIds)
  return workoutIds
}

/** `insertLoggedWorkouts`, followed by an update of the records. */
export async function storeLoggedWorkouts(context: ServiceContext, transaction: SqlExecutor, workouts: readonly LoggedWorkout[]) {
  const workoutIds = await insertLoggedWorkouts(context, transaction, workouts)
  const exerciseIds = workouts.flatMap(workout => workout.exercises.map(exercise => exercise.exerciseId))
  await updateExerciseRecords(transaction, uniq(exerciseIds))
  return workoutIds
}
