import type { WorkoutExercise } from '@/domain/gym/workout'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ExerciseBrowser } from '@/components/gym/exercise/exercise-browser'
import { ExerciseRow } from '@/components/gym/exercise/exercise-row'
import { IconButton } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { isSetDone } from '@/domain/gym/workout'
import { useDeleteWorkoutExerciseMutation, useEditExerciseMutation, useLinkExerciseWithNextMutation, useReplaceExerciseMutation } from '@/hooks/queries/workout-edits'
import { useDialogs } from '@/hooks/use-dialogs'

export interface WorkoutExerciseProps {
  workoutId: string
  exercise: WorkoutExercise
  supersetLetter: string | null
  isLast: boolean
  onReorder: () => void
}

export function ExerciseMenuButton(props: WorkoutExerciseProps & { onAddNote: (() => void) | null }) {
  const { workoutId, exercise, supersetLetter, isLast, onReorder, onAddNote } = props
  const { t } = useTranslation('gym')
  const { showMenu, requestConfirmation } = useDialogs()
  const [isReplacing, setIsReplacing] = useState(false)
  const editExerciseMutation = useEditExerciseMutation()
  const linkExerciseWithNextMutation = useLinkExerciseWithNextMutation()
  const replaceExerciseMutation = useReplaceExerciseMutation()
  const deleteWorkoutExerciseMutation = useDeleteWorkoutExerciseMutation()
  const params = { workoutId, workoutExerciseId: exercise.id }

  /** Runs `applyChange`, after a confirmation when it would delete done sets. */
  async function confirmSetLoss(confirmLabel: string, applyChange: () => void) {
    const doneCount = exercise.sets.filter(isSetDone).length
    const message = t('workout.setLossMessage', { count: doneCount })
    if (doneCount === 0 || await requestConfirmation({ title: exercise.name, message, confirmLabel, isDestructive: true }))
      applyChange()
  }

  function pickReplacement(exerciseId: string) {
    setIsReplacing(false)
    replaceExerciseMutation.mutate({ ...params, exerciseId })
  }

  function showExerciseMenu() {
    const unlinkExercise = () => editExerciseMutation.mutate({ ...params, changes: { supersetId: null } })
    const requestReplacement = () => confirmSetLoss(t('workout.replace'), () => setIsReplacing(true))
    const requestRemoval = () => confirmSetLoss(t('workout.removeExercise'), () => deleteWorkoutExerciseMutation.mutate(params))
    showMenu({
      title: exercise.name,
      actions: [
        onAddNote !== null && { label: t('workout.addNote'), icon: 'create-outline', onPress: onAddNote },
        !isLast && {
          label: t('superset.link'),
          icon: 'link-outline',
          onPress: () => linkExerciseWithNextMutation.mutate(params),
        },
        supersetLetter !== null && { label: t('superset.unlink'), icon: 'unlink-outline', onPress: unlinkExercise },
        { label: t('workout.reorder'), icon: 'swap-vertical', onPress: onReorder },
        { label: t('workout.replace'), icon: 'repeat', onPress: requestReplacement },
        { label: t('workout.removeExercise'), icon: 'trash-outline', isDestructive: true, onPress: requestRemoval },
      ],
    })
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('actions.optionsFor', { name: exercise.name })}
        onPress={showExerciseMenu}
      />
      {isReplacing && (
        <Sheet title={t('workout.replace')} isFullHeight onClose={() => setIsReplacing(false)}>
          <ExerciseBrowser
            excludedId={exercise.exerciseId}
            renderExercise={result => <ExerciseRow exercise={result} onPress={() => pickReplacement(result.id)} />}
          />
        </Sheet>
      )}
    </>
  )
}
