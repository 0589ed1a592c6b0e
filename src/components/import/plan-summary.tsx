import type { SkippedRow } from '@/domain/import/import-error'
import type { ImportPlan } from '@/services/import/import-file'
import { sortBy } from 'es-toolkit/array/sortBy'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Notice } from '@/components/ui/notice'
import { SectionHeader } from '@/components/ui/section-header'
import { Text } from '@/components/ui/text'
import { IMPORT_COUNT_NAMES } from '@/domain/import/import'
import { useFormatters } from '@/hooks/use-formatters'

export function PlanSummary({ plan }: { plan: ImportPlan }) {
  const { notices = [], skipLog } = plan
  const { t } = useTranslation('import')
  const { formatNumber } = useFormatters()
  const counts = { ...plan.counts, duplicates: plan.duplicateCount, skipped: skipLog.count }
  const countNames = [...IMPORT_COUNT_NAMES, 'duplicates', 'skipped'] as const

  function formatSkippedRow({ location, reason, value }: SkippedRow): string {
    const text = t(`skipReasons.${reason}`, { value })
    return typeof location === 'number' ? t('skippedRow', { rowNumber: location, reason: text }) : `${location}: ${text}`
  }

  if (countNames.every(name => !counts[name]))
    return plan.deletedCount === 0 && <Notice message={t('noRecords')} />
  return (
    <>
      <Card isList>
        {countNames.filter(name => counts[name]).map(name => (
          <ListRow key={name} title={t(`counts.${name}`)} value={formatNumber(counts[name]!)} />
        ))}
      </Card>
      {notices.map(message => <Notice key={message} message={message} />)}
      {skipLog.count > 0 && (
        <>
          <SectionHeader title={t('counts.skipped')} />
          <Card>
            <Text variant="small">{sortBy(skipLog.rows, ['location']).map(formatSkippedRow).join('\n')}</Text>
            {skipLog.count > skipLog.rows.length && (
              <Text variant="smallBold" color="textSecondary">
                {t('moreCount', { count: skipLog.count - skipLog.rows.length })}
              </Text>
            )}
          </Card>
        </>
      )}
    </>
  )
}
