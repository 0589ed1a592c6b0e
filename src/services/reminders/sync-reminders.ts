import type { Reminder } from '@/domain/reminders/reminder'
import type { NotificationRequest } from '@/platform/notifications'
import type { ServiceContext } from '@/services/dependencies'
import { Mutex } from 'async-mutex'
import { MAX_REMINDER_COUNT } from '@/domain/reminders/reminder'
import { listGoalReminders } from './goal-reminders'
import { listHabitReminders } from './habit-reminders'
import { reconcileNotifications } from './reconcile-notifications'

const REMINDER_SOURCES: ((context: ServiceContext) => Promise<Reminder[]>)[] = [
  listHabitReminders,
  listGoalReminders,
]

// Without it, a run that read before a write could reschedule a reminder that the next run has cancelled.
const syncMutex = new Mutex()

/** Derives every reminder from the database and reconciles the nearest ones with the system. */
export function syncReminders(context: ServiceContext): Promise<void> {
  return syncMutex.runExclusive(async () => {
    const reminders = (await Promise.all(REMINDER_SOURCES.map(listReminders => listReminders(context)))).flat()
    const now = context.clock.getNow()
    const requests = reminders
      .flatMap(reminder => reminder.fireTimes.map(fireAt => ({ reminder, fireAt })))
      .filter(({ fireAt }) => fireAt > now)
      .sort((first, second) => first.fireAt - second.fireAt)
      .slice(0, MAX_REMINDER_COUNT)
      .map(({ reminder: { itemId, title, body, target }, fireAt }): NotificationRequest =>
        ({ id: `${itemId}:${fireAt}`, channel: 'reminders', title, body, fireAt, target }))
    await reconcileNotifications(context, 'reminder', requests)
  })
}
