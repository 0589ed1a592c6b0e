import type { AgendaItem, AgendaItemsByDate } from '@/domain/agenda/agenda-item'
import type { DateRange, LocalDate } from '@/domain/date'
import { mapValues } from 'es-toolkit/object/mapValues'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { deleteEvent, upsertEvent } from '@/db/agenda/events'
import { groupAgendaItems } from '@/domain/agenda/agenda-item'
import { useTodayDate } from '@/hooks/use-clock'
import { useSetting } from '@/hooks/use-settings'
import { rootKeys } from '@/lib/query-keys'
import { loadAgenda } from '@/services/agenda/agenda-items'
import { checkAgendaItem } from '@/services/agenda/check-item'
import { detachOccurrence, excludeOccurrence, findEventOccurrence, splitSeries, truncateSeries, updateSeries } from '@/services/agenda/event-occurrences'
import { useDatabaseMutation, useDatabaseQuery, useServiceMutation, useServiceQuery } from './base'
import { useDeviceItemsQuery } from './device-calendars'

const agendaKeys = {
  ranges: [...rootKeys.agenda, 'range'],
  range: (dateRange: DateRange, todayDate: LocalDate, isStudiesHidden: boolean) =>
    [...rootKeys.agenda, 'range', dateRange, todayDate, isStudiesHidden],
  occurrence: (eventId: string, date: LocalDate) => [...rootKeys.agenda, 'occurrence', eventId, date],
}

/** The app's items together with those of the phone's shown calendars. */
export function useAgendaQuery(dateRange: DateRange) {
  const queryKey = agendaKeys.range(dateRange, useTodayDate(), useSetting('isStudiesHidden'))
  const { data: ownItems, error, isPlaceholderData } = useServiceQuery(queryKey, context => loadAgenda(context, dateRange))
  const { data: deviceItems } = useDeviceItemsQuery(dateRange)
  const data = ownItems && deviceItems?.length ? groupAgendaItems([...Object.values(ownItems).flat(), ...deviceItems]) : ownItems
  // The items of the previous range would show every date of this one as free.
  return { data: isPlaceholderData ? undefined : data, error }
}

export function useDayAgendaQuery(date: LocalDate) {
  const { data: itemsByDate, error } = useAgendaQuery({ startDate: date, endDate: date })
  return { data: itemsByDate && (itemsByDate[date] ?? []), error }
}

export function useCheckAgendaItemMutation() {
  return useServiceMutation(checkAgendaItem, {
    listCacheUpdates({ checkTarget, isDone }) {
      const updateItem = (item: AgendaItem) => isEqual(item.checkTarget, checkTarget) ? { ...item, isDone } : item
      const updateData = (itemsByDate: AgendaItemsByDate) => mapValues(itemsByDate, items => items.map(updateItem))
      return [{ queryKey: agendaKeys.ranges, updateData }]
    },
  })
}

export function useEventOccurrenceQuery(eventId: string, date: LocalDate) {
  return useDatabaseQuery(agendaKeys.occurrence(eventId, date), database => findEventOccurrence(database, eventId, date))
}

export function useSaveEventMutation() {
  return useDatabaseMutation(upsertEvent, ['events'])
}

export function useUpdateSeriesMutation() {
  return useDatabaseMutation(updateSeries, ['events'])
}

export function useSplitSeriesMutation() {
  return useDatabaseMutation(splitSeries, ['events'])
}

export function useTruncateSeriesMutation() {
  return useDatabaseMutation(truncateSeries, ['events'])
}

export function useDetachOccurrenceMutation() {
  return useDatabaseMutation(detachOccurrence, ['events'])
}

export function useExcludeOccurrenceMutation() {
  return useDatabaseMutation(excludeOccurrence, ['events'])
}

export function useDeleteEventMutation() {
  return useDatabaseMutation(deleteEvent, ['events'])
}
