import type { ScreenProps } from '@/config/routes'
import type { Assignment } from '@/domain/school/school'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { ReminderLeadField } from '@/components/agenda/reminder-lead-field'
import { SwitchField } from '@/components/form/choice-fields'
import { DateTimeField } from '@/components/form/date-fields'
import { FormScreen } from '@/components/form/form-screen'
import { TextField } from '@/components/form/text-field'
import { SubjectField } from '@/components/school/subject-field'
import { Card } from '@/components/ui/card'
import { QueryScreen } from '@/components/ui/query-state'
import { addDaysToDate, toInstant } from '@/domain/date'
import { createSubjectIdSchema } from '@/domain/school/school'
import { useAssignmentQuery, useDeleteAssignmentMutation, useSaveAssignmentMutation } from '@/hooks/queries/school'
import { useTodayDate } from '@/hooks/use-clock'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useServices } from '@/hooks/use-services'
import { i18n } from '@/lib/i18n'

function AssignmentForm({ assignment }: { assignment?: Assignment }) {
  const { t } = useTranslation('school')
  const { generateId } = useServices()
  const { confirmDelete } = useConfirmations()
  const { requiredText } = useFieldSchemas()
  const dueAt = toInstant(addDaysToDate(useTodayDate(), 1), 18 * 60)
  const saveAssignmentMutation = useSaveAssignmentMutation()
  const deleteAssignmentMutation = useDeleteAssignmentMutation()
  const schema = z.object({
    title: requiredText(),
    subjectId: createSubjectIdSchema(i18n.t),
    dueAt: z.number(),
    isDone: z.boolean(),
    reminderLeadMin: z.number().nullable(),
  })
  const newValues: z.input<typeof schema> = { title: '', subjectId: null, dueAt, isDone: false, reminderLeadMin: null }
  const form = useForm({ resolver: zodResolver(schema), defaultValues: assignment ?? newValues })

  async function requestDeletion({ id, title }: Assignment) {
    if (await confirmDelete(title))
      deleteAssignmentMutation.mutate(id)
  }

  return (
    <FormScreen
      title={t(assignment ? 'assignment.label' : 'assignment.new')}
      form={form}
      onSubmit={values => saveAssignmentMutation.mutateAsync({ ...values, id: assignment?.id ?? generateId() })}
      onDelete={assignment && (() => requestDeletion(assignment))}
    >
      <Card>
        <TextField control={form.control} name="title" label={t('itemTitle')} placeholder={t('assignment.titleExample')} />
        <SubjectField control={form.control} name="subjectId" />
      </Card>
      <Card>
        <DateTimeField control={form.control} name="dueAt" label={t('assignment.due')} />
        <ReminderLeadField control={form.control} name="reminderLeadMin" />
        {assignment && <SwitchField control={form.control} name="isDone" label={t('assignment.done')} />}
      </Card>
    </FormScreen>
  )
}

function ExistingAssignmentForm({ assignmentId }: { assignmentId: string }) {
  const { t } = useTranslation('school')
  const query = useAssignmentQuery(assignmentId)
  return (
    <QueryScreen title={t('assignment.label')} query={query}>
      {assignment => <AssignmentForm assignment={assignment} />}
    </QueryScreen>
  )
}

export function AssignmentEditorScreen({ route }: ScreenProps<'AssignmentEditor'>) {
  return route.params ? <ExistingAssignmentForm assignmentId={route.params.assignmentId} /> : <AssignmentForm />
}
