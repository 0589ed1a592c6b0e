import type { Permission } from './permission'
import type { EventSpan } from '@/domain/agenda/event'
import type { DateRange } from '@/domain/date'

export interface DeviceCalendar {
  id: string
  title: string
  accountName: string
}

/** One occurrence, in local wall-clock time. The occurrences of a series share their `id`. */
export interface DeviceEvent extends EventSpan {
  id: string
  calendarId: string
  title: string
  location: string
}

/** Read access to the phone's calendars. Both lists need the permission. */
export interface DeviceCalendars extends Permission {
  listCalendars: () => Promise<DeviceCalendar[]>
  /** Can also return events of other calendars and just outside `dateRange`. */
  listEvents: (calendarIds: string[], dateRange: DateRange) => Promise<DeviceEvent[]>
}
