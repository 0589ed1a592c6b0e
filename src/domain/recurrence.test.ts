import type { LocalDate, Weekday } from './date'
import type { Recurrence, RepeatRule } from './recurrence'
import { setTimeZone, TEST_TIME_ZONES } from '@test/support/time-zone'
import { differenceInCalendarDays, differenceInCalendarMonths, differenceInCalendarWeeks, getDaysInMonth } from 'date-fns'
import fc from 'fast-check'
import { addDaysToDate, listDates, toInstant } from './date'
import { FREQUENCIES, listOccurrenceDates, MAX_DATE, NO_REPEAT } from './recurrence'
import { getRemainingRule, normalizeRecurrence } from './repeat-rule'

describe('listOccurrenceDates', () => {
  it('returns to the 31st after February', () => {
    const dateRange = { startDate: '2027-02-01', endDate: '2027-04-30' }
    expect(listOccurrenceDates({ startDate: '2027-01-31', frequency: 'monthly' }, dateRange))
      .toEqual(['2027-02-28', '2027-03-31', '2027-04-30'])
  })

  it('returns to 29 February in a leap year', () => {
    const dateRange = { startDate: '2027-01-01', endDate: '2028-12-31' }
    expect(listOccurrenceDates({ startDate: '2024-02-29', frequency: 'yearly' }, dateRange)).toEqual(['2027-02-28', '2028-02-29'])
  })

  it('returns nothing before startDate', () => {
    const dateRange = { startDate: '2027-01-01', endDate: '2027-01-31' }
    expect(listOccurrenceDates({ startDate: '2027-01-20', frequency: 'weekly' }, dateRange)).toEqual(['2027-01-20', '2027-01-27'])
  })

  it.each<[string, Recurrence, LocalDate[]]>([
    ['every 3 days', { startDate: '2027-03-12', frequency: 'daily', repeatInterval: 3 }, ['03-12', '03-15', '03-18']],
    [
      'every 2 weeks on Monday and Wednesday',
      { startDate: '2027-03-10', frequency: 'weekly', repeatInterval: 2, weekdays: [3, 1] },
      ['03-10', '03-22', '03-24'],
    ],
    ['the second Tuesday', { startDate: '2027-01-12', frequency: 'monthly', weekOfMonth: 2 }, ['01-12', '02-09', '03-09']],
    ['the last Friday', { startDate: '2027-02-26', frequency: 'monthly', weekOfMonth: -1 }, ['02-26', '03-26', '04-30']],
  ])('repeats %s for a count', (_name, recurrence, expectedDates) => {
    const dates = listOccurrenceDates({ ...recurrence, repeatCount: 3 }, { startDate: '2027-01-01', endDate: MAX_DATE })
    expect(dates.map(date => date.slice(5))).toEqual(expectedDates)
  })

  it('ends with the year 9999', () => {
    const recurrence: Recurrence = { startDate: '8027-01-13', frequency: 'yearly', repeatInterval: 999 }
    expect(listOccurrenceDates(recurrence, { startDate: '2027-01-01', endDate: MAX_DATE })).toEqual(['8027-01-13', '9026-01-13'])
  })

  it('stops at maxCount', () => {
    const dateRange = { startDate: '2027-01-13', endDate: MAX_DATE }
    expect(listOccurrenceDates({ startDate: '2001-05-05', frequency: 'daily' }, dateRange, 2))
      .toEqual(['2027-01-13', '2027-01-14'])
  })
})

type Series = RepeatRule & { startDate: LocalDate }

/** A reference that tests one date at a time, in local time. */
function matchesPattern({ startDate, frequency, repeatInterval, weekdays, weekStartsOn, weekOfMonth }: Series, date: LocalDate) {
  const [start, day] = [new Date(toInstant(startDate)), new Date(toInstant(date))]
  if (frequency === 'daily')
    return differenceInCalendarDays(day, start) % repeatInterval === 0
  const isOnWeekday = [start.getDay(), ...weekdays].includes(day.getDay())
  if (frequency === 'weekly')
    return isOnWeekday && differenceInCalendarWeeks(day, start, { weekStartsOn }) % repeatInterval === 0
  if (differenceInCalendarMonths(day, start) % (frequency === 'yearly' ? 12 * repeatInterval : repeatInterval) !== 0)
    return false
  if (weekOfMonth === null)
    return day.getDate() === Math.min(start.getDate(), getDaysInMonth(day))
  const isInWeek = weekOfMonth === -1 ? day.getDate() + 7 > getDaysInMonth(day) : Math.ceil(day.getDate() / 7) === weekOfMonth
  return isOnWeekday && isInWeek
}

// Santiago changes its clocks at midnight.
describe.each([...TEST_TIME_ZONES, 'America/Santiago'])('a series across the DST changes of %s', (timeZone) => {
  const END_DATE = '2028-04-30'
  const dateArbitrary = fc.nat(364).map(dayOffset => addDaysToDate('2027-01-01', dayOffset))
  const seriesArbitrary = fc.record({
    startDate: fc.oneof(dateArbitrary, fc.constantFrom('2027-01-29', '2027-01-30', '2027-01-31')),
    frequency: fc.constantFrom(...FREQUENCIES),
    repeatInterval: fc.integer({ min: 1, max: 4 }),
    weekdays: fc.shuffledSubarray<Weekday>([0, 1, 2, 3, 4, 5, 6]),
    weekStartsOn: fc.constantFrom<Weekday>(0, 1, 6),
    weekOfMonth: fc.constantFrom(null, 1, -1),
    untilDate: fc.option(dateArbitrary, { freq: 2 }),
    repeatCount: fc.option(fc.integer({ min: 1, max: 60 }), { freq: 2 }),
  }).map(values => normalizeRecurrence({ ...NO_REPEAT, ...values }, values.startDate))

  beforeEach(() => setTimeZone(timeZone))

  it('has the dates of a day-by-day reference in any range', () => {
    fc.assert(fc.property(seriesArbitrary, dateArbitrary, (series, startDate) => {
      const expectedDates = listDates({ startDate: series.startDate, endDate: series.untilDate ?? END_DATE })
        .filter(date => matchesPattern(series, date))
        .slice(0, series.repeatCount ?? Infinity)
        .filter(date => date >= startDate)
      expect(listOccurrenceDates(series, { startDate, endDate: END_DATE })).toEqual(expectedDates)
    }), { seed: 1 })
  })

  it('keeps its remaining dates when it restarts from any occurrence', () => {
    fc.assert(fc.property(seriesArbitrary, fc.nat(5), (series, splitIndex) => {
      const dateRange = { startDate: series.startDate, endDate: END_DATE }
      const expectedDates = listOccurrenceDates(series, dateRange).slice(splitIndex)
      const [startDate] = expectedDates
      fc.pre(startDate !== undefined)
      expect(listOccurrenceDates({ ...getRemainingRule(series, startDate), startDate }, dateRange)).toEqual(expectedDates)
    }), { seed: 1, numRuns: 300 })
  })
})
