import type { DateRange } from '@/domain/date'
import type { ExerciseSession } from '@/domain/gym/exercise-session'
import type { ServiceContext } from '@/services/dependencies'
import type { WorkoutParams } from '@/services/gym/edit-workout'
import type { WorkoutSource } from '@/services/gym/start-workout'
import { listExerciseSessionPage } from '@/db/gym/exercise-history'
import { findLastWorkout, findWorkoutOverview, listWorkoutPage, listWorkoutsInRange } from '@/db/gym/history'
import { findActiveWorkout, findWorkout } from '@/db/gym/workouts'
import { toTimeRange } from '@/domain/date'
import { rootKeys } from '@/lib/query-keys'
import { deleteWorkout } from '@/services/gym/delete-workout'
import { finishWorkout } from '@/services/gym/finish-workout'
import { startWorkout } from '@/services/gym/start-workout'
import { launchWatchApp } from '@/services/watch/launch-watch-app'
import { useDatabaseQuery, usePagedQuery, useServiceMutation } from './base'

const workoutKeys = {
  detail: (workoutId: string) => [...rootKeys.workouts, 'detail', workoutId],
  overview: (workoutId: string) => [...rootKeys.workouts, 'overview', workoutId],
  range: (range: DateRange) => [...rootKeys.workouts, 'range', range],
  exerciseHistory: (exerciseId: string) => [...rootKeys.workouts, 'exercise-history', exerciseId],
  history: [...rootKeys.workouts, 'history'],
  last: [...rootKeys.workouts, 'last'],
}

const WORKOUT_END_KEYS = [rootKeys.activeWorkout, rootKeys.workouts, rootKeys.exercises]

export function useActiveWorkoutQuery() {
  return useDatabaseQuery(rootKeys.activeWorkout, findActiveWorkout)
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
  }, [rootKeys.activeWorkout])
}

export function useFinishWorkoutMutation() {
  return useServiceMutation(finishWorkout, WORKOUT_END_KEYS)
}

export function useRemoveWorkoutMutation() {
  return useServiceMutation(deleteWorkout, WORKOUT_END_KEYS)
}

/** Runs a service built on `editWorkout`, which refreshes the active or the finished workout's queries itself. */
export function useWorkoutEditMutation<Params extends WorkoutParams>(
  runService: (context: ServiceContext, params: Params) => Promise<void>,
) {
  return useServiceMutation(runService, [])
}
