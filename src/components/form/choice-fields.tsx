import type { FieldValues } from 'react-hook-form'
import type { FieldProps } from './field'
import type { Option } from '@/components/ui/option'
import { xor } from 'es-toolkit/array/xor'
import { useController } from 'react-hook-form'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { Column } from '@/components/ui/layout'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { SelectRow } from '@/components/ui/select-row'
import { SwitchRow } from '@/components/ui/switch-row'
import { listWeekdays } from '@/domain/date'
import { useFontScale } from '@/hooks/use-font-scale'
import { useFormatters } from '@/hooks/use-formatters'
import { useWeekStartsOn } from '@/hooks/use-settings'
import { FieldError, FieldLayout } from './field'

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<string | number | null>[]
}

/** One of two to four options. */
export function SegmentedField<Values extends FieldValues, Output>(props: ChoiceFieldProps<Values, Output>) {
  const { field, fieldState } = useController(props)
  return (
    <FieldLayout label={props.label} errorMessage={fieldState.error?.message} isStacked>
      <SegmentedControl label={props.label} options={props.options} value={field.value} onChange={field.onChange} />
    </FieldLayout>
  )
}

/** One of more than four options, chosen in a sheet. */
export function SelectField<Values extends FieldValues, Output>(props: ChoiceFieldProps<Values, Output>) {
  const { field, fieldState } = useController(props)
  return (
    <Column>
      <SelectRow label={props.label} options={props.options} value={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </Column>
  )
}

/** Any number of options. The field's value is an array. */
export function MultiSelectField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output> & { isCompact?: boolean },
) {
  const { field, fieldState } = useController(props)
  const selectedValues: unknown[] = field.value
  return (
    <FieldLayout label={props.label} errorMessage={fieldState.error?.message} isStacked>
      <ChipGroup isCompact={props.isCompact}>
        {props.options.map(option => (
          <Chip
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            isCompact={props.isCompact}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => field.onChange(xor(selectedValues, [option.value]))}
          />
        ))}
      </ChipGroup>
    </FieldLayout>
  )
}

/** Any number of weekdays, on one line unless text is large. The field's value is an array. */
export function WeekdaysField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { formatWeekday } = useFormatters()
  const { isLargeText } = useFontScale()
  const options = listWeekdays(useWeekStartsOn()).map(value => ({ value, label: formatWeekday(value, 'weekdayShort') }))
  return <MultiSelectField {...props} options={options} isCompact={!isLargeText} />
}

export function SwitchField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { description?: string },
) {
  const { field } = useController(props)
  return <SwitchRow label={props.label} description={props.description} value={field.value} onChange={field.onChange} />
}
