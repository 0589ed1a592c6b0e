import type { DateRange, LocalDate } from '@/domain/date'
import type { RepeatRule } from '@/domain/recurrence'
import { countOccurrences, getOccurrenceDate, listOccurrenceDates, MAX_DATE, NO_REPEAT } from '@/domain/recurrence'

export interface TaskValues extends RepeatRule {
  title: string
  /** The start of a series. Without it, a task has no time, reminder or repeat. */
  dueDate: LocalDate | null
  dueMinute: number | null
  reminderLeadMin: number | null
}

/** A single task, a series, or a done occurrence of the series `seriesId`. */
export interface Task extends TaskValues {
  id: string
  seriesId: string | null
  /** Always null for a series. */
  doneAt: number | null
}

export interface TaskOverview extends Task {
  /** The due dates of a series' done occurrences, as far back as the query needs. */
  doneDates: LocalDate[]
}

/** Identifies what a check completes. */
export interface TaskOccurrenceKey {
  /** A single task or a series. */
  taskId: string
  date: LocalDate | null
}

export interface TaskOccurrence extends TaskOccurrenceKey, Pick<Task, 'id' | 'title' | 'dueMinute'> {
  isRepeating: boolean
  isDone: boolean
}

export function createTask(id: string, title: string, dueDate: LocalDate | null): Task {
  return { ...NO_REPEAT, id, seriesId: null, title, dueDate, dueMinute: null, reminderLeadMin: null, doneAt: null }
}

export function toTaskOccurrence(task: Task, date: LocalDate | null = task.dueDate): TaskOccurrence {
  const { id, seriesId, title, dueMinute, frequency, doneAt } = task
  const isRepeating = frequency !== null || seriesId !== null
  return { id, taskId: seriesId ?? id, date, title, dueMinute, isRepeating, isDone: doneAt !== null }
}

/** Returns the first `maxCount` dates in `dateRange` on which `task` is due and not done. */
export function listOpenDates(task: TaskOverview, dateRange: DateRange, maxCount = Infinity): LocalDate[] {
  if (task.dueDate === null)
    return []
  return listOccurrenceDates({ ...task, startDate: task.dueDate }, dateRange, maxCount + task.doneDates.length)
    .filter(date => !task.doneDates.includes(date))
    .slice(0, maxCount)
}

/**
 * Returns the latest date up to `todayDate` on which `task` was due, unless that occurrence is done.
 * A newer occurrence replaces a missed one, so a series is overdue at most once.
 */
export function findLatestDueDate(task: TaskOverview, todayDate: LocalDate): LocalDate | null {
  if (task.dueDate === null)
    return null
  const recurrence = { ...task, startDate: task.dueDate }
  const dueCount = countOccurrences(recurrence, todayDate)
  const date = dueCount === 0 ? null : getOccurrenceDate(recurrence, dueCount - 1)
  return date === null || task.doneDates.includes(date) ? null : date
}

/** The occurrence that is due, or else the next one. Returns null for a series that has ended. */
export function findCurrentOccurrence(task: TaskOverview, todayDate: LocalDate): TaskOccurrence | null {
  if (task.frequency === null)
    return toTaskOccurrence(task)
  const date = findLatestDueDate(task, todayDate) ?? listOpenDates(task, { startDate: todayDate, endDate: MAX_DATE }, 1)[0]
  return date === undefined ? null : toTaskOccurrence(task, date)
}
