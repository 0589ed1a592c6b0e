import type { SqlExecutor } from '@/db/database'
import type { GradeScale, ScaleChangeMode } from '@/domain/school/grade-scale'
import type { Subject } from '@/domain/school/school'
import type { Term } from '@/domain/school/term'
import type { TimetableSettings } from '@/domain/school/timetable'
import type { ServiceContext } from '@/services/dependencies'
import { listGradeValues, updateGradeValues } from '@/db/school/grades'
import { listTermSubjects, upsertSubjects } from '@/db/school/subjects'
import { upsertTerm } from '@/db/school/terms'
import { upsertTimetableSettings } from '@/db/school/timetable'
import { convertGrade } from '@/domain/school/grade-scale'
import { commitWrite } from '@/services/commit-write'

/** Stores `term` with a copy of each of `subjects`, without their classes and grades, and selects it. */
export async function createTerm(context: ServiceContext, { term, subjects }: { term: Term, subjects: readonly Subject[] }) {
  await commitWrite(context, ['school'], async (transaction) => {
    await upsertTerm(transaction, term)
    await upsertSubjects(transaction, subjects.map(subject => ({ ...subject, id: context.generateId(), termId: term.id })))
  })
  context.settingsStore.setState({ schoolTermId: term.id })
}

export async function changeGradeScale(
  transaction: SqlExecutor,
  { term, scale, mode }: { term: Term, scale: GradeScale, mode: ScaleChangeMode },
) {
  await upsertTerm(transaction, { ...term, scale })
  if (mode === 'keep')
    return
  const convertValue = (value: number) => convertGrade(value, term.scale, scale)
  const grades = await listGradeValues(transaction, term.id)
  await updateGradeValues(transaction, grades.map(({ id, value }) => ({ id, value: convertValue(value) })))
  const subjects = await listTermSubjects(transaction, term.id)
  await upsertSubjects(transaction, subjects.map(subject => (
    { ...subject, targetValue: subject.targetValue === null ? null : convertValue(subject.targetValue) }
  )))
}

/** `term` carries the week rotation. `settings` apply to every term. */
export async function saveTimetableSettings(
  transaction: SqlExecutor,
  { term, settings }: { term: Term, settings: TimetableSettings },
) {
  await upsertTerm(transaction, term)
  await upsertTimetableSettings(transaction, settings)
}
