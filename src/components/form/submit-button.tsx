import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'

export interface FormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>
  submitLabel?: string
  /** Saves the validated values. When it rejects, the error is shown and the form keeps its input. */
  onSubmit: (values: Output) => unknown
}

/** Validates and submits `form`, then calls `onSaved`. It is disabled meanwhile, so a double tap saves once. */
export function SubmitButton<Values extends FieldValues, Output>(
  { form, submitLabel, onSubmit, onSaved }: FormProps<Values, Output> & { onSaved: () => void },
) {
  const { t } = useTranslation()
  const submission = useMutation({
    mutationFn: () => form.handleSubmit(async (values) => {
      await onSubmit(values)
      onSaved()
    })(),
  })
  return (
    <Button label={submitLabel ?? t('actions.save')} isLoading={submission.isPending} onPress={submission.mutate} />
  )
}
