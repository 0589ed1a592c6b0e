import type { ExamOverview } from '@/domain/school/school'
import { zodResolver } from '@hookform/resolvers/zod'
import { minutesInDay } from 'date-fns/constants'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { ReminderLeadField } from '@/components/agenda/reminder-lead-field'
import { DateTimeField } from '@/components/form/date-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { MoreOptions } from '@/components/form/more-options'
import { NumberField, TextField } from '@/components/form/text-field'
import { MAX_NAME_LENGTH } from '@/config/limits'
import { addDaysToDate, toInstant } from '@/domain/date'
import { WEIGHT_RULE } from '@/domain/school/grades'
import { createSubjectIdSchema, EXAM_DURATION_RULE } from '@/domain/school/school'
import { useDeleteExamMutation, useSaveExamMutation } from '@/hooks/queries/school'
import { useTodayDate } from '@/hooks/use-clock'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useServices } from '@/hooks/use-services'
import { i18n } from '@/lib/i18n'
import { SubjectField } from './subject-field'

const NEW_EXAM_VALUES = { title: '', subjectId: null, reminderLeadMin: minutesInDay, room: '', durationMin: null, weight: null }

export function ExamSheet({ exam, onClose }: { exam?: ExamOverview, onClose: () => void }) {
  const { t } = useTranslation('school')
  const { generateId } = useServices()
  const { confirmDelete } = useConfirmations()
  const { requiredText, optionalText, optionalNumber, formatNumberInput } = useFieldSchemas()
  const startsAt = toInstant(addDaysToDate(useTodayDate(), 7), 9 * 60)
  const saveExamMutation = useSaveExamMutation()
  const deleteExamMutation = useDeleteExamMutation()
  const schema = z.object({
    title: requiredText(),
    subjectId: createSubjectIdSchema(i18n.t),
    startsAt: z.number(),
    reminderLeadMin: z.number().nullable(),
    room: optionalText(MAX_NAME_LENGTH),
    durationMin: optionalNumber(EXAM_DURATION_RULE),
    weight: optionalNumber(WEIGHT_RULE),
  })
  const { durationMin, weight, ...otherValues } = exam ?? { ...NEW_EXAM_VALUES, startsAt }
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...otherValues, durationMin: formatNumberInput(durationMin), weight: formatNumberInput(weight) },
  })

  async function requestDeletion({ id, title }: ExamOverview) {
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
      <SubjectField control={form.control} name="subjectId" termId={exam?.termId} />
      <DateTimeField control={form.control} name="startsAt" label={t('exam.start')} />
      <ReminderLeadField control={form.control} name="reminderLeadMin" />
      <MoreOptions isInitiallyOpen={exam !== undefined}>
        <TextField control={form.control} name="room" label={t('timetable.room')} />
        <NumberField control={form.control} name="durationMin" label={t('exam.duration')} isInteger />
        <NumberField control={form.control} name="weight" label={t('grade.weight')} />
      </MoreOptions>
    </FormSheet>
  )
}
