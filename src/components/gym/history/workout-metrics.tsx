import type { WorkoutOverview } from '@/domain/gym/workout'
import { sumBy } from 'es-toolkit/math/sumBy'
import { useTranslation } from 'react-i18next'
import { Metric, MetricRow } from '@/components/ui/metric'
import { computeElapsedSec } from '@/domain/gym/workout'
import { useFormatters } from '@/hooks/use-formatters'

export function WorkoutMetrics({ overview }: { overview: WorkoutOverview }) {
  const { t } = useTranslation('gym')
  const { formatDuration, formatNumber, formatVolume } = useFormatters()
  return (
    <MetricRow>
      <Metric title={t('summary.duration')} value={formatDuration(computeElapsedSec(overview, overview.endedAt))} />
      {overview.volumeKg > 0
        ? <Metric title={t('summary.volume')} value={formatVolume(overview.volumeKg)} />
        : <Metric title={t('routine.sets')} value={formatNumber(sumBy(overview.exercises, exercise => exercise.setCount))} />}
      <Metric title={t('records.title')} value={formatNumber(overview.recordCount)} />
    </MetricRow>
  )
}
