import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { AgendaEvent } from '@/domain/agenda/event'
import type { DateRange, LocalDate } from '@/domain/date'
import { parseWeekdays, REPEAT_COLUMNS } from '@/db/repeat-columns'
import { deleteRow, upsertRows } from '@/db/rows'
import { getLastEventDate } from '@/domain/agenda/event'
import { normalizeText } from '@/domain/text'

const SELECT_EVENTS = `
  SELECT id, series_id AS seriesId, title, note, color, is_all_day AS isAllDay, start_date AS startDate,
    start_minute AS startMinute, end_date AS endDate, end_minute AS endMinute, location, ${REPEAT_COLUMNS},
    excluded_dates AS excludedDates, reminder_lead_min AS reminderLeadMin
  FROM events`

function parseEventRow(row: SqlRow<AgendaEvent>): AgendaEvent {
  return { ...row, isAllDay: row.isAllDay === 1, weekdays: parseWeekdays(row), excludedDates: JSON.parse(row.excludedDates) }
}

/** The events and series that can have an occurrence in the range. */
export async function listEventsInRange(executor: SqlExecutor, { startDate, endDate }: DateRange): Promise<AgendaEvent[]> {
  const rows = await executor.listRows<SqlRow<AgendaEvent>>(
    `${SELECT_EVENTS} WHERE last_date >= ? AND start_date <= ?`,
    [startDate, endDate],
  )
  return rows.map(parseEventRow)
}

export async function findEvent(executor: SqlExecutor, eventId: string): Promise<AgendaEvent | null> {
  const row = await executor.findRow<SqlRow<AgendaEvent>>(`${SELECT_EVENTS} WHERE id = ?`, [eventId])
  return row && parseEventRow(row)
}

export async function listEvents(executor: SqlExecutor, eventIds: readonly string[]): Promise<AgendaEvent[]> {
  const sql = `${SELECT_EVENTS} WHERE id IN (SELECT value FROM json_each(?))`
  return (await executor.listRows<SqlRow<AgendaEvent>>(sql, [JSON.stringify(eventIds)])).map(parseEventRow)
}

export function toEventSearchText({ title, location, note }: Pick<AgendaEvent, 'title' | 'location' | 'note'>): string {
  return normalizeText(`${title} ${location} ${note}`)
}

/** A series must be stored before, or together with, its detached occurrences. */
export function upsertEvents(executor: SqlExecutor, events: readonly AgendaEvent[]) {
  return upsertRows(executor, 'events', events.map(event => ({
    ...event,
    weekdays: JSON.stringify(event.weekdays),
    excludedDates: JSON.stringify(event.excludedDates),
    lastDate: getLastEventDate(event),
    searchText: toEventSearchText(event),
  })))
}

export function upsertEvent(executor: SqlExecutor, event: AgendaEvent) {
  return upsertEvents(executor, [event])
}

/** Moves the detached occurrences that start on or after `startDate` to the series `nextSeriesId`. */
export async function updateSeriesLinks(executor: SqlExecutor, seriesId: string, startDate: LocalDate, nextSeriesId: string) {
  await executor.runStatement(
    'UPDATE events SET series_id = ? WHERE series_id = ? AND start_date >= ?',
    [nextSeriesId, seriesId, startDate],
  )
}

/** Makes the detached occurrences of a series independent events. */
export async function deleteSeriesLinks(executor: SqlExecutor, seriesId: string) {
  await executor.runStatement('UPDATE events SET series_id = NULL WHERE series_id = ?', [seriesId])
}

/** Deletes those that start on or after `startDate`. */
export async function deleteDetachedOccurrences(executor: SqlExecutor, seriesId: string, startDate: LocalDate) {
  await executor.runStatement('DELETE FROM events WHERE series_id = ? AND start_date >= ?', [seriesId, startDate])
}

/** Deleting a series also deletes its detached occurrences. */
export function deleteEvent(executor: SqlExecutor, eventId: string) {
  return deleteRow(executor, 'events', eventId)
}
