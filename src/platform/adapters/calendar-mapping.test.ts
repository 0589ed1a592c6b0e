import { setTimeZone, TEST_TIME_ZONES } from '@test/support/time-zone'
import { toDeviceEvent } from './calendar-mapping'

const EVENT = { id: '1', calendarId: '2', title: 'Fair', location: null, allDay: true }

describe.each(TEST_TIME_ZONES)('toDeviceEvent in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone))

  it('reads an Android all-day event from UTC midnights with an exclusive end', () => {
    const event = { ...EVENT, startDate: '2027-01-13T00:00:00.000Z', endDate: '2027-01-15T00:00:00.000Z' }
    expect(toDeviceEvent(event, 'android')).toMatchObject({ startDate: '2027-01-13', endDate: '2027-01-14' })
  })

  it('reads an iOS all-day event from local times', () => {
    const event = { ...EVENT, startDate: new Date(2027, 0, 13), endDate: new Date(2027, 0, 14, 23, 59, 59) }
    expect(toDeviceEvent(event, 'ios')).toMatchObject({ startDate: '2027-01-13', endDate: '2027-01-14' })
  })

  it('gives a timed event local wall-clock times', () => {
    const event = { ...EVENT, allDay: false, startDate: new Date(2027, 0, 13, 23), endDate: new Date(2027, 0, 14, 1) }
    expect(toDeviceEvent(event, 'android'))
      .toMatchObject({ startDate: '2027-01-13', startMinute: 1380, endDate: '2027-01-14', endMinute: 60 })
  })
})
