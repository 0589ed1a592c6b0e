import type { FieldValues } from 'react-hook-form'
import type { FieldProps } from '@/components/form/field'
import type { GradeScale } from '@/domain/school/grade-scale'
import { union } from 'es-toolkit/array/union'
import { useTranslation } from 'react-i18next'
import { SelectField } from '@/components/form/choice-fields'
import { NumberField } from '@/components/form/text-field'
import { LETTER_GRADES } from '@/domain/school/grade-scale'
import { useGradeFormatters } from '@/hooks/school/use-grade-formatters'
import { useFieldSchemas } from '@/hooks/use-field-schemas'

interface GradeValueFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  scale: GradeScale
  /** Stays selectable when a conversion has put it between two letters. */
  storedValue: number | null
}

/** Holds the text of a number, also when that is picked as a letter. */
export function GradeValueField<Values extends FieldValues, Output>(
  { scale, storedValue, ...fieldProps }: GradeValueFieldProps<Values, Output>,
) {
  const { t } = useTranslation()
  const { formatGrade } = useGradeFormatters()
  const { formatNumberInput } = useFieldSchemas()

  if (scale.kind !== 'letters')
    return <NumberField {...fieldProps} />
  const options = union(LETTER_GRADES.map(grade => grade.value), storedValue === null ? [] : [storedValue])
    .sort((first, second) => second - first)
    .map(value => ({ value: formatNumberInput(value), label: formatGrade(value, scale) }))
  return <SelectField {...fieldProps} options={[...options, { value: '', label: t('notSet') }]} />
}
