import type { ComponentProps } from 'react'
import { LabelledBar } from '@/components/ui/labelled-bar'
import { Column } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'

/** A `LabelledBar` above a `detail` that compares it with the period before. */
export function ComparedBar({ detail, ...barProps }: ComponentProps<typeof LabelledBar> & { detail: string | false }) {
  return (
    <Column gap="xs">
      <LabelledBar {...barProps} />
      {detail !== false && <Text variant="caption" color="textSecondary">{detail}</Text>}
    </Column>
  )
}
