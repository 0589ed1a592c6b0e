import type { TestContext } from '@test/support/test-context'
import type { TimerKind } from '@/platform/live-timer'
import { seedTask } from '@test/support/agenda'
import { seedActiveWorkout, SQUAT_ID } from '@test/support/gym'
import { seedHabit } from '@test/support/habits'
import { fillField, pressButton, pressRole, runAndFlush } from '@test/support/interactions'
import { advanceClock, createAppContext, launchApp, quitApp, relaunchApp, renderApp } from '@test/support/render-app'
import { TEST_NOW } from '@test/support/test-context'
import { screen } from '@testing-library/react-native'
import { listDoneTaskPage } from '@/db/tasks/tasks'
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/date'
import { DEFAULT_STUDY_PLAN } from '@/domain/study/study-session'
import { startCardio } from '@/services/cardio/active-cardio'
import { findHabitStatus } from '@/services/habits/habit-status'
import { deleteAllData } from '@/services/settings/delete-all-data'
import { startStudySession } from '@/services/study/study-sessions'

const BENCH_SET = 'Bench Press (Barbell) set'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

const findPhases = (kind: TimerKind) => context.liveTimer.shownTimers.get(kind)?.phases
const pressDone = () => runAndFlush(() => context.notifications.pressDone(context.notifications.deliveredRequests[0]!))

describe('the rest timer', () => {
  beforeEach(async () => {
    await seedActiveWorkout(context, [{ setCount: 2 }, { exerciseId: SQUAT_ID, setCount: 1 }])
    await renderApp(context)
    await fillField(`${BENCH_SET} 1, Weight`, '80')
    await pressRole('checkbox', `${BENCH_SET} 1`)
    expect(findPhases('rest')).toHaveLength(1)
  })

  it('counts down beside the next set', () => {
    expect(findPhases('rest')).toEqual([
      { title: 'Rest', detail: 'Next: Bench Press (Barbell) · 80\u00A0kg × 10', startAt: TEST_NOW, endAt: TEST_NOW + 90_000 },
    ])
  })

  it('follows an edit of the next set', async () => {
    await fillField(`${BENCH_SET} 2, Weight`, '85')

    expect(findPhases('rest')).toMatchObject([{ detail: 'Next: Bench Press (Barbell) · 85\u00A0kg × 10' }])
  })

  it('names the next exercise after the last set of one', async () => {
    await pressRole('checkbox', `${BENCH_SET} 2`)

    expect(findPhases('rest')).toMatchObject([{ detail: 'Next: Squat (Barbell) · 10 reps' }])
  })

  it('reports that every set is done', async () => {
    await pressRole('checkbox', `${BENCH_SET} 2`)
    await pressRole('checkbox', 'Squat (Barbell) set 1')

    expect(findPhases('rest')).toMatchObject([{ detail: 'All sets done' }])
  })

  it('ends when the rest is skipped', async () => {
    expect(findPhases('rest')).toBeDefined()

    await pressButton(/^Skip/)

    expect(findPhases('rest')).toBeUndefined()
  })

  it('ends at a relaunch after the rest is over', async () => {
    expect(findPhases('rest')).toBeDefined()

    await quitApp(context)
    context.clock.advanceBy(MS_PER_HOUR)
    await launchApp(context)

    expect(findPhases('rest')).toBeUndefined()
  })

  it('returns at a relaunch after the system has removed it', async () => {
    context.liveTimer.shownTimers.clear()

    await relaunchApp(context)

    expect(findPhases('rest')).toHaveLength(1)
  })

  it('ends with Delete all data', async () => {
    expect(findPhases('rest')).toBeDefined()

    await runAndFlush(() => deleteAllData(context))

    expect(findPhases('rest')).toBeUndefined()
  })
})

