import type { ComponentProps, ReactNode } from 'react'
import { SPACING } from '@/config/tokens'
import { useFontScale } from '@/hooks/use-font-scale'
import { Column, Row } from './layout'

interface StackingRowProps extends ComponentProps<typeof Row> {
  leading?: ReactNode
  /** A value or controls. */
  trailing?: ReactNode
}

// Fits a word of 14 letters in the body variant, at a font scale of 1.
const MIN_LABEL_WIDTH = 112

/** A label (`children`) with `trailing` beside it, or beneath it when the label would be too narrow for a long word. */
export function StackingRow({ leading, trailing, style, children, ...rowProps }: StackingRowProps) {
  const { fontScale } = useFontScale()
  return (
    <Row isWrapping style={[{ rowGap: SPACING.xs, alignContent: 'center' }, style]} {...rowProps}>
      {leading}
      <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_LABEL_WIDTH * fontScale }}>{children}</Column>
      {trailing}
    </Row>
  )
}
