import type { Weekday } from '@/domain/date'
import { toInstant } from '@/domain/date'
import { findNextRoutine } from './routine-schedule'

const WEDNESDAY = '2027-01-13'

describe('findNextRoutine', () => {
  it.each<[string, { weekdays?: Weekday[], lastDate?: string }[], string]>([
    ['the first routine without history', [{}, {}], '0'],
    ['the routine after the last done one', [{ lastDate: '2027-01-08' }, { lastDate: '2027-01-11' }, {}], '2'],
    ['the first routine after the final one', [{}, { lastDate: '2027-01-11' }], '0'],
    ['a routine that is due today', [{ lastDate: '2027-01-11' }, {}, { weekdays: [3] }], '2'],
    ['the next one on the schedule', [{ weekdays: [3], lastDate: WEDNESDAY }, { weekdays: [1] }, { weekdays: [5] }], '2'],
  ])('returns %s', (_result, options, expectedId) => {
    const routines = options.map(({ weekdays = [], lastDate }, index) => (
      { id: String(index), name: '', items: [], weekdays, lastDoneAt: lastDate ? toInstant(lastDate) : null }
    ))

    expect(findNextRoutine(routines, WEDNESDAY)?.id).toBe(expectedId)
  })
})
