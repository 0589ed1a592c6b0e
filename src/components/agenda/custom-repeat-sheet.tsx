import type { LocalDate } from '@/domain/date'
import type { RepeatRule } from '@/domain/recurrence'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SegmentedField, SelectField, WeekdaysField } from '@/components/form/choice-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { NumberField } from '@/components/form/text-field'
import { getWeekday } from '@/domain/date'
import { FREQUENCIES } from '@/domain/recurrence'
import { createCustomRepeatSchema, getMonthDay, listWeeksOfMonth } from '@/domain/repeat-rule'
import { useRepeatFormatters } from '@/hooks/agenda/use-repeat-formatters'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useWeekStartsOn } from '@/hooks/use-settings'

interface CustomRepeatSheetProps {
  rule: RepeatRule
  startDate: LocalDate
  onSubmit: (rule: RepeatRule) => void
  onClose: () => void
}

export function CustomRepeatSheet({ rule, startDate, onSubmit, onClose }: CustomRepeatSheetProps) {
  const { t } = useTranslation('agenda')
  const { formatWeekOfMonth } = useRepeatFormatters(startDate)
  const fieldSchemas = useFieldSchemas()
  const defaultWeek = { weekdays: [getWeekday(startDate)], weekStartsOn: useWeekStartsOn() }
  const form = useForm({
    resolver: zodResolver(createCustomRepeatSchema(fieldSchemas)),
    defaultValues: {
      ...rule,
      ...rule.weekdays.length === 0 && defaultWeek,
      frequency: rule.frequency ?? 'weekly',
      repeatInterval: String(rule.repeatInterval),
      repeatCount: fieldSchemas.formatNumberInput(rule.repeatCount),
    },
  })
  const { control } = form
  const frequency = useWatch({ control, name: 'frequency' })
  const unitOptions = FREQUENCIES.map(value => ({ value, label: t(`repeat.units.${value}`) }))
  const monthOptions = [
    { value: null, label: t('repeat.monthDay', { day: rule.monthDay ?? getMonthDay(startDate) }) },
    ...listWeeksOfMonth(startDate).map(value => ({ value, label: formatWeekOfMonth(value) })),
  ]

  return (
    <FormSheet title={t('repeat.customTitle')} form={form} submitLabel={t('actions.done')} onSubmit={onSubmit} onClose={onClose}>
      <NumberField control={control} name="repeatInterval" label={t('repeat.every')} isInteger />
      <SegmentedField control={control} name="frequency" label={t('repeat.unit')} options={unitOptions} />
      {frequency === 'weekly' && <WeekdaysField control={control} name="weekdays" label={t('repeat.on')} />}
      {frequency === 'monthly' && (
        <SelectField control={control} name="weekOfMonth" label={t('repeat.on')} options={monthOptions} />
      )}
      <NumberField control={control} name="repeatCount" label={t('repeat.count')} placeholder={t('repeat.noLimit')} isInteger />
    </FormSheet>
  )
}
