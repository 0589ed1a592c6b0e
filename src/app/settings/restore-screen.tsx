import type { ScreenProps } from '@/config/routes'
import type { BackupManifest } from '@/domain/settings/backup'
import { sumBy } from 'es-toolkit/math/sumBy'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { ListRow } from '@/components/ui/list-row'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { toLocalDate } from '@/domain/date'
import { usePickDocumentMutation, useRestoreBackupMutation, useStageBackupMutation } from '@/hooks/queries/data-transfer'
import { useDialogs } from '@/hooks/use-dialogs'
import { useFormatters } from '@/hooks/use-formatters'
import { getErrorMessage } from '@/lib/toast'

const TABLES_BY_CONTENT = [
  ['workouts', ['workout_sessions', 'cardio_sessions']],
  ['routines', ['routines']],
  ['appGroups', ['app_groups']],
  ['habits', ['habits', 'goals']],
  ['journalEntries', ['journal_entries']],
  ['subjects', ['subjects']],
  ['events', ['events']],
  ['shoppingItems', ['shopping_items']],
  ['trips', ['trips']],
  ['notes', ['notes']],
  ['photos', ['workout_photos', 'album_photos']],
] as const

function BackupContents({ manifest: { exportedAt, rowCounts } }: { manifest: BackupManifest }) {
  const { t } = useTranslation('settings')
  const { formatDate, formatNumber } = useFormatters()
  return (
    <>
      <SectionHeader title={t('restore.backupDate', { date: formatDate(toLocalDate(exportedAt)) })} />
      <Card isList>
        {TABLES_BY_CONTENT.map(([content, tableNames]) => (
          <ListRow
            key={content}
            title={t(`restore.contents.${content}`)}
            value={formatNumber(sumBy(tableNames, tableName => rowCounts[tableName] ?? 0))}
          />
        ))}
      </Card>
    </>
  )
}

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const { t } = useTranslation('settings')
  const { requestConfirmation } = useDialogs()
  const picking = usePickDocumentMutation()
  const staging = useStageBackupMutation()
  const restoration = useRestoreBackupMutation()
  const manifest = staging.data
  const isBusy = staging.isPending || restoration.isPending
  const chooseBackup = () => picking.mutate(undefined, { onSuccess: document => document && staging.mutate(document) })

  async function requestRestore(stagedManifest: BackupManifest) {
    const isConfirmed = await requestConfirmation({
      title: t('restore.confirmTitle'),
      message: t('restore.confirmMessage'),
      confirmLabel: t('restore.confirm'),
      isDestructive: true,
    })
    if (isConfirmed)
      restoration.mutate(stagedManifest, { onError: staging.reset })
  }

  if (restoration.isSuccess) {
    return (
      <Screen title={t('restore.title')} footer={<Button label={t('actions.done')} onPress={navigation.popToTop} />}>
        <EmptyState icon="checkmark" title={t('restore.successTitle')} message={t('restore.successMessage')} />
      </Screen>
    )
  }
  const action = manifest
    ? { label: t('restore.action'), onPress: () => requestRestore(manifest) }
    : { label: t('restore.choose'), onPress: chooseBackup }
  return (
    <Screen title={t('restore.title')} isBusy={isBusy} footer={<Button {...action} isLoading={isBusy} />}>
      {manifest
        ? <BackupContents manifest={manifest} />
        : <EmptyState icon="archive-outline" title={t('restore.heading')} message={t('restore.message')} />}
      {staging.error && <Notice icon="alert-circle-outline" tone="danger" message={getErrorMessage(staging.error)} />}
    </Screen>
  )
}
