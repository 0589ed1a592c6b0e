import type { TestContext } from '@test/support/test-context'
import { createRun } from '@test/support/cardio'
import { fillField, pressButton, pressRole } from '@test/support/interactions'
import { advanceClock, changeAppState, createAppContext, launchApp, quitApp, renderApp } from '@test/support/render-app'
import { TEST_NOW } from '@test/support/test-context'
import { screen } from '@testing-library/react-native'
import { findCardioSession, insertCardioSessions } from '@/db/cardio/cardio-sessions'
import { MS_PER_HOUR, MS_PER_MINUTE, toInstant } from '@/domain/date'
import { saveCardio } from '@/services/cardio/cardio-history'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
  context.healthStore.setPermissionStatus('granted')
})

async function startRun() {
  await renderApp(context, { name: 'Tabs', params: { screen: 'Gym' } })
  await pressButton(/^Cardio/)
  await pressButton('Start cardio')
  await pressButton('Run')
}

async function finishThirtyMinuteRun() {
  await startRun()
  await advanceClock(context, 30 * MS_PER_MINUTE)
  await pressButton('Finish')
}

describe('timed cardio', () => {
  it('times segments and shows their totals and pace', async () => {
    await startRun()
    await advanceClock(context, 25 * MS_PER_MINUTE)
    await pressButton('Next segment')
    await pressButton('Walk')
    await pressButton('Run, Add distance')
    await fillField('Distance (km)', '5')
    await pressButton('Save')
    await advanceClock(context, 5 * MS_PER_MINUTE)

    await pressButton('Finish')

    expect(screen.getByRole('heading', { name: 'Run + Walk' })).toBeOnTheScreen()
    for (const label of ['Time: 30:00', 'Distance: 5 km', 'Pace: 5:00 /km'])
      expect(screen.getByLabelText(label)).toBeOnTheScreen()
  })

  it('does not count paused time', async () => {
    await startRun()
    await advanceClock(context, 10 * MS_PER_MINUTE)
    await pressButton('Pause')
    await advanceClock(context, 5 * MS_PER_MINUTE)
    await pressButton('Resume')
    await advanceClock(context, 2 * MS_PER_MINUTE)

    await pressButton('Finish')

    expect(screen.getByLabelText('Time: 12:00')).toBeOnTheScreen()
  })

  it('keeps running through a force-quit', async () => {
    await startRun()
    await quitApp(context)
    context.clock.advanceBy(20 * MS_PER_MINUTE)

    await launchApp(context)
    await pressButton('Back to cardio')
    await pressButton('Finish')

    expect(screen.getByLabelText('Time: 20:00')).toBeOnTheScreen()
  })

  it('stores nothing when it is discarded', async () => {
    await startRun()

    await pressButton('Discard workout')
    await pressButton('Discard')

    expect(screen.getByRole('heading', { name: 'No cardio yet' })).toBeOnTheScreen()
    expect(context.healthStore.savedWorkoutIds).toEqual([])
  })
})

describe('a timer that was left for 20 hours', () => {
  const expectedTimes = { startedAt: TEST_NOW, endedAt: TEST_NOW + 30 * MS_PER_MINUTE }

  beforeEach(async () => {
    jest.spyOn(context.healthStore, 'saveWorkout')
    await startRun()
    await advanceClock(context, 30 * MS_PER_MINUTE)
  })

  it('is saved to the health store with the duration up to its pause', async () => {
    await pressButton('Pause')
    await advanceClock(context, 20 * MS_PER_HOUR)

    await pressButton('Finish workout')

    expect(jest.mocked(context.healthStore.saveWorkout).mock.lastCall?.[0]).toMatchObject(expectedTimes)
  })

  it('asks for the duration while it is running', async () => {
    await advanceClock(context, 20 * MS_PER_HOUR)

    await fillField('Total minutes', '30')
    await pressButton('Finish workout')

    expect(jest.mocked(context.healthStore.saveWorkout).mock.lastCall?.[0]).toMatchObject(expectedTimes)
  })
})

describe('live values', () => {
  beforeEach(async () => {
    await startRun()
    context.healthStore.addSample({ measuredAt: TEST_NOW, bpm: 142, kcal: 12 })
  })

  it('shows a recent heart rate and the calories', async () => {
    await advanceClock(context, 10_000)

    expect(screen.getByLabelText('Heart rate: 142 bpm')).toBeOnTheScreen()
    expect(screen.getByLabelText('Calories: 12 kcal')).toBeOnTheScreen()
  })

  it('does not show a stale heart rate as live', async () => {
    await advanceClock(context, 61_000)

    expect(screen.getByLabelText('Heart rate: —, 142 at 10:00')).toBeOnTheScreen()
  })
})

