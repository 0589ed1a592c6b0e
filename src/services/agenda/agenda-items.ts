import type { RouteTarget } from '@/config/routes'
import type { SqlExecutor } from '@/db/database'
import type { AgendaItem } from '@/domain/agenda/agenda-item'
import type { DateRange, LocalDate } from '@/domain/date'
import type { ServiceContext } from '@/services/dependencies'
import { groupBy } from 'es-toolkit/array/groupBy'
import { listEventsInRange } from '@/db/agenda/events'
import { listOpenGoals } from '@/db/goals/goals'
import { listAssignmentsInRange } from '@/db/school/assignments'
import { listExamsInRange } from '@/db/school/exams'
import { getTimetableSettings, listLabelledSlots } from '@/db/school/timetable'
import { listEventItems } from '@/domain/agenda/agenda-item'
import { getMinuteOfDay, getWeekday, listDates, toLocalDate, toTimeRange } from '@/domain/date'
import { isDateInTerm } from '@/domain/school/timetable'
import { getTodayDate } from '@/services/calendar'
import { loadRoutineItems } from '@/services/gym/scheduled-routines'
import { loadTripItems } from '@/services/trips/trip-agenda-items'

type AgendaSource = (executor: SqlExecutor, dateRange: DateRange, todayDate: LocalDate) => Promise<AgendaItem[]>

function toDateAndTime(instant: number): Pick<AgendaItem, 'date' | 'time'> {
  const minuteOfDay = getMinuteOfDay(instant)
  return { date: toLocalDate(instant), time: { startMinute: minuteOfDay, endMinute: minuteOfDay } }
}

const loadEventItems: AgendaSource = async (executor, dateRange) => {
  const events = await listEventsInRange(executor, dateRange)
  return events.flatMap(event => listEventItems(event, dateRange))
}

const loadGoalItems: AgendaSource = async (executor, { startDate, endDate }) => {
  const goals = await listOpenGoals(executor)
  return goals.flatMap(({ id, title, dueDate }): AgendaItem[] => {
    if (dueDate === null || dueDate < startDate || dueDate > endDate)
      return []
    const target: RouteTarget = { name: 'GoalDetail', params: { goalId: id } }
    return [{ id, kind: 'goal', date: dueDate, time: null, title, detail: '', color: 'green', target }]
  })
}

const loadClassItems: AgendaSource = async (executor, dateRange) => {
  const slotsByWeekday = groupBy(await listLabelledSlots(executor), slot => slot.weekday)
  const settings = await getTimetableSettings(executor)
  const termDates = listDates(dateRange).filter(date => isDateInTerm(date, settings))
  return termDates.flatMap(date => (slotsByWeekday[getWeekday(date)] ?? []).map((slot): AgendaItem => ({
    id: `class:${date}:${slot.startMinute}`,
    kind: 'class',
    date,
    time: { startMinute: slot.startMinute, endMinute: slot.endMinute },
    title: slot.subjectName,
    detail: slot.room,
    color: slot.subjectColor,
    target: { name: 'Timetable' },
  })))
}

const loadExamItems: AgendaSource = async (executor, dateRange) => {
  const exams = await listExamsInRange(executor, toTimeRange(dateRange))
  return exams.map(exam => ({
    ...toDateAndTime(exam.startsAt),
    id: exam.id,
    kind: 'exam',
    title: exam.title,
    detail: exam.subjectName,
    color: exam.subjectColor,
    target: { name: 'ExamDetail', params: { examId: exam.id } },
  }))
}

const loadAssignmentItems: AgendaSource = async (executor, dateRange) => {
  const assignments = await listAssignmentsInRange(executor, toTimeRange(dateRange))
  return assignments.map(assignment => ({
    ...toDateAndTime(assignment.dueAt),
    id: assignment.id,
    kind: 'assignment',
    title: assignment.title,
    detail: assignment.subjectName,
    color: assignment.subjectColor,
    isDone: assignment.isDone,
    target: { name: 'AssignmentEditor', params: { assignmentId: assignment.id } },
  }))
}

const GENERAL_SOURCES = [loadEventItems, loadGoalItems, loadTripItems, loadRoutineItems]
const SCHOOL_SOURCES = [loadClassItems, loadExamItems, loadAssignmentItems]

/** The items of each date that has any: all-day items first, then by start time. */
export async function loadAgenda(context: ServiceContext, dateRange: DateRange): Promise<Record<LocalDate, AgendaItem[]>> {
  const { database, settingsStore } = context
  const sources = settingsStore.getState().isStudiesHidden ? GENERAL_SOURCES : [...GENERAL_SOURCES, ...SCHOOL_SOURCES]
  const items = (await Promise.all(sources.map(loadItems => loadItems(database, dateRange, getTodayDate(context))))).flat()
  items.sort((first, second) => (first.time?.startMinute ?? -1) - (second.time?.startMinute ?? -1))
  return groupBy(items, item => item.date)
}

export async function loadDayAgenda(context: ServiceContext, date: LocalDate): Promise<AgendaItem[]> {
  return (await loadAgenda(context, { startDate: date, endDate: date }))[date] ?? []
}
