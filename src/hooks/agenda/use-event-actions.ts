import type { EditScope, EventOccurrence, EventValues } from '@/domain/agenda/event'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { useTranslation } from 'react-i18next'
import { getOccurrenceValues, removeRepeat } from '@/domain/agenda/event-form'
import { useDeleteEventMutation, useDetachOccurrenceMutation, useExcludeOccurrenceMutation, useSaveEventMutation, useTruncateSeriesMutation, useUpdateSeriesMutation } from '@/hooks/queries/agenda'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useDialogs } from '@/hooks/use-dialogs'
import { useServices } from '@/hooks/use-services'

/** Saving and deleting for the event form. `occurrence` is undefined for a new event. */
export function useEventActions(occurrence: EventOccurrence | undefined) {
  const { t } = useTranslation('agenda')
  const { generateId } = useServices()
  const { showMenu } = useDialogs()
  const { confirmDelete } = useConfirmations()
  const saveEventMutation = useSaveEventMutation()
  const updateSeriesMutation = useUpdateSeriesMutation()
  const truncateSeriesMutation = useTruncateSeriesMutation()
  const detachOccurrenceMutation = useDetachOccurrenceMutation()
  const excludeOccurrenceMutation = useExcludeOccurrenceMutation()
  const deleteEventMutation = useDeleteEventMutation()

  async function saveEvent(values: EventValues, scope: EditScope) {
    if (!occurrence)
      await saveEventMutation.mutateAsync({ ...values, id: generateId(), seriesId: null, excludedDates: [] })
    else if (scope === 'series')
      await updateSeriesMutation.mutateAsync({ occurrence, values })
    else if (!isEqual(values, removeRepeat(getOccurrenceValues(occurrence))))
      await detachOccurrenceMutation.mutateAsync({ occurrence, values, id: generateId() })
  }

  async function requestDeletion({ event, date }: EventOccurrence) {
    if (event.frequency !== null) {
      showMenu({
        title: event.title,
        actions: [
          {
            label: t('deleteOccurrence'),
            icon: 'trash-outline',
            onPress: () => excludeOccurrenceMutation.mutate({ event, date }),
          },
          {
            label: t('deleteLater'),
            icon: 'play-forward-outline',
            onPress: () => truncateSeriesMutation.mutate({ event, date }),
          },
          { label: t('deleteSeries'), icon: 'repeat', isDestructive: true, onPress: () => deleteEventMutation.mutate(event.id) },
        ],
      })
    }
    else if (await confirmDelete(event.title)) {
      deleteEventMutation.mutate(event.id)
    }
  }

  return { saveEvent, requestDeletion: occurrence && (() => requestDeletion(occurrence)) }
}
