import type { SqlExecutor } from '@/db/database'
import type { GoalSnapshots } from '@/db/goals/goal-history'
import type { LocalDate } from '@/domain/date'
import type { ReviewPeriod } from '@/domain/review/review-period'
import { listManualGoalSnapshots } from '@/db/goals/goal-history'
import { listSourcedGoals } from '@/db/goals/goals'
import { addDaysToDate } from '@/domain/date'
import { loadGoalHistory } from '@/services/goals/goal-history'

async function loadSourcedSnapshots(executor: SqlExecutor, dates: LocalDate[]): Promise<GoalSnapshots[]> {
  return Promise.all((await listSourcedGoals(executor)).map(async (goal) => {
    const history = await loadGoalHistory(executor, goal)
    return { ...goal, values: dates.map(date => history.findLast(entry => entry.date <= date)?.value ?? goal.startValue) }
  }))
}

/** The goals that changed in either range of `period`, with their progress at the end of the current one. */
export async function loadGoalReview(executor: SqlExecutor, period: ReviewPeriod) {
  const dates = [period.previous, period.current].flatMap(({ startDate, endDate }) => [addDaysToDate(startDate, -1), endDate])
  const goals = [...await listManualGoalSnapshots(executor, dates), ...await loadSourcedSnapshots(executor, dates)]
  return goals
    .map(({ id, title, unit, startValue, target, values }) => {
      const [previousStart, previousEnd, currentStart, progress] = values as [number, number, number, number]
      const change = { current: progress - currentStart, previous: previousEnd - previousStart }
      return { id, title, unit, startValue, target, progress, change }
    })
    .filter(({ change }) => change.current !== 0 || change.previous !== 0)
}
