import type { DonePress } from '@/platform/notifications'
import type { ServiceContext } from '@/services/dependencies'
import { updateHabitCount } from '@/db/habits/habit-logs'
import { findHabit } from '@/db/habits/habits'
import { toLocalDate } from '@/domain/date'
import { computeReminderCount } from '@/domain/habits/reminder-count'
import { commitWrite } from '@/services/commit-write'

/** Raises the count of the reminder's own date to the reminder's share of the target. */
export function completeHabitFromReminder(context: ServiceContext, { action: { itemId: habitId }, firedAt }: DonePress) {
  const habitDay = { habitId, date: toLocalDate(firedAt) }
  return commitWrite(context, ['habits'], async (transaction) => {
    const habit = await findHabit(transaction, habitId)
    if (habit)
      await updateHabitCount(transaction, habitDay, storedCount => Math.max(storedCount, computeReminderCount(habit, firedAt)))
  })
}
