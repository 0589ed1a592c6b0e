import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { WorkoutCalendar } from '@/components/gym/history/workout-calendar'
import { WorkoutCard } from '@/components/gym/history/workout-card'
import { IconButton } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { List } from '@/components/ui/list'
import { Screen } from '@/components/ui/screen'
import { useStartWorkoutMenu } from '@/hooks/gym/use-start-workout-menu'
import { useFinishedWorkoutsQuery } from '@/hooks/queries/workouts'

function WorkoutList() {
  const { t } = useTranslation('gym')
  const query = useFinishedWorkoutsQuery()
  const showStartWorkoutMenu = useStartWorkoutMenu()
  return (
    <List
      query={query}
      renderItem={overview => <WorkoutCard overview={overview} />}
      emptyState={(
        <EmptyState
          icon="time-outline"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={{ label: t('start.title'), onPress: showStartWorkoutMenu }}
        />
      )}
    />
  )
}

export function WorkoutHistoryScreen() {
  const { t } = useTranslation('gym')
  const [isCalendar, setIsCalendar] = useState(false)
  return (
    <Screen
      title={t('history.title')}
      isScrollable={false}
      actions={(
        <IconButton
          icon={isCalendar ? 'list' : 'calendar-outline'}
          label={t(isCalendar ? 'history.showList' : 'history.showCalendar')}
          isFilled
          onPress={() => setIsCalendar(!isCalendar)}
        />
      )}
    >
      {isCalendar ? <WorkoutCalendar /> : <WorkoutList />}
    </Screen>
  )
}
