import type { ConfirmOptions } from '@/context/dialog-context'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { RADIUS, SPACING } from '@/config/tokens'
import { useBackHandler } from '@/hooks/use-back-handler'
import { useRouteChangeEffect } from '@/hooks/use-route-change'
import { useTheme } from '@/hooks/use-theme'
import { Button } from './button'
import { Column } from './layout'
import { Overlay } from './overlay'
import { Text } from './text'

interface ConfirmDialogProps extends ConfirmOptions {
  onResult: (isConfirmed: boolean) => void
}

const FADE_IN = FadeIn.duration(150)

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xxl },
  dialog: { padding: SPACING.xl, borderRadius: RADIUS.xl },
})

/** Not a native `Modal`: while iOS dismisses one, it refuses to present the next dialog, picker or share sheet. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onResult } = props
  const { t } = useTranslation()
  const { colors } = useTheme()
  const cancelRequest = () => onResult(false)

  useEffect(() => Keyboard.dismiss(), [])
  useBackHandler(cancelRequest)
  useRouteChangeEffect(cancelRequest)

  return (
    <Overlay>
      <Animated.ScrollView
        entering={FADE_IN}
        style={{ backgroundColor: colors.backdrop }}
        contentContainerStyle={styles.backdrop}
        keyboardShouldPersistTaps="handled"
      >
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
            <Button label={cancelLabel ?? t('actions.cancel')} variant="secondary" onPress={cancelRequest} />
          </Column>
        </Column>
      </Animated.ScrollView>
    </Overlay>
  )
}
