import type { LocalDate } from '@/domain/date'
import { listExerciseRecords, listRecords, listWorkoutRecords } from '@/db/gym/records'
import { findMinAssistance, listExerciseSummaries } from '@/db/gym/summaries'
import { getTrailingRange, toTimeRange } from '@/domain/date'
import { useTodayDate } from '@/hooks/use-clock'
import { useWeekStartsOn } from '@/hooks/use-settings'
import { rootKeys } from '@/lib/query-keys'
import { loadRegionLoads } from '@/services/gym/region-loads'
import { loadWeeklyProgress } from '@/services/gym/weekly-progress'
import { useDatabaseQuery } from './base'

const recordKeys = {
  list: [...rootKeys.workouts, 'records'],
  exercise: (exerciseId: string) => [...rootKeys.workouts, 'exercise-records', exerciseId],
  workout: (workoutId: string) => [...rootKeys.workouts, 'workout-records', workoutId],
  summaries: (exerciseId: string, startAt: number) => [...rootKeys.workouts, 'summaries', exerciseId, startAt],
  regionLoads: (todayDate: LocalDate) => [...rootKeys.workouts, 'region-loads', todayDate],
  minAssistance: (exerciseId: string) => [...rootKeys.workouts, 'min-assistance', exerciseId],
  weeks: (todayDate: LocalDate, weekStartsOn: number) => [...rootKeys.workouts, 'weeks', todayDate, weekStartsOn],
}

export function useRecordsQuery() {
  return useDatabaseQuery(recordKeys.list, listRecords)
}

export function useExerciseRecordsQuery(exerciseId: string) {
  return useDatabaseQuery(recordKeys.exercise(exerciseId), database => listExerciseRecords(database, exerciseId))
}

export function useWorkoutRecordsQuery(workoutId: string) {
  return useDatabaseQuery(recordKeys.workout(workoutId), database => listWorkoutRecords(database, workoutId))
}

/** The exercise's sessions in the last `dayCount` days, or all of them when it is null. */
export function useExerciseSummariesQuery(exerciseId: string, dayCount: number | null) {
  const todayDate = useTodayDate()
  const startAt = dayCount === null ? 0 : toTimeRange(getTrailingRange(todayDate, dayCount)).startAt
  return useDatabaseQuery(
    recordKeys.summaries(exerciseId, startAt),
    database => listExerciseSummaries(database, exerciseId, startAt),
  )
}

export function useRegionLoadsQuery() {
  const todayDate = useTodayDate()
  return useDatabaseQuery(recordKeys.regionLoads(todayDate), database => loadRegionLoads(database, todayDate))
}

export function useMinAssistanceQuery(exerciseId: string) {
  return useDatabaseQuery(recordKeys.minAssistance(exerciseId), database => findMinAssistance(database, exerciseId))
}

export function useWeeklyProgressQuery() {
  const todayDate = useTodayDate()
  const weekStartsOn = useWeekStartsOn()
  return useDatabaseQuery(
    recordKeys.weeks(todayDate, weekStartsOn),
    database => loadWeeklyProgress(database, todayDate, weekStartsOn),
  )
}
