import type { DonePress } from '@/platform/notifications'
import type { ServiceContext } from '@/services/dependencies'
import { insertHabitLog, listHabitLogs } from '@/db/habits/habit-logs'
import { findHabit } from '@/db/habits/habits'
import { toLocalDate } from '@/domain/date'
import { getLogCount } from '@/domain/habits/habit'
import { commitWrite } from '@/services/commit-write'

/** Raises the count of the reminder's own date to a daily habit's target, or to 1 for a longer period. */
export function completeHabitFromReminder(context: ServiceContext, { action: { itemId: habitId }, firedAt }: DonePress) {
  const date = toLocalDate(firedAt)
  return commitWrite(context, ['habits'], async (transaction) => {
    const habit = await findHabit(transaction, habitId)
    if (!habit)
      return
    const expectedCount = habit.period === 'daily' ? habit.targetCount : 1
    const habitLogs = await listHabitLogs(transaction, habitId, { startDate: date, endDate: date })
    for (let count = getLogCount(habitLogs, date); count < expectedCount; count++)
      await insertHabitLog(transaction, { habitId, date })
  })
}
