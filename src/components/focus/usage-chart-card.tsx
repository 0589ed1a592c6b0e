import type { AppGroupOverview } from '@/domain/focus/app-group'
import type { UsageMetric } from '@/domain/focus/limit'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { LineChart } from '@/components/ui/chart'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { findDailyLimit } from '@/domain/focus/app-group'
import { USAGE_METRICS } from '@/domain/focus/limit'
import { useFormatters } from '@/hooks/use-formatters'
import { useServices } from '@/hooks/use-services'

// The y-axis ends on a multiple of this, above the highest value, so that its ticks are whole numbers.
const AXIS_STEP = { opens: 4, minutes: 20 }

export function UsageChartCard({ group }: { group: AppGroupOverview }) {
  const { t } = useTranslation('focus')
  const { formatDate } = useFormatters()
  const { isUsageEstimated } = useServices().screenTime
  const [metric, setMetric] = useState<UsageMetric>(group.restriction.limits[0]?.type === 'opens' ? 'opens' : 'minutes')
  const points = group.recentDays.map(day => ({ label: formatDate(day.date, 'weekdayShort'), value: Math.floor(day[metric]) }))
  const limit = findDailyLimit(group, metric, group.today.date)
  const isConstant = group.recentDays.every(day => findDailyLimit(group, metric, day.date) === limit)
  const limitLine = limit === null
    ? undefined
    : { value: limit, label: t(isConstant ? 'usage.limit' : 'usage.todayLimit', { value: limit }) }
  const maxValue = Math.max(limitLine?.value ?? 0, ...points.map(point => point.value))

  return (
    <Card>
      <Text role="heading" variant="subheading">{t('usage.lastSevenDays')}</Text>
      <LineChart
        label={[t(`limitTypes.${metric}`), limitLine?.label].filter(Boolean).join(', ')}
        points={points}
        valueRange={[0, (Math.floor(maxValue / AXIS_STEP[metric]) + 1) * AXIS_STEP[metric]]}
        referenceLine={limitLine}
      />
      <SegmentedControl
        label={t('usage.metric')}
        options={USAGE_METRICS.map(value => ({ value, label: t(`limitTypes.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      {isUsageEstimated && metric === 'minutes' && <Text variant="small" color="textSecondary">{t('usage.estimateNote')}</Text>}
    </Card>
  )
}
