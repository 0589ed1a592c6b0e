import type { CacheUpdate } from './base'
import type { DateRange } from '@/domain/date'
import type { HabitCalendar, HabitLog, HabitStatus } from '@/domain/habits/habit'
import { deleteHabitLog, insertHabitLog, listHabitLogs } from '@/db/habits/habit-logs'
import { deleteHabit, listHabits, updateHabitOrder, upsertHabit } from '@/db/habits/habits'
import { getMonthRange } from '@/domain/date'
import { addLogCount, applyLogChange } from '@/domain/habits/habit-status'
import { useTodayDate } from '@/hooks/use-clock'
import { useWeekStartsOn } from '@/hooks/use-settings'
import { rootKeys } from '@/lib/query-keys'
import { findHabitStatus, loadHabitStatuses } from '@/services/habits/habit-status'
import { useDatabaseMutation, useDatabaseQuery, useServiceQuery } from './base'

const habitKeys = {
  list: (isArchived: boolean) => [...rootKeys.habits, 'list', isArchived],
  statuses: (calendar: HabitCalendar) => [...rootKeys.habits, 'statuses', calendar],
  status: (habitId: string, calendar: HabitCalendar) => [...rootKeys.habits, 'status', habitId, calendar],
  logs: (habitId: string, dateRange: DateRange) => [...rootKeys.habits, 'logs', habitId, dateRange],
}

function useHabitCalendar(): HabitCalendar {
  return { todayDate: useTodayDate(), weekStartsOn: useWeekStartsOn() }
}

export function useHabitListQuery(filter: { isArchived: boolean }) {
  return useDatabaseQuery(habitKeys.list(filter.isArchived), database => listHabits(database, filter))
}

export function useHabitStatusesQuery() {
  return useServiceQuery(habitKeys.statuses(useHabitCalendar()), loadHabitStatuses)
}

export function useHabitStatusQuery(habitId: string) {
  return useServiceQuery(habitKeys.status(habitId, useHabitCalendar()), context => findHabitStatus(context, habitId))
}

export function useHabitLogRangeQuery(habitId: string, dateRange: DateRange) {
  return useDatabaseQuery(habitKeys.logs(habitId, dateRange), database => listHabitLogs(database, habitId, dateRange))
}

export function useSaveHabitMutation() {
  return useDatabaseMutation(upsertHabit, ['habits'])
}

export function useDeleteHabitMutation() {
  return useDatabaseMutation(deleteHabit, ['habits'])
}

export function useReorderHabitsMutation() {
  return useDatabaseMutation(updateHabitOrder, ['habits'])
}

function listLogUpdates(change: HabitLog, calendar: HabitCalendar): CacheUpdate[] {
  const updateStatus = (status: HabitStatus | null) => status && applyLogChange(status, change, calendar)
  return [
    { queryKey: habitKeys.statuses(calendar), updateData: (statuses: HabitStatus[]) => statuses.map(updateStatus) },
    { queryKey: habitKeys.status(change.habitId, calendar), updateData: updateStatus },
    {
      queryKey: habitKeys.logs(change.habitId, getMonthRange(change.date)),
      updateData: (habitLogs: HabitLog[]) => addLogCount(habitLogs, change),
    },
  ]
}

export function useAddHabitLogMutation() {
  const calendar = useHabitCalendar()
  return useDatabaseMutation(insertHabitLog, ['habits'], {
    listCacheUpdates: habitDay => listLogUpdates({ ...habitDay, count: 1 }, calendar),
  })
}

export function useDeleteHabitLogMutation() {
  const calendar = useHabitCalendar()
  return useDatabaseMutation(deleteHabitLog, ['habits'], {
    listCacheUpdates: habitDay => listLogUpdates({ ...habitDay, count: -1 }, calendar),
  })
}
