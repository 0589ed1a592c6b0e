import type { ScreenProps } from '@/config/routes'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { WorkoutDetailsSheet } from '@/components/gym/history/workout-details-sheet'
import { WorkoutLog } from '@/components/gym/workout/workout-log'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { QueryScreen } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { toLocalDate } from '@/domain/date'
import { useWorkoutQuery } from '@/hooks/queries/workouts'
import { useFormatters } from '@/hooks/use-formatters'

export function WorkoutEditorScreen({ route, navigation }: ScreenProps<'WorkoutEditor'>) {
  const { t } = useTranslation('gym')
  const { formatDate } = useFormatters()
  const query = useWorkoutQuery(route.params.workoutId)
  const [isEditingDetails, setIsEditingDetails] = useState(false)
  return (
    <QueryScreen title={t('history.edit')} query={query}>
      {workout => (
        <Screen
          title={t('history.edit')}
          actions={<Button label={t('actions.done')} isCompact onPress={navigation.goBack} />}
        >
          <Card isList>
            <ListRow
              title={t('history.details')}
              subtitle={`${workout.name} · ${formatDate(toLocalDate(workout.startedAt))}`}
              hasChevron
              onPress={() => setIsEditingDetails(true)}
            />
          </Card>
          <WorkoutLog workout={workout} />
          {isEditingDetails && <WorkoutDetailsSheet session={workout} onClose={() => setIsEditingDetails(false)} />}
        </Screen>
      )}
    </QueryScreen>
  )
}
