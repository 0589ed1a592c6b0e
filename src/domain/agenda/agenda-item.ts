import type { AgendaEvent, EventSpan } from './event'
import type { RouteTarget } from '@/config/routes'
import type { SwatchName } from '@/config/tokens'
import type { DateRange, LocalDate } from '@/domain/date'
import type { TaskOccurrenceKey } from '@/domain/tasks/task'
import { minutesInDay } from 'date-fns/constants'
import { groupBy } from 'es-toolkit/array/groupBy'
import { addDaysToDate, countDaysBetween, listDates } from '@/domain/date'
import { listEventStartDates, moveDateRange } from './event'

/** Minutes of one day. They are equal for a point in time. */
export interface MinuteRange {
  startMinute: number
  endMinute: number
}

/** What the checkbox of an item completes. */
export type CheckTarget = ({ kind: 'task' } & TaskOccurrenceKey) | { kind: 'assignment', assignmentId: string }

/** The agenda's view of one record on one date. */
export interface AgendaItem {
  id: string
  kind: 'event' | 'task' | 'class' | 'holiday' | 'exam' | 'assignment' | 'goal' | 'trip' | 'routine'
  date: LocalDate
  /** null for the whole day. */
  time: MinuteRange | null
  title: string
  /** A location, room or subject, or empty. */
  detail: string
  color: SwatchName
  isDone?: boolean
  checkTarget?: CheckTarget
  routineId?: string
  /** The earlier date on which an overdue task or assignment was due. */
  missedDate?: LocalDate
  /** An event of the phone's calendars has none. */
  target?: RouteTarget
}

/** Only dates that have items are keys. */
export type AgendaItemsByDate = Record<LocalDate, AgendaItem[]>

/** All-day items first, then the others by start time. */
export function sortAgendaItems(items: readonly AgendaItem[]): AgendaItem[] {
  return [...items].sort((first, second) => (first.time?.startMinute ?? -1) - (second.time?.startMinute ?? -1))
}

export function groupAgendaItems(items: readonly AgendaItem[]): AgendaItemsByDate {
  return groupBy(sortAgendaItems(items), item => item.date)
}

/** The untimed repetition of `item` on `date`, or nothing when `item` is not due before `date`. */
export function listOverdueItems(item: AgendaItem, date: LocalDate): AgendaItem[] {
  return item.date < date ? [{ ...item, date, time: null, missedDate: item.date }] : []
}

export function listCommonDates(first: DateRange, second: DateRange): LocalDate[] {
  const startDate = first.startDate > second.startDate ? first.startDate : second.startDate
  const endDate = first.endDate < second.endDate ? first.endDate : second.endDate
  return startDate === endDate ? [startDate] : listDates({ startDate, endDate })
}

/** The part of each date of `dateRange` that `span` covers. An end at midnight does not cover the day that it begins. */
export function listSpanDays(span: EventSpan, dateRange: DateRange): Pick<AgendaItem, 'date' | 'time'>[] {
  return listCommonDates(span, dateRange).flatMap((date) => {
    const startMinute = date === span.startDate ? span.startMinute : 0
    const endMinute = date === span.endDate ? span.endMinute : minutesInDay
    const time = span.isAllDay || endMinute - startMinute === minutesInDay ? null : { startMinute, endMinute }
    return time?.endMinute === 0 && date !== span.startDate ? [] : [{ date, time }]
  })
}

/** One item for each date of `dateRange` that an occurrence covers. */
export function listEventItems(event: AgendaEvent, dateRange: DateRange): AgendaItem[] {
  const { id: eventId, title, location, color, isAllDay, startMinute, endMinute } = event
  const minStartDate = addDaysToDate(dateRange.startDate, -countDaysBetween(event.startDate, event.endDate))
  return listEventStartDates(event, { ...dateRange, startDate: minStartDate }).flatMap((startDate) => {
    const span = { ...moveDateRange(event, startDate), isAllDay, startMinute, endMinute }
    return listSpanDays(span, dateRange).map(({ date, time }): AgendaItem => ({
      id: `${eventId}:${startDate}:${date}`,
      kind: 'event',
      date,
      time,
      title,
      detail: location,
      color,
      target: { name: 'EventEditor', params: { eventId, date: startDate } },
    }))
  })
}
