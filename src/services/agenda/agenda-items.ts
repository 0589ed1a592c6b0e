import type { RouteTarget } from '@/config/routes'
import type { SqlExecutor } from '@/db/database'
import type { AgendaItem, AgendaItemsByDate } from '@/domain/agenda/agenda-item'
import type { DateRange, LocalDate } from '@/domain/date'
import type { ServiceContext } from '@/services/dependencies'
import { listEventsInRange } from '@/db/agenda/events'
import { listOpenGoals } from '@/db/goals/goals'
import { groupAgendaItems, listEventItems } from '@/domain/agenda/agenda-item'
import { getTodayDate } from '@/services/calendar'
import { loadRoutineItems } from '@/services/gym/scheduled-routines'
import { loadAssignmentItems, loadClassItems, loadExamItems } from '@/services/school/school-agenda-items'
import { loadTaskItems } from '@/services/tasks/task-agenda-items'
import { loadTripItems } from '@/services/trips/trip-agenda-items'

type AgendaSource = (executor: SqlExecutor, dateRange: DateRange, todayDate: LocalDate) => Promise<AgendaItem[]>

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

const GENERAL_SOURCES: AgendaSource[] = [loadTaskItems, loadEventItems, loadGoalItems, loadTripItems, loadRoutineItems]
const SCHOOL_SOURCES: AgendaSource[] = [loadClassItems, loadExamItems, loadAssignmentItems]

/** The app's own items. The phone's calendars are a separate query, so that their failure or latency does not affect it. */
export async function loadAgenda(context: ServiceContext, dateRange: DateRange): Promise<AgendaItemsByDate> {
  const { database, settingsStore } = context
  const sources = settingsStore.getState().isStudiesHidden ? GENERAL_SOURCES : [...GENERAL_SOURCES, ...SCHOOL_SOURCES]
  const itemLists = await Promise.all(sources.map(loadItems => loadItems(database, dateRange, getTodayDate(context))))
  return groupAgendaItems(itemLists.flat())
}
