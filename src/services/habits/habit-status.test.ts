import type { TestContext } from '@test/support/test-context'
import { seedHabit } from '@test/support/habits'
import { createTestContext } from '@test/support/test-context'
import { listDates } from '@/domain/date'
import { loadHabitStatuses } from './habit-status'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

describe('loadHabitStatuses', () => {
  it.each([['daily', 378], ['weekly', 55], ['monthly', 13]] as const)('reads a long %s streak', async (period, streak) => {
    await seedHabit(context, { period }, listDates({ startDate: '2026-01-01', endDate: '2027-01-13' }))
    expect(await loadHabitStatuses(context)).toMatchObject([{ streak }])
  })

  it('reads the whole of a month that the heat map covers in part', async () => {
    await seedHabit(context, { period: 'monthly', targetCount: 2 }, ['2026-12-01', '2026-12-31'])
    expect(await loadHabitStatuses(context)).toMatchObject([{ streak: 1 }])
  })

  it('does not read history beyond the first missed period', async () => {
    await seedHabit(context, {}, ['2026-06-01', '2027-01-12'])
    expect(await loadHabitStatuses(context)).toMatchObject([{ habitLogs: [{ date: '2027-01-12' }] }])
  })
})
