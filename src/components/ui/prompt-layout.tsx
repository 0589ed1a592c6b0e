import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Column } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { IconButton } from './button'

interface PromptLayoutProps extends PropsWithChildren {
  illustration: ReactNode
  title: string
  message: string
  buttons: ReactNode
  /** Keeps `buttons` on the screen while the rest scrolls. */
  hasPinnedButtons?: boolean
  /** Shows a back button. */
  onBack?: () => void
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { padding: SPACING.xs },
  content: { flexGrow: 1, gap: SPACING.xxl, padding: SPACING.xxl },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  body: { flexGrow: 1 },
})

export function PromptLayout({ illustration, title, message, buttons, hasPinnedButtons, onBack, children }: PromptLayoutProps) {
  const { t } = useTranslation()
  return (
    <SafeAreaView style={styles.screen}>
      {onBack && (
        <Column style={styles.header}><IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack} /></Column>
      )}
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="xxl" justify="center" style={styles.body}>
          <Column align="center" gap="md">
            {illustration}
            <Text role="heading" variant="display" maxFontSizeMultiplier={1.3} isCentered>{title}</Text>
            <Text color="textSecondary" isCentered>{message}</Text>
          </Column>
          {children}
        </Column>
        {!hasPinnedButtons && <Column gap="sm">{buttons}</Column>}
      </ScrollView>
      {hasPinnedButtons && <Column gap="sm" style={styles.footer}>{buttons}</Column>}
    </SafeAreaView>
  )
}