describe('the rest timer of a superset', () => {
  it('names the first exercise of the next round', async () => {
    await seedActiveWorkout(context, [{ supersetId: 'a' }, { exerciseId: SQUAT_ID, supersetId: 'a' }])
    await renderApp(context)

    await pressRole('checkbox', `${BENCH_SET} 1`)
    await pressRole('checkbox', 'Squat (Barbell) set 1')

    expect(findPhases('rest')).toMatchObject([{ detail: 'Next: Bench Press (Barbell) · 10 reps' }])
  })
})

describe('the study timer', () => {
  beforeEach(async () => {
    await startStudySession(context, { ...DEFAULT_STUDY_PLAN, roundCount: 2 })
    await renderApp(context, { name: 'StudyTimer' })
    expect(findPhases('study')).toHaveLength(3)
  })

  it('holds every remaining phase, so that it advances without the app', () => {
    expect(findPhases('study')).toMatchObject([
      { title: 'Focus · Study', detail: 'Round 1 of 2', endAt: TEST_NOW + 25 * MS_PER_MINUTE },
      { title: 'Break · Study', endAt: TEST_NOW + 30 * MS_PER_MINUTE },
      { title: 'Focus · Study', detail: 'Round 2 of 2', endAt: TEST_NOW + 55 * MS_PER_MINUTE },
    ])
  })

  it('has no clock while paused', async () => {
    await advanceClock(context, MS_PER_MINUTE)
    await pressButton('Pause')

    expect(findPhases('study')).toEqual([{ title: 'Study', detail: 'Paused · 24:00' }])
  })

  it('ends with the session', async () => {
    expect(findPhases('study')).toBeDefined()

    await advanceClock(context, MS_PER_HOUR)

    expect(findPhases('study')).toBeUndefined()
  })
})

describe('the cardio timer', () => {
  beforeEach(async () => {
    await startCardio(context, { sessionId: 'run', type: 'running' })
    await renderApp(context)
    await runAndFlush(() => context.liveTimer.tapTimer('cardio'))
  })

  it('opens its session on a tap', () => {
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen()
  })

  it('counts up without the time of a pause', async () => {
    await advanceClock(context, 10 * MS_PER_MINUTE)
    await pressButton('Pause')
    await advanceClock(context, 5 * MS_PER_MINUTE)
    await pressButton('Resume')

    expect(findPhases('cardio')).toEqual([{ title: 'Run', detail: 'Cardio', startAt: TEST_NOW + 5 * MS_PER_MINUTE }])
  })
})

describe('done on a habit reminder', () => {
  let habitId: string
  beforeEach(async () => {
    habitId = await seedHabit(context, { reminderMinutes: [22 * 60] })
    await renderApp(context)
    await advanceClock(context, 12 * MS_PER_HOUR)
  })

  it('checks the habit', async () => {
    await pressDone()

    expect(screen.getByRole('checkbox', { name: 'Log Read today' })).toBeChecked()
  })

  it('logs once when it is reported twice', async () => {
    await pressDone()
    await pressDone()

    expect(await findHabitStatus(context, habitId)).toMatchObject({ totalCount: 1 })
  })

  it('logs the reminder’s own date after midnight', async () => {
    await advanceClock(context, 3 * MS_PER_HOUR)

    await pressDone()

    expect(await findHabitStatus(context, habitId)).toMatchObject({ habitLogs: [{ date: '2027-01-13' }] })
  })
})

describe('done on a reminder of a daily task', () => {
  beforeEach(async () => {
    await seedTask(context, { frequency: 'daily', dueMinute: 22 * 60, reminderLeadMin: 0 })
    await renderApp(context, { name: 'Tasks' })
    await advanceClock(context, 12 * MS_PER_HOUR)
  })

  it('completes one occurrence when it is reported twice', async () => {
    await pressDone()
    await pressDone()

    expect(screen.getByRole('button', { name: 'Call the landlord, Tomorrow · 22:00 · Repeats' })).toBeOnTheScreen()
  })

  it('completes the reminder’s own occurrence after midnight', async () => {
    await advanceClock(context, 3 * MS_PER_HOUR)

    await pressDone()

    expect(await listDoneTaskPage(context.database, null)).toMatchObject([{ dueDate: '2027-01-13' }])
  })
})
