import type { IconName } from '@/config/icon-name'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { ListRow } from '@/components/ui/list-row'
import { usePermissionQuery } from '@/hooks/queries/permissions'
import { usePermissionAction } from '@/hooks/use-permission-action'

interface PermissionRowProps {
  name: 'notifications' | 'exactAlarms' | 'healthStore' | 'screenTime'
  icon: IconName
}

function PermissionRow({ name, icon }: PermissionRowProps) {
  const { t } = useTranslation('settings')
  const { data: status } = usePermissionQuery(name)
  const action = usePermissionAction(name)
  const title = t(`permissions.${name}`)
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={status && t(`permissions.${status}`)}
      trailing={action
        ? <Button {...action} accessibilityLabel={`${action.label}: ${title}`} variant="secondary" isCompact />
        : status && <Icon name="checkmark-circle" color="success" />}
    />
  )
}

export function PermissionsCard() {
  return (
    <Card isList>
      <PermissionRow name="notifications" icon="notifications-outline" />
      {Platform.OS === 'android' && <PermissionRow name="exactAlarms" icon="alarm-outline" />}
      <PermissionRow name="healthStore" icon="heart-outline" />
      <PermissionRow name="screenTime" icon="hourglass-outline" />
    </Card>
  )
}
