import type { SubjectLabel } from './school'
import type { Holiday } from './term'
import type { RotationWeek, TimetableSlot } from './timetable'
import type { DateRange, LocalDate } from '@/domain/date'
import { groupBy } from 'es-toolkit/array/groupBy'
import { countDaysBetween, getWeekday, isDateInRange, listDates } from '@/domain/date'

/** A slot with the dates of its term. */
export interface ScheduledSlot extends TimetableSlot, SubjectLabel, DateRange {
  termId: string
  rotationStartDate: LocalDate
}

export interface ClassSchedule {
  slots: ScheduledSlot[]
  holidays: Holiday[]
}

/** Weeks alternate by the calendar, also through holidays. */
export function getRotationWeek(date: LocalDate, rotationStartDate: LocalDate): RotationWeek {
  return Math.floor(countDaysBetween(rotationStartDate, date) / 7) % 2 === 0 ? 'A' : 'B'
}

function isSlotActive(slot: ScheduledSlot, date: LocalDate): boolean {
  return isDateInRange(date, slot) && (slot.week === null || slot.week === getRotationWeek(date, slot.rotationStartDate))
}

/** The classes that take place in `dateRange`, in date order. */
export function listClassOccurrences({ slots, holidays }: ClassSchedule, dateRange: DateRange) {
  const slotsByWeekday = groupBy(slots, slot => slot.weekday)
  return listDates(dateRange)
    .filter(date => !holidays.some(holiday => isDateInRange(date, holiday)))
    .flatMap(date => (slotsByWeekday[getWeekday(date)] ?? [])
      .filter(slot => isSlotActive(slot, date))
      .map(slot => ({ id: `${slot.subjectId}:${date}:${slot.startMinute}`, date, slot })))
}
