import type { AppGroupOverview, UsageDay } from '@/domain/focus/app-group'
import { sumBy } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { Column, Row } from '@/components/ui/layout'
import { Metric } from '@/components/ui/metric'
import { Text } from '@/components/ui/text'
import { useFocusFormatters } from '@/hooks/focus/use-focus-formatters'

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
  const appTokens = groups.flatMap(group => group.restriction.appTokens)
  const hasSharedApp = new Set(appTokens).size < appTokens.length
  return (
    <Column gap="sm">
      <Row align="flex-start">
        <UsageMetric title={t('dates.today')} days={groups.map(group => group.today)} />
        <UsageMetric title={t('usage.lastSevenDays')} days={groups.flatMap(group => group.recentDays)} />
      </Row>
      {hasSharedApp && <Text variant="caption" color="textSecondary">{t('usage.sharedAppNote')}</Text>}
    </Column>
  )
}
