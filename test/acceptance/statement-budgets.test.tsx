import type { TestContext } from '@test/support/test-context'
import { loadSampleData } from '@dev/sample-data'
import { sqlProbe } from '@test/support/app-activity'
import { seedActiveWorkout } from '@test/support/gym'
import { seedHabit } from '@test/support/habits'
import { fillField, pressRole, runAndFlush } from '@test/support/interactions'
import { createAppContext, renderApp } from '@test/support/render-app'
import { range } from 'es-toolkit'
import catalogue from '@/assets/exercises.json'
import { CARD_TYPES, METRIC_TYPES } from '@/domain/dashboard/layout'
import { MS_PER_HOUR } from '@/domain/date'

const BENCH_SET = 'Bench Press (Barbell) set 1'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

/** Includes BEGIN, COMMIT, refetches and side effects. */
async function countStatements(runAction: () => Promise<unknown>): Promise<number> {
  const previousCount = sqlProbe.statements.length
  sqlProbe.latencyMs = 2
  await runAction()
  expect(sqlProbe.statements.length).toBeGreaterThan(previousCount)
  return sqlProbe.statements.length - previousCount
}

describe.each([5, 12])('a workout of %i exercises, with a watch', (exerciseCount) => {
  beforeEach(async () => {
    const otherItems = catalogue.slice(-(exerciseCount - 1)).map(({ id }) => ({ exerciseId: id, setCount: 1 }))
    await seedActiveWorkout(context, [{}, ...otherItems])
    await renderApp(context)
  })

  it('runs at most 8 statements for a keystroke', async () => {
    expect(await countStatements(() => fillField(`${BENCH_SET}, Weight`, '8'))).toBeLessThanOrEqual(8)
  })

  it('runs at most 15 statements for a tick', async () => {
    expect(await countStatements(() => pressRole('checkbox', BENCH_SET))).toBeLessThanOrEqual(15)
  })
})

describe.each([20, 40])('%i habits with reminders', (habitCount) => {
  beforeEach(async () => {
    for (const habitIndex of range(habitCount))
      await seedHabit(context, { name: `Habit ${habitIndex}`, reminderMinutes: [18 * 60] }, ['2027-01-12'])
  })

  it('runs at most 25 statements for a habit tap', async () => {
    await renderApp(context)

    expect(await countStatements(() => pressRole('checkbox', 'Log Habit 0 today'))).toBeLessThanOrEqual(25)
  })

  it('runs at most 35 statements for every Home card', async () => {
    // The Today card reads the most in the evening.
    context.clock.advanceBy(10 * MS_PER_HOUR)
    await loadSampleData(context)
    context.settingsStore.setState({ dashboardCards: [], dashboardMetrics: [...METRIC_TYPES] })
    await renderApp(context)

    const showAllCards = () => runAndFlush(() => context.settingsStore.setState({ dashboardCards: [...CARD_TYPES] }))

    expect(await countStatements(showAllCards)).toBeLessThanOrEqual(35)
  })
})
