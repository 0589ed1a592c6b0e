import type { ComponentProps } from 'react'
import type { TaskOccurrence } from '@/domain/tasks/task'
import { compact } from 'es-toolkit/array/compact'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Checkbox } from '@/components/ui/checkbox'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { useSetTaskDoneMutation } from '@/hooks/queries/tasks'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useRetainedItems } from '@/hooks/use-retained-items'
import { showUndoToast } from '@/lib/toast'

function TaskRow({ occurrence, onToggle }: { occurrence: TaskOccurrence, onToggle: () => void }) {
  const { taskId, date, title, dueMinute, isRepeating, isDone } = occurrence
  const { t } = useTranslation('tasks')
  const navigation = useAppNavigation()
  const { formatRelativeDate, formatMinuteOfDay } = useFormatters()
  const todayDate = useTodayDate()
  const isOverdue = !isDone && date !== null && date < todayDate
  const details = [
    date && formatRelativeDate(date, todayDate),
    dueMinute !== null && formatMinuteOfDay(dueMinute),
    isRepeating && t('repeats'),
  ]

  return (
    <Card isList>
      <ListRow
        title={title}
        subtitle={compact(details).join(' · ') || t('noDate')}
        leading={<Checkbox label={title} isChecked={isDone} onChange={onToggle} />}
        trailing={isOverdue && <Text variant="smallBold" color="danger">{t('overdue')}</Text>}
        hasChevron={!isOverdue}
        onPress={() => navigation.navigate('TaskEditor', { taskId, date })}
      />
    </Card>
  )
}

type TaskListProps = Pick<ComponentProps<typeof List<TaskOccurrence>>, 'query' | 'header' | 'emptyState'>

export function TaskList({ query, ...listProps }: TaskListProps) {
  const { t } = useTranslation('tasks')
  const { items, retainItem, releaseItems } = useRetainedItems(query.data ?? undefined)
  const setTaskDoneMutation = useSetTaskDoneMutation()

  function restoreOccurrence(occurrence: TaskOccurrence) {
    releaseItems()
    setTaskDoneMutation.mutate(occurrence)
  }

  function toggleOccurrence(occurrence: TaskOccurrence) {
    const toggledOccurrence = { ...occurrence, isDone: !occurrence.isDone }
    const message = t(occurrence.isDone ? 'markedOpen' : 'markedDone', { title: occurrence.title })
    retainItem(toggledOccurrence)
    setTaskDoneMutation.mutate(toggledOccurrence, {
      onSuccess: () => showUndoToast(message, () => restoreOccurrence(occurrence)),
      onError: releaseItems,
    })
  }

  return (
    <List
      {...listProps}
      query={{ ...query, data: items }}
      gap={SPACING.sm}
      renderItem={occurrence => <TaskRow occurrence={occurrence} onToggle={() => toggleOccurrence(occurrence)} />}
    />
  )
}
