import type { TaskScheduler } from '@/lib/task-scheduler'
import { setImmediate as waitForNextTask } from 'node:timers/promises'
import { createSqlProbe } from './latency-driver'

/** Records, delays and fails the statements of every database that `createAppContext` opens. */
export const sqlProbe = createSqlProbe()

let appTaskScheduler: TaskScheduler | null = null

afterEach(() => {
  appTaskScheduler = null
  Object.assign(sqlProbe, { ...createSqlProbe(), pendingCount: sqlProbe.pendingCount })
})

export function trackTaskScheduler(taskScheduler: TaskScheduler) {
  appTaskScheduler = taskScheduler
}

/** Resolves once no statement and no side effect is in progress. */
export async function waitUntilAppIsIdle() {
  do {
    await waitForNextTask()
    await appTaskScheduler?.waitUntilIdle()
    await waitForNextTask()
  } while (sqlProbe.pendingCount > 0)
}
