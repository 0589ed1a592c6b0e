import type { SqlExecutor } from '@/db/database'
import type { AgendaItem } from '@/domain/agenda/agenda-item'
import type { DateRange, LocalDate } from '@/domain/date'
import { listRoutines } from '@/db/gym/routines'
import { listDates } from '@/domain/date'
import { isLastDoneOn, listScheduledRoutines } from '@/domain/gym/routine-schedule'

/** The agenda's items for scheduled routines. A schedule does not apply to past dates, so they start at `todayDate`. */
export async function loadRoutineItems(executor: SqlExecutor, dateRange: DateRange, todayDate: LocalDate) {
  const routines = await listRoutines(executor)
  const dates = listDates(dateRange).filter(date => date >= todayDate)
  return dates.flatMap(date => listScheduledRoutines(routines, date).map((routine): AgendaItem => ({
    id: `${routine.id}:${date}`,
    kind: 'routine',
    date,
    time: null,
    title: routine.name,
    detail: '',
    color: 'orange',
    isDone: isLastDoneOn(routine, date),
    routineId: routine.id,
    target: { name: 'Gym' },
  })))
}
