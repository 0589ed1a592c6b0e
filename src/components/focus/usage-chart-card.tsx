import type { AppGroupOverview, UsageMetric } from '@/domain/focus/app-group'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { LineChart } from '@/components/ui/chart'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { USAGE_METRICS } from '@/domain/focus/app-group'
import { useFormatters } from '@/hooks/use-formatters'
import { useServices } from '@/hooks/use-services'

// The y-axis ends on a multiple of this, above the highest value, so that its ticks are whole numbers.
const AXIS_STEP = { opens: 4, minutes: 20 }

export function UsageChartCard({ group }: { group: AppGroupOverview }) {
  const { t } = useTranslation('focus')
  const { formatDate } = useFormatters()
  const { isUsageEstimated } = useServices().screenTime
  const { limit } = group.restriction
  const [metric, setMetric] = useState<UsageMetric>(limit.type === 'opens' ? 'opens' : 'minutes')
  const points = group.recentDays.map(day => ({ label: formatDate(day.date, 'weekdayShort'), value: Math.floor(day[metric]) }))
  const limitLine = limit.type === metric ? { value: limit.value, label: t('usage.limit', { value: limit.value }) } : undefined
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
