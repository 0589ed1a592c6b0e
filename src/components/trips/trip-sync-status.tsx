import type { Trip } from '@/domain/trips/trip'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useProfile } from '@/hooks/auth/use-profile'

/** Renders nothing for a trip that is not shared. */
export function TripSyncStatus({ trip: { isShared, pendingChangeCount: count } }: { trip: Trip }) {
  const { t } = useTranslation('trips')
  const isSignedIn = useProfile() !== null
  const uploadText = count === 0 ? t('sharing.uploaded') : t('sharing.pending', { count })
  return isShared && (
    <Row gap="xs" justify="center">
      <Icon name={isSignedIn && count === 0 ? 'cloud-done-outline' : 'cloud-upload-outline'} size={14} color="textSecondary" />
      <Text variant="caption" color="textSecondary">{isSignedIn ? uploadText : t('sharing.signedOut')}</Text>
    </Row>
  )
}
