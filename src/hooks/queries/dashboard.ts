import type { AgendaItem } from '@/domain/agenda/agenda-item'
import type { FirstStep } from '@/domain/dashboard/layout'
import { useTranslation } from 'react-i18next'
import { listDoneFirstSteps } from '@/db/dashboard/first-steps'
import { sortAgendaItems } from '@/domain/agenda/agenda-item'
import { addDaysToDate } from '@/domain/date'
import { findNextUnscheduledRoutine, toRoutineAgendaItem } from '@/domain/gym/routine-schedule'
import { useTodayDate } from '@/hooks/use-clock'
import { useSetting } from '@/hooks/use-settings'
import { rootKeys } from '@/lib/query-keys'
import { loadHomeTotals } from '@/services/dashboard/home-totals'
import { useAgendaQuery } from './agenda'
import { useDatabaseQuery } from './base'
import { useHabitCalendar } from './habits'
import { useRoutinesQuery } from './routines'

export function useHomeTotalsQuery() {
  const calendar = useHabitCalendar()
  return useDatabaseQuery([...rootKeys.homeTotals, calendar], database => loadHomeTotals(database, calendar))
}

/** The row of the next routine without weekdays, or none. Home's shortcuts read the same query. */
function useNextRoutineItems(): AgendaItem[] {
  const { t } = useTranslation('gym')
  const todayDate = useTodayDate()
  const routine = findNextUnscheduledRoutine(useRoutinesQuery().data ?? [], todayDate)
  return routine ? [{ ...toRoutineAgendaItem(routine, todayDate), detail: t('routine.nextUp') }] : []
}

/** Today and tomorrow are one read, which every card of Home shares. */
export function useHomeAgendaQuery() {
  const todayDate = useTodayDate()
  const tomorrowDate = addDaysToDate(todayDate, 1)
  const nextRoutineItems = useNextRoutineItems()
  const { data: itemsByDate, error } = useAgendaQuery({ startDate: todayDate, endDate: tomorrowDate })
  const data = itemsByDate && {
    todayItems: sortAgendaItems([...itemsByDate[todayDate] ?? [], ...nextRoutineItems]),
    tomorrowItems: itemsByDate[tomorrowDate] ?? [],
  }
  return { data, error }
}

/** Never includes `restore`, because a restore empties `firstSteps`. */
export function useDoneFirstSteps(): FirstStep[] {
  const { data: steps = [] } = useDatabaseQuery(rootKeys.firstSteps, listDoneFirstSteps)
  return useSetting('hasImportedData') ? [...steps, 'import'] : steps
}
