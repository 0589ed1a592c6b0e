import type { LocalDate } from '@/domain/date'
import type { TaskOccurrence } from '@/domain/tasks/task'
import { deleteTask, findTask, updateTask, upsertTasks } from '@/db/tasks/tasks'
import { useTodayDate } from '@/hooks/use-clock'
import { rootKeys } from '@/lib/query-keys'
import { setTaskDone } from '@/services/tasks/complete-task'
import { loadDoneOccurrencePage, loadOpenOccurrences } from '@/services/tasks/task-lists'
import { createPagedUpdate, useDatabaseMutation, useDatabaseQuery, usePagedQuery, useServiceMutation } from './base'

const taskKeys = {
  open: (todayDate: LocalDate) => [...rootKeys.tasks, 'open', todayDate],
  done: [...rootKeys.tasks, 'done'],
  task: (taskId: string) => [...rootKeys.tasks, 'task', taskId],
}

export function useOpenTasksQuery() {
  const todayDate = useTodayDate()
  return useDatabaseQuery(taskKeys.open(todayDate), database => loadOpenOccurrences(database, todayDate))
}

export function useDoneTasksQuery() {
  return usePagedQuery(taskKeys.done, loadDoneOccurrencePage)
}

export function useTaskQuery(taskId: string) {
  return useDatabaseQuery(taskKeys.task(taskId), database => findTask(database, taskId))
}

export function useAddTasksMutation() {
  return useDatabaseMutation(upsertTasks, ['tasks'])
}

export function useUpdateTaskMutation() {
  return useDatabaseMutation(updateTask, ['tasks'])
}

export function useDeleteTaskMutation() {
  return useDatabaseMutation(deleteTask, ['tasks'])
}

export function useSetTaskDoneMutation() {
  const todayDate = useTodayDate()
  return useServiceMutation(setTaskDone, {
    listCacheUpdates({ taskId, date, isDone }) {
      const updateRow = (row: TaskOccurrence) => row.taskId === taskId && row.date === date ? { ...row, isDone } : row
      return [
        { queryKey: taskKeys.open(todayDate), updateData: (rows: TaskOccurrence[]) => rows.map(updateRow) },
        createPagedUpdate(taskKeys.done, updateRow),
      ]
    },
  })
}
