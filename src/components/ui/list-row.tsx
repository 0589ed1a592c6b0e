import type { ReactNode } from 'react'
import type { IconName } from '@/config/icon-name'
import { StyleSheet } from 'react-native'
import { SPACING } from '@/config/tokens'
import { Icon } from './icon'
import { Row } from './layout'
import { StackingRow } from './stacking-row'
import { Text } from './text'
import { Touchable } from './touchable'

interface ListRowProps {
  title: string
  subtitle?: string
  /** Right-aligned text. */
  value?: string
  icon?: IconName
  /** Rendered outside the pressable area, so it can be a control. */
  leading?: ReactNode
  /** Rendered outside the pressable area, so it can be a control. */
  trailing?: ReactNode
  hasChevron?: boolean
  isDestructive?: boolean
  onPress?: () => void
}

const styles = StyleSheet.create({
  content: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  value: { flexShrink: 1 },
  trailing: { maxWidth: '100%', marginLeft: 'auto', paddingVertical: SPACING.xs },
})

export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, icon, leading, trailing, hasChevron, isDestructive, onPress } = props
  const color = isDestructive ? 'danger' : 'text'
  const label = [title, subtitle, value].filter(Boolean).join(', ')
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      <StackingRow
        gap="md"
        isFlexible
        trailing={Boolean(value) && <Text variant="bodyBold" isTabular style={styles.value}>{value}</Text>}
      >
        <Text variant={subtitle ? 'bodyBold' : 'body'} color={color}>{title}</Text>
        {Boolean(subtitle) && <Text variant="small" color="textSecondary">{subtitle}</Text>}
      </StackingRow>
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  )
  return (
    <StackingRow gap="md" leading={leading} trailing={Boolean(trailing) && <Row style={styles.trailing}>{trailing}</Row>}>
      {onPress
        ? <Touchable aria-label={label} style={styles.content} onPress={onPress}>{content}</Touchable>
        : <Row accessible aria-label={label} style={styles.content}>{content}</Row>}
    </StackingRow>
  )
}
