import { useTranslation } from 'react-i18next'
import { useTheme } from '@/hooks/use-theme'
import { EmptyState } from './empty-state'
import { Column } from './layout'

interface ErrorScreenProps {
  title: string
  message: string
  onRetry: () => void
}

/** Replaces the whole app, so it uses neither navigation nor services. */
export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <Column isFlexible justify="center" style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon="alert-circle-outline"
        title={title}
        message={message}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </Column>
  )
}
