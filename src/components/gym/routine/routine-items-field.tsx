import type { UseFormReturn } from 'react-hook-form'
import type { ExerciseSearchResult } from '@/domain/gym/exercise'
import type { RoutineFormOutput, RoutineFormValues } from '@/domain/gym/routine-form'
import { useState } from 'react'
import { useFieldArray, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FieldError } from '@/components/form/field'
import { ExercisePickerSheet } from '@/components/gym/exercise/exercise-picker-sheet'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { createRoutineItem } from '@/domain/gym/routine'
import { getSupersetLetter, linkWithNext } from '@/domain/gym/superset'
import { useRoutineForm } from '@/hooks/gym/use-routine-form'
import { useDialogs } from '@/hooks/use-dialogs'
import { useServices } from '@/hooks/use-services'
import { RoutineItemCard } from './routine-item-card'

type FormItem = RoutineFormValues['items'][number]

export function RoutineItemsField({ form }: { form: UseFormReturn<RoutineFormValues, unknown, RoutineFormOutput> }) {
  const { t } = useTranslation('gym')
  const { generateId } = useServices()
  const { showMenu } = useDialogs()
  const { toFormItem } = useRoutineForm()
  const { control, getValues } = form
  const { fields, append, move, remove, replace, update } = useFieldArray({ control, name: 'items' })
  const { errors } = useFormState({ control })
  const [isPicking, setIsPicking] = useState(false)

  function appendExercises(exercises: ExerciseSearchResult[]) {
    append(exercises.map(exercise => toFormItem(createRoutineItem(generateId(), exercise))), { shouldFocus: false })
  }

  function showItemMenu({ exerciseName, supersetId }: FormItem, index: number) {
    const isLast = index === fields.length - 1
    const isInSuperset = getSupersetLetter(fields, supersetId) !== null
    const linkItem = () => replace(linkWithNext(getValues('items'), index, generateId()))
    const unlinkItem = () => update(index, { ...getValues(`items.${index}`), supersetId: null })
    showMenu({
      title: exerciseName,
      actions: [
        index > 0 && { label: t('routine.moveUp'), icon: 'arrow-up', onPress: () => move(index, index - 1) },
        !isLast && { label: t('routine.moveDown'), icon: 'arrow-down', onPress: () => move(index, index + 1) },
        !isLast && { label: t('superset.link'), icon: 'link-outline', onPress: linkItem },
        isInSuperset && { label: t('superset.unlink'), icon: 'unlink-outline', onPress: unlinkItem },
        { label: t('actions.remove'), icon: 'trash-outline', isDestructive: true, onPress: () => remove(index) },
      ],
    })
  }

  return (
    <>
      {fields.length > 0 && <Text variant="small" color="textSecondary">{t('routine.rangeHint')}</Text>}
      {fields.map((item, itemIndex) => (
        <RoutineItemCard
          key={item.id}
          control={control}
          item={item}
          itemIndex={itemIndex}
          supersetLetter={getSupersetLetter(fields, item.supersetId)}
          onShowMenu={() => showItemMenu(item, itemIndex)}
        />
      ))}
      <Button icon="add" label={t('library.add')} variant="secondary" onPress={() => setIsPicking(true)} />
      <FieldError message={errors.items?.message ?? errors.items?.root?.message} />
      {isPicking && (
        <ExercisePickerSheet
          existingCount={fields.length}
          onPick={appendExercises}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}
