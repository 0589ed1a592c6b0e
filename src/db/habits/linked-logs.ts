import type { SqlExecutor } from '@/db/database'
import type { LinkedActivity } from '@/domain/habits/habit'
import { toLocalDate } from '@/domain/date'

const SOURCE_COLUMNS = { workout: 'workout_id', cardio: 'cardio_session_id', study: 'study_session_id' } as const

interface LogSource {
  id: string
  startedAt: number
}

/** Adds one step to each linked habit, on the date on which `source` started. Deleting the source cascades to its logs. */
async function upsertLinkedLogs(transaction: SqlExecutor, activity: LinkedActivity, source: LogSource) {
  const sourceColumn = SOURCE_COLUMNS[activity]
  const date = toLocalDate(source.startedAt)
  await transaction.runStatement(
    `UPDATE habit_logs SET date = ? WHERE ${sourceColumn} = ? AND date <> ?`,
    [date, source.id, date],
  )
  await transaction.runStatement(
    `INSERT INTO habit_logs (habit_id, amount, date, ${sourceColumn})
     SELECT id, step, ?, ? FROM habits WHERE linked_activity = ? AND NOT is_archived AND start_date <= ?
     ON CONFLICT DO NOTHING`,
    [date, source.id, activity, date],
  )
}

export function upsertCardioHabitLogs(transaction: SqlExecutor, cardioSession: LogSource) {
  return upsertLinkedLogs(transaction, 'cardio', cardioSession)
}

export function upsertWorkoutHabitLogs(transaction: SqlExecutor, workout: LogSource) {
  return upsertLinkedLogs(transaction, 'workout', workout)
}

export function upsertStudyHabitLogs(transaction: SqlExecutor, studySession: LogSource) {
  return upsertLinkedLogs(transaction, 'study', studySession)
}
