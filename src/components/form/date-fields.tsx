import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import type { FieldProps } from './field'
import type { LocalDate } from '@/domain/date'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { Row } from '@/components/ui/layout'
import { addDaysToDate, getMinuteOfDay, parseUtcWallTime, toInstant, toLocalDate, toUtcWallTime } from '@/domain/date'
import { useFormatters } from '@/hooks/use-formatters'
import { useServices } from '@/hooks/use-services'
import { useTheme } from '@/hooks/use-theme'
import { FieldLayout } from './field'

interface PickerFieldProps<Values extends FieldValues, Output, Value> extends FieldProps<Values, Output> {
  /** Makes the field optional: it can be cleared to null, and takes this value when it is set again. */
  initialValue?: Value
  maxDate?: LocalDate
}

interface PickerProps<Value> {
  label: string
  value: Value
  onChange: (value: Value) => void
}

const TIME_REFERENCE_DATE = '2023-01-01'

function DatePicker({ label, value, maxDate, onChange }: PickerProps<LocalDate> & { maxDate?: LocalDate }) {
  const { DateTimePicker } = useServices()
  return (
    <DateTimePicker
      mode="date"
      label={label}
      value={toUtcWallTime(value)}
      valueText={useFormatters().formatDate(value)}
      maxValue={maxDate === undefined ? undefined : toUtcWallTime(addDaysToDate(maxDate, 1)) - 1}
      theme={useTheme()}
      onChange={wallTime => onChange(parseUtcWallTime(wallTime).date)}
    />
  )
}

function TimePicker({ label, value, onChange }: PickerProps<number>) {
  const { DateTimePicker } = useServices()
  return (
    <DateTimePicker
      mode="time"
      label={label}
      value={toUtcWallTime(TIME_REFERENCE_DATE, value)}
      valueText={useFormatters().formatMinuteOfDay(value)}
      theme={useTheme()}
      onChange={wallTime => onChange(parseUtcWallTime(wallTime).minuteOfDay)}
    />
  )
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
      {(date, onChange) => <DatePicker label={props.label} value={date} maxDate={props.maxDate} onChange={onChange} />}
    </PickerField>
  )
}

/** The field's value is a minute of the day, 0 to 1439. */
export function TimeField<Values extends FieldValues, Output>(props: PickerFieldProps<Values, Output, number>) {
  return (
    <PickerField {...props}>
      {(minuteOfDay, onChange) => <TimePicker label={props.label} value={minuteOfDay} onChange={onChange} />}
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
          <DatePicker
            label={t('dates.dateOf', { name: props.label })}
            value={toLocalDate(instant)}
            maxDate={props.maxDate}
            onChange={date => onChange(toInstant(date, getMinuteOfDay(instant)))}
          />
          <TimePicker
            label={t('dates.timeOf', { name: props.label })}
            value={getMinuteOfDay(instant)}
            onChange={minuteOfDay => onChange(toInstant(toLocalDate(instant), minuteOfDay))}
          />
        </>
      )}
    </PickerField>
  )
}
