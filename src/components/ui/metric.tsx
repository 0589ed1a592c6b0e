import type { PropsWithChildren, ReactNode } from 'react'
import type { ColorName, TextVariant } from '@/config/tokens'
import { TYPOGRAPHY } from '@/config/tokens'
import { useFontScale } from '@/hooks/use-font-scale'
import { Column, Row } from './layout'
import { Text } from './text'

interface MetricProps {
  /** An `IconBadge` of the default size. */
  leading?: ReactNode
  title: string
  value: string
  /** A line beneath the value, such as the change from last week. */
  detail?: string
  detailColor?: ColorName
}

const MIN_WIDTH = 88
const LEADING_WIDTH = 48
const CHARACTER_WIDTH_EM = 0.55

function estimateTextWidth(text: string, variant: TextVariant): number {
  return text.length * CHARACTER_WIDTH_EM * TYPOGRAPHY[variant].fontSize
}

/** A titled figure, which stays on one line. Its parent is a `MetricRow`. */
export function Metric({ leading, title, value, detail, detailColor = 'textSecondary' }: MetricProps) {
  const { fontScale } = useFontScale()
  const titleWordWidths = title.split(' ').map(word => estimateTextWidth(word, 'small'))
  const textWidth = Math.max(MIN_WIDTH, estimateTextWidth(value, 'subheading'), ...titleWordWidths) * fontScale
  const flexBasis = leading ? textWidth + LEADING_WIDTH : textWidth
  const label = [`${title}: ${value}`, detail].filter(Boolean).join(', ')
  return (
    <Row accessible aria-label={label} style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
      {leading}
      <Column isFlexible>
        <Text variant="small" color="textSecondary">{title}</Text>
        <Text variant="subheading" isTabular numberOfLines={1} adjustsFontSizeToFit>{value}</Text>
        {detail !== undefined && <Text variant="caption" color={detailColor}>{detail}</Text>}
      </Column>
    </Row>
  )
}

/** `Metric`s share its width, and continue on a further line when they do not fit. */
export function MetricRow({ children }: PropsWithChildren) {
  return <Row align="flex-start" isWrapping>{children}</Row>
}
