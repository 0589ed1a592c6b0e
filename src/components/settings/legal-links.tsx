import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { MIN_TOUCH_SIZE, SPACING } from '@/config/tokens'
import { useServices } from '@/hooks/use-services'
import { showErrorToast } from '@/lib/toast'

const styles = StyleSheet.create({
  row: { justifyContent: 'center', rowGap: 0 },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.xs },
})

export function LegalLinks() {
  const { t } = useTranslation()
  const { legalUrls, openUrl } = useServices()
  return (
    <Row isWrapping style={styles.row}>
      {(['privacy', 'terms', 'support'] as const).map((pageName) => {
        const url = legalUrls[pageName]
        return url !== undefined && (
          <Touchable key={pageName} role="link" style={styles.link} onPress={() => openUrl(url).catch(showErrorToast)}>
            <Text variant="small" color="accent">{t(`legal.${pageName}`)}</Text>
          </Touchable>
        )
      })}
    </Row>
  )
}
