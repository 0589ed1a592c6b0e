import type { EditScope, EventOccurrence, EventValues } from '@/domain/agenda/event'
import { isEqual } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { deleteEvent, upsertEvent } from '@/db/agenda/events'
import { getOccurrenceValues, removeRepeat } from '@/domain/agenda/event-form'
import { useEventMutation } from '@/hooks/queries/agenda'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useDialogs } from '@/hooks/use-dialogs'
import { useServices } from '@/hooks/use-services'
import { detachOccurrence, excludeOccurrence, truncateSeries, updateSeries } from '@/services/agenda/event-occurrences'

/** Saving and deleting for the event form. `occurrence` is undefined for a new event. */
export function useEventActions(occurrence: EventOccurrence | undefined) {
  const { t } = useTranslation('agenda')
  const { generateId } = useServices()
  const { showMenu } = useDialogs()
  const { confirmDelete } = useConfirmations()
  const creation = useEventMutation(upsertEvent)
  const seriesUpdate = useEventMutation(updateSeries)
  const truncation = useEventMutation(truncateSeries)
  const detachment = useEventMutation(detachOccurrence)
  const exclusion = useEventMutation(excludeOccurrence)
  const deletion = useEventMutation(deleteEvent)

  async function saveEvent(values: EventValues, scope: EditScope) {
    if (!occurrence)
      await creation.mutateAsync({ ...values, id: generateId(), seriesId: null, excludedDates: [] })
    else if (scope === 'series')
      await seriesUpdate.mutateAsync({ occurrence, values })
    else if (!isEqual(values, removeRepeat(getOccurrenceValues(occurrence))))
      await detachment.mutateAsync({ occurrence, values, id: generateId() })
  }

  async function requestDeletion({ event, date }: EventOccurrence) {
    if (event.frequency !== null) {
      showMenu({
        title: event.title,
        actions: [
          { label: t('deleteOccurrence'), icon: 'trash-outline', onPress: () => exclusion.mutate({ event, date }) },
          { label: t('deleteLater'), icon: 'play-forward-outline', onPress: () => truncation.mutate({ event, date }) },
          { label: t('deleteSeries'), icon: 'repeat', isDestructive: true, onPress: () => deletion.mutate(event.id) },
        ],
      })
    }
    else if (await confirmDelete(event.title)) {
      deletion.mutate(event.id)
    }
  }

  return { saveEvent, requestDeletion: occurrence && (() => requestDeletion(occurrence)) }
}
