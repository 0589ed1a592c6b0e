import type { PropsWithChildren } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACING } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { Touchable } from './touchable'

interface CardProps extends PropsWithChildren {
  /** Tighter spacing, for a card of `ListRow`s. */
  isList?: boolean
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => void
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADIUS.lg },
  list: { paddingVertical: SPACING.xs, gap: 0 },
})

export function Card({ isList, accessibilityLabel, style, onPress, children }: CardProps) {
  const { colors } = useTheme()
  const cardStyle = [styles.card, isList && styles.list, { backgroundColor: colors.surface }, style]
  return onPress
    ? <Touchable aria-label={accessibilityLabel} style={cardStyle} onPress={onPress}>{children}</Touchable>
    : <View aria-label={accessibilityLabel} style={cardStyle}>{children}</View>
}

export function Divider() {
  const { colors } = useTheme()
  return <View style={{ height: 1, backgroundColor: colors.fill }} />
}
