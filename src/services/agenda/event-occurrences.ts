import type { SqlExecutor } from '@/db/database'
import type { AgendaEvent, EventOccurrence, EventValues } from '@/domain/agenda/event'
import type { LocalDate } from '@/domain/date'
import { deleteDetachedOccurrences, deleteEvent, deleteSeriesLinks, findEvent, updateSeriesLinks, upsertEvent } from '@/db/agenda/events'
import { listEventStartDates } from '@/domain/agenda/event'
import { applySeriesEdit, getRemainingSeries } from '@/domain/agenda/series-edit'
import { addDaysToDate } from '@/domain/date'

/** An edit that creates an event with the new `id`. */
interface OccurrenceEdit {
  occurrence: EventOccurrence
  values: EventValues
  id: string
}

/** Returns null when the event is deleted or no longer occurs on `date`. */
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
    return upsertEvent(transaction, { ...event, untilDate, repeatCount: null })
  await deleteSeriesLinks(transaction, event.id)
  await deleteEvent(transaction, event.id)
}

/** An event that stops repeating is unlinked from its detached occurrences, so that deleting it leaves them. */
export async function updateSeries(transaction: SqlExecutor, { event, values }: { event: AgendaEvent, values: EventValues }) {
  await upsertEvent(transaction, applySeriesEdit(event, values))
  if (values.frequency === null)
    await deleteSeriesLinks(transaction, event.id)
}

/** Ends a series before an occurrence, and continues it from there as a new series. */
export async function splitSeries(transaction: SqlExecutor, { occurrence, values, id }: OccurrenceEdit) {
  const event = { ...getRemainingSeries(occurrence), id }
  await upsertEvent(transaction, event)
  await updateSeriesLinks(transaction, occurrence.event.id, occurrence.date, id)
  await truncateSeries(transaction, occurrence)
  await updateSeries(transaction, { event, values })
}

/** Replaces one occurrence of a series with a single event. */
export async function detachOccurrence(
  transaction: SqlExecutor,
  { occurrence, values, id }: OccurrenceEdit,
) {
  await excludeOccurrence(transaction, occurrence)
  await upsertEvent(transaction, { ...values, id, seriesId: occurrence.event.id, excludedDates: [] })
}
