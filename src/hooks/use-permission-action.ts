import type { PermissionName } from './queries/permissions'
import { useTranslation } from 'react-i18next'
import { usePermissionQuery, useRequestPermissionMutation } from './queries/permissions'
import { useServices } from './use-services'

/** Returns the button that obtains a missing permission, or null when it is granted or still loading. */
export function usePermissionAction(name: PermissionName): { label: string, onPress: () => void } | null {
  const { t } = useTranslation()
  const { openSystemSettings } = useServices()
  const { data: status } = usePermissionQuery(name)
  const requestPermissionMutation = useRequestPermissionMutation(name)
  if (status === 'undetermined')
    return { label: t('actions.allow'), onPress: requestPermissionMutation.mutate }
  if (status === 'denied')
    return { label: t('actions.openSettings'), onPress: openSystemSettings }
  return null
}
