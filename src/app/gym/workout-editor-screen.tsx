import type { ScreenProps } from '@/config/routes'
import type { Workout } from '@/domain/gym/workout'
import { usePreventRemove } from '@react-navigation/native'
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
import { listDoneExercises } from '@/domain/gym/workout'
import { useSetValidation } from '@/hooks/gym/use-set-validation'
import { useWorkoutDeletion } from '@/hooks/gym/use-workout-deletion'
import { useWorkoutQuery } from '@/hooks/queries/workouts'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useFormatters } from '@/hooks/use-formatters'

function WorkoutEditor({ workout }: { workout: Workout }) {
  const { t } = useTranslation('gym')
  const navigation = useAppNavigation()
  const { formatDate } = useFormatters()
  const { invalidInputs, validateSets } = useSetValidation()
  const requestDeletion = useWorkoutDeletion(workout, t('history.deleteEmptyMessage'))
  const [isEditingDetails, setIsEditingDetails] = useState(false)
  const isEmpty = listDoneExercises(workout).length === 0
  usePreventRemove(isEmpty, requestDeletion)

  return (
    <Screen
      title={t('history.edit')}
      actions={<Button label={t('actions.done')} isCompact onPress={() => validateSets() && navigation.goBack()} />}
      footer={isEmpty && <Button label={t('history.deleteEmpty')} variant="danger" onPress={requestDeletion} />}
    >
      <Card isList>
        <ListRow
          title={t('history.details')}
          subtitle={`${workout.name} · ${formatDate(toLocalDate(workout.startedAt))}`}
          hasChevron
          onPress={() => setIsEditingDetails(true)}
        />
      </Card>
      <WorkoutLog workout={workout} invalidInputs={invalidInputs} />
      {isEditingDetails && <WorkoutDetailsSheet session={workout} onClose={() => setIsEditingDetails(false)} />}
    </Screen>
  )
}

export function WorkoutEditorScreen({ route }: ScreenProps<'WorkoutEditor'>) {
  const { t } = useTranslation('gym')
  const query = useWorkoutQuery(route.params.workoutId)
  return <QueryScreen title={t('history.edit')} query={query}>{workout => <WorkoutEditor workout={workout} />}</QueryScreen>
}
