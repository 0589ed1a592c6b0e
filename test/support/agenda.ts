import type { TestContext } from './test-context'
import type { AgendaEvent } from '@/domain/agenda/event'
import { upsertEvent } from '@/db/agenda/events'
import { createEventValues } from '@/domain/agenda/event-form'

/** By default "Dentist" on 14 January 2027 from 09:00 to 10:00. */
export function createEvent(overrides: Partial<AgendaEvent> = {}): AgendaEvent {
  const values = createEventValues(overrides.startDate ?? '2027-01-14', overrides.startMinute ?? 9 * 60)
  return { ...values, id: 'event', title: 'Dentist', seriesId: null, excludedDates: [], ...overrides }
}

export async function seedEvent(context: TestContext, overrides: Partial<AgendaEvent> = {}): Promise<string> {
  const id = context.generateId()
  await upsertEvent(context.database, createEvent({ ...overrides, id }))
  return id
}
