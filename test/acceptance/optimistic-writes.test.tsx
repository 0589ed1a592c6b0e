import type { TestContext } from '@test/support/test-context'
import { sqlProbe } from '@test/support/app-activity'
import { seedGoal } from '@test/support/goals'
import { seedActiveWorkout } from '@test/support/gym'
import { seedHabit } from '@test/support/habits'
import { flushUpdates, pressRole } from '@test/support/interactions'
import { createAppContext, renderApp } from '@test/support/render-app'
import { seedAssignment, seedExam, seedSubject } from '@test/support/school'
import { seedShoppingItems } from '@test/support/shopping'
import { fireEvent, screen } from '@testing-library/react-native'
import { insertPrepItem } from '@/db/school/exams'
import { loadHabitStatuses } from '@/services/habits/habit-status'

const LATENCY_MS = 30
const BENCH_SET = 'Bench Press (Barbell) set 1'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

/** Presses a control, runs `assertScreen` while its write is uncommitted, then waits for the write. */
async function pressDuringWrite(role: string, name: string, assertScreen: () => unknown) {
  sqlProbe.latencyMs = LATENCY_MS
  sqlProbe.statements = []
  await fireEvent.press(screen.getByRole(role, { name }))
  expect(sqlProbe.statements).not.toContain('COMMIT')
  await assertScreen()
  sqlProbe.latencyMs = 0
  await flushUpdates()
}

async function openWorkout() {
  await seedActiveWorkout(context)
  await renderApp(context)
}

async function openHabits() {
  await seedHabit(context)
  await renderApp(context)
}

async function openShoppingList() {
  await seedShoppingItems(context, 'Milk')
  await renderApp(context, { name: 'Shopping' })
}

async function openAssignments() {
  await seedAssignment(context, await seedSubject(context))
  await renderApp(context, { name: 'School' })
  await pressRole('radio', 'Assignments')
}

async function openExam() {
  const examId = await seedExam(context, await seedSubject(context))
  await insertPrepItem(context.database, { id: 'limits', examId, text: 'Limits', isDone: false })
  await renderApp(context, { name: 'ExamDetail', params: { examId } })
}

describe.each([
  ['a set', openWorkout, BENCH_SET],
  ['a habit', openHabits, 'Log Read today'],
  ['a shopping item', openShoppingList, 'Milk'],
  ['an assignment', openAssignments, 'Essay'],
  ['an exam topic', openExam, 'Limits'],
])('checking %s', (_description, openScreen, name) => {
  beforeEach(openScreen)

  it('shows the check before the write commits', async () => {
    await pressDuringWrite('checkbox', name, () => expect(screen.getByRole('checkbox', { name })).toBeChecked())
  })

  it('rolls back with a toast when the database fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation()
    sqlProbe.latencyMs = 2
    sqlProbe.failurePattern = /./

    await pressRole('checkbox', name)

    expect(screen.getByRole('checkbox', { name })).not.toBeChecked()
    expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen()
  })
})

describe('before a write commits', () => {
  it('shows the rest countdown', async () => {
    await openWorkout()

    await pressDuringWrite('checkbox', BENCH_SET, () => expect(screen.getByRole('button', { name: /^Skip/ })).toBeOnTheScreen())
  })

  it('shows a goal’s new progress', async () => {
    await seedGoal(context)
    await renderApp(context, { name: 'Goals' })

    const assertProgress = () => expect(screen.getByText('11 of 12 books')).toBeOnTheScreen()
    await pressDuringWrite('button', 'Add 1 books to Read books', assertProgress)
  })

  it('does not log a daily habit twice on a second tap', async () => {
    await openHabits()

    const pressAgain = () => fireEvent.press(screen.getByRole('checkbox', { name: 'Log Read today' }))
    await pressDuringWrite('checkbox', 'Log Read today', pressAgain)

    const [status] = await loadHabitStatuses(context)
    expect(status!.todayCount).toBeLessThan(2)
  })

  it('keeps both ticks when a second set is ticked', async () => {
    await openWorkout()

    const secondSetName = 'Bench Press (Barbell) set 2'
    await pressDuringWrite('checkbox', BENCH_SET, () => fireEvent.press(screen.getByRole('checkbox', { name: secondSetName })))

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2)
  })
})
