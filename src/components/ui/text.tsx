import type { TextProps as NativeTextProps } from 'react-native'
import type { ColorName, TextVariant } from '@/config/tokens'
import { Text as NativeText, StyleSheet } from 'react-native'
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  isCentered?: boolean
  /** Takes the remaining width of a `Row`. */
  isFlexible?: boolean
  /** Digits of equal width, for timers and amounts. */
  isTabular?: boolean
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  flexible: { flex: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
})

export function Text(props: TextProps) {
  const { variant = 'body', color = 'text', isCentered, isFlexible, isTabular, style, ...textProps } = props
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isFlexible && styles.flexible,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  )
}
