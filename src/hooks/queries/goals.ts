import type { Goal } from '@/domain/goals/goal'
import { deleteGoal, findGoal, listCompletedGoalPage, listOpenGoals, updateGoalProgress, upsertGoal } from '@/db/goals/goals'
import { rootKeys } from '@/lib/query-keys'
import { useDatabaseMutation, useDatabaseQuery, usePagedQuery } from './base'

const goalKeys = {
  open: [...rootKeys.goals, 'open'],
  completed: [...rootKeys.goals, 'completed'],
  detail: (goalId: string) => [...rootKeys.goals, 'detail', goalId],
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

export function useSaveGoalMutation() {
  return useDatabaseMutation(upsertGoal, ['goals'])
}

export function useAddGoalProgressMutation() {
  return useDatabaseMutation(updateGoalProgress, ['goals'], {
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
