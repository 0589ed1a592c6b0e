import { useTranslation } from 'react-i18next'
import { useSharedSubjectIdsQuery } from '@/hooks/queries/feed'
import { useConfirmations } from '@/hooks/use-confirmations'
import { resolveQueryData } from '@/lib/query-client'

/** `confirmDelete` for a record that can be shared. Its message includes the withdrawal of a post. */
export function useSubjectDeletionConfirmation(subjectId: string | undefined) {
  const { t } = useTranslation('feed')
  const { confirmDelete } = useConfirmations()
  const sharedIdsQuery = useSharedSubjectIdsQuery()
  return async (name: string, message: string = t('confirm.deleteMessage')) => {
    const sharedIds = await resolveQueryData(sharedIdsQuery)
    if (!sharedIds)
      return false
    const hasPost = subjectId !== undefined && sharedIds.includes(subjectId)
    return confirmDelete(name, hasPost ? `${message} ${t('withdraw.onDeletion')}` : message)
  }
}
