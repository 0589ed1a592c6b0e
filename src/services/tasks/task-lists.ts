import type { SqlExecutor } from '@/db/database'
import type { LocalDate } from '@/domain/date'
import type { TaskOccurrence } from '@/domain/tasks/task'
import { minutesInDay } from 'date-fns/constants'
import { compact } from 'es-toolkit/array/compact'
import { sortBy } from 'es-toolkit/array/sortBy'
import { listDoneTaskPage, listOpenTasks } from '@/db/tasks/tasks'
import { findCurrentOccurrence, toTaskOccurrence } from '@/domain/tasks/task'

/** One occurrence per task: those that are due, then those without a date, then the later ones. */
export async function loadOpenOccurrences(executor: SqlExecutor, todayDate: LocalDate): Promise<TaskOccurrence[]> {
  const tasks = await listOpenTasks(executor, todayDate)
  return sortBy(compact(tasks.map(task => findCurrentOccurrence(task, todayDate))), [
    ({ date }) => date ?? todayDate,
    ({ date }) => date === null,
    ({ dueMinute }) => dueMinute ?? minutesInDay,
  ])
}

export async function loadDoneOccurrencePage(executor: SqlExecutor, lastOccurrence: TaskOccurrence | null) {
  return (await listDoneTaskPage(executor, lastOccurrence)).map(task => toTaskOccurrence(task))
}
