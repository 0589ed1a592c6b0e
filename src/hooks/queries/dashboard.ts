import type { FirstStep } from '@/domain/dashboard/layout'
import { listDoneFirstSteps } from '@/db/dashboard/first-steps'
import { addDaysToDate } from '@/domain/date'
import { useTodayDate } from '@/hooks/use-clock'
import { useSetting } from '@/hooks/use-settings'
import { rootKeys } from '@/lib/query-keys'
import { loadHomeTotals } from '@/services/dashboard/home-totals'
import { useAgendaQuery } from './agenda'
import { useDatabaseQuery } from './base'
import { useHabitCalendar } from './habits'

export function useHomeTotalsQuery() {
  const calendar = useHabitCalendar()
  return useDatabaseQuery([...rootKeys.homeTotals, calendar], database => loadHomeTotals(database, calendar))
}

/** Today and tomorrow are one read, which every card of Home shares. */
export function useHomeAgendaQuery() {
  const todayDate = useTodayDate()
  const tomorrowDate = addDaysToDate(todayDate, 1)
  const { data: itemsByDate, error, refetch } = useAgendaQuery({ startDate: todayDate, endDate: tomorrowDate })
  const data = itemsByDate && { todayItems: itemsByDate[todayDate] ?? [], tomorrowItems: itemsByDate[tomorrowDate] ?? [] }
  return { data, error, refetch }
}

/** A restore is never among them, because it removes every step. */
export function useDoneFirstSteps(): FirstStep[] {
  const { data: steps = [] } = useDatabaseQuery(rootKeys.firstSteps, listDoneFirstSteps)
  return useSetting('hasImportedData') ? [...steps, 'import'] : steps
}
