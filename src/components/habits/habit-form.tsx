import type { Control } from 'react-hook-form'
import type { StoredHabit } from '@/domain/habits/habit'
import type { HabitFormOutput, HabitFormValues } from '@/domain/habits/habit-form'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SegmentedField, SelectField, WeekdaysField } from '@/components/form/choice-fields'
import { DateField, TimeField } from '@/components/form/date-fields'
import { FormScreen } from '@/components/form/form-screen'
import { MoreOptions } from '@/components/form/more-options'
import { SwatchField } from '@/components/form/swatch-field'
import { NumberField, TextField } from '@/components/form/text-field'
import { NotificationNotice } from '@/components/permissions/notification-notice'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { isStudiesItem } from '@/domain/dashboard/layout'
import { HABIT_KINDS, HABIT_PERIODS, LINKED_ACTIVITIES } from '@/domain/habits/habit'
import { applyHabitEdit } from '@/domain/habits/habit-edit'
import { createHabitSchema, hasUnit, toHabitFormValues } from '@/domain/habits/habit-form'
import { listOtherNames } from '@/domain/names'
import { DEFAULT_REMINDER_MINUTE } from '@/domain/reminders/reminder'
import { useHabitListQuery, useSaveHabitMutation } from '@/hooks/queries/habits'
import { useTodayDate } from '@/hooks/use-clock'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useSetting } from '@/hooks/use-settings'
import { HabitIconField } from './habit-icon-field'

interface CardProps {
  control: Control<HabitFormValues, unknown, HabitFormOutput>
}

/** Between the initial times of consecutive reminders. */
const REMINDER_INTERVAL_MIN = 3 * 60

function TargetCard({ control, isNew }: CardProps & { isNew?: boolean }) {
  const { t } = useTranslation('habits')
  const [kind, period, unit] = useWatch({ control, name: ['kind', 'period', 'unit'] })
  const isAmount = hasUnit({ kind, unit })
  const targetLabel = isAmount ? t(`form.targetAmounts.${period}`, { unitName: unit.trim() }) : t(`form.targetCounts.${period}`)

  return (
    <Card>
      <SegmentedField
        control={control}
        name="period"
        label={t('form.period')}
        options={HABIT_PERIODS.map(value => ({ value, label: t(`periods.${value}`) }))}
      />
      <NumberField control={control} name="targetCount" label={targetLabel} isInteger={!isAmount} />
      {!isNew && <Text variant="small" color="textSecondary">{t('form.ruleChangeHint')}</Text>}
    </Card>
  )
}

function LoggingCard({ control }: CardProps) {
  const { t } = useTranslation('habits')
  const isStudiesHidden = useSetting('isStudiesHidden')
  const [kind, period, unit, linkedActivity] = useWatch({ control, name: ['kind', 'period', 'unit', 'linkedActivity'] })
  const activities = LINKED_ACTIVITIES
    .filter(activity => activity === linkedActivity || !(isStudiesHidden && isStudiesItem(activity)))

  return (
    <Card>
      <TextField control={control} name="unit" label={t('form.unit')} placeholder={t('form.unitExample')} autoCapitalize="none" />
      {hasUnit({ kind, unit }) && <NumberField control={control} name="step" label={t('form.step')} />}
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

/** Shows the reminders that are set, and one unused field. */
function RemindersCard({ control }: CardProps) {
  const { t } = useTranslation('habits')
  const reminderMinutes = useWatch({ control, name: 'reminderMinutes' })

  return (
    <Card>
      {reminderMinutes.map((minute, index) => (minute !== null || index === reminderMinutes.indexOf(null)) && (
        <TimeField
          key={index}
          control={control}
          name={`reminderMinutes.${index}`}
          label={index === 0 ? t('form.reminder') : t('form.numberedReminder', { position: index + 1 })}
          initialValue={DEFAULT_REMINDER_MINUTE + index * REMINDER_INTERVAL_MIN}
        />
      ))}
      {reminderMinutes.some(minute => minute !== null) && <NotificationNotice />}
    </Card>
  )
}

function useHabitForm(habit: StoredHabit) {
  const fieldSchemas = useFieldSchemas()
  const { data: habits = [] } = useHabitListQuery({ isArchived: false })
  const otherNames = listOtherNames(habits, habit.name)
  return useForm<HabitFormValues, unknown, HabitFormOutput>({
    resolver: (values, context, options) =>
      zodResolver(createHabitSchema(fieldSchemas, otherNames, hasUnit(values)))(values, context, options),
    defaultValues: toHabitFormValues(habit, fieldSchemas),
  })
}

export function HabitForm({ habit, isNew }: { habit: StoredHabit, isNew?: boolean }) {
  const { t } = useTranslation('habits')
  const todayDate = useTodayDate()
  const saveHabitMutation = useSaveHabitMutation()
  const form = useHabitForm(habit)
  const { control } = form
  const kind = useWatch({ control, name: 'kind' })

  return (
    <FormScreen
      title={t(isNew ? 'new' : 'edit')}
      form={form}
      onSubmit={values => saveHabitMutation.mutateAsync(applyHabitEdit(habit, values, todayDate))}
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
      </Card>
      {kind === 'habit' && <TargetCard control={control} isNew={isNew} />}
      <MoreOptions isInitiallyOpen={!isNew}>
        {kind === 'habit' && <LoggingCard control={control} />}
        <RemindersCard control={control} />
        <Card>
          <SwatchField control={control} name="color" label={t('form.color')} />
          <HabitIconField control={control} name="icon" label={t('form.icon')} />
          <DateField control={control} name="startDate" label={t('form.startDate')} maxDate={todayDate} />
        </Card>
      </MoreOptions>
    </FormScreen>
  )
}
