import type { SqlExecutor } from '@/db/database'
import type { Goal } from '@/domain/goals/goal'
import { listPageRows } from '@/db/paging'
import { deleteRow, upsertRows } from '@/db/rows'
import { normalizeText } from '@/domain/text'

const SELECT_GOALS = `
  SELECT id, title, start_value AS startValue, target, progress, unit, quick_add_amount AS quickAddAmount, source,
    source_start_date AS sourceStartDate, due_date AS dueDate, reminder_at AS reminderAt, reminder_frequency AS reminderFrequency
  FROM goals`

const IS_COMPLETE = 'iif(target < start_value, progress <= target, progress >= target)'

/** The nearest due date first. */
export function listOpenGoals(executor: SqlExecutor) {
  return executor.listRows<Goal>(`${SELECT_GOALS} WHERE NOT ${IS_COMPLETE} ORDER BY due_date NULLS LAST, rowid`)
}

/** The most recently created first. */
export function listCompletedGoalPage(executor: SqlExecutor, lastGoal: Goal | null) {
  return listPageRows<Goal>(executor, {
    tableName: 'goals',
    selectSql: SELECT_GOALS,
    conditions: [{ sql: IS_COMPLETE, params: [] }],
    sortColumns: [],
    direction: 'DESC',
    lastRow: lastGoal,
  })
}

export function listSourcedGoals(executor: SqlExecutor) {
  return executor.listRows<Goal>(`${SELECT_GOALS} WHERE source IS NOT NULL`)
}

export function findGoal(executor: SqlExecutor, goalId: string) {
  return executor.findRow<Goal>(`${SELECT_GOALS} WHERE id = ?`, [goalId])
}

/** The progress with which a goal is first stored becomes the baseline of its reviews. */
export async function upsertGoal(executor: SqlExecutor, goal: Goal) {
  await upsertRows(executor, 'goals', [{ ...goal, searchText: normalizeText(goal.title) }])
  await executor.runStatement('UPDATE goals SET initial_progress = progress WHERE id = ? AND initial_progress IS NULL', [goal.id])
}

/** Adds `amount`, which may be negative, and returns the sum. It is rounded, so that ten additions of 0.1 reach 1. */
export async function updateGoalProgress(executor: SqlExecutor, { goalId, amount }: { goalId: string, amount: number }) {
  const { progress } = await executor.getRow<Pick<Goal, 'progress'>>(
    'UPDATE goals SET progress = max(0, round(progress + ?, 6)) WHERE id = ? RETURNING progress',
    [amount, goalId],
  )
  return progress
}

export function deleteGoal(executor: SqlExecutor, goalId: string) {
  return deleteRow(executor, 'goals', goalId)
}
