import type { DailyMood } from '@/domain/journal/journal-entry'
import { meanBy } from 'es-toolkit/math/meanBy'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { Card } from '@/components/ui/card'
import { LineChart } from '@/components/ui/chart'
import { EmptyState } from '@/components/ui/empty-state'
import { FilterChips } from '@/components/ui/filter-chips'
import { LabelledBar } from '@/components/ui/labelled-bar'
import { Column, Row } from '@/components/ui/layout'
import { Metric } from '@/components/ui/metric'
import { QueryState } from '@/components/ui/query-state'
import { SPACING } from '@/config/tokens'
import { getTrailingRange } from '@/domain/date'
import { MOOD_SWATCHES, MOODS, roundMood } from '@/domain/journal/journal-entry'
import { useDailyMoodsQuery } from '@/hooks/queries/journal'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'
import { MoodFace } from './mood-face'
import { MoodYearCard } from './mood-year-card'
import { TagMoodsCard } from './tag-moods-card'

const DAY_COUNTS = [7, 30, 90, 365]

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.md },
})

function MoodDistributionCard({ dailyMoods }: { dailyMoods: DailyMood[] }) {
  const { t } = useTranslation('journal')
  const { swatches } = useTheme()

  return (
    <Card>
      {[...MOODS].reverse().map((mood) => {
        const count = dailyMoods.filter(day => roundMood(day.averageMood) === mood).length
        return (
          <Row key={mood} gap="md">
            <MoodFace mood={mood} size={32} />
            <Column isFlexible>
              <LabelledBar
                label={t(`moods.${mood}`)}
                value={t('trends.dayCount', { count })}
                fraction={count / dailyMoods.length}
                color={swatches[MOOD_SWATCHES[mood]]}
              />
            </Column>
          </Row>
        )
      })}
    </Card>
  )
}

function MoodCharts({ dailyMoods }: { dailyMoods: DailyMood[] }) {
  const { t } = useTranslation('journal')
  const { formatDate, formatNumber } = useFormatters()

  if (dailyMoods.length === 0)
    return <EmptyState icon="analytics-outline" title={t('trends.emptyTitle')} message={t('trends.emptyMessage')} />
  const averageMood = meanBy(dailyMoods, day => day.averageMood)
  const points = dailyMoods.map(day => ({ date: day.date, label: formatDate(day.date, 'short'), value: day.averageMood }))
  return (
    <>
      <Card>
        <Row gap="md">
          <MoodFace mood={roundMood(averageMood)} />
          <Metric title={t('trends.average')} value={t('trends.score', { score: formatNumber(averageMood, 1) })} />
        </Row>
        <LineChart label={t('trends.chart')} points={points} valueRange={[1, 5]} />
      </Card>
      <MoodDistributionCard dailyMoods={dailyMoods} />
    </>
  )
}

export function MoodTrends() {
  const { t } = useTranslation('journal')
  const [dayCount, setDayCount] = useState(30)
  const dateRange = getTrailingRange(useTodayDate(), dayCount)
  const query = useDailyMoodsQuery(dateRange)

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <FilterChips
        options={DAY_COUNTS.map(count => ({ value: count, label: t('trends.dayCount', { count }) }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <QueryState query={query}>{dailyMoods => <MoodCharts dailyMoods={dailyMoods} />}</QueryState>
      <TagMoodsCard dateRange={dateRange} />
      <MoodYearCard />
    </ScrollView>
  )
}
