import type { IconName } from '@/config/icon-name'
import type { Trip } from '@/domain/trips/trip'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useProfile } from '@/hooks/auth/use-profile'
import { useSyncStatus } from '@/hooks/auth/use-sync-status'

/** Renders nothing for a trip that is shared with nobody. */
export function TripSyncStatus({ trip: { hasLinkedFriends, pendingChangeCount, unresolvedChangeCount } }: { trip: Trip }) {
  const { t } = useTranslation('trips')
  const isSignedIn = useProfile() !== null
  const { isUnreachable } = useSyncStatus('trips')

  function getStatus(): { icon: IconName, text: string } {
    if (unresolvedChangeCount > 0)
      return { icon: 'alert-circle-outline', text: t('unresolved.count', { count: unresolvedChangeCount }) }
    if (!isSignedIn)
      return { icon: 'cloud-upload-outline', text: t('sharing.signedOut') }
    if (pendingChangeCount > 0)
      return { icon: 'cloud-upload-outline', text: t('sharing.pending', { count: pendingChangeCount }) }
    if (isUnreachable)
      return { icon: 'cloud-offline-outline', text: t('sharing.outdated') }
    return { icon: 'cloud-done-outline', text: t('sharing.uploaded') }
  }

  const { icon, text } = getStatus()
  const color = unresolvedChangeCount > 0 ? 'danger' : 'textSecondary'
  return (hasLinkedFriends || unresolvedChangeCount > 0) && (
    <Row gap="xs" justify="center">
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} style={{ flexShrink: 1 }}>{text}</Text>
    </Row>
  )
}
