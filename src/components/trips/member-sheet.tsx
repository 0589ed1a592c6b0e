import type { TripMember } from '@/domain/trips/trip'
import { useTranslation } from 'react-i18next'
import { NameSheet } from '@/components/form/name-sheet'
import { useTripMutation } from '@/hooks/queries/trips'
import { useGeneratedId } from '@/hooks/use-generated-id'
import { saveMember } from '@/services/trips/edit-trip'

/** Adds a member, or renames `member`. */
export function MemberSheet({ tripId, member, onClose }: { tripId: string, member?: TripMember, onClose: () => void }) {
  const { t } = useTranslation('trips')
  const newMemberId = useGeneratedId()
  const save = useTripMutation(saveMember)
  return (
    <NameSheet
      title={t(member ? 'members.rename' : 'members.add')}
      label={t('members.name')}
      defaultName={member?.name}
      onSubmit={name => save.mutateAsync({ tripId, memberId: member?.id ?? newMemberId, name })}
      onClose={onClose}
    />
  )
}
