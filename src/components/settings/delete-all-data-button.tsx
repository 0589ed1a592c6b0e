import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { useDeleteAllDataMutation } from '@/hooks/queries/data-transfer'
import { useDialogs } from '@/hooks/use-dialogs'

export function DeleteAllDataButton() {
  const { t } = useTranslation('settings')
  const { requestConfirmation } = useDialogs()
  const deleteAllDataMutation = useDeleteAllDataMutation()

  async function requestDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('deleteAll.title'),
      message: t('deleteAll.message'),
      confirmLabel: t('deleteAll.confirm'),
      isDestructive: true,
    })
    if (isConfirmed)
      deleteAllDataMutation.mutate()
  }

  return (
    <Button
      icon="trash-outline"
      label={t('deleteAll.action')}
      variant="danger"
      isLoading={deleteAllDataMutation.isPending}
      onPress={requestDeletion}
    />
  )
}
