export interface TasksRouteParams {
  Tasks: undefined
  /** `date` is the due date of the occurrence that was opened. */
  TaskEditor: { taskId: string, date: string | null }
}
