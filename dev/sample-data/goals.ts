import type { Goal } from '@/domain/goals/goal'
import type { ServiceContext } from '@/services/dependencies'
import { upsertGoalValues } from '@/db/goals/goal-history'
import { addDaysToDate } from '@/domain/date'
import { getTodayDate } from '@/services/calendar'
import { saveGoal } from '@/services/goals/goal-progress'

export const SAMPLE_GOAL: Omit<Goal, 'id'> = {
  title: 'Read books',
  startValue: 0,
  target: 12,
  progress: 10,
  unit: 'books',
  quickAddAmount: 1,
  source: null,
  sourceStartDate: null,
  dueDate: null,
  reminderAt: null,
  reminderFrequency: null,
}

/** The part of the progress that was reached `daysAgo`. */
const SAMPLE_HISTORY = [{ daysAgo: 40, fraction: 0.2 }, { daysAgo: 33, fraction: 0.4 }, { daysAgo: 5, fraction: 0.8 }]

export async function loadGoalsSamples(context: ServiceContext) {
  const getDate = (dayOffset: number) => addDaysToDate(getTodayDate(context), dayOffset)
  const goalOverrides: Partial<Goal>[] = [
    { title: 'Run 100 km', target: 100, unit: 'km', source: 'cardio', sourceStartDate: getDate(-12), dueDate: getDate(18) },
    { title: 'Save for Japan', target: 2500, progress: 900, unit: '€', quickAddAmount: 50 },
    { title: 'Get down to 73 kg', startValue: 78, target: 73, unit: 'kg', source: 'weight', sourceStartDate: getDate(-60) },
    { title: 'Train 50 times', target: 50, unit: 'workouts', source: 'workouts', sourceStartDate: getDate(-30) },
    { title: 'Study 100 hours', target: 100, unit: 'h', source: 'study', sourceStartDate: getDate(-30) },
    { title: 'Cook 10 new recipes', target: 10, progress: 10, unit: 'recipes' },
  ]
  for (const overrides of goalOverrides) {
    const goal = { ...SAMPLE_GOAL, ...overrides, id: context.generateId() }
    const values = SAMPLE_HISTORY.map(({ daysAgo, fraction }) => ({ date: getDate(-daysAgo), value: goal.progress * fraction }))
    await saveGoal(context, goal)
    await upsertGoalValues(context.database, goal.id, goal.source === null ? values : [])
  }
}
