import { useState } from 'react'
import { TextInput } from '@/components/ui/text-input'
import { MAX_NOTE_LENGTH } from '@/config/limits'
import { MIN_TOUCH_SIZE } from '@/config/tokens'

interface NoteInputProps {
  label: string
  initialNote: string
  autoFocus?: boolean
  /** Called on every keystroke. */
  onSave: (note: string) => void
}

export function NoteInput({ label, initialNote, autoFocus, onSave }: NoteInputProps) {
  const [note, setNote] = useState(initialNote)

  function handleChangeText(nextNote: string) {
    setNote(nextNote)
    onSave(nextNote)
  }

  return (
    <TextInput
      label={label}
      placeholder={label}
      value={note}
      autoFocus={autoFocus}
      // An import joins the notes of all sets, and Android would truncate a value above maxLength.
      maxLength={Math.max(MAX_NOTE_LENGTH, note.length)}
      multiline
      style={{ minHeight: MIN_TOUCH_SIZE }}
      onChangeText={handleChangeText}
    />
  )
}
