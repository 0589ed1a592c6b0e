import { createEvent } from '@test/support/agenda'
import { getMonthRange } from '@/domain/date'
import { listEventItems } from './agenda-item'

const JANUARY = getMonthRange('2027-01-01')

describe('listEventItems', () => {
  it('splits a timed event over its days', () => {
    expect(listEventItems(createEvent({ endDate: '2027-01-16' }), JANUARY)).toMatchObject([
      { date: '2027-01-14', time: { startMinute: 540, endMinute: 1440 } },
      { date: '2027-01-15', time: null },
      { date: '2027-01-16', time: { startMinute: 0, endMinute: 600 } },
    ])
  })

  it('leaves out the next day when the event ends at midnight', () => {
    expect(listEventItems(createEvent({ endDate: '2027-01-15', endMinute: 0 }), JANUARY)).toMatchObject([{ date: '2027-01-14' }])
  })

  it('includes the end of an occurrence that starts before the range', () => {
    const event = createEvent({ isAllDay: true, startDate: '2020-12-31', endDate: '2021-01-01', frequency: 'yearly' })
    expect(listEventItems(event, JANUARY)).toMatchObject([{ date: '2027-01-01', target: { params: { date: '2026-12-31' } } }])
  })
})
