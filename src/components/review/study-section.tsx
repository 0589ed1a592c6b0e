import type { ReviewSectionProps } from './review-card'
import { useTranslation } from 'react-i18next'
import { MetricRow } from '@/components/ui/metric'
import { AREA_LINKS } from '@/config/area-links'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'
import { ComparedBar } from './compared-bar'
import { ActivityMetric } from './compared-metric'
import { DailyDurationChart } from './daily-chart'
import { ReviewCard } from './review-card'

export function StudySection({ review: { period, totals, dailyTotals, subjects } }: ReviewSectionProps) {
  const { t } = useTranslation(['review', 'study'])
  const { colors, swatches } = useTheme()
  const { formatDuration } = useFormatters()
  return (
    <ReviewCard icon={AREA_LINKS.study.icon} title={t('areas.study')} emptyMessage={subjects.length === 0 && t('studyEmpty')}>
      <MetricRow><ActivityMetric type="studyTime" totals={totals} baseline={period.unit} /></MetricRow>
      <DailyDurationChart label={t('areas.study')} period={period} values={dailyTotals.map(day => day.studyTime)} />
      {subjects.map(({ subjectName, subjectColor, focusSec }) => (
        <ComparedBar
          key={subjectName ?? ''}
          label={subjectName ?? t('study:noSubject')}
          value={formatDuration(focusSec.current)}
          fraction={focusSec.current / Math.max(totals.current.studyTime, 1)}
          color={subjectColor ? swatches[subjectColor] : colors.outline}
          detail={t(`before.${period.unit}`, { value: formatDuration(focusSec.previous) })}
        />
      ))}
    </ReviewCard>
  )
}
