import type { SqlExecutor } from '@/db/database'
import type { AgendaItem } from '@/domain/agenda/agenda-item'
import type { DateRange, LocalDate } from '@/domain/date'
import type { AssignmentOverview } from '@/domain/school/school'
import { minutesInDay } from 'date-fns/constants'
import { compact } from 'es-toolkit/array/compact'
import { listAssignmentsInRange } from '@/db/school/assignments'
import { listExamsInRange } from '@/db/school/exams'
import { getClassSchedule } from '@/db/school/timetable'
import { listCommonDates, listOverdueItems } from '@/domain/agenda/agenda-item'
import { getMinuteOfDay, isDateInRange, toLocalDate, toTimeRange } from '@/domain/date'
import { listClassOccurrences } from '@/domain/school/class-schedule'

function toDateAndTime(startAt: number, durationMin: number): Pick<AgendaItem, 'date' | 'time'> {
  const startMinute = getMinuteOfDay(startAt)
  return { date: toLocalDate(startAt), time: { startMinute, endMinute: Math.min(startMinute + durationMin, minutesInDay) } }
}

/** The classes, and the holidays that replace them. */
export async function loadClassItems(executor: SqlExecutor, dateRange: DateRange): Promise<AgendaItem[]> {
  const schedule = await getClassSchedule(executor, dateRange)
  const holidayItems = schedule.holidays.flatMap(holiday => listCommonDates(holiday, dateRange).map((date): AgendaItem => ({
    id: `${holiday.id}:${date}`,
    kind: 'holiday',
    date,
    time: null,
    title: holiday.name,
    detail: '',
    color: 'yellow',
    target: { name: 'Terms' },
  })))
  const classItems = listClassOccurrences(schedule, dateRange).map(({ id, date, slot }): AgendaItem => ({
    id,
    kind: 'class',
    date,
    time: { startMinute: slot.startMinute, endMinute: slot.endMinute },
    title: slot.subjectName,
    detail: slot.room,
    color: slot.subjectColor,
    target: { name: 'Timetable', params: { termId: slot.termId, date } },
  }))
  return [...holidayItems, ...classItems]
}

export async function loadExamItems(executor: SqlExecutor, dateRange: DateRange): Promise<AgendaItem[]> {
  const exams = await listExamsInRange(executor, toTimeRange(dateRange))
  return exams.map(exam => ({
    ...toDateAndTime(exam.startsAt, exam.durationMin ?? 0),
    id: exam.id,
    kind: 'exam',
    title: exam.title,
    detail: compact([exam.subjectName, exam.room]).join(' · '),
    color: exam.subjectColor,
    target: { name: 'ExamDetail', params: { examId: exam.id } },
  }))
}

/** Like a task, an overdue assignment is repeated today while it is open, and afterwards on the date of its completion. */
function listAssignmentItems(assignment: AssignmentOverview, todayDate: LocalDate): AgendaItem[] {
  const { id, title, dueAt, isDone, doneAt } = assignment
  const item: AgendaItem = {
    ...toDateAndTime(dueAt, 0),
    id,
    kind: 'assignment',
    title,
    detail: assignment.subjectName,
    color: assignment.subjectColor,
    isDone,
    checkTarget: { kind: 'assignment', assignmentId: id },
    target: { name: 'AssignmentEditor', params: { assignmentId: id } },
  }
  return [item, ...listOverdueItems(item, isDone ? toLocalDate(doneAt ?? dueAt) : todayDate)]
}

export async function loadAssignmentItems(executor: SqlExecutor, dateRange: DateRange, todayDate: LocalDate) {
  const assignments = await listAssignmentsInRange(executor, toTimeRange(dateRange))
  return assignments
    .flatMap(assignment => listAssignmentItems(assignment, todayDate))
    .filter(item => isDateInRange(item.date, dateRange))
}
