import type { TestContext } from '@test/support/test-context'
import type { WatchAction } from '@/domain/watch/command'
import type { WatchExercise } from '@/domain/watch/snapshot'
import { seedRoutine, SQUAT_ID } from '@test/support/gym'
import { flushUpdates, pressButton, pressRole } from '@test/support/interactions'
import { advanceClock, createAppContext, launchApp, quitApp, renderApp } from '@test/support/render-app'
import { TEST_NOW } from '@test/support/test-context'
import { act, screen } from '@testing-library/react-native'
import { findLastWorkout } from '@/db/gym/history'
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/date'

const SET_1 = 'Bench Press (Barbell) set 1'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
  context.healthStore.setPermissionStatus('granted')
  await seedRoutine(context, [{}, { exerciseId: SQUAT_ID }])
  await renderApp(context, { name: 'Tabs', params: { screen: 'Gym' } })
})

function getSnapshot() {
  return context.watchConnection.findSnapshot()!
}

async function runOnWatch<Result>(operation: () => Result): Promise<Result> {
  const result = await act(async () => operation())
  await flushUpdates()
  return result
}

function issueCommand(action: WatchAction) {
  return runOnWatch(() => context.watch.issueCommand(action))
}

/** Ticks the first set of `exercise`, with 80 kg × 5. */
function createTick(workoutId: string, exercise: WatchExercise): WatchAction {
  const sets = exercise.sets.map(set => ({ ...set, weightKg: 80, reps: 5 }))
  return { type: 'completeSet', workoutId, setId: sets[0]!.id, exercise: { ...exercise, sets } }
}

describe('a workout run wholly from the watch', () => {
  async function runWorkout() {
    const { workoutId, exercises } = await runOnWatch(() => context.watch.startRoutine(getSnapshot().routines[0]!))
    await issueCommand({ type: 'startRecording', workoutId })
    for (const exercise of exercises) {
      await advanceClock(context, 20 * MS_PER_MINUTE)
      await issueCommand(createTick(workoutId, exercise))
    }
    await issueCommand({ type: 'finishWorkout', workoutId })
    await issueCommand({ type: 'endRecording', workoutId, isSaved: true })
  }

  it('is in the history, and is saved to the health store by the watch alone', async () => {
    await runWorkout()

    await pressButton('History')
    await pressButton('Push day, Today')

    expect(screen.getByLabelText('Volume: 800 kg')).toBeOnTheScreen()
    expect(screen.getByText('Saved to Apple Health')).toBeOnTheScreen()
    expect(context.healthStore.savedWorkoutIds).toEqual([])
  })

  it('keeps its own times when it reaches the phone a day later', async () => {
    context.watch.setReachable(false)
    await runWorkout()
    await quitApp(context)
    context.clock.advanceBy(24 * MS_PER_HOUR)
    context.watch.setReachable(true)

    const { database } = await launchApp(context)

    expect(await findLastWorkout(database))
      .toMatchObject({ startedAt: TEST_NOW, endedAt: TEST_NOW + 40 * MS_PER_MINUTE, volumeKg: 800 })
    expect(context.watch.listUnacknowledgedCommands()).toEqual([])
  })
})

describe('a workout started on the phone', () => {
  let workoutId: string
  let benchPress: WatchExercise
  beforeEach(async () => {
    await pressButton('Start Push day')
    workoutId = getSnapshot().workout!.id
    benchPress = getSnapshot().workout!.exercises[0]!
  })

  it('launches the watch app', () => {
    expect(context.watchConnection.launchedActivities).toEqual(['strength'])
  })

  it('sends the phone’s rest to the watch', async () => {
    await pressRole('checkbox', SET_1)

    expect(getSnapshot().workout?.restEndsAt).toBe(TEST_NOW + 90_000)
  })

  it('starts the rest time that the watch has chosen', async () => {
    await issueCommand({ type: 'setRestTime', workoutId, workoutExerciseId: benchPress.id, restSec: 45 })

    await issueCommand(createTick(workoutId, benchPress))

    expect(screen.getByRole('checkbox', { name: SET_1 })).toBeChecked()
    expect(screen.getByRole('timer', { name: '0:45' })).toBeOnTheScreen()
  })

  it('shows a weight in the unit that the watch has chosen', async () => {
    await issueCommand({ type: 'editSet', workoutId, set: { ...benchPress.sets[0]!, weightKg: 100 } })

    await issueCommand({ type: 'setUnits', weightUnit: 'lb', distanceUnit: 'km' })

    expect(screen.getByLabelText('Bench Press (Barbell) set 1, Weight')).toHaveDisplayValue('220.46')
  })

  it('applies a duplicated command once', async () => {
    await pressRole('checkbox', SET_1)
    context.watch.setReachable(false)
    await issueCommand({ type: 'adjustRest', workoutId, setId: benchPress.sets[0]!.id, deltaSec: 15 })
    const commands = context.watch.listUnacknowledgedCommands()

    await runOnWatch(() => context.watchConnection.receiveCommands(commands))
    await runOnWatch(() => context.watchConnection.receiveCommands(commands))

    expect(screen.getByRole('timer', { name: '1:45' })).toBeOnTheScreen()
  })

  it('adds a tick that arrives after the phone has finished', async () => {
    context.watch.setReachable(false)
    await issueCommand(createTick(workoutId, getSnapshot().workout!.exercises[1]!))
    await pressRole('checkbox', SET_1)
    await advanceClock(context, MS_PER_MINUTE)
    await pressButton('Finish')
    await pressButton('Finish workout')

    await runOnWatch(() => context.watch.setReachable(true))

    expect(screen.getByLabelText('Volume: 400 kg')).toBeOnTheScreen()
  })

  it('shows the watch’s live pulse and calories', async () => {
    await runOnWatch(() => context.watchConnection.receiveReading({ workoutId, bpm: 131, activeKcal: 42, measuredAt: TEST_NOW }))

    expect(screen.getByLabelText('Heart rate: 131 bpm')).toBeOnTheScreen()
    expect(screen.getByLabelText('Calories: 42 kcal')).toBeOnTheScreen()
  })

  it('opens the summary when the watch finishes it', async () => {
    await issueCommand(createTick(workoutId, benchPress))

    await issueCommand({ type: 'finishWorkout', workoutId })

    expect(await screen.findByLabelText('Volume: 400 kg')).toBeOnTheScreen()
  })
})

describe('cardio from the watch', () => {
  it('runs on the phone, and is listed for the watch to save when the phone finishes it', async () => {
    await issueCommand({ type: 'startCardio', workoutId: 'row', cardioType: 'rowing' })
    await issueCommand({ type: 'startRecording', workoutId: 'row' })
    await advanceClock(context, 15 * MS_PER_MINUTE)

    await pressButton('Back to cardio')
    await pressButton('Finish')

    expect(getSnapshot()).toMatchObject({
      cardio: null,
      finishedRecordings: [{ workoutId: 'row', endedAt: TEST_NOW + 15 * MS_PER_MINUTE }],
    })
  })
})
