import type { Workout } from '@/domain/gym/workout'
import { listRoutineChanges } from '@/domain/gym/routine-changes'
import { listDoneExercises } from '@/domain/gym/workout'
import { useRoutinesQuery } from '@/hooks/queries/routines'

/** The routine that `workout` came from, and how they differ. null without a routine or a difference. */
export function useRoutineUpdate(workout: Workout) {
  const routine = useRoutinesQuery().data?.find(({ id }) => id === workout.routineId)
  if (!routine || listDoneExercises(workout).length === 0)
    return null
  const changes = listRoutineChanges(routine, workout)
  return changes.length > 0 ? { routine, changes } : null
}
