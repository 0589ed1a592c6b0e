import type { User } from '@contracts/friends'
import type { RelationshipAction } from '@/services/friends/friends'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { useChangeRelationshipMutation, useFriendsQuery } from '@/hooks/queries/friends'
import { useDialogs } from '@/hooks/use-dialogs'
import { ReportSheet } from './report-sheet'

export function UserMenuButton({ user }: { user: User }) {
  const { t } = useTranslation('friends')
  const { showMenu, requestConfirmation } = useDialogs()
  const changeRelationshipMutation = useChangeRelationshipMutation()
  // Holds the user, because a recycled list row can change `user` while the sheet is open.
  const [reportedUser, setReportedUser] = useState<User | null>(null)
  const { userId, displayName: name } = user
  const status = useFriendsQuery().data?.find(friend => friend.userId === userId)?.status
  const runAction = (action: RelationshipAction) => changeRelationshipMutation.mutate({ action, userId })

  function createConfirmedAction(action: 'removeFriend' | 'blockUser') {
    const label = t(`${action}.action`)
    async function requestAction() {
      const texts = { title: t(`${action}.title`, { name }), message: t(`${action}.message`), confirmLabel: label }
      if (await requestConfirmation({ ...texts, isDestructive: true }))
        runAction(action)
    }
    return { label, isDestructive: true, onPress: requestAction }
  }

  const showUserMenu = () => showMenu({
    title: name,
    actions: [
      status === 'outgoing' && { label: t('request.cancel'), icon: 'close', onPress: () => runAction('deleteRequest') },
      status === 'blocked' && { label: t('unblock'), icon: 'lock-open-outline', onPress: () => runAction('unblockUser') },
      { label: t('report.action'), icon: 'flag-outline', onPress: () => setReportedUser(user) },
      status === 'accepted' && { ...createConfirmedAction('removeFriend'), icon: 'person-remove-outline' },
      status !== 'blocked' && { ...createConfirmedAction('blockUser'), icon: 'ban-outline' },
    ],
  })

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('actions.optionsFor', { name })} onPress={showUserMenu} />
      {reportedUser && <ReportSheet user={reportedUser} onClose={() => setReportedUser(null)} />}
    </>
  )
}
