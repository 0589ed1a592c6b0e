import type { TestContext } from '@test/support/test-context'
import type { GradeScale } from '@/domain/school/grade-scale'
import { listMonthItems } from '@test/support/agenda'
import { listPendingSummaries } from '@test/support/pending-notifications'
import { seedGrade, seedSlot, seedSubject, seedTerm } from '@test/support/school'
import { createTestContext } from '@test/support/test-context'
import { upsertHolidays } from '@/db/school/holidays'
import { getTermOverview } from '@/db/school/terms'
import { updateTimetableSlots, upsertTimetableSettings } from '@/db/school/timetable'
import { DEFAULT_TERM_ID } from '@/domain/school/term'
import { DEFAULT_TIMETABLE_SETTINGS } from '@/domain/school/timetable'
import { syncReminders } from '@/services/reminders/sync-reminders'
import { changeGradeScale } from './terms'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

describe('the classes of two terms', () => {
  beforeEach(async () => {
    const { id: termId } = await seedTerm(context, { endDate: '2027-01-26' })
    await seedSlot(context, await seedSubject(context))
    await seedSlot(context, await seedSubject(context, { termId, name: 'Art' }))
  })

  it('end with their term, or where the next term starts', async () => {
    expect(await listMonthItems(context)).toEqual(['06 Maths', '13 Maths', '20 Art'])
  })

  it('are replaced one term at a time', async () => {
    await updateTimetableSlots(context.database, { termId: DEFAULT_TERM_ID, slots: [] })
    expect(await listMonthItems(context)).toEqual(['20 Art'])
  })
})

describe('getTermOverview', () => {
  it.each([['2027-01-17', ''], ['2027-01-18', 'Spring']])('on %s selects the term named "%s"', async (todayDate, name) => {
    await seedTerm(context)
    expect(await getTermOverview(context.database, null, todayDate)).toMatchObject({ name })
  })
})

describe('class reminders', () => {
  it('skip the other week and holidays', async () => {
    context.notifications.setPermissionStatus('granted')
    const { id: termId } = await seedTerm(context, { endDate: '2027-02-28' })
    await seedSlot(context, await seedSubject(context, { termId }), { week: 'A' })
    await upsertHolidays(context.database, [{ id: 'holiday', name: 'Break', startDate: '2027-02-01', endDate: '2027-02-05' }])
    await upsertTimetableSettings(context.database, { ...DEFAULT_TIMETABLE_SETTINGS, reminderLeadMin: 10 })
    await syncReminders(context)
    expect(await listPendingSummaries(context)).toEqual(['2027-01-20 09:50 Maths · B12', '2027-02-17 09:50 Maths · B12'])
  })
})

describe('changeGradeScale to 1–6, where lower is better', () => {
  const scale: GradeScale = { kind: 'custom', min: 1, max: 6, isLowerBetter: true }

  it.each([
    ['convert', { weightedValueSum: 5, targetValue: 3.5 }],
    ['keep', { weightedValueSum: 2, targetValue: 5 }],
  ] as const)('in the mode %s gives %j', async (mode, expectedSubject) => {
    const term = await seedTerm(context)
    await seedGrade(context, await seedSubject(context, { termId: term.id, targetValue: 5 }), 2, 1)
    await changeGradeScale(context.database, { term, scale, mode })
    expect(await getTermOverview(context.database, term.id, '2027-01-13')).toMatchObject({ scale, subjects: [expectedSubject] })
  })

  it('leaves the grades of another term', async () => {
    await seedGrade(context, await seedSubject(context), 8, 1)
    await changeGradeScale(context.database, { term: await seedTerm(context), scale, mode: 'convert' })
    expect(await getTermOverview(context.database, null, '2027-01-13')).toMatchObject({ subjects: [{ weightedValueSum: 8 }] })
  })
})
