import type { User } from '@contracts/friends'
import { useTranslation } from 'react-i18next'
import { useCodeLookupMutation, useRelationshipMutation } from '@/hooks/queries/friends'
import { useDialogs } from '@/hooks/use-dialogs'
import { getErrorMessage, showToast } from '@/lib/toast'

/** Looks a code up, shows whose it is, and sends a request when the user confirms. */
export function useAddByCode(onRequestSent: () => void) {
  const { t } = useTranslation('friends')
  const { requestConfirmation } = useDialogs()
  const lookup = useCodeLookupMutation()
  const relationship = useRelationshipMutation()

  async function offerRequest({ userId, displayName: name }: User) {
    const options = { title: t('add.confirmTitle', { name }), message: t('add.confirmMessage'), confirmLabel: t('add.send') }
    if (!await requestConfirmation(options))
      return
    relationship.mutate({ action: 'sendRequest', userId }, {
      onSuccess() {
        showToast(t('add.sent', { name }))
        onRequestSent()
      },
    })
  }

  return {
    addByCode: (code: string) => lookup.mutate(code, { onSuccess: offerRequest }),
    clearError: lookup.reset,
    errorMessage: lookup.error && getErrorMessage(lookup.error),
    isPending: lookup.isPending || relationship.isPending,
  }
}
