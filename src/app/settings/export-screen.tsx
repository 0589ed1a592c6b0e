import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { ListRow } from '@/components/ui/list-row'
import { Notice } from '@/components/ui/notice'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Screen } from '@/components/ui/screen'
import { useExportBackupMutation } from '@/hooks/queries/data-transfer'
import { useLastExportText } from '@/hooks/settings/use-last-export-text'

export function ExportScreen() {
  const { t } = useTranslation('settings')
  const lastExportText = useLastExportText()
  const [fraction, setFraction] = useState(0)
  const { mutate: startExport, data: manifest, isPending } = useExportBackupMutation()
  const missingPhotoCount = manifest?.missingPhotoPaths.length ?? 0
  return (
    <Screen
      title={t('export.title')}
      isBusy={isPending}
      footer={(
        <>
          {isPending && <ProgressBar label={t('export.progress')} fraction={fraction} />}
          <Button label={t('export.action')} isLoading={isPending} onPress={() => startExport(setFraction)} />
        </>
      )}
    >
      <EmptyState icon="shield-checkmark-outline" title={t('export.heading')} message={t('export.message')} />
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
