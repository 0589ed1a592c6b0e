import type { TestContext } from '@test/support/test-context'
import { seedActiveWorkout } from '@test/support/gym'
import { fillField, pressButton } from '@test/support/interactions'
import { createAppContext, renderApp } from '@test/support/render-app'
import { screen } from '@testing-library/react-native'
import { MIGRATIONS } from '@/db/migrations'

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
