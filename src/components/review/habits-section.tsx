import type { ReviewSectionProps } from './review-card'
import type { OutcomeCounts } from '@/domain/review/habit-outcomes'
import { useTranslation } from 'react-i18next'
import { Metric, MetricRow } from '@/components/ui/metric'
import { AREA_LINKS } from '@/config/area-links'
import { useTheme } from '@/hooks/use-theme'
import { ComparedBar } from './compared-bar'
import { ComparedMetric } from './compared-metric'
import { DailyChart } from './daily-chart'
import { ReviewCard } from './review-card'

function computeMetPercent({ metCount, dueCount }: OutcomeCounts): number | null {
  return dueCount === 0 ? null : Math.round(100 * metCount / dueCount)
}

export function HabitsSection({ review: { period, habitReview } }: ReviewSectionProps) {
  const { t } = useTranslation('review')
  const { swatches } = useTheme()
  const formatCounts = ({ metCount, dueCount }: OutcomeCounts) => t('habits.counts', { metCount, dueCount })
  return (
    <ReviewCard
      icon={AREA_LINKS.habits.icon}
      title={t('areas.habits')}
      emptyMessage={habitReview.current.dueCount === 0 && t('habits.empty')}
    >
      <MetricRow>
        <ComparedMetric
          title={t('habits.rate')}
          baseline={period.unit}
          current={computeMetPercent(habitReview.current)}
          previous={computeMetPercent(habitReview.previous)}
          formatValue={percent => t('habits.percent', { percent })}
          formatDifference={count => t('habits.points', { count })}
        />
        <Metric title={t('habits.met')} value={formatCounts(habitReview.current)} />
      </MetricRow>
      <DailyChart label={t('habits.met')} period={period} values={habitReview.dailyMetCounts} />
      {habitReview.habits.map(({ id, name, color, current, previous }) => (
        <ComparedBar
          key={id}
          label={name}
          value={formatCounts(current)}
          fraction={current.metCount / current.dueCount}
          color={swatches[color]}
          detail={previous.dueCount > 0 && t(`before.${period.unit}`, { value: formatCounts(previous) })}
        />
      ))}
    </ReviewCard>
  )
}
