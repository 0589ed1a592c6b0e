import type { DoneAction } from '@/domain/reminders/reminder'
import type { DonePress } from '@/platform/notifications'
import type { ServiceContext } from '@/services/dependencies'
import { completeHabitFromReminder } from '@/services/habits/complete-from-reminder'
import { completeTaskFromReminder } from '@/services/tasks/complete-task'

/** Each handler is idempotent, because one press can be reported twice, and ignores an item that was deleted. */
const HANDLER_BY_KIND: Record<DoneAction['kind'], (context: ServiceContext, press: DonePress) => Promise<void>> = {
  habit: completeHabitFromReminder,
  task: completeTaskFromReminder,
}

/** Resolves after the side effects, because a background process can end right then. */
export async function handleDonePress(context: ServiceContext, press: DonePress) {
  await HANDLER_BY_KIND[press.action.kind](context, press)
  await context.taskScheduler.waitUntilIdle()
}
