import { usePreventRemove } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useAppNavigation } from './use-app-navigation'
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

/** Asks before the caller's screen is removed while it has unsaved input. */
export function useDiscardConfirmation(hasUnsavedInput: boolean) {
  const navigation = useAppNavigation()
  const { confirmDiscard } = useConfirmations()
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard())
      navigation.dispatch(data.action)
  })
}
