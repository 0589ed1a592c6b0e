import type { IconName } from '@/config/icon-name'
import { StyleSheet } from 'react-native'
import { RADIUS, SPACING } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { Button } from './button'
import { Icon } from './icon'
import { Column, Row } from './layout'
import { Text } from './text'

interface NoticeProps {
  message: string
  icon?: IconName
  tone?: 'accent' | 'success' | 'streak' | 'danger'
  action?: { label: string, onPress: () => void }
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.lg },
})

/** An inline message, such as a missing permission or connection. */
export function Notice({ message, icon = 'information-circle-outline', tone = 'accent', action }: NoticeProps) {
  const { colors } = useTheme()
  return (
    <Column gap="sm" style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Row gap="md">
        <Icon name={icon} color={tone} />
        <Text variant="small" isFlexible>{message}</Text>
      </Row>
      {action && <Button variant="secondary" isCompact {...action} />}
    </Column>
  )
}
