import type { Exercise, ExerciseSearchResult } from '@/domain/gym/exercise'
import { useTranslation } from 'react-i18next'
import { Sheet } from '@/components/ui/sheet'
import { canMergeExercises } from '@/domain/gym/exercise'
import { useMergeExerciseMutation } from '@/hooks/queries/exercises'
import { useDialogs } from '@/hooks/use-dialogs'
import { showToast } from '@/lib/toast'
import { ExerciseBrowser } from './exercise-browser'
import { ExerciseRow } from './exercise-row'

export function MergeExerciseSheet({ source, onClose }: { source: Exercise, onClose: () => void }) {
  const { t } = useTranslation('gym')
  const { requestConfirmation } = useDialogs()
  const mergeExerciseMutation = useMergeExerciseMutation()

  async function requestMerge(target: ExerciseSearchResult) {
    if (!canMergeExercises(source, target))
      return showToast(t('merge.incompatible'))
    const isConfirmed = await requestConfirmation({
      title: t('merge.confirmTitle', { name: target.name }),
      message: t('merge.confirmMessage', { name: source.name }),
      confirmLabel: t('merge.confirm'),
      isDestructive: true,
    })
    if (isConfirmed)
      mergeExerciseMutation.mutate({ sourceId: source.id, targetId: target.id })
  }

  return (
    <Sheet title={t('merge.title')} isFullHeight onClose={onClose}>
      <ExerciseBrowser
        excludedId={source.id}
        renderExercise={target => <ExerciseRow exercise={target} onPress={() => requestMerge(target)} />}
      />
    </Sheet>
  )
}
