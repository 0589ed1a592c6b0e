import type { ComponentProps } from 'react'
import { Column, Row } from './layout'
import { ProgressBar } from './progress-bar'
import { Text } from './text'

/** One bar of a horizontal bar chart, beneath its label and value. */
export function LabelledBar({ value, ...barProps }: ComponentProps<typeof ProgressBar> & { value: string }) {
  return (
    <Column accessible aria-label={`${barProps.label}: ${value}`} gap="xs">
      <Row>
        <Text variant="smallBold" numberOfLines={1} isFlexible>{barProps.label}</Text>
        <Text variant="small" color="textSecondary" isTabular>{value}</Text>
      </Row>
      <ProgressBar {...barProps} />
    </Column>
  )
}
