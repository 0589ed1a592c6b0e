import type { TestContext } from '@test/support/test-context'
import { BENCH_PRESS_ID, seedActiveWorkout, seedFinishedWorkout, SQUAT_ID } from '@test/support/gym'
import { fillField, pressButton, pressRole } from '@test/support/interactions'
import { advanceClock, createAppContext, launchApp, quitApp, relaunchApp, renderApp } from '@test/support/render-app'
import { TEST_NOW } from '@test/support/test-context'
import { fireEvent, screen } from '@testing-library/react-native'
import { findLastWorkout } from '@/db/gym/history'
import { findActiveWorkout } from '@/db/gym/workouts'
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/date'

const SET_1 = 'Bench Press (Barbell) set 1'
const SET_2 = 'Bench Press (Barbell) set 2'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

async function renderActiveWorkout(itemOverrides?: Parameters<typeof seedActiveWorkout>[1]) {
  await seedActiveWorkout(context, itemOverrides)
  await renderApp(context)
}

function toggleSet(name: string) {
  return pressRole('checkbox', name)
}

async function listActiveExerciseIds() {
  return (await findActiveWorkout(context.database))?.exercises.map(exercise => exercise.exerciseId)
}

describe('rest timer', () => {
  beforeEach(async () => {
    await renderActiveWorkout()
    await toggleSet(SET_1)
  })

  it('shows 1:30 after a tick', () => {
    expect(screen.getByRole('timer', { name: '1:30' })).toBeOnTheScreen()
  })

  it('notifies at 0', async () => {
    await advanceClock(context, 89_000)
    expect(context.notifications.deliveredRequests).toEqual([])

    await advanceClock(context, 1000)
    expect(context.notifications.deliveredRequests).toMatchObject([{ title: 'Rest is over' }])
  })

  it.each([
    ['Add 15 seconds', '1:45', 105_000],
    ['Subtract 15 seconds', '1:15', 75_000],
  ])('moves the countdown and the notification on "%s"', async (buttonName, expectedText, expectedDelayMs) => {
    await pressButton(buttonName)

    expect(screen.getByRole('timer', { name: expectedText })).toBeOnTheScreen()
    expect(await context.notifications.listPendingNotifications()).toMatchObject([{ fireAt: TEST_NOW + expectedDelayMs }])
  })

  it.each([
    ['skip', ['Skip']],
    ['finish', ['Finish', 'Finish workout']],
    ['discard', ['Discard workout', 'Discard workout']],
  ])('cancels the notification on %s', async (_action, buttonNames) => {
    expect(await context.notifications.listPendingNotifications()).toHaveLength(1)

    for (const buttonName of buttonNames)
      await pressButton(buttonName)

    expect(await context.notifications.listPendingNotifications()).toEqual([])
  })

  it('cancels the notification on untick', async () => {
    expect(await context.notifications.listPendingNotifications()).toHaveLength(1)

    await toggleSet(SET_1)

    expect(await context.notifications.listPendingNotifications()).toEqual([])
  })

  it('resumes with the remaining time after a relaunch', async () => {
    await quitApp(context)
    context.clock.advanceBy(20_000)

    await launchApp(context)

    expect(screen.getByRole('timer', { name: '1:10' })).toBeOnTheScreen()
  })
})

describe('relaunch', () => {
  beforeEach(() => renderActiveWorkout())

  it('reopens the workout with both sets ticked', async () => {
    await toggleSet(SET_1)
    await toggleSet(SET_2)

    await relaunchApp(context)

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2)
  })

  it('keeps a weight that was typed without leaving the field', async () => {
    await fillField(`${SET_1}, Weight`, '62,5')

    await relaunchApp(context)

    expect(screen.getByLabelText(`${SET_1}, Weight`)).toHaveDisplayValue('62.5')
  })

  describe('12 hours after the last tick', () => {
    beforeEach(async () => {
      await advanceClock(context, 20 * MS_PER_MINUTE)
      await toggleSet(SET_1)
      await quitApp(context)
      context.clock.advanceBy(12 * MS_PER_HOUR)
      await launchApp(context)
    })

    it('asks whether the workout is still running', () => {
      expect(screen.getByRole('heading', { name: 'Still working out?' })).toBeOnTheScreen()
    })

    it('names the sets that finishing drops', () => {
      expect(screen.getByText(/2 sets aren’t ticked and won’t be saved\./)).toBeOnTheScreen()
    })

    it('finishes the workout at that tick without a second question', async () => {
      await pressButton('Finish workout')

      expect(await screen.findByLabelText('Duration: 20 min')).toBeOnTheScreen()
    })
  })
})

