import type { Control } from 'react-hook-form'
import type { Goal, GoalSource } from '@/domain/goals/goal'
import type { GoalFormValues } from '@/domain/goals/goal-form'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FrequencyField } from '@/components/agenda/frequency-field'
import { SelectField } from '@/components/form/choice-fields'
import { DateField, DateTimeField } from '@/components/form/date-fields'
import { FormScreen } from '@/components/form/form-screen'
import { MoreOptions } from '@/components/form/more-options'
import { NumberField, TextField } from '@/components/form/text-field'
import { NotificationNotice } from '@/components/permissions/notification-notice'
import { Card } from '@/components/ui/card'
import { addDaysToDate, toInstant } from '@/domain/date'
import { GOAL_SOURCES } from '@/domain/goals/goal'
import { createGoalSchema, toGoalFormValues } from '@/domain/goals/goal-form'
import { DEFAULT_REMINDER_MINUTE } from '@/domain/reminders/reminder'
import { convertFromKg } from '@/domain/units'
import { useSubjectDeletionConfirmation } from '@/hooks/feed/use-subject-deletion-confirmation'
import { useDeleteGoalMutation, useSaveGoalMutation } from '@/hooks/queries/goals'
import { useLatestMeasurementQuery } from '@/hooks/queries/measurements'
import { useTodayDate } from '@/hooks/use-clock'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useServices } from '@/hooks/use-services'
import { useSetting } from '@/hooks/use-settings'

interface CardProps {
  control: Control<GoalFormValues, unknown, Omit<Goal, 'id'>>
  goal?: Goal
}

/** The unit of each source, and the latest body weight in its unit. A goal keeps its unit when the settings change. */
function useSourceValues(goal: Goal | undefined) {
  const { t } = useTranslation('goals')
  const { data: measurement } = useLatestMeasurementQuery('weight')
  const unitBySource: Record<GoalSource, string> = {
    weight: useSetting('weightUnit'),
    workouts: t('workoutUnit'),
    cardio: useSetting('distanceUnit'),
    study: t('hourUnit'),
    ...goal?.source && { [goal.source]: goal.unit },
  }
  const latestWeight = measurement ? convertFromKg(measurement.value, unitBySource.weight === 'lb' ? 'lb' : 'kg') : null
  return { unitBySource, latestWeight }
}

function useGoalForm(goal: Goal | undefined) {
  const { t } = useTranslation('goals')
  const { clock } = useServices()
  const fieldSchemas = useFieldSchemas()
  const schema = createGoalSchema(fieldSchemas, useSourceValues(goal).latestWeight).refine(
    ({ reminderAt, reminderFrequency }) =>
      reminderAt === null || reminderFrequency !== null || reminderAt === goal?.reminderAt || reminderAt > clock.getNow(),
    { path: ['reminderAt'], message: t('form.pastReminder') },
  )
  return useForm({ resolver: zodResolver(schema), defaultValues: toGoalFormValues(goal, useTodayDate(), fieldSchemas) })
}

function ManualFields({ control }: CardProps) {
  const { t } = useTranslation('goals')
  return (
    <>
      <TextField control={control} name="unit" label={t('form.unit')} placeholder={t('form.unitExample')} autoCapitalize="none" />
      <NumberField control={control} name="startValue" label={t('form.startValue')} placeholder="0" />
      <NumberField control={control} name="target" label={t('form.target')} />
    </>
  )
}

function SourceFields({ control, goal, source }: CardProps & { source: GoalSource }) {
  const { t } = useTranslation('goals')
  const { formatNumberInput } = useFieldSchemas()
  const { unitBySource, latestWeight } = useSourceValues(goal)
  return (
    <>
      <NumberField
        control={control}
        name="startValue"
        label={`${t('form.startValue')} (${unitBySource[source]})`}
        placeholder={formatNumberInput(source === 'weight' ? latestWeight : 0)}
      />
      <NumberField control={control} name="target" label={`${t('form.target')} (${unitBySource[source]})`} />
      <DateField control={control} name="sourceStartDate" label={t('form.sourceStartDate')} maxDate={useTodayDate()} />
    </>
  )
}

function ScheduleCard({ control }: CardProps) {
  const { t } = useTranslation('goals')
  const todayDate = useTodayDate()
  const hasReminder = useWatch({ control, name: 'reminderAt' }) !== null
  return (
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
  )
}

export function GoalForm({ goal }: { goal?: Goal }) {
  const { t } = useTranslation('goals')
  const { generateId } = useServices()
  const confirmDelete = useSubjectDeletionConfirmation(goal?.id)
  const isStudiesHidden = useSetting('isStudiesHidden')
  const saveGoalMutation = useSaveGoalMutation()
  const deleteGoalMutation = useDeleteGoalMutation()
  const { unitBySource } = useSourceValues(goal)
  const form = useGoalForm(goal)
  const { control } = form
  const [source, startValue] = useWatch({ control, name: ['source', 'startValue'] })
  const sources = GOAL_SOURCES.filter(value => value === source || !(isStudiesHidden && value === 'study'))

  function saveGoal(values: Omit<Goal, 'id'>) {
    const unit = values.source === null ? values.unit : unitBySource[values.source]
    return saveGoalMutation.mutateAsync({ ...values, unit, id: goal?.id ?? generateId() })
  }

  async function requestDeletion({ id, title }: Goal) {
    if (await confirmDelete(title))
      deleteGoalMutation.mutate(id)
  }

  return (
    <FormScreen title={t(goal ? 'edit' : 'new')} form={form} onSubmit={saveGoal} onDelete={goal && (() => requestDeletion(goal))}>
      <Card>
        <TextField control={control} name="title" label={t('form.title')} placeholder={t('form.titleExample')} />
        <SelectField
          control={control}
          name="source"
          label={t('form.source')}
          options={[null, ...sources].map(value => ({ value, label: t(`sources.${value ?? 'none'}`) }))}
        />
        {source === null ? <ManualFields control={control} /> : <SourceFields control={control} goal={goal} source={source} />}
      </Card>
      <ScheduleCard control={control} />
      {source === null && (
        <MoreOptions isInitiallyOpen={goal !== undefined}>
          <Card>
            <NumberField control={control} name="progress" label={t('form.progress')} placeholder={startValue || '0'} />
            <NumberField control={control} name="quickAddAmount" label={t('form.quickAddAmount')} />
          </Card>
        </MoreOptions>
      )}
    </FormScreen>
  )
}
