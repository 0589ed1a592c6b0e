import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import type { FieldProps } from './field'
import type { LocalDate } from '@/domain/date'
import type { DateTimePickerProps } from '@/platform/date-time-picker'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { Row } from '@/components/ui/layout'
import { addDaysToDate, getMinuteOfDay, toInstant, toLocalDate } from '@/domain/date'
import { useFormatters } from '@/hooks/use-formatters'
import { useServices } from '@/hooks/use-services'
import { useTheme } from '@/hooks/use-theme'
import { FieldLayout } from './field'

interface PickerFieldProps<Values extends FieldValues, Output, Value> extends FieldProps<Values, Output> {
  /** Makes the field optional: it can be cleared to null, and takes this value when it is set again. */
  initialValue?: Value
  maxDate?: LocalDate
}

// A date without a DST change, on which every time of day exists.
const TIME_REFERENCE_DATE = '2023-01-01'

function Picker({ maxDate, ...props }: Omit<DateTimePickerProps, 'valueText' | 'theme'> & { maxDate?: LocalDate }) {
  const { DateTimePicker } = useServices()
  const theme = useTheme()
  const { formatDate, formatTime } = useFormatters()
  const valueText = props.mode === 'date' ? formatDate(toLocalDate(props.value)) : formatTime(props.value)
  const maxValue = maxDate === undefined ? undefined : toInstant(addDaysToDate(maxDate, 1)) - 1
  return <DateTimePicker {...props} valueText={valueText} maxValue={maxValue} theme={theme} />
}

function PickerField<Values extends FieldValues, Output, Value>(props: PickerFieldProps<Values, Output, Value> & {
  isStacked?: boolean
  children: (value: Value, onChange: (value: Value) => void) => ReactNode
}) {
  const { label, initialValue, isStacked, children } = props
  const { t } = useTranslation()
  const { field: { value, onChange }, fieldState } = useController(props)
  if (value === null) {
    return (
      <FieldLayout label={label} errorMessage={fieldState.error?.message}>
        <Chip
          icon="add"
          label={t('actions.add')}
          accessibilityLabel={t('actions.setNamed', { name: label })}
          onPress={() => onChange(initialValue)}
        />
      </FieldLayout>
    )
  }
  return (
    <FieldLayout label={label} errorMessage={fieldState.error?.message} isStacked={isStacked}>
      <Row gap="xs" isWrapping style={{ flexShrink: 1 }}>
        {children(value, onChange)}
        {initialValue !== undefined && (
          <IconButton icon="close" label={t('actions.removeNamed', { name: label })} onPress={() => onChange(null)} />
        )}
      </Row>
    </FieldLayout>
  )
}

/** The field's value is a `LocalDate`. */
export function DateField<Values extends FieldValues, Output>(props: PickerFieldProps<Values, Output, LocalDate>) {
  return (
    <PickerField {...props}>
      {(date, onChange) => (
        <Picker
          mode="date"
          label={props.label}
          value={toInstant(date)}
          maxDate={props.maxDate}
          onChange={instant => onChange(toLocalDate(instant))}
        />
      )}
    </PickerField>
  )
}

/** The field's value is a minute of the day, 0 to 1439. */
export function TimeField<Values extends FieldValues, Output>(props: PickerFieldProps<Values, Output, number>) {
  return (
    <PickerField {...props}>
      {(minuteOfDay, onChange) => (
        <Picker
          mode="time"
          label={props.label}
          value={toInstant(TIME_REFERENCE_DATE, minuteOfDay)}
          onChange={instant => onChange(getMinuteOfDay(instant))}
        />
      )}
    </PickerField>
  )
}

/** The field's value is an instant in epoch milliseconds. */
export function DateTimeField<Values extends FieldValues, Output>(props: PickerFieldProps<Values, Output, number>) {
  const { t } = useTranslation()
  return (
    <PickerField {...props} isStacked>
      {(instant, onChange) => (
        <>
          <Picker
            mode="date"
            label={t('dates.dateOf', { name: props.label })}
            value={instant}
            maxDate={props.maxDate}
            onChange={pickedAt => onChange(toInstant(toLocalDate(pickedAt), getMinuteOfDay(instant)))}
          />
          <Picker
            mode="time"
            label={t('dates.timeOf', { name: props.label })}
            value={instant}
            onChange={pickedAt => onChange(toInstant(toLocalDate(instant), getMinuteOfDay(pickedAt)))}
          />
        </>
      )}
    </PickerField>
  )
}
