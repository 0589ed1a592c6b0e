import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { Subject, SubjectLabel } from '@/domain/school/school'
import type { TimetableSettings, TimetableSlot } from '@/domain/school/timetable'
import { insertRows, upsertRows } from '@/db/rows'
import { DEFAULT_TIMETABLE_SETTINGS } from '@/domain/school/timetable'
import { listSubjects, SUBJECT_COLUMNS } from './subjects'

const SLOT_COLUMNS = 'weekday, start_minute AS startMinute, end_minute AS endMinute, room'

export function listTimetableSlots(executor: SqlExecutor) {
  return executor.listRows<TimetableSlot>(
    `SELECT subject_id AS subjectId, ${SLOT_COLUMNS} FROM timetable_slots ORDER BY weekday, start_minute`,
  )
}

export function listLabelledSlots(executor: SqlExecutor) {
  return executor.listRows<TimetableSlot & SubjectLabel>(
    `SELECT ${SUBJECT_COLUMNS}, ${SLOT_COLUMNS} FROM timetable_slots JOIN subjects ON subjects.id = subject_id`,
  )
}

/** Replaces the whole timetable. */
export async function updateTimetableSlots(transaction: SqlExecutor, slots: readonly TimetableSlot[]) {
  await transaction.runStatement('DELETE FROM timetable_slots')
  await insertRows(transaction, 'timetable_slots', slots)
}

export async function getTimetableSettings(executor: SqlExecutor): Promise<TimetableSettings> {
  const row = await executor.findRow<SqlRow<TimetableSettings>>(
    `SELECT has_weekend AS hasWeekend, start_hour AS startHour, end_hour AS endHour,
       term_start_date AS termStartDate, term_end_date AS termEndDate
     FROM timetable_settings`,
  )
  return row ? { ...row, hasWeekend: row.hasWeekend === 1 } : DEFAULT_TIMETABLE_SETTINGS
}

export function upsertTimetableSettings(executor: SqlExecutor, settings: TimetableSettings) {
  return upsertRows(executor, 'timetable_settings', [{ id: 1, ...settings }])
}

export interface Timetable {
  subjects: Subject[]
  slots: TimetableSlot[]
  settings: TimetableSettings
}

export async function getTimetable(executor: SqlExecutor): Promise<Timetable> {
  return {
    subjects: await listSubjects(executor),
    slots: await listTimetableSlots(executor),
    settings: await getTimetableSettings(executor),
  }
}
