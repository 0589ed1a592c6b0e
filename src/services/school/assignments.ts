import type { Assignment, AssignmentState } from '@/domain/school/school'
import type { ServiceContext } from '@/services/dependencies'
import { updateAssignmentDone, upsertAssignment } from '@/db/school/assignments'
import { commitWrite } from '@/services/commit-write'

export function saveAssignment(context: ServiceContext, assignment: Assignment) {
  return commitWrite(context, ['school'], async (transaction) => {
    // This runs first, because it compares `isDone` with the stored value.
    await updateAssignmentDone(transaction, assignment, context.clock.getNow())
    await upsertAssignment(transaction, assignment)
  })
}

export function setAssignmentDone(context: ServiceContext, state: AssignmentState) {
  return commitWrite(context, ['school'], transaction => updateAssignmentDone(transaction, state, context.clock.getNow()))
}
