import type { BackupManifest } from '@/domain/settings/backup'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AutomaticBackupCard } from '@/components/settings/automatic-backup-card'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Notice } from '@/components/ui/notice'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useExportBackupMutation } from '@/hooks/queries/data-transfer'
import { useLastExportText } from '@/hooks/settings/use-last-export-text'
import { useDialogs } from '@/hooks/use-dialogs'
import { useUpdateSettings } from '@/hooks/use-settings'

export function ExportScreen() {
  const { t } = useTranslation('settings')
  const lastExportText = useLastExportText()
  const [fraction, setFraction] = useState(0)
  const { mutate: startExport, data: manifest, isPending } = useExportBackupMutation()
  const { requestConfirmation } = useDialogs()
  const updateSettings = useUpdateSettings()
  const missingPhotoCount = manifest?.missingPhotoPaths.length ?? 0

  async function confirmShare({ exportedAt }: BackupManifest) {
    const isSaved = await requestConfirmation({
      title: t('export.savedTitle'),
      message: t('export.savedMessage'),
      confirmLabel: t('export.saved'),
      cancelLabel: t('export.notSaved'),
    })
    if (isSaved)
      updateSettings({ lastExportAt: exportedAt })
  }
  return (
    <Screen
      title={t('export.title')}
      isBusy={isPending}
      footer={(
        <>
          {isPending && <ProgressBar label={t('export.progress')} fraction={fraction} />}
          <Button
            label={t('export.action')}
            isLoading={isPending}
            onPress={() => startExport(setFraction, { onSuccess: confirmShare })}
          />
        </>
      )}
    >
      <Text color="textSecondary">{t('export.message')}</Text>
      <AutomaticBackupCard />
      {missingPhotoCount > 0 && (
        <Notice icon="images-outline" tone="streak" message={t('export.missingPhotos', { count: missingPhotoCount })} />
      )}
      <Card isList>
        <ListRow icon="time-outline" title={lastExportText} />
        <ListRow icon="lock-open-outline" title={t('export.unencrypted')} />
      </Card>
    </Screen>
  )
}
