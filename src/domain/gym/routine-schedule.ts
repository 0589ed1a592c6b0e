import type { StoredRoutine } from './routine'
import type { AgendaItem } from '@/domain/agenda/agenda-item'
import type { LocalDate } from '@/domain/date'
import { addDaysToDate, getWeekday, listDates, toLocalDate } from '@/domain/date'

export function listScheduledRoutines(routines: readonly StoredRoutine[], date: LocalDate): StoredRoutine[] {
  const weekday = getWeekday(date)
  return routines.filter(routine => routine.weekdays.includes(weekday))
}

function isLastDoneOn({ lastDoneAt }: StoredRoutine, date: LocalDate): boolean {
  return lastDoneAt !== null && toLocalDate(lastDoneAt) === date
}

/**
 * A routine that is still due today comes first. After an unscheduled routine, the unscheduled ones rotate in list order;
 * otherwise the schedule decides.
 */
export function findNextRoutine(routines: readonly StoredRoutine[], todayDate: LocalDate): StoredRoutine | undefined {
  const dueRoutine = listScheduledRoutines(routines, todayDate).find(routine => !isLastDoneOn(routine, todayDate))
  if (dueRoutine)
    return dueRoutine

  const lastDoneAt = Math.max(...routines.map(routine => routine.lastDoneAt ?? 0))
  const lastRoutine = routines.find(routine => routine.lastDoneAt === lastDoneAt)
  const rotation = routines.filter(routine => routine.weekdays.length === 0)
  if (lastRoutine && rotation.includes(lastRoutine))
    return rotation[(rotation.indexOf(lastRoutine) + 1) % rotation.length]
  const nextDates = listDates({ startDate: addDaysToDate(todayDate, 1), endDate: addDaysToDate(todayDate, 7) })
  return nextDates.flatMap(date => listScheduledRoutines(routines, date))[0] ?? routines[0]
}

/** The next routine when it has no weekdays, so that no agenda lists it. undefined once a routine was done on `todayDate`. */
export function findNextUnscheduledRoutine(routines: readonly StoredRoutine[], todayDate: LocalDate): StoredRoutine | undefined {
  const nextRoutine = findNextRoutine(routines, todayDate)
  const isAnyDoneToday = routines.some(routine => isLastDoneOn(routine, todayDate))
  return nextRoutine?.weekdays.length === 0 && !isAnyDoneToday ? nextRoutine : undefined
}

export function toRoutineAgendaItem(routine: StoredRoutine, date: LocalDate): AgendaItem {
  return {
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
  }
}
