import type { StoredHabit } from '@/domain/habits/habit'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { useSubjectDeletionConfirmation } from '@/hooks/feed/use-subject-deletion-confirmation'
import { useDeleteHabitMutation, useSetHabitArchivedMutation } from '@/hooks/queries/habits'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useDialogs } from '@/hooks/use-dialogs'

export function HabitMenuButton({ habit }: { habit: StoredHabit }) {
  const { t } = useTranslation('habits')
  const navigation = useAppNavigation()
  const { showMenu } = useDialogs()
  const confirmDelete = useSubjectDeletionConfirmation(habit.id)
  const setHabitArchivedMutation = useSetHabitArchivedMutation()
  const deleteHabitMutation = useDeleteHabitMutation()

  async function requestDeletion() {
    if (await confirmDelete(habit.name, t('deleteMessage')))
      deleteHabitMutation.mutate(habit.id)
  }

  function showHabitMenu() {
    const openEditor = () => navigation.navigate('HabitEditor', { habitId: habit.id })
    const toggleArchived = () => setHabitArchivedMutation.mutate({ habitId: habit.id, isArchived: !habit.isArchived })
    showMenu({
      title: habit.name,
      actions: [
        { label: t('actions.edit'), icon: 'create-outline', onPress: openEditor },
        { label: t(habit.isArchived ? 'archive.restore' : 'archive.action'), icon: 'archive-outline', onPress: toggleArchived },
        { label: t('actions.delete'), icon: 'trash-outline', isDestructive: true, onPress: requestDeletion },
      ],
    })
  }

  return <IconButton icon="ellipsis-horizontal" label={t('actions.optionsFor', { name: habit.name })} onPress={showHabitMenu} />
}
