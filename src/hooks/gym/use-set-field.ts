import type { NumberRule } from '@/domain/field-schemas'
import type { WeightUnit } from '@/domain/units'
import { useState } from 'react'
import { convertFromKg, convertToKg } from '@/domain/units'
import { useFieldSchemas } from '@/hooks/use-field-schemas'

interface SetFieldOptions {
  storedValue: number | null
  /** The unit in which a stored weight is shown and typed. */
  weightUnit?: WeightUnit
  rule: NumberRule
  /** A done set cannot lose a required value. */
  isRequired: boolean
  onFocus?: () => void
  onSave: (storedValue: number | null) => void
}

interface Draft {
  text: string
  /** undefined while `text` is invalid. */
  value?: number | null
  /** The stored value before the first keystroke. */
  initialStoredValue: number | null
}

/**
 * A number input that saves every keystroke. Invalid text stays in the field, with a message, and the stored value returns
 * to what it was, so that typing 8250 does not leave 825.
 */
export function useSetField({ storedValue, weightUnit, rule, isRequired, onFocus, onSave }: SetFieldOptions) {
  const { optionalNumber, requiredNumber, formatNumberInput } = useFieldSchemas()
  const value = storedValue && weightUnit ? convertFromKg(storedValue, weightUnit) : storedValue
  const [draft, setDraft] = useState<Draft | null>(null)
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
    const { success: isValid, data: nextValue } = validateText(nextText, isRequired)
    const initialStoredValue = draft ? draft.initialStoredValue : storedValue
    setDraft({ text: nextText, value: nextValue, initialStoredValue })
    if (isValid)
      onSave(nextValue && weightUnit ? convertToKg(nextValue, weightUnit) : nextValue)
    else
      onSave(initialStoredValue)
  }

  function handleFocus() {
    setIsFocused(true)
    onFocus?.()
  }

  return {
    errorMessage,
    inputProps: {
      value: text,
      isInvalid: errorMessage !== null,
      onChangeText: handleChangeText,
      onFocus: handleFocus,
      onBlur: () => setIsFocused(false),
    },
    validateField: (isValueRequired: boolean) => validateText(text, isValueRequired).success,
  }
}
