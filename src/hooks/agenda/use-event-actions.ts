import type { EventOccurrence, EventValues } from '@/domain/agenda/event'
import type { EditScope } from '@/domain/agenda/series-edit'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { useTranslation } from 'react-i18next'
import { getScopeValues } from '@/domain/agenda/series-edit'
import { NO_REPEAT } from '@/domain/recurrence'
import { useDeleteEventMutation, useDetachOccurrenceMutation, useExcludeOccurrenceMutation, useSaveEventMutation, useSplitSeriesMutation, useTruncateSeriesMutation, useUpdateSeriesMutation } from '@/hooks/queries/agenda'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useDialogs } from '@/hooks/use-dialogs'
import { useFormatters } from '@/hooks/use-formatters'
import { useServices } from '@/hooks/use-services'

/** Saving and deleting for the event form. `occurrence` is undefined for a new event. */
export function useEventActions(occurrence: EventOccurrence | undefined) {
  const { t } = useTranslation('agenda')
  const { generateId } = useServices()
  const { showMenu, requestConfirmation } = useDialogs()
  const { formatDate } = useFormatters()
  const { confirmDelete } = useConfirmations()
  const saveEventMutation = useSaveEventMutation()
  const updateSeriesMutation = useUpdateSeriesMutation()
  const splitSeriesMutation = useSplitSeriesMutation()
  const truncateSeriesMutation = useTruncateSeriesMutation()
  const detachOccurrenceMutation = useDetachOccurrenceMutation()
  const excludeOccurrenceMutation = useExcludeOccurrenceMutation()
  const deleteEventMutation = useDeleteEventMutation()

  /** Asks before a save that removes the other occurrences in `scope`. */
  async function confirmSave({ frequency, startDate }: EventValues, scope: EditScope) {
    if (!occurrence?.event.frequency || frequency !== null || scope === 'occurrence')
      return true
    return requestConfirmation({
      title: t('stopRepeat.title'),
      message: t(`stopRepeat.${scope}`, { date: formatDate(startDate) }),
      confirmLabel: t('stopRepeat.confirm'),
      isDestructive: true,
    })
  }

  async function saveEvent(values: EventValues, scope: EditScope) {
    if (!occurrence)
      await saveEventMutation.mutateAsync({ ...values, id: generateId(), seriesId: null, excludedDates: [] })
    else if (scope === 'series')
      await updateSeriesMutation.mutateAsync({ event: occurrence.event, values })
    else if (scope === 'following' && !isEqual(values, getScopeValues(occurrence, scope)))
      await splitSeriesMutation.mutateAsync({ occurrence, values, id: generateId() })
    else if (scope === 'occurrence' && !isEqual(values, { ...getScopeValues(occurrence, scope), ...NO_REPEAT }))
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

  return { confirmSave, saveEvent, requestDeletion: occurrence && (() => requestDeletion(occurrence)) }
}
