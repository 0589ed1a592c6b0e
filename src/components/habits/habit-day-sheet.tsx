import type { z } from 'zod'
import type { LocalDate } from '@/domain/date'
import type { StoredHabit } from '@/domain/habits/habit'
import type { HabitDays } from '@/services/habits/habit-days'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SwitchField } from '@/components/form/choice-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { NumberField, TextField } from '@/components/form/text-field'
import { Button } from '@/components/ui/button'
import { QueryFallback } from '@/components/ui/query-state'
import { Sheet } from '@/components/ui/sheet'
import { computeRemainingCount } from '@/domain/habits/day-status'
import { getLogCount, roundAmount } from '@/domain/habits/habit'
import { createHabitDaySchema } from '@/domain/habits/habit-form'
import { useHabitFormatters } from '@/hooks/habits/use-habit-formatters'
import { useHabitCalendar, useHabitMonthQuery, useSaveHabitDayMutation } from '@/hooks/queries/habits'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useFormatters } from '@/hooks/use-formatters'

export interface HabitDaySelection {
  habit: StoredHabit
  date: LocalDate
}

interface HabitDaySheetProps extends HabitDaySelection {
  onClose: () => void
}

function HabitDayForm({ habit, date, days, onClose }: HabitDaySheetProps & { days: HabitDays }) {
  const { t } = useTranslation('habits')
  const { formatRelativeDate } = useFormatters()
  const { formatCount } = useHabitFormatters()
  const fieldSchemas = useFieldSchemas()
  const calendar = useHabitCalendar()
  const saveHabitDayMutation = useSaveHabitDayMutation()
  const storedCount = getLogCount(days.habitLogs, date)
  const remainingCount = computeRemainingCount({ habit, ...days, ...calendar }, date)
  const completeCount = roundAmount(storedCount + remainingCount)
  // A day can hold a fraction from when the habit had a unit.
  const isInteger = habit.unit === '' && Number.isInteger(storedCount)
  const schema = createHabitDaySchema(fieldSchemas, isInteger)
  const defaultValues = {
    count: fieldSchemas.formatNumberInput(storedCount),
    isSkipped: days.skips.some(skip => skip.reason === 'skip' && skip.startDate === date),
    note: days.notes.find(note => note.date === date)?.text ?? '',
  }
  const form = useForm({ resolver: zodResolver(schema), defaultValues })
  const { control } = form
  const { dirtyFields } = useFormState({ control })

  function saveDay({ count, ...values }: z.output<typeof schema>) {
    return saveHabitDayMutation.mutateAsync({ ...values, habitId: habit.id, date, count: dirtyFields.count ? count : undefined })
  }

  const completeDay = form.handleSubmit(({ note }) => saveHabitDayMutation.mutate(
    { habitId: habit.id, date, count: completeCount, isSkipped: false, note },
    { onSuccess: onClose },
  ))

  return (
    <FormSheet
      title={`${habit.name} · ${formatRelativeDate(date, calendar.todayDate)}`}
      form={form}
      onSubmit={saveDay}
      onClose={onClose}
    >
      <NumberField
        control={control}
        name="count"
        label={habit.unit === '' ? t(`day.counts.${habit.kind}`) : t('day.amount', { unitName: habit.unit })}
        isInteger={isInteger}
      />
      {remainingCount > 0 && (
        <Button
          icon="checkmark"
          label={t('day.complete', { amount: formatCount(habit, completeCount) })}
          variant="secondary"
          onPress={() => completeDay()}
        />
      )}
      {(remainingCount > 0 || defaultValues.isSkipped) && (
        <SwitchField control={control} name="isSkipped" label={t('day.skip')} description={t('day.skipHint')} />
      )}
      <TextField control={control} name="note" label={t('day.note')} multiline />
    </FormSheet>
  )
}

/** Edits the amount, the skip and the note of one day. */
export function HabitDaySheet(props: HabitDaySheetProps) {
  const query = useHabitMonthQuery(props.habit.id, props.date)
  if (query.data)
    return <HabitDayForm {...props} days={query.data} />
  return query.error && <Sheet title={props.habit.name} onClose={props.onClose}><QueryFallback query={query} /></Sheet>
}
