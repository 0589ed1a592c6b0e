import type { PropsWithChildren } from 'react'
import type { BodyRegion } from '@/domain/gym/exercise'
import type { WeekProgress } from '@/services/gym/weekly-progress'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { BarChart } from '@/components/ui/chart'
import { EmptyState } from '@/components/ui/empty-state'
import { FilterChips } from '@/components/ui/filter-chips'
import { Metric, MetricRow } from '@/components/ui/metric'
import { QueryState } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { BODY_REGIONS } from '@/domain/gym/body-map'
import { convertFromKg } from '@/domain/units'
import { useStartWorkoutMenu } from '@/hooks/gym/use-start-workout-menu'
import { useWeeklyProgressQuery } from '@/hooks/queries/records'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting } from '@/hooks/use-settings'

interface WeeklyChartCardProps extends PropsWithChildren {
  title: string
  weeks: readonly WeekProgress[]
  getValue: (week: WeekProgress) => number
}

function WeeklyChartCard({ title, weeks, getValue, children }: WeeklyChartCardProps) {
  const { t } = useTranslation('cardio')
  const { formatDate, formatNumber } = useFormatters()
  const points = weeks.map(week => ({ label: formatDate(week.startDate, 'short'), value: getValue(week) }))
  return (
    <Card>
      <Text role="heading" variant="subheading">{title}</Text>
      {children}
      <MetricRow>
        <Metric title={t('weeks.current')} value={formatNumber(points.at(-1)!.value)} />
        <Metric title={t('weeks.previous')} value={formatNumber(points.at(-2)!.value)} />
      </MetricRow>
      <BarChart label={title} points={points} />
    </Card>
  )
}

function WeeklyCharts({ weeks }: { weeks: readonly WeekProgress[] }) {
  const { t } = useTranslation('gym')
  const weightUnit = useSetting('weightUnit')
  const [region, setRegion] = useState<BodyRegion>('chest')
  return (
    <>
      <WeeklyChartCard title={t('progress.workouts')} weeks={weeks} getValue={week => week.workoutCount} />
      <WeeklyChartCard
        title={`${t('summary.volume')} (${weightUnit})`}
        weeks={weeks}
        getValue={week => Math.round(convertFromKg(week.volumeKg, weightUnit))}
      />
      <WeeklyChartCard
        title={t('progress.sets')}
        weeks={weeks}
        getValue={week => week.regionLoads.find(load => load.region === region)!.setCount}
      >
        <FilterChips
          options={BODY_REGIONS.map(value => ({ value, label: t(`regions.${value}`) }))}
          value={region}
          onChange={setRegion}
        />
      </WeeklyChartCard>
    </>
  )
}

export function GymProgressScreen() {
  const { t } = useTranslation('gym')
  const query = useWeeklyProgressQuery()
  const showStartWorkoutMenu = useStartWorkoutMenu()
  const emptyState = (
    <EmptyState
      icon="stats-chart-outline"
      title={t('progress.emptyTitle')}
      message={t('progress.emptyMessage')}
      action={{ label: t('start.title'), onPress: showStartWorkoutMenu }}
    />
  )
  return (
    <Screen title={t('progress.title')} subtitle={t('progress.subtitle')}>
      <QueryState query={query} isFullScreen>
        {weeks => weeks.some(week => week.workoutCount > 0) ? <WeeklyCharts weeks={weeks} /> : emptyState}
      </QueryState>
    </Screen>
  )
}
