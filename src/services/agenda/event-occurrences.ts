import type { SqlExecutor } from '@/db/database'
import type { EventOccurrence, EventValues } from '@/domain/agenda/event'
import type { LocalDate } from '@/domain/date'
import { deleteDetachedOccurrences, deleteEvent, deleteSeriesLinks, findEvent, upsertEvent } from '@/db/agenda/events'
import { applySeriesEdit, listEventStartDates } from '@/domain/agenda/event'
import { addDaysToDate } from '@/domain/date'

/** Returns null when the event is gone or no longer occurs on `date`. */
export async function findEventOccurrence(
  executor: SqlExecutor,
  eventId: string,
  date: LocalDate,
): Promise<EventOccurrence | null> {
  const event = await findEvent(executor, eventId)
  return event && listEventStartDates(event, { startDate: date, endDate: date }).length > 0 ? { event, date } : null
}

export function excludeOccurrence(executor: SqlExecutor, { event, date }: EventOccurrence) {
  return upsertEvent(executor, { ...event, excludedDates: [...event.excludedDates, date] })
}

/** Ends a series before the occurrence on `date`, and deletes it when no occurrence remains. */
export async function truncateSeries(transaction: SqlExecutor, { event, date }: EventOccurrence) {
  const untilDate = addDaysToDate(date, -1)
  await deleteDetachedOccurrences(transaction, event.id, date)
  if (listEventStartDates(event, { startDate: event.startDate, endDate: untilDate }, 1).length > 0)
    return upsertEvent(transaction, { ...event, untilDate })
  await deleteSeriesLinks(transaction, event.id)
  await deleteEvent(transaction, event.id)
}

/** An event that stops repeating is unlinked from its detached occurrences, so that deleting it leaves them. */
export async function updateSeries(
  transaction: SqlExecutor,
  { occurrence, values }: { occurrence: EventOccurrence, values: EventValues },
) {
  await upsertEvent(transaction, applySeriesEdit(occurrence, values))
  if (values.frequency === null)
    await deleteSeriesLinks(transaction, occurrence.event.id)
}

/** Replaces one occurrence of a series with a single event that has `values` and the new `id`. */
export async function detachOccurrence(
  transaction: SqlExecutor,
  { occurrence, values, id }: { occurrence: EventOccurrence, values: EventValues, id: string },
) {
  await excludeOccurrence(transaction, occurrence)
  await upsertEvent(transaction, { ...values, id, seriesId: occurrence.event.id, excludedDates: [] })
}
