import type { RoutinePayload, SharePayload, WorkoutPayload } from '@contracts/feed'
import type { Exercise } from '@/domain/gym/exercise'
import type { Routine } from '@/domain/gym/routine'
import type { Workout, WorkoutExercise, WorkoutOverview } from '@/domain/gym/workout'
import type { Photo } from '@/domain/photo'
import { orderBy } from 'es-toolkit/array/orderBy'
import { pick } from 'es-toolkit/object/pick'
import { getSupersetLetter } from '@/domain/gym/superset'
import { computeElapsedSec, getRepsOrSeconds, isSetDone } from '@/domain/gym/workout'
import { truncateText } from '@/domain/names'

/** The payload and photos that a share uploads. */
export interface ShareDraft {
  payload: SharePayload
  photos: Photo[]
}

/** `exercises` holds the exercise of each item, in the same order. A custom exercise's description stays private. */
export function buildRoutinePayload(routine: Routine, exercises: readonly Exercise[]): RoutinePayload {
  return {
    kind: 'routine',
    name: truncateText(routine.name),
    items: routine.items.map((item, index) => {
      const exercise = exercises[index]!
      return {
        name: truncateText(exercise.name),
        ...pick(exercise, ['primaryMuscles', 'secondaryMuscles', 'equipment', 'setMetricKind']),
        ...pick(item, ['setCount', 'reps', 'restSec']),
        maxReps: item.maxReps ?? undefined,
        incrementKg: item.incrementKg ?? undefined,
        warmUpCount: item.warmUpCount ?? undefined,
        warmUpRestSec: item.warmUpCount ? item.warmUpRestSec : undefined,
        catalogueId: exercise.isCustom ? null : exercise.id,
        supersetLetter: getSupersetLetter(routine.items, item.supersetId),
      }
    }),
  }
}

/** Returns no result for an exercise without a working set. */
function summarizeExercise({ name, setMetricKind, sets }: WorkoutExercise): WorkoutPayload['exercises'] {
  const workingSets = sets.filter(set => isSetDone(set) && set.setType !== 'warm-up')
  const [bestSet] = orderBy(
    workingSets,
    [set => set.weightKg ?? 0, set => getRepsOrSeconds(set, setMetricKind) ?? 0],
    [setMetricKind === 'assisted' ? 'asc' : 'desc', 'desc'],
  )
  const summary = { name: truncateText(name), setMetricKind, setCount: workingSets.length }
  return bestSet ? [{ ...summary, bestSet: pick(bestSet, ['weightKg', 'reps', 'durationSec']) }] : []
}

export function buildWorkoutPayload(workout: Workout, overview: WorkoutOverview): WorkoutPayload {
  return {
    kind: 'workout',
    name: truncateText(overview.name),
    ...pick(overview, ['volumeKg', 'recordCount']),
    durationSec: Math.round(computeElapsedSec(overview, overview.endedAt)),
    exercises: workout.exercises.flatMap(summarizeExercise),
  }
}
