import type { SqlExecutor } from '@/db/database'
import type { DateRange, LocalDate } from '@/domain/date'
import { listRoutines } from '@/db/gym/routines'
import { listDates } from '@/domain/date'
import { listScheduledRoutines, toRoutineAgendaItem } from '@/domain/gym/routine-schedule'

/** The agenda's items for scheduled routines. A schedule does not apply to past dates, so they start at `todayDate`. */
export async function loadRoutineItems(executor: SqlExecutor, dateRange: DateRange, todayDate: LocalDate) {
  const routines = await listRoutines(executor)
  const dates = listDates(dateRange).filter(date => date >= todayDate)
  return dates.flatMap(date => listScheduledRoutines(routines, date).map(routine => toRoutineAgendaItem(routine, date)))
}
