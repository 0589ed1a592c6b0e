import type { FieldValues } from 'react-hook-form'
import type { FieldProps } from './field'
import type { TextInputProps } from '@/components/ui/text-input'
import { useController } from 'react-hook-form'
import { TextInput } from '@/components/ui/text-input'
import { useFontScale } from '@/hooks/use-font-scale'
import { FieldLayout } from './field'

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & TextInputProps & {
  isStacked?: boolean
}

const NUMBER_INPUT_WIDTH = 120

export function TextField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { control, name, isStacked = true, ...inputProps } = props
  const { field: { ref: setInput, value, onChange, onBlur }, fieldState } = useController({ control, name })
  return (
    <FieldLayout label={props.label} errorMessage={fieldState.error?.message} isStacked={isStacked}>
      <TextInput
        ref={setInput}
        value={value}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </FieldLayout>
  )
}

/** Holds text; a number schema from `useFieldSchemas` converts it on submit. */
export function NumberField<Values extends FieldValues, Output>(
  { isInteger, ...props }: TextFieldProps<Values, Output> & { isInteger?: boolean },
) {
  const { fontScale } = useFontScale()
  return (
    <TextField
      isStacked={false}
      inputMode={isInteger ? 'numeric' : 'decimal'}
      selectTextOnFocus
      style={{ width: NUMBER_INPUT_WIDTH * fontScale, textAlign: 'right' }}
      {...props}
    />
  )
}
