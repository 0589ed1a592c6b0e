import { useTranslation } from 'react-i18next'
import { useDialogs } from './use-dialogs'

/** The two confirmations that every area needs. Each resolves with true when the user agrees. */
export function useConfirmations() {
  const { t } = useTranslation()
  const { requestConfirmation } = useDialogs()
  return {
    confirmDelete: (name: string, message: string = t('confirm.deleteMessage')) => requestConfirmation({
      title: t('confirm.deleteTitle', { name }),
      message,
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    }),
    confirmDiscard: () => requestConfirmation({
      title: t('confirm.discardTitle'),
      message: t('confirm.discardMessage'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('actions.keepEditing'),
      isDestructive: true,
    }),
  }
}
