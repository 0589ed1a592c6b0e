import { createEvent } from '@test/support/agenda'
import { getMonthRange } from '@/domain/date'
import { getLastEventDate, listEventStartDates } from './event'

describe('listEventStartDates', () => {
  it('skips excludedDates and includes untilDate', () => {
    const event = createEvent({ frequency: 'daily', untilDate: '2027-01-16', excludedDates: ['2027-01-15'] })
    expect(listEventStartDates(event, getMonthRange('2027-01-01'))).toEqual(['2027-01-14', '2027-01-16'])
  })
})

describe('getLastEventDate', () => {
  const twoDayEvent = createEvent({ endDate: '2027-01-15', frequency: 'weekly' })

  it('stays within four-digit years for an until date of 9999-12-31', () => {
    expect(getLastEventDate({ ...twoDayEvent, untilDate: '9999-12-31' })).toBe('9999-12-31')
  })

  it('is the end of occurrence number repeatCount', () => {
    expect(getLastEventDate({ ...twoDayEvent, repeatCount: 3 })).toBe('2027-01-29')
  })
})
