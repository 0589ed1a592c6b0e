import type { EventValues } from '@/domain/agenda/event'
import type { ServiceContext } from '@/services/dependencies'
import { upsertEvents } from '@/db/agenda/events'
import { createEventValues } from '@/domain/agenda/event-form'
import { addDaysToDate } from '@/domain/date'
import { getTodayDate } from '@/services/calendar'

export async function loadAgendaSamples(context: ServiceContext) {
  const { database, generateId } = context
  const getDate = (dayOffset: number) => addDaysToDate(getTodayDate(context), dayOffset)
  const events: EventValues[] = [
    { ...createEventValues(getDate(0), 12 * 60), title: 'Lunch with Lucía', color: 'pink', location: 'Casa Paco' },
    { ...createEventValues(getDate(0), 12 * 60 + 30), title: 'Call the bank', color: 'teal' },
    { ...createEventValues(getDate(-9), 19 * 60), title: 'Climbing', color: 'green', frequency: 'weekly' },
    { ...createEventValues(getDate(2), 20 * 60), title: 'Book club', frequency: 'weekly', repeatInterval: 2, repeatCount: 6 },
    { ...createEventValues(getDate(4), 17 * 60), title: 'Dentist', color: 'red', reminderLeadMin: 60 },
    { ...createEventValues(getDate(14), 0), title: 'Lisbon', color: 'yellow', isAllDay: true, endDate: getDate(16) },
  ]
  await upsertEvents(database, events.map(values => ({ ...values, id: generateId(), seriesId: null, excludedDates: [] })))
}
