import type { ComponentProps } from 'react'
import { Column } from './layout'
import { ProgressBar } from './progress-bar'
import { StackingRow } from './stacking-row'
import { Text } from './text'

/** One bar of a horizontal bar chart, beneath its label and value. */
export function LabelledBar({ value, ...barProps }: ComponentProps<typeof ProgressBar> & { value: string }) {
  return (
    <Column accessible aria-label={`${barProps.label}: ${value}`} gap="xs">
      <StackingRow trailing={<Text variant="small" color="textSecondary" isTabular>{value}</Text>}>
        <Text variant="smallBold">{barProps.label}</Text>
      </StackingRow>
      <ProgressBar {...barProps} />
    </Column>
  )
}
