import type { TestContext } from '@test/support/test-context'
import { BENCH_PRESS_ID, logRoutineWorkout, seedActiveWorkout, seedRoutine, SQUAT_ID } from '@test/support/gym'
import { fillField, pressButton, pressRole } from '@test/support/interactions'
import { advanceClock, createAppContext, renderApp } from '@test/support/render-app'
import { fireEvent, screen } from '@testing-library/react-native'
import { useKeepAwake } from 'expo-keep-awake'
import { listRoutines } from '@/db/gym/routines'
import { MS_PER_HOUR } from '@/domain/date'
import { loadAgenda } from '@/services/agenda/agenda-items'
import { addExercises } from '@/services/gym/workout-exercises'

jest.mock('expo-keep-awake')

const SQUAT = 'Squat (Barbell)'
const BENCH_PRESS = 'Bench Press (Barbell)'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

function renderGymTab() {
  return renderApp(context, { name: 'Tabs', params: { screen: 'Gym' } })
}

/** The working sets as their inputs show them, such as "60×8". */
function listShownSets(exerciseName: string, setCount: number): string[] {
  const getText = (setIndex: number, field: string) =>
    screen.getByLabelText(`${exerciseName} set ${setIndex + 1}, ${field}`).props.value
  return Array.from({ length: setCount }, (_, setIndex) => `${getText(setIndex, 'Weight')}×${getText(setIndex, 'Reps')}`)
}

async function finishWorkout() {
  await pressButton('Finish')
  await pressButton('Finish workout')
}

describe('a new user with a starter plan', () => {
  async function logSquats(repsBySet: number[]) {
    for (const [setIndex, reps] of repsBySet.entries()) {
      await fillField(`${SQUAT} set ${setIndex + 1}, Reps`, String(reps))
      await pressRole('checkbox', `${SQUAT} set ${setIndex + 1}`)
    }
    await finishWorkout()
  }

  async function startNextWeek() {
    await pressButton('Done')
    await advanceClock(context, 7 * 24 * MS_PER_HOUR)
    await pressButton('Start Full body A')
  }

  it('returns to the routines after it is added, when Gym is not a tab', async () => {
    context.settingsStore.setState({ tabAreas: ['notes', 'focus', 'habits'] })
    await renderApp(context, { name: 'Gym' })
    await pressButton(/^Full body/)

    await pressButton('Add to my routines')

    expect(screen.getByRole('button', { name: 'Start Full body B' })).toBeOnTheScreen()
  })

  it('progresses through three workouts', async () => {
    await renderGymTab()
    await pressButton(/^Full body/)
    await pressButton('Add to my routines')

    await pressButton('Start Full body A')
    await fillField(`${SQUAT} set 1, Weight`, '60')
    expect(listShownSets(SQUAT, 3)).toEqual(['60×6', '60×6', '60×6'])
    await logSquats([8, 8, 8])

    await startNextWeek()
    expect(listShownSets(SQUAT, 3)).toEqual(['62.5×6', '62.5×6', '62.5×6'])
    expect(screen.getByText('Up 2.5 kg: last time, every set reached 8 reps.')).toBeOnTheScreen()
    await logSquats([8, 8, 8])

    await startNextWeek()
    expect(listShownSets(SQUAT, 3)).toEqual(['65×6', '65×6', '65×6'])
    await logSquats([8, 7, 6])
    expect(screen.getByText('Heaviest weight: 65 kg')).toBeOnTheScreen()

    await startNextWeek()
    expect(listShownSets(SQUAT, 3)).toEqual(['65×8', '65×7', '65×6'])
  })
})

