import type { ExerciseSearchResult } from '@/domain/gym/exercise'
import { CheckMark } from '@/components/ui/checkbox'
import { ListRow } from '@/components/ui/list-row'
import { Touchable } from '@/components/ui/touchable'
import { useGymFormatters } from '@/hooks/gym/use-gym-formatters'
import { MuscleThumbnail } from './muscle-thumbnail'

interface ExerciseRowProps {
  exercise: ExerciseSearchResult
  /** Makes the row a checkbox. */
  isSelected?: boolean
  onPress: () => void
}

export function ExerciseRow({ exercise: { name, primaryMuscles }, isSelected, onPress }: ExerciseRowProps) {
  const musclesText = useGymFormatters().formatMuscles(primaryMuscles)
  const isCheckbox = isSelected !== undefined
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={isCheckbox || musclesText === '' ? name : `${name}, ${musclesText}`}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <ListRow
        title={name}
        subtitle={musclesText}
        leading={<MuscleThumbnail muscle={primaryMuscles[0]} />}
        trailing={isCheckbox && <CheckMark isChecked={isSelected} />}
        hasChevron={!isCheckbox}
      />
    </Touchable>
  )
}
