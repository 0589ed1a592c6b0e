import type { NumberRange } from '@/domain/number'
import type { GradeScale } from '@/domain/school/grade-scale'
import type { Term } from '@/domain/school/term'
import { zodResolver } from '@hookform/resolvers/zod'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { SegmentedField, SelectField, SwitchField } from '@/components/form/choice-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { NumberField } from '@/components/form/text-field'
import { Text } from '@/components/ui/text'
import { convertGrade, createGradeScaleSchema, SCALE_CHANGE_MODES, SCALE_KINDS } from '@/domain/school/grade-scale'
import { useChangeGradeScaleMutation } from '@/hooks/queries/terms'
import { useGradeFormatters } from '@/hooks/school/use-grade-formatters'
import { useFieldSchemas } from '@/hooks/use-field-schemas'

interface GradeScaleSheetProps {
  term: Term
  /** The lowest and the highest of the term's grades and targets, or null without any. */
  storedRange: NumberRange | null
  onClose: () => void
}

/** With stored grades, the user must choose between converting them and keeping their numbers. */
export function GradeScaleSheet({ term, storedRange, onClose }: GradeScaleSheetProps) {
  const { t } = useTranslation('school')
  const { formatGrade } = useGradeFormatters()
  const fieldSchemas = useFieldSchemas()
  const changeGradeScaleMutation = useChangeGradeScaleMutation()
  const scaleSchema = createGradeScaleSchema(fieldSchemas)
  const isModeRequired = (scale: GradeScale) => storedRange !== null && !isEqual(scale, term.scale)
  const canKeepValues = ({ min, max }: GradeScale) => storedRange === null || (storedRange.min >= min && storedRange.max <= max)
  const schema = z
    .object({ scale: scaleSchema, mode: z.enum(SCALE_CHANGE_MODES).nullable() })
    .refine(({ scale, mode }) => mode !== null || !isModeRequired(scale), { path: ['mode'], message: t('scale.modeRequired') })
    .refine(({ scale, mode }) => mode !== 'keep' || canKeepValues(scale), { path: ['mode'], message: t('scale.cannotKeep') })
  const [min, max] = [term.scale.min, term.scale.max].map(fieldSchemas.formatNumberInput)
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { scale: { ...term.scale, min, max }, mode: null } })
  const { control } = form
  const scaleInput = useWatch({ control, name: 'scale' })
  const { data: nextScale } = scaleSchema.safeParse(scaleInput)

  return (
    <FormSheet
      title={t('scale.title')}
      form={form}
      onSubmit={({ scale, mode }) => changeGradeScaleMutation.mutateAsync({ term, scale, mode: mode ?? 'keep' })}
      onClose={onClose}
    >
      <SelectField
        control={control}
        name="scale.kind"
        label={t('scale.kind')}
        options={SCALE_KINDS.map(value => ({ value, label: t(`scale.kinds.${value}`) }))}
      />
      {scaleInput.kind === 'custom' && (
        <>
          <NumberField control={control} name="scale.min" label={t('scale.min')} />
          <NumberField control={control} name="scale.max" label={t('scale.max')} />
          <SwitchField control={control} name="scale.isLowerBetter" label={t('scale.isLowerBetter')} />
        </>
      )}
      {storedRange && nextScale && isModeRequired(nextScale) && (
        <>
          <SegmentedField
            control={control}
            name="mode"
            label={t('scale.mode')}
            options={SCALE_CHANGE_MODES.map(value => ({ value, label: t(`scale.modes.${value}`) }))}
          />
          <Text variant="small" color="textSecondary">
            {t('scale.example', {
              grade: formatGrade(storedRange.max, term.scale),
              convertedGrade: formatGrade(convertGrade(storedRange.max, term.scale, nextScale), nextScale),
            })}
          </Text>
        </>
      )}
    </FormSheet>
  )
}
