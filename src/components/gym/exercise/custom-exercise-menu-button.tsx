import type { MenuAction } from '@/context/dialog-context'
import type { Exercise } from '@/domain/gym/exercise'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { useArchiveExerciseMutation, useDeleteExerciseMutation } from '@/hooks/queries/exercises'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useDialogs } from '@/hooks/use-dialogs'
import { ExerciseFormSheet } from './exercise-form-sheet'
import { MergeExerciseSheet } from './merge-exercise-sheet'

/** An exercise that a workout or routine refers to can be archived; any other can be deleted. */
export function CustomExerciseMenuButton({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation('gym')
  const { showMenu } = useDialogs()
  const { confirmDelete } = useConfirmations()
  const archiveExerciseMutation = useArchiveExerciseMutation()
  const deleteExerciseMutation = useDeleteExerciseMutation()
  const [openSheet, setOpenSheet] = useState<'form' | 'merge' | null>(null)

  async function requestDeletion() {
    if (await confirmDelete(exercise.name))
      deleteExerciseMutation.mutate(exercise.id)
  }

  const actions: MenuAction[] = [
    { label: t('actions.edit'), icon: 'create-outline', onPress: () => setOpenSheet('form') },
    { label: t('merge.title'), icon: 'git-merge-outline', onPress: () => setOpenSheet('merge') },
    exercise.isReferenced
      ? {
          label: t(exercise.isArchived ? 'exercise.unarchive' : 'exercise.archive'),
          icon: 'archive-outline',
          onPress: () => archiveExerciseMutation.mutate({ id: exercise.id, isArchived: !exercise.isArchived }),
        }
      : { label: t('actions.delete'), icon: 'trash-outline', isDestructive: true, onPress: requestDeletion },
  ]

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('actions.moreOptions')}
        onPress={() => showMenu({ title: exercise.name, actions })}
      />
      {openSheet === 'form' && <ExerciseFormSheet exercise={exercise} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'merge' && <MergeExerciseSheet source={exercise} onClose={() => setOpenSheet(null)} />}
    </>
  )
}
