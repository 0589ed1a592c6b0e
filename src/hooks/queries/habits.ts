import type { CacheUpdate } from './base'
import type { DateRange, LocalDate } from '@/domain/date'
import type { HabitCalendar, HabitDay, HabitLog, HabitStatus, StoredHabit } from '@/domain/habits/habit'
import type { HabitDays } from '@/services/habits/habit-days'
import { updateHabitCount } from '@/db/habits/habit-logs'
import { deleteHabitPause, listHabitPauses, updateHabitArchived, updateHabitPauseEnds, upsertHabitPause } from '@/db/habits/habit-skips'
import { deleteHabit, listHabits, updateHabitOrder, upsertHabits } from '@/db/habits/habits'
import { addDaysToDate, getMonthRange } from '@/domain/date'
import { addLogCount, applyLogChange } from '@/domain/habits/habit-status'
import { useTodayDate } from '@/hooks/use-clock'
import { useWeekStartsOn } from '@/hooks/use-settings'
import { rootKeys } from '@/lib/query-keys'
import { loadHabitDays, saveHabitDay } from '@/services/habits/habit-days'
import { findHabitStatus, loadHabitStatuses } from '@/services/habits/habit-status'
import { useDatabaseMutation, useDatabaseQuery, useServiceMutation, useServiceQuery } from './base'

const habitKeys = {
  list: (isArchived: boolean) => [...rootKeys.habits, 'list', isArchived],
  statuses: (calendar: HabitCalendar) => [...rootKeys.habits, 'statuses', calendar],
  status: (habitId: string, calendar: HabitCalendar) => [...rootKeys.habits, 'status', habitId, calendar],
  days: (habitId: string) => [...rootKeys.habits, 'days', habitId],
  dayRange: (habitId: string, dateRange: DateRange) => [...habitKeys.days(habitId), dateRange],
  pauses: [...rootKeys.habits, 'pauses'],
}

export function useHabitCalendar(): HabitCalendar {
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

/** The month of `date`, and the rest of each week that overlaps it. */
export function useHabitMonthQuery(habitId: string, date: LocalDate) {
  const { startDate, endDate } = getMonthRange(date)
  const dateRange = { startDate: addDaysToDate(startDate, -6), endDate: addDaysToDate(endDate, 6) }
  return useDatabaseQuery(habitKeys.dayRange(habitId, dateRange), database => loadHabitDays(database, habitId, dateRange))
}

export function useHabitPausesQuery() {
  return useDatabaseQuery(habitKeys.pauses, listHabitPauses)
}

export function useSaveHabitMutation() {
  return useDatabaseMutation((transaction, habit: StoredHabit) => upsertHabits(transaction, [habit]), ['habits'])
}

export function useSetHabitArchivedMutation() {
  const date = useTodayDate()
  return useDatabaseMutation(
    (transaction, change: { habitId: string, isArchived: boolean }) => updateHabitArchived(transaction, { ...change, date }),
    ['habits'],
  )
}

export function useSaveHabitDayMutation() {
  return useServiceMutation(saveHabitDay)
}

export function useSaveHabitPauseMutation() {
  return useDatabaseMutation(upsertHabitPause, ['habits'])
}

export function useDeleteHabitPauseMutation() {
  return useDatabaseMutation(deleteHabitPause, ['habits'])
}

export function useResumeHabitsMutation() {
  return useDatabaseMutation(updateHabitPauseEnds, ['habits'])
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
      queryKey: habitKeys.days(change.habitId),
      updateData: (days: HabitDays) => ({ ...days, habitLogs: addLogCount(days.habitLogs, change) }),
    },
  ]
}

/** Adds `count`, which can be negative, to a day. */
export function useAddHabitCountMutation() {
  const calendar = useHabitCalendar()
  return useDatabaseMutation(
    (transaction, change: HabitLog) => updateHabitCount(transaction, change, storedCount => storedCount + change.count),
    ['habits'],
    { listCacheUpdates: change => listLogUpdates(change, calendar) },
  )
}

/** Does nothing on a day that already has a relapse. */
export function useLogRelapseMutation() {
  const calendar = useHabitCalendar()
  return useDatabaseMutation(
    (transaction, habitDay: HabitDay) => updateHabitCount(transaction, habitDay, storedCount => Math.max(storedCount, 1)),
    ['habits'],
    { listCacheUpdates: habitDay => listLogUpdates({ ...habitDay, count: 1 }, calendar) },
  )
}
