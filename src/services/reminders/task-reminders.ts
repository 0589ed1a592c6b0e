import type { LocalDate } from '@/domain/date'
import type { Reminder } from '@/domain/reminders/reminder'
import type { TaskOverview } from '@/domain/tasks/task'
import type { ServiceContext } from '@/services/dependencies'
import { minutesInDay } from 'date-fns/constants'
import { listTasksWithReminder } from '@/db/tasks/tasks'
import { countDaysBetween, toInstant, toLocalDate } from '@/domain/date'
import { MAX_DATE } from '@/domain/recurrence'
import { countRequiredOccurrences, DEFAULT_REMINDER_MINUTE, subtractReminderLead } from '@/domain/reminders/reminder'
import { listOpenDates } from '@/domain/tasks/task'
import { getTodayDate } from '@/services/calendar'
import { createLeadReminder } from './lead-reminder'

function getDueAt({ dueMinute }: TaskOverview, date: LocalDate): number {
  return toInstant(date, dueMinute ?? DEFAULT_REMINDER_MINUTE)
}

function createOccurrenceReminder(context: ServiceContext, task: TaskOverview, date: LocalDate): Reminder {
  const reminder = createLeadReminder(context, {
    ...task,
    dueAt: getDueAt(task, date),
    isAllDay: task.dueMinute === null,
    target: { name: 'Tasks' },
  })!
  const leadDayCount = countDaysBetween(toLocalDate(reminder.fireTimes[0]!), date)
  return { ...reminder, doneAction: { kind: 'task', itemId: task.id, leadDayCount } }
}

function listSingleTaskReminders(context: ServiceContext, task: TaskOverview): Reminder[] {
  const leadMin = task.reminderLeadMin!
  const dates = listOpenDates(task, { startDate: getTodayDate(context), endDate: MAX_DATE }, countRequiredOccurrences(leadMin))
  const isEndless = task.frequency !== null && task.untilDate === null && task.repeatCount === null
  // Beyond "Tomorrow", each body names its own date.
  if (!isEndless || leadMin > minutesInDay || dates[0] === undefined)
    return dates.map(date => createOccurrenceReminder(context, task, date))
  const fireTimes = dates.map(date => subtractReminderLead(getDueAt(task, date), leadMin))
  return [{ ...createOccurrenceReminder(context, task, dates[0]), fireTimes, isEndless }]
}

export async function listTaskReminders(context: ServiceContext): Promise<Reminder[]> {
  const tasks = await listTasksWithReminder(context.database, getTodayDate(context))
  return tasks.flatMap(task => listSingleTaskReminders(context, task))
}
