import type { EventValues } from '@/domain/agenda/event'
import type { ServiceContext } from '@/services/dependencies'
import { upsertEvents } from '@/db/agenda/events'
import { createEventValues } from '@/domain/agenda/event-form'
import { addDaysToDate, getWeekRange } from '@/domain/date'
import { splitSeries } from '@/services/agenda/event-occurrences'
import { getTodayDate } from '@/services/calendar'

/** A series on two weekdays whose time was changed with "This and following". */
async function loadSplitSeries(context: ServiceContext) {
  const { database, generateId } = context
  const { startDate } = getWeekRange(getTodayDate(context), 1)
  const splitDate = addDaysToDate(startDate, 7)
  const details: Partial<EventValues> = { title: 'Choir', color: 'purple', frequency: 'weekly', weekdays: [1, 4] }
  const event = { ...createEventValues(startDate, 17 * 60), ...details, id: generateId(), seriesId: null, excludedDates: [] }
  const values = { ...createEventValues(splitDate, 18 * 60), ...details }
  await upsertEvents(database, [event])
  await splitSeries(database, { occurrence: { event, date: splitDate }, values, id: generateId() })
}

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
  await loadSplitSeries(context)
}
