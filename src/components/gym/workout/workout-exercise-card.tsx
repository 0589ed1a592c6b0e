import type { WorkoutExerciseProps } from './exercise-menu-button'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { SupersetLabel } from '@/components/gym/superset-label'
import { AnimatedRows } from '@/components/ui/animated-rows'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { StackingRow } from '@/components/ui/stacking-row'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { MIN_TOUCH_SIZE, SPACING } from '@/config/tokens'
import { formatRange } from '@/domain/gym/set-format'
import { SET_COUNT_RULE } from '@/domain/gym/workout'
import { useAddSetMutation, useEditExerciseMutation } from '@/hooks/queries/workout-edits'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { ExerciseMenuButton } from './exercise-menu-button'
import { NoteInput } from './note-input'
import { ProgressionNotice } from './progression-notice'
import { RestChip } from './rest-chip'
import { SetOptionsSheet } from './set-options-sheet'
import { SetColumnLabels, SetRow } from './set-row'

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  name: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
})

// The query keeps the identity of unchanged exercises, so editing one exercise re-renders only its card.
export const WorkoutExerciseCard = memo((props: WorkoutExerciseProps & { isActive: boolean }) => {
  const { workoutId, exercise, supersetLetter, isActive } = props
  const { t } = useTranslation('gym')
  const navigation = useAppNavigation()
  const [isNoteVisible, setIsNoteVisible] = useState(exercise.note !== '')
  const [openSetId, setOpenSetId] = useState<string | null>(null)
  const editExerciseMutation = useEditExerciseMutation()
  const addSetMutation = useAddSetMutation()
  const params = { workoutId, workoutExerciseId: exercise.id }
  const openSet = exercise.sets.find(set => set.id === openSetId)
  const controls = (
    <Row gap="xs">
      <RestChip exercise={exercise} onChange={restSec => editExerciseMutation.mutate({ ...params, changes: { restSec } })} />
      <ExerciseMenuButton {...props} onAddNote={isNoteVisible ? null : () => setIsNoteVisible(true)} />
    </Row>
  )

  return (
    <Card style={styles.card}>
      <StackingRow gap="xs" trailing={controls}>
        <Touchable
          aria-label={exercise.name}
          style={styles.name}
          onPress={() => navigation.push('ExerciseDetail', { exerciseId: exercise.exerciseId })}
        >
          <Text variant="bodyBold" color="accent">{exercise.name}</Text>
          {exercise.targetReps !== null && (
            <Text variant="caption" color="textSecondary">
              {t(exercise.setMetricKind === 'duration' ? 'set.targetSeconds' : 'set.targetReps', {
                count: exercise.targetMaxReps ?? exercise.targetReps,
                range: formatRange(exercise.targetReps, exercise.targetMaxReps, String),
              })}
            </Text>
          )}
          <SupersetLabel letter={supersetLetter} />
        </Touchable>
      </StackingRow>
      {exercise.previousNote !== null && (
        <Text variant="small" color="textSecondary" numberOfLines={3}>
          {t('workout.previousNote', { note: exercise.previousNote })}
        </Text>
      )}
      {isNoteVisible && (
        <NoteInput
          label={t('workout.exerciseNote', { name: exercise.name })}
          initialNote={exercise.note}
          autoFocus={exercise.note === ''}
          onSave={note => editExerciseMutation.mutate({ ...params, changes: { note } })}
        />
      )}
      <SetColumnLabels exercise={exercise} />
      <AnimatedRows gap="xs">
        {exercise.sets.map(set => (
          <SetRow
            key={set.id}
            workoutId={workoutId}
            exercise={exercise}
            set={set}
            onShowOptions={() => setOpenSetId(set.id)}
          />
        ))}
      </AnimatedRows>
      {/* Below the sets, so that they do not move when the last tick removes it. */}
      {isActive && <ProgressionNotice workoutId={workoutId} exercise={exercise} />}
      <Button
        icon="add"
        label={t('set.add')}
        accessibilityLabel={t('set.addTo', { name: exercise.name })}
        variant="ghost"
        isCompact
        isDisabled={exercise.sets.length >= SET_COUNT_RULE.max}
        onPress={() => addSetMutation.mutate(params)}
      />
      {openSet && (
        <SetOptionsSheet workoutId={workoutId} exercise={exercise} set={openSet} onClose={() => setOpenSetId(null)} />
      )}
    </Card>
  )
})