describe('finishing', () => {
  async function finishSingleSet(weight: string, reps: string) {
    await renderActiveWorkout([{ setCount: 1 }])
    await fillField(`${SET_1}, Weight`, weight)
    await fillField(`${SET_1}, Reps`, reps)
    await toggleSet(SET_1)
    await pressButton('Finish')
  }

  describe('with 85 kg × 3 after a best of 80 kg × 5', () => {
    beforeEach(async () => {
      await seedFinishedWorkout(context, { sets: [{ weightKg: 80, reps: 5 }] })
      await finishSingleSet('85', '3')
    })

    it('announces one record', async () => {
      expect(await screen.findByText('1 new record')).toBeOnTheScreen()
    })

    it.each([
      ['raises maxWeight to 85', /^Heaviest weight, 13 Jan 2027.*, 85 kg$/s],
      ['keeps bestSet at 400', /^Best set, 11 Jan 2027 · 80 kg × 5.*, 400 kg$/s],
    ])('%s', async (_behaviour, expectedLabel) => {
      await pressButton(/^Bench Press \(Barbell\)/)

      expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen()
    })
  })

  it('shows the workout on the dashboard', async () => {
    await finishSingleSet('60', '10')

    await pressButton('Done')

    expect(await screen.findByRole('button', { name: 'Push day, Today' })).toBeOnTheScreen()
  })

  it('reads back a weight in pounds exactly', async () => {
    context.settingsStore.setState({ weightUnit: 'lb' })

    await finishSingleSet('233', '5')

    expect(await screen.findByText('233 lb × 5')).toBeOnTheScreen()
  })

  it('warns that the note of an exercise without a ticked set is deleted', async () => {
    await renderActiveWorkout([{}, { exerciseId: SQUAT_ID }])
    await toggleSet(SET_1)
    await pressButton('Options for Squat (Barbell)')
    await pressButton('Add note')
    await fillField('Note for Squat (Barbell)', 'Rack taken')

    await pressButton('Finish')

    expect(screen.getByText(/The note of an exercise with no ticked sets will be deleted\.$/)).toBeOnTheScreen()
  })

  it('offers to discard a workout without a ticked set', async () => {
    await renderActiveWorkout()
    expect(await findActiveWorkout(context.database)).not.toBeNull()

    await pressButton('Finish')
    await pressButton('Discard workout')

    expect(await findActiveWorkout(context.database)).toBeNull()
    expect(await findLastWorkout(context.database)).toBeNull()
  })
})

