import type { Reminder } from '@/domain/reminders/reminder'
import type { ReminderTrigger } from '@/domain/reminders/triggers'
import type { NotificationRequest } from '@/platform/notifications'
import type { ServiceContext } from '@/services/dependencies'
import { Mutex } from 'async-mutex'
import { findActiveStudySession } from '@/db/study/study-sessions'
import { getMinuteOfDay, getWeekday, toLocalDate } from '@/domain/date'
import { MAX_PENDING_NOTIFICATION_COUNT, MAX_REMINDER_COUNT } from '@/domain/reminders/reminder'
import { listReminderTriggers } from '@/domain/reminders/triggers'
import { i18n } from '@/lib/i18n'
import { listClassReminders } from './class-reminders'
import { listEventReminders } from './event-reminders'
import { listGoalReminders } from './goal-reminders'
import { listHabitReminders } from './habit-reminders'
import { listJournalReminders } from './journal-reminders'
import { reconcileNotifications } from './reconcile-notifications'
import { listSchoolReminders } from './school-reminders'
import { listTaskReminders } from './task-reminders'

const REMINDER_SOURCES: ((context: ServiceContext) => Promise<Reminder[]>)[] = [
  listHabitReminders,
  listGoalReminders,
  listJournalReminders,
  listSchoolReminders,
  listClassReminders,
  listEventReminders,
  listTaskReminders,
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

function toNotificationRequest({ reminder, fireAt, repeat }: ReminderTrigger): NotificationRequest {
  const { itemId, title, getBody, target, doneAction } = reminder
  // The ID of a repeating request stays the same when its next time moves.
  const repeatKey = `${repeat === 'weekly' ? getWeekday(toLocalDate(fireAt)) : repeat}-${getMinuteOfDay(fireAt)}`
  const id = `${itemId}:${repeat ? repeatKey : fireAt}`
  return { id, channel: 'reminders', title, body: getBody(), fireAt, repeat, target, doneAction }
}

/** Takes the last request when reminders are left out, because iOS may not run the app to schedule more. */
function createOpenAppRequest(fireAt: number): NotificationRequest {
  const [title, body] = [i18n.t('lastReminder.title'), i18n.t('lastReminder.body')]
  return { id: 'open-app', channel: 'reminders', title, body, fireAt, target: { name: 'Tabs' } }
}

/** Derives every reminder from the database and reconciles the nearest ones with the system. */
export function syncReminders(context: ServiceContext): Promise<void> {
  return syncMutex.runExclusive(async () => {
    const reminders = await listReminders(context)
    const triggers = listReminderTriggers(reminders, context.clock.getNow())
    const reminderLimit = await getReminderLimit(context)
    const requests = triggers.slice(0, reminderLimit).map(toNotificationRequest)
    if (triggers.length > reminderLimit)
      requests.push(createOpenAppRequest(requests.pop()!.fireAt))
    await reconcileNotifications(context, 'reminder', requests)
  })
}
