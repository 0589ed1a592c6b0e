import type { ScreenProps } from '@/config/routes'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { DARK_THEME, RADIUS } from '@/config/tokens'
import { parseQrText } from '@/domain/friends/friend-code'
import { useAddByCode } from '@/hooks/friends/use-add-by-code'
import { usePermissionQuery } from '@/hooks/queries/permissions'
import { usePermissionAction } from '@/hooks/use-permission-action'
import { useServices } from '@/hooks/use-services'
import { playHaptic } from '@/lib/haptics'
import { showErrorToast } from '@/lib/toast'

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 1, borderRadius: RADIUS.xl, overflow: 'hidden', backgroundColor: DARK_THEME.colors.surface },
})

function CodeScanner({ onRequestSent }: { onRequestSent: () => void }) {
  const { t } = useTranslation('friends')
  const { QrScanner } = useServices()
  const { addByCode, errorMessage, isPending } = useAddByCode(onRequestSent)
  const lastTextRef = useRef<string | null>(null)
  // undefined before the first scan, and null after a foreign QR code.
  const [code, setCode] = useState<string | null>()
  const message = code === null ? t('qr.foreign') : errorMessage

  function handleScan(text: string) {
    // The camera reports the same code on every frame.
    if (text === lastTextRef.current)
      return
    lastTextRef.current = text
    const scannedCode = parseQrText(text)
    playHaptic()
    setCode(scannedCode)
    if (scannedCode !== null)
      addByCode(scannedCode)
  }

  return (
    <>
      <View style={styles.viewfinder}><QrScanner onScan={handleScan} onError={showErrorToast} /></View>
      {message === null
        ? <Text color="textSecondary" isCentered>{t('qr.hint')}</Text>
        : <Notice tone="danger" icon="alert-circle-outline" message={message} />}
      {typeof code === 'string' && (
        <Button label={t('actions.retry')} variant="secondary" isLoading={isPending} onPress={() => addByCode(code)} />
      )}
    </>
  )
}

export function QrScanScreen({ navigation }: ScreenProps<'QrScan'>) {
  const { t } = useTranslation('friends')
  const { data: permissionStatus } = usePermissionQuery('camera')
  const action = usePermissionAction('camera')
  return (
    <Screen title={t('qr.title')}>
      {action && <EmptyState icon="camera-outline" title={t('qr.cameraTitle')} message={t('qr.cameraMessage')} action={action} />}
      {permissionStatus === 'granted' && <CodeScanner onRequestSent={navigation.goBack} />}
    </Screen>
  )
}
