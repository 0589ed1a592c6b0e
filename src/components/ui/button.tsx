import type { IconName } from '@/config/icon-name'
import type { ColorName } from '@/config/tokens'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { playHaptic } from '@/lib/haptics'
import { Icon } from './icon'
import { Text } from './text'
import { Touchable } from './touchable'

const VARIANT_COLORS = {
  primary: { background: 'text', foreground: 'textInverse' },
  secondary: { background: 'fill', foreground: 'text' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  ghost: { background: null, foreground: 'accent' },
} as const

interface ButtonProps {
  label: string
  /** Replaces `label` for screen readers, when several buttons on a screen share one. */
  accessibilityLabel?: string
  icon?: IconName
  variant?: keyof typeof VARIANT_COLORS
  isCompact?: boolean
  /** Takes the remaining width of a `Row`, which needs `isWrapping` for large text. */
  isFlexible?: boolean
  isDisabled?: boolean
  isLoading?: boolean
  /** Counts every tap of a rapid series, as a stepper does. */
  isRepeatable?: boolean
  onPress: () => void
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg, gap: SPACING.xs },
  flexible: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
})

export function Button(props: ButtonProps) {
  const { label, icon, variant = 'primary', isCompact, isFlexible, isDisabled, isLoading, onPress } = props
  const { colors } = useTheme()
  const { background, foreground } = VARIANT_COLORS[variant]

  function handlePress() {
    playHaptic()
    onPress()
  }

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isRepeatable={props.isRepeatable}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        background && { backgroundColor: colors[background] },
      ]}
      onPress={handlePress}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
      <Text variant={isCompact ? 'smallBold' : 'bodyBold'} color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

interface IconButtonProps {
  icon: IconName
  label: string
  color?: ColorName
  isFilled?: boolean
  isDisabled?: boolean
  isRepeatable?: boolean
  onPress: () => void
}

export function IconButton({ icon, label, color, isFilled, isDisabled, isRepeatable, onPress }: IconButtonProps) {
  const { colors } = useTheme()
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      style={[styles.iconButton, isFilled && { backgroundColor: colors.fill }]}
      onPress={onPress}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  )
}
