import type { CheckTarget } from '@/domain/agenda/agenda-item'
import type { ServiceContext } from '@/services/dependencies'
import { updateAssignmentDone } from '@/db/school/assignments'
import { commitWrite } from '@/services/commit-write'
import { setTaskDone } from '@/services/tasks/complete-task'

export function checkAgendaItem(context: ServiceContext, { checkTarget, isDone }: { checkTarget: CheckTarget, isDone: boolean }) {
  if (checkTarget.kind === 'task')
    return setTaskDone(context, { ...checkTarget, isDone })
  const { assignmentId: id } = checkTarget
  return commitWrite(context, ['school'], transaction => updateAssignmentDone(transaction, { id, isDone }))
}
