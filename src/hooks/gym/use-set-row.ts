import type { SetEntry, WorkoutExercise } from '@/domain/gym/workout'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { listFollowers } from '@/domain/gym/set-edits'
import { findSetRecordKind } from '@/domain/gym/set-records'
import { getRepsOrSeconds, REPS_RULE, SET_DURATION_RULE, WEIGHT_RULE } from '@/domain/gym/workout'
import { useCompleteSetMutation, useEditSetMutation, useReopenSetMutation } from '@/hooks/queries/workout-edits'
import { useSetting } from '@/hooks/use-settings'
import { playSuccessHaptic } from '@/lib/haptics'
import { useSetField } from './use-set-field'

/** The two inputs and the tick of a set row. `countField` holds reps, or seconds for a duration exercise. */
export function useSetRow(workoutId: string, exercise: WorkoutExercise, set: SetEntry) {
  const editSetMutation = useEditSetMutation()
  const completeSetMutation = useCompleteSetMutation()
  const reopenSetMutation = useReopenSetMutation()
  const weightUnit = useSetting('weightUnit')
  // Typing 105 passes through 10, which must not make a later set of 10 a follower.
  const [followerIdsAtFocus, setFollowerIdsAtFocus] = useState<string[] | null>(null)
  const params = { workoutId, setId: set.id }
  const isTimed = exercise.setMetricKind === 'duration'

  function saveWeight(weightKg: number | null) {
    const followers = listFollowers(exercise, set, weightKg, weightUnit)
      .filter(({ id }) => followerIdsAtFocus?.includes(id) ?? true)
    editSetMutation.mutate({ ...params, changes: { weightKg }, followers })
  }

  const weightField = useSetField({
    storedValue: set.weightKg,
    weightUnit,
    rule: WEIGHT_RULE,
    isRequired: false,
    onFocus: () => setFollowerIdsAtFocus(listFollowers(exercise, set, set.weightKg, weightUnit).map(({ id }) => id)),
    onSave: saveWeight,
  })
  const countField = useSetField({
    storedValue: getRepsOrSeconds(set, exercise.setMetricKind),
    rule: isTimed ? SET_DURATION_RULE : REPS_RULE,
    isRequired: set.doneAt !== null,
    onSave: count => editSetMutation.mutate({ ...params, changes: isTimed ? { durationSec: count } : { reps: count } }),
  })

  function setIsDone(isDone: boolean) {
    if (!isDone) {
      reopenSetMutation.mutate(params)
    }
    else if (weightField.validateField(false) && countField.validateField(true)) {
      Keyboard.dismiss()
      completeSetMutation.mutate(params)
      if (findSetRecordKind(exercise, set))
        playSuccessHaptic()
    }
  }

  return { weightField, countField, setIsDone }
}
