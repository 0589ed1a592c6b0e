import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { Notice } from '@/components/ui/notice'
import { usePermissionAction } from '@/hooks/use-permission-action'

/** The iOS shield leads to the pause screen through a notification. Renders nothing when that can be shown. */
export function ShieldNotificationNotice() {
  const { t } = useTranslation('focus')
  const action = usePermissionAction('notifications')
  if (!action || Platform.OS === 'android')
    return null
  return <Notice icon="notifications-off-outline" message={t('notices.notificationsOff')} action={action} />
}
