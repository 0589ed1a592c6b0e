import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/ui/notice'
import { useHealthFormatters } from '@/hooks/health/use-health-formatters'
import { usePermissionQuery } from '@/hooks/queries/permissions'
import { usePermissionAction } from '@/hooks/use-permission-action'

/** Explains blank health values. Renders nothing once the permission is granted. */
export function HealthNotice() {
  const { t } = useTranslation('health')
  const { storeName } = useHealthFormatters()
  const action = usePermissionAction('healthStore')
  const isDenied = usePermissionQuery('healthStore').data === 'denied'
  return action && <Notice icon="heart-outline" message={t(isDenied ? 'denied' : 'connect', { storeName })} action={action} />
}
