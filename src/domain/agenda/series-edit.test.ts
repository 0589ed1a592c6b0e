import type { EventValues } from './event'
import { createEvent } from '@test/support/agenda'
import { applySeriesEdit, getScopeValues, moveUntilDate } from './series-edit'

/** Five Mondays, of which the second was moved or deleted. */
const SERIES = createEvent({
  startDate: '2027-03-01',
  frequency: 'weekly',
  untilDate: '2027-03-29',
  excludedDates: ['2027-03-08'],
})

describe('getScopeValues', () => {
  it.each([['series', '2027-03-01'], ['following', '2027-03-15']] as const)('starts the scope %s on %s', (scope, startDate) => {
    expect(getScopeValues({ event: SERIES, date: '2027-03-15' }, scope)).toMatchObject({ startDate })
  })
})

describe('moveUntilDate', () => {
  it.each<[Partial<EventValues>, string]>([
    [{ startDate: '2027-03-02' }, '2027-03-30'],
    [{ weekdays: [2] }, '2027-03-30'],
    [{ startDate: '2027-02-28' }, '2027-03-29'],
    [{ frequency: 'daily' }, '2027-03-29'],
  ])('after the change %j returns %s', (changes, expectedDate) => {
    expect(moveUntilDate(SERIES, { ...SERIES, ...changes })).toBe(expectedDate)
  })
})

describe('applySeriesEdit', () => {
  it('changes nothing for the series’ own values', () => {
    expect(applySeriesEdit(SERIES, getScopeValues({ event: SERIES, date: '2027-03-15' }, 'series'))).toEqual(SERIES)
  })

  it.each([
    ['2027-03-02', '2027-03-09'],
    ['2027-02-22', '2027-03-08'],
    ['2027-03-15', '2027-03-08'],
  ])('with the start on %s excludes %s', (startDate, expectedDate) => {
    expect(applySeriesEdit(SERIES, { ...SERIES, startDate }).excludedDates).toEqual([expectedDate])
  })

  it('clears seriesId when a detached occurrence starts to repeat', () => {
    const event = createEvent({ seriesId: 'series' })
    expect(applySeriesEdit(event, { ...event, frequency: 'weekly' }).seriesId).toBeNull()
  })
})
