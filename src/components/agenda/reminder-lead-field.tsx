import type { FieldValues } from 'react-hook-form'
import type { FieldProps } from '@/components/form/field'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SelectField } from '@/components/form/choice-fields'
import { NotificationNotice } from '@/components/permissions/notification-notice'
import { Text } from '@/components/ui/text'
import { DEFAULT_REMINDER_MINUTE, REMINDER_LEAD_MINUTES } from '@/domain/reminders/reminder'
import { useFormatters } from '@/hooks/use-formatters'

/** The field's value is the minutes between the reminder and its item, or null for no reminder. */
export function ReminderLeadField<Values extends FieldValues, Output>(
  { control, name, label, isAllDay }: Omit<FieldProps<Values, Output>, 'label'> & { label?: string, isAllDay?: boolean },
) {
  const { t } = useTranslation('agenda')
  const { formatMinuteOfDay } = useFormatters()
  const hasReminder = useWatch({ control, name }) !== null
  const options = [null, ...REMINDER_LEAD_MINUTES].map(value => ({ value, label: t(`reminderLeads.${value ?? 'none'}`) }))

  return (
    <>
      <SelectField control={control} name={name} label={label ?? t('form.reminder')} options={options} />
      {hasReminder && isAllDay && (
        <Text variant="small" color="textSecondary">
          {t('form.allDayReminderHint', { time: formatMinuteOfDay(DEFAULT_REMINDER_MINUTE) })}
        </Text>
      )}
      {hasReminder && <NotificationNotice />}
    </>
  )
}
