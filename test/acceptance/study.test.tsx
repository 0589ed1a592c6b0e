import type { TestContext } from '@test/support/test-context'
import type { StudyPlan } from '@/domain/study/study-session'
import { createScheduleLimit, loadAppGroup, seedAppGroup } from '@test/support/focus'
import { fillField, pressButton, pressRole } from '@test/support/interactions'
import { advanceClock, changeAppState, createAppContext, launchApp, quitApp, renderApp } from '@test/support/render-app'
import { seedExam, seedSubject } from '@test/support/school'
import { screen } from '@testing-library/react-native'
import { findActiveStudySession } from '@/db/study/study-sessions'
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/date'
import { DEFAULT_STUDY_PLAN } from '@/domain/study/study-session'
import { startStudySession } from '@/services/study/study-sessions'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

async function renderRunningTimer(overrides: Partial<StudyPlan> = {}) {
  await startStudySession(context, { ...DEFAULT_STUDY_PLAN, ...overrides })
  await renderApp(context, { name: 'Study' })
  await pressButton('Return to the study timer')
}

async function endSessionEarly() {
  await pressButton('End early')
  await pressButton('End session')
}

describe('study timer', () => {
  it('notifies at each phase change and completes', async () => {
    await renderApp(context, { name: 'Study' })
    await pressButton('Start studying')
    await fillField('Focus (minutes)', '10')
    await fillField('Rounds', '2')
    await pressButton('Start')
    await advanceClock(context, 25 * MS_PER_MINUTE)
    expect(context.notifications.deliveredRequests.map(request => request.title))
      .toEqual(['Time for a break', 'Back to focus', 'Session complete'])
    expect(await screen.findByText('You focused for 20 min.')).toBeOnTheScreen()
  })

  it('shows the right phase when several have passed since a force-quit', async () => {
    await renderRunningTimer()
    await quitApp(context)
    context.clock.advanceBy(70 * MS_PER_MINUTE)
    await launchApp(context)
    await pressButton('Return to the study timer')
    expect(screen.getByText('Round 3 of 4')).toBeOnTheScreen()
    expect(screen.getByRole('timer', { name: '15:00' })).toBeOnTheScreen()
  })

  it('resumes from the time at which it was paused', async () => {
    await renderRunningTimer()
    await pressButton('Pause')
    await advanceClock(context, MS_PER_HOUR)
    await pressButton('Resume')
    await advanceClock(context, MS_PER_MINUTE)
    expect(screen.getByRole('timer', { name: '24:00' })).toBeOnTheScreen()
  })

  it('shows the planned time and the subject’s progress after the end', async () => {
    await renderRunningTimer({ subjectId: await seedSubject(context) })
    await advanceClock(context, 40 * MS_PER_MINUTE)
    await endSessionEarly()
    expect(screen.getByLabelText('10:00–10:40: 35 min of 1 h 40 min')).toBeOnTheScreen()
    expect(screen.getByLabelText('Maths: 35 min')).toBeOnTheScreen()
  })

  it('skips to the break', async () => {
    await renderRunningTimer()
    await pressButton('Skip phase')
    expect(screen.getByRole('heading', { name: 'Break' })).toBeOnTheScreen()
  })

  it('counts the focus time of a session that ended early', async () => {
    await renderRunningTimer({ subjectId: await seedSubject(context) })
    await advanceClock(context, 40 * MS_PER_MINUTE)
    await endSessionEarly()
    await pressButton('Done')
    expect(screen.getByLabelText('Maths: 35 min')).toBeOnTheScreen()
    expect(screen.getByLabelText('Maths, Today, 10:00 · Ended early, 35 min')).toBeOnTheScreen()
  })
})

describe('app block', () => {
  const isBlocked = () => context.screenTime.isAppShielded('Instagram')

  let groupId: string
  beforeEach(async () => {
    const inactiveSchedule = createScheduleLimit(0, 1, [0])
    groupId = await seedAppGroup(context, { streak: 4, limits: [inactiveSchedule] })
    await renderApp(context, { name: 'Study' })
    await pressButton('Start studying')
    await pressRole('checkbox', 'Social')
    await pressButton('Start')
  })

  it('is named on the running timer', () => {
    expect(screen.getByText('Blocked until you finish: Social')).toBeOnTheScreen()
  })

  it('lifts at the end while the app is closed', async () => {
    await quitApp(context)
    context.clock.advanceBy(114 * MS_PER_MINUTE)
    expect(isBlocked()).toBe(true)

    context.clock.advanceBy(MS_PER_MINUTE)
    expect(isBlocked()).toBe(false)
  })

  it('lifts on pause', async () => {
    expect(isBlocked()).toBe(true)

    await pressButton('Pause')

    expect(isBlocked()).toBe(false)
  })

  it('returns on resume', async () => {
    await pressButton('Pause')

    await pressButton('Resume')

    expect(isBlocked()).toBe(true)
  })

  it('lifts when the session ends early', async () => {
    await endSessionEarly()
    expect(isBlocked()).toBe(false)
  })

  it('leaves the group’s streak intact', async () => {
    context.screenTime.openApp('Instagram')
    await advanceClock(context, 15 * MS_PER_HOUR)
    expect(await loadAppGroup(context, groupId)).toMatchObject({ streak: 5 })
  })

  it('offers only Close and the timer on the pause screen', async () => {
    context.screenTime.openApp('Instagram')
    await changeAppState('active')
    await screen.findByRole('heading', { name: 'You’re studying' })
    expect(screen.queryByRole('button', { name: /Continue|Ignore/ })).toBeNull()

    await pressButton('Back to the timer')
    expect(await screen.findByRole('button', { name: 'Skip phase' })).toBeOnTheScreen()
  })
})

describe('exam preparation', () => {
  beforeEach(async () => {
    const examId = await seedExam(context, await seedSubject(context))
    await renderApp(context, { name: 'ExamDetail', params: { examId } })
    for (const topic of ['Limits', 'Integrals']) {
      await fillField('Add a topic', topic)
      await pressButton('Add')
    }
  })

  it('shows the progress of the checklist', async () => {
    await pressRole('checkbox', 'Limits')
    expect(screen.getByLabelText('Prepared: 1 of 2')).toBeOnTheScreen()
  })

  it('restores a removed topic to its position with undo', async () => {
    await pressButton('Remove Limits')
    expect(screen.queryByText('Limits')).toBeNull()

    await pressButton('Undo')
    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Limits')
  })

  it('starts a session for the exam’s subject', async () => {
    await pressButton('Study this subject')
    await pressButton('Start')
    expect(await findActiveStudySession(context.database)).toMatchObject({ subjectName: 'Maths' })
  })
})
