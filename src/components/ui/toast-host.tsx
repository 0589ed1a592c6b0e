import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { StackingRow } from './stacking-row'
import { Text } from './text'
import { Touchable } from './touchable'

// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 84

const styles = StyleSheet.create({
  toast: { width: '92%', paddingHorizontal: SPACING.lg, borderRadius: RADIUS.lg },
  message: { paddingVertical: SPACING.lg },
  undo: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingVertical: SPACING.sm, justifyContent: 'center' },
})

function ToastMessage({ type, text1 = '', props, isVisible, hide }: ToastConfigParams<{ onUndo?: () => void }>) {
  const { t } = useTranslation()
  const { colors } = useTheme()

  useEffect(() => {
    if (isVisible)
      AccessibilityInfo.announceForAccessibility(text1)
  }, [isVisible, text1])

  function handleUndo() {
    hide()
    props.onUndo?.()
  }

  if (!isVisible)
    return null
  const undoButton = props.onUndo && (
    <Touchable style={styles.undo} onPress={handleUndo}>
      <Text variant="bodyBold" color="textInverse">{t('actions.undo')}</Text>
    </Touchable>
  )
  const backgroundColor = type === 'error' ? colors.danger : colors.text
  return (
    <StackingRow justify="flex-end" trailing={undoButton} style={[styles.toast, { backgroundColor }]}>
      <Text role="alert" variant="small" color="textInverse" style={styles.message}>{text1}</Text>
    </StackingRow>
  )
}

const TOAST_CONFIG: ToastConfig = {
  // The library renders its default type, `success`, before the first toast.
  success: () => null,
  info: params => <ToastMessage {...params} />,
  error: params => <ToastMessage {...params} />,
}

export function ToastHost() {
  const insets = useSafeAreaInsets()
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      keyboardOffset={BOTTOM_OFFSET}
    />
  )
}
