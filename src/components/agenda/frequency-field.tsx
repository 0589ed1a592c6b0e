import type { FieldValues } from 'react-hook-form'
import type { FieldProps } from '@/components/form/field'
import { useTranslation } from 'react-i18next'
import { SelectField } from '@/components/form/choice-fields'
import { FREQUENCIES } from '@/domain/recurrence'

/** The field's value is a `Frequency`, or null for no repeat. */
export function FrequencyField<Values extends FieldValues, Output>(props: Omit<FieldProps<Values, Output>, 'label'>) {
  const { t } = useTranslation('agenda')
  const options = [null, ...FREQUENCIES].map(value => ({ value, label: t(`frequencies.${value ?? 'never'}`) }))
  return <SelectField {...props} label={t('form.frequency')} options={options} />
}
