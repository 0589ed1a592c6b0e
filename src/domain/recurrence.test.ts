import { listOccurrenceDates, MAX_DATE } from './recurrence'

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

  it('stops at maxCount', () => {
    const dateRange = { startDate: '2027-01-13', endDate: MAX_DATE }
    expect(listOccurrenceDates({ startDate: '2001-05-05', frequency: 'daily' }, dateRange, 2))
      .toEqual(['2027-01-13', '2027-01-14'])
  })
})
