import { setTimeZone, TEST_TIME_ZONES } from '@test/support/time-zone'
import { countDaysBetween, formatTimer, getWeekRange, listDates, MS_PER_HOUR, toInstant, toLocalDate, toTimeRange } from './date'

// Santiago's clocks skip midnight when DST starts.
describe.each([...TEST_TIME_ZONES, 'America/Santiago'])('local dates in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone))

  it('lists 365 distinct dates for 2027', () => {
    expect(new Set(listDates({ startDate: '2027-01-01', endDate: '2027-12-31' })).size).toBe(365)
  })

  it.each([0, 1439])('keeps minute %d of every date on that date', (minuteOfDay) => {
    const dates = listDates({ startDate: '2027-01-01', endDate: '2027-12-31' })

    expect(dates.map(date => toLocalDate(toInstant(date, minuteOfDay)))).toEqual(dates)
  })

  it('counts calendar days across a DST change', () => {
    expect(countDaysBetween('2027-03-01', '2027-05-01')).toBe(61)
  })

  it('returns a week that spans New Year', () => {
    expect(getWeekRange('2027-01-01', 1)).toEqual({ startDate: '2026-12-28', endDate: '2027-01-03' })
  })
})

describe('toTimeRange', () => {
  it('covers 23 hours on the date when DST starts', () => {
    setTimeZone('America/Los_Angeles')

    const { startAt, endAt } = toTimeRange({ startDate: '2027-03-14', endDate: '2027-03-14' })

    expect(endAt - startAt).toBe(23 * MS_PER_HOUR)
  })
})

describe('formatTimer', () => {
  it.each([[-3, '0:00'], [90, '1:30'], [3605, '1:00:05']])('formats %d s as %s', (durationSec, expectedText) => {
    expect(formatTimer(durationSec)).toBe(expectedText)
  })
})
