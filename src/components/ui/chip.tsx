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
  /** Narrow padding and an equal share of the line, so that seven short labels fit on one. */
  isCompact?: boolean
  onPress: () => void
}

interface ChipGroupProps extends PropsWithChildren {
  isScrollable?: boolean
  /** For chips with `isCompact`. */
  isCompact?: boolean
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: { minHeight: 36, paddingHorizontal: SPACING.md, borderRadius: RADIUS.pill },
  compactTouchArea: { flexGrow: 1, minWidth: '14.2%', paddingHorizontal: 1 },
  compactPill: { paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
  group: { rowGap: 0 },
  // The negative margin fits seven touch targets in a card on a screen of 360 points.
  compactGroup: { gap: 0, marginHorizontal: -SPACING.sm },
  scroller: { flexGrow: 0, flexShrink: 0 },
})

/** Chips that wrap onto further lines or, with `isScrollable`, scroll sideways on one. */
export function ChipGroup({ isScrollable, isCompact, children }: ChipGroupProps) {
  if (!isScrollable)
    return <Row isWrapping style={isCompact ? styles.compactGroup : styles.group}>{children}</Row>
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" style={styles.scroller}>
      <Row>{children}</Row>
    </ScrollView>
  )
}

export function Chip(props: ChipProps) {
  const { label, accessibilityLabel = label, role = 'button', icon, trailingIcon, isSelected, isCompact, onPress } = props
  const { colors } = useTheme()
  const foreground = isSelected ? 'textInverse' : 'text'
  const backgroundColor = isSelected ? colors.text : colors.fill
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.touchArea, isCompact && styles.compactTouchArea]}
      onPress={onPress}
    >
      <Row gap="xs" justify="center" style={[styles.pill, isCompact && styles.compactPill, { backgroundColor }]}>
        {props.leading}
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text variant="smallBold" color={foreground} style={styles.label}>{label}</Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
      </Row>
    </Touchable>
  )
}
