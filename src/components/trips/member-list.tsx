import type { Trip, TripMember } from '@/domain/trips/trip'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar } from '@/components/ui/avatar'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { SPACING } from '@/config/tokens'
import { useTripMutation, useTripQuery } from '@/hooks/queries/trips'
import { useDialogs } from '@/hooks/use-dialogs'
import { showUndoToast } from '@/lib/toast'
import { removeMember, saveMember } from '@/services/trips/edit-trip'
import { MemberSheet } from './member-sheet'

export function MemberList({ trip }: { trip: Trip }) {
  const { t } = useTranslation('trips')
  const { showMenu } = useDialogs()
  const { error, refetch } = useTripQuery(trip.id)
  const save = useTripMutation(saveMember)
  const removal = useTripMutation(removeMember)
  const [renamedMember, setRenamedMember] = useState<TripMember | null>(null)

  function showMemberMenu(member: TripMember) {
    const params = { tripId: trip.id, memberId: member.id, name: member.name }
    const removeWithUndo = () => removal.mutate(params, {
      onSuccess: () => showUndoToast(t('members.removed', { name: member.name }), () => save.mutate(params)),
    })
    showMenu({
      title: member.name,
      actions: [
        { label: t('members.rename'), icon: 'create-outline', onPress: () => setRenamedMember(member) },
        !member.link && { label: t('actions.remove'), icon: 'trash-outline', isDestructive: true, onPress: removeWithUndo },
      ],
    })
  }

  return (
    <>
      <List
        query={{ data: trip.members, error, refetch }}
        gap={SPACING.sm}
        renderItem={member => (
          <Card isList>
            <ListRow
              leading={<Avatar name={member.name} />}
              title={member.name}
              trailing={(
                <IconButton
                  icon="ellipsis-horizontal"
                  label={t('actions.optionsFor', { name: member.name })}
                  onPress={() => showMemberMenu(member)}
                />
              )}
            />
          </Card>
        )}
        emptyState={<EmptyState icon="people-outline" title={t('members.emptyTitle')} message={t('members.emptyMessage')} />}
      />
      {renamedMember && <MemberSheet tripId={trip.id} member={renamedMember} onClose={() => setRenamedMember(null)} />}
    </>
  )
}
