import type { Exercise } from '@/domain/gym/exercise'
import { zodResolver } from '@hookform/resolvers/zod'
import { difference } from 'es-toolkit/array/difference'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { MultiSelectField, SelectField } from '@/components/form/choice-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { TextField } from '@/components/form/text-field'
import { Button } from '@/components/ui/button'
import { MAX_NOTE_LENGTH } from '@/config/limits'
import { CUSTOM_EXERCISE_DEFAULTS, EQUIPMENT_TYPES, MUSCLES, SET_METRIC_KINDS } from '@/domain/gym/exercise'
import { useExerciseOptions } from '@/hooks/gym/use-exercise-options'
import { useFindNameConflict, useSaveExercisesMutation } from '@/hooks/queries/exercises'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useServices } from '@/hooks/use-services'

interface ExerciseFormSheetProps {
  /** An existing custom exercise, or only the initial name of a new one. */
  exercise: Partial<Exercise> & Pick<Exercise, 'name'>
  onSaved?: (name: string) => void
  onClose: () => void
}

export function ExerciseFormSheet({ exercise, onSaved, onClose }: ExerciseFormSheetProps) {
  const { t } = useTranslation('gym')
  const { generateId } = useServices()
  const { requiredText, optionalText } = useFieldSchemas()
  const { muscleOptions, equipmentOptions, metricKindOptions } = useExerciseOptions()
  const saveExercisesMutation = useSaveExercisesMutation()
  const findNameConflict = useFindNameConflict(exercise.id)
  const schema = z.object({
    name: requiredText().superRefine(async (name, context) => {
      const conflict = await findNameConflict(name)
      if (conflict)
        context.addIssue(t(conflict.isArchived ? 'exercise.nameArchived' : 'exercise.nameTaken', { name: conflict.name }))
    }),
    description: optionalText(MAX_NOTE_LENGTH),
    equipment: z.enum(EQUIPMENT_TYPES),
    setMetricKind: z.enum(SET_METRIC_KINDS),
    primaryMuscles: z.array(z.enum(MUSCLES)).min(1, t('exercise.primaryRequired')),
    secondaryMuscles: z.array(z.enum(MUSCLES)),
  })
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { ...CUSTOM_EXERCISE_DEFAULTS, ...exercise } })
  const { control } = form
  const [isExpanded, setIsExpanded] = useState(exercise.id !== undefined)

  async function saveExercise(values: z.output<typeof schema>) {
    const secondaryMuscles = difference(values.secondaryMuscles, values.primaryMuscles)
    await saveExercisesMutation.mutateAsync([{ ...values, secondaryMuscles, id: exercise.id ?? generateId() }])
    onSaved?.(values.name)
  }

  return (
    <FormSheet
      title={t(exercise.id ? 'exercise.edit' : 'exercise.new')}
      form={form}
      onSubmit={saveExercise}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('exercise.name')} />
      <SelectField control={control} name="equipment" label={t('library.equipment')} options={equipmentOptions} />
      {/* Logged sets and routine targets would change their meaning with the metric kind. */}
      {!exercise.isReferenced && (
        <SelectField control={control} name="setMetricKind" label={t('exercise.metric')} options={metricKindOptions} />
      )}
      <MultiSelectField control={control} name="primaryMuscles" label={t('exercise.primary')} options={muscleOptions} />
      {!isExpanded && <Button label={t('exercise.moreDetails')} variant="ghost" isCompact onPress={() => setIsExpanded(true)} />}
      {isExpanded && (
        <>
          <MultiSelectField control={control} name="secondaryMuscles" label={t('exercise.secondary')} options={muscleOptions} />
          <TextField control={control} name="description" label={t('exercise.description')} multiline />
        </>
      )}
    </FormSheet>
  )
}
