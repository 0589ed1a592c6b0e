import type { TestContext } from '@test/support/test-context'
import { loadWorkout, seedActiveWorkout, seedFinishedWorkout, SQUAT_ID } from '@test/support/gym'
import { fillField, pressButton, pressRole } from '@test/support/interactions'
import { advanceClock, createAppContext, relaunchApp, renderApp } from '@test/support/render-app'
import { act, screen } from '@testing-library/react-native'
import { listRoutines } from '@/db/gym/routines'
import { editExercise } from '@/services/gym/workout-exercises'

const BENCH_SET = 'Bench Press (Barbell) set 1'
const SQUAT_SET = 'Squat (Barbell) set 1'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
  await seedActiveWorkout(context, [{ setCount: 1 }, { exerciseId: SQUAT_ID, setCount: 1 }, { exerciseId: 'plank', setCount: 1 }])
  await renderApp(context)
})

describe('set options', () => {
  it('marks a set as a warm-up', async () => {
    await pressButton(`Options for ${BENCH_SET}`)
    await pressRole('radio', 'Warm-up')
    await pressButton('Close')

    expect(screen.getByRole('checkbox', { name: 'Bench Press (Barbell) warm-up 1' })).toBeOnTheScreen()
  })

  it('records an RPE', async () => {
    await pressButton(`Options for ${BENCH_SET}`)
    await pressRole('radio', 'RPE 8.5')
    await pressButton('Close')

    expect(screen.getByText('@8.5')).toBeOnTheScreen()
  })

  it('calculates the plates from those that are available', async () => {
    await fillField(`${BENCH_SET}, Weight`, '100')

    await pressButton(`Options for ${BENCH_SET}`)
    await pressRole('checkbox', '25 kg')

    expect(screen.getByText('Each side: 20 + 20 kg')).toBeOnTheScreen()
  })
})

describe('logging', () => {
  it('starts the rest only after the last exercise of a superset round', async () => {
    await pressButton('Options for Bench Press (Barbell)')
    await pressButton('Superset with next exercise')

    await pressRole('checkbox', BENCH_SET)
    expect(screen.queryByRole('button', { name: 'Skip' })).toBeNull()

    await pressRole('checkbox', SQUAT_SET)
    expect(screen.getByRole('timer', { name: '1:30' })).toBeOnTheScreen()
  })

  it('records the longest set of a duration exercise', async () => {
    await fillField('Plank set 1, Seconds', '75')
    await pressRole('checkbox', 'Plank set 1')

    await pressButton('Finish')
    await pressButton('Finish workout')

    expect(await screen.findByText('Longest set: 1:15')).toBeOnTheScreen()
  })

  it('updates the routine from a finished workout', async () => {
    await pressButton('Squat (Barbell), Rest, 1:30')
    await pressRole('radio', '3:00')
    await pressRole('checkbox', SQUAT_SET)
    await pressButton('Finish')
    await pressButton('Finish workout')

    await pressButton('More options')
    await pressButton('Update routine “Push day”')
    await pressButton('Save')

    expect(await listRoutines(context.database))
      .toMatchObject([{ items: [{ restSec: 90 }, { restSec: 180 }, { restSec: 90 }] }])
  })

  it('shows the exercise note of the previous workout', async () => {
    const workoutId = await seedFinishedWorkout(context, { sets: [{ reps: 5 }] })
    const { exercises: [exercise] } = await loadWorkout(context, workoutId)
    await act(() => editExercise(context, { workoutId, workoutExerciseId: exercise!.id, changes: { note: 'Rack at 7' } }))

    await relaunchApp(context)

    expect(screen.getByText('Last time: Rack at 7')).toBeOnTheScreen()
  })

  it('keeps an exercise note across a relaunch', async () => {
    await pressButton('Options for Plank')
    await pressButton('Add note')
    await fillField('Note for Plank', 'Elbows on a mat')

    await relaunchApp(context)

    expect(screen.getByLabelText('Note for Plank')).toHaveDisplayValue('Elbows on a mat')
  })
})

describe('photos', () => {
  async function takePhoto() {
    await pressButton('Add photos')
    await pressButton('Take a photo')
  }

  it('shows a photo from the workout on its summary', async () => {
    await takePhoto()
    await pressRole('checkbox', BENCH_SET)

    await pressButton('Finish')
    await pressButton('Finish workout')

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen()
  })

  it('deletes the files of a discarded workout', async () => {
    await takePhoto()
    expect(await context.fileStore.listFiles('photos')).toHaveLength(1)

    await pressButton('Discard workout')
    await pressButton('Discard workout')

    expect(await context.fileStore.listFiles('photos')).toEqual([])
  })

  it('offers the system settings when the camera is denied', async () => {
    context.photoPicker.cameraPermission.setPermissionStatus('denied')

    await takePhoto()

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
  })
})

describe('rendering', () => {
  // A set row creates a new handler on each render.
  const getSquatChangeHandler = () => screen.getByLabelText(`${SQUAT_SET}, Weight`).props.onChangeText

  it.each([
    ['typing in another exercise', () => fillField(`${BENCH_SET}, Weight`, '60')],
    ['ticking another exercise', () => pressRole('checkbox', BENCH_SET)],
    ['a timer tick', () => advanceClock(context, 5000)],
  ])('does not re-render a set row on %s', async (_trigger, runTrigger) => {
    const initialHandler = getSquatChangeHandler()

    await runTrigger()

    expect(getSquatChangeHandler()).toBe(initialHandler)
  })
})
