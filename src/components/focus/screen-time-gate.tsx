import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { usePermissionQuery, useRequestPermissionMutation } from '@/hooks/queries/permissions'
import { usePermissionAction } from '@/hooks/use-permission-action'

/** Renders `children`, or an explanation in their place while the screen-time permission is missing. */
export function ScreenTimeGate({ children }: PropsWithChildren) {
  const { t } = useTranslation('focus')
  const action = usePermissionAction('screenTime')
  const isDenied = usePermissionQuery('screenTime').data === 'denied'
  const requestPermissionMutation = useRequestPermissionMutation('screenTime')
  if (!action)
    return children
  return (
    <Card>
      <Row gap="md">
        <IconBadge name="lock-open-outline" tone="accent" />
        <Text role="heading" variant="subheading" isFlexible>{t('permission.title')}</Text>
      </Row>
      <Text color="textSecondary">{t(Platform.OS === 'android' ? 'permission.androidMessage' : 'permission.iosMessage')}</Text>
      <Button {...action} />
      {/* Unlike other iOS permissions, this one can be requested again after a refusal. */}
      {isDenied && (
        <Button label={t('permission.askAgain')} variant="ghost" isCompact onPress={requestPermissionMutation.mutate} />
      )}
    </Card>
  )
}
