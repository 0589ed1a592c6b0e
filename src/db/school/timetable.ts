import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { DateRange, LocalDate } from '@/domain/date'
import type { ClassSchedule } from '@/domain/school/class-schedule'
import type { TermOverview } from '@/domain/school/term'
import type { TimetableSettings, TimetableSlot } from '@/domain/school/timetable'
import { insertRows, upsertRows } from '@/db/rows'
import { DEFAULT_TIMETABLE_SETTINGS } from '@/domain/school/timetable'
import { getTermOverview } from './terms'

const IS_IN_TERM = 'subject_id IN (SELECT id FROM subjects WHERE term_id = ?)'

const SELECT_DATE_BEFORE_NEXT_TERM = `
  SELECT date(min(later.start_date), '-1 day') FROM terms AS later WHERE later.start_date > coalesce(terms.start_date, '')`

export function listTimetableSlots(executor: SqlExecutor, termId: string) {
  return executor.listRows<TimetableSlot>(
    `SELECT subject_id AS subjectId, weekday, week, start_minute AS startMinute, end_minute AS endMinute, room
     FROM timetable_slots WHERE ${IS_IN_TERM} ORDER BY weekday, start_minute`,
    [termId],
  )
}

/**
 * The slots of the terms that overlap `dateRange`, and its holidays, in one statement because Home reads them.
 * An open end of a term becomes that end of the range.
 */
export async function getClassSchedule(executor: SqlExecutor, { startDate, endDate }: DateRange): Promise<ClassSchedule> {
  const row = await executor.getRow<SqlRow<ClassSchedule>>(
    `WITH bounds (min_date, max_date) AS (VALUES (?, ?)),
       term AS MATERIALIZED (
         SELECT id, rotation_start_date, coalesce(start_date, min_date) AS start_date,
           coalesce(end_date, (${SELECT_DATE_BEFORE_NEXT_TERM}), max_date) AS end_date
         FROM terms, bounds
       )
     SELECT (
       SELECT json_group_array(json_object(
         'subjectId', subject_id, 'subjectName', name, 'subjectColor', color, 'weekday', weekday, 'week', week,
         'startMinute', start_minute, 'endMinute', end_minute, 'room', room, 'termId', term_id,
         'rotationStartDate', rotation_start_date, 'startDate', start_date, 'endDate', end_date
       ))
       FROM term JOIN subjects ON term_id = term.id JOIN timetable_slots ON subject_id = subjects.id
       WHERE end_date >= min_date AND start_date <= max_date
     ) AS slots, (
       SELECT json_group_array(json_object('id', id, 'name', name, 'startDate', start_date, 'endDate', end_date))
       FROM holidays WHERE end_date >= min_date AND start_date <= max_date
     ) AS holidays
     FROM bounds`,
    [startDate, endDate],
  )
  return { slots: JSON.parse(row.slots), holidays: JSON.parse(row.holidays) }
}

/** Replaces the whole timetable of a term. */
export async function updateTimetableSlots(
  transaction: SqlExecutor,
  { termId, slots }: { termId: string, slots: readonly TimetableSlot[] },
) {
  await transaction.runStatement(`DELETE FROM timetable_slots WHERE ${IS_IN_TERM}`, [termId])
  await insertRows(transaction, 'timetable_slots', slots)
}

/** Returns null until the settings are first saved. */
export async function findTimetableSettings(executor: SqlExecutor): Promise<TimetableSettings | null> {
  const row = await executor.findRow<SqlRow<TimetableSettings>>(
    `SELECT has_weekend AS hasWeekend, start_hour AS startHour, end_hour AS endHour, reminder_lead_min AS reminderLeadMin
     FROM timetable_settings`,
  )
  return row && { ...row, hasWeekend: row.hasWeekend === 1 }
}

export function upsertTimetableSettings(executor: SqlExecutor, settings: TimetableSettings) {
  return upsertRows(executor, 'timetable_settings', [{ id: 1, ...settings }])
}

export interface Timetable {
  term: TermOverview
  slots: TimetableSlot[]
  settings: TimetableSettings
}

export async function getTimetable(executor: SqlExecutor, termId: string | null, todayDate: LocalDate): Promise<Timetable> {
  const term = await getTermOverview(executor, termId, todayDate)
  return {
    term,
    slots: await listTimetableSlots(executor, term.id),
    settings: await findTimetableSettings(executor) ?? DEFAULT_TIMETABLE_SETTINGS,
  }
}
