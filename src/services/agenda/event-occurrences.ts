import type { SqlExecutor } from '@/db/database'
import type { EventOccurrence, EventValues } from '@/domain/agenda/event'
import type { LocalDate } from '@/domain/date'
import { findEvent, upsertEvent } from '@/db/agenda/events'
import { listEventStartDates } from '@/domain/agenda/event'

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

/** Replaces one occurrence of a series with a single event that has `values` and the new `id`. */
export async function detachOccurrence(
  transaction: SqlExecutor,
  { occurrence, values, id }: { occurrence: EventOccurrence, values: EventValues, id: string },
) {
  await excludeOccurrence(transaction, occurrence)
  await upsertEvent(transaction, { ...values, id, seriesId: occurrence.event.id, excludedDates: [] })
}
