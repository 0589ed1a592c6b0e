import type { GradeFilter } from '@/db/school/grades'
import type { LocalDate } from '@/domain/date'
import type { GradeOverview } from '@/domain/school/grades'
import type { AssignmentOverview, ExamFilter, ExamOverview, PrepItem } from '@/domain/school/school'
import { deleteAssignment, findAssignment, listAssignmentPage } from '@/db/school/assignments'
import { deleteExam, deletePrepItem, findExam, findNextExam, insertPrepItem, insertPrepItemAtIndex, listExamPage, listPrepItems, updatePrepItem, upsertExam } from '@/db/school/exams'
import { deleteGrade, findExamGrade, listGradePage, upsertGrade } from '@/db/school/grades'
import { countSubjectItems, deleteSubject, listSubjects, upsertSubjects } from '@/db/school/subjects'
import { useTodayDate } from '@/hooks/use-clock'
import { rootKeys } from '@/lib/query-keys'
import { saveAssignment, setAssignmentDone } from '@/services/school/assignments'
import { setStudiesHidden } from '@/services/school/hide-studies'
import { createPagedUpdate, useDatabaseMutation, useDatabaseQuery, usePagedQuery, useServiceMutation } from './base'

const schoolKeys = {
  subjects: [...rootKeys.school, 'subjects'],
  subjectItemCounts: (subjectId: string) => [...rootKeys.school, 'subject-item-counts', subjectId],
  exams: (filter: ExamFilter, todayDate: LocalDate) => [...rootKeys.school, 'exams', filter, todayDate],
  nextExam: (todayDate: LocalDate) => [...rootKeys.school, 'next-exam', todayDate],
  exam: (examId: string) => [...rootKeys.school, 'exam', examId],
  prepItems: (examId: string) => [...rootKeys.school, 'prep-items', examId],
  assignmentLists: [...rootKeys.school, 'assignments'],
  assignments: (isDone: boolean) => [...rootKeys.school, 'assignments', isDone],
  assignment: (assignmentId: string) => [...rootKeys.school, 'assignment', assignmentId],
  grades: (filter: GradeFilter) => [...rootKeys.school, 'grades', filter],
  examGrade: (examId: string) => [...rootKeys.school, 'exam-grade', examId],
}

export function useSubjectsQuery() {
  return useDatabaseQuery(schoolKeys.subjects, listSubjects)
}

export function useSubjectItemCountsQuery(subjectId: string) {
  return useDatabaseQuery(schoolKeys.subjectItemCounts(subjectId), database => countSubjectItems(database, subjectId))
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

export function useGradesQuery(filter: GradeFilter) {
  return usePagedQuery<GradeOverview>(
    schoolKeys.grades(filter),
    (database, lastGrade) => listGradePage(database, filter, lastGrade),
  )
}

export function useExamGradeQuery(examId: string) {
  return useDatabaseQuery(schoolKeys.examGrade(examId), database => findExamGrade(database, examId))
}

export function useSetStudiesHiddenMutation() {
  return useServiceMutation(setStudiesHidden)
}

export function useSaveAssignmentMutation() {
  return useServiceMutation(saveAssignment)
}

export function useDeleteAssignmentMutation() {
  return useDatabaseMutation(deleteAssignment, ['school'])
}

export function useUpdateAssignmentDoneMutation() {
  return useServiceMutation(setAssignmentDone, {
    listCacheUpdates: ({ id, isDone }) => [
      createPagedUpdate<AssignmentOverview>(schoolKeys.assignmentLists, row => row.id === id ? { ...row, isDone } : row),
    ],
  })
}

export function useSaveExamMutation() {
  return useDatabaseMutation(upsertExam, ['school'])
}

export function useDeleteExamMutation() {
  return useDatabaseMutation(deleteExam, ['school'])
}

export function useSaveGradeMutation() {
  return useDatabaseMutation(upsertGrade, ['school'])
}

export function useDeleteGradeMutation() {
  return useDatabaseMutation(deleteGrade, ['school'])
}

export function useAddPrepItemMutation() {
  return useDatabaseMutation(insertPrepItem, ['prepItems'])
}

export function useRestorePrepItemMutation() {
  return useDatabaseMutation(insertPrepItemAtIndex, ['prepItems'])
}

export function useUpdatePrepItemMutation() {
  return useDatabaseMutation(updatePrepItem, ['prepItems'], {
    listCacheUpdates: prepItem => [{
      queryKey: schoolKeys.prepItems(prepItem.examId),
      updateData: (items: PrepItem[]) => items.map(item => item.id === prepItem.id ? prepItem : item),
    }],
  })
}

export function useDeletePrepItemMutation() {
  return useDatabaseMutation(deletePrepItem, ['prepItems'])
}

export function useSaveSubjectsMutation() {
  return useDatabaseMutation(upsertSubjects, ['school'])
}

export function useDeleteSubjectMutation() {
  return useDatabaseMutation(deleteSubject, ['school'])
}
