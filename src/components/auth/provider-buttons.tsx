import type { ProviderName } from '@contracts/auth'
import { noop } from 'es-toolkit/function/noop'
import { useTranslation } from 'react-i18next'
import { ApiError } from '@/api/api-error'
import { LegalLinks } from '@/components/settings/legal-links'
import { Button } from '@/components/ui/button'
import { Column } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useServices } from '@/hooks/use-services'
import { useTheme } from '@/hooks/use-theme'
import { UserFacingError } from '@/lib/user-facing-error'

interface ProviderButtonsProps {
  caption?: string
  /** The mutation that `onSelect` starts. */
  mutation: { isPending: boolean, error: Error | null }
  onSelect: (provider: ProviderName) => void
}

/** One button for each provider that this platform and build offer. */
export function ProviderButtons({ caption, mutation, onSelect }: ProviderButtonsProps) {
  const { t } = useTranslation('auth')
  const { identityProviders, AppleSignInButton } = useServices()
  const { isDark } = useTheme()

  function describeFailure(error: Error) {
    if (error instanceof ApiError)
      return t(error.code === 'no_connection' ? 'signIn.unreachable' : 'signIn.failed')
    return error instanceof UserFacingError ? error.userMessage : t('signIn.failed')
  }

  if (!identityProviders.apple && !identityProviders.google)
    return <Text variant="small" color="textSecondary" isCentered>{t('signIn.unavailable')}</Text>
  if (mutation.isPending)
    return <Button label={t('signIn.pending')} variant="secondary" isLoading onPress={noop} />
  return (
    <Column gap="sm">
      {caption !== undefined && <Text variant="small" color="textSecondary" isCentered>{caption}</Text>}
      {mutation.error && (
        <Notice tone="danger" icon="alert-circle-outline" message={describeFailure(mutation.error)} />
      )}
      {identityProviders.apple && <AppleSignInButton isDark={isDark} onPress={() => onSelect('apple')} />}
      {identityProviders.google && (
        <Button label={t('signIn.google')} icon="logo-google" variant="secondary" onPress={() => onSelect('google')} />
      )}
      <LegalLinks />
    </Column>
  )
}
