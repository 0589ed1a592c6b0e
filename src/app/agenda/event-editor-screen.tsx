import type { ScreenProps } from '@/config/routes'
import { useTranslation } from 'react-i18next'
import { EventForm } from '@/components/agenda/event-form'
import { QueryScreen } from '@/components/ui/query-state'
import { createEventValues } from '@/domain/agenda/event-form'
import { getScopeValues } from '@/domain/agenda/series-edit'
import { useEventOccurrenceQuery } from '@/hooks/queries/agenda'

export function NewEventScreen({ route }: ScreenProps<'NewEvent'>) {
  return <EventForm defaultValues={createEventValues(route.params.date, route.params.startMinute)} />
}

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>) {
  const { t } = useTranslation('agenda')
  const query = useEventOccurrenceQuery(route.params.eventId, route.params.date)
  return (
    <QueryScreen title={t('event')} query={query}>
      {occurrence => <EventForm defaultValues={getScopeValues(occurrence, 'occurrence')} occurrence={occurrence} />}
    </QueryScreen>
  )
}
