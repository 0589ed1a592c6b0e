import type { ExerciseSearchResult } from '@/domain/gym/exercise'
import { ListRow } from '@/components/ui/list-row'
import { useGymFormatters } from '@/hooks/gym/use-gym-formatters'

export function ExerciseRow({ exercise, onPress }: { exercise: ExerciseSearchResult, onPress: () => void }) {
  const { formatMuscles } = useGymFormatters()
  return <ListRow title={exercise.name} subtitle={formatMuscles(exercise.primaryMuscles)} hasChevron onPress={onPress} />
}
