import type { StagedBackup } from '@/services/settings/stage-backup'
import { sumBy } from 'es-toolkit/math/sumBy'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { SectionHeader } from '@/components/ui/section-header'
import { toLocalDate } from '@/domain/date'
import { useFormatters } from '@/hooks/use-formatters'

const TABLES_BY_CONTENT = [
  ['workouts', ['workout_sessions', 'cardio_sessions']],
  ['routines', ['routines']],
  ['measurements', ['measurements']],
  ['appGroups', ['app_groups']],
  ['habits', ['habits', 'goals']],
  ['journalEntries', ['journal_entries']],
  ['subjects', ['subjects']],
  ['studySessions', ['study_sessions']],
  ['events', ['events']],
  ['tasks', ['tasks']],
  ['shoppingItems', ['shopping_items']],
  ['trips', ['trips']],
  ['notes', ['notes']],
] as const

export function BackupContents({ backup: { manifest, rowCounts, photoPaths } }: { backup: StagedBackup }) {
  const { t } = useTranslation('settings')
  const { formatDate, formatNumber } = useFormatters()
  return (
    <>
      <SectionHeader title={t('restore.backupDate', { date: formatDate(toLocalDate(manifest.exportedAt)) })} />
      <Card isList>
        {TABLES_BY_CONTENT.map(([content, tableNames]) => (
          <ListRow
            key={content}
            title={t(`restore.contents.${content}`)}
            value={formatNumber(sumBy(tableNames, tableName => rowCounts[tableName] ?? 0))}
          />
        ))}
        <ListRow title={t('restore.contents.photos')} value={formatNumber(photoPaths.length)} />
      </Card>
    </>
  )
}
