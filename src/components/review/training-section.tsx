import type { ReviewSectionProps } from './review-card'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import { useTranslation } from 'react-i18next'
import { Column } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { MetricRow } from '@/components/ui/metric'
import { Text } from '@/components/ui/text'
import { AREA_LINKS } from '@/config/area-links'
import { convertFromKg } from '@/domain/units'
import { useGymFormatters } from '@/hooks/gym/use-gym-formatters'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting } from '@/hooks/use-settings'
import { ActivityMetric, ComparedMetric } from './compared-metric'
import { DailyChart, DailyDurationChart } from './daily-chart'
import { ReviewCard } from './review-card'

const MAX_EXERCISE_COUNT = 5

/** One record for each of the first exercises that set any. */
function RecordRows({ review }: ReviewSectionProps) {
  const { t } = useTranslation(['review', 'gym'])
  const navigation = useAppNavigation()
  const { formatRecord } = useGymFormatters()
  const records = uniqBy(review.records.current, record => record.exerciseId)
  const omittedCount = records.length - MAX_EXERCISE_COUNT
  return records.length > 0 && (
    <Column>
      {records.slice(0, MAX_EXERCISE_COUNT).map(({ exerciseId, exerciseName, kind, value }) => (
        <ListRow
          key={exerciseId}
          icon="trophy-outline"
          title={exerciseName}
          subtitle={t(`gym:recordKinds.${kind}`)}
          value={formatRecord(kind, value)}
          onPress={() => navigation.navigate('ExerciseDetail', { exerciseId })}
        />
      ))}
      {omittedCount > 0 && <Text variant="small" color="textSecondary">{t('training.more', { count: omittedCount })}</Text>}
    </Column>
  )
}

/** The volume by day or, in a period without any, the cardio time. */
function TrainingChart({ review: { period, totals, dailyTotals } }: ReviewSectionProps) {
  const { t } = useTranslation('dashboard')
  const { formatNumber } = useFormatters()
  const weightUnit = useSetting('weightUnit')
  if (totals.current.volume === 0) {
    const values = dailyTotals.map(day => day.cardioTime)
    return <DailyDurationChart label={t('dashboardMetrics.cardioTime')} period={period} values={values} />
  }
  return (
    <DailyChart
      label={t('dashboardMetrics.volume')}
      period={period}
      values={dailyTotals.map(day => convertFromKg(day.volume, weightUnit))}
      formatValue={volume => `${formatNumber(volume, 0)} ${weightUnit}`}
    />
  )
}

export function TrainingSection({ review }: ReviewSectionProps) {
  const { t } = useTranslation('review')
  const { formatNumber } = useFormatters()
  const { period, totals, records } = review
  const isEmpty = [totals.current, totals.previous].every(total => total.workoutCount === 0 && total.cardioTime === 0)
  return (
    <ReviewCard icon={AREA_LINKS.gym.icon} title={t('training.title')} emptyMessage={isEmpty && t('training.empty')}>
      <MetricRow>
        <ActivityMetric type="workoutCount" totals={totals} baseline={period.unit} />
        <ActivityMetric type="volume" totals={totals} baseline={period.unit} />
      </MetricRow>
      <MetricRow>
        <ActivityMetric type="cardioTime" totals={totals} baseline={period.unit} />
        <ComparedMetric
          title={t('training.records')}
          baseline={period.unit}
          current={records.current.length}
          previous={records.previous.length}
          formatValue={formatNumber}
        />
      </MetricRow>
      <TrainingChart review={review} />
      <RecordRows review={review} />
    </ReviewCard>
  )
}
