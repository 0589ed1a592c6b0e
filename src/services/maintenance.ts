import type { ServiceContext } from './dependencies'
import { runAutomaticBackup } from '@/services/settings/automatic-backup'
import { notifyNewMessages } from './chat/message-notifications'
import { syncFocus } from './focus/sync-focus'
import { syncSourcedGoals } from './goals/goal-progress'
import { syncRestNotification } from './gym/rest-timer'
import { syncHealthStore } from './health/sync-health-store'
import { syncLiveTimers } from './live-timers/sync-live-timers'
import { syncReminders } from './reminders/sync-reminders'
import { syncBackupReminder } from './settings/backup-reminder'
import { syncStudy } from './study/sync-study'
import { syncWatch } from './watch/sync-watch'

const MAINTENANCE_TASKS: ((context: ServiceContext) => Promise<void>)[] = [
  syncRestNotification,
  syncFocus,
  syncHealthStore,
  syncStudy,
  syncSourcedGoals,
  syncReminders,
  syncWatch,
  syncLiveTimers,
  syncBackupReminder,
]

/**
 * Runs at launch, on foreground, at midnight, after a permission request and from the background task, so every task
 * is idempotent. A failed task does not stop the others; the first failure is thrown after all have settled.
 */
export async function runMaintenanceTasks(context: ServiceContext): Promise<void> {
  const results = await Promise.allSettled(MAINTENANCE_TASKS.map(runTask => runTask(context)))
  await context.taskScheduler.waitUntilIdle()
  const failure = results.find(result => result.status === 'rejected')
  if (failure)
    throw failure.reason
}

export function runBackgroundTasks(context: ServiceContext): Promise<void> {
  return runMaintenanceTasks(context).finally(() => notifyNewMessages(context)).finally(() => runAutomaticBackup(context))
}

/** The backup comes last, because a write would make it read the tables again. */
export function runForegroundTasks(context: ServiceContext): Promise<void> {
  return runMaintenanceTasks(context).finally(() => runAutomaticBackup(context))
}
