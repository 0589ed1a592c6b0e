import type { Reminder } from '@/domain/reminders/reminder'
import type { ServiceContext } from '@/services/dependencies'
import { listOpenGoals } from '@/db/goals/goals'
import { formatGoalProgress, listGoalFireTimes } from '@/domain/goals/goal'
import { i18n } from '@/lib/i18n'

export async function listGoalReminders({ database, clock }: ServiceContext): Promise<Reminder[]> {
  const goals = await listOpenGoals(database)
  return goals.filter(goal => goal.reminderAt !== null).map(goal => ({
    itemId: goal.id,
    title: goal.title,
    getBody: () => formatGoalProgress(goal, i18n.t),
    fireTimes: listGoalFireTimes(goal, clock.getNow()),
    isEndless: goal.reminderFrequency !== null,
    target: { name: 'GoalDetail', params: { goalId: goal.id } },
  }))
}
