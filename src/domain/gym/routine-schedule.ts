import type { StoredRoutine } from './routine'
import type { LocalDate } from '@/domain/date'
import { maxBy } from 'es-toolkit/array/maxBy'
import { range } from 'es-toolkit/math/range'
import { addDaysToDate, getWeekday, toLocalDate } from '@/domain/date'

export function listScheduledRoutines(routines: readonly StoredRoutine[], date: LocalDate): StoredRoutine[] {
  const weekday = getWeekday(date)
  return routines.filter(routine => routine.weekdays.includes(weekday))
}

export function isLastDoneOn({ lastDoneAt }: StoredRoutine, date: LocalDate): boolean {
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

  const lastRoutine = maxBy(routines.filter(routine => routine.lastDoneAt !== null), routine => routine.lastDoneAt!)
  const rotation = routines.filter(routine => routine.weekdays.length === 0)
  if (lastRoutine && rotation.includes(lastRoutine))
    return rotation[(rotation.indexOf(lastRoutine) + 1) % rotation.length]
  return range(1, 8).flatMap(dayOffset => listScheduledRoutines(routines, addDaysToDate(todayDate, dayOffset)))[0] ?? routines[0]
}
