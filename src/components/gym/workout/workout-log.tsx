import type { InvalidInputs } from '@/context/invalid-inputs-context'
import type { Workout } from '@/domain/gym/workout'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ExercisePickerSheet } from '@/components/gym/exercise/exercise-picker-sheet'
import { AnimatedRows } from '@/components/ui/animated-rows'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { ReorderList } from '@/components/ui/reorder-list'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { InvalidInputsContext } from '@/context/invalid-inputs-context'
import { getSupersetLetter } from '@/domain/gym/superset'
import { useAddExercisesMutation, useEditWorkoutDetailsMutation, useReorderExercisesMutation } from '@/hooks/queries/workout-edits'
import { NoteInput } from './note-input'
import { WorkoutExerciseCard } from './workout-exercise-card'
import { WorkoutPhotos } from './workout-photos'

/** The exercises, note and photos of an active or a finished workout. Every change is saved at once. */
export function WorkoutLog({ workout, invalidInputs }: { workout: Workout, invalidInputs: InvalidInputs }) {
  const { t } = useTranslation('gym')
  const { id: workoutId, exercises } = workout
  const [openSheet, setOpenSheet] = useState<'picker' | 'reorder' | null>(null)
  const addExercisesMutation = useAddExercisesMutation()
  const reorderExercisesMutation = useReorderExercisesMutation()
  const editWorkoutDetailsMutation = useEditWorkoutDetailsMutation()
  const openReorderSheet = useCallback(() => setOpenSheet('reorder'), [])

  return (
    <InvalidInputsContext value={invalidInputs}>
      <AnimatedRows gap="md">
        {exercises.length === 0 && (
          <EmptyState icon="barbell-outline" title={t('workout.emptyTitle')} message={t('workout.emptyMessage')} />
        )}
        {exercises.map(exercise => (
          <WorkoutExerciseCard
            key={exercise.id}
            workoutId={workoutId}
            exercise={exercise}
            supersetLetter={getSupersetLetter(exercises, exercise.supersetId)}
            isActive={workout.state === 'active'}
            isLast={exercise === exercises.at(-1)}
            onReorder={openReorderSheet}
          />
        ))}
      </AnimatedRows>
      <Button icon="add" label={t('library.add')} onPress={() => setOpenSheet('picker')} />
      <NoteInput
        label={t('workout.note')}
        initialNote={workout.note}
        onSave={note => editWorkoutDetailsMutation.mutate({ workoutId, note })}
      />
      <WorkoutPhotos workout={workout} />
      {openSheet === 'picker' && (
        <ExercisePickerSheet
          existingCount={exercises.length}
          onPick={picked => addExercisesMutation.mutate({ workoutId, exerciseIds: picked.map(exercise => exercise.id) })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'reorder' && (
        <Sheet title={t('workout.reorder')} isFullHeight onClose={() => setOpenSheet(null)}>
          <ReorderList
            items={exercises}
            getItemName={exercise => exercise.name}
            renderItem={exercise => <Text>{exercise.name}</Text>}
            onReorder={items => reorderExercisesMutation.mutate({ workoutId, orderedIds: items.map(item => item.id) })}
          />
        </Sheet>
      )}
    </InvalidInputsContext>
  )
}
