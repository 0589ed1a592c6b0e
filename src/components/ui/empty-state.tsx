import type { IconName } from '@/config/icon-name'
import { StyleSheet } from 'react-native'
import { SPACING } from '@/config/tokens'
import { Button } from './button'
import { IconBadge } from './icon'
import { Column } from './layout'
import { Text } from './text'

interface EmptyStateProps {
  icon: IconName
  title: string
  message: string
  action?: { label: string, onPress: () => void }
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xxxl, paddingHorizontal: SPACING.lg },
})

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <IconBadge name={icon} size={72} />
      <Column gap="xs">
        <Text role="heading" variant="heading" isCentered>{title}</Text>
        <Text color="textSecondary" isCentered>{message}</Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  )
}