describe('a routine with a range', () => {
  it('returns to the old weight in one tap', async () => {
    await logRoutineWorkout(context, await seedRoutine(context, [{ setCount: 2, reps: 6, maxReps: 8 }]), [[[60, 8], [55, 9]]])
    await renderGymTab()
    await pressButton('Start Push day')

    await pressButton('Stay at 60 kg')

    expect(listShownSets(BENCH_PRESS, 2)).toEqual(['60×8', '55×9'])
  })

  it('stores the range, warm-ups, increment and weekdays from the editor', async () => {
    await renderApp(context, { name: 'RoutineEditor', params: { routineId: await seedRoutine(context) } })

    await pressRole('checkbox', 'Fri')
    await fillField(`${BENCH_PRESS}, Up to`, '12')
    await pressButton(`${BENCH_PRESS}, Warm-up and weight step`)
    await fillField(`${BENCH_PRESS}, Warm-up sets`, '2')
    await fillField(`${BENCH_PRESS}, Weight step (kg)`, '1,25')
    await pressButton('Save')

    expect(await listRoutines(context.database))
      .toMatchObject([{ weekdays: [5], items: [{ reps: 10, maxReps: 12, warmUpCount: 2, incrementKg: 1.25 }] }])
  })

  it('refuses a range whose top is below its bottom', async () => {
    await renderApp(context, { name: 'RoutineEditor', params: { routineId: await seedRoutine(context) } })

    await fillField(`${BENCH_PRESS}, Up to`, '8')
    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('Too low for the range.')
  })

  it('recalculates the unedited warm-up sets while the first working weight is typed', async () => {
    await seedActiveWorkout(context, [{ warmUpCount: 2, setCount: 1 }])
    await renderApp(context)
    await fillField(`${BENCH_PRESS} warm-up 1, Weight`, '5')

    await fireEvent(screen.getByLabelText(`${BENCH_PRESS} set 1, Weight`), 'focus')
    for (const text of ['1', '10', '100'])
      await fillField(`${BENCH_PRESS} set 1, Weight`, text)

    expect(screen.getAllByLabelText(/warm-up \d, Weight$/).map(input => input.props.value)).toEqual(['5', '70'])
  })

  it('uses warmUpRestSec after a planned warm-up set', async () => {
    await seedActiveWorkout(context, [{ warmUpCount: 1, setCount: 1 }])
    await renderApp(context)

    await pressRole('checkbox', `${BENCH_PRESS} warm-up 1`)

    expect(screen.getByRole('timer', { name: '0:45' })).toBeOnTheScreen()
  })
})

describe('the order and schedule of routines', () => {
  it('offers the next routine first on Home', async () => {
    await logRoutineWorkout(context, await seedRoutine(context), [[[60, 8]]])
    await seedRoutine(context, [{ exerciseId: SQUAT_ID }], { name: 'Leg day' })
    await renderApp(context)

    await pressButton('Start workout')
    await pressButton('Next up: Leg day')

    expect(screen.getByRole('checkbox', { name: `${SQUAT} set 1` })).toBeOnTheScreen()
  })

  it('stores the user’s order', async () => {
    await seedRoutine(context)
    await seedRoutine(context, [{}], { name: 'Upper day' })
    await renderGymTab()

    await pressButton('Options for Routines')
    await pressButton('Reorder routines')
    await pressButton('Move Upper day up')

    expect(await listRoutines(context.database)).toMatchObject([{ name: 'Upper day' }, { name: 'Push day' }])
  })

  it('puts a scheduled routine in the agenda from today on', async () => {
    await seedRoutine(context, [{}], { weekdays: [1, 3] })

    const itemsByDate = await loadAgenda(context, { startDate: '2027-01-11', endDate: '2027-01-18' })

    expect(Object.values(itemsByDate).flat())
      .toMatchObject([{ date: '2027-01-13', title: 'Push day' }, { date: '2027-01-18', title: 'Push day' }])
  })
})

describe('updating a routine after doing part of it and a new exercise', () => {
  beforeEach(async () => {
    const { id: workoutId } = await seedActiveWorkout(context, [{}, { exerciseId: SQUAT_ID, setCount: 1 }])
    await addExercises(context, { workoutId, exerciseIds: ['pull-up'] })
    await renderApp(context)
    await pressRole('checkbox', `${BENCH_PRESS} set 1`)
    await fillField('Pull Up set 1, Reps', '5')
    await pressRole('checkbox', 'Pull Up set 1')
    await finishWorkout()
    await pressButton('Update routine “Push day”')
  })

  async function saveAndListItems() {
    await pressButton('Save')
    const [routine] = await listRoutines(context.database)
    return routine?.items.map(item => [item.exerciseId, item.setCount])
  }

  it('keeps the skipped exercise and sets by default', async () => {
    expect(await saveAndListItems()).toEqual([[BENCH_PRESS_ID, 3], ['pull-up', 1], [SQUAT_ID, 1]])
  })

  it('applies a removal that the user chooses', async () => {
    await pressRole('checkbox', `Remove ${SQUAT}`)

    expect(await saveAndListItems()).toEqual([[BENCH_PRESS_ID, 3], ['pull-up', 1]])
  })
})

describe('the screen', () => {
  it.each([true, false])('follows isScreenKeptAwake = %s during a workout', async (isScreenKeptAwake) => {
    jest.mocked(useKeepAwake).mockClear()
    context.settingsStore.setState({ isScreenKeptAwake })
    await seedActiveWorkout(context)

    await renderApp(context)

    expect(jest.mocked(useKeepAwake).mock.calls.length > 0).toBe(isScreenKeptAwake)
  })
})
