import type { ReviewSectionProps } from './review-card'
import type { DailyMood } from '@/domain/journal/journal-entry'
import { meanBy } from 'es-toolkit/math/meanBy'
import { round } from 'es-toolkit/math/round'
import { useTranslation } from 'react-i18next'
import { LineChart } from '@/components/ui/chart'
import { Metric, MetricRow } from '@/components/ui/metric'
import { AREA_LINKS } from '@/config/area-links'
import { useFormatters } from '@/hooks/use-formatters'
import { ComparedMetric } from './compared-metric'
import { ReviewCard } from './review-card'

function computeAverageMood(days: DailyMood[]): number | null {
  return days.length === 0 ? null : round(meanBy(days, day => day.averageMood), 1)
}

export function MoodSection({ review: { period, moods } }: ReviewSectionProps) {
  const { t } = useTranslation('review')
  const { formatDate, formatNumber } = useFormatters()
  const points = moods.current.map(({ date, averageMood }) => ({ date, label: formatDate(date, 'short'), value: averageMood }))
  return (
    <ReviewCard icon={AREA_LINKS.journal.icon} title={t('mood.title')} emptyMessage={points.length === 0 && t('mood.empty')}>
      <MetricRow>
        <ComparedMetric
          title={t('mood.average')}
          baseline={period.unit}
          current={computeAverageMood(moods.current)}
          previous={computeAverageMood(moods.previous)}
          formatValue={mood => formatNumber(mood, 1)}
        />
        <Metric title={t('mood.dayCount')} value={formatNumber(points.length)} />
      </MetricRow>
      {points.length > 1 && <LineChart label={t('mood.title')} points={points} valueRange={[1, 5]} />}
    </ReviewCard>
  )
}
