import type { SqlExecutor } from '@/db/database'
import type { LocalDate } from '@/domain/date'
import type { GradeOverview } from '@/domain/school/grades'
import type { AssignmentOverview, ExamFilter, ExamOverview } from '@/domain/school/school'
import { findAssignment, listAssignmentPage } from '@/db/school/assignments'
import { findExam, findNextExam, listExamPage, listPrepItems } from '@/db/school/exams'
import { listGradePage } from '@/db/school/grades'
import { countSubjectItems, listSubjects } from '@/db/school/subjects'
import { getTimetable } from '@/db/school/timetable'
import { useTodayDate } from '@/hooks/use-clock'
import { rootKeys } from '@/lib/query-keys'
import { useDatabaseQuery, usePagedQuery } from './base'
import { useReminderSourceMutation } from './reminders'

const schoolKeys = {
  subjects: [...rootKeys.school, 'subjects'],
  subjectItemCounts: (subjectId: string) => [...rootKeys.school, 'subject-item-counts', subjectId],
  timetable: [...rootKeys.school, 'timetable'],
  exams: (filter: ExamFilter, todayDate: LocalDate) => [...rootKeys.school, 'exams', filter, todayDate],
  nextExam: (todayDate: LocalDate) => [...rootKeys.school, 'next-exam', todayDate],
  exam: (examId: string) => [...rootKeys.school, 'exam', examId],
  prepItems: (examId: string) => [...rootKeys.school, 'prep-items', examId],
  assignments: (isDone: boolean) => [...rootKeys.school, 'assignments', isDone],
  assignment: (assignmentId: string) => [...rootKeys.school, 'assignment', assignmentId],
  grades: (subjectId: string | null) => [...rootKeys.school, 'grades', subjectId],
}

export function useSubjectsQuery() {
  return useDatabaseQuery(schoolKeys.subjects, listSubjects)
}

export function useSubjectItemCountsQuery(subjectId: string) {
  return useDatabaseQuery(schoolKeys.subjectItemCounts(subjectId), database => countSubjectItems(database, subjectId))
}

export function useTimetableQuery() {
  return useDatabaseQuery(schoolKeys.timetable, getTimetable)
}

export function useExamsQuery(filter: ExamFilter) {
  const todayDate = useTodayDate()
  return usePagedQuery<ExamOverview>(
    schoolKeys.exams(filter, todayDate),
    (database, lastExam) => listExamPage(database, filter, todayDate, lastExam),
  )
}

export function useNextExamQuery() {
  const todayDate = useTodayDate()
  return useDatabaseQuery(schoolKeys.nextExam(todayDate), database => findNextExam(database, todayDate))
}

export function useExamQuery(examId: string) {
  return useDatabaseQuery(schoolKeys.exam(examId), database => findExam(database, examId))
}

export function usePrepItemsQuery(examId: string) {
  return useDatabaseQuery(schoolKeys.prepItems(examId), database => listPrepItems(database, examId))
}

export function useAssignmentsQuery({ isDone }: { isDone: boolean }) {
  return usePagedQuery<AssignmentOverview>(
    schoolKeys.assignments(isDone),
    (database, lastAssignment) => listAssignmentPage(database, isDone, lastAssignment),
  )
}

export function useAssignmentQuery(assignmentId: string) {
  return useDatabaseQuery(schoolKeys.assignment(assignmentId), database => findAssignment(database, assignmentId))
}

export function useGradesQuery(subjectId: string | null) {
  return usePagedQuery<GradeOverview>(
    schoolKeys.grades(subjectId),
    (database, lastGrade) => listGradePage(database, subjectId, lastGrade),
  )
}

/** Runs a write from src/db/school. The agenda, the study screens and reminders all show school data. */
export function useSchoolMutation<Params>(writeData: (transaction: SqlExecutor, params: Params) => Promise<void>) {
  return useReminderSourceMutation(writeData, [rootKeys.school, rootKeys.agenda, rootKeys.study])
}
