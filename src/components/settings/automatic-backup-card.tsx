import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { MAX_AUTOMATIC_BACKUP_COUNT } from '@/domain/settings/backup-suggestion'
import { useDisableAutomaticBackupMutation, useEnableAutomaticBackupMutation, useRunAutomaticBackupMutation } from '@/hooks/queries/automatic-backup'
import { useAutomaticBackupState } from '@/hooks/settings/use-automatic-backup-state'

export function AutomaticBackupCard() {
  const { t } = useTranslation('settings')
  const { directory, failure } = useAutomaticBackupState()
  const enableAutomaticBackupMutation = useEnableAutomaticBackupMutation()
  const runAutomaticBackupMutation = useRunAutomaticBackupMutation()
  const disableAutomaticBackupMutation = useDisableAutomaticBackupMutation()
  const values = { name: directory?.name, maxCount: MAX_AUTOMATIC_BACKUP_COUNT }
  const isBackingUp = enableAutomaticBackupMutation.isPending || runAutomaticBackupMutation.isPending
  const directoryLabel = t(directory ? 'automatic.change' : 'automatic.choose')

  return (
    <Card>
      <Text role="heading" variant="bodyBold">{t('automatic.title')}</Text>
      <Text variant="small" color="textSecondary">{t(directory ? 'automatic.on' : 'automatic.off', values)}</Text>
      {failure && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={t(`automatic.failures.${failure}`, values)}
          action={{ label: t('actions.retry'), onPress: runAutomaticBackupMutation.mutate }}
        />
      )}
      <Row isWrapping>
        <Button
          icon="folder-outline"
          label={isBackingUp && directory ? t('automatic.running') : directoryLabel}
          variant="secondary"
          isCompact
          isFlexible
          isLoading={isBackingUp}
          onPress={enableAutomaticBackupMutation.mutate}
        />
        {directory && (
          <Button label={t('automatic.turnOff')} variant="ghost" isCompact onPress={disableAutomaticBackupMutation.mutate} />
        )}
      </Row>
    </Card>
  )
}