describe('after 80 kg × 5, 80 kg × 5 and 8 kg × 20', () => {
  beforeEach(async () => {
    const heavySet = { weightKg: 80, reps: 5 }
    await seedFinishedWorkout(context, { sets: [heavySet, heavySet, { weightKg: 8, reps: 20 }] })
    await renderActiveWorkout()
  })

  async function typeFirstWeight(text: string) {
    await fireEvent(screen.getByLabelText(`${SET_1}, Weight`), 'focus')
    for (let length = 1; length <= text.length; length++)
      await fillField(`${SET_1}, Weight`, text.slice(0, length))
  }

  async function listStoredWeights() {
    return (await findActiveWorkout(context.database))?.exercises[0]?.sets.map(set => set.weightKg)
  }

  it('carries a typed weight to the sets that had the same one before typing', async () => {
    await typeFirstWeight('85')

    expect(await listStoredWeights()).toEqual([85, 85, 8])
  })

  it('does not carry a weight to a ticked set', async () => {
    await toggleSet(SET_2)

    await typeFirstWeight('85')

    expect(await listStoredWeights()).toEqual([85, 80, 8])
  })

  it('shows a record on the row of the first set that exceeds it', async () => {
    await typeFirstWeight('85')

    await toggleSet(SET_1)
    await toggleSet(SET_2)

    expect(screen.getByLabelText(/^New record/)).toHaveAccessibleName('New record: Heaviest weight')
  })

  it('stops Finish at a ticked weight with an error, and stores no part of it', async () => {
    await toggleSet(SET_1)
    await typeFirstWeight('8250')

    await pressButton('Finish')

    expect(screen.getByText('Correct the marked set first.')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Finish workout' })).toBeNull()
    expect(await listStoredWeights()).toEqual([80, 80, 8])
  })
})

describe('sets', () => {
  it('shows the time of a timed set that also holds reps', async () => {
    await seedFinishedWorkout(context, { exerciseId: 'plank', sets: [{ reps: 1, durationSec: 70 }] })

    await renderActiveWorkout([{ exerciseId: 'plank', setCount: 1 }])

    expect(screen.getByText('1:10')).toBeOnTheScreen()
  })

  it('shows and prefills the values of the previous session', async () => {
    await seedFinishedWorkout(context, { sets: [{ weightKg: 80, reps: 5 }] })

    await renderActiveWorkout()

    expect(screen.getByText('80 kg × 5')).toBeOnTheScreen()
    expect(screen.getByLabelText(`${SET_1}, Weight`)).toHaveDisplayValue('80')
  })

  it('copies a ticked weight into the later empty sets', async () => {
    await renderActiveWorkout()

    await fillField(`${SET_1}, Weight`, '50')
    await toggleSet(SET_1)

    expect(screen.getByLabelText(`${SET_2}, Weight`)).toHaveDisplayValue('50')
  })

  it('refuses to tick an ambiguous weight and keeps the typed text', async () => {
    await renderActiveWorkout()

    await fillField(`${SET_1}, Weight`, '1,200')
    await toggleSet(SET_1)

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number like 12.5, without thousands separators.')
    expect(screen.getByLabelText(`${SET_1}, Weight`)).toHaveDisplayValue('1,200')
    expect(screen.getByRole('checkbox', { name: SET_1 })).not.toBeChecked()
  })

  it('adds a set', async () => {
    await renderActiveWorkout()

    await pressButton('Add set to Bench Press (Barbell)')

    expect(screen.getAllByRole('checkbox')).toHaveLength(4)
  })

  it('removes a set', async () => {
    await renderActiveWorkout()

    await pressButton(`Options for ${SET_2}`)
    await pressButton('Remove set')

    expect(screen.getAllByRole('checkbox')).toHaveLength(2)
  })
})

describe('exercises in a workout', () => {
  beforeEach(() => renderActiveWorkout([{}, { exerciseId: SQUAT_ID }]))

  it('adds an exercise found with a typo', async () => {
    await pressButton('Add exercises')
    await fillField('Search exercises', 'dumbell curl')
    await pressRole('checkbox', 'Bicep Curl (Dumbbell)')
    await pressButton('Done')

    expect(await listActiveExerciseIds()).toEqual([BENCH_PRESS_ID, SQUAT_ID, 'bicep-curl-dumbbell'])
  })

  it('replaces an exercise at the same index', async () => {
    await pressButton('Options for Bench Press (Barbell)')
    await pressButton('Replace exercise')
    await fillField('Search exercises', 'ohp')
    await pressButton(/^Overhead Press \(Barbell\)/)

    expect(await listActiveExerciseIds()).toEqual(['overhead-press-barbell', SQUAT_ID])
  })

  it('omits an exercise from its own replacements', async () => {
    await pressButton('Options for Bench Press (Barbell)')
    await pressButton('Replace exercise')

    expect(await screen.findByRole('button', { name: /^Deadlift \(Barbell\),/ })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Bench Press \(Barbell\),/ })).toBeNull()
  })

  it('reorders exercises', async () => {
    await pressButton('Options for Squat (Barbell)')
    await pressButton('Reorder exercises')
    await pressButton('Move Squat (Barbell) up')

    expect(await listActiveExerciseIds()).toEqual([SQUAT_ID, BENCH_PRESS_ID])
  })

  it('asks before removing an exercise with a ticked set', async () => {
    await toggleSet(SET_1)
    await pressButton('Options for Bench Press (Barbell)')
    await pressButton('Remove exercise')
    expect(screen.getByText('Its ticked set will be deleted.')).toBeOnTheScreen()

    await pressButton('Remove exercise')

    expect(await listActiveExerciseIds()).toEqual([SQUAT_ID])
  })
})
