import type { LocalTripFields, Trip } from '@/domain/trips/trip'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { OptionSheet } from '@/components/ui/option-sheet'
import { ATTACHMENT_FIELDS, ATTACHMENT_ICONS } from '@/domain/trips/attachment'
import { useProfile } from '@/hooks/auth/use-profile'
import { useDeleteTripMutation, useLeaveTripMutation, useShareExpenseCsvMutation, useUpdateLocalTripFieldsMutation } from '@/hooks/queries/trips'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useDialogs } from '@/hooks/use-dialogs'
import { AttachmentSheet } from './attachment-sheet'

export function TripMenuButton({ trip }: { trip: Trip }) {
  const { t } = useTranslation('trips')
  const navigation = useAppNavigation()
  const { showMenu, requestConfirmation } = useDialogs()
  const { confirmDelete } = useConfirmations()
  const deleteTripMutation = useDeleteTripMutation()
  const leaveTripMutation = useLeaveTripMutation()
  const shareExpenseCsvMutation = useShareExpenseCsvMutation()
  const updateLocalTripFieldsMutation = useUpdateLocalTripFieldsMutation()
  const [editedField, setEditedField] = useState<keyof LocalTripFields | null>(null)
  const closeSheet = () => setEditedField(null)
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

  async function confirmLeave() {
    const texts = { title: t('sharing.leaveTitle'), message: t('sharing.leaveMessage'), confirmLabel: t('sharing.leave') }
    if (await requestConfirmation({ ...texts, isDestructive: true }))
      leaveTripMutation.mutate(trip.id)
  }

  function showTripMenu() {
    const openEditor = () => navigation.navigate('TripEditor', { tripId: trip.id })
    const canChooseMember = !trip.isShared && trip.members.length > 0
    const chooseMember = () => setEditedField('ownMemberId')
    const exportCsv = () => shareExpenseCsvMutation.mutate(trip)
    showMenu({
      title: trip.name,
      actions: [
        { label: t('trip.edit'), icon: 'create-outline', onPress: openEditor },
        ...ATTACHMENT_FIELDS.map(field => (
          { label: t(`attachments.${field}.link`), icon: ATTACHMENT_ICONS[field], onPress: () => setEditedField(field) }
        )),
        canChooseMember && { label: t('members.chooseOwn'), icon: 'person-outline', onPress: chooseMember },
        trip.lastExpense !== null && { label: t('expense.exportCsv'), icon: 'download-outline', onPress: exportCsv },
        isSynchronized
          ? { label: t('sharing.leave'), icon: 'log-out-outline', isDestructive: true, onPress: confirmLeave }
          : { label: t('actions.delete'), icon: 'trash-outline', isDestructive: true, onPress: requestDeletion },
      ],
    })
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('actions.moreOptions')} onPress={showTripMenu} />
      {editedField === 'ownMemberId' && (
        <OptionSheet
          title={t('members.chooseOwn')}
          options={trip.members.map(({ id, name }) => ({ value: id, label: name }))}
          value={trip.ownMemberId}
          onSelect={ownMemberId => updateLocalTripFieldsMutation.mutate({ tripId: trip.id, ownMemberId })}
          onClose={closeSheet}
        />
      )}
      {editedField && editedField !== 'ownMemberId' && <AttachmentSheet trip={trip} field={editedField} onClose={closeSheet} />}
    </>
  )
}
