import type { ViewProps, ViewStyle } from 'react-native'
import type { SpacingName } from '@/config/tokens'
import { View } from 'react-native'
import { SPACING } from '@/config/tokens'

interface LayoutProps extends ViewProps {
  gap?: SpacingName
  align?: ViewStyle['alignItems']
  justify?: ViewStyle['justifyContent']
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean
}

export function Column({ gap, align, justify, isFlexible, style, ...viewProps }: LayoutProps) {
  const layoutStyle = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify }
  return <View style={[layoutStyle, isFlexible && { flex: 1 }, style]} {...viewProps} />
}

export function Row({ isWrapping, style, ...layoutProps }: LayoutProps & { isWrapping?: boolean }) {
  const rowStyle: ViewStyle = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }
  return <Column gap="sm" align="center" style={[rowStyle, style]} {...layoutProps} />
}
