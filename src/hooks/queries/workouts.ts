import type { DateRange } from '@/domain/date'
import type { ExerciseSession } from '@/domain/gym/exercise-session'
import type { WorkoutSource } from '@/services/gym/start-workout'
import { useQueryClient } from '@tanstack/react-query'
import { listExerciseSessionPage } from '@/db/gym/exercise-history'
import { findLastWorkout, findWorkoutOverview, listWorkoutPage, listWorkoutsInRange } from '@/db/gym/history'
import { findActiveWorkout, findWorkout, getWorkoutWithCurrentSets } from '@/db/gym/workouts'
import { toTimeRange } from '@/domain/date'
import { rootKeys } from '@/lib/query-keys'
import { deleteWorkout } from '@/services/gym/delete-workout'
import { finishWorkout } from '@/services/gym/finish-workout'
import { startWorkout } from '@/services/gym/start-workout'
import { launchWatchApp } from '@/services/watch/launch-watch-app'
import { useDatabaseQuery, usePagedQuery, useServiceMutation } from './base'

export const workoutKeys = {
  active: [...rootKeys.activeWorkout, 'workout'],
  detail: (workoutId: string) => [...rootKeys.workouts, 'detail', workoutId],
  overview: (workoutId: string) => [...rootKeys.workouts, 'overview', workoutId],
  range: (range: DateRange) => [...rootKeys.workouts, 'range', range],
  exerciseHistory: (exerciseId: string) => [...rootKeys.workouts, 'exercise-history', exerciseId],
  history: [...rootKeys.workouts, 'history'],
  last: [...rootKeys.workouts, 'last'],
}

/** A change of sets or rest outdates only this query, which then reads those and reuses the rest of the workout. */
export function useActiveWorkoutQuery() {
  const queryClient = useQueryClient()
  return useDatabaseQuery(rootKeys.activeSets, async (database) => {
    const workout = await queryClient.fetchQuery({ queryKey: workoutKeys.active, queryFn: () => findActiveWorkout(database) })
    return workout && getWorkoutWithCurrentSets(database, workout)
  })
}

export function useWorkoutQuery(workoutId: string) {
  return useDatabaseQuery(workoutKeys.detail(workoutId), database => findWorkout(database, workoutId))
}

export function useWorkoutOverviewQuery(workoutId: string) {
  return useDatabaseQuery(workoutKeys.overview(workoutId), database => findWorkoutOverview(database, workoutId))
}

export function useFinishedWorkoutsQuery() {
  return usePagedQuery(workoutKeys.history, listWorkoutPage)
}

export function useExerciseHistoryQuery(exerciseId: string) {
  return usePagedQuery<ExerciseSession>(
    workoutKeys.exerciseHistory(exerciseId),
    (database, lastSession) => listExerciseSessionPage(database, exerciseId, lastSession),
  )
}

export function useWorkoutsInRangeQuery(range: DateRange) {
  return useDatabaseQuery(workoutKeys.range(range), database => listWorkoutsInRange(database, toTimeRange(range)))
}

export function useLastWorkoutQuery() {
  return useDatabaseQuery(workoutKeys.last, findLastWorkout)
}

export function useStartWorkoutMutation() {
  return useServiceMutation(async (context, source: WorkoutSource) => {
    await startWorkout(context, source)
    launchWatchApp(context, 'strength')
  })
}

export function useFinishWorkoutMutation() {
  return useServiceMutation(finishWorkout)
}

export function useDeleteWorkoutMutation() {
  return useServiceMutation(deleteWorkout)
}
