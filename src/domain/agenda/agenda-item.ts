import type { AgendaEvent } from './event'
import type { RouteTarget } from '@/config/routes'
import type { SwatchName } from '@/config/tokens'
import type { DateRange, LocalDate } from '@/domain/date'
import { minutesInDay } from 'date-fns/constants'
import { range } from 'es-toolkit/math/range'
import { addDaysToDate, countDaysBetween } from '@/domain/date'
import { listEventStartDates } from './event'

/** Minutes of one day. They are equal for a point in time. */
export interface MinuteRange {
  startMinute: number
  endMinute: number
}

/** What the agenda shows of something on one date. */
export interface AgendaItem {
  id: string
  kind: 'event' | 'class' | 'exam' | 'assignment' | 'goal' | 'trip' | 'routine'
  date: LocalDate
  /** null for the whole day. */
  time: MinuteRange | null
  title: string
  /** A room or a subject, or empty. */
  detail: string
  color: SwatchName
  isDone?: boolean
  target: RouteTarget
}

/** The part of day `dayIndex` that an event covers, of which day `lastDayIndex` is the last. */
function getEventTime(event: AgendaEvent, dayIndex: number, lastDayIndex: number): MinuteRange | null {
  const startMinute = dayIndex === 0 ? event.startMinute : 0
  const endMinute = dayIndex === lastDayIndex ? event.endMinute : minutesInDay
  return event.isAllDay || endMinute - startMinute === minutesInDay ? null : { startMinute, endMinute }
}

/** One item for each date of `dateRange` that an occurrence covers. */
export function listEventItems(event: AgendaEvent, dateRange: DateRange): AgendaItem[] {
  const lastDayIndex = countDaysBetween(event.startDate, event.endDate)
  const endsAtMidnight = !event.isAllDay && lastDayIndex > 0 && event.endMinute === 0
  const dayIndexes = range(endsAtMidnight ? lastDayIndex : lastDayIndex + 1)
  return listEventStartDates(event, { ...dateRange, startDate: addDaysToDate(dateRange.startDate, -lastDayIndex) })
    .flatMap(startDate => dayIndexes.map((dayIndex): AgendaItem => ({
      id: `${event.id}:${startDate}:${dayIndex}`,
      kind: 'event',
      date: addDaysToDate(startDate, dayIndex),
      time: getEventTime(event, dayIndex, lastDayIndex),
      title: event.title,
      detail: '',
      color: event.color,
      target: { name: 'EventEditor', params: { eventId: event.id, date: startDate } },
    })))
    .filter(({ date }) => date >= dateRange.startDate && date <= dateRange.endDate)
}
