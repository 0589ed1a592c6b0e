import { useTranslation } from 'react-i18next'
import { RoutineCard } from '@/components/gym/routine/routine-card'
import { RoutineListHeader } from '@/components/gym/routine/routine-list-header'
import { StarterPlanList } from '@/components/gym/routine/starter-plan-list'
import { Button } from '@/components/ui/button'
import { Column } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { TileGrid } from '@/components/ui/tile-grid'
import { AREA_LINKS } from '@/config/area-links'
import { findNextRoutine } from '@/domain/gym/routine-schedule'
import { useStartWorkout } from '@/hooks/gym/use-start-workout'
import { useRoutinesQuery } from '@/hooks/queries/routines'
import { useActiveWorkoutQuery } from '@/hooks/queries/workouts'
import { useTodayDate } from '@/hooks/use-clock'

function GymLinks() {
  const { t } = useTranslation(['gym', 'measurements'])
  return (
    <Column gap="sm">
      <TileGrid
        columnCount={4}
        tiles={[
          { label: t('library.title'), icon: 'search-outline', target: { name: 'ExerciseLibrary' } },
          { label: t('history.title'), icon: 'time-outline', target: { name: 'WorkoutHistory' } },
          { label: t('records.title'), icon: 'trophy-outline', target: { name: 'Records' } },
          { label: t('bodyMap.title'), icon: 'body-outline', target: { name: 'BodyMap' } },
        ]}
      />
      <TileGrid
        tiles={[
          { label: t('progress.title'), icon: 'stats-chart-outline', target: { name: 'GymProgress' } },
          { label: t('measurements:kinds.weight'), icon: 'scale-outline', target: { name: 'Measurements' } },
          { label: t('areas.cardio'), ...AREA_LINKS.cardio },
        ]}
      />
    </Column>
  )
}

export function GymScreen() {
  const { t } = useTranslation('gym')
  const routinesQuery = useRoutinesQuery()
  const activeRoutineId = useActiveWorkoutQuery().data?.routineId
  const startWorkout = useStartWorkout()
  const routines = routinesQuery.data ?? []
  const nextRoutine = findNextRoutine(routines, useTodayDate())

  return (
    <Screen title={t('areas.gym')} isScrollable={false}>
      <List
        query={routinesQuery}
        // Resets the scroll offset when routines replace the starter plans.
        scrollResetKey={routines.length === 0 ? 'plans' : 'routines'}
        header={(
          <>
            <Button
              icon="play"
              label={t('start.empty')}
              variant={nextRoutine ? 'secondary' : 'primary'}
              onPress={() => startWorkout({ kind: 'empty' })}
            />
            <GymLinks />
            <RoutineListHeader routines={routines} />
          </>
        )}
        renderItem={routine => (
          <RoutineCard
            routine={routine}
            isNext={routine.id === nextRoutine?.id}
            isActive={routine.id === activeRoutineId}
            onStart={() => startWorkout({ kind: 'routine', routineId: routine.id })}
          />
        )}
        emptyState={(
          <Column gap="md">
            <Column>
              <Text variant="bodyBold">{t('routine.emptyTitle')}</Text>
              <Text color="textSecondary">{t('routine.emptyMessage')}</Text>
            </Column>
            <StarterPlanList />
          </Column>
        )}
      />
    </Screen>
  )
}
