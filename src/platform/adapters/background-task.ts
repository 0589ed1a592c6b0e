import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

const TASK_NAME = 'daykeel-maintenance'
const MINIMUM_INTERVAL_MIN = 60

/** Call at module scope: the system can start the JavaScript runtime for the task without mounting the app. */
export function registerBackgroundTask(runTask: () => Promise<void>) {
  defineTask(TASK_NAME, async () => {
    await runTask()
    return BackgroundTaskResult.Success
  })
  // Registration fails when background refresh is restricted. The same work also runs on every foreground.
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }).catch(console.warn)
}
