import type { PropsWithChildren } from 'react'
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/config/tokens'
import { StackingRow } from './stacking-row'
import { Text } from './text'

interface SectionHeaderProps extends PropsWithChildren {
  title: string
  maxFontScale?: number
}

/** A heading between cards. `children` are its trailing controls. */
export function SectionHeader({ title, maxFontScale = MAX_FONT_SCALE, children }: SectionHeaderProps) {
  return (
    <StackingRow trailing={children} style={{ minHeight: MIN_TOUCH_SIZE }}>
      <Text role="heading" variant="heading" maxFontSizeMultiplier={maxFontScale}>{title}</Text>
    </StackingRow>
  )
}
