import type { SwatchName } from '@/config/tokens'
import type { AgendaItem } from '@/domain/agenda/agenda-item'
import type { DateRange } from '@/domain/date'
import type { DeviceCalendar } from '@/platform/device-calendars'
import type { ServiceContext } from '@/services/dependencies'
import { compact } from 'es-toolkit/array/compact'
import { unionBy } from 'es-toolkit/array/unionBy'
import { SWATCH_NAMES } from '@/config/tokens'
import { listSpanDays } from '@/domain/agenda/agenda-item'
import { i18n } from '@/lib/i18n'

// Not a setting, because settings are exported, and a calendar's ID is valid on this phone only.
const SHOWN_CALENDARS_KEY = 'shownCalendars'

interface ShownCalendar extends DeviceCalendar {
  color: SwatchName
}

export interface CalendarChoice extends DeviceCalendar {
  isShown: boolean
}

function listShownCalendars({ keyValueStore }: ServiceContext): ShownCalendar[] {
  return JSON.parse(keyValueStore.getItem(SHOWN_CALENDARS_KEY) ?? '[]')
}

async function hasCalendarAccess({ deviceCalendars }: ServiceContext): Promise<boolean> {
  return await deviceCalendars.getPermissionStatus() === 'granted'
}

/** Includes the shown calendars that can no longer be read, so that the user can turn them off. */
export async function listCalendarChoices(context: ServiceContext): Promise<CalendarChoice[]> {
  const shownCalendars = listShownCalendars(context)
  const readableCalendars = await hasCalendarAccess(context) ? await context.deviceCalendars.listCalendars() : []
  return unionBy<DeviceCalendar, string>(readableCalendars, shownCalendars, calendar => calendar.id)
    .map(calendar => ({ ...calendar, isShown: shownCalendars.some(({ id }) => id === calendar.id) }))
}

export async function setCalendarShown(context: ServiceContext, { isShown, ...calendar }: CalendarChoice) {
  const otherCalendars = listShownCalendars(context).filter(({ id }) => id !== calendar.id)
  const color = SWATCH_NAMES.filter(swatchName => otherCalendars.every(other => other.color !== swatchName)).at(-1) ?? 'blue'
  const shownCalendars = isShown ? [...otherCalendars, { ...calendar, color }] : otherCalendars
  context.keyValueStore.setItem(SHOWN_CALENDARS_KEY, JSON.stringify(shownCalendars))
  context.dataChanges.emit('shownCalendars')
}

export function deleteShownCalendars({ keyValueStore }: ServiceContext) {
  keyValueStore.removeItem(SHOWN_CALENDARS_KEY)
}

/** Returns null when calendars are shown but access is off. The events are never stored. */
export async function loadDeviceItems(context: ServiceContext, dateRange: DateRange): Promise<AgendaItem[] | null> {
  const calendars = listShownCalendars(context)
  if (calendars.length === 0)
    return []
  if (!await hasCalendarAccess(context))
    return null
  const events = await context.deviceCalendars.listEvents(calendars.map(calendar => calendar.id), dateRange)
  return calendars.flatMap(calendar => events
    .filter(event => event.calendarId === calendar.id)
    .flatMap(event => listSpanDays(event, dateRange).map((day): AgendaItem => ({
      ...day,
      id: `${calendar.id}:${event.id}:${event.startDate}:${event.startMinute}:${day.date}`,
      kind: 'event',
      title: event.title || i18n.t('calendars.untitled', { ns: 'agenda' }),
      detail: compact([calendar.title, event.location]).join(' · '),
      color: calendar.color,
    }))))
}
