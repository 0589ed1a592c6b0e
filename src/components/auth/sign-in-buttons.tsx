import type { ProviderName } from '@contracts/auth'
import type { UnsentMessages } from '@/services/auth/sign-in'
import { useTranslation } from 'react-i18next'
import { useSignInMutation } from '@/hooks/queries/account'
import { useDialogs } from '@/hooks/use-dialogs'
import { ProviderButtons } from './provider-buttons'

export function SignInButtons({ caption, onSignedIn }: { caption?: string, onSignedIn?: () => void }) {
  const { t } = useTranslation('auth')
  const { requestConfirmation } = useDialogs()
  const signInMutation = useSignInMutation()

  function confirmDeletion({ senderName, count }: UnsentMessages) {
    return requestConfirmation({
      title: t('switchAccount.title'),
      message: t('switchAccount.message', { senderName, count }),
      confirmLabel: t('switchAccount.confirm'),
      isDestructive: true,
    })
  }

  function signInWith(provider: ProviderName) {
    signInMutation.mutate({ provider, confirmDeletion }, { onSuccess: isSignedIn => isSignedIn && onSignedIn?.() })
  }

  return <ProviderButtons caption={caption} mutation={signInMutation} onSelect={signInWith} />
}
