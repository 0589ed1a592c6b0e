export interface SchoolRouteParams {
  School: undefined
  Subjects: undefined
  Timetable: undefined
  ExamDetail: { examId: string }
  AssignmentEditor: { assignmentId: string } | undefined
}
