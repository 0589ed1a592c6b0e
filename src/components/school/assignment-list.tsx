import type { ReactNode } from 'react'
import type { AssignmentOverview } from '@/domain/school/school'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Checkbox } from '@/components/ui/checkbox'
import { ColorDot } from '@/components/ui/color-dot'
import { EmptyState } from '@/components/ui/empty-state'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { useAssignmentsQuery, useUpdateAssignmentDoneMutation } from '@/hooks/queries/school'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useClockValue } from '@/hooks/use-clock'
import { useDateTimeFormatter } from '@/hooks/use-date-time-formatter'
import { useRetainedItems } from '@/hooks/use-retained-items'
import { showUndoToast } from '@/lib/toast'
import { ListControls } from './list-controls'

function AssignmentRow({ assignment, onToggle }: { assignment: AssignmentOverview, onToggle: () => void }) {
  const { id: assignmentId, title, subjectName, subjectColor, dueAt } = assignment
  const { t } = useTranslation('school')
  const navigation = useAppNavigation()
  const formatDateTime = useDateTimeFormatter()
  const isOverdue = useClockValue(now => !assignment.isDone && dueAt < now)

  return (
    <Card isList>
      <ListRow
        title={title}
        subtitle={`${subjectName} · ${formatDateTime(dueAt)}`}
        leading={<Checkbox label={title} isChecked={assignment.isDone} onChange={onToggle} />}
        trailing={isOverdue
          ? <Text variant="smallBold" color="danger">{t('assignment.overdue')}</Text>
          : <ColorDot color={subjectColor} />}
        onPress={() => navigation.navigate('AssignmentEditor', { assignmentId })}
      />
    </Card>
  )
}

export function AssignmentList({ header }: { header: ReactNode }) {
  const { t } = useTranslation('school')
  const navigation = useAppNavigation()
  const [isDone, setIsDone] = useState(false)
  const createAssignment = () => navigation.navigate('AssignmentEditor')
  const query = useAssignmentsQuery({ isDone })
  const { items, retainItem, releaseItems } = useRetainedItems(query.data)
  const updateAssignmentDoneMutation = useUpdateAssignmentDoneMutation()

  function changeFilter(nextIsDone: boolean) {
    releaseItems()
    setIsDone(nextIsDone)
  }

  function restoreAssignment(assignment: AssignmentOverview) {
    releaseItems()
    updateAssignmentDoneMutation.mutate(assignment)
  }

  function toggleAssignment(assignment: AssignmentOverview) {
    const message = t(assignment.isDone ? 'assignment.markedOpen' : 'assignment.markedDone', { title: assignment.title })
    retainItem({ ...assignment, isDone: !assignment.isDone })
    updateAssignmentDoneMutation.mutate({ id: assignment.id, isDone: !assignment.isDone }, {
      onSuccess: () => showUndoToast(message, () => restoreAssignment(assignment)),
    })
  }

  return (
    <List
      query={{ ...query, data: items }}
      gap={SPACING.sm}
      header={(
        <>
          {header}
          <ListControls
            options={[{ value: false, label: t('assignment.openFilter') }, { value: true, label: t('assignment.doneFilter') }]}
            value={isDone}
            addLabel={t('assignment.new')}
            onChange={changeFilter}
            onAdd={createAssignment}
          />
        </>
      )}
      renderItem={assignment => <AssignmentRow assignment={assignment} onToggle={() => toggleAssignment(assignment)} />}
      emptyState={(
        <EmptyState
          icon="clipboard-outline"
          title={t(isDone ? 'assignment.emptyDoneTitle' : 'assignment.emptyOpenTitle')}
          message={t('assignment.emptyMessage')}
          action={{ label: t('assignment.create'), onPress: createAssignment }}
        />
      )}
    />
  )
}
