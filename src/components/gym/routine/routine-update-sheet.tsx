import type { TFunction } from 'i18next'
import type { Routine } from '@/domain/gym/routine'
import type { RoutineChange } from '@/domain/gym/routine-changes'
import { xor } from 'es-toolkit/array/xor'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FieldError } from '@/components/form/field'
import { Button } from '@/components/ui/button'
import { CheckMark } from '@/components/ui/checkbox'
import { Column } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { formatTimer } from '@/domain/date'
import { applyRoutineChanges, isRemoval } from '@/domain/gym/routine-changes'
import { useSaveRoutineMutation } from '@/hooks/queries/routines'
import { showToast } from '@/lib/toast'

interface RoutineUpdateSheetProps {
  routine: Routine
  changes: RoutineChange[]
  onClose: () => void
}

function describeChange(change: RoutineChange, t: TFunction<'gym'>): string {
  if (change.kind === 'order' || change.kind === 'supersets')
    return t(`routineChanges.${change.kind}`)
  const name = change.item.exerciseName
  if (change.kind !== 'target')
    return t(`routineChanges.${change.kind}`, { name })
  const formatValue = change.targetName === 'restSec' ? formatTimer : String
  const values = { name, from: formatValue(change.previousValue), to: formatValue(change.value) }
  return t(`routineChanges.${change.targetName}`, values)
}

/** Lists how a workout differs from its routine. The user chooses the changes to keep; removals start unticked. */
export function RoutineUpdateSheet({ routine, changes, onClose }: RoutineUpdateSheetProps) {
  const { t } = useTranslation('gym')
  const saveRoutineMutation = useSaveRoutineMutation()
  const [selection, setSelection] = useState(() => changes.filter(change => !isRemoval(change)))
  const updatedRoutine = applyRoutineChanges(routine, changes.filter(change => selection.includes(change)))
  const isEmpty = updatedRoutine.items.length === 0

  function handleSaved() {
    showToast(t('history.routineSaved'))
    onClose()
  }

  return (
    <Sheet title={t('history.updateRoutine', { name: routine.name })} onClose={onClose}>
      <Text color="textSecondary">{t('history.updateRoutineMessage')}</Text>
      <Column>
        {changes.map((change, changeIndex) => (
          <Touchable
            key={changeIndex}
            role="checkbox"
            aria-label={describeChange(change, t)}
            aria-checked={selection.includes(change)}
            onPress={() => setSelection(xor(selection, [change]))}
          >
            <ListRow title={describeChange(change, t)} leading={<CheckMark isChecked={selection.includes(change)} />} />
          </Touchable>
        ))}
      </Column>
      {isEmpty && <FieldError message={t('routineChanges.itemsRequired')} />}
      <Button
        label={t('actions.save')}
        isDisabled={selection.length === 0 || isEmpty}
        isLoading={saveRoutineMutation.isPending}
        onPress={() => saveRoutineMutation.mutate(updatedRoutine, { onSuccess: handleSaved })}
      />
    </Sheet>
  )
}
