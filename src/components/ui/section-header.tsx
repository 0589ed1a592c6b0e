import type { PropsWithChildren } from 'react'
import { MIN_TOUCH_SIZE } from '@/config/tokens'
import { StackingRow } from './stacking-row'
import { Text } from './text'

/** A heading between cards. `children` are its trailing controls. */
export function SectionHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <StackingRow trailing={children} style={{ minHeight: MIN_TOUCH_SIZE }}>
      <Text role="heading" variant="heading">{title}</Text>
    </StackingRow>
  )
}
