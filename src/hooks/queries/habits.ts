import type { DateRange } from '@/domain/date'
import type { HabitCalendar } from '@/domain/habits/habit'
import { deleteHabitLog, insertHabitLog, listHabitLogs } from '@/db/habits/habit-logs'
import { deleteHabit, listHabits, updateHabitOrder, upsertHabit } from '@/db/habits/habits'
import { useTodayDate } from '@/hooks/use-clock'
import { useWeekStartsOn } from '@/hooks/use-settings'
import { rootKeys } from '@/lib/query-keys'
import { findHabitStatus, loadHabitStatuses } from '@/services/habits/habit-status'
import { useDatabaseMutation, useDatabaseQuery, useServiceQuery } from './base'
import { useReminderSourceMutation } from './reminders'

const habitKeys = {
  list: (isArchived: boolean) => [...rootKeys.habits, 'list', isArchived],
  statuses: (calendar: HabitCalendar) => [...rootKeys.habits, 'statuses', calendar],
  status: (habitId: string, calendar: HabitCalendar) => [...rootKeys.habits, 'status', habitId, calendar],
  logs: (habitId: string, dateRange: DateRange) => [...rootKeys.habits, 'logs', habitId, dateRange],
}

function useHabitCalendar(): HabitCalendar {
  return { todayDate: useTodayDate(), weekStartsOn: useWeekStartsOn() }
}

export function useHabitsQuery(filter: { isArchived: boolean }) {
  return useDatabaseQuery(habitKeys.list(filter.isArchived), database => listHabits(database, filter))
}

export function useHabitStatusesQuery() {
  return useServiceQuery(habitKeys.statuses(useHabitCalendar()), loadHabitStatuses)
}

export function useHabitStatusQuery(habitId: string) {
  return useServiceQuery(habitKeys.status(habitId, useHabitCalendar()), context => findHabitStatus(context, habitId))
}

export function useHabitLogsQuery(habitId: string, dateRange: DateRange) {
  return useDatabaseQuery(habitKeys.logs(habitId, dateRange), database => listHabitLogs(database, habitId, dateRange))
}

export function useSaveHabitMutation() {
  return useReminderSourceMutation(upsertHabit, [rootKeys.habits])
}

export function useDeleteHabitMutation() {
  return useReminderSourceMutation(deleteHabit, [rootKeys.habits])
}

export function useReorderHabitsMutation() {
  return useDatabaseMutation(updateHabitOrder, [rootKeys.habits])
}

export function useAddHabitLogMutation() {
  return useReminderSourceMutation(insertHabitLog, [rootKeys.habits])
}

export function useRemoveHabitLogMutation() {
  return useReminderSourceMutation(deleteHabitLog, [rootKeys.habits])
}
