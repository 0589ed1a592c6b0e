import type { Control } from 'react-hook-form'
import type { z } from 'zod'
import type { StoredHabit } from '@/domain/habits/habit'
import type { HabitFormValues } from '@/domain/habits/habit-form'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SegmentedField, SelectField, WeekdaysField } from '@/components/form/choice-fields'
import { DateField, TimeField } from '@/components/form/date-fields'
import { FormScreen } from '@/components/form/form-screen'
import { SwatchField } from '@/components/form/swatch-field'
import { NumberField, TextField } from '@/components/form/text-field'
import { NotificationNotice } from '@/components/permissions/notification-notice'
import { Card } from '@/components/ui/card'
import { isStudiesItem } from '@/domain/dashboard/layout'
import { HABIT_KINDS, HABIT_PERIODS, LINKED_ACTIVITIES } from '@/domain/habits/habit'
import { createHabitSchema, toHabitFormValues } from '@/domain/habits/habit-form'
import { DEFAULT_REMINDER_MINUTE } from '@/domain/reminders/reminder'
import { useSaveHabitMutation } from '@/hooks/queries/habits'
import { useTodayDate } from '@/hooks/use-clock'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useSetting } from '@/hooks/use-settings'

type HabitFormControl = Control<HabitFormValues, unknown, z.output<ReturnType<typeof createHabitSchema>>>

function ScheduleCard({ control }: { control: HabitFormControl }) {
  const { t } = useTranslation('habits')
  const isStudiesHidden = useSetting('isStudiesHidden')
  const [period, linkedActivity] = useWatch({ control, name: ['period', 'linkedActivity'] })
  const activities = LINKED_ACTIVITIES
    .filter(activity => activity === linkedActivity || !(isStudiesHidden && isStudiesItem(activity)))

  return (
    <Card>
      <SegmentedField
        control={control}
        name="period"
        label={t('form.period')}
        options={HABIT_PERIODS.map(value => ({ value, label: t(`periods.${value}`) }))}
      />
      <NumberField control={control} name="targetCount" label={t(`form.targetCounts.${period}`)} isInteger />
      {period === 'daily' && <WeekdaysField control={control} name="weekdays" label={t('form.weekdays')} />}
      <SelectField
        control={control}
        name="linkedActivity"
        label={t('form.linkedActivity')}
        options={[null, ...activities].map(value => ({ value, label: t(`linkedActivities.${value ?? 'none'}`) }))}
      />
    </Card>
  )
}

export function HabitForm({ habit, isNew }: { habit: StoredHabit, isNew?: boolean }) {
  const { t } = useTranslation('habits')
  const todayDate = useTodayDate()
  const saveHabitMutation = useSaveHabitMutation()
  const form = useForm({ resolver: zodResolver(createHabitSchema(useFieldSchemas())), defaultValues: toHabitFormValues(habit) })
  const { control } = form
  const [kind, reminderMinute] = useWatch({ control, name: ['kind', 'reminderMinute'] })

  return (
    <FormScreen
      title={t(isNew ? 'new' : 'edit')}
      form={form}
      onSubmit={values => saveHabitMutation.mutateAsync({ ...habit, ...values })}
    >
      <Card>
        {/* Changing the kind later would turn completions into relapses. */}
        {isNew && (
          <SegmentedField
            control={control}
            name="kind"
            label={t('form.kind')}
            options={HABIT_KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
          />
        )}
        <TextField control={control} name="name" label={t('form.name')} placeholder={t(`form.nameExamples.${kind}`)} />
        <SwatchField control={control} name="color" label={t('form.color')} />
      </Card>
      {kind === 'habit' && <ScheduleCard control={control} />}
      <Card>
        <DateField control={control} name="startDate" label={t('form.startDate')} maxDate={todayDate} />
        <TimeField control={control} name="reminderMinute" label={t('form.reminder')} initialValue={DEFAULT_REMINDER_MINUTE} />
        {reminderMinute !== null && <NotificationNotice />}
      </Card>
    </FormScreen>
  )
}
