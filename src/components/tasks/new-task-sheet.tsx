import { useTranslation } from 'react-i18next'
import { NameSheet } from '@/components/form/name-sheet'
import { createTask } from '@/domain/tasks/task'
import { useAddTasksMutation } from '@/hooks/queries/tasks'
import { useTodayDate } from '@/hooks/use-clock'
import { useServices } from '@/hooks/use-services'
import { showToast } from '@/lib/toast'

/** Adds a task that is due today. */
export function NewTaskSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['dashboard', 'tasks'])
  const { generateId } = useServices()
  const todayDate = useTodayDate()
  const addTasksMutation = useAddTasksMutation()

  async function addTask(title: string) {
    await addTasksMutation.mutateAsync([createTask(generateId(), title, todayDate)])
    showToast(t('quickAdd.taskAdded'))
  }

  return <NameSheet title={t('quickAdd.taskTitle')} label={t('tasks:form.title')} onSubmit={addTask} onClose={onClose} />
}
