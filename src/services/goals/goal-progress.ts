import type { SqlExecutor } from '@/db/database'
import type { Goal } from '@/domain/goals/goal'
import type { ServiceContext } from '@/services/dependencies'
import { uniq } from 'es-toolkit/array/uniq'
import { upsertGoalValues } from '@/db/goals/goal-history'
import { findGoal, listSourcedGoals, updateGoalProgress, upsertGoal } from '@/db/goals/goals'
import { isGoalComplete, isGoalNewlyComplete } from '@/domain/goals/goal'
import { getTodayDate } from '@/services/calendar'
import { commitWrite } from '@/services/commit-write'
import { loadGoalHistory } from './goal-history'

// The queue is persisted, because a watch command or a study timer can complete a goal while no screen is shown.
const REACHED_GOAL_IDS_KEY = 'goals.reachedIds'

async function loadSourcedProgress(executor: SqlExecutor, goal: Goal): Promise<number> {
  return (await loadGoalHistory(executor, goal)).at(-1)?.value ?? goal.startValue
}

function listReachedGoalIds({ keyValueStore }: ServiceContext): string[] {
  return JSON.parse(keyValueStore.getItem(REACHED_GOAL_IDS_KEY) ?? '[]')
}

function enqueueReachedGoal(context: ServiceContext, goalId: string) {
  context.keyValueStore.setItem(REACHED_GOAL_IDS_KEY, JSON.stringify(uniq([...listReachedGoalIds(context), goalId])))
}

/** Empties the queue of goals to announce, and returns those that are still complete. */
export async function dequeueReachedGoals(context: ServiceContext): Promise<Goal[]> {
  const goalIds = listReachedGoalIds(context)
  if (goalIds.length === 0)
    return []
  context.keyValueStore.removeItem(REACHED_GOAL_IDS_KEY)
  const goals = await Promise.all(goalIds.map(goalId => findGoal(context.database, goalId)))
  return goals.filter(goal => goal !== null).filter(isGoalComplete)
}

/** A changed `progress` joins the history. A goal with a source takes its progress from that source instead. */
export function saveGoal(context: ServiceContext, values: Goal) {
  return commitWrite(context, ['goals'], async (transaction) => {
    const storedGoal = await findGoal(transaction, values.id)
    const goal = values.source === null ? values : { ...values, progress: await loadSourcedProgress(transaction, values) }
    await upsertGoal(transaction, goal)
    if (goal.source === null && goal.progress !== storedGoal?.progress)
      await upsertGoalValues(transaction, goal.id, [{ date: getTodayDate(context), value: goal.progress }])
    if (storedGoal && isGoalNewlyComplete(storedGoal, goal))
      enqueueReachedGoal(context, goal.id)
  })
}

/** Adds `amount`, which may be negative, and resolves with the new progress. The caller announces a completion. */
export function addGoalProgress(context: ServiceContext, change: { goalId: string, amount: number }) {
  return commitWrite(context, ['goals'], async (transaction) => {
    const progress = await updateGoalProgress(transaction, change)
    await upsertGoalValues(transaction, change.goalId, [{ date: getTodayDate(context), value: progress }])
    return progress
  })
}

/** Stores the progress of each goal with a source, so that no list or reminder has to read that source. */
export async function syncSourcedGoals(context: ServiceContext) {
  const { database, dataChanges } = context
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
      if (isGoalNewlyComplete(goal, { ...goal, progress }))
        enqueueReachedGoal(context, goal.id)
    }
    return updatedCount
  })
  if (changedCount > 0)
    dataChanges.emit('goals')
}
