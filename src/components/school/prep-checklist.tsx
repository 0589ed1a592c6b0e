import type { PrepItem } from '@/domain/school/school'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { NameSheet } from '@/components/form/name-sheet'
import { AnimatedRows } from '@/components/ui/animated-rows'
import { IconButton } from '@/components/ui/button'
import { Card, Divider } from '@/components/ui/card'
import { Checkbox } from '@/components/ui/checkbox'
import { Column } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { QuickAddRow } from '@/components/ui/quick-add-row'
import { Text } from '@/components/ui/text'
import { MAX_PREP_ITEM_COUNT } from '@/domain/school/school'
import { useAddPrepItemMutation, useDeletePrepItemMutation, useRestorePrepItemMutation, useUpdatePrepItemMutation } from '@/hooks/queries/school'
import { useFontScale } from '@/hooks/use-font-scale'
import { useServices } from '@/hooks/use-services'
import { showUndoToast } from '@/lib/toast'

function PrepItemInput({ examId }: { examId: string }) {
  const { t } = useTranslation('school')
  const { generateId } = useServices()
  const addPrepItemMutation = useAddPrepItemMutation()
  const [text, setText] = useState('')

  function addItem() {
    if (text.trim() === '')
      return
    setText('')
    addPrepItemMutation.mutate({ id: generateId(), examId, text: text.trim(), isDone: false }, { onError: () => setText(text) })
  }

  return <QuickAddRow label={t('prep.newItem')} value={text} onChangeText={setText} onSubmit={addItem} />
}

export function PrepChecklist({ examId, prepItems }: { examId: string, prepItems: readonly PrepItem[] }) {
  const { t } = useTranslation('school')
  const updatePrepItemMutation = useUpdatePrepItemMutation()
  const restorePrepItemMutation = useRestorePrepItemMutation()
  const deletePrepItemMutation = useDeletePrepItemMutation()
  // With large text, a row's Remove button wraps beneath it, so dividers separate the rows.
  const { isLargeText } = useFontScale()
  const [editedItem, setEditedItem] = useState<PrepItem | null>(null)

  function removeItem(item: PrepItem) {
    deletePrepItemMutation.mutate(item.id, {
      onSuccess: () => showUndoToast(t('prep.removed'), () => restorePrepItemMutation.mutate(item)),
    })
  }

  return (
    <Card>
      <AnimatedRows>
        {prepItems.length === 0 && <Text color="textSecondary">{t('prep.empty')}</Text>}
        {prepItems.map(item => (
          <Column key={item.id}>
            <ListRow
              title={item.text}
              leading={(
                <Checkbox
                  label={item.text}
                  isChecked={item.isDone}
                  onChange={isDone => updatePrepItemMutation.mutate({ ...item, isDone })}
                />
              )}
              trailing={(
                <IconButton
                  icon="close"
                  color="textSecondary"
                  label={t('actions.removeNamed', { name: item.text })}
                  onPress={() => removeItem(item)}
                />
              )}
              onPress={() => setEditedItem(item)}
            />
            {isLargeText && <Divider />}
          </Column>
        ))}
      </AnimatedRows>
      {prepItems.length < MAX_PREP_ITEM_COUNT
        ? <PrepItemInput examId={examId} />
        : <Text color="textSecondary">{t('prep.limit', { maxCount: MAX_PREP_ITEM_COUNT })}</Text>}
      {editedItem && (
        <NameSheet
          title={t('prep.edit')}
          label={t('prep.item')}
          defaultName={editedItem.text}
          onSubmit={text => updatePrepItemMutation.mutateAsync({ ...editedItem, text })}
          onClose={() => setEditedItem(null)}
        />
      )}
    </Card>
  )
}
