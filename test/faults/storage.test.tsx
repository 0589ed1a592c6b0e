import type { TestContext } from '@test/support/test-context'
import type { RouteTarget } from '@/config/routes'
import { sqlProbe } from '@test/support/app-activity'
import { seedAppGroup } from '@test/support/focus'
import { seedActiveWorkout } from '@test/support/gym'
import { seedHabit } from '@test/support/habits'
import { fillField, flushUpdates, pressButton, pressRole, runAndFlush } from '@test/support/interactions'
import { changeAppState, createAppContext, renderApp } from '@test/support/render-app'
import { seedExam, seedSubject } from '@test/support/school'
import { fireEvent, screen } from '@testing-library/react-native'
import { insertSharedSubjects } from '@/db/feed/shared-subjects'
import { MIGRATIONS } from '@/db/migrations'
import { DEFAULT_STUDY_PLAN } from '@/domain/study/study-session'
import { startChallenge } from '@/services/focus/start-challenge'
import { startStudySession } from '@/services/study/study-sessions'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
  // The app logs the technical cause of each of these failures.
  jest.spyOn(console, 'warn').mockImplementation()
})

async function launchWithUserVersion(userVersion: number) {
  await context.database.executeScript(`PRAGMA user_version = ${userVersion}`)
  await renderApp({ ...context, dependencies: { ...context.dependencies } })
}

