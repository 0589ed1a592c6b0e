import type { Exercise, SetMetricKind } from './exercise'
import type { WorkoutExercise } from './workout'
import { DEFAULT_REST_SEC, DEFAULT_SET_COUNT } from './workout'

export interface RoutineItem {
  exerciseId: string
  exerciseName: string
  setMetricKind: SetMetricKind
  setCount: number
  /** Target reps, or target seconds for a `duration` exercise. */
  reps: number
  restSec: number
  supersetId: string | null
}

export interface Routine {
  id: string
  name: string
  items: RoutineItem[]
}

const DEFAULT_TARGET_REPS = 10
const DEFAULT_TARGET_DURATION_SEC = 30

export function createRoutineItem({ id, name, setMetricKind }: Pick<Exercise, 'id' | 'name' | 'setMetricKind'>) {
  const item: RoutineItem = {
    exerciseId: id,
    exerciseName: name,
    setMetricKind,
    setCount: DEFAULT_SET_COUNT,
    reps: setMetricKind === 'duration' ? DEFAULT_TARGET_DURATION_SEC : DEFAULT_TARGET_REPS,
    restSec: DEFAULT_REST_SEC,
    supersetId: null,
  }
  return item
}

/** The targets are the number of working sets and, without a planned target, the result of the first one. */
export function toRoutineItem(exercise: WorkoutExercise): RoutineItem {
  const defaultItem = createRoutineItem({ ...exercise, id: exercise.exerciseId })
  const workingSets = exercise.sets.filter(set => set.setType !== 'warm-up')
  const [firstSet] = workingSets
  return {
    ...defaultItem,
    setCount: Math.max(1, workingSets.length),
    reps: exercise.targetReps ?? firstSet?.reps ?? firstSet?.durationSec ?? defaultItem.reps,
    restSec: exercise.restSec,
    supersetId: exercise.supersetId,
  }
}
