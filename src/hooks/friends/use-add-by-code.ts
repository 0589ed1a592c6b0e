import type { User } from '@contracts/friends'
import { useTranslation } from 'react-i18next'
import { useChangeRelationshipMutation, useLookUpCodeMutation } from '@/hooks/queries/friends'
import { useDialogs } from '@/hooks/use-dialogs'
import { getErrorMessage, showToast } from '@/lib/toast'

/** Looks a code up, shows whose it is, and sends a request when the user confirms. */
export function useAddByCode(onRequestSent: () => void) {
  const { t } = useTranslation('friends')
  const { requestConfirmation } = useDialogs()
  const lookUpCodeMutation = useLookUpCodeMutation()
  const changeRelationshipMutation = useChangeRelationshipMutation()

  async function offerRequest({ userId, displayName: name }: User) {
    const options = { title: t('add.confirmTitle', { name }), message: t('add.confirmMessage'), confirmLabel: t('add.send') }
    if (!await requestConfirmation(options))
      return
    changeRelationshipMutation.mutate({ action: 'sendRequest', userId }, {
      onSuccess(status) {
        showToast(t(status === 'accepted' ? 'add.accepted' : 'add.sent', { name }))
        onRequestSent()
      },
    })
  }

  return {
    addByCode: (code: string) => lookUpCodeMutation.mutate(code, { onSuccess: offerRequest }),
    clearError: lookUpCodeMutation.reset,
    errorMessage: lookUpCodeMutation.error && getErrorMessage(lookUpCodeMutation.error),
    isPending: lookUpCodeMutation.isPending || changeRelationshipMutation.isPending,
  }
}
