import type { Reminder } from '@/domain/reminders/reminder'
import type { ServiceContext } from '@/services/dependencies'
import { compact } from 'es-toolkit/array/compact'
import { listEventsInRange } from '@/db/agenda/events'
import { listEventStartDates } from '@/domain/agenda/event'
import { toInstant } from '@/domain/date'
import { MAX_DATE } from '@/domain/recurrence'
import { countRequiredOccurrences, DEFAULT_REMINDER_MINUTE } from '@/domain/reminders/reminder'
import { getTodayDate } from '@/services/calendar'
import { createLeadReminder } from './lead-reminder'

export async function listEventReminders(context: ServiceContext): Promise<Reminder[]> {
  const upcomingRange = { startDate: getTodayDate(context), endDate: MAX_DATE }
  const events = await listEventsInRange(context.database, upcomingRange)
  return events.flatMap((event) => {
    const { id, title, location, isAllDay, reminderLeadMin } = event
    if (reminderLeadMin === null)
      return []
    const maxCount = countRequiredOccurrences(reminderLeadMin)
    return compact(listEventStartDates(event, upcomingRange, maxCount).map(date => createLeadReminder(context, {
      id,
      title: compact([title, location]).join(' · '),
      isAllDay,
      reminderLeadMin,
      dueAt: toInstant(date, isAllDay ? DEFAULT_REMINDER_MINUTE : event.startMinute),
      target: { name: 'EventEditor', params: { eventId: id, date } },
    })))
  })
}
