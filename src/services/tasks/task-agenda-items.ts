import type { SqlExecutor } from '@/db/database'
import type { AgendaItem } from '@/domain/agenda/agenda-item'
import type { DateRange, LocalDate } from '@/domain/date'
import type { Task, TaskOverview } from '@/domain/tasks/task'
import { sortBy } from 'es-toolkit/array/sortBy'
import { listTasksInRange } from '@/db/tasks/tasks'
import { listOverdueItems } from '@/domain/agenda/agenda-item'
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

/** An overdue occurrence is repeated today while it is open, and afterwards on the date of its completion. */
function listOpenItems(task: TaskOverview, dateRange: DateRange, todayDate: LocalDate): AgendaItem[] {
  const items = listOpenDates(task, dateRange).map(date => createItem(task, date))
  const latestDueDate = findLatestDueDate(task, todayDate)
  return latestDueDate === null ? items : [...items, ...listOverdueItems(createItem(task, latestDueDate), todayDate)]
}

function listDoneItems(task: Task): AgendaItem[] {
  if (task.dueDate === null)
    return []
  const item = createItem(task, task.dueDate)
  return [item, ...listOverdueItems(item, toLocalDate(task.doneAt!))]
}

/** The order does not depend on the done state, so a checked row stays in position. */
export async function loadTaskItems(executor: SqlExecutor, dateRange: DateRange, todayDate: LocalDate): Promise<AgendaItem[]> {
  const tasks = await listTasksInRange(executor, dateRange, todayDate)
  const items = tasks.flatMap(task => task.doneAt === null ? listOpenItems(task, dateRange, todayDate) : listDoneItems(task))
  return sortBy(items.filter(item => isDateInRange(item.date, dateRange)), [item => item.missedDate ?? item.date, 'title', 'id'])
}
