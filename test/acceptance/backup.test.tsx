import type { TestContext } from '@test/support/test-context'
import type { PickedDocument } from '@/platform/documents'
import { seedTask } from '@test/support/agenda'
import { createPopulatedContext, exportDocument, readFixtureDocument } from '@test/support/backup'
import { seedFinishedWorkout } from '@test/support/gym'
import { pressButton } from '@test/support/interactions'
import { createAppContext, renderApp } from '@test/support/render-app'
import { createTestContext } from '@test/support/test-context'
import { screen } from '@testing-library/react-native'

let sampleBackup: PickedDocument
let singleWorkoutBackup: PickedDocument
let context: TestContext
beforeAll(async () => {
  sampleBackup = await exportDocument(await createPopulatedContext())
  const sourceContext = await createTestContext()
  await seedFinishedWorkout(sourceContext, { name: 'From the backup', daysAgo: 9, sets: [{ reps: 5 }] })
  await seedTask(sourceContext)
  singleWorkoutBackup = await exportDocument(sourceContext)
})
beforeEach(async () => {
  context = await createAppContext()
  await seedFinishedWorkout(context, { sets: [{ weightKg: 100, reps: 1 }] })
  await renderApp(context, { name: 'Settings' })
})

async function previewDocument(document: PickedDocument) {
  context.documents.setNextDocument(document)
  await pressButton(/^Restore/)
  await pressButton('Choose a backup')
}

async function confirmRestore(document: PickedDocument) {
  await previewDocument(document)
  await pressButton('Restore this backup')
  await pressButton('Replace')
}

describe('export', () => {
  it('shares a dated zip and shows the export as the last one', async () => {
    await pressButton('Back up and export, No backup yet')

    await pressButton('Export a backup')

    await pressButton('Yes, I saved it')
    expect(await screen.findByText('Last backup: 13 Jan 2027')).toBeOnTheScreen()
    expect(await context.documents.pickDocument()).toMatchObject({ name: 'daykeel-backup-2027-01-13.zip' })
  })
})

describe('the preview of a restore', () => {
  it('names the cause for a file that is not a backup', async () => {
    await previewDocument(readFixtureDocument('import/fitnotes.csv'))

    expect(await screen.findByText(/damaged, incomplete or not a zip file/)).toBeOnTheScreen()
  })

  it('counts the tasks', async () => {
    await previewDocument(singleWorkoutBackup)

    expect(await screen.findByLabelText('Tasks, 1')).toBeOnTheScreen()
  })

  it('shows the content of another backup that the user chooses', async () => {
    await previewDocument(sampleBackup)
    context.documents.setNextDocument(singleWorkoutBackup)

    await pressButton('Choose another backup')

    expect(await screen.findByLabelText('Workouts, 1')).toBeOnTheScreen()
  })
})

describe('a confirmed restore', () => {
  it('replaces the data', async () => {
    await confirmRestore(singleWorkoutBackup)
    await pressButton('Done')

    expect(await screen.findByText('From the backup')).toBeOnTheScreen()
  })

  it('schedules the restored reminders once the user allows notifications', async () => {
    context.notifications.setPermissionStatus('undetermined')
    context.screenTime.setPermissionStatus('granted')
    await confirmRestore(sampleBackup)

    await pressButton('Allow')

    expect(await context.notifications.listPendingNotifications()).not.toEqual([])
  })

  it('asks for screen time access when the backup has app groups', async () => {
    await confirmRestore(sampleBackup)
    expect(await screen.findByText(/until you allow screen time access/)).toBeOnTheScreen()

    await pressButton('Allow')

    expect(await screen.findByText(/check the apps of your groups/)).toBeOnTheScreen()
  })

  it('asks for no permission when the backup has neither reminders nor app groups', async () => {
    context.notifications.setPermissionStatus('undetermined')

    await confirmRestore(singleWorkoutBackup)

    expect(await screen.findByText('Your data is back')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Allow' })).toBeNull()
  })
})
