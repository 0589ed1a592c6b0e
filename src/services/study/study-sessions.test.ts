import type { TestContext } from '@test/support/test-context'
import { seedEvent } from '@test/support/agenda'
import { seedAppGroup } from '@test/support/focus'
import { seedHabit } from '@test/support/habits'
import { listPendingSummaries } from '@test/support/pending-notifications'
import { createTestContext, TEST_NOW } from '@test/support/test-context'
import { findActiveStudySession } from '@/db/study/study-sessions'
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/date'
import { applyStudyEntry, createManualSession } from '@/domain/study/study-entry'
import { DEFAULT_STUDY_PLAN } from '@/domain/study/study-session'
import { loadHabitStatuses } from '@/services/habits/habit-status'
import { findStudyContent } from '@/services/live-timers/study-content'
import { runStudyCommand, saveEndedSession, startStudySession } from './study-sessions'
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
    await seedEvent(context, { frequency: 'daily', reminderLeadMin: 0 })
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

describe('saveEndedSession', () => {
  const session = createManualSession('session', TEST_NOW)
  beforeEach(async () => {
    await seedHabit(context, { linkedActivity: 'study' })
    await saveEndedSession(context, session)
  })

  it('logs a linked habit', async () => {
    expect(await loadHabitStatuses(context)).toMatchObject([{ todayCount: 1 }])
  })

  it('moves the habit log when the date of a session changes', async () => {
    const entry = { subjectId: null, startedAt: TEST_NOW - 24 * MS_PER_HOUR, durationMin: 30 }
    await saveEndedSession(context, applyStudyEntry(session, entry))
    expect(await loadHabitStatuses(context)).toMatchObject([{ todayCount: 0 }])
  })
})

describe('a stopwatch', () => {
  beforeEach(async () => {
    const inactiveSchedule = { weekdays: [0 as const], startMinute: 0, endMinute: 60 }
    const groupId = await seedAppGroup(context, { limits: [{ type: 'schedule', ...inactiveSchedule }] })
    await startStudySession(context, { ...DEFAULT_STUDY_PLAN, mode: 'stopwatch', blockGroupIds: [groupId] })
    await context.taskScheduler.waitUntilIdle()
    context.clock.advanceBy(3 * MS_PER_HOUR)
  })

  it('blocks its app groups until it is finished', async () => {
    expect(context.screenTime.isAppShielded('Instagram')).toBe(true)

    await runStudyCommand(context, 'skip')
    await context.taskScheduler.waitUntilIdle()
    expect(context.screenTime.isAppShielded('Instagram')).toBe(false)
  })

  it('shows its elapsed time on the lock screen while paused', async () => {
    await runStudyCommand(context, 'pause')
    expect(await findStudyContent(context)).toEqual({ phases: [{ title: 'Study', detail: 'Paused · 3:00:00' }] })
  })

  it('counts up on the lock screen without the time of a pause', async () => {
    await runStudyCommand(context, 'pause')
    context.clock.advanceBy(MS_PER_HOUR)
    await runStudyCommand(context, 'resume')
    expect(await findStudyContent(context))
      .toEqual({ phases: [{ title: 'Study', detail: 'Stopwatch', startAt: TEST_NOW + MS_PER_HOUR }] })
  })
})

describe('a long break', () => {
  it('counts down on the lock screen', async () => {
    await startStudySession(context, { ...DEFAULT_STUDY_PLAN, longBreakInterval: 2 })
    context.clock.advanceBy(MS_PER_HOUR)
    expect((await findStudyContent(context))?.phases[0])
      .toMatchObject({ title: 'Long break · Study', endAt: TEST_NOW + 70 * MS_PER_MINUTE })
  })
})
