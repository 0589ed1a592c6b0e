import type { TestContext } from '@test/support/test-context'
import { listMonthItems } from '@test/support/agenda'
import { openReleaseFixture } from '@test/support/release-fixture'
import { seedAssignment, seedSubject } from '@test/support/school'
import { createTestContext } from '@test/support/test-context'
import { findAssignment } from '@/db/school/assignments'
import { getTrailingRange, MS_PER_HOUR, toInstant } from '@/domain/date'
import { loadAgenda } from '@/services/agenda/agenda-items'
import { checkAgendaItem } from '@/services/agenda/check-item'
import { loadHomeTotals } from '@/services/dashboard/home-totals'
import { saveAssignment } from './assignments'

const TODAY_DATE = '2027-01-13'

async function listTodayAssignments(context: TestContext) {
  const itemsByDate = await loadAgenda(context, getTrailingRange(TODAY_DATE, 1))
  return (itemsByDate[TODAY_DATE] ?? []).filter(item => item.kind === 'assignment')
}

describe('an overdue assignment', () => {
  let context: TestContext
  let subjectId: string
  beforeEach(async () => {
    context = await createTestContext()
    subjectId = await seedSubject(context)
    await seedAssignment(context, subjectId, { id: 'essay', dueAt: toInstant('2027-01-11', 18 * 60) })
  })

  const checkEssay = () => checkAgendaItem(context, { checkTarget: { kind: 'assignment', assignmentId: 'essay' }, isDone: true })

  it('is listed today with its due date and without a time', async () => {
    expect(await listTodayAssignments(context)).toMatchObject([{ title: 'Essay', missedDate: '2027-01-11', time: null }])
  })

  it('is not listed while Studies are hidden', async () => {
    expect(await listTodayAssignments(context)).toHaveLength(1)

    context.settingsStore.setState({ isStudiesHidden: true })

    expect(await listTodayAssignments(context)).toEqual([])
  })

  it('keeps its position in today’s items when it is checked', async () => {
    await seedAssignment(context, subjectId, { title: 'Report', dueAt: toInstant('2027-01-12', 18 * 60) })

    await checkEssay()

    expect(await listTodayAssignments(context)).toMatchObject([{ title: 'Essay', isDone: true }, { title: 'Report' }])
  })

  it('stays on its due date and its completion date on later days', async () => {
    await checkEssay()

    context.clock.advanceBy(48 * MS_PER_HOUR)

    expect(await listMonthItems(context)).toEqual(['11 Essay', '13 Essay'])
  })

  it('keeps its completion date when it is edited on a later day', async () => {
    await checkEssay()
    context.clock.advanceBy(48 * MS_PER_HOUR)

    await saveAssignment(context, { ...(await findAssignment(context.database, 'essay'))!, title: 'Paper' })

    expect(await listMonthItems(context)).toEqual(['11 Paper', '13 Paper'])
  })

  it('counts in the totals of its completion date', async () => {
    await checkEssay()

    const { today } = await loadHomeTotals(context.database, { todayDate: TODAY_DATE, weekStartsOn: 1 })

    expect(today).toMatchObject({ doneAssignmentCount: 1 })
  })
})

describe.each(['1.0.0', '1.1.0'])('the assignments of release %s', (version) => {
  it('list the overdue one today', async () => {
    expect(await listTodayAssignments(await openReleaseFixture(version)))
      .toMatchObject([{ title: 'Worksheet 2', missedDate: '2027-01-12', isDone: false }])
  })
})
