import type { AppGroupOverview, UsageDay } from '@/domain/focus/app-group'
import { sumBy } from 'es-toolkit/math/sumBy'
import { useTranslation } from 'react-i18next'
import { Column } from '@/components/ui/layout'
import { Metric, MetricRow } from '@/components/ui/metric'
import { useFocusFormatters } from '@/hooks/focus/use-focus-formatters'
import { SharedAppNote } from './shared-app-note'

function UsageMetric({ title, days }: { title: string, days: readonly UsageDay[] }) {
  const { t } = useTranslation('focus')
  const { formatUsedMinutes } = useFocusFormatters()
  return (
    <Metric
      title={title}
      value={formatUsedMinutes(sumBy(days, day => day.minutes))}
      detail={t('usage.opens', { count: sumBy(days, day => day.opens) })}
    />
  )
}

/** Totals over `groups`. Use is measured per group, so an app that two groups share counts twice. */
export function UsageMetrics({ groups }: { groups: readonly AppGroupOverview[] }) {
  const { t } = useTranslation('focus')
  return (
    <Column gap="sm">
      <MetricRow>
        <UsageMetric title={t('dates.today')} days={groups.map(group => group.today)} />
        <UsageMetric title={t('usage.lastSevenDays')} days={groups.flatMap(group => group.recentDays)} />
      </MetricRow>
      <SharedAppNote groups={groups} />
    </Column>
  )
}
