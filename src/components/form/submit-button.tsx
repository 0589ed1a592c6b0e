import type { Ref } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { useMutation } from '@tanstack/react-query'
import { useId, useImperativeHandle, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'

export interface FormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>
  submitLabel?: string
  /** Receives a function that submits as a press of the button does. */
  submitRef?: Ref<() => void>
  /** Runs before `onSubmit`. When it resolves with false, nothing is saved and the form stays open. */
  confirmSubmit?: (values: Output) => Promise<boolean>
  /** Saves the validated values. When it rejects, the error is shown and the form keeps its input. */
  onSubmit: (values: Output) => unknown
}

/** Validates and submits `form`, then calls `onSaved`. A double tap saves once. */
export function SubmitButton<Values extends FieldValues, Output>(
  { form, submitLabel, submitRef, confirmSubmit, onSubmit, onSaved }: FormProps<Values, Output> & { onSaved: () => void },
) {
  const { t } = useTranslation()
  // The button can be tapped again before it renders as busy, and while its screen slides away.
  const isSavedRef = useRef(false)
  const submitMutation = useMutation({
    // Mutations of one scope run in sequence.
    scope: { id: useId() },
    mutationFn: () => form.handleSubmit(async (values) => {
      if (isSavedRef.current || (confirmSubmit && !await confirmSubmit(values)))
        return
      await onSubmit(values)
      isSavedRef.current = true
      onSaved()
    })(),
  })
  useImperativeHandle(submitRef, () => submitMutation.mutate)
  return (
    <Button label={submitLabel ?? t('actions.save')} isLoading={submitMutation.isPending} onPress={submitMutation.mutate} />
  )
}
