import type { SqlExecutor } from '@/db/database'
import type { DoneSetGroup } from '@/db/gym/set-entries'
import type { StoredWorkoutExercise } from '@/db/gym/workout-exercises'
import type { SetEntry } from '@/domain/gym/workout'
import type { ServiceContext } from '@/services/dependencies'
import { uniq } from 'es-toolkit/array/uniq'
import { updateExerciseRecords } from '@/db/gym/records'
import { insertDoneSetGroups } from '@/db/gym/set-entries'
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

/** Stores finished workouts in bulk, with their summaries. The caller updates the records. */
export async function insertLoggedWorkouts(transaction: SqlExecutor, workouts: readonly (LoggedWorkout & { id: string })[]) {
  const exerciseRows: StoredWorkoutExercise[] = []
  const setGroups: DoneSetGroup[] = []
  for (const { id: sessionId, endedAt: doneAt, exercises } of workouts) {
    exercises.forEach(({ exerciseId, note, supersetId, sets }, exerciseIndex) => {
      // IDs that extend their parent's are adjacent in the indexes, which makes a bulk insert faster than random ones.
      const id = `${sessionId}.${exerciseIndex}`
      exerciseRows.push({ id, sessionId, exerciseId, sortIndex: exerciseIndex, restSec: DEFAULT_REST_SEC, note, supersetId })
      setGroups.push({ workoutExerciseId: id, doneAt, sets })
    })
  }

  await insertWorkoutSessions(transaction, workouts.map(({ id, name, note, startedAt, endedAt }) => (
    { id, routineId: null, name, note, state: 'finished', startedAt, endedAt }
  )))
  await insertWorkoutExercises(transaction, exerciseRows)
  await insertDoneSetGroups(transaction, setGroups)
  await insertSummaries(transaction, workouts.map(workout => workout.id))
}

/** `insertLoggedWorkouts`, followed by an update of the records. Returns the IDs of the workouts. */
export async function storeLoggedWorkouts(context: ServiceContext, transaction: SqlExecutor, workouts: readonly LoggedWorkout[]) {
  const storedWorkouts = workouts.map(workout => ({ ...workout, id: context.generateId() }))
  const exerciseIds = workouts.flatMap(workout => workout.exercises.map(exercise => exercise.exerciseId))
  await insertLoggedWorkouts(transaction, storedWorkouts)
  await updateExerciseRecords(transaction, uniq(exerciseIds))
  return storedWorkouts.map(workout => workout.id)
}
