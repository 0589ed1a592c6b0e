import type { TestContext } from '@test/support/test-context'
import { BENCH_PRESS_ID, seedFinishedWorkout } from '@test/support/gym'
import { fillField, pressButton, pressRole } from '@test/support/interactions'
import { createAppContext, renderApp } from '@test/support/render-app'
import { fireEvent, screen } from '@testing-library/react-native'
import { upsertCustomExercises } from '@/db/gym/exercises'
import { findLastWorkout } from '@/db/gym/history'
import { listRoutines } from '@/db/gym/routines'
import { CUSTOM_EXERCISE_DEFAULTS } from '@/domain/gym/exercise'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
  await seedFinishedWorkout(context, { sets: [{ weightKg: 80, reps: 5 }] })
})

describe('history', () => {
  beforeEach(() => renderApp(context, { name: 'WorkoutHistory' }))

  async function chooseWorkoutAction(actionName: string) {
    await pressButton(/^Earlier workout/)
    await pressButton('More options')
    await pressButton(actionName)
  }

  it('marks the workout on the calendar', async () => {
    await pressButton('Show calendar')

    expect(screen.getByRole('button', { name: 'Monday 11 January, Earlier workout' })).toBeOnTheScreen()
  })

  it('corrects the records when a set is edited', async () => {
    await chooseWorkoutAction('Edit workout')

    await fillField('Bench Press (Barbell) set 1, Weight', '70')
    await pressButton('Done')

    expect(screen.getByText('Heaviest weight: 70 kg')).toBeOnTheScreen()
  })

  it('schedules no notification for a set ticked while editing', async () => {
    await chooseWorkoutAction('Edit workout')

    await pressRole('checkbox', 'Bench Press (Barbell) set 1')
    await pressRole('checkbox', 'Bench Press (Barbell) set 1')

    expect(screen.getByRole('checkbox')).toBeChecked()
    expect(await context.notifications.listPendingNotifications()).toEqual([])
  })

  it('counts a set that is added while editing', async () => {
    await chooseWorkoutAction('Edit workout')

    await pressButton('Add set to Bench Press (Barbell)')
    await fillField('Bench Press (Barbell) set 2, Weight', '100')
    await fillField('Bench Press (Barbell) set 2, Reps', '2')
    await pressButton('Done')

    expect(screen.getByText('Heaviest weight: 100 kg')).toBeOnTheScreen()
  })

  it('offers to delete a workout whose exercises were all removed', async () => {
    await chooseWorkoutAction('Edit workout')
    await pressButton('Options for Bench Press (Barbell)')
    await pressButton('Remove exercise')
    await pressButton('Remove exercise')

    await pressButton('Done')
    await pressButton('Delete')

    expect(await screen.findByText('Every workout you finish is kept here.')).toBeOnTheScreen()
  })

  it('backdates a workout', async () => {
    await chooseWorkoutAction('Edit workout')

    await pressButton(/^Name and time/)
    await fillField('Start date', '2026-12-24')
    await pressButton('Save')

    expect(screen.getByText('Earlier workout · 24 Dec 2026')).toBeOnTheScreen()
  })

  it('repeats a workout with its sets unticked', async () => {
    await chooseWorkoutAction('Repeat workout')

    expect(await screen.findByLabelText('Bench Press (Barbell) set 1, Weight')).toHaveDisplayValue('80')
    expect(screen.getByRole('checkbox')).not.toBeChecked()
  })

  it('saves a workout as a routine', async () => {
    await chooseWorkoutAction('Save as routine')

    await pressButton('Save')

    expect(await listRoutines(context.database)).toMatchObject([{ name: 'Earlier workout', items: [{ setCount: 1, reps: 5 }] }])
  })

  it('returns to the list after deleting a workout', async () => {
    await chooseWorkoutAction('Delete')

    await pressButton('Delete')

    expect(await screen.findByText('Every workout you finish is kept here.')).toBeOnTheScreen()
  })
})

describe('progress', () => {
  it('charts the weekly sets of a chosen muscle', async () => {
    await renderApp(context, { name: 'GymProgress' })

    await pressRole('radio', 'Triceps')

    expect(screen.getByLabelText(/^Sets per muscle, .*4 Jan: 0, 11 Jan: 0.5$/)).toBeOnTheScreen()
  })
})

describe('body map', () => {
  it('counts today and the six days before', async () => {
    await seedFinishedWorkout(context, { daysAgo: 6, sets: [{ reps: 5 }] })
    await seedFinishedWorkout(context, { daysAgo: 7, sets: [{ reps: 5 }] })

    await renderApp(context, { name: 'BodyMap' })

    expect(screen.getByRole('button', { name: 'Chest, 2 sets' })).toBeOnTheScreen()
  })

  it('opens the library filtered to a tapped muscle', async () => {
    await renderApp(context, { name: 'BodyMap' })

    await pressButton('Calves, 0 sets')

    expect(await screen.findByText('Standing Calf Raise (Machine)')).toBeOnTheScreen()
    expect(screen.queryByText('Bench Press (Barbell)')).toBeNull()
  })
})

