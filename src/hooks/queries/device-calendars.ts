import type { DateRange } from '@/domain/date'
import type { CalendarChoice } from '@/services/agenda/device-calendars'
import { rootKeys } from '@/lib/query-keys'
import { listCalendarChoices, loadDeviceItems, setCalendarShown } from '@/services/agenda/device-calendars'
import { useServiceMutation, useServiceQuery } from './base'

const calendarKeys = {
  choices: [...rootKeys.deviceCalendars, 'choices'],
  items: (dateRange: DateRange) => [...rootKeys.deviceCalendars, 'items', dateRange],
}

export function useCalendarChoicesQuery() {
  return useServiceQuery(calendarKeys.choices, listCalendarChoices)
}

export function useDeviceItemsQuery(dateRange: DateRange) {
  return useServiceQuery(calendarKeys.items(dateRange), context => loadDeviceItems(context, dateRange))
}

export function useSetCalendarShownMutation() {
  return useServiceMutation(setCalendarShown, {
    listCacheUpdates: changedChoice => [{
      queryKey: calendarKeys.choices,
      updateData: (choices: CalendarChoice[]) => choices.map(choice => choice.id === changedChoice.id ? changedChoice : choice),
    }],
  })
}
