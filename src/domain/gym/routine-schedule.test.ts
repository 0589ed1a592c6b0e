import type { StoredRoutine } from './routine'
import type { Weekday } from '@/domain/date'
import { toInstant } from '@/domain/date'
import { findNextRoutine, findNextUnscheduledRoutine } from './routine-schedule'

const WEDNESDAY = '2027-01-13'

interface RoutineOptions {
  weekdays?: Weekday[]
  lastDate?: string
}

/** Each routine's ID is its index. */
function createRoutines(options: RoutineOptions[]): StoredRoutine[] {
  return options.map(({ weekdays = [], lastDate }, index) => (
    { id: String(index), name: '', items: [], weekdays, lastDoneAt: lastDate ? toInstant(lastDate) : null }
  ))
}

describe('findNextRoutine', () => {
  it.each<[string, RoutineOptions[], string]>([
    ['the first routine without history', [{}, {}], '0'],
    ['the routine after the last done one', [{ lastDate: '2027-01-08' }, { lastDate: '2027-01-11' }, {}], '2'],
    ['the first routine after the final one', [{}, { lastDate: '2027-01-11' }], '0'],
    ['a routine that is due today', [{ lastDate: '2027-01-11' }, {}, { weekdays: [3] }], '2'],
    ['the next one on the schedule', [{ weekdays: [3], lastDate: WEDNESDAY }, { weekdays: [1] }, { weekdays: [5] }], '2'],
  ])('returns %s', (_result, options, expectedId) => {
    expect(findNextRoutine(createRoutines(options), WEDNESDAY)?.id).toBe(expectedId)
  })
})

describe('findNextUnscheduledRoutine', () => {
  it.each<[string, RoutineOptions[], string | undefined]>([
    ['the next routine of the rotation', [{ lastDate: '2027-01-12' }, {}], '1'],
    ['undefined after a routine was done today', [{ lastDate: WEDNESDAY }, {}], undefined],
    ['undefined while a scheduled routine is due', [{ lastDate: '2027-01-12' }, {}, { weekdays: [3] }], undefined],
  ])('returns %s', (_result, options, expectedId) => {
    expect(findNextUnscheduledRoutine(createRoutines(options), WEDNESDAY)?.id).toBe(expectedId)
  })
})
