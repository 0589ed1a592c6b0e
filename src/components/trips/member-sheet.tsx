import type { TripMember } from '@/domain/trips/trip'
import { useTranslation } from 'react-i18next'
import { NameSheet } from '@/components/form/name-sheet'
import { useSaveMemberMutation } from '@/hooks/queries/trips'
import { useGeneratedId } from '@/hooks/use-generated-id'

interface MemberSheetProps {
  tripId: string
  member?: Pick<TripMember, 'id' | 'name'>
  onClose: () => void
}

/** Adds a member, or renames `member`. */
export function MemberSheet({ tripId, member, onClose }: MemberSheetProps) {
  const { t } = useTranslation('trips')
  const newMemberId = useGeneratedId()
  const memberId = member?.id ?? newMemberId
  const saveMemberMutation = useSaveMemberMutation()
  return (
    <NameSheet
      title={t(member ? 'members.rename' : 'members.add')}
      label={t('members.name')}
      defaultName={member?.name}
      onSubmit={name => saveMemberMutation.mutateAsync({ tripId, memberId, name, originalName: member?.name })}
      onClose={onClose}
    />
  )
}
