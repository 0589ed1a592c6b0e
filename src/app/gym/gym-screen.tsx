import { useTranslation } from 'react-i18next'
import { RoutineCard } from '@/components/gym/routine/routine-card'
import { Button, IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { IconBadge } from '@/components/ui/icon'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { TileGrid } from '@/components/ui/tile-grid'
import { AREA_LINKS } from '@/config/area-links'
import { useStartWorkout } from '@/hooks/gym/use-start-workout'
import { useRoutinesQuery } from '@/hooks/queries/routines'
import { useAppNavigation } from '@/hooks/use-app-navigation'

export function GymScreen() {
  const { t } = useTranslation(['gym', 'cardio', 'measurements'])
  const navigation = useAppNavigation()
  const routinesQuery = useRoutinesQuery()
  const startWorkout = useStartWorkout()
  const createRoutine = () => navigation.navigate('RoutineEditor')

  return (
    <Screen title={t('tabs.Gym')} isTab isScrollable={false}>
      <List
        query={routinesQuery}
        header={(
          <>
            <Button icon="play" label={t('start.empty')} onPress={() => startWorkout({ kind: 'empty' })} />
            <TileGrid
              columnCount={4}
              tiles={[
                { label: t('library.title'), icon: 'search-outline', target: { name: 'ExerciseLibrary' } },
                { label: t('history.title'), icon: 'time-outline', target: { name: 'WorkoutHistory' } },
                { label: t('records.title'), icon: 'trophy-outline', target: { name: 'Records' } },
                { label: t('bodyMap.title'), icon: 'body-outline', target: { name: 'BodyMap' } },
              ]}
            />
            <Card isList>
              <ListRow
                leading={<IconBadge name={AREA_LINKS.cardio.icon} tone="accent" />}
                title={t('areas.cardio')}
                subtitle={t('cardio:description')}
                hasChevron
                onPress={() => navigation.navigate('Cardio')}
              />
              <ListRow
                leading={<IconBadge name="scale-outline" tone="accent" />}
                title={t('measurements:title')}
                subtitle={t('measurements:description')}
                hasChevron
                onPress={() => navigation.navigate('Measurements')}
              />
            </Card>
            <SectionHeader title={t('routine.listTitle')}>
              <IconButton icon="add" label={t('routine.new')} isFilled onPress={createRoutine} />
            </SectionHeader>
          </>
        )}
        renderItem={routine => (
          <RoutineCard routine={routine} onStart={() => startWorkout({ kind: 'routine', routineId: routine.id })} />
        )}
        emptyState={(
          <EmptyState
            icon="clipboard-outline"
            title={t('routine.emptyTitle')}
            message={t('routine.emptyMessage')}
            action={{ label: t('routine.create'), onPress: createRoutine }}
          />
        )}
      />
    </Screen>
  )
}
