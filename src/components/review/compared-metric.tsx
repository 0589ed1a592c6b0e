import type { ActivityTotals, MetricType } from '@/domain/dashboard/layout'
import type { Comparison } from '@/domain/review/review-period'
import { useTranslation } from 'react-i18next'
import { Metric } from '@/components/ui/metric'
import { formatChange } from '@/domain/review/review-period'
import { useFormatters } from '@/hooks/use-formatters'

/** How the text names the earlier period. */
type Baseline = 'lastWeek' | 'week' | 'month'

/** A value is null when its period has no data. */
interface ComparedMetricProps extends Comparison<number | null> {
  title: string
  baseline: Baseline
  formatValue: (value: number) => string
  /** Defaults to `formatValue`. */
  formatDifference?: (difference: number) => string
  isLowerBetter?: boolean
}

export function ComparedMetric(props: ComparedMetricProps) {
  const { title, baseline, current, previous, formatValue, formatDifference = formatValue, isLowerBetter } = props
  const { t } = useTranslation('review')
  if (current === null || previous === null || (current === 0 && previous === 0))
    return <Metric title={title} value={current === null ? '—' : formatValue(current)} />

  const change = formatChange(current - previous, formatDifference)
  const isImprovement = change !== null && (isLowerBetter ? current < previous : current > previous)
  return (
    <Metric
      title={title}
      value={formatValue(current)}
      detail={change === null ? t(`unchanged.${baseline}`) : t(`changed.${baseline}`, { change })}
      detailColor={isImprovement ? 'success' : 'textSecondary'}
    />
  )
}

interface ActivityMetricProps {
  type: MetricType
  totals: Comparison<ActivityTotals>
  baseline: Baseline
}

export function ActivityMetric({ type, totals, baseline }: ActivityMetricProps) {
  const { t } = useTranslation('dashboard')
  const { formatDuration, formatNumber, formatVolume } = useFormatters()
  const formatterByType = {
    workoutCount: formatNumber,
    volume: formatVolume,
    cardioTime: formatDuration,
    studyTime: formatDuration,
    screenTime: formatDuration,
  }
  return (
    <ComparedMetric
      title={t(`dashboardMetrics.${type}`)}
      baseline={baseline}
      current={totals.current[type]}
      previous={totals.previous[type]}
      formatValue={formatterByType[type]}
      isLowerBetter={type === 'screenTime'}
    />
  )
}
