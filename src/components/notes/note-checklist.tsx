import { MAX_NAME_LENGTH } from '@contracts/fields'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { CheckRow } from '@/components/ui/check-row'
import { Column } from '@/components/ui/layout'
import { QuickAddRow } from '@/components/ui/quick-add-row'
import { Text } from '@/components/ui/text'
import { appendChecklistItem, parseNoteLines, setLineChecked } from '@/domain/notes/checklist'
import { MAX_NOTE_TEXT_LENGTH } from '@/domain/notes/note'
/** A note's lines with tickable items, and a field that appends one. */
export function NoteChecklist({ text, onChange }: { text: string, onChange: (text: string) => void }) {
  const { t } = useTranslation('notes')
  const [itemText, setItemText] = useState('')

  function addItem() {
    if (itemText.trim() !== '')
      onChange(appendChecklistItem(text, itemText.trim()))
    setItemText('')
  }

  return (
    <Card>
      <Column gap="xs">
        {parseNoteLines(text).map((line, lineIndex) => line.isChecked === null
          ? line.text !== '' && <Text key={lineIndex} variant={lineIndex === 0 ? 'bodyBold' : 'body'}>{line.text}</Text>
          : (
              <CheckRow
                key={lineIndex}
                title={line.text}
                isChecked={line.isChecked}
                onChange={isChecked => onChange(setLineChecked(text, lineIndex, isChecked))}
              />
            ))}
      </Column>
      {text.length < MAX_NOTE_TEXT_LENGTH - 2 * MAX_NAME_LENGTH && (
        <QuickAddRow label={t('newItem')} value={itemText} onChangeText={setItemText} onSubmit={addItem} />
      )}
    </Card>
  )
}
