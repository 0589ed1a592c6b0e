import type { Exam } from '@/domain/school/school'
import { zodResolver } from '@hookform/resolvers/zod'
import { minutesInDay } from 'date-fns/constants'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { ReminderLeadField } from '@/components/agenda/reminder-lead-field'
import { DateTimeField } from '@/components/form/date-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { TextField } from '@/components/form/text-field'
import { addDaysToDate, toInstant } from '@/domain/date'
import { createSubjectIdSchema } from '@/domain/school/school'
import { useDeleteExamMutation, useSaveExamMutation } from '@/hooks/queries/school'
import { useTodayDate } from '@/hooks/use-clock'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useServices } from '@/hooks/use-services'
import { i18n } from '@/lib/i18n'
import { SubjectField } from './subject-field'

export function ExamSheet({ exam, onClose }: { exam?: Exam, onClose: () => void }) {
  const { t } = useTranslation('school')
  const { generateId } = useServices()
  const { confirmDelete } = useConfirmations()
  const { requiredText } = useFieldSchemas()
  const startsAt = toInstant(addDaysToDate(useTodayDate(), 7), 9 * 60)
  const saveExamMutation = useSaveExamMutation()
  const deleteExamMutation = useDeleteExamMutation()
  const schema = z.object({
    title: requiredText(),
    subjectId: createSubjectIdSchema(i18n.t),
    startsAt: z.number(),
    reminderLeadMin: z.number().nullable(),
  })
  const newValues: z.input<typeof schema> = { title: '', subjectId: null, startsAt, reminderLeadMin: minutesInDay }
  const form = useForm({ resolver: zodResolver(schema), defaultValues: exam ?? newValues })

  async function requestDeletion({ id, title }: Exam) {
    if (await confirmDelete(title, t('exam.deleteMessage')))
      deleteExamMutation.mutate(id)
  }

  return (
    <FormSheet
      title={t(exam ? 'exam.edit' : 'exam.new')}
      form={form}
      onSubmit={values => saveExamMutation.mutateAsync({ ...values, id: exam?.id ?? generateId() })}
      onDelete={exam && (() => requestDeletion(exam))}
      onClose={onClose}
    >
      <TextField control={form.control} name="title" label={t('itemTitle')} placeholder={t('exam.titleExample')} />
      <SubjectField control={form.control} name="subjectId" />
      <DateTimeField control={form.control} name="startsAt" label={t('exam.start')} />
      <ReminderLeadField control={form.control} name="reminderLeadMin" />
    </FormSheet>
  )
}
