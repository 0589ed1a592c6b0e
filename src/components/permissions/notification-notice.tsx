import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/ui/notice'
import { usePermissionAction } from '@/hooks/use-permission-action'

/** Explains why a timer or reminder would not alert on time. Renders nothing when it would. */
export function NotificationNotice() {
  const { t } = useTranslation()
  const notificationsAction = usePermissionAction('notifications')
  const exactAlarmsAction = usePermissionAction('exactAlarms')
  if (notificationsAction)
    return <Notice icon="notifications-off-outline" message={t('notificationNotice.off')} action={notificationsAction} />
  if (exactAlarmsAction)
    return <Notice icon="alarm-outline" message={t('notificationNotice.inexact')} action={exactAlarmsAction} />
  return null
}
