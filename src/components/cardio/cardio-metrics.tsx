import type { CardioSegment } from '@/domain/cardio/cardio-session'
import { useTranslation } from 'react-i18next'
import { Metric, MetricRow } from '@/components/ui/metric'
import { computeTotals } from '@/domain/cardio/cardio-session'
import { computePace } from '@/domain/cardio/pace'
import { formatTimer } from '@/domain/date'
import { useCardioFormatters } from '@/hooks/cardio/use-cardio-formatters'
import { BLANK_VALUE } from '@/hooks/health/use-health-formatters'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting } from '@/hooks/use-settings'

/** Segments without a common pace show their count instead. */
export function CardioMetrics({ segments }: { segments: readonly CardioSegment[] }) {
  const { t } = useTranslation('cardio')
  const { formatDistance } = useFormatters()
  const { durationSec, distanceM } = computeTotals(segments)
  const paceText = useCardioFormatters().formatPace(segments)
  const isSpeed = computePace(segments, useSetting('distanceUnit'))?.kind === 'speed'
  return (
    <MetricRow>
      <Metric title={t('metrics.time')} value={formatTimer(durationSec)} />
      <Metric title={t('metrics.distance')} value={distanceM === null ? BLANK_VALUE : formatDistance(distanceM)} />
      {paceText === null && segments.length > 1
        ? <Metric title={t('segments.title')} value={String(segments.length)} />
        : <Metric title={t(isSpeed ? 'metrics.speed' : 'metrics.pace')} value={paceText ?? BLANK_VALUE} />}
    </MetricRow>
  )
}
