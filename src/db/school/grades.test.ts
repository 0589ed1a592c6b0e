import type { TestContext } from '@test/support/test-context'
import type { Grade } from '@/domain/school/grades'
import { seedExam, seedGrade, seedSubject } from '@test/support/school'
import { createTestContext } from '@test/support/test-context'
import { DEFAULT_TERM_ID } from '@/domain/school/term'
import { deleteExam } from './exams'
import { deleteGrade, listGradeValues, upsertGrade } from './grades'
import { listTermSubjects, upsertSubjects } from './subjects'

let context: TestContext
let grade: Grade
beforeEach(async () => {
  context = await createTestContext()
  grade = { id: 'grade', subjectId: await seedSubject(context), examId: null, title: '', value: 8, weight: 2 }
  await seedGrade(context, grade.subjectId, 5, 1)
  await upsertGrade(context.database, grade)
})

const listSubjects = () => listTermSubjects(context.database, DEFAULT_TERM_ID)

describe('the grade totals of a subject', () => {
  it('leave out a deleted grade', async () => {
    await deleteGrade(context.database, grade.id)
    expect(await listSubjects()).toMatchObject([{ weightedValueSum: 5, weightSum: 1 }])
  })

  it('follow a grade that moves to another subject', async () => {
    await upsertGrade(context.database, { ...grade, subjectId: await seedSubject(context, { name: 'Physics' }) })
    expect(await listSubjects()).toMatchObject([{ weightedValueSum: 5 }, { weightedValueSum: 16 }])
  })

  it('remain when the subject is edited', async () => {
    await upsertSubjects(context.database, (await listSubjects()).map(subject => ({ ...subject, name: 'Algebra' })))
    expect(await listSubjects()).toMatchObject([{ weightedValueSum: 21, weightSum: 3 }])
  })
})

describe('a graded exam', () => {
  let examId: string
  beforeEach(async () => {
    examId = await seedExam(context, grade.subjectId, { weight: 2 })
    await upsertGrade(context.database, { ...grade, examId })
  })

  it('is left out of remainingWeight', async () => {
    await seedExam(context, grade.subjectId, { weight: 5 })
    expect(await listSubjects()).toMatchObject([{ remainingWeight: 5 }])
  })

  it('passes a new weight to its grade', async () => {
    await seedExam(context, grade.subjectId, { id: examId, weight: 4 })
    expect(await listSubjects()).toMatchObject([{ weightedValueSum: 37, weightSum: 5 }])
  })

  it('leaves its grade when it is deleted', async () => {
    await deleteExam(context.database, examId)
    expect(await listGradeValues(context.database, DEFAULT_TERM_ID)).toContainEqual({ id: 'grade', value: 8 })
  })
})
