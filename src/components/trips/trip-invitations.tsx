import type { TripInvitation } from '@contracts/trips'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ResponseButtons } from '@/components/friends/response-buttons'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useProfile } from '@/hooks/auth/use-profile'
import { useDeclineInvitationMutation, useJoinTripMutation, useJoinTripWithoutMergingMutation, useTripInvitationsQuery, useTripQuery } from '@/hooks/queries/trips'

function InvitationCard({ invitation: { tripId, tripName, memberName, friendNames } }: { invitation: TripInvitation }) {
  const { t } = useTranslation('trips')
  const { data: unsharedCopy } = useTripQuery(tripId)
  const joinTripMutation = useJoinTripMutation()
  const joinTripWithoutMergingMutation = useJoinTripWithoutMergingMutation()
  const declineInvitationMutation = useDeclineInvitationMutation()
  const [isMergeSheetOpen, setIsMergeSheetOpen] = useState(false)
  const isPending = joinTripMutation.isPending || joinTripWithoutMergingMutation.isPending || declineInvitationMutation.isPending

  function joinWith(mutation: typeof joinTripMutation) {
    setIsMergeSheetOpen(false)
    mutation.mutate(tripId)
  }

  return (
    <Card>
      <Column gap="xs">
        <Text variant="caption" color="accent">{t('sharing.invitationFrom', { names: friendNames.join(', ') })}</Text>
        <Text variant="subheading">{tripName}</Text>
        <Text variant="small" color="textSecondary">{t('sharing.invitationMessage', { memberName })}</Text>
      </Column>
      <ResponseButtons
        name={tripName}
        isDisabled={isPending || unsharedCopy === undefined}
        onDecline={() => declineInvitationMutation.mutate(tripId)}
        onAccept={() => unsharedCopy ? setIsMergeSheetOpen(true) : joinWith(joinTripMutation)}
      />
      {isMergeSheetOpen && (
        <Sheet title={t('rejoin.title')} onClose={() => setIsMergeSheetOpen(false)}>
          <Text color="textSecondary">{t('rejoin.message')}</Text>
          <Button label={t('rejoin.merge')} onPress={() => joinWith(joinTripMutation)} />
          <Button label={t('rejoin.keepSeparate')} variant="secondary" onPress={() => joinWith(joinTripWithoutMergingMutation)} />
        </Sheet>
      )}
    </Card>
  )
}

export function TripInvitations() {
  const { data: invitations = [] } = useTripInvitationsQuery()
  return useProfile() && invitations.map(invitation => <InvitationCard key={invitation.tripId} invitation={invitation} />)
}
