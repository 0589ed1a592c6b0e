import type { SqlExecutor } from '@/db/database'
import type { Goal } from '@/domain/goals/goal'
import type { ServiceContext } from '@/services/dependencies'
import { upsertGoalValues } from '@/db/goals/goal-history'
import { findGoal, listSourcedGoals, updateGoalProgress, upsertGoal } from '@/db/goals/goals'
import { getTodayDate } from '@/services/calendar'
import { commitWrite } from '@/services/commit-write'
import { loadGoalHistory } from './goal-history'

async function loadSourcedProgress(executor: SqlExecutor, goal: Goal): Promise<number> {
  return (await loadGoalHistory(executor, goal)).at(-1)?.value ?? goal.startValue
}

/** A changed `goal.progress` joins the history. A goal with a source takes its progress from that source instead. */
export function saveGoal(context: ServiceContext, goal: Goal) {
  return commitWrite(context, ['goals'], async (transaction) => {
    if (goal.source !== null)
      return upsertGoal(transaction, { ...goal, progress: await loadSourcedProgress(transaction, goal) })
    const storedGoal = await findGoal(transaction, goal.id)
    await upsertGoal(transaction, goal)
    if (goal.progress !== storedGoal?.progress)
      await upsertGoalValues(transaction, goal.id, [{ date: getTodayDate(context), value: goal.progress }])
  })
}

/** Adds `amount`, which may be negative, and resolves with the new progress. */
export function addGoalProgress(context: ServiceContext, change: { goalId: string, amount: number }) {
  return commitWrite(context, ['goals'], async (transaction) => {
    const progress = await updateGoalProgress(transaction, change)
    await upsertGoalValues(transaction, change.goalId, [{ date: getTodayDate(context), value: progress }])
    return progress
  })
}

/** Stores the progress of each goal with a source, so that no list or reminder has to read that source. */
export async function syncSourcedGoals({ database, dataChanges }: ServiceContext) {
  if ((await listSourcedGoals(database)).length === 0)
    return
  const changedCount = await database.runTransaction(async (transaction) => {
    let updatedCount = 0
    for (const goal of await listSourcedGoals(transaction)) {
      const progress = await loadSourcedProgress(transaction, goal)
      if (progress !== goal.progress) {
        await upsertGoal(transaction, { ...goal, progress })
        updatedCount++
      }
    }
    return updatedCount
  })
  if (changedCount > 0)
    dataChanges.emit('goals')
}
