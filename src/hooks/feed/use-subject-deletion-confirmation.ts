import { useTranslation } from 'react-i18next'
import { useSharedSubjectIdsQuery } from '@/hooks/queries/feed'
import { useConfirmations } from '@/hooks/use-confirmations'

/** `confirmDelete` for a record that can be shared. It also says when the deletion withdraws a post. */
export function useSubjectDeletionConfirmation(subjectId: string | undefined) {
  const { t } = useTranslation('feed')
  const { confirmDelete } = useConfirmations()
  const { data: sharedIds = [] } = useSharedSubjectIdsQuery()
  const hasPost = subjectId !== undefined && sharedIds.includes(subjectId)
  return (name: string, message: string = t('confirm.deleteMessage')) =>
    confirmDelete(name, hasPost ? `${message} ${t('withdraw.onDeletion')}` : message)
}
