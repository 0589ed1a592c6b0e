import { setStringAsync } from 'expo-clipboard'
import { useTranslation } from 'react-i18next'
import { Share, StyleSheet, View } from 'react-native'
import QRCode from 'react-qr-code'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { LIGHT_THEME, RADIUS, SPACING } from '@/config/tokens'
import { formatFriendCode, toQrText } from '@/domain/friends/friend-code'
import { useFontScale } from '@/hooks/use-font-scale'
import { showErrorToast, showToast } from '@/lib/toast'

const styles = StyleSheet.create({
  // Scanners need a light margin around the code, in dark mode too.
  qrFrame: { padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: LIGHT_THEME.colors.surface },
})

export function OwnCodeCard({ friendCode }: { friendCode: string }) {
  const { t } = useTranslation('friends')
  const { isLargeText } = useFontScale()
  const code = formatFriendCode(friendCode)
  const copyCode = () => setStringAsync(code).then(() => showToast(t('code.copied')), showErrorToast)
  const shareCode = () => Share.share({ message: t('code.shareMessage', { code }) }).catch(showErrorToast)
  return (
    <Card>
      <Row gap="lg" isWrapping={isLargeText}>
        <View accessible role="img" aria-label={t('code.qr')} style={styles.qrFrame}>
          <QRCode value={toQrText(friendCode)} size={104} level="M" />
        </View>
        <Column gap="sm" isFlexible={!isLargeText}>
          <Column>
            <Text variant="small" color="textSecondary">{t('code.title')}</Text>
            <Text variant="heading" selectable>{code}</Text>
          </Column>
          <Row>
            <IconButton icon="copy-outline" label={t('code.copy')} isFilled onPress={copyCode} />
            <IconButton icon="share-outline" label={t('code.share')} isFilled onPress={shareCode} />
          </Row>
        </Column>
      </Row>
    </Card>
  )
}