describe('health store', () => {
  it('leaves the values blank and still finishes when the permission is denied', async () => {
    context.healthStore.setPermissionStatus('denied')
    context.healthStore.addSample({ measuredAt: TEST_NOW, bpm: 142, kcal: 12 })

    await finishThirtyMinuteRun()

    for (const label of ['Time: 30:00', 'Avg heart rate: —', 'Calories: —'])
      expect(screen.getByLabelText(label)).toBeOnTheScreen()
    expect(context.healthStore.savedWorkoutIds).toEqual([])
  })

  it('links to the health app when the permission is denied', async () => {
    const openSettings = jest.spyOn(context.healthStore, 'openSettings')
    context.healthStore.setPermissionStatus('denied')
    await startRun()

    await pressButton('Open Apple Health')

    expect(openSettings).toHaveBeenCalledTimes(1)
  })

  it('saves a pending workout when the permission is granted later', async () => {
    context.healthStore.setPermissionStatus('undetermined')
    await finishThirtyMinuteRun()

    await pressButton('Allow')

    expect(screen.getByText('Saved to Apple Health')).toBeOnTheScreen()
  })

  it('retries a failed save on foreground, and saves once', async () => {
    const warningSpy = jest.spyOn(console, 'warn').mockImplementation(() => {})
    context.healthStore.setAvailable(false)
    await finishThirtyMinuteRun()
    expect(screen.getByText('Waiting to be saved to Apple Health')).toBeOnTheScreen()
    warningSpy.mockRestore()

    context.healthStore.setAvailable(true)
    await changeAppState('active')
    await changeAppState('active')

    expect(screen.getByText('Saved to Apple Health')).toBeOnTheScreen()
    expect(context.healthStore.savedWorkoutIds).toHaveLength(1)
  })

  it('fills in values that arrive after the workout', async () => {
    await finishThirtyMinuteRun()
    context.healthStore.addSample({ measuredAt: TEST_NOW + MS_PER_MINUTE, bpm: 140, kcal: 100 })
    context.healthStore.addSample({ measuredAt: TEST_NOW + 20 * MS_PER_MINUTE, bpm: 160, kcal: 210 })

    await advanceClock(context, 30_000)

    expect(screen.getByLabelText('Avg heart rate: 150 bpm')).toBeOnTheScreen()
    expect(screen.getByLabelText('Calories: 310 kcal')).toBeOnTheScreen()
  })
})

describe('cardio entered afterwards', () => {
  beforeEach(async () => {
    context.settingsStore.setState({ distanceUnit: 'mi' })
    await renderApp(context, { name: 'Cardio' })
    await pressButton('Log cardio')
  })

  it('is entered in miles and saved to the health store in metres', async () => {
    await pressButton('Segment 1, Run')
    await pressRole('radio', 'Ride')
    await fillField('Minutes', '45')
    await fillField('Distance (mi)', '12,5')
    await pressButton('Save')

    expect(screen.getByLabelText('Speed: 16.7 mph')).toBeOnTheScreen()
    expect(context.healthStore.listWorkouts()).toMatchObject([
      { activity: 'cycling', startedAt: TEST_NOW - 45 * MS_PER_MINUTE, endedAt: TEST_NOW, distanceM: expect.closeTo(20_116.8) },
    ])
  })

  it('asks for the duration of every segment', async () => {
    await fillField('Minutes', '45')
    await pressButton('Add segment')

    await pressButton('Save')

    expect(screen.getByText('Enter how long this segment took.')).toBeOnTheScreen()
  })
})

describe('history', () => {
  const run = createRun({ distanceM: 5003.7 })

  beforeEach(async () => {
    await saveCardio(context, run)
    await insertCardioSessions(context.database, [createRun({ id: 'earlier', daysAgo: 7, distanceM: 8000 })])
    await renderApp(context, { name: 'Cardio' })
  })

  it('charts the weekly distance', async () => {
    await pressRole('radio', 'Distance (km)')

    expect(screen.getByRole('img')).toHaveAccessibleName(/28 Dec: 0, 4 Jan: 8, 11 Jan: 5$/)
  })

  it('updates the health store when the times are edited', async () => {
    await pressButton('Run, Yesterday')
    await pressButton('Edit')
    await fillField('Start time', '07:00')
    await fillField('Minutes', '40')
    await pressButton('Save')

    expect(context.healthStore.listWorkouts())
      .toMatchObject([{ startedAt: toInstant('2027-01-12', 420), endedAt: toInstant('2027-01-12', 460) }])
  })

  it('changes nothing when the editor is saved untouched', async () => {
    await pressButton('Run, Yesterday')
    await pressButton('Edit')

    await pressButton('Save')

    expect(await findCardioSession(context.database, 'run')).toEqual(run)
  })

  it('deletes a workout here and in the health store', async () => {
    await pressButton('Run, Yesterday')

    await pressButton('Delete')
    await pressButton('Delete')

    expect(screen.getByLabelText('This week: 0 min')).toBeOnTheScreen()
    expect(context.healthStore.listWorkouts()).toEqual([])
  })
})
