import type { TestContext } from '@test/support/test-context'
import { seedHabit } from '@test/support/habits'
import { pressButton, pressRole, runAndFlush } from '@test/support/interactions'
import { advanceClock, changeAppState, createAppContext, renderApp } from '@test/support/render-app'
import { screen } from '@testing-library/react-native'
import { MS_PER_HOUR } from '@/domain/date'

const MS_PER_DAY = 24 * MS_PER_HOUR
const OFFER = 'Back up automatically'
const REMINDER = 'Time for a backup'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
  await seedHabit(context)
  await renderApp(context)
})

describe('the offer on Home', () => {
  it('appears after a week of data', async () => {
    await advanceClock(context, 6 * MS_PER_DAY)
    expect(screen.queryByText(OFFER)).toBeNull()

    await advanceClock(context, MS_PER_DAY)
    expect(screen.getByText(OFFER)).toBeOnTheScreen()
  })

  it('appears after an import, until it is dismissed', async () => {
    await runAndFlush(() => context.settingsStore.setState({ hasImportedData: true }))
    expect(screen.getByText(OFFER)).toBeOnTheScreen()

    await pressButton('Later')
    expect(screen.queryByText(OFFER)).toBeNull()
  })
})

describe('a chosen directory', () => {
  beforeEach(async () => {
    await advanceClock(context, 7 * MS_PER_DAY)
    await pressButton('Set up backups')
    await pressButton('Choose a folder')
    await screen.findByText('Last backup: 20 Jan 2027')
    await pressButton('Back')
  })

  it('receives the next day’s backup without a tap', async () => {
    await pressRole('checkbox', 'Log Read today')
    await advanceClock(context, MS_PER_DAY)

    expect(context.externalDirectories.bytesByFileName.size).toBe(2)
  })

  it('is reported on Home when it is lost', async () => {
    context.externalDirectories.faults.isUnavailable = true
    await changeAppState('active')

    expect(screen.getByText('Backups have stopped: the folder “Backups” can’t be reached.')).toBeOnTheScreen()
  })
})

describe('the reminder after 30 days', () => {
  beforeEach(async () => {
    await advanceClock(context, 30 * MS_PER_DAY)
    expect(screen.getByText(REMINDER)).toBeOnTheScreen()
    await pressButton('Export a backup')
    await pressButton('Export a backup')
  })

  it('stays after a dismissed share sheet', async () => {
    await pressButton('No')
    await pressButton('Back')

    expect(screen.getByText(REMINDER)).toBeOnTheScreen()
  })

  it('is hidden after a confirmed share', async () => {
    await pressButton('Yes, I saved it')
    await pressButton('Back')

    expect(screen.queryByText(REMINDER)).toBeNull()
  })
})
