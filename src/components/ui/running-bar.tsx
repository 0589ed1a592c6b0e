import type { PropsWithChildren } from 'react'
import type { IconName } from '@/config/icon-name'
import { StyleSheet } from 'react-native'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { Icon } from './icon'
import { Text } from './text'
import { Touchable } from './touchable'

interface RunningBarProps extends PropsWithChildren {
  icon: IconName
  title: string
  accessibilityLabel: string
  onPress: () => void
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
})

/** A bar above the tabs that returns to a running activity. `children` is its timer. */
export function RunningBar({ icon, title, accessibilityLabel, onPress, children }: RunningBarProps) {
  const { colors } = useTheme()
  return (
    <Touchable aria-label={accessibilityLabel} style={[styles.bar, { backgroundColor: colors.text }]} onPress={onPress}>
      <Icon name={icon} size={18} color="textInverse" />
      <Text variant="smallBold" color="textInverse" numberOfLines={1} isFlexible>{title}</Text>
      {children}
      <Icon name="chevron-forward" size={16} color="textInverse" />
    </Touchable>
  )
}
