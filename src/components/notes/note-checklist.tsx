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
/** A note's lines with tickable items, and a field that appends one. The note includes the item that is being typed. */
export function NoteChecklist({ text, onChange }: { text: string, onChange: (text: string) => void }) {
  const { t } = useTranslation('notes')
  const [{ listText, itemText }, setTexts] = useState({ listText: text, itemText: '' })

  function changeTexts(nextListText: string, nextItemText: string) {
    setTexts({ listText: nextListText, itemText: nextItemText })
    onChange(nextItemText.trim() === '' ? nextListText : appendChecklistItem(nextListText, nextItemText.trim()))
  }

  return (
    <Card>
      <Column gap="xs">
        {parseNoteLines(listText).map((line, lineIndex) => line.isChecked === null
          ? line.text !== '' && <Text key={lineIndex} variant={lineIndex === 0 ? 'bodyBold' : 'body'}>{line.text}</Text>
          : (
              <CheckRow
                key={lineIndex}
                title={line.text}
                isChecked={line.isChecked}
                onChange={isChecked => changeTexts(setLineChecked(listText, lineIndex, isChecked), itemText)}
              />
            ))}
      </Column>
      {listText.length < MAX_NOTE_TEXT_LENGTH - 2 * MAX_NAME_LENGTH && (
        <QuickAddRow
          label={t('newItem')}
          value={itemText}
          onChangeText={nextItemText => changeTexts(listText, nextItemText)}
          onSubmit={() => changeTexts(text, '')}
        />
      )}
    </Card>
  )
}
