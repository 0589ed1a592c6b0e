import type { DateTimePickerProps } from '@/platform/date-time-picker'
import { format, isValid, parse } from 'date-fns'
import { useState } from 'react'
import { PixelRatio } from 'react-native'
import { TextInput } from '@/components/ui/text-input'

const PATTERN_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' }

/** A text field that takes `2027-01-31` or `18:30`. */
export function FakeDateTimePicker({ mode, value, label, maxValue = Infinity, onChange }: DateTimePickerProps) {
  const [draftText, setDraftText] = useState<string | null>(null)
  const pattern = PATTERN_BY_MODE[mode]

  function handleChangeText(text: string) {
    const date = parse(text, pattern, value)
    const isAccepted = text.length === pattern.length && isValid(date) && date.getTime() <= maxValue
    setDraftText(isAccepted ? null : text)
    if (isAccepted)
      onChange(date.getTime())
  }

  return (
    <TextInput
      label={label}
      value={draftText ?? format(value, pattern)}
      style={{ width: (mode === 'date' ? 128 : 76) * PixelRatio.getFontScale(), textAlign: 'center' }}
      onChangeText={handleChangeText}
      onBlur={() => setDraftText(null)}
    />
  )
}
