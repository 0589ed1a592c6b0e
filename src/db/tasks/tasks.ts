import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { DateRange, LocalDate } from '@/domain/date'
import type { Task, TaskOverview } from '@/domain/tasks/task'
import type { SqlValue } from '@/platform/sql-driver'
import { listPageRows } from '@/db/paging'
import { parseWeekdays, REPEAT_COLUMNS } from '@/db/repeat-columns'
import { deleteRow, upsertRows } from '@/db/rows'
import { toTimeRange } from '@/domain/date'
import { normalizeText } from '@/domain/text'

const TASK_COLUMNS = `id, series_id AS seriesId, title, due_date AS dueDate, due_minute AS dueMinute,
  reminder_lead_min AS reminderLeadMin, done_at AS doneAt, ${REPEAT_COLUMNS}`
const SELECT_TASKS = `SELECT ${TASK_COLUMNS} FROM tasks`

function parseTaskRow(row: SqlRow<Task>): Task {
  return { ...row, weekdays: parseWeekdays(row) }
}

// Its parameter is a date. doneDates starts with the last one on or before that date, so it does not grow with history.
const SELECT_TASK_OVERVIEWS = `
  SELECT ${TASK_COLUMNS}, (
    SELECT json_group_array(due_date) FROM tasks WHERE series_id = task.id
      AND due_date >= coalesce((SELECT max(due_date) FROM tasks WHERE series_id = task.id AND due_date <= ?), '')
  ) AS doneDates
  FROM tasks AS task`

async function listTaskOverviews(executor: SqlExecutor, clauses: string, params: SqlValue[]): Promise<TaskOverview[]> {
  const rows = await executor.listRows<SqlRow<TaskOverview>>(`${SELECT_TASK_OVERVIEWS} ${clauses}`, params)
  return rows.map(row => ({ ...row, weekdays: parseWeekdays(row), doneDates: JSON.parse(row.doneDates) }))
}

/** The series and the open single tasks, oldest first. */
export function listOpenTasks(executor: SqlExecutor, todayDate: LocalDate) {
  return listTaskOverviews(executor, 'WHERE done_at IS NULL ORDER BY rowid', [todayDate])
}

export function listTasksWithReminder(executor: SqlExecutor, todayDate: LocalDate) {
  return listTaskOverviews(executor, 'WHERE done_at IS NULL AND reminder_lead_min IS NOT NULL', [todayDate])
}

/** The open tasks that are due by the end of `dateRange`, and the done ones that were due or completed in it. */
export function listTasksInRange(executor: SqlExecutor, dateRange: DateRange, todayDate: LocalDate) {
  const { startDate, endDate } = dateRange
  const { startAt, endAt } = toTimeRange(dateRange)
  return listTaskOverviews(
    executor,
    'WHERE (done_at IS NULL AND due_date <= ?) OR (done_at >= ? AND done_at < ?) OR due_date BETWEEN ? AND ?',
    [todayDate < startDate ? todayDate : startDate, endDate, startAt, endAt, startDate, endDate],
  )
}

/** The most recently completed first. */
export async function listDoneTaskPage(executor: SqlExecutor, lastTask: { id: string } | null): Promise<Task[]> {
  const rows = await listPageRows<SqlRow<Task>>(executor, {
    tableName: 'tasks',
    selectSql: SELECT_TASKS,
    conditions: [{ sql: 'done_at IS NOT NULL', params: [] }],
    sortColumns: ['done_at'],
    direction: 'DESC',
    lastRow: lastTask,
  })
  return rows.map(parseTaskRow)
}

export async function findTask(executor: SqlExecutor, taskId: string): Promise<Task | null> {
  const row = await executor.findRow<SqlRow<Task>>(`${SELECT_TASKS} WHERE id = ?`, [taskId])
  return row && parseTaskRow(row)
}

export async function findDoneOccurrence(executor: SqlExecutor, seriesId: string, date: LocalDate): Promise<Task | null> {
  const row = await executor.findRow<SqlRow<Task>>(`${SELECT_TASKS} WHERE series_id = ? AND due_date = ?`, [seriesId, date])
  return row && parseTaskRow(row)
}

export function upsertTasks(executor: SqlExecutor, tasks: readonly Task[]) {
  return upsertRows(executor, 'tasks', tasks.map(task => (
    { ...task, weekdays: JSON.stringify(task.weekdays), searchText: normalizeText(task.title) }
  )))
}

/** The done occurrences of a task that no longer repeats become single tasks. */
export async function updateTask(transaction: SqlExecutor, task: Task) {
  await upsertTasks(transaction, [task])
  if (task.frequency === null)
    await transaction.runStatement('UPDATE tasks SET series_id = NULL WHERE series_id = ?', [task.id])
}

/** The done occurrences of a series remain, as single tasks. */
export function deleteTask(executor: SqlExecutor, taskId: string) {
  return deleteRow(executor, 'tasks', taskId)
}
