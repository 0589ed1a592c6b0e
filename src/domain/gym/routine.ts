import type { Equipment, Exercise, SetMetricKind } from './exercise'
import type { ExerciseTargets, WorkoutExercise } from './workout'
import type { Weekday } from '@/domain/date'
import { partition } from 'es-toolkit/array/partition'
import { DEFAULT_REST_SEC, DEFAULT_SET_COUNT, getRepsOrSeconds, isSetDone, isWorkingSet } from './workout'

export interface RoutineItem {
  /** Unique within the routine. A workout refers to it, so that each item has its own history. */
  itemId: string
  exerciseId: string
  exerciseName: string
  equipment: Equipment
  setMetricKind: SetMetricKind
  setCount: number
  /** Target reps, or target seconds for a `duration` exercise. With `maxReps`, the bottom of the range. */
  reps: number
  /** The top of the range. null turns double progression off. */
  maxReps: number | null
  /** null is the default for the equipment and the weight unit. */
  incrementKg: number | null
  /** null repeats the warm-up sets of the previous session. */
  warmUpCount: number | null
  warmUpRestSec: number
  restSec: number
  supersetId: string | null
}

export interface Routine {
  id: string
  name: string
  /** Empty for a routine without a schedule. */
  weekdays: Weekday[]
  items: RoutineItem[]
}

export interface StoredRoutine extends Routine {
  /** The start of its latest finished workout. */
  lastDoneAt: number | null
}

const DEFAULT_WARM_UP_REST_SEC = 45
export const WARM_UP_COUNT_RULE = { min: 0, max: 100, isInteger: true }
const DEFAULT_TARGET_REPS = 10
const DEFAULT_TARGET_DURATION_SEC = 30

export function createRoutineItem(
  itemId: string,
  { id, name, equipment, setMetricKind }: Pick<Exercise, 'id' | 'name' | 'equipment' | 'setMetricKind'>,
): RoutineItem {
  return {
    itemId,
    exerciseId: id,
    exerciseName: name,
    equipment,
    setMetricKind,
    setCount: DEFAULT_SET_COUNT,
    reps: setMetricKind === 'duration' ? DEFAULT_TARGET_DURATION_SEC : DEFAULT_TARGET_REPS,
    maxReps: null,
    incrementKg: null,
    warmUpCount: null,
    warmUpRestSec: DEFAULT_WARM_UP_REST_SEC,
    restSec: DEFAULT_REST_SEC,
    supersetId: null,
  }
}

export function toExerciseTargets(item: RoutineItem): Omit<ExerciseTargets, 'progressionKg'> {
  return {
    routineItemId: item.itemId,
    targetReps: item.reps,
    targetMaxReps: item.maxReps,
    warmUpRestSec: item.warmUpCount ? item.warmUpRestSec : null,
  }
}

/** The targets are the numbers of done sets and, without a planned target, the result of the first working set. */
export function toRoutineItem(exercise: WorkoutExercise): RoutineItem {
  const defaultItem = createRoutineItem(exercise.id, { ...exercise, id: exercise.exerciseId })
  const [workingSets, warmUpSets] = partition(exercise.sets.filter(isSetDone), isWorkingSet)
  const [firstSet] = workingSets
  return {
    ...defaultItem,
    setCount: Math.max(1, workingSets.length),
    reps: exercise.targetReps ?? (firstSet && getRepsOrSeconds(firstSet, exercise.setMetricKind)) ?? defaultItem.reps,
    maxReps: exercise.targetMaxReps,
    warmUpCount: warmUpSets.length || null,
    warmUpRestSec: exercise.warmUpRestSec ?? DEFAULT_WARM_UP_REST_SEC,
    restSec: exercise.restSec,
    supersetId: exercise.supersetId,
  }
}
