import type { TestContext } from '@test/support/test-context'
import { seedHabit } from '@test/support/habits'
import { listPendingSummaries } from '@test/support/pending-notifications'
import { createTestContext } from '@test/support/test-context'
import { findActiveStudySession } from '@/db/study/study-sessions'
import { MS_PER_HOUR } from '@/domain/date'
import { DEFAULT_STUDY_PLAN } from '@/domain/study/study-session'
import { loadHabitStatuses } from '@/services/habits/habit-status'
import { runStudyCommand, startStudySession } from './study-sessions'
import { syncStudy } from './sync-study'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
  context.notifications.setPermissionStatus('granted')
})

describe('study notifications', () => {
  it('moves every phase change by the length of a pause', async () => {
    await startStudySession(context, { ...DEFAULT_STUDY_PLAN, roundCount: 2 })
    await runStudyCommand(context, 'pause')
    expect(await listPendingSummaries(context)).toEqual([])

    context.clock.advanceBy(MS_PER_HOUR)
    await runStudyCommand(context, 'resume')
    expect(await listPendingSummaries(context)).toEqual([
      '2027-01-13 11:25 Time for a break',
      '2027-01-13 11:30 Back to focus',
      '2027-01-13 11:55 Session complete',
    ])
  })

  it('leaves one of 64 requests free during the longest session', async () => {
    await seedHabit(context, { reminderMinutes: [18 * 60] })
    await startStudySession(context, { ...DEFAULT_STUDY_PLAN, roundCount: 12 })
    expect(await listPendingSummaries(context)).toHaveLength(63)
  })
})

describe('a habit linked to study', () => {
  beforeEach(async () => {
    await seedHabit(context, { linkedActivity: 'study' })
    await startStudySession(context, DEFAULT_STUDY_PLAN)
  })

  it('is logged once by a completed session', async () => {
    context.clock.advanceBy(3 * MS_PER_HOUR)
    await Promise.all([syncStudy(context), syncStudy(context)])
    expect(await loadHabitStatuses(context)).toMatchObject([{ todayCount: 1 }])
  })

  it('is not logged by a cancelled session', async () => {
    context.clock.advanceBy(MS_PER_HOUR)
    await runStudyCommand(context, 'cancel')
    expect(await loadHabitStatuses(context)).toMatchObject([{ todayCount: 0 }])
  })
})

describe('startStudySession', () => {
  it('keeps the active session', async () => {
    await startStudySession(context, DEFAULT_STUDY_PLAN)
    await startStudySession(context, { ...DEFAULT_STUDY_PLAN, focusMin: 50 })
    expect(await findActiveStudySession(context.database)).toMatchObject({ focusMin: 25 })
  })
})
