import type { z } from 'zod'
import type { Goal } from '@/domain/goals/goal'
import { zodResolver } from '@hookform/resolvers/zod'
import { omit } from 'es-toolkit/object/omit'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FrequencyField } from '@/components/agenda/frequency-field'
import { DateField, DateTimeField } from '@/components/form/date-fields'
import { FormScreen } from '@/components/form/form-screen'
import { NumberField, TextField } from '@/components/form/text-field'
import { NotificationNotice } from '@/components/permissions/notification-notice'
import { Card } from '@/components/ui/card'
import { addDaysToDate, toInstant } from '@/domain/date'
import { createGoalSchema } from '@/domain/goals/goal'
import { DEFAULT_REMINDER_MINUTE } from '@/domain/reminders/reminder'
import { useSubjectDeletionConfirmation } from '@/hooks/feed/use-subject-deletion-confirmation'
import { useDeleteGoalMutation, useSaveGoalMutation } from '@/hooks/queries/goals'
import { useTodayDate } from '@/hooks/use-clock'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useServices } from '@/hooks/use-services'

type GoalFormValues = z.input<ReturnType<typeof createGoalSchema>>

const NEW_GOAL_VALUES: GoalFormValues = {
  title: '',
  target: '',
  progress: '0',
  unit: '',
  quickAddAmount: '1',
  dueDate: null,
  reminderAt: null,
  reminderFrequency: null,
}

function useGoalForm(goal: Goal | undefined) {
  const { t } = useTranslation('goals')
  const { clock } = useServices()
  const fieldSchemas = useFieldSchemas()
  const schema = createGoalSchema(fieldSchemas).refine(
    ({ reminderAt, reminderFrequency }) =>
      reminderAt === null || reminderFrequency !== null || reminderAt === goal?.reminderAt || reminderAt > clock.getNow(),
    { path: ['reminderAt'], message: t('form.pastReminder') },
  )
  const storedValues = goal && {
    ...omit(goal, ['id']),
    target: fieldSchemas.formatNumberInput(goal.target),
    progress: fieldSchemas.formatNumberInput(goal.progress),
    quickAddAmount: fieldSchemas.formatNumberInput(goal.quickAddAmount),
  }
  return useForm({ resolver: zodResolver(schema), defaultValues: storedValues ?? NEW_GOAL_VALUES })
}

export function GoalForm({ goal }: { goal?: Goal }) {
  const { t } = useTranslation('goals')
  const { generateId } = useServices()
  const confirmDelete = useSubjectDeletionConfirmation(goal?.id)
  const todayDate = useTodayDate()
  const saveGoalMutation = useSaveGoalMutation()
  const deleteGoalMutation = useDeleteGoalMutation()
  const form = useGoalForm(goal)
  const { control } = form
  const hasReminder = useWatch({ control, name: 'reminderAt' }) !== null

  async function requestDeletion({ id, title }: Goal) {
    if (await confirmDelete(title))
      deleteGoalMutation.mutate(id)
  }

  return (
    <FormScreen
      title={t(goal ? 'edit' : 'new')}
      form={form}
      onSubmit={values => saveGoalMutation.mutateAsync({ ...values, id: goal?.id ?? generateId() })}
      onDelete={goal && (() => requestDeletion(goal))}
    >
      <Card>
        <TextField control={control} name="title" label={t('form.title')} placeholder={t('form.titleExample')} />
        <TextField
          control={control}
          name="unit"
          label={t('form.unit')}
          placeholder={t('form.unitExample')}
          autoCapitalize="none"
        />
        <NumberField control={control} name="target" label={t('form.target')} />
        <NumberField control={control} name="progress" label={t('form.progress')} />
        <NumberField control={control} name="quickAddAmount" label={t('form.quickAddAmount')} />
      </Card>
      <Card>
        <DateField control={control} name="dueDate" label={t('form.dueDate')} initialValue={addDaysToDate(todayDate, 30)} />
        <DateTimeField
          control={control}
          name="reminderAt"
          label={t('form.reminder')}
          initialValue={toInstant(addDaysToDate(todayDate, 1), DEFAULT_REMINDER_MINUTE)}
        />
        {hasReminder && <FrequencyField control={control} name="reminderFrequency" />}
        {hasReminder && <NotificationNotice />}
      </Card>
    </FormScreen>
  )
}
