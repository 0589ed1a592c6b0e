import { setTimeZone } from '@test/support/time-zone'
import { adjustEventEnd, createEventValues } from './event-form'

describe('adjustEventEnd', () => {
  const lateEvent = createEventValues('2027-01-13', 23 * 60)

  it.each([23 * 60, 23 * 60 + 30])('makes an event at minute %i one day long for All day', (startMinute) => {
    const values = createEventValues('2027-01-13', startMinute)
    expect(adjustEventEnd(values, { ...values, isAllDay: true }).endDate).toBe('2027-01-13')
  })

  it('keeps the days of a longer event for All day', () => {
    const values = { ...lateEvent, endDate: '2027-01-15', endMinute: 600 }
    expect(adjustEventEnd(values, { ...values, isAllDay: true }).endDate).toBe('2027-01-15')
  })

  it('returns to the next day when All day is switched off', () => {
    const values = { ...lateEvent, endDate: '2027-01-13' }
    expect(adjustEventEnd({ ...values, isAllDay: true }, values).endDate).toBe('2027-01-14')
  })

  it('moves an end time before the start to the next day', () => {
    const values = createEventValues('2027-01-13', 21 * 60)
    expect(adjustEventEnd(values, { ...values, endMinute: 90 }).endDate).toBe('2027-01-14')
  })

  it('returns to the same day for an end time after the start', () => {
    expect(adjustEventEnd(lateEvent, { ...lateEvent, endMinute: 23 * 60 + 30 }).endDate).toBe('2027-01-13')
  })

  it('keeps the wall-clock length in the hour that DST skips', () => {
    setTimeZone('America/Los_Angeles')
    const values = createEventValues('2027-03-13', 90)
    expect(adjustEventEnd(values, { ...values, startDate: '2027-03-14' })).toEqual({ endDate: '2027-03-14', endMinute: 150 })
  })
})
