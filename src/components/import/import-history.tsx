import type { ImportPlan } from '@/services/import/import-file'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { Notice } from '@/components/ui/notice'
import { SectionHeader } from '@/components/ui/section-header'
import { Text } from '@/components/ui/text'
import { useCountFormatter } from '@/hooks/import/use-count-formatter'
import { useImportsQuery } from '@/hooks/queries/imports'
import { useOpenTarget } from '@/hooks/use-app-navigation'
import { getErrorMessage } from '@/lib/toast'
import { ImportCard } from './import-card'

const FORMATS = [
  { name: 'workouts', icon: 'barbell-outline' },
  { name: 'habits', icon: 'checkmark-circle-outline' },
  { name: 'journal', icon: 'happy-outline' },
  { name: 'trip', icon: 'airplane-outline' },
  { name: 'calendar', icon: 'calendar-outline' },
] as const

/** The outcome of the last file, the supported formats and the earlier imports. */
export function ImportHistory({ fileError, appliedPlan }: { fileError: Error | null, appliedPlan: ImportPlan | null }) {
  const { t } = useTranslation('import')
  const formatCounts = useCountFormatter()
  const openTarget = useOpenTarget()
  const importsQuery = useImportsQuery()
  const header = (
    <>
      {fileError && <Notice icon="alert-circle-outline" tone="danger" message={getErrorMessage(fileError)} />}
      {appliedPlan && importsQuery.data?.[0]?.id === appliedPlan.id && (
        <Notice
          icon="checkmark-circle-outline"
          tone="success"
          message={t('success', { summary: formatCounts(appliedPlan.counts) })}
          action={{ label: t('view'), onPress: () => openTarget(appliedPlan.target) }}
        />
      )}
      <Text color="textSecondary">{t('message')}</Text>
      <Card isList>
        {FORMATS.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} title={t(`formats.${name}.name`)} subtitle={t(`formats.${name}.hint`)} />
        ))}
      </Card>
      <SectionHeader title={t('history.title')} />
    </>
  )
  return (
    <List
      query={importsQuery}
      header={header}
      scrollResetKey={fileError?.message}
      renderItem={storedImport => <ImportCard storedImport={storedImport} />}
      emptyState={<Text color="textSecondary">{t('history.empty')}</Text>}
    />
  )
}
