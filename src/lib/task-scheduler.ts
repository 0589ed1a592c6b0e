import type { Emitter } from './emitter'
import { delay } from 'es-toolkit/promise/delay'
import { createEmitter } from './emitter'

type Task = () => Promise<unknown>

/** Runs work that no caller waits for. */
export interface TaskScheduler {
  /** Runs `task` after the current event and after its own previous run. Requests that precede the start share one run. */
  scheduleTask: (task: Task) => void
  /** Resolves once no task is scheduled or running. */
  waitUntilIdle: () => Promise<void>
  errors: Emitter<unknown>
}

export function createTaskScheduler(): TaskScheduler {
  const errors = createEmitter<unknown>()
  const waitingTasks = new Set<Task>()
  const lastRunByTask = new Map<Task, Promise<void>>()
  let unfinishedRunCount = 0

  async function runTask(task: Task, previousRun: Promise<void> | undefined) {
    unfinishedRunCount++
    waitingTasks.add(task)
    await previousRun
    await delay(0)
    waitingTasks.delete(task)
    await task().catch(errors.emit)
    unfinishedRunCount--
  }

  async function waitUntilIdle() {
    await Promise.all(lastRunByTask.values())
    if (unfinishedRunCount > 0)
      await waitUntilIdle()
  }

  return {
    errors,
    scheduleTask(task) {
      if (!waitingTasks.has(task))
        lastRunByTask.set(task, runTask(task, lastRunByTask.get(task)))
    },
    waitUntilIdle,
  }
}
