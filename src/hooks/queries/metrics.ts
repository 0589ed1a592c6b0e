import type { MetricType } from '@/domain/dashboard/layout'
import { getWeekRange } from '@/domain/date'
import { useTodayDate } from '@/hooks/use-clock'
import { useWeekStartsOn } from '@/hooks/use-settings'
import { rootKeys } from '@/lib/query-keys'
import { loadWeeklyMetric } from '@/services/dashboard/weekly-metric'
import { useDatabaseQuery } from './base'

const ROOT_KEY_BY_METRIC = {
  workoutCount: rootKeys.workouts,
  volume: rootKeys.workouts,
  cardioTime: rootKeys.cardio,
  studyTime: rootKeys.study,
  screenTime: rootKeys.focus,
}

export function useWeeklyMetricQuery(type: MetricType) {
  const week = getWeekRange(useTodayDate(), useWeekStartsOn())
  return useDatabaseQuery(
    [...ROOT_KEY_BY_METRIC[type], 'weekly-metric', type, week],
    database => loadWeeklyMetric(database, type, week),
  )
}
