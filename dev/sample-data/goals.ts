import type { ServiceContext } from '@/services/dependencies'
import { upsertGoal } from '@/db/goals/goals'
import { addDaysToDate } from '@/domain/date'
import { getTodayDate } from '@/services/calendar'

export async function loadGoalsSamples(context: ServiceContext) {
  const todayDate = getTodayDate(context)
  const goals = [
    { title: 'Run 100 km', target: 100, progress: 62.5, unit: 'km', quickAddAmount: 5, dueDate: addDaysToDate(todayDate, 18) },
    { title: 'Save for Japan', target: 2500, progress: 900, unit: '€', quickAddAmount: 50, dueDate: null },
    { title: 'Cook 10 new recipes', target: 10, progress: 10, unit: 'recipes', quickAddAmount: 1, dueDate: null },
  ]
  for (const goal of goals)
    await upsertGoal(context.database, { ...goal, id: context.generateId(), reminderAt: null, reminderFrequency: null })
}
