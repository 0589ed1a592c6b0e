import type { SetMetricKind } from '@/domain/gym/exercise'
import type { SetChanges } from '@/domain/gym/set-edits'
import type { SetEntry } from '@/domain/gym/workout'
import { Keyboard } from 'react-native'
import { REPS_RULE, SET_DURATION_RULE, WEIGHT_RULE } from '@/domain/gym/workout'
import { convertFromKg, convertToKg } from '@/domain/units'
import { useCompleteSetMutation, useEditSetMutation, useReopenSetMutation } from '@/hooks/queries/workout-edits'
import { useSetting } from '@/hooks/use-settings'
import { useSetField } from './use-set-field'

/** The two inputs and the tick of a set row. `countField` holds reps, or seconds for a duration exercise. */
export function useSetRow(workoutId: string, set: SetEntry, setMetricKind: SetMetricKind) {
  const weightUnit = useSetting('weightUnit')
  const editSetMutation = useEditSetMutation()
  const completeSetMutation = useCompleteSetMutation()
  const reopenSetMutation = useReopenSetMutation()
  const saveChanges = (changes: SetChanges) => editSetMutation.mutate({ workoutId, setId: set.id, changes })
  const isTimed = setMetricKind === 'duration'

  const weightField = useSetField({
    value: set.weightKg === null ? null : convertFromKg(set.weightKg, weightUnit),
    rule: WEIGHT_RULE,
    isRequired: false,
    onSave: weight => saveChanges({ weightKg: weight === null ? null : convertToKg(weight, weightUnit) }),
  })
  const countField = useSetField({
    value: isTimed ? set.durationSec : set.reps,
    rule: isTimed ? SET_DURATION_RULE : REPS_RULE,
    isRequired: set.doneAt !== null,
    onSave: count => saveChanges(isTimed ? { durationSec: count } : { reps: count }),
  })

  function setIsDone(isDone: boolean) {
    if (!isDone) {
      reopenSetMutation.mutate({ workoutId, setId: set.id })
    }
    else if (weightField.validateField(false) && countField.validateField(true)) {
      Keyboard.dismiss()
      completeSetMutation.mutate({ workoutId, setId: set.id })
    }
  }

  return { weightField, countField, setIsDone }
}
