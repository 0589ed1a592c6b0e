import type { NumberRule } from '@/domain/field-schemas'
import { useState } from 'react'
import { useFieldSchemas } from '@/hooks/use-field-schemas'

interface SetFieldOptions {
  value: number | null
  rule: NumberRule
  /** A done set cannot lose a required value. */
  isRequired: boolean
  onSave: (value: number | null) => void
}

/** A number input that saves every valid keystroke. Invalid text stays in the field, with a message, and is not saved. */
export function useSetField({ value, rule, isRequired, onSave }: SetFieldOptions) {
  const { optionalNumber, requiredNumber, formatNumberInput } = useFieldSchemas()
  const [draft, setDraft] = useState<{ text: string, value?: number | null } | null>(null)
  const [isFocused, setIsFocused] = useState(false)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)
  const text = draft?.text ?? formatNumberInput(value)

  // Once the typed value is stored, the field follows the stored value again, which prefilling can also change.
  if (!isFocused && draft?.value === value)
    setDraft(null)

  function validateText(nextText: string, isValueRequired: boolean) {
    const result = (isValueRequired ? requiredNumber(rule) : optionalNumber(rule)).safeParse(nextText)
    setErrorMessage(result.error?.issues[0]?.message ?? null)
    return result
  }

  function handleChangeText(nextText: string) {
    const result = validateText(nextText, isRequired)
    setDraft({ text: nextText, value: result.data })
    if (result.success)
      onSave(result.data)
  }

  return {
    errorMessage,
    inputProps: {
      value: text,
      isInvalid: errorMessage !== null,
      onChangeText: handleChangeText,
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
    },
    validateField: (isValueRequired: boolean) => validateText(text, isValueRequired).success,
  }
}
