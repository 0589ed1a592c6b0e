import type { SetEntry, WorkoutExercise } from '@/domain/gym/workout'
import { useTranslation } from 'react-i18next'
import { FieldLayout } from '@/components/form/field'
import { Button } from '@/components/ui/button'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Sheet } from '@/components/ui/sheet'
import { isSetDone, SET_TYPES } from '@/domain/gym/workout'
import { useGymFormatters } from '@/hooks/gym/use-gym-formatters'
import { useDeleteSetMutation, useEditSetMutation } from '@/hooks/queries/workout-edits'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useFormatters } from '@/hooks/use-formatters'
import { PlateCalculator } from './plate-calculator'

interface SetOptionsSheetProps {
  workoutId: string
  exercise: WorkoutExercise
  set: SetEntry
  onClose: () => void
}

const RPE_OPTIONS = [6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10]

export function SetOptionsSheet({ workoutId, exercise, set, onClose }: SetOptionsSheetProps) {
  const { t } = useTranslation('gym')
  const { formatNumber } = useFormatters()
  const { formatSet } = useGymFormatters()
  const { confirmDelete } = useConfirmations()
  const editSetMutation = useEditSetMutation()
  const deleteSetMutation = useDeleteSetMutation()
  const saveChanges = (changes: Partial<SetEntry>) => editSetMutation.mutate({ workoutId, setId: set.id, changes })

  async function requestRemoval() {
    if (!isSetDone(set) || await confirmDelete(formatSet(set, exercise.setMetricKind)))
      deleteSetMutation.mutate({ workoutId, setId: set.id })
  }

  return (
    <Sheet title={exercise.name} onClose={onClose}>
      <FieldLayout label={t('set.type')} isStacked>
        <SegmentedControl
          label={t('set.type')}
          options={SET_TYPES.map(value => ({ value, label: t(`setTypes.${value}`) }))}
          value={set.setType}
          onChange={setType => saveChanges({ setType })}
        />
      </FieldLayout>
      <FieldLayout label={t('set.rpe')} isStacked>
        <ChipGroup>
          {RPE_OPTIONS.map(rpe => (
            <Chip
              key={rpe}
              role="radio"
              label={formatNumber(rpe)}
              accessibilityLabel={`RPE ${formatNumber(rpe)}`}
              isSelected={set.rpe === rpe}
              onPress={() => saveChanges({ rpe: set.rpe === rpe ? null : rpe })}
            />
          ))}
        </ChipGroup>
      </FieldLayout>
      {exercise.equipment === 'barbell' && <PlateCalculator weightKg={set.weightKg} />}
      <Button icon="trash-outline" label={t('set.remove')} variant="danger" onPress={requestRemoval} />
    </Sheet>
  )
}
