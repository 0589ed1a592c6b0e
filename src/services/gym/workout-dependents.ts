import type { ServiceContext } from '@/services/dependencies'
import { rootKeys } from '@/lib/query-keys'
import { startHealthSync } from '@/services/health/sync-health-store'
import { syncReminders } from '@/services/reminders/sync-reminders'

/**
 * Updates what follows from finished workouts: the health store, linked habits and their reminders.
 * The caller does not wait, and the next maintenance run repeats whatever fails.
 */
export function refreshWorkoutDependents(context: ServiceContext) {
  context.dataChanges.emit(rootKeys.habits)
  startHealthSync(context)
  syncReminders(context).catch(console.warn)
}
