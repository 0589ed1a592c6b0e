import type { SqlExecutor } from '@/db/database'
import type { HabitDay, LinkedActivity } from '@/domain/habits/habit'
import { toLocalDate } from '@/domain/date'
import { deleteOutdatedCheckpoint } from './habit-checkpoints'

const SOURCE_COLUMNS = { workout: 'workout_id', study: 'study_session_id' } as const

interface LogSource {
  id: string
  startedAt: number
}

/** Logs each linked habit once, on the date on which `source` started. Deleting the source cascades to its logs. */
async function upsertLinkedLogs(transaction: SqlExecutor, activity: LinkedActivity, source: LogSource) {
  const sourceColumn = SOURCE_COLUMNS[activity]
  const date = toLocalDate(source.startedAt)
  const listLoggedDays = () =>
    transaction.listRows<HabitDay>(`SELECT habit_id AS habitId, date FROM habit_logs WHERE ${sourceColumn} = ?`, [source.id])

  const previousDays = await listLoggedDays()
  await transaction.runStatement(`UPDATE habit_logs SET date = ? WHERE ${sourceColumn} = ?`, [date, source.id])
  await transaction.runStatement(
    `INSERT INTO habit_logs (habit_id, date, ${sourceColumn})
     SELECT id, ?, ? FROM habits WHERE linked_activity = ? AND NOT is_archived AND start_date <= ?
     ON CONFLICT DO NOTHING`,
    [date, source.id, activity, date],
  )
  for (const habitDay of [...previousDays, ...await listLoggedDays()])
    await deleteOutdatedCheckpoint(transaction, habitDay)
}

export function upsertWorkoutHabitLogs(transaction: SqlExecutor, workout: LogSource) {
  return upsertLinkedLogs(transaction, 'workout', workout)
}

export function upsertStudyHabitLogs(transaction: SqlExecutor, studySession: LogSource) {
  return upsertLinkedLogs(transaction, 'study', studySession)
}
