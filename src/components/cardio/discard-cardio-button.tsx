import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { useDeleteCardioMutation } from '@/hooks/queries/cardio'
import { useDialogs } from '@/hooks/use-dialogs'

export function DiscardCardioButton({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('cardio')
  const { requestConfirmation } = useDialogs()
  const deleteCardioMutation = useDeleteCardioMutation()

  async function requestDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('timer.discardTitle'),
      message: t('confirm.deleteMessage'),
      confirmLabel: t('actions.discard'),
      isDestructive: true,
    })
    if (isConfirmed)
      deleteCardioMutation.mutate(sessionId)
  }

  return <Button label={t('timer.discard')} variant="danger" onPress={requestDiscard} />
}
