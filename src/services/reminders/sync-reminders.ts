import type { Reminder } from '@/domain/reminders/reminder'
import type { NotificationRequest } from '@/platform/notifications'
import type { ServiceContext } from '@/services/dependencies'
import { Mutex } from 'async-mutex'
import { findActiveStudySession } from '@/db/study/study-sessions'
import { MAX_PENDING_NOTIFICATION_COUNT, MAX_REMINDER_COUNT } from '@/domain/reminders/reminder'
import { listEventReminders } from './event-reminders'
import { listGoalReminders } from './goal-reminders'
import { listHabitReminders } from './habit-reminders'
import { reconcileNotifications } from './reconcile-notifications'
import { listSchoolReminders } from './school-reminders'

const REMINDER_SOURCES: ((context: ServiceContext) => Promise<Reminder[]>)[] = [
  listHabitReminders,
  listGoalReminders,
  listSchoolReminders,
  listEventReminders,
]

// Without it, a run that read before a write could reschedule a reminder that the next run has cancelled.
const syncMutex = new Mutex()

export async function listReminders(context: ServiceContext): Promise<Reminder[]> {
  return (await Promise.all(REMINDER_SOURCES.map(listSourceReminders => listSourceReminders(context)))).flat()
}

/** A study session needs a request per phase, which is two per round less one, and the rest timer needs one. */
async function getReminderLimit({ database }: ServiceContext): Promise<number> {
  const roundCount = (await findActiveStudySession(database))?.roundCount ?? 0
  return Math.min(MAX_REMINDER_COUNT, MAX_PENDING_NOTIFICATION_COUNT - 2 * roundCount)
}

/** Derives every reminder from the database and reconciles the nearest ones with the system. */
export function syncReminders(context: ServiceContext): Promise<void> {
  return syncMutex.runExclusive(async () => {
    const reminders = await listReminders(context)
    const reminderLimit = await getReminderLimit(context)
    const now = context.clock.getNow()
    const requests = reminders
      .flatMap(reminder => reminder.fireTimes.map(fireAt => ({ reminder, fireAt })))
      .filter(({ fireAt }) => fireAt > now)
      .sort((first, second) => first.fireAt - second.fireAt)
      .slice(0, reminderLimit)
      .map(({ reminder: { itemId, title, getBody, target }, fireAt }): NotificationRequest =>
        ({ id: `${itemId}:${fireAt}`, channel: 'reminders', title, body: getBody(), fireAt, target }))
    await reconcileNotifications(context, 'reminder', requests)
  })
}
