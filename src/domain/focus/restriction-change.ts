import type { AppGroup, Limit, Restriction, UsageDay } from './app-group'
import { union } from 'es-toolkit/array/union'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { addDaysToDate } from '@/domain/date'
import { containsSchedule } from './schedule'

function getLimitForToday(current: Limit, requested: Limit, today: UsageDay): Limit {
  if (current.type === 'schedule')
    return requested.type === 'schedule' && containsSchedule(requested.schedule, current.schedule) ? requested : current
  if (requested.type !== current.type)
    return current
  // A value below today's use would fail the day retroactively.
  return { ...current, value: Math.min(current.value, Math.max(requested.value, Math.ceil(today[current.type]))) }
}

/** Applies the stricter parts of `requested` today, and defers the rest to tomorrow. */
export function planRestrictionChange(
  current: Restriction,
  requested: Restriction,
  today: UsageDay,
): Pick<AppGroup, 'restriction' | 'pendingChange'> {
  const restriction = {
    appTokens: union(requested.appTokens, current.appTokens),
    limit: getLimitForToday(current.limit, requested.limit, today),
    unlockMin: Math.min(current.unlockMin, requested.unlockMin),
  }
  const pendingChange = { startDate: addDaysToDate(today.date, 1), restriction: requested }
  return { restriction, pendingChange: isEqual(restriction, requested) ? null : pendingChange }
}
