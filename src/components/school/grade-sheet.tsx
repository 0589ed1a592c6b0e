import type { Grade } from '@/domain/school/grades'
import type { Term } from '@/domain/school/term'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { FormSheet } from '@/components/form/form-sheet'
import { NumberField, TextField } from '@/components/form/text-field'
import { MAX_NAME_LENGTH } from '@/config/limits'
import { WEIGHT_RULE } from '@/domain/school/grades'
import { createSubjectIdSchema } from '@/domain/school/school'
import { useDeleteGradeMutation, useSaveGradeMutation } from '@/hooks/queries/school'
import { useGradeFormatters } from '@/hooks/school/use-grade-formatters'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useServices } from '@/hooks/use-services'
import { i18n } from '@/lib/i18n'
import { GradeValueField } from './grade-value-field'
import { SubjectField } from './subject-field'

interface GradeSheetProps {
  term: Term
  /** Without an `id`, the initial values of a new grade. */
  grade: Partial<Grade>
  onClose: () => void
}

export function GradeSheet({ term: { id: termId, scale }, grade, onClose }: GradeSheetProps) {
  const { id, examId = null, subjectId = null, title = '', value = null, weight = 1 } = grade
  const { t } = useTranslation('school')
  const { generateId } = useServices()
  const { confirmDelete } = useConfirmations()
  const { formatGrade } = useGradeFormatters()
  const { optionalText, requiredNumber, formatNumberInput } = useFieldSchemas()
  const saveGradeMutation = useSaveGradeMutation()
  const deleteGradeMutation = useDeleteGradeMutation()
  const schema = z.object({
    subjectId: createSubjectIdSchema(i18n.t),
    title: optionalText(MAX_NAME_LENGTH),
    value: requiredNumber(scale),
    weight: requiredNumber(WEIGHT_RULE),
  })
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { subjectId, title, value: formatNumberInput(value), weight: formatNumberInput(weight) },
  })
  const valueLabel = scale.kind === 'letters' ? t('grade.label') : t('grade.value', { min: scale.min, max: scale.max })

  async function requestDeletion(gradeId: string) {
    if (await confirmDelete(title || formatGrade(value!, scale)))
      deleteGradeMutation.mutate(gradeId, { onSuccess: onClose })
  }

  return (
    <FormSheet
      title={t(id ? 'grade.edit' : 'grade.new')}
      form={form}
      onSubmit={values => saveGradeMutation.mutateAsync({ ...values, examId, id: id ?? generateId() })}
      onDelete={id ? () => requestDeletion(id) : undefined}
      onClose={onClose}
    >
      {examId === null && <SubjectField control={form.control} name="subjectId" termId={termId} />}
      <GradeValueField control={form.control} name="value" label={valueLabel} scale={scale} storedValue={value} />
      <NumberField control={form.control} name="weight" label={t('grade.weight')} />
      <TextField control={form.control} name="title" label={t('grade.title')} placeholder={t('exam.titleExample')} />
    </FormSheet>
  )
}
