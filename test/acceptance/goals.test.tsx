import type { TestContext } from '@test/support/test-context'
import type { Goal } from '@/domain/goals/goal'
import { createRun } from '@test/support/cardio'
import { seedGoal } from '@test/support/goals'
import { fillField, pressButton, pressRole, runAndFlush } from '@test/support/interactions'
import { listPendingSummaries } from '@test/support/pending-notifications'
import { createAppContext, renderApp } from '@test/support/render-app'
import { screen, waitFor } from '@testing-library/react-native'
import { upsertMeasurements } from '@/db/measurements/measurements'
import { toInstant } from '@/domain/date'
import { saveCardio } from '@/services/cardio/cardio-history'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

async function renderGoals(overrides?: Partial<Goal>) {
  await seedGoal(context, overrides)
  await renderApp(context, { name: 'Goals' })
}

describe('goal editor', () => {
  beforeEach(async () => {
    await renderApp(context, { name: 'Goals' })
    await pressButton('Set a goal')
    await fillField('Title', 'Run far')
    await fillField('Unit', 'km')
    await fillField('Target', '42,2')
  })

  it('creates a goal with a due date', async () => {
    await pressButton('Set Due date')
    await fillField('Due date', '2027-01-20')
    await pressButton('Save')
    expect(screen.getByText('0 of 42.2 km')).toBeOnTheScreen()
    expect(screen.getByText('7 days left')).toBeOnTheScreen()
  })

  it('schedules the reminder', async () => {
    await pressButton('Set Reminder')
    await pressButton('Save')
    expect(await listPendingSummaries(context)).toEqual(['2027-01-14 09:00 Run far'])
  })

  it('refuses a single reminder in the past', async () => {
    await pressButton('Set Reminder')
    await fillField('Reminder date', '2027-01-12')
    await pressButton('Save')
    expect(screen.getByText('Choose a time that hasn’t passed yet.')).toBeOnTheScreen()
  })
})

describe('goal progress', () => {
  it('formats amounts for the locale', async () => {
    await renderGoals({ target: 2500, unit: '€' })
    expect(await screen.findByText('10 of 2,500 €')).toBeOnTheScreen()
  })

  it('adds the quick amount with one tap', async () => {
    await renderGoals()
    await pressButton('Add 1 books to Read books')
    expect(screen.getByText('11 of 12 books')).toBeOnTheScreen()
  })

  it('announces a goal that an update completes', async () => {
    await renderGoals()
    await pressButton('Update Read books')
    await fillField('Amount', '2')
    await pressButton('Save')
    expect(screen.getByText('You reached “Read books”!')).toBeOnTheScreen()
  })

  it('applies undo to the reached goal after its row is recycled for another goal', async () => {
    await seedGoal(context, { progress: 11 })
    await renderGoals({ title: 'Run', unit: 'km' })
    await pressButton('Add 1 books to Read books')
    await waitFor(() => expect(screen.queryByText('Read books')).not.toBeOnTheScreen())
    await pressButton('Undo')
    expect(screen.getByText('11 of 12 books')).toBeOnTheScreen()
  })

  it('restores the previous total with undo', async () => {
    await renderGoals()
    await pressButton('Update Read books')
    await pressRole('radio', 'Set total')
    await fillField('Amount', '110')
    await pressButton('Save')
    await pressButton('Undo')
    expect(screen.getByText('10 of 12 books')).toBeOnTheScreen()
  })

  it.each([['Add', '11.5 of 12 books'], ['Set total', '1.5 of 12 books']])('applies 1.5 with %s', async (mode, expected) => {
    await renderGoals()
    await pressButton('Update Read books')
    await pressRole('radio', mode)
    await fillField('Amount', '1.5')
    await pressButton('Save')
    expect(screen.getByText(expected)).toBeOnTheScreen()
  })
})

describe('a reached goal', () => {
  beforeEach(async () => {
    await renderGoals({ progress: 0.7, target: 0.8, quickAddAmount: 0.1, reminderAt: toInstant('2027-01-14', 540) })
    expect(await listPendingSummaries(context)).toHaveLength(1)
    await pressButton('Add 0.1 books to Read books')
  })

  it('is announced', () => {
    expect(screen.getByText('You reached “Read books”!')).toBeOnTheScreen()
  })

  it('is marked complete', async () => {
    await pressRole('radio', 'Completed')
    expect(screen.getByText('Complete')).toBeOnTheScreen()
  })

  it('stops reminding', async () => {
    expect(await listPendingSummaries(context)).toEqual([])
  })

  it('reminds again after undo', async () => {
    await pressButton('Undo')
    expect(await listPendingSummaries(context)).toEqual(['2027-01-14 09:00 Read books'])
  })
})

describe('goal deletion', () => {
  it('returns to the list', async () => {
    await renderGoals()
    await pressButton(/^Read books/)
    await pressButton('Edit goal')
    await pressButton('Delete')
    await pressButton('Delete')
    expect(await screen.findByText('No goals in progress')).toBeOnTheScreen()
  })
})

describe('a descending goal', () => {
  it('moves down with one tap', async () => {
    await renderGoals({ title: 'Debt', unit: '€', startValue: 400, progress: 400, target: 0, quickAddAmount: 100 })
    await pressButton('Subtract 100 € from Debt')
    expect(screen.getByText('300 €, target 0 €')).toBeOnTheScreen()
    expect(screen.getByText('25%')).toBeOnTheScreen()
  })

  it('starts at the latest body weight when it follows that', async () => {
    await upsertMeasurements(context.database, [{ id: 'weight', kind: 'weight', date: '2027-01-12', value: 84 }])
    await renderApp(context, { name: 'Goals' })
    await pressButton('Set a goal')
    await fillField('Title', 'Get lighter')
    await pressButton(/^Tracking/)
    await pressRole('radio', 'Body weight')
    await fillField('Target (kg)', '78')
    await pressButton('Save')
    expect(screen.getByText('84 kg, target 78 kg')).toBeOnTheScreen()
  })

  it('shows a toast when a logged weight reaches the target', async () => {
    await renderGoals({ title: 'Cut', startValue: 84, target: 78, unit: 'kg', source: 'weight', sourceStartDate: '2027-01-01' })
    await pressButton('Log weight')
    await fillField('Body weight (kg)', '77.9')
    await pressButton('Save')
    expect(await screen.findByText('You reached “Cut”!')).toBeOnTheScreen()
  })
})

describe('a goal that follows cardio', () => {
  beforeEach(() => seedGoal(context, { title: '5K', target: 5, progress: 0, source: 'cardio', sourceStartDate: '2027-01-01' }))

  it('is announced on another screen when a run reaches it', async () => {
    await renderApp(context, { name: 'Cardio' })
    await runAndFlush(() => saveCardio(context, createRun()))
    expect(screen.getByText('You reached “5K”!')).toBeOnTheScreen()
  })

  it('is announced at launch when a run reached it in the background', async () => {
    await saveCardio(context, createRun())
    await context.taskScheduler.waitUntilIdle()
    await renderApp(context, { name: 'Cardio' })
    expect(screen.getByText('You reached “5K”!')).toBeOnTheScreen()
  })
})

describe('the goal screen', () => {
  it('shows the reminder with a notice while notifications are off', async () => {
    context.notifications.setPermissionStatus('denied')
    const goalId = await seedGoal(context, { reminderAt: toInstant('2027-01-07', 540), reminderFrequency: 'weekly' })
    await renderApp(context, { name: 'GoalDetail', params: { goalId } })
    expect(screen.getByText(/^Tomorrow, 0?9:00$/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
  })
})
