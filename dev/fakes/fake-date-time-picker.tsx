import type { DateTimePickerProps } from '@/platform/date-time-picker'
import { useState } from 'react'
import { PixelRatio } from 'react-native'
import { TextInput } from '@/components/ui/text-input'

/** A text field that takes `2027-01-31` or `18:30`. */
export function FakeDateTimePicker({ mode, value, label, maxValue = Infinity, onChange }: DateTimePickerProps) {
  const [draftText, setDraftText] = useState<string | null>(null)
  const [dateText, timeText] = new Date(value).toISOString().slice(0, 16).split('T')

  function handleChangeText(text: string) {
    const isoText = mode === 'date' ? `${text}T${timeText}:00.000Z` : `${dateText}T${text}:00.000Z`
    const date = new Date(isoText)
    const isAccepted = date.toJSON() === isoText && date.getTime() <= maxValue
    setDraftText(isAccepted ? null : text)
    if (isAccepted)
      onChange(date.getTime())
  }

  return (
    <TextInput
      label={label}
      value={draftText ?? (mode === 'date' ? dateText : timeText)}
      style={{ width: (mode === 'date' ? 128 : 76) * PixelRatio.getFontScale(), textAlign: 'center' }}
      onChangeText={handleChangeText}
      onBlur={() => setDraftText(null)}
    />
  )
}
