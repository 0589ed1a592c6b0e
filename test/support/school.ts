import type { TestContext } from './test-context'
import type { Assignment, Exam, Subject } from '@/domain/school/school'
import { upsertAssignment } from '@/db/school/assignments'
import { upsertExam } from '@/db/school/exams'
import { upsertGrade } from '@/db/school/grades'
import { upsertSubject } from '@/db/school/subjects'
import { toInstant } from '@/domain/date'

export async function seedSubject(context: TestContext, overrides: Partial<Subject> = {}): Promise<string> {
  const id = context.generateId()
  await upsertSubject(context.database, { id, name: 'Maths', color: 'blue', creditWeight: 6, ...overrides })
  return id
}

/** Stores an exam, by default "Midterm" on 20 January 2027 at 09:00. */
export async function seedExam(context: TestContext, subjectId: string, overrides: Partial<Exam> = {}): Promise<string> {
  const id = context.generateId()
  const startsAt = toInstant('2027-01-20', 9 * 60)
  await upsertExam(context.database, { id, subjectId, title: 'Midterm', startsAt, reminderLeadMin: null, ...overrides })
  return id
}

/** Stores an assignment, by default "Essay", due on 15 January 2027 at 18:00. */
export async function seedAssignment(context: TestContext, subjectId: string, overrides: Partial<Assignment> = {}) {
  const defaults = { title: 'Essay', dueAt: toInstant('2027-01-15', 18 * 60), isDone: false, reminderLeadMin: null }
  await upsertAssignment(context.database, { ...defaults, id: context.generateId(), subjectId, ...overrides })
}

export function seedGrade(context: TestContext, subjectId: string, value: number, weight: number) {
  return upsertGrade(context.database, { id: context.generateId(), subjectId, title: '', value, weight })
}
