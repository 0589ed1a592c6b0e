import type { ReviewSectionProps } from './review-card'
import { useTranslation } from 'react-i18next'
import { MetricRow } from '@/components/ui/metric'
import { AREA_LINKS } from '@/config/area-links'
import { ActivityMetric } from './compared-metric'
import { DailyDurationChart } from './daily-chart'
import { ReviewCard } from './review-card'

export function ScreenTimeSection({ review: { period, totals, dailyTotals } }: ReviewSectionProps) {
  const { t } = useTranslation('review')
  const isEmpty = totals.current.screenTime === 0 && totals.previous.screenTime === 0
  return (
    <ReviewCard icon={AREA_LINKS.focus.icon} title={t('areas.focus')} emptyMessage={isEmpty && t('screenTimeEmpty')}>
      <MetricRow><ActivityMetric type="screenTime" totals={totals} baseline={period.unit} /></MetricRow>
      <DailyDurationChart label={t('areas.focus')} period={period} values={dailyTotals.map(day => day.screenTime)} />
    </ReviewCard>
  )
}
