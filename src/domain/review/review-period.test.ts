import { getReviewPeriod } from './review-period'

describe('getReviewPeriod', () => {
  it.each([
    ['a running week', { unit: 'week', date: '2027-01-12', todayDate: '2027-01-12' }, ['2027-01-04', '2027-01-05']],
    ['an ended week', { unit: 'week', date: '2027-01-05', todayDate: '2027-01-12' }, ['2026-12-28', '2027-01-03']],
    ['a running month', { unit: 'month', date: '2027-01-12', todayDate: '2027-01-12' }, ['2026-12-01', '2026-12-12']],
    ['a running March', { unit: 'month', date: '2027-03-30', todayDate: '2027-03-30' }, ['2027-02-01', '2027-02-28']],
    ['an ended month', { unit: 'month', date: '2027-02-10', todayDate: '2027-03-30' }, ['2027-01-01', '2027-01-31']],
  ] as const)('returns the previous range of %s', (_title, { unit, date, todayDate }, [startDate, endDate]) => {
    expect(getReviewPeriod(unit, date, { todayDate, weekStartsOn: 1 }).previous).toEqual({ startDate, endDate })
  })
})
