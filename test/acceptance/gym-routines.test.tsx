import type { TestContext } from '@test/support/test-context'
import { BENCH_PRESS_ID, seedRoutine } from '@test/support/gym'
import { fillField, pressButton, pressRole, pressTab } from '@test/support/interactions'
import { createAppContext, renderApp } from '@test/support/render-app'
import { screen } from '@testing-library/react-native'
import { findActiveWorkout } from '@/db/gym/workouts'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

describe('routines', () => {
  it('creates a routine whose targets start a workout', async () => {
    await renderApp(context)
    await pressTab('Gym')

    await pressButton('New routine')
    await fillField('Routine name', 'Heavy day')
    await pressButton('Add exercises')
    await pressRole('checkbox', 'Squat (Barbell)')
    await pressButton('Done')
    await fillField('Squat (Barbell), Sets', '5')
    await fillField('Squat (Barbell), Reps', '4')
    await pressButton('Save')
    await pressButton('Start Heavy day')

    expect(await screen.findByLabelText('Squat (Barbell) set 5, Reps')).toHaveDisplayValue('4')
  })

  it('shows a validation error for the empty name and the empty item list', async () => {
    await renderApp(context, { name: 'RoutineEditor' })

    await pressButton('Save')

    expect(screen.getByText('This can’t be empty.')).toBeOnTheScreen()
    expect(screen.getByText('Add at least one exercise.')).toBeOnTheScreen()
  })

  it('asks before leaving the editor with unsaved input', async () => {
    await renderApp(context, { name: 'RoutineEditor' })
    await fillField('Routine name', 'Draft')

    await pressButton('Back')
    await pressButton('Keep editing')

    expect(screen.getByLabelText('Routine name')).toHaveDisplayValue('Draft')
  })

  describe('with a stored routine', () => {
    beforeEach(async () => {
      await seedRoutine(context)
      await renderApp(context, { name: 'Tabs', params: { screen: 'Gym' } })
    })

    it('renames it', async () => {
      await pressButton('Options for Push day')
      await pressButton('Edit')
      await fillField('Routine name', 'Chest day')
      await pressButton('Save')

      expect(await screen.findByRole('button', { name: 'Start Chest day' })).toBeOnTheScreen()
    })

    it('duplicates it', async () => {
      await pressButton('Options for Push day')
      await pressButton('Duplicate')

      expect(screen.getAllByText('3 × Bench Press (Barbell)')).toHaveLength(2)
    })

    it('refuses its name for a new routine', async () => {
      await pressButton('New routine')
      await fillField('Routine name', 'push day')
      await pressButton('Save')

      expect(screen.getByText('That name is already in use.')).toBeOnTheScreen()
    })

    it('resumes its active workout from its card', async () => {
      await pressButton('Start Push day')
      await pressButton('Back')

      await pressButton('Resume Push day')

      expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen()
    })

    it('deletes it after a confirmation', async () => {
      await pressButton('Options for Push day')
      await pressButton('Delete')
      await pressButton('Delete')

      expect(screen.getByText('No routines yet')).toBeOnTheScreen()
    })

    it('confirms before a second workout discards ticked sets', async () => {
      await pressButton('Start Push day')
      await pressRole('checkbox', 'Bench Press (Barbell) set 1')
      await pressButton('Back')

      await pressButton('Start empty workout')
      await pressButton('Discard it and start the new one')

      expect(screen.getByText('Its sets, notes and photos will be deleted.')).toBeOnTheScreen()
    })

    it('asks before starting a second workout', async () => {
      await pressButton('Start Push day')
      await pressButton('Back')

      await pressButton('Start empty workout')

      expect(screen.getByRole('heading', { name: 'A workout is already running' })).toBeOnTheScreen()
      expect((await findActiveWorkout(context.database))?.exercises).toMatchObject([{ exerciseId: BENCH_PRESS_ID }])
    })
  })
})
