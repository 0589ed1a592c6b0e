import type { Friend } from '@contracts/friends'
import type { Trip, TripMember } from '@/domain/trips/trip'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { SelectField } from '@/components/form/choice-fields'
import { NoFriendsState } from '@/components/friends/no-friends-state'
import { Button } from '@/components/ui/button'
import { Column } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { QueryState } from '@/components/ui/query-state'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { listFriendOptions } from '@/domain/friends/friend-label'
import { isSameName } from '@/domain/text'
import { useProfile } from '@/hooks/auth/use-profile'
import { useAcceptedFriendsQuery } from '@/hooks/queries/friends'
import { useInviteFriendMutation } from '@/hooks/queries/trips'
import { getErrorMessage } from '@/lib/toast'

interface InviteSheetProps {
  trip: Trip
  member: TripMember
  onClose: () => void
}

function InviteForm({ trip, member, friends, onClose }: InviteSheetProps & { friends: readonly Friend[] }) {
  const { t } = useTranslation('trips')
  const profile = useProfile()
  const inviteFriendMutation = useInviteFriendMutation()
  const otherMembers = trip.members.filter(({ id }) => id !== member.id)
  const ownMember = otherMembers.find(({ id }) => id === trip.ownMemberId)
    ?? otherMembers.find(({ name }) => isSameName(name, profile?.displayName ?? ''))
  const friendOptions = listFriendOptions(friends)
  const matchingOption = friendOptions.find(option => isSameName(option.label, member.name))
  const form = useForm({
    resolver: zodResolver(z.object({
      userId: z.string().min(1, t('sharing.friendRequired')),
      ownMemberId: z.string().min(1, t('sharing.ownMemberRequired')),
    })),
    defaultValues: { userId: matchingOption?.value ?? '', ownMemberId: ownMember?.id ?? '' },
  })
  return (
    <>
      <Text color="textSecondary">{t('sharing.explanation')}</Text>
      <Column>
        <SelectField
          control={form.control}
          name="userId"
          label={t('sharing.friend', { name: member.name })}
          options={friendOptions}
        />
        {!trip.isShared && (
          <SelectField
            control={form.control}
            name="ownMemberId"
            label={t('sharing.ownMember')}
            options={otherMembers.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </Column>
      {inviteFriendMutation.error && (
        <Notice tone="danger" icon="alert-circle-outline" message={getErrorMessage(inviteFriendMutation.error)} />
      )}
      <Button
        label={t('sharing.invite')}
        isLoading={inviteFriendMutation.isPending}
        onPress={form.handleSubmit(values =>
          inviteFriendMutation.mutate({ ...values, trip, memberId: member.id }, { onSuccess: onClose }))}
      />
    </>
  )
}

export function InviteSheet(props: InviteSheetProps) {
  const { t } = useTranslation('trips')
  const query = useAcceptedFriendsQuery()
  // Without `member`, whose new link would replace the form before the form has closed the sheet.
  const linkedUserIds = props.trip.members.filter(({ id }) => id !== props.member.id).map(({ link }) => link?.userId)
  return (
    <Sheet title={t('sharing.link')} onClose={props.onClose}>
      <QueryState query={{ ...query, data: query.data?.filter(friend => !linkedUserIds.includes(friend.userId)) }}>
        {friends => friends.length === 0
          ? <NoFriendsState title={t('sharing.noFriendsTitle')} message={t('sharing.noFriends')} onNavigate={props.onClose} />
          : <InviteForm {...props} friends={friends} />}
      </QueryState>
    </Sheet>
  )
}
