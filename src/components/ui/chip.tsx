import type { PropsWithChildren, ReactNode } from 'react'
import type { IconName } from '@/config/icon-name'
import { ScrollView, StyleSheet } from 'react-native'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { Icon } from './icon'
import { Row } from './layout'
import { Text } from './text'
import { Touchable } from './touchable'

interface ChipProps {
  label: string
  accessibilityLabel?: string
  role?: 'button' | 'radio' | 'checkbox'
  /** Shown before the label, such as a `ColorDot`. */
  leading?: ReactNode
  icon?: IconName
  trailingIcon?: IconName
  isSelected?: boolean
  onPress: () => void
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: { minHeight: 36, paddingHorizontal: SPACING.md, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
  group: { rowGap: 0 },
  scroller: { flexGrow: 0, flexShrink: 0 },
})

/** Chips that wrap onto further lines or, with `isScrollable`, scroll sideways on one. */
export function ChipGroup({ isScrollable, children }: PropsWithChildren<{ isScrollable?: boolean }>) {
  if (!isScrollable)
    return <Row isWrapping style={styles.group}>{children}</Row>
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" style={styles.scroller}>
      <Row>{children}</Row>
    </ScrollView>
  )
}

export function Chip(props: ChipProps) {
  const { label, accessibilityLabel = label, role = 'button', icon, trailingIcon, isSelected, onPress } = props
  const { colors } = useTheme()
  const foreground = isSelected ? 'textInverse' : 'text'
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchArea}
      onPress={onPress}
    >
      <Row gap="xs" justify="center" style={[styles.pill, { backgroundColor: isSelected ? colors.text : colors.fill }]}>
        {props.leading}
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text variant="smallBold" color={foreground} numberOfLines={1} style={styles.label}>{label}</Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
      </Row>
    </Touchable>
  )
}
