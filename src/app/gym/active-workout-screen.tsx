import type { Workout } from '@/domain/gym/workout'
import { compact } from 'es-toolkit/array/compact'
import { useKeepAwake } from 'expo-keep-awake'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppBlockNotice } from '@/components/focus/app-block-notice'
import { NameSheet } from '@/components/form/name-sheet'
import { RestBar } from '@/components/gym/workout/rest-bar'
import { WorkoutLog } from '@/components/gym/workout/workout-log'
import { LiveHealthCard } from '@/components/health/live-health-card'
import { NotificationNotice } from '@/components/permissions/notification-notice'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Row } from '@/components/ui/layout'
import { QueryFallback } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { TimerText } from '@/components/ui/timer-text'
import { EndedWorkoutRedirect } from '@/components/watch/ended-workout-redirect'
import { RADIUS, SPACING } from '@/config/tokens'
import { computeElapsedSec, computeRemainingRestSec, isSetDone, isWorkoutStale, listSets } from '@/domain/gym/workout'
import { useEndWorkout } from '@/hooks/gym/use-end-workout'
import { useGymFormatters } from '@/hooks/gym/use-gym-formatters'
import { useSetValidation } from '@/hooks/gym/use-set-validation'
import { useEditWorkoutDetailsMutation } from '@/hooks/queries/workout-edits'
import { useActiveWorkoutQuery } from '@/hooks/queries/workouts'
import { useClockValue } from '@/hooks/use-clock'
import { useSetting } from '@/hooks/use-settings'
import { useTheme } from '@/hooks/use-theme'

interface WorkoutViewProps {
  workout: Workout
  endActions: ReturnType<typeof useEndWorkout>
}

const styles = StyleSheet.create({
  elapsedPill: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.pill },
})

/** This view is the confirmation, so only discarding ticked sets asks again. */
function StaleWorkoutView({ workout, endActions }: WorkoutViewProps) {
  const { t } = useTranslation('gym')
  const { formatFinishWarning } = useGymFormatters()
  const doneCount = listSets(workout).filter(isSetDone).length
  const messages = [t('finish.staleMessage', { count: doneCount }), doneCount > 0 && formatFinishWarning(workout)]
  const handleDiscard = () => doneCount > 0 ? endActions.requestDiscard(workout) : endActions.discardWorkout(workout)
  return (
    <Screen
      title={workout.name}
      footer={(
        <>
          {doneCount > 0 && <Button label={t('finish.confirm')} onPress={() => endActions.finishWorkout(workout)} />}
          <Button label={t('finish.discard')} variant="danger" onPress={handleDiscard} />
        </>
      )}
    >
      <EmptyState
        icon="time-outline"
        title={t('finish.staleTitle')}
        message={compact(messages).join(' ')}
      />
    </Screen>
  )
}

function KeepAwakeEffect() {
  // Deactivation rejects on Android once the activity has been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}

function RunningWorkoutView({ workout, endActions }: WorkoutViewProps) {
  const { t } = useTranslation('gym')
  const { colors } = useTheme()
  const isResting = useClockValue(now => computeRemainingRestSec(workout, now) > 0)
  const editWorkoutDetailsMutation = useEditWorkoutDetailsMutation()
  const isScreenKeptAwake = useSetting('isScreenKeptAwake')
  const { invalidInputs, validateSets } = useSetValidation()
  const [isRenaming, setIsRenaming] = useState(false)
  return (
    <Screen
      title={workout.name}
      actions={(
        <>
          <Row style={[styles.elapsedPill, { backgroundColor: colors.fill }]}>
            <TimerText
              accessibilityHint={t('workout.elapsed')}
              variant="smallBold"
              getDurationSec={now => computeElapsedSec(workout, now)}
            />
          </Row>
          <Button label={t('finish.action')} isCompact onPress={() => validateSets() && endActions.requestFinish(workout)} />
        </>
      )}
      footer={isResting && <RestBar session={workout} />}
    >
      {isScreenKeptAwake && <KeepAwakeEffect />}
      <AppBlockNotice reason="workout" />
      <LiveHealthCard session={workout} isHiddenWhenBlank />
      <WorkoutLog workout={workout} invalidInputs={invalidInputs} />
      <NotificationNotice />
      <Row isWrapping>
        <Button label={t('workout.rename')} variant="secondary" onPress={() => setIsRenaming(true)} />
        <Button label={t('finish.discard')} variant="danger" isFlexible onPress={() => endActions.requestDiscard(workout)} />
      </Row>
      {isRenaming && (
        <NameSheet
          title={t('workout.rename')}
          label={t('workout.name')}
          defaultName={workout.name}
          onSubmit={name => editWorkoutDetailsMutation.mutateAsync({ workoutId: workout.id, name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  )
}

export function ActiveWorkoutScreen() {
  const { t } = useTranslation('gym')
  const query = useActiveWorkoutQuery()
  const endActions = useEndWorkout()
  const workout = query.data
  const isStale = useClockValue(now => workout ? isWorkoutStale(workout, now) : false)
  const [lastWorkoutId, setLastWorkoutId] = useState<string | null>(null)
  if (workout && workout.id !== lastWorkoutId)
    setLastWorkoutId(workout.id)

  if (workout) {
    const WorkoutView = isStale ? StaleWorkoutView : RunningWorkoutView
    return <WorkoutView key={workout.id} workout={workout} endActions={endActions} />
  }
  return (
    <Screen title={t('workout.defaultName')}>
      {workout === undefined && <QueryFallback query={query} isFullScreen />}
      {workout === null && !endActions.isEnding && (
        <>
          <EmptyState icon="barbell-outline" title={t('workout.noneTitle')} message={t('workout.noneMessage')} />
          {lastWorkoutId !== null && <EndedWorkoutRedirect workoutId={lastWorkoutId} />}
        </>
      )}
    </Screen>
  )
}
