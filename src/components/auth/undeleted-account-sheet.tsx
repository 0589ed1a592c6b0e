import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useAccountDeletionStatusQuery, useKeepAccountMutation, useSignInAndDeleteAccountMutation } from '@/hooks/queries/account'
import { showToast } from '@/lib/toast'
import { ProviderButtons } from './provider-buttons'

/**
 * Opens when Delete all data has deleted the local data without a session that could delete the account. After an offline
 * deletion, that status can arrive after onboarding.
 */
export function UndeletedAccountSheet() {
  const { t } = useTranslation('auth')
  const isFocused = useIsFocused()
  const { data: status } = useAccountDeletionStatusQuery()
  const signInAndDeleteAccountMutation = useSignInAndDeleteAccountMutation()
  const keepAccountMutation = useKeepAccountMutation()
  const keepAccount = () => keepAccountMutation.mutate(undefined, { onSuccess: () => showToast(t('deletion.kept')) })
  const reportDeletion = (isDeleted: boolean) => isDeleted && showToast(t('deletion.done'))
  return isFocused && status === 'signInRequired' && (
    <Sheet title={t('deletion.title')} onClose={keepAccount}>
      <Text color="textSecondary">{t('deletion.message')}</Text>
      <ProviderButtons
        mutation={signInAndDeleteAccountMutation}
        onSelect={provider => signInAndDeleteAccountMutation.mutate(provider, { onSuccess: reportDeletion })}
      />
      <Button label={t('deletion.keep')} variant="ghost" onPress={keepAccount} />
    </Sheet>
  )
}
