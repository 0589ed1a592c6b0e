import type { SqlExecutor } from '@/db/database'
import type { LocalDate } from '@/domain/date'
import type { Task, TaskOccurrenceKey } from '@/domain/tasks/task'
import type { DonePress } from '@/platform/notifications'
import type { ServiceContext } from '@/services/dependencies'
import { deleteTask, findDoneOccurrence, findTask, upsertTasks } from '@/db/tasks/tasks'
import { addDaysToDate, toLocalDate } from '@/domain/date'
import { isOccurrenceDate, NO_REPEAT } from '@/domain/recurrence'
import { commitWrite } from '@/services/commit-write'

function isSeriesDue(series: Task, date: LocalDate): boolean {
  return series.dueDate !== null && isOccurrenceDate({ ...series, startDate: series.dueDate }, date)
}

/** An occurrence that its series no longer has, after an edit, reopens as a single task. */
async function reopenOccurrence(transaction: SqlExecutor, series: Task, date: LocalDate) {
  const occurrence = await findDoneOccurrence(transaction, series.id, date)
  if (occurrence && isSeriesDue(series, date))
    await deleteTask(transaction, occurrence.id)
  else if (occurrence)
    await upsertTasks(transaction, [{ ...occurrence, seriesId: null, doneAt: null }])
}

/** Idempotent. It ignores a task that was deleted, and a date on which a series is not due. */
export function setTaskDone(context: ServiceContext, { taskId, date, isDone }: TaskOccurrenceKey & { isDone: boolean }) {
  const doneAt = isDone ? context.clock.getNow() : null
  return commitWrite(context, ['tasks'], async (transaction) => {
    const task = await findTask(transaction, taskId)
    if (!task)
      return
    if (task.frequency === null)
      return upsertTasks(transaction, [{ ...task, doneAt: isDone ? task.doneAt ?? doneAt : null }])
    if (date === null)
      throw new TypeError(`date must not be null for the series ${taskId}`)
    if (!isDone)
      return reopenOccurrence(transaction, task, date)
    const occurrence = { ...task, ...NO_REPEAT, id: context.generateId(), seriesId: taskId, dueDate: date, doneAt }
    if (isSeriesDue(task, date) && !await findDoneOccurrence(transaction, taskId, date))
      await upsertTasks(transaction, [occurrence])
  })
}

export function completeTaskFromReminder(context: ServiceContext, { action: { itemId, leadDayCount = 0 }, firedAt }: DonePress) {
  return setTaskDone(context, { taskId: itemId, date: addDaysToDate(toLocalDate(firedAt), leadDayCount), isDone: true })
}
