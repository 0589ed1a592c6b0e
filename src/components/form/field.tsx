import type { PropsWithChildren } from 'react'
import type { Control, FieldPath, FieldValues } from 'react-hook-form'
import { Column } from '@/components/ui/layout'
import { StackingRow } from '@/components/ui/stacking-row'
import { Text } from '@/components/ui/text'
import { MIN_TOUCH_SIZE } from '@/config/tokens'

/** The props that bind a field to a react-hook-form value. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  label: string
}

interface FieldLayoutProps extends PropsWithChildren {
  label: string
  errorMessage?: string
  /** Puts the label above a full-width input instead of beside it. */
  isStacked?: boolean
}

export function FieldError({ message }: { message?: string | null }) {
  return message ? <Text role="alert" variant="small" color="danger">{message}</Text> : null
}

export function FieldLayout({ label, errorMessage, isStacked, children }: FieldLayoutProps) {
  return (
    <Column gap="xs">
      {isStacked
        ? (
            <>
              <Text variant="smallBold" color="textSecondary">{label}</Text>
              {children}
            </>
          )
        : <StackingRow trailing={children} style={{ minHeight: MIN_TOUCH_SIZE }}><Text>{label}</Text></StackingRow>}
      <FieldError message={errorMessage} />
    </Column>
  )
}
