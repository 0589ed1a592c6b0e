import { useTranslation } from 'react-i18next'
import { AnswerButtons } from '@/components/friends/answer-buttons'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useProfile } from '@/hooks/auth/use-profile'
import { useTripInvitationsQuery, useTripMutation } from '@/hooks/queries/trips'
import { joinTrip, leaveTrip } from '@/services/trips/share-trip'

export function TripInvitations() {
  const { t } = useTranslation('trips')
  const { data: invitations = [] } = useTripInvitationsQuery()
  const join = useTripMutation(joinTrip)
  const decline = useTripMutation(leaveTrip)
  return useProfile() && invitations.map(({ tripId, tripName, memberName, friendNames }) => (
    <Card key={tripId}>
      <Column gap="xs">
        <Text variant="caption" color="accent">{t('sharing.invitationFrom', { names: friendNames.join(', ') })}</Text>
        <Text variant="subheading">{tripName}</Text>
        <Text variant="small" color="textSecondary">{t('sharing.invitationMessage', { memberName })}</Text>
      </Column>
      <AnswerButtons
        name={tripName}
        isDisabled={join.isPending || decline.isPending}
        onDecline={() => decline.mutate(tripId)}
        onAccept={() => join.mutate(tripId)}
      />
    </Card>
  ))
}
