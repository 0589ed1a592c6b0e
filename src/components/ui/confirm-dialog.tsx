import type { ConfirmOptions } from '@/context/dialog-context'
import { useTranslation } from 'react-i18next'
import { Modal, ScrollView, StyleSheet } from 'react-native'
import { RADIUS, SPACING } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { Button } from './button'
import { Column } from './layout'
import { Text } from './text'

interface ConfirmDialogProps extends ConfirmOptions {
  onResult: (isConfirmed: boolean) => void
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xxl },
  dialog: { padding: SPACING.xl, borderRadius: RADIUS.xl },
})

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onResult } = props
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <Modal aria-modal transparent statusBarTranslucent animationType="fade" onRequestClose={() => onResult(false)}>
      <ScrollView style={{ backgroundColor: colors.backdrop }} contentContainerStyle={styles.backdrop}>
        <Column role="alertdialog" gap="xl" style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <Column gap="sm">
            <Text role="heading" variant="heading">{title}</Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
          </Column>
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onResult(true)}
            />
            <Button label={cancelLabel ?? t('actions.cancel')} variant="secondary" onPress={() => onResult(false)} />
          </Column>
        </Column>
      </ScrollView>
    </Modal>
  )
}
