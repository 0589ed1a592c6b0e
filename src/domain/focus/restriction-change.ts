import type { AppGroup, Restriction, UsageDay } from './app-group'
import type { Limit, UsageMetric } from './limit'
import type { LocalDate, Weekday } from '@/domain/date'
import { isSubset } from 'es-toolkit/array/isSubset'
import { union } from 'es-toolkit/array/union'
import { addDaysToDate, getWeekday } from '@/domain/date'
import { getCountedUse } from './app-group'
import { ALL_WEEKDAYS, createUsageLimit, findLimitValue, listSchedules, listUsageLimits, USAGE_METRICS } from './limit'
import { containsSchedule } from './schedule'

const MAX_PAST_RESTRICTION_COUNT = 5

function getMaxUse({ limits }: Restriction, metric: UsageMetric, weekday: Weekday): number {
  return findLimitValue(limits, metric, weekday) ?? Infinity
}

function isLimitRaised(current: Restriction, requested: Restriction, metric: UsageMetric): boolean {
  return ALL_WEEKDAYS.some(weekday => getMaxUse(requested, metric, weekday) > getMaxUse(current, metric, weekday))
}

/** The schedules of `restriction` that block a minute which `other` leaves free. */
function listUncoveredSchedules(restriction: Restriction, other: Restriction): Limit[] {
  return listSchedules(restriction.limits).filter(schedule => !containsSchedule(listSchedules(other.limits), schedule))
}

/** True when `requested` allows anything that `current` does not. */
export function isLooserRestriction(current: Restriction, requested: Restriction): boolean {
  return !isSubset(requested.appTokens, current.appTokens)
    || requested.unlockMin > current.unlockMin
    || (current.isBlockedDuringWorkouts && !requested.isBlockedDuringWorkouts)
    || USAGE_METRICS.some(metric => isLimitRaised(current, requested, metric))
    || listUncoveredSchedules(current, requested).length > 0
}

function listTodayUsageLimits(current: Restriction, requested: Restriction, today: UsageDay, metric: UsageMetric): Limit[] {
  const currentValue = getMaxUse(current, metric, getWeekday(today.date))
  const requestedValue = getMaxUse(requested, metric, getWeekday(today.date))
  // A value below today's use would fail the day retroactively.
  const value = Math.min(currentValue, Math.max(requestedValue, Math.ceil(getCountedUse(today, metric))))
  if (value === requestedValue && !isLimitRaised(current, requested, metric))
    return listUsageLimits(requested.limits, metric)
  return value === currentValue ? listUsageLimits(current.limits, metric) : [createUsageLimit(metric, value)]
}

function listTodaySchedules(current: Restriction, requested: Restriction): Limit[] {
  return listUncoveredSchedules(current, requested).length === 0
    ? listSchedules(requested.limits)
    : [...listSchedules(current.limits), ...listUncoveredSchedules(requested, current)]
}

/** Applies the stricter parts of `requested` today, and defers the rest to tomorrow. */
export function planRestrictionChange(
  current: Restriction,
  requested: Restriction,
  today: UsageDay,
): Pick<AppGroup, 'restriction' | 'pendingChange'> {
  const restriction = {
    appTokens: union(requested.appTokens, current.appTokens),
    limits: [
      ...USAGE_METRICS.flatMap(metric => listTodayUsageLimits(current, requested, today, metric)),
      ...listTodaySchedules(current, requested),
    ],
    unlockMin: Math.min(current.unlockMin, requested.unlockMin),
    isBlockedDuringWorkouts: current.isBlockedDuringWorkouts || requested.isBlockedDuringWorkouts,
  }
  const isDeferred = isLooserRestriction(restriction, requested) || isLooserRestriction(requested, restriction)
  return isDeferred
    ? { restriction, pendingChange: { startDate: addDaysToDate(today.date, 1), restriction: requested } }
    : { restriction: requested, pendingChange: null }
}

/** Makes the deferred edit of `group` current once its start date has come. */
export function applyDueChange(group: AppGroup, todayDate: LocalDate): AppGroup {
  const { restriction, pendingChange } = group
  if (!pendingChange || pendingChange.startDate > todayDate)
    return group
  const pastRestrictions = [...group.pastRestrictions, { replacedDate: pendingChange.startDate, restriction }]
  return {
    ...group,
    restriction: pendingChange.restriction,
    pendingChange: null,
    pastRestrictions: pastRestrictions.slice(-MAX_PAST_RESTRICTION_COUNT),
  }
}

/** Defers the edits again that took effect after `todayDate`, which only a clock that has moved back can cause. */
export function revertFutureChanges(group: AppGroup, todayDate: LocalDate): AppGroup {
  const pastRestriction = group.pastRestrictions.find(({ replacedDate }) => replacedDate > todayDate)
  if (!pastRestriction)
    return group
  return {
    ...group,
    restriction: pastRestriction.restriction,
    pendingChange: { startDate: pastRestriction.replacedDate, restriction: (group.pendingChange ?? group).restriction },
    pastRestrictions: group.pastRestrictions.filter(({ replacedDate }) => replacedDate <= todayDate),
  }
}
