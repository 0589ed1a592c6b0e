import { deleteGoal, findGoal, listCompletedGoalPage, listOpenGoals, updateGoalProgress, upsertGoal } from '@/db/goals/goals'
import { rootKeys } from '@/lib/query-keys'
import { useDatabaseQuery, usePagedQuery } from './base'
import { useReminderSourceMutation } from './reminders'

const goalKeys = {
  open: [...rootKeys.goals, 'open'],
  completed: [...rootKeys.goals, 'completed'],
  detail: (goalId: string) => [...rootKeys.goals, 'detail', goalId],
}

const GOAL_WRITE_KEYS = [rootKeys.goals, rootKeys.agenda]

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
  return useReminderSourceMutation(upsertGoal, GOAL_WRITE_KEYS)
}

export function useAddGoalProgressMutation() {
  return useReminderSourceMutation(updateGoalProgress, GOAL_WRITE_KEYS)
}

export function useDeleteGoalMutation() {
  return useReminderSourceMutation(deleteGoal, GOAL_WRITE_KEYS)
}