describe('start-up', () => {
  it('asks for an update when the database is from a newer release', async () => {
    await launchWithUserVersion(MIGRATIONS.length + 1)

    expect(screen.getByText(/saved by a newer version of Daykeel/)).toBeOnTheScreen()
  })

  it('opens on a retry after a failed migration', async () => {
    // The first migration fails, because its tables exist.
    await launchWithUserVersion(0)
    await context.database.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`)

    await pressButton('Try again')

    expect(await screen.findByRole('heading', { name: 'Good morning' })).toBeOnTheScreen()
  })
})

describe('a full disk', () => {
  it('names the cause and keeps the typed text', async () => {
    // 6,000 bytes, which need a new page.
    const note = '€'.repeat(2000)
    await seedActiveWorkout(context)
    await renderApp(context)
    await context.database.executeScript('VACUUM; PRAGMA max_page_count = 1')

    await fillField('Workout note', note)

    expect(await screen.findByText(/Your phone is out of storage/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Workout note')).toHaveDisplayValue(note)
  })
})

/** `loadedText` is true only once the read of `tablePattern` has succeeded. */
const READ_CASES: { target: RouteTarget, tablePattern: RegExp, loadedText: RegExp }[] = [
  { target: { name: 'Tabs' }, tablePattern: /FROM (habits|events)/, loadedText: /^Nothing is planned/ },
  { target: { name: 'Trips' }, tablePattern: /FROM marked_countries/, loadedText: /^0 of \d+$/ },
  { target: { name: 'Study' }, tablePattern: /FROM study_sessions/, loadedText: /^0 \w+ of 1 h$/ },
  { target: { name: 'HabitDetail', params: { habitId: 'read' } }, tablePattern: /FROM habit_notes/, loadedText: /^0 times$/ },
  { target: { name: 'JournalEditor', params: { entryId: null } }, tablePattern: /FROM journal_tags ORDER/, loadedText: /^Family$/ },
]

describe('a failed read', () => {
  it.each(READ_CASES)('shows no default in $target.name until one retry', async ({ target, tablePattern, loadedText }) => {
    await seedHabit(context, { id: 'read' })
    context.settingsStore.setState({ studyTargetMin: 60 })
    sqlProbe.failurePattern = tablePattern
    await renderApp(context, target)
    expect(screen.queryByText(loadedText)).toBeNull()
    sqlProbe.failurePattern = null

    await pressButton('Try again')

    expect(screen.getByText(loadedText)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull()
  })

  it('is repeated when the app returns to the foreground', async () => {
    sqlProbe.failurePattern = /FROM events/
    await renderApp(context)
    sqlProbe.failurePattern = null

    await changeAppState('background', 'active')

    expect(screen.getByText('Nothing is planned for today.')).toBeOnTheScreen()
  })

  it('is reported when it leaves a list outdated', async () => {
    await renderApp(context, { name: 'Tasks' })
    sqlProbe.failurePattern = /FROM tasks/

    await runAndFlush(() => context.dataChanges.emit('tasks'))

    expect(screen.getByText('Some of your data couldn’t be loaded.')).toBeOnTheScreen()
  })

  it('is reported when it hides the bar of a running session', async () => {
    sqlProbe.failurePattern = /cardio_sessions_single_active/

    await renderApp(context)

    expect(screen.getByText('Some of your data couldn’t be loaded.')).toBeOnTheScreen()
  })

  it('keeps an editor from opening on the data before a failed refetch', async () => {
    await seedHabit(context, { id: 'read' })
    await renderApp(context, { name: 'HabitDetail', params: { habitId: 'read' } })
    sqlProbe.failurePattern = /FROM habits/
    await runAndFlush(() => context.dataChanges.emit('habits'))

    await runAndFlush(() => context.notifications.tapNotification({ name: 'HabitEditor', params: { habitId: 'read' } }))

    expect(screen.getByRole('heading', { name: 'Couldn’t load this' })).toBeOnTheScreen()
  })

  it('is repeated before the deletion of a subject is confirmed', async () => {
    await seedExam(context, await seedSubject(context, { name: 'Algebra' }))
    await renderApp(context, { name: 'Subjects' })
    sqlProbe.failurePattern = /AS slotCount/
    await pressButton(/^Algebra/)
    sqlProbe.failurePattern = null

    await pressButton('Delete')

    expect(screen.getByText(/1 exam/)).toBeOnTheScreen()
  })

  it('is repeated before hiding Studies ends a session', async () => {
    await startStudySession(context, DEFAULT_STUDY_PLAN)
    await context.taskScheduler.waitUntilIdle()
    sqlProbe.failurePattern = /FROM study_sessions/
    await renderApp(context, { name: 'Settings' })
    sqlProbe.failurePattern = null

    await runAndFlush(() => fireEvent(screen.getByRole('switch', { name: 'Hide Studies' }), 'valueChange', true))

    expect(screen.getByRole('button', { name: 'End and hide' })).toBeOnTheScreen()
  })

  it('is repeated before a deletion withdraws a post', async () => {
    await insertSharedSubjects(context.database, [await seedHabit(context, { id: 'read' })])
    sqlProbe.failurePattern = /^SELECT id FROM shared_subjects$/
    await renderApp(context, { name: 'HabitDetail', params: { habitId: 'read' } })
    sqlProbe.failurePattern = null

    await pressButton('Options for Read')
    await pressButton('Delete')

    expect(screen.getByText(/Its post is also withdrawn/)).toBeOnTheScreen()
  })

  it('is repeated before an edit ends the challenge', async () => {
    const groupId = await seedAppGroup(context)
    await startChallenge(context, groupId)
    sqlProbe.failurePattern = /AS loosenedDate/
    await renderApp(context, { name: 'AppGroupEditor', params: { groupId } })
    sqlProbe.failurePattern = null
    await fillField('Opens a day', '500')

    await pressButton('Save')

    expect(screen.getByRole('button', { name: 'Save and end the challenge' })).toBeOnTheScreen()
  })
})

describe('a pending read', () => {
  afterEach(flushUpdates)

  it('does not show the days of the next week as free', async () => {
    await renderApp(context, { name: 'Agenda' })
    await pressRole('radio', 'Week')
    expect(screen.getAllByText('Free')).toHaveLength(7)
    sqlProbe.latencyMs = 50

    await fireEvent.press(screen.getByRole('button', { name: 'Next week' }))

    expect(screen.queryAllByText('Free')).toEqual([])
  })

  it('keeps the empty state of the previous search text', async () => {
    await renderApp(context, { name: 'Search' })
    sqlProbe.latencyMs = 50

    await fireEvent.changeText(screen.getByLabelText('Search everything'), 'squat')

    expect(screen.getByText('Find anything')).toBeOnTheScreen()
  })
})
