import type { Trip } from '@/domain/trips/trip'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { useProfile } from '@/hooks/auth/use-profile'
import { useDeleteTripMutation, useLeaveTripMutation } from '@/hooks/queries/trips'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useDialogs } from '@/hooks/use-dialogs'

export function TripMenuButton({ trip }: { trip: Trip }) {
  const { t } = useTranslation('trips')
  const navigation = useAppNavigation()
  const { showMenu, requestConfirmation } = useDialogs()
  const { confirmDelete } = useConfirmations()
  const deleteTripMutation = useDeleteTripMutation()
  const leaveTripMutation = useLeaveTripMutation()
  // Leaving sends the pending changes first, which deleting cannot do.
  const isSynchronized = useProfile() !== null && trip.hasLinkedFriends

  async function requestDeletion() {
    const count = trip.pendingChangeCount
    const sentences = [
      t('trip.deleteMessage'),
      trip.hasLinkedFriends && t('sharing.deleteLeaves'),
      trip.hasLinkedFriends && count > 0 && t('sharing.deleteLosesChanges', { count }),
    ]
    if (await confirmDelete(trip.name, sentences.filter(Boolean).join(' ')))
      deleteTripMutation.mutate(trip.id)
  }

  async function requestDeparture() {
    const texts = { title: t('sharing.leaveTitle'), message: t('sharing.leaveMessage'), confirmLabel: t('sharing.leave') }
    if (await requestConfirmation({ ...texts, isDestructive: true }))
      leaveTripMutation.mutate(trip.id)
  }

  function showTripMenu() {
    const openEditor = () => navigation.navigate('TripEditor', { tripId: trip.id })
    showMenu({
      title: trip.name,
      actions: [
        { label: t('trip.edit'), icon: 'create-outline', onPress: openEditor },
        isSynchronized
          ? { label: t('sharing.leave'), icon: 'log-out-outline', isDestructive: true, onPress: requestDeparture }
          : { label: t('actions.delete'), icon: 'trash-outline', isDestructive: true, onPress: requestDeletion },
      ],
    })
  }

  return <IconButton icon="ellipsis-horizontal" label={t('actions.moreOptions')} onPress={showTripMenu} />
}
