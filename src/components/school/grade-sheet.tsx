import type { GradeOverview } from '@/domain/school/grades'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { FormSheet } from '@/components/form/form-sheet'
import { NumberField, TextField } from '@/components/form/text-field'
import { MAX_NAME_LENGTH } from '@/config/limits'
import { MAX_GRADE_VALUE, WEIGHT_RULE } from '@/domain/school/grades'
import { createSubjectIdSchema } from '@/domain/school/school'
import { useDeleteGradeMutation, useSaveGradeMutation } from '@/hooks/queries/school'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useServices } from '@/hooks/use-services'
import { i18n } from '@/lib/i18n'
import { SubjectField } from './subject-field'

interface GradeSheetProps {
  grade?: GradeOverview
  /** The subject of a new grade. */
  defaultSubjectId: string | null
  onClose: () => void
}

export function GradeSheet({ grade, defaultSubjectId, onClose }: GradeSheetProps) {
  const { t } = useTranslation('school')
  const { generateId } = useServices()
  const { confirmDelete } = useConfirmations()
  const { optionalText, requiredNumber, formatNumberInput } = useFieldSchemas()
  const saveGradeMutation = useSaveGradeMutation()
  const deleteGradeMutation = useDeleteGradeMutation()
  const { subjectId, title, value, weight } = grade ?? { subjectId: defaultSubjectId, title: '', value: null, weight: 1 }
  const schema = z.object({
    subjectId: createSubjectIdSchema(i18n.t),
    title: optionalText(MAX_NAME_LENGTH),
    value: requiredNumber({ min: 0, max: MAX_GRADE_VALUE }),
    weight: requiredNumber(WEIGHT_RULE),
  })
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { subjectId, title, value: formatNumberInput(value), weight: formatNumberInput(weight) },
  })

  async function requestDeletion(gradeId: string) {
    if (await confirmDelete(title || formatNumberInput(value)))
      deleteGradeMutation.mutate(gradeId, { onSuccess: onClose })
  }

  return (
    <FormSheet
      title={t(grade ? 'grade.edit' : 'grade.new')}
      form={form}
      onSubmit={values => saveGradeMutation.mutateAsync({ ...values, id: grade?.id ?? generateId() })}
      onDelete={grade && (() => requestDeletion(grade.id))}
      onClose={onClose}
    >
      <SubjectField control={form.control} name="subjectId" />
      <NumberField control={form.control} name="value" label={t('grade.value')} />
      <NumberField control={form.control} name="weight" label={t('grade.weight')} />
      <TextField control={form.control} name="title" label={t('grade.title')} placeholder={t('exam.titleExample')} />
    </FormSheet>
  )
}
