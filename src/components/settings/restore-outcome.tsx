import type { RestoreResult } from '@/services/settings/restore-backup'
import { useTranslation } from 'react-i18next'
import { NotificationNotice } from '@/components/permissions/notification-notice'
import { EmptyState } from '@/components/ui/empty-state'
import { Notice } from '@/components/ui/notice'
import { usePermissionAction } from '@/hooks/use-permission-action'

function AppGroupsNotice() {
  const { t } = useTranslation('settings')
  const permissionAction = usePermissionAction('screenTime')
  return permissionAction
    ? <Notice icon="hourglass-outline" message={t('restore.screenTimeNeeded')} action={permissionAction} />
    : <Notice icon="apps-outline" message={t('restore.checkApps')} />
}

/** Confirms a restore, and asks for each missing permission that the restored data needs. */
export function RestoreOutcome({ hasReminders, hasAppGroups }: RestoreResult) {
  const { t } = useTranslation('settings')
  return (
    <>
      <EmptyState icon="checkmark" title={t('restore.successTitle')} message={t('restore.successMessage')} />
      {hasReminders && <NotificationNotice />}
      {hasAppGroups && <AppGroupsNotice />}
    </>
  )
}
