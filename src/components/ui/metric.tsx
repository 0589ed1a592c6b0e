import type { ColorName } from '@/config/tokens'
import { Column } from './layout'
import { Text } from './text'

interface MetricProps {
  title: string
  value: string
  /** A line beneath the value, such as the change from last week. */
  detail?: string
  detailColor?: ColorName
}

/** A titled figure. Metrics in a `Row` share its width. */
export function Metric({ title, value, detail, detailColor = 'textSecondary' }: MetricProps) {
  return (
    <Column accessible aria-label={[`${title}: ${value}`, detail].filter(Boolean).join(', ')} isFlexible>
      <Text variant="small" color="textSecondary">{title}</Text>
      <Text variant="subheading" isTabular>{value}</Text>
      {detail !== undefined && <Text variant="caption" color={detailColor}>{detail}</Text>}
    </Column>
  )
}
