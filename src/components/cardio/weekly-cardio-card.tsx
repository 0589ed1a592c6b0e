import type { CardioTotals } from '@/domain/cardio/cardio-session'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { BarChart } from '@/components/ui/chart'
import { Metric, MetricRow } from '@/components/ui/metric'
import { QueryState } from '@/components/ui/query-state'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { convertFromMeters } from '@/domain/units'
import { useCardioFormatters } from '@/hooks/cardio/use-cardio-formatters'
import { useWeeklyCardioQuery } from '@/hooks/queries/cardio'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting } from '@/hooks/use-settings'

export function WeeklyCardioCard() {
  const { t } = useTranslation('cardio')
  const { formatDate, formatDistance, formatDuration } = useFormatters()
  const { distanceLabel } = useCardioFormatters()
  const distanceUnit = useSetting('distanceUnit')
  const query = useWeeklyCardioQuery()
  const [isDistance, setIsDistance] = useState(false)
  const formatTotal = (week: CardioTotals) => isDistance ? formatDistance(week.distanceM ?? 0) : formatDuration(week.durationSec)
  const getChartValue = (week: CardioTotals) =>
    isDistance ? convertFromMeters(week.distanceM ?? 0, distanceUnit) : Math.round(week.durationSec / 60)

  return (
    <QueryState query={query}>
      {weeks => (
        <Card>
          <MetricRow>
            <Metric title={t('weeks.current')} value={formatTotal(weeks.at(-1)!)} />
            <Metric title={t('weeks.previous')} value={formatTotal(weeks.at(-2)!)} />
          </MetricRow>
          <BarChart
            label={t('weeks.chart')}
            points={weeks.map(week => ({ label: formatDate(week.startDate, 'short'), value: getChartValue(week) }))}
          />
          <SegmentedControl
            label={t('weeks.chart')}
            options={[{ value: false, label: t('editor.minutes') }, { value: true, label: distanceLabel }]}
            value={isDistance}
            onChange={setIsDistance}
          />
        </Card>
      )}
    </QueryState>
  )
}
