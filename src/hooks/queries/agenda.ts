import type { SqlExecutor } from '@/db/database'
import type { DateRange, LocalDate } from '@/domain/date'
import { useSetting } from '@/hooks/use-settings'
import { rootKeys } from '@/lib/query-keys'
import { loadAgenda, loadDayAgenda } from '@/services/agenda/agenda-items'
import { findEventOccurrence } from '@/services/agenda/event-occurrences'
import { useDatabaseQuery, useServiceQuery } from './base'
import { useReminderSourceMutation } from './reminders'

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

export function useEventMutation<Params>(writeData: (transaction: SqlExecutor, params: Params) => Promise<void>) {
  return useReminderSourceMutation(writeData, [rootKeys.agenda])
}
