import type { ReactNode } from 'react'
import type { Trip, TripMember } from '@/domain/trips/trip'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar } from '@/components/ui/avatar'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { Notice } from '@/components/ui/notice'
import { SPACING } from '@/config/tokens'
import { useProfile } from '@/hooks/auth/use-profile'
import { useCancelInvitationMutation, useRemoveMemberMutation, useSaveMemberMutation } from '@/hooks/queries/trips'
import { useDialogs } from '@/hooks/use-dialogs'
import { showUndoToast } from '@/lib/toast'
import { InviteSheet } from './invite-sheet'
import { MemberSheet } from './member-sheet'

interface MemberCardProps {
  trip: Trip
  member: TripMember
  onRename: () => void
  onLink: () => void
  onRemove: () => void
}

function MemberCard({ trip, member: { id: memberId, name, link }, onRename, onLink, onRemove }: MemberCardProps) {
  const { t } = useTranslation('trips')
  const { showMenu } = useDialogs()
  const profile = useProfile()
  const cancelInvitationMutation = useCancelInvitationMutation()
  const cancelInvitation = () => cancelInvitationMutation.mutate({ tripId: trip.id, memberId })

  function describeLink() {
    if (memberId === trip.ownMemberId)
      return t('sharing.you')
    return link && profile ? t(`sharing.${link.status}`, { name: link.displayName }) : undefined
  }

  const showMemberMenu = () => showMenu({
    title: name,
    actions: [
      { label: t('members.rename'), icon: 'create-outline', onPress: onRename },
      profile !== null && !link && { label: t('sharing.link'), icon: 'link', onPress: onLink },
      profile !== null && link?.status === 'invited'
      && { label: t('sharing.cancel'), icon: 'close', onPress: cancelInvitation },
      !link && { label: t('actions.remove'), icon: 'trash-outline', isDestructive: true, onPress: onRemove },
    ],
  })

  return (
    <Card isList>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={describeLink()}
        trailing={<IconButton icon="ellipsis-horizontal" label={t('actions.optionsFor', { name })} onPress={showMemberMenu} />}
      />
    </Card>
  )
}

export function MemberList({ trip, header }: { trip: Trip, header: ReactNode }) {
  const { t } = useTranslation('trips')
  const saveMemberMutation = useSaveMemberMutation()
  const removeMemberMutation = useRemoveMemberMutation()
  const [sheet, setSheet] = useState<{ kind: 'rename' | 'link', member: TripMember } | null>(null)
  const isShareable = useProfile() !== null && !trip.hasLinkedFriends && trip.members.length > 1

  function removeWithUndo({ id: memberId, name }: TripMember) {
    const params = { tripId: trip.id, memberId, name }
    removeMemberMutation.mutate(params, {
      onSuccess: () => showUndoToast(t('members.removed', { name }), () => saveMemberMutation.mutate(params)),
    })
  }

  return (
    <>
      <List
        query={{ data: trip.members, error: null }}
        gap={SPACING.sm}
        header={isShareable ? <Notice icon="link" message={t('sharing.hint')} /> : header}
        renderItem={member => (
          <MemberCard
            trip={trip}
            member={member}
            onRename={() => setSheet({ kind: 'rename', member })}
            onLink={() => setSheet({ kind: 'link', member })}
            onRemove={() => removeWithUndo(member)}
          />
        )}
        emptyState={<EmptyState icon="people-outline" title={t('members.emptyTitle')} message={t('members.emptyMessage')} />}
      />
      {sheet?.kind === 'rename' && <MemberSheet tripId={trip.id} member={sheet.member} onClose={() => setSheet(null)} />}
      {sheet?.kind === 'link' && <InviteSheet trip={trip} member={sheet.member} onClose={() => setSheet(null)} />}
    </>
  )
}