describe('exercise library', () => {
  it('shows the least assistance in place of the heaviest weight', async () => {
    await seedFinishedWorkout(context, { exerciseId: 'pull-up-assisted', sets: [{ weightKg: 30, reps: 8 }] })

    await renderApp(context, { name: 'ExerciseDetail', params: { exerciseId: 'pull-up-assisted' } })

    expect(await screen.findByLabelText('Least assistance, 11 Jan 2027, 30 kg')).toBeOnTheScreen()
    expect(screen.getByLabelText('Heaviest weight, —')).toBeOnTheScreen()
  })

  it('charts the estimated one-rep max', async () => {
    await seedFinishedWorkout(context, { daysAgo: 9, sets: [{ weightKg: 60, reps: 10 }] })
    await renderApp(context, { name: 'ExerciseDetail', params: { exerciseId: BENCH_PRESS_ID } })

    await pressRole('radio', 'Estimated 1RM')

    expect(screen.getByLabelText('Estimated 1RM, 4 Jan: 80, 11 Jan: 93.33')).toBeOnTheScreen()
  })

  it('lists the sets of each session in the history of an exercise', async () => {
    await seedFinishedWorkout(context, { daysAgo: 400, sets: [{ weightKg: 60, reps: 8 }, { weightKg: 60, reps: 7 }] })
    await renderApp(context, { name: 'ExerciseDetail', params: { exerciseId: BENCH_PRESS_ID } })

    await pressRole('radio', 'History')

    const setTexts = (await screen.findAllByText(/ × /)).map(text => text.children[0])
    expect(setTexts).toEqual(['80\u00A0kg × 5', '60\u00A0kg × 8', '60\u00A0kg × 7'])
  })

  it('refuses a repeated name', async () => {
    await upsertCustomExercises(context.database, [{ ...CUSTOM_EXERCISE_DEFAULTS, id: 'custom', name: 'Xylophone Lift' }])
    await renderApp(context, { name: 'ExerciseLibrary' })

    await pressButton('New exercise')
    await fillField('Exercise name', 'xylophone lift')
    await pressRole('checkbox', 'Forearms')
    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('“Xylophone Lift” is already in the library.')
  })

  it('shows a custom exercise that was created under another muscle’s filter', async () => {
    await renderApp(context, { name: 'ExerciseLibrary', params: { region: 'hamstring' } })

    await fillField('Search exercises', 'Xylophone Lift')
    await pressButton('Create exercise')
    const [primaryMuscleChip] = screen.getAllByRole('checkbox', { name: 'Forearms' })
    await fireEvent.press(primaryMuscleChip!)
    await pressButton('Save')

    expect(await screen.findByRole('button', { name: 'Xylophone Lift, Forearms' })).toBeOnTheScreen()
  })

  it('hides an archived exercise from the search', async () => {
    await upsertCustomExercises(context.database, [{ ...CUSTOM_EXERCISE_DEFAULTS, id: 'custom', name: 'Xylophone Lift' }])
    await seedFinishedWorkout(context, { exerciseId: 'custom', sets: [{ reps: 5 }] })
    await renderApp(context, { name: 'ExerciseLibrary' })

    await pressButton('Xylophone Lift')
    await pressButton('More options')
    await pressButton('Archive')
    await pressButton('Back')

    expect(screen.queryByText('Xylophone Lift')).toBeNull()
  })
})

describe('merging a custom exercise', () => {
  beforeEach(async () => {
    await upsertCustomExercises(context.database, [{ ...CUSTOM_EXERCISE_DEFAULTS, id: 'custom', name: 'Sqat' }])
    await seedFinishedWorkout(context, { exerciseId: 'custom', daysAgo: 1, sets: [{ weightKg: 100, reps: 5 }] })
    await renderApp(context, { name: 'ExerciseDetail', params: { exerciseId: 'custom' } })
    await pressButton('More options')
    await pressButton('Merge into another exercise')
  })

  it('moves its history to the chosen exercise', async () => {
    await pressButton(/^Squat \(Barbell\)/)
    await pressButton('Merge')

    expect(await findLastWorkout(context.database)).toMatchObject({ exercises: [{ name: 'Squat (Barbell)' }] })
  })

  it('omits the source exercise from the choices', async () => {
    expect(await screen.findByRole('button', { name: /^Squat \(Barbell\)/ })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Sqat/ })).toBeNull()
  })

  it('refuses an exercise whose weight is assistance', async () => {
    await fillField('Search exercises', 'assisted pull up')
    await pressButton(/^Pull Up \(Assisted\)/)

    expect(await screen.findByText('Choose another exercise that is logged the same way.')).toBeOnTheScreen()
  })
})
