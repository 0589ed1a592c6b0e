import type { WorkoutExercise } from '@/domain/gym/workout'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/ui/notice'
import { isSetDone, isWorkingSet } from '@/domain/gym/workout'
import { useRevertProgressionMutation } from '@/hooks/queries/workout-edits'
import { useFormatters } from '@/hooks/use-formatters'

/** Explains the weight that double progression has prefilled, and offers the previous one. */
export function ProgressionNotice({ workoutId, exercise }: { workoutId: string, exercise: WorkoutExercise }) {
  const { t } = useTranslation('gym')
  const { formatWeight } = useFormatters()
  const revertProgressionMutation = useRevertProgressionMutation()
  const { progressionKg, targetMaxReps, setMetricKind, sets, previousSets } = exercise
  if (progressionKg === null || targetMaxReps === null || sets.filter(isWorkingSet).every(isSetDone))
    return null

  const target = setMetricKind === 'duration'
    ? t('units.seconds', { seconds: targetMaxReps })
    : t('repCount', { count: targetMaxReps })
  const messageKey = setMetricKind === 'assisted' ? 'progression.lessAssistance' : 'progression.moreWeight'
  return (
    <Notice
      icon="trending-up"
      message={t(messageKey, { target, weight: formatWeight(progressionKg) })}
      action={{
        label: t('progression.keep', { weight: formatWeight(previousSets.find(isWorkingSet)?.weightKg ?? 0) }),
        onPress: () => revertProgressionMutation.mutate({ workoutId, workoutExerciseId: exercise.id }),
      }}
    />
  )
}
