import type { Schedule } from './schedule'
import type { Weekday } from '@/domain/date'

export const ALL_WEEKDAYS: Weekday[] = [0, 1, 2, 3, 4, 5, 6]

export const USAGE_METRICS = ['minutes', 'opens'] as const
export type UsageMetric = typeof USAGE_METRICS[number]

export interface UsageLimit {
  type: UsageMetric
  value: number
  weekdays: Weekday[]
}

export interface ScheduleLimit extends Schedule {
  type: 'schedule'
}

export type Limit = UsageLimit | ScheduleLimit

export function createUsageLimit(type: UsageMetric, value: number, weekdays = ALL_WEEKDAYS): UsageLimit {
  return { type, value, weekdays }
}

export function listUsageLimits(limits: readonly Limit[], metric: UsageMetric): UsageLimit[] {
  return limits.filter((limit): limit is UsageLimit => limit.type === metric)
}

export function listSchedules(limits: readonly Limit[]): ScheduleLimit[] {
  return limits.filter(limit => limit.type === 'schedule')
}

/** Of several limits on `weekday`, the one with the fewest weekdays applies, and then the lowest. */
export function findLimitValue(limits: readonly Limit[], metric: UsageMetric, weekday: Weekday): number | null {
  const [limit] = listUsageLimits(limits, metric)
    .filter(({ weekdays }) => weekdays.includes(weekday))
    .sort((left, right) => left.weekdays.length - right.weekdays.length || left.value - right.value)
  return limit?.value ?? null
}
