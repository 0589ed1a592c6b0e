import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { Notice } from '@/components/ui/notice'
import { useHealthFormatters } from '@/hooks/health/use-health-formatters'
import { usePermissionQuery } from '@/hooks/queries/permissions'
import { usePermissionAction } from '@/hooks/use-permission-action'
import { useServices } from '@/hooks/use-services'
import { showErrorToast } from '@/lib/toast'

/** Explains blank health values. Renders nothing once the permission is granted. */
export function HealthNotice() {
  const { t } = useTranslation('health')
  const { healthStore } = useServices()
  const { storeName } = useHealthFormatters()
  const action = usePermissionAction('healthStore')
  const isDenied = usePermissionQuery('healthStore').data === 'denied'
  if (!isDenied)
    return action && <Notice icon="heart-outline" message={t('connect', { storeName })} action={action} />
  return (
    <Notice
      icon="heart-outline"
      message={t(Platform.OS === 'android' ? 'denied.android' : 'denied.ios')}
      action={{ label: t('openStore', { storeName }), onPress: () => healthStore.openSettings().catch(showErrorToast) }}
    />
  )
}
