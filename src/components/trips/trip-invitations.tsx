import { useTranslation } from 'react-i18next'
import { AnswerButtons } from '@/components/friends/answer-buttons'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useProfile } from '@/hooks/auth/use-profile'
import { useJoinTripMutation, useLeaveTripMutation, useTripInvitationsQuery } from '@/hooks/queries/trips'

export function TripInvitations() {
  const { t } = useTranslation('trips')
  const { data: invitations = [] } = useTripInvitationsQuery()
  const joinTripMutation = useJoinTripMutation()
  const leaveTripMutation = useLeaveTripMutation()
  return useProfile() && invitations.map(({ tripId, tripName, memberName, friendNames }) => (
    <Card key={tripId}>
      <Column gap="xs">
        <Text variant="caption" color="accent">{t('sharing.invitationFrom', { names: friendNames.join(', ') })}</Text>
        <Text variant="subheading">{tripName}</Text>
        <Text variant="small" color="textSecondary">{t('sharing.invitationMessage', { memberName })}</Text>
      </Column>
      <AnswerButtons
        name={tripName}
        isDisabled={joinTripMutation.isPending || leaveTripMutation.isPending}
        onDecline={() => leaveTripMutation.mutate(tripId)}
        onAccept={() => joinTripMutation.mutate(tripId)}
      />
    </Card>
  ))
}
