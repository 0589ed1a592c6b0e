import type { ScreenProps } from '@/config/routes'
import type { StagedBackup } from '@/services/settings/stage-backup'
import { useTranslation } from 'react-i18next'
import { BackupContents } from '@/components/settings/backup-contents'
import { RestoreOutcome } from '@/components/settings/restore-outcome'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { usePickDocumentMutation, useRestoreBackupMutation, useStageBackupMutation } from '@/hooks/queries/data-transfer'
import { useDialogs } from '@/hooks/use-dialogs'
import { getErrorMessage } from '@/lib/toast'

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const { t } = useTranslation('settings')
  const { requestConfirmation } = useDialogs()
  const pickDocumentMutation = usePickDocumentMutation()
  const stageBackupMutation = useStageBackupMutation()
  const restoreBackupMutation = useRestoreBackupMutation()
  const { data: backup, error: stagingError } = stageBackupMutation
  const isBusy = stageBackupMutation.isPending || restoreBackupMutation.isPending

  function chooseBackup() {
    pickDocumentMutation.mutate(undefined, { onSuccess: document => document && stageBackupMutation.mutate(document) })
  }

  async function requestRestore(stagedBackup: StagedBackup) {
    const isConfirmed = await requestConfirmation({
      title: t('restore.confirmTitle'),
      message: t('restore.confirmMessage'),
      confirmLabel: t('restore.confirm'),
      isDestructive: true,
    })
    if (isConfirmed)
      restoreBackupMutation.mutate(stagedBackup, { onError: stageBackupMutation.reset })
  }

  if (restoreBackupMutation.isSuccess) {
    const footer = <Button label={t('actions.done')} onPress={navigation.popToTop} />
    // The key resets the scroll position of the preview.
    return (
      <Screen key="outcome" title={t('restore.title')} footer={footer}>
        <RestoreOutcome {...restoreBackupMutation.data} />
      </Screen>
    )
  }
  return (
    <Screen
      title={t('restore.title')}
      isBusy={isBusy}
      footer={backup
        ? (
            <>
              <Button label={t('restore.action')} isLoading={isBusy} onPress={() => requestRestore(backup)} />
              <Button label={t('restore.chooseAnother')} variant="ghost" isDisabled={isBusy} onPress={chooseBackup} />
            </>
          )
        : <Button label={t('restore.choose')} isLoading={isBusy} onPress={chooseBackup} />}
    >
      {stagingError && <Notice icon="alert-circle-outline" tone="danger" message={getErrorMessage(stagingError)} />}
      {backup
        ? <BackupContents backup={backup} />
        : <EmptyState icon="archive-outline" title={t('restore.heading')} message={t('restore.message')} />}
    </Screen>
  )
}
