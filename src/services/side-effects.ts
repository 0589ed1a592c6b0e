import type { ServiceContext } from './dependencies'
import type { DataChange } from '@/lib/data-change'
import { requestWithdrawals } from './feed/withdrawals'
import { syncFocus, syncWorkoutBlock } from './focus/sync-focus'
import { syncSourcedGoals } from './goals/goal-progress'
import { syncRestNotification } from './gym/rest-timer'
import { syncHealthStore } from './health/sync-health-store'
import { syncLiveTimer } from './live-timers/sync-live-timers'
import { syncReminders } from './reminders/sync-reminders'
import { syncStudyNotifications } from './study/study-notifications'
import { syncWatch, syncWatchSets } from './watch/sync-watch'

interface SideEffect {
  runEffect: (context: ServiceContext) => Promise<void>
  changes: readonly DataChange[]
}

/** Reminders run first, because they free the pending requests that the study timer needs. */
async function syncRemindersAndStudyNotifications(context: ServiceContext) {
  await syncReminders(context)
  await syncStudyNotifications(context)
}

/** Each effect derives state outside the database from the stored data, so it is idempotent. */
const SIDE_EFFECTS: readonly SideEffect[] = [
  { runEffect: syncRestNotification, changes: ['restTimer'] },
  { runEffect: syncSourcedGoals, changes: ['measurements', 'finishedWorkouts', 'cardio', 'studySessions'] },
  { runEffect: syncReminders, changes: ['habits', 'goals', 'journalEntries', 'journalReminder', 'school', 'events', 'tasks'] },
  { runEffect: syncRemindersAndStudyNotifications, changes: ['studySessions'] },
  { runEffect: syncFocus, changes: ['studySessions'] },
  { runEffect: syncWorkoutBlock, changes: ['workoutState'] },
  { runEffect: context => syncLiveTimer(context, 'rest'), changes: ['restTimer', 'activeSets', 'units'] },
  { runEffect: context => syncLiveTimer(context, 'study'), changes: ['studySessions'] },
  { runEffect: context => syncLiveTimer(context, 'cardio'), changes: ['cardio'] },
  { runEffect: requestWithdrawals, changes: ['routines', 'finishedWorkouts', 'goals', 'habits', 'appGroups'] },
  { runEffect: syncHealthStore, changes: ['healthQueue'] },
  { runEffect: syncWatchSets, changes: ['activeSets', 'restTimer'] },
  {
    runEffect: syncWatch,
    changes: ['all', 'watchInbox', 'units', 'exercises', 'routines', 'activeWorkout', 'finishedWorkouts', 'cardio'],
  },
]

/** Runs each side effect after the changes that concern it. A burst of changes causes one run. */
export function subscribeSideEffects(context: ServiceContext) {
  for (const { runEffect, changes } of SIDE_EFFECTS) {
    const task = () => runEffect(context)
    context.dataChanges.subscribe(change => changes.includes(change) && context.taskScheduler.scheduleTask(task))
  }
}
