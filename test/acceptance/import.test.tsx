import type { TestContext } from '@test/support/test-context'
import type { PickedDocument } from '@/platform/documents'
import { loadWorkout } from '@test/support/gym'
import { createTextDocument, createZipDocument, importDocument, readLoopSampleTexts, readSample } from '@test/support/import'
import { fillField, flushUpdates, pressButton, pressRole, runAndFlush } from '@test/support/interactions'
import { createAppContext, renderApp } from '@test/support/render-app'
import { setTimeZone } from '@test/support/time-zone'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { findLastWorkout } from '@/db/gym/history'
import { listExerciseRecords } from '@/db/gym/records'
import { insertWorkoutPhoto } from '@/db/gym/workouts'
import { addSet } from '@/services/gym/sets'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

/** An import yields through timers, which `flushUpdates` does not wait for. */
async function waitUntilImportIsIdle() {
  await waitFor(() => expect(screen.getByRole('button', { name: /^Choose (a|another) file$/ })).toBeEnabled())
  await flushUpdates()
}

async function previewDocument(document: PickedDocument) {
  await renderApp(context, { name: 'Import' })
  context.documents.setNextDocument(document)
  await pressButton('Choose a file')
  await waitUntilImportIsIdle()
}

async function pressAndWait(role: string, name: string | RegExp) {
  await pressRole(role, name)
  await waitUntilImportIsIdle()
}

async function importAndView() {
  await pressAndWait('button', 'Import')
  await pressButton('View')
}

describe('workouts', () => {
  it('preselects no unit and shows an example value in each', async () => {
    await previewDocument(readSample('strong-rest-rows.csv'))

    expect(screen.getByText('Your best Bench Press (Barbell)')).toBeOnTheScreen()
    expect(screen.getByRole('radio', { name: '185 kg' })).not.toBeChecked()
    expect(screen.getByRole('radio', { name: '185 lb' })).not.toBeChecked()
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled()
  })

  it('asks before Back discards an edited match', async () => {
    await previewDocument(readSample('fitnotes.csv'))
    await pressButton(/^Barbell Squat/)
    await pressAndWait('button', 'Keep as its own exercise')

    await pressButton('Back')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })

  it('imports in the chosen unit', async () => {
    await previewDocument(readSample('strong-rest-rows.csv'))

    await pressAndWait('radio', '185 lb')
    await importAndView()
    await pressButton(/^Upper A/)

    expect(await screen.findByText(/^Best set: .*(419\.57|83\.91)/)).toBeOnTheScreen()
  })

  it('lists each name with its match, and the skipped row', async () => {
    await previewDocument(readSample('strong-name-conflicts.csv'))

    expect(screen.getByLabelText('Sentadilla (Barra), 1 set · Goes to Squat (Barbell)')).toBeOnTheScreen()
    expect(screen.getByLabelText('Cable Kickback, 1 set · New exercise')).toBeOnTheScreen()
    expect(screen.getByText('Row 9: 2062-03-04 is in the future')).toBeOnTheScreen()
  })

  it('stores the sets of a name under the exercise that the user picks', async () => {
    await previewDocument(readSample('strong-name-conflicts.csv'))
    await pressAndWait('radio', '80 kg')

    await pressButton(/^Cable Kickback/)
    await pressButton('Choose an exercise')
    await fillField(/^Search/, 'triceps kickback cable')
    await pressAndWait('button', /^Triceps Kickback \(Cable\)/)
    await pressAndWait('button', 'Import')

    expect(await listExerciseRecords(context.database, 'triceps-kickback-cable'))
      .toContainEqual(expect.objectContaining({ kind: 'maxWeight', value: 7 }))
  })

  it('shows imported cardio under its own name', async () => {
    await previewDocument(createTextDocument('Date,Exercise,Category,Weight (kgs),Reps,Time', '2026-03-02,Yoga,Cardio,,,0:30:00'))

    await importAndView()

    expect(await screen.findByText('Yoga')).toBeOnTheScreen()
  })

  it('has nothing to import from the same file again', async () => {
    await importDocument(context, readSample('hevy-portuguese.csv'))

    await previewDocument(readSample('hevy-portuguese.csv'))

    expect(screen.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled()
  })

  it('names a missing column', async () => {
    await previewDocument(createTextDocument('Date,Workout Name,Exercise Name,Set Order,Weight'))

    expect(screen.getByText(/^This Strong export has no “Reps” column/)).toBeOnTheScreen()
  })
})

describe('other sources', () => {
  it('imports Loop habits', async () => {
    await previewDocument(createZipDocument(readLoopSampleTexts()))

    await importAndView()

    expect(await screen.findByText('Stretch')).toBeOnTheScreen()
  })

  it('imports Daylio entries once the user has mapped the unknown mood', async () => {
    await previewDocument(readSample('daylio.csv'))
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled()

    await pressButton(/^wiped out/)
    await pressAndWait('radio', 'Bad')
    await pressAndWait('button', 'Import')

    expect(screen.getByText('Imported: 3 entries, 1 tag')).toBeOnTheScreen()
  })

  it('imports a Splitwise group as a trip', async () => {
    await previewDocument(readSample('splitwise.csv'))

    await importAndView()

    expect(await screen.findByText('Dinner')).toBeOnTheScreen()
  })

  it('offers to make weekly classes a timetable', async () => {
    setTimeZone('America/Toronto')
    await previewDocument(readSample('timetable.ics'))
    const timetableSwitch = screen.getByRole('switch', { name: 'Make weekly classes a timetable' })

    await runAndFlush(() => fireEvent(timetableSwitch, 'valueChange', true))
    await waitUntilImportIsIdle()
    await pressAndWait('button', 'Import')

    expect(screen.getByText('Imported: 1 event, 1 class, 1 holiday')).toBeOnTheScreen()
  })

  it('opens the agenda on the first imported event when Agenda is a tab', async () => {
    setTimeZone('America/Toronto')
    context.settingsStore.setState({ tabAreas: ['gym', 'focus', 'agenda'] })
    await previewDocument(readSample('timetable.ics'))

    await importAndView()

    expect(screen.getByText('Statistics, lecture')).toBeOnTheScreen()
  })
})

describe('undo', () => {
  beforeEach(() => importDocument(context, readSample('fitnotes.csv')))

  it('deletes a listed import', async () => {
    await renderApp(context, { name: 'Settings' })
    await pressButton(/^Import/)

    await pressButton('Undo: fitnotes.csv')
    await pressButton('Undo import')

    expect(screen.queryByRole('button', { name: 'Undo: fitnotes.csv' })).toBeNull()
    expect(await findLastWorkout(context.database)).toBeNull()
  })

  it('stops reporting the success of an undone import', async () => {
    await previewDocument(readSample('splitwise.csv'))
    await pressAndWait('button', 'Import')
    expect(screen.getByText(/^Imported:/)).toBeOnTheScreen()

    await pressButton('Undo: splitwise.csv')
    await pressButton('Undo import')

    expect(screen.queryByText(/^Imported:/)).toBeNull()
  })

  it('names what the user has added since', async () => {
    const { id: workoutId, exercises } = await loadWorkout(context, (await findLastWorkout(context.database))!.id)
    await addSet(context, { workoutId, workoutExerciseId: exercises[0]!.id })
    await insertWorkoutPhoto(context.database, workoutId, { id: 'photo', path: 'photos/photo.jpg' })
    await renderApp(context, { name: 'Import' })

    await pressButton('Undo: fitnotes.csv')

    expect(screen.getByText(/1 set added to these workouts later\s+• 1 photo that you added/)).toBeOnTheScreen()
  })
})
