import type { Reminder } from '@/domain/reminders/reminder'
import type { ServiceContext } from '@/services/dependencies'
import { compact } from 'es-toolkit/array/compact'
import { findTimetableSettings, getClassSchedule } from '@/db/school/timetable'
import { addDaysToDate, toInstant } from '@/domain/date'
import { MAX_REMINDER_COUNT } from '@/domain/reminders/reminder'
import { listClassOccurrences } from '@/domain/school/class-schedule'
import { getTodayDate } from '@/services/calendar'
import { createLeadReminder } from './lead-reminder'

const LOOKAHEAD_DAY_COUNT = 52 * 7

export async function listClassReminders(context: ServiceContext): Promise<Reminder[]> {
  const { database, settingsStore, clock } = context
  const reminderLeadMin = (await findTimetableSettings(database))?.reminderLeadMin ?? null
  if (reminderLeadMin === null || settingsStore.getState().isStudiesHidden)
    return []
  const getDate = (dayOffset: number) => addDaysToDate(getTodayDate(context), dayOffset)
  const schedule = await getClassSchedule(database, { startDate: getDate(0), endDate: getDate(LOOKAHEAD_DAY_COUNT) })

  const reminders: Reminder[] = []
  // Week by week, because a full timetable reaches the limit within two or three.
  for (let dayOffset = 0; dayOffset < LOOKAHEAD_DAY_COUNT && reminders.length <= MAX_REMINDER_COUNT; dayOffset += 7) {
    const occurrences = listClassOccurrences(schedule, { startDate: getDate(dayOffset), endDate: getDate(dayOffset + 6) })
    const weekReminders = compact(occurrences.map(({ id, date, slot }) => createLeadReminder(context, {
      id,
      title: compact([slot.subjectName, slot.room]).join(' · '),
      dueAt: toInstant(date, slot.startMinute),
      reminderLeadMin,
      target: { name: 'Timetable', params: { termId: slot.termId, date } },
    })))
    reminders.push(...weekReminders.filter(({ fireTimes }) => fireTimes[0]! > clock.getNow()))
  }
  return reminders
}
