import type { Reminder } from '@/domain/reminders/reminder'
import type { ServiceContext } from '@/services/dependencies'
import { minutesInDay } from 'date-fns/constants'
import { compact } from 'es-toolkit/array/compact'
import { listEventsInRange } from '@/db/agenda/events'
import { listEventStartDates } from '@/domain/agenda/event'
import { toInstant } from '@/domain/date'
import { MAX_DATE } from '@/domain/recurrence'
import { DEFAULT_REMINDER_MINUTE, MAX_REMINDER_COUNT } from '@/domain/reminders/reminder'
import { getTodayDate } from '@/services/calendar'
import { createLeadReminder } from './lead-reminder'

export async function listEventReminders(context: ServiceContext): Promise<Reminder[]> {
  const upcomingRange = { startDate: getTodayDate(context), endDate: MAX_DATE }
  const events = await listEventsInRange(context.database, upcomingRange)
  return events.flatMap((event) => {
    if (event.reminderLeadMin === null)
      return []
    // The reminders of today's occurrence and of those within the lead time may have passed.
    const maxCount = MAX_REMINDER_COUNT + 1 + Math.ceil(event.reminderLeadMin / minutesInDay)
    return compact(listEventStartDates(event, upcomingRange, maxCount).map(date => createLeadReminder(context, {
      ...event,
      dueAt: toInstant(date, event.isAllDay ? DEFAULT_REMINDER_MINUTE : event.startMinute),
      target: { name: 'EventEditor', params: { eventId: event.id, date } },
    })))
  })
}
