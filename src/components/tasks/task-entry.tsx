import type { LocalDate } from '@/domain/date'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { QuickAddRow } from '@/components/ui/quick-add-row'
import { createTask } from '@/domain/tasks/task'
import { useAddTasksMutation } from '@/hooks/queries/tasks'
import { useServices } from '@/hooks/use-services'

/** One field that adds a task due on `dueDate`. A failed save returns the title to the field. */
export function TaskEntry({ dueDate }: { dueDate: LocalDate | null }) {
  const { t } = useTranslation('tasks')
  const { generateId } = useServices()
  const addTasksMutation = useAddTasksMutation()
  const [title, setTitle] = useState('')

  function addTask() {
    if (title.trim() === '')
      return
    setTitle('')
    addTasksMutation.mutate([createTask(generateId(), title.trim(), dueDate)], { onError: () => setTitle(title) })
  }

  return <QuickAddRow label={t('add')} value={title} onChangeText={setTitle} onSubmit={addTask} />
}
