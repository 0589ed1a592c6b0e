import type { TestContext } from './test-context'
import type { Assignment, Exam, Subject } from '@/domain/school/school'
import type { Term } from '@/domain/school/term'
import type { TimetableSlot } from '@/domain/school/timetable'
import { insertRows } from '@/db/rows'
import { upsertAssignment } from '@/db/school/assignments'
import { upsertExam } from '@/db/school/exams'
import { upsertGrade } from '@/db/school/grades'
import { upsertSubjects } from '@/db/school/subjects'
import { upsertTerm } from '@/db/school/terms'
import { insertStudySession } from '@/db/study/study-sessions'
import { toInstant } from '@/domain/date'
import { PRESET_SCALES } from '@/domain/school/grade-scale'
import { DEFAULT_TERM_ID } from '@/domain/school/term'
import { applyStudyEntry, createManualSession } from '@/domain/study/study-entry'

export async function seedSubject(context: TestContext, overrides: Partial<Subject> = {}): Promise<string> {
  const id = context.generateId()
  const defaults: Subject = { id, termId: DEFAULT_TERM_ID, name: 'Maths', color: 'blue', creditWeight: 6, targetValue: null }
  await upsertSubjects(context.database, [{ ...defaults, ...overrides }])
  return id
}

/** Stores an exam, by default "Midterm" on 20 January 2027 at 09:00. */
export async function seedExam(context: TestContext, subjectId: string, overrides: Partial<Exam> = {}): Promise<string> {
  const id = context.generateId()
  const startsAt = toInstant('2027-01-20', 9 * 60)
  const defaults = { title: 'Midterm', startsAt, durationMin: null, room: '', weight: null, reminderLeadMin: null }
  await upsertExam(context.database, { ...defaults, id, subjectId, ...overrides })
  return id
}

/** Stores an assignment, by default "Essay", due on 15 January 2027 at 18:00. */
export async function seedAssignment(context: TestContext, subjectId: string, overrides: Partial<Assignment> = {}) {
  const defaults = { title: 'Essay', dueAt: toInstant('2027-01-15', 18 * 60), isDone: false, reminderLeadMin: null }
  await upsertAssignment(context.database, { ...defaults, id: context.generateId(), subjectId, ...overrides })
}

export function seedGrade(context: TestContext, subjectId: string, value: number, weight: number) {
  return upsertGrade(context.database, { id: context.generateId(), subjectId, examId: null, title: '', value, weight })
}

/** Stores a term, by default "Spring" from Monday 18 January 2027, which is in week A. */
export async function seedTerm(context: TestContext, overrides: Partial<Term> = {}): Promise<Term> {
  const dates = { startDate: '2027-01-18', endDate: null, rotationStartDate: '2027-01-18' }
  const term = { ...dates, id: context.generateId(), name: 'Spring', scale: PRESET_SCALES.ten, ...overrides }
  await upsertTerm(context.database, term)
  return term
}

/** Stores a class, by default every Wednesday from 10:00 to 11:00 in B12. */
export function seedSlot(context: TestContext, subjectId: string, overrides: Partial<TimetableSlot> = {}) {
  const slot: TimetableSlot = { subjectId, weekday: 3, week: null, startMinute: 600, endMinute: 660, room: 'B12', ...overrides }
  return insertRows(context.database, 'timetable_slots', [slot])
}

/** Stores an ended session that started at 08:00 on `date`. */
export function seedStudySession(context: TestContext, entry: { subjectId?: string, date: string, durationMin: number }) {
  const { subjectId = null, date, durationMin } = entry
  const startedAt = toInstant(date, 8 * 60)
  const session = createManualSession(context.generateId(), startedAt)
  return insertStudySession(context.database, applyStudyEntry(session, { subjectId, startedAt, durationMin }))
}
