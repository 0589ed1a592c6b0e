import type { SqlExecutor } from '@/db/database'
import type { SubjectOverview } from '@/domain/school/grades'
import type { Subject } from '@/domain/school/school'
import { deleteRow, upsertRows } from '@/db/rows'

/** Selects `subjectId` and a `SubjectLabel` from a table that is joined with `subjects`. */
export const SUBJECT_COLUMNS = 'subject_id AS subjectId, subjects.name AS subjectName, subjects.color AS subjectColor'

const OWN_COLUMNS = 'id, term_id AS termId, name, color, credit_weight AS creditWeight, target_value AS targetValue'

/** The subjects of every term. */
export function listSubjects(executor: SqlExecutor) {
  return executor.listRows<Subject>(`SELECT ${OWN_COLUMNS} FROM subjects ORDER BY name COLLATE NOCASE`)
}

export function listTermSubjects(executor: SqlExecutor, termId: string) {
  return executor.listRows<SubjectOverview>(
    `SELECT ${OWN_COLUMNS}, weighted_value_sum AS weightedValueSum, weight_sum AS weightSum,
       (SELECT total(weight) FROM exams
        WHERE subject_id = subjects.id AND weight IS NOT NULL AND NOT EXISTS (SELECT 1 FROM grades WHERE exam_id = exams.id)
       ) AS remainingWeight
     FROM subjects WHERE term_id = ? ORDER BY name COLLATE NOCASE`,
    [termId],
  )
}

export function upsertSubjects(executor: SqlExecutor, subjects: readonly Subject[]) {
  return upsertRows(executor, 'subjects', subjects.map(({ id, termId, name, color, creditWeight, targetValue }) => (
    { id, termId, name, color, creditWeight, targetValue }
  )))
}

/** Counts the rows that `deleteSubject` deletes with the subject. */
export function countSubjectItems(executor: SqlExecutor, subjectId: string) {
  return executor.getRow<Record<'slotCount' | 'examCount' | 'assignmentCount' | 'gradeCount', number>>(
    `SELECT
       (SELECT count(*) FROM timetable_slots WHERE subject_id = subject.id) AS slotCount,
       (SELECT count(*) FROM exams WHERE subject_id = subject.id) AS examCount,
       (SELECT count(*) FROM assignments WHERE subject_id = subject.id) AS assignmentCount,
       (SELECT count(*) FROM grades WHERE subject_id = subject.id) AS gradeCount
     FROM (SELECT ? AS id) AS subject`,
    [subjectId],
  )
}

/** The subject's study sessions remain, without a subject. */
export function deleteSubject(executor: SqlExecutor, subjectId: string) {
  return deleteRow(executor, 'subjects', subjectId)
}
