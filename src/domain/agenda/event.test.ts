import type { AgendaEvent, EventValues } from './event'
import type { LocalDate } from '@/domain/date'
import { createEvent } from '@test/support/agenda'
import { getMonthRange } from '@/domain/date'
import { applySeriesEdit, listEventStartDates } from './event'
import { getOccurrenceValues } from './event-form'

function editSeries(event: AgendaEvent, date: LocalDate, changes: Partial<EventValues>, endDate: LocalDate) {
  const editedEvent = applySeriesEdit({ event, date }, { ...getOccurrenceValues({ event, date }), ...changes })
  return listEventStartDates(editedEvent, { startDate: '2027-01-01', endDate })
}

describe('listEventStartDates', () => {
  it('skips excludedDates and includes untilDate', () => {
    const event = createEvent({ frequency: 'daily', untilDate: '2027-01-16', excludedDates: ['2027-01-15'] })
    expect(listEventStartDates(event, getMonthRange('2027-01-01'))).toEqual(['2027-01-14', '2027-01-16'])
  })
})

describe('applySeriesEdit', () => {
  it('stays on the 31st when the February occurrence is renamed', () => {
    const event = createEvent({ startDate: '2027-01-31', frequency: 'monthly' })
    expect(editSeries(event, '2027-02-28', { title: 'Rent' }, '2027-03-31')).toEqual(['2027-01-31', '2027-02-28', '2027-03-31'])
  })

  it('moves earlier and deleted occurrences with the edited one', () => {
    const event = createEvent({ startDate: '2027-01-04', frequency: 'weekly', excludedDates: ['2027-01-11'] })
    expect(editSeries(event, '2027-01-18', { startDate: '2027-01-19', endDate: '2027-01-19' }, '2027-01-31'))
      .toEqual(['2027-01-05', '2027-01-19', '2027-01-26'])
  })

  it('starts a series that moves to the 31st in a month that has one', () => {
    const event = createEvent({ startDate: '2027-02-10', frequency: 'monthly' })
    expect(editSeries(event, '2027-03-10', { startDate: '2027-03-31', endDate: '2027-03-31' }, '2027-05-31'))
      .toEqual(['2027-03-31', '2027-04-30', '2027-05-31'])
  })

  it('clears seriesId when a detached occurrence starts to repeat', () => {
    const occurrence = { event: createEvent({ seriesId: 'series' }), date: '2027-01-14' }
    expect(applySeriesEdit(occurrence, { ...getOccurrenceValues(occurrence), frequency: 'weekly' }).seriesId).toBeNull()
  })

  it('keeps the edited occurrence when the frequency changes', () => {
    const event = createEvent({ frequency: 'daily' })
    expect(editSeries(event, '2027-01-23', { frequency: 'weekly' }, '2027-01-31'))
      .toEqual(['2027-01-16', '2027-01-23', '2027-01-30'])
  })
})
