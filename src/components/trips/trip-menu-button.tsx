import type { Trip } from '@/domain/trips/trip'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { useDeleteTripMutation } from '@/hooks/queries/trips'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useDialogs } from '@/hooks/use-dialogs'

export function TripMenuButton({ trip }: { trip: Trip }) {
  const { t } = useTranslation('trips')
  const navigation = useAppNavigation()
  const { showMenu } = useDialogs()
  const { confirmDelete } = useConfirmations()
  const deletion = useDeleteTripMutation()

  async function requestDeletion() {
    if (await confirmDelete(trip.name, t('trip.deleteMessage')))
      deletion.mutate(trip.id)
  }

  function showTripMenu() {
    const openEditor = () => navigation.navigate('TripEditor', { tripId: trip.id })
    showMenu({
      title: trip.name,
      actions: [
        { label: t('trip.edit'), icon: 'create-outline', onPress: openEditor },
        { label: t('actions.delete'), icon: 'trash-outline', isDestructive: true, onPress: requestDeletion },
      ],
    })
  }

  return <IconButton icon="ellipsis-horizontal" label={t('actions.moreOptions')} onPress={showTripMenu} />
}
