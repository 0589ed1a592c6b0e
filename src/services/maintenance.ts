import type { ServiceContext } from './dependencies'
import { syncRestNotification } from './gym/rest-timer'

const MAINTENANCE_TASKS: ((context: ServiceContext) => Promise<void>)[] = [
  syncRestNotification,
]

/**
 * Runs at launch, on foreground, at midnight, after a permission request and from the background task, so every task
 * is idempotent. A failed task does not stop the others; the first failure is thrown after all have settled.
 */
export async function runMaintenanceTasks(context: ServiceContext): Promise<void> {
  const results = await Promise.allSettled(MAINTENANCE_TASKS.map(runTask => runTask(context)))
  const failure = results.find(result => result.status === 'rejected')
  if (failure)
    throw failure.reason
}
