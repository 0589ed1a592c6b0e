import type { Control, UseFormReturn } from 'react-hook-form'
import type { RoutineFormOutput, RoutineFormValues } from '@/domain/gym/routine-form'
import { useState } from 'react'
import { useFieldArray, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FieldError } from '@/components/form/field'
import { NumberField } from '@/components/form/text-field'
import { ExercisePickerSheet } from '@/components/gym/exercise/exercise-picker-sheet'
import { SupersetLabel } from '@/components/gym/superset-label'
import { Button, IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { createRoutineItem } from '@/domain/gym/routine'
import { toRoutineFormItem } from '@/domain/gym/routine-form'
import { getSupersetLetter, linkWithNext } from '@/domain/gym/superset'
import { useDialogs } from '@/hooks/use-dialogs'
import { useFontScale } from '@/hooks/use-font-scale'
import { useServices } from '@/hooks/use-services'

type FormItem = RoutineFormValues['items'][number]

interface RoutineItemCardProps {
  control: Control<RoutineFormValues, unknown, RoutineFormOutput>
  item: FormItem
  itemIndex: number
  supersetLetter: string | null
  onShowMenu: () => void
}

const MIN_TARGET_WIDTH = 70

function RoutineItemCard({ control, item, itemIndex, supersetLetter, onShowMenu }: RoutineItemCardProps) {
  const { t } = useTranslation('gym')
  const { fontScale } = useFontScale()
  const name = item.exerciseName
  const labelByTarget = {
    setCount: t('routine.sets'),
    reps: t(item.setMetricKind === 'duration' ? 'set.seconds' : 'set.reps'),
    restSec: t('routine.restSec'),
  }
  return (
    <Card style={{ paddingTop: SPACING.sm, gap: SPACING.xs }}>
      <Row>
        <Column isFlexible>
          <Text variant="bodyBold">{name}</Text>
          <SupersetLabel letter={supersetLetter} />
        </Column>
        <IconButton icon="ellipsis-horizontal" label={t('actions.optionsFor', { name })} onPress={onShowMenu} />
      </Row>
      <Row align="flex-start" isWrapping>
        {(['setCount', 'reps', 'restSec'] as const).map(target => (
          <Column key={target} style={{ flexGrow: 1, flexBasis: MIN_TARGET_WIDTH * fontScale }}>
            <NumberField
              control={control}
              name={`items.${itemIndex}.${target}`}
              label={labelByTarget[target]}
              aria-label={`${name}, ${labelByTarget[target]}`}
              isInteger
              isStacked
              style={{ textAlign: 'center' }}
            />
          </Column>
        ))}
      </Row>
    </Card>
  )
}

export function RoutineItemsField({ form }: { form: UseFormReturn<RoutineFormValues, unknown, RoutineFormOutput> }) {
  const { t } = useTranslation('gym')
  const { generateId } = useServices()
  const { showMenu } = useDialogs()
  const { control, getValues } = form
  const { fields, append, move, remove, replace, update } = useFieldArray({ control, name: 'items' })
  const { errors } = useFormState({ control })
  const [isPicking, setIsPicking] = useState(false)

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
          onPick={exercises => append(exercises.map(createRoutineItem).map(toRoutineFormItem), { shouldFocus: false })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}
