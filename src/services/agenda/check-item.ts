import type { CheckTarget } from '@/domain/agenda/agenda-item'
import type { ServiceContext } from '@/services/dependencies'
import { setAssignmentDone } from '@/services/school/assignments'
import { setTaskDone } from '@/services/tasks/complete-task'

export function checkAgendaItem(context: ServiceContext, { checkTarget, isDone }: { checkTarget: CheckTarget, isDone: boolean }) {
  if (checkTarget.kind === 'task')
    return setTaskDone(context, { ...checkTarget, isDone })
  return setAssignmentDone(context, { id: checkTarget.assignmentId, isDone })
}
