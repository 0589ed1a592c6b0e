import type { InvalidInputs } from '@/context/invalid-inputs-context'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/lib/toast'

/** `invalidInputs` goes to `WorkoutLog`. `validateSets` focuses the first of them, and returns true when there is none. */
export function useSetValidation() {
  const { t } = useTranslation('gym')
  const [invalidInputs] = useState<InvalidInputs>(() => new Set())

  function validateSets(): boolean {
    const [invalidInput] = invalidInputs
    if (invalidInput) {
      invalidInput.current?.focus()
      showToast(t('finish.invalidSet'))
    }
    return invalidInput === undefined
  }

  return { invalidInputs, validateSets }
}
