import type { Goal } from '@/domain/goals/goal'
import { omit } from 'es-toolkit/object/omit'
import { deleteGoal, findGoal, listCompletedGoalPage, listOpenGoals } from '@/db/goals/goals'
import { rootKeys } from '@/lib/query-keys'
import { loadGoalHistory } from '@/services/goals/goal-history'
import { addGoalProgress, saveGoal } from '@/services/goals/goal-progress'
import { useDatabaseMutation, useDatabaseQuery, usePagedQuery, useServiceMutation } from './base'

const goalKeys = {
  open: [...rootKeys.goals, 'open'],
  completed: [...rootKeys.goals, 'completed'],
  detail: (goalId: string) => [...rootKeys.goals, 'detail', goalId],
  history: (goal: Goal) => [...rootKeys.goalHistory, omit(goal, ['progress'])],
}

export function useOpenGoalsQuery() {
  return useDatabaseQuery(goalKeys.open, listOpenGoals)
}

export function useCompletedGoalsQuery() {
  return usePagedQuery(goalKeys.completed, listCompletedGoalPage)
}

export function useGoalQuery(goalId: string) {
  return useDatabaseQuery(goalKeys.detail(goalId), database => findGoal(database, goalId))
}

export function useGoalHistoryQuery(goal: Goal) {
  return useDatabaseQuery(goalKeys.history(goal), database => loadGoalHistory(database, goal))
}

export function useSaveGoalMutation() {
  return useServiceMutation(saveGoal)
}

export function useAddGoalProgressMutation() {
  return useServiceMutation(addGoalProgress, {
    listCacheUpdates({ goalId, amount }) {
      const updateGoal = (goal: Goal | null) =>
        goal?.id === goalId ? { ...goal, progress: Math.max(0, goal.progress + amount) } : goal
      return [
        { queryKey: goalKeys.open, updateData: (goals: Goal[]) => goals.map(updateGoal) },
        { queryKey: goalKeys.detail(goalId), updateData: updateGoal },
      ]
    },
  })
}

export function useDeleteGoalMutation() {
  return useDatabaseMutation(deleteGoal, ['goals'])
}
