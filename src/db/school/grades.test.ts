import type { TestContext } from '@test/support/test-context'
import type { Grade } from '@/domain/school/grades'
import { seedGrade, seedSubject } from '@test/support/school'
import { createTestContext } from '@test/support/test-context'
import { deleteGrade, upsertGrade } from './grades'
import { listSubjects, upsertSubject } from './subjects'

let context: TestContext
let grade: Grade
beforeEach(async () => {
  context = await createTestContext()
  grade = { id: 'grade', subjectId: await seedSubject(context), title: '', value: 8, weight: 2 }
  await seedGrade(context, grade.subjectId, 5, 1)
  await upsertGrade(context.database, grade)
})

describe('the grade totals of a subject', () => {
  it('leave out a deleted grade', async () => {
    await deleteGrade(context.database, grade.id)
    expect(await listSubjects(context.database)).toMatchObject([{ weightedValueSum: 5, weightSum: 1 }])
  })

  it('follow a grade that moves to another subject', async () => {
    await upsertGrade(context.database, { ...grade, subjectId: await seedSubject(context, { name: 'Physics' }) })
    expect(await listSubjects(context.database)).toMatchObject([{ weightedValueSum: 5 }, { weightedValueSum: 16 }])
  })

  it('remain when the subject is edited', async () => {
    await upsertSubject(context.database, { id: grade.subjectId, name: 'Algebra', color: 'red', creditWeight: 3 })
    expect(await listSubjects(context.database)).toMatchObject([{ weightedValueSum: 21, weightSum: 3 }])
  })
})
