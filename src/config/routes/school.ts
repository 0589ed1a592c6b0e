export interface SchoolRouteParams {
  School: undefined
  Subjects: undefined
  Terms: undefined
  /** Without parameters, it shows the selected term in the current week. */
  Timetable: { termId: string, date: string } | undefined
  ExamDetail: { examId: string }
  AssignmentEditor: { assignmentId: string } | undefined
}
