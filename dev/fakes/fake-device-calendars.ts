import type { FakePermission } from './fake-permission'
import type { DateRange } from '@/domain/date'
import type { DeviceCalendars, DeviceEvent } from '@/platform/device-calendars'
import { getWeekday, listDates } from '@/domain/date'

const CALENDARS = [
  { id: 'work', title: 'Work', accountName: 'Exchange' },
  { id: 'family', title: 'Family', accountName: 'iCloud' },
]

const WEEKLY_EVENTS = [
  { weekday: 3, id: 'meeting', calendarId: 'work', title: 'Team meeting', location: 'Room 4', isAllDay: false },
  { weekday: 6, id: 'market', calendarId: 'family', title: 'Market day', location: '', isAllDay: true },
]

/** A phone with a meeting every Wednesday from 15:00 to 16:00, and an all-day event every Saturday. */
export function createFakeDeviceCalendars(permission: FakePermission): DeviceCalendars & FakePermission {
  function assertGranted() {
    if (!permission.isGranted())
      throw new Error('The calendar permission is not granted')
  }

  return {
    ...permission,
    async listCalendars() {
      assertGranted()
      return CALENDARS
    },
    async listEvents(calendarIds: string[], dateRange: DateRange): Promise<DeviceEvent[]> {
      assertGranted()
      return listDates(dateRange).flatMap(date => WEEKLY_EVENTS
        .filter(({ weekday, calendarId }) => weekday === getWeekday(date) && calendarIds.includes(calendarId))
        .map(event => ({ ...event, startDate: date, startMinute: 15 * 60, endDate: date, endMinute: 16 * 60 })))
    },
  }
}
