import type { ScreenProps } from '@/config/routes'
import type { Workout } from '@/domain/gym/workout'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ShareButton } from '@/components/feed/share-button'
import { LoggedExerciseCard } from '@/components/gym/history/logged-exercise-card'
import { WorkoutMenuButton } from '@/components/gym/history/workout-menu-button'
import { WorkoutMetrics } from '@/components/gym/history/workout-metrics'
import { RoutineUpdateSheet } from '@/components/gym/routine/routine-update-sheet'
import { WorkoutPhotos } from '@/components/gym/workout/workout-photos'
import { HealthSummary } from '@/components/health/health-summary'
import { Button } from '@/components/ui/button'
import { Card, Divider } from '@/components/ui/card'
import { SuccessFeedback } from '@/components/ui/feedback'
import { IconBadge } from '@/components/ui/icon'
import { Column } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { QueryScreen, QueryState } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { toLocalDate } from '@/domain/date'
import { getSupersetLetter } from '@/domain/gym/superset'
import { listDoneExercises } from '@/domain/gym/workout'
import { useRoutineUpdate } from '@/hooks/gym/use-routine-update'
import { useWorkoutRecordsQuery } from '@/hooks/queries/records'
import { useWorkoutOverviewQuery, useWorkoutQuery } from '@/hooks/queries/workouts'
import { useFormatters } from '@/hooks/use-formatters'

function CompletionBanner({ recordCount }: { recordCount: number }) {
  const { t } = useTranslation('gym')
  return (
    <Column align="center" gap="xs">
      <IconBadge name="checkmark" tone="success" size={64} />
      <Text role="heading" variant="title" isCentered>{t('summary.complete')}</Text>
      {recordCount > 0 && (
        <SuccessFeedback>
          <Text variant="bodyBold" color="streak">{t('summary.newRecords', { count: recordCount })}</Text>
        </SuccessFeedback>
      )}
    </Column>
  )
}

function RoutineUpdateNotice({ workout }: { workout: Workout }) {
  const { t } = useTranslation('gym')
  const update = useRoutineUpdate(workout)
  const [openUpdate, setOpenUpdate] = useState<typeof update>(null)
  return (
    <>
      {update?.changes.some(change => change.kind === 'addition') && (
        <Notice
          icon="sync-outline"
          message={t('summary.routineChanged')}
          action={{ label: t('history.updateRoutine', { name: update.routine.name }), onPress: () => setOpenUpdate(update) }}
        />
      )}
      {openUpdate && <RoutineUpdateSheet {...openUpdate} onClose={() => setOpenUpdate(null)} />}
    </>
  )
}

export function WorkoutSummaryScreen({ route, navigation }: ScreenProps<'WorkoutSummary'>) {
  const { workoutId, isJustFinished } = route.params
  const { t } = useTranslation('gym')
  const { formatDate, formatTime } = useFormatters()
  const workoutQuery = useWorkoutQuery(workoutId)
  const overviewQuery = useWorkoutOverviewQuery(workoutId)
  const { data: records = [] } = useWorkoutRecordsQuery(workoutId)

  return (
    <QueryScreen title={t('workout.defaultName')} query={workoutQuery}>
      {workout => (
        <Screen
          title={workout.name}
          subtitle={`${formatDate(toLocalDate(workout.startedAt))} · ${formatTime(workout.startedAt)}`}
          actions={(
            <>
              <ShareButton subject={{ kind: 'workout', id: workoutId }} name={workout.name} />
              <WorkoutMenuButton workout={workout} />
            </>
          )}
          footer={isJustFinished && <Button label={t('actions.done')} onPress={navigation.goBack} />}
        >
          {isJustFinished && <CompletionBanner recordCount={records.length} />}
          <Card>
            <QueryState query={overviewQuery}>{overview => <WorkoutMetrics overview={overview} />}</QueryState>
            <Divider />
            <HealthSummary workoutId={workoutId} />
            {workout.note !== '' && <Text color="textSecondary">{workout.note}</Text>}
          </Card>
          {isJustFinished && <RoutineUpdateNotice workout={workout} />}
          <WorkoutPhotos workout={workout} />
          {listDoneExercises(workout).map(exercise => (
            <LoggedExerciseCard
              key={exercise.id}
              exercise={exercise}
              supersetLetter={getSupersetLetter(workout.exercises, exercise.supersetId)}
              records={records.filter(record => record.exerciseId === exercise.exerciseId)}
            />
          ))}
        </Screen>
      )}
    </QueryScreen>
  )
}
