import type { SqlExecutor } from '@/db/database'
import type { AgendaItem } from '@/domain/agenda/agenda-item'
import type { DateRange, LocalDate } from '@/domain/date'
import type { Task, TaskOverview } from '@/domain/tasks/task'
import { sortBy } from 'es-toolkit/array/sortBy'
import { listTasksInRange } from '@/db/tasks/tasks'
import { isDateInRange, toLocalDate } from '@/domain/date'
import { findLatestDueDate, listOpenDates, toTaskOccurrence } from '@/domain/tasks/task'

function createItem(task: Task, dueDate: LocalDate): AgendaItem {
  const { taskId, title, dueMinute, isDone } = toTaskOccurrence(task)
  return {
    id: `${taskId}:${dueDate}`,
    kind: 'task',
    date: dueDate,
    time: dueMinute === null ? null : { startMinute: dueMinute, endMinute: dueMinute },
    title,
    detail: '',
    color: 'teal',
    isDone,
    checkTarget: { kind: 'task', taskId, date: dueDate },
    target: { name: 'TaskEditor', params: { taskId, date: dueDate } },
  }
}

/** Repeats an occurrence on the later `date`: today while it is open, and afterwards the date of its completion. */
function listOverdueItems(task: Task, dueDate: LocalDate | null, date: LocalDate): AgendaItem[] {
  return dueDate !== null && dueDate < date ? [{ ...createItem(task, dueDate), date, time: null, missedDate: dueDate }] : []
}

function listOpenItems(task: TaskOverview, dateRange: DateRange, todayDate: LocalDate): AgendaItem[] {
  const items = listOpenDates(task, dateRange).map(date => createItem(task, date))
  return [...items, ...listOverdueItems(task, findLatestDueDate(task, todayDate), todayDate)]
}

function listDoneItems(task: Task): AgendaItem[] {
  const { dueDate, doneAt } = task
  return dueDate === null ? [] : [createItem(task, dueDate), ...listOverdueItems(task, dueDate, toLocalDate(doneAt!))]
}

/** The order does not depend on the done state, so a checked row stays in position. */
export async function loadTaskItems(executor: SqlExecutor, dateRange: DateRange, todayDate: LocalDate): Promise<AgendaItem[]> {
  const tasks = await listTasksInRange(executor, dateRange, todayDate)
  const items = tasks.flatMap(task => task.doneAt === null ? listOpenItems(task, dateRange, todayDate) : listDoneItems(task))
  return sortBy(items.filter(item => isDateInRange(item.date, dateRange)), [item => item.missedDate ?? item.date, 'title', 'id'])
}
