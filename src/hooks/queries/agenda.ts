import type { DateRange, LocalDate } from '@/domain/date'
import { deleteEvent, upsertEvent } from '@/db/agenda/events'
import { useSetting } from '@/hooks/use-settings'
import { rootKeys } from '@/lib/query-keys'
import { loadAgenda, loadDayAgenda } from '@/services/agenda/agenda-items'
import { detachOccurrence, excludeOccurrence, findEventOccurrence, truncateSeries, updateSeries } from '@/services/agenda/event-occurrences'
import { useDatabaseMutation, useDatabaseQuery, useServiceQuery } from './base'

const agendaKeys = {
  range: (dateRange: DateRange, isStudiesHidden: boolean) => [...rootKeys.agenda, 'range', dateRange, isStudiesHidden],
  day: (date: LocalDate, isStudiesHidden: boolean) => [...rootKeys.agenda, 'day', date, isStudiesHidden],
  occurrence: (eventId: string, date: LocalDate) => [...rootKeys.agenda, 'occurrence', eventId, date],
}

export function useAgendaQuery(dateRange: DateRange) {
  return useServiceQuery(agendaKeys.range(dateRange, useSetting('isStudiesHidden')), context => loadAgenda(context, dateRange))
}

export function useDayAgendaQuery(date: LocalDate) {
  return useServiceQuery(agendaKeys.day(date, useSetting('isStudiesHidden')), context => loadDayAgenda(context, date))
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
