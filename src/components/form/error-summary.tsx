import type { Control, FieldValues } from 'react-hook-form'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Text } from '@/components/ui/text'

/** For the footer of a form screen, because the invalid field can be scrolled out of view. */
export function ErrorSummary<Values extends FieldValues, Output>({ control }: { control: Control<Values, unknown, Output> }) {
  const { t } = useTranslation()
  const { errors } = useFormState({ control })
  if (Object.keys(errors).length === 0)
    return null
  return <Text aria-live="polite" variant="small" color="danger" isCentered>{t('validation.summary')}</Text>
}
