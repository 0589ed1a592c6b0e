import type { Expansion } from './expand-rule'
import type { SourceEvent } from './source-event'
import type { LocalDate } from '@/domain/date'
import type { Frequency, RepeatRule } from '@/domain/recurrence'
import { uniq } from 'es-toolkit/array/uniq'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { getWeekday, listWeekdays, parseUtcWallTime } from '@/domain/date'
import { getOccurrenceDate, LAST_WEEK_OF_MONTH, listOccurrenceDates, MAX_DATE, NO_REPEAT } from '@/domain/recurrence'
import { REPEAT_INTERVAL_RULE } from '@/domain/repeat-rule'

function listCandidateRules(frequency: Frequency, repeatInterval: number, dates: readonly LocalDate[]): Partial<RepeatRule>[] {
  if (frequency === 'daily' || frequency === 'weekly') {
    const weekly = { frequency: 'weekly' as const, repeatInterval, weekdays: uniq(dates.map(getWeekday)) }
    return [{ frequency, repeatInterval }, ...listWeekdays(1).map(weekStartsOn => ({ ...weekly, weekStartsOn }))]
  }
  const monthly = { frequency: 'monthly' as const, repeatInterval: repeatInterval * (frequency === 'yearly' ? 12 : 1) }
  return [
    { frequency, repeatInterval },
    { ...monthly, weekOfMonth: Math.min(4, Math.ceil(Number(dates[0]!.slice(8)) / 7)) },
    { ...monthly, weekOfMonth: LAST_WEEK_OF_MONTH },
    { ...monthly, monthDay: 31 },
  ]
}

/** False, for example, for a rule in UTC that spans a change of the phone's DST. */
function hasConstantLocalTimes({ occurrences }: Expansion): boolean {
  return uniq(occurrences.map(({ localStartTime, localEndTime }) =>
    `${parseUtcWallTime(localStartTime).minuteOfDay} ${localEndTime - localStartTime}`)).length === 1
}

function findUntilDate(event: SourceEvent, repeatRule: RepeatRule, localStartTime: number): LocalDate | null {
  const { date: startDate } = parseUtcWallTime(localStartTime)
  if (event.rule?.count)
    return getOccurrenceDate({ ...repeatRule, startDate }, event.rule.count - 1)
  const timeOfDayMs = localStartTime - Date.parse(startDate)
  return Number.isFinite(event.localUntilTime) ? parseUtcWallTime(event.localUntilTime - timeOfDayMs).date : null
}

/** Finds a Daykeel repeat that gives exactly the local dates and times of `expansion`. */
export function findSeriesRule(event: SourceEvent, expansion: Expansion): RepeatRule | null {
  const { occurrences, isComplete } = expansion
  if (!event.rule || occurrences.length < 2 || !hasConstantLocalTimes(expansion))
    return null
  const dates = occurrences.map(occurrence => parseUtcWallTime(occurrence.localStartTime).date)
  const dateRange = { startDate: dates[0]!, endDate: MAX_DATE }
  const repeatRule = listCandidateRules(event.rule.freq.toLowerCase() as Frequency, event.rule.interval, dates)
    .map(candidate => ({ ...NO_REPEAT, ...candidate }))
    .filter(candidate => candidate.repeatInterval <= REPEAT_INTERVAL_RULE.max)
    .find(candidate => isEqual(listOccurrenceDates({ ...candidate, ...dateRange }, dateRange, dates.length), dates))
  if (!repeatRule)
    return null
  const untilDate = isComplete ? dates.at(-1)! : findUntilDate(event, repeatRule, occurrences[0]!.localStartTime)
  return { ...repeatRule, untilDate }
}
