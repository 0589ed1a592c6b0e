import type { ScreenProps } from '@/config/routes'
import type { LocalDate } from '@/domain/date'
import type { Task } from '@/domain/tasks/task'
import { zodResolver } from '@hookform/resolvers/zod'
import { FormProvider, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ReminderLeadField } from '@/components/agenda/reminder-lead-field'
import { RepeatFields } from '@/components/agenda/repeat-fields'
import { DateField, TimeField } from '@/components/form/date-fields'
import { FormScreen } from '@/components/form/form-screen'
import { TextField } from '@/components/form/text-field'
import { Card } from '@/components/ui/card'
import { CheckRow } from '@/components/ui/check-row'
import { QueryScreen } from '@/components/ui/query-state'
import { DEFAULT_REMINDER_MINUTE } from '@/domain/reminders/reminder'
import { applyTaskEdit, createTaskSchema, getTaskValues } from '@/domain/tasks/task-form'
import { useDeleteTaskMutation, useSetTaskDoneMutation, useTaskQuery, useUpdateTaskMutation } from '@/hooks/queries/tasks'
import { useTodayDate } from '@/hooks/use-clock'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useFieldSchemas } from '@/hooks/use-field-schemas'

/** A check is stored at once, as it is in a list. */
function DoneCard({ task }: { task: Task }) {
  const { t } = useTranslation('tasks')
  const setTaskDoneMutation = useSetTaskDoneMutation()
  return (
    <Card isList>
      <CheckRow
        title={t('form.isDone')}
        isChecked={task.doneAt !== null}
        isSelection
        onChange={isDone => setTaskDoneMutation.mutate({ taskId: task.id, date: task.dueDate, isDone })}
      />
    </Card>
  )
}

function TaskForm({ task, date }: { task: Task, date: LocalDate | null }) {
  const { t } = useTranslation('tasks')
  const { confirmDelete } = useConfirmations()
  const todayDate = useTodayDate()
  const updateTaskMutation = useUpdateTaskMutation()
  const deleteTaskMutation = useDeleteTaskMutation()
  const form = useForm({ resolver: zodResolver(createTaskSchema(useFieldSchemas())), defaultValues: getTaskValues(task, date) })
  const { control } = form
  const [dueDate, dueMinute] = useWatch({ control, name: ['dueDate', 'dueMinute'] })

  async function requestDeletion() {
    if (await confirmDelete(task.title, task.frequency === null ? undefined : t('deleteSeriesMessage')))
      deleteTaskMutation.mutate(task.id)
  }

  return (
    <FormScreen
      title={t('task')}
      form={form}
      onSubmit={values => updateTaskMutation.mutateAsync(applyTaskEdit(task, date, values))}
      onDelete={requestDeletion}
    >
      <Card>
        <TextField control={control} name="title" label={t('form.title')} />
        <DateField control={control} name="dueDate" label={t('form.date')} initialValue={todayDate} />
        {dueDate !== null && (
          <TimeField control={control} name="dueMinute" label={t('form.time')} initialValue={DEFAULT_REMINDER_MINUTE} />
        )}
      </Card>
      {dueDate !== null && (
        <Card>
          <FormProvider {...form}><RepeatFields startDate={dueDate} /></FormProvider>
          <ReminderLeadField control={control} name="reminderLeadMin" isAllDay={dueMinute === null} />
        </Card>
      )}
      {task.frequency === null && <DoneCard task={task} />}
    </FormScreen>
  )
}

export function TaskEditorScreen({ route: { params } }: ScreenProps<'TaskEditor'>) {
  const { t } = useTranslation('tasks')
  const query = useTaskQuery(params.taskId)
  return <QueryScreen title={t('task')} query={query}>{task => <TaskForm task={task} date={params.date} />}</QueryScreen>
}
