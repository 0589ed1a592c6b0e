import type { ExpoCalendarEvent } from 'expo-calendar'
import type { DeviceEvent } from '@/platform/device-calendars'
import { getMinuteOfDay, parseUtcWallTime, toLocalDate } from '@/domain/date'

type NativeEvent = Pick<ExpoCalendarEvent, 'id' | 'calendarId' | 'title' | 'location' | 'allDay' | 'startDate' | 'endDate'>

/** An all-day event lasts from midnight to midnight in UTC on Android, and from 00:00 to 23:59:59 local time on iOS. */
export function toDeviceEvent(event: NativeEvent, platformName: string): DeviceEvent {
  const startAt = new Date(event.startDate).getTime()
  const endAt = Math.max(startAt, new Date(event.endDate).getTime() - (event.allDay ? 1 : 0))
  const isUtc = event.allDay && platformName === 'android'
  const toDate = (instant: number) => isUtc ? parseUtcWallTime(instant).date : toLocalDate(instant)
  return {
    id: event.id,
    calendarId: event.calendarId,
    // Both systems allow an event without a title, although the library's type does not.
    title: event.title ?? '',
    location: event.location ?? '',
    isAllDay: event.allDay,
    startDate: toDate(startAt),
    startMinute: getMinuteOfDay(startAt),
    endDate: toDate(endAt),
    endMinute: getMinuteOfDay(endAt),
  }
}
