import type { Reminder } from '@/domain/reminders/reminder'
import type { ServiceContext } from '@/services/dependencies'
import { listOpenGoals } from '@/db/goals/goals'
import { getMinuteOfDay, toInstant, toLocalDate } from '@/domain/date'
import { formatGoalProgress } from '@/domain/goals/goal'
import { listOccurrenceDates, MAX_DATE } from '@/domain/recurrence'
import { MAX_REMINDER_COUNT } from '@/domain/reminders/reminder'
import { i18n } from '@/lib/i18n'
import { getTodayDate } from '@/services/calendar'

export async function listGoalReminders(context: ServiceContext): Promise<Reminder[]> {
  const upcomingRange = { startDate: getTodayDate(context), endDate: MAX_DATE }
  const goals = await listOpenGoals(context.database)
  return goals.flatMap((goal): Reminder[] => {
    const { id, title, reminderAt, reminderFrequency } = goal
    if (reminderAt === null)
      return []
    const recurrence = { startDate: toLocalDate(reminderAt), frequency: reminderFrequency }
    // One more than the limit, because today's time may have passed.
    const dates = listOccurrenceDates(recurrence, upcomingRange, MAX_REMINDER_COUNT + 1)
    return [{
      itemId: id,
      title,
      getBody: () => formatGoalProgress(goal, i18n.t),
      fireTimes: dates.map(date => toInstant(date, getMinuteOfDay(reminderAt))),
      isEndless: reminderFrequency !== null,
      target: { name: 'GoalDetail', params: { goalId: id } },
    }]
  })
}
