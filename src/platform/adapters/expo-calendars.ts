import type { DateRange } from '@/domain/date'
import type { DeviceCalendar, DeviceEvent } from '@/platform/device-calendars'
import type { PermissionStatus } from '@/platform/permission'
import { EntityTypes, EventStatus, getCalendarPermissions, getCalendars, listEvents, requestCalendarPermissions } from 'expo-calendar'
import { PermissionsAndroid, Platform } from 'react-native'
import { addDaysToDate, toInstant } from '@/domain/date'
import { createPermission, toPermissionStatus } from '@/platform/permission'
import { toDeviceEvent } from './calendar-mapping'

/** expo-calendar's own request includes WRITE_CALENDAR. Android reports a permanent refusal only as a request's result. */
function createAndroidPermission() {
  const { READ_CALENDAR } = PermissionsAndroid.PERMISSIONS
  let canAskAgain = true
  const getPermissionStatus = async (): Promise<PermissionStatus> =>
    toPermissionStatus({ granted: await PermissionsAndroid.check(READ_CALENDAR), canAskAgain })
  return createPermission({
    getPermissionStatus,
    async requestPermission() {
      canAskAgain = await PermissionsAndroid.request(READ_CALENDAR) !== 'never_ask_again'
      return getPermissionStatus()
    },
  })
}

function createIosPermission() {
  return createPermission({
    getPermissionStatus: async () => toPermissionStatus(await getCalendarPermissions()),
    requestPermission: async () => toPermissionStatus(await requestCalendarPermissions()),
  })
}

export const calendarPermission = Platform.OS === 'android' ? createAndroidPermission() : createIosPermission()

export async function listDeviceCalendars(): Promise<DeviceCalendar[]> {
  const calendars = await getCalendars(EntityTypes.EVENT)
  return calendars.map(({ id, title, source }) => ({ id, title, accountName: source?.name ?? '' }))
}

/** Reads a day more at each end, because the instants of Android's all-day events are not local. */
export async function listDeviceEvents(calendarIds: string[], { startDate, endDate }: DateRange): Promise<DeviceEvent[]> {
  const start = new Date(toInstant(addDaysToDate(startDate, -1)))
  const end = new Date(toInstant(addDaysToDate(endDate, 2)))
  const events = await listEvents(calendarIds, start, end)
  return events.filter(event => event.status !== EventStatus.CANCELED).map(event => toDeviceEvent(event, Platform.OS))
}
