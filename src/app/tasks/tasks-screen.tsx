import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TaskEntry } from '@/components/tasks/task-entry'
import { TaskList } from '@/components/tasks/task-list'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { FilterChips } from '@/components/ui/filter-chips'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Toolbar } from '@/components/ui/toolbar'
import { addDaysToDate } from '@/domain/date'
import { useDoneTasksQuery, useOpenTasksQuery } from '@/hooks/queries/tasks'
import { useTodayDate } from '@/hooks/use-clock'

function NewTaskCard() {
  const { t } = useTranslation('tasks')
  const todayDate = useTodayDate()
  const [dayOffset, setDayOffset] = useState<number | null>(null)
  const options = [
    { value: null, label: t('noDate') },
    { value: 0, label: t('dates.today') },
    { value: 1, label: t('dates.tomorrow') },
  ]

  return (
    <Card>
      <TaskEntry dueDate={dayOffset === null ? null : addDaysToDate(todayDate, dayOffset)} />
      <FilterChips options={options} value={dayOffset} onChange={setDayOffset} />
    </Card>
  )
}

function OpenTaskList() {
  const { t } = useTranslation('tasks')
  const emptyState = <EmptyState icon="checkbox-outline" title={t('empty.openTitle')} message={t('empty.openMessage')} />
  return <TaskList query={useOpenTasksQuery()} header={<NewTaskCard />} emptyState={emptyState} />
}

function DoneTaskList() {
  const { t } = useTranslation('tasks')
  const emptyState = <EmptyState icon="checkmark-done" title={t('empty.doneTitle')} message={t('empty.doneMessage')} />
  return <TaskList query={useDoneTasksQuery()} emptyState={emptyState} />
}

export function TasksScreen() {
  const { t } = useTranslation('tasks')
  const [isDone, setIsDone] = useState(false)

  return (
    <Screen title={t('areas.tasks')} isScrollable={false}>
      <Toolbar>
        <SegmentedControl
          label={t('areas.tasks')}
          options={[{ value: false, label: t('openFilter') }, { value: true, label: t('doneFilter') }]}
          value={isDone}
          onChange={setIsDone}
        />
      </Toolbar>
      {isDone ? <DoneTaskList /> : <OpenTaskList />}
    </Screen>
  )
}
