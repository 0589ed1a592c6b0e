import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/ui/empty-state'
import { useOpenTarget } from '@/hooks/use-app-navigation'

/** The empty state of a screen or sheet that needs a friend. A sheet closes itself in `onNavigate`. */
export function NoFriendsState({ title, message, onNavigate }: { title?: string, message: string, onNavigate?: () => void }) {
  const { t } = useTranslation('friends')
  const openTarget = useOpenTarget()

  function openFriends() {
    onNavigate?.()
    openTarget({ name: 'Friends' })
  }

  const action = { label: t('add.title'), onPress: openFriends }
  return <EmptyState icon="people-outline" title={title ?? t('emptyTitle')} message={message} action={action} />
}
