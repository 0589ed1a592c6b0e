import { useTranslation } from 'react-i18next'
import { BodyFigure } from '@/components/gym/body-figure'
import { WorkoutMetrics } from '@/components/gym/history/workout-metrics'
import { ListRow } from '@/components/ui/list-row'
import { QueryState } from '@/components/ui/query-state'
import { toLocalDate } from '@/domain/date'
import { useRegionLoadsQuery } from '@/hooks/queries/records'
import { useLastWorkoutQuery } from '@/hooks/queries/workouts'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { CardMessage, DashboardCard } from './dashboard-card'

const LEAST_TRAINED_COUNT = 3

export function LastWorkoutCard() {
  const { t } = useTranslation('dashboard')
  const navigation = useAppNavigation()
  const { formatRelativeDate } = useFormatters()
  const todayDate = useTodayDate()
  const query = useLastWorkoutQuery()
  return (
    <DashboardCard type="lastWorkout">
      <QueryState query={query} emptyState={<CardMessage>{t('empty.lastWorkout')}</CardMessage>}>
        {overview => (
          <>
            <ListRow
              title={overview.name}
              subtitle={formatRelativeDate(toLocalDate(overview.startedAt), todayDate)}
              onPress={() => navigation.navigate('WorkoutSummary', { workoutId: overview.id })}
            />
            <WorkoutMetrics overview={overview} />
          </>
        )}
      </QueryState>
    </DashboardCard>
  )
}

export function BodyMapCard() {
  const { t } = useTranslation(['dashboard', 'gym'])
  const query = useRegionLoadsQuery()
  return (
    <DashboardCard type="bodyMap">
      <QueryState query={query}>
        {(loads) => {
          const regions = loads.slice(0, LEAST_TRAINED_COUNT).map(({ region }) => t(`gym:regions.${region}`)).join(', ')
          const hasSets = loads.some(load => load.setCount > 0)
          return (
            <>
              <BodyFigure shades={loads} scale={0.5} />
              <CardMessage>{hasSets ? t('leastTrained', { regions }) : t('empty.bodyMap')}</CardMessage>
            </>
          )
        }}
      </QueryState>
    </DashboardCard>
  )
}
