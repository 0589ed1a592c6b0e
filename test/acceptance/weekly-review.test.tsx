import type { TestContext } from '@test/support/test-context'
import { seedGoal } from '@test/support/goals'
import { seedFinishedWorkout } from '@test/support/gym'
import { seedHabit } from '@test/support/habits'
import { pressButton, pressRole } from '@test/support/interactions'
import { seedJournalEntry } from '@test/support/journal'
import { createAppContext, renderApp } from '@test/support/render-app'
import { seedStudySession, seedSubject } from '@test/support/school'
import { screen } from '@testing-library/react-native'
import { upsertTotalMinutes } from '@/db/focus/usage-days'
import { getTrailingRange, listDates } from '@/domain/date'
import { addGoalProgress } from '@/services/goals/goal-progress'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
  // Tuesday of this week, then Friday and Tuesday of last week.
  await seedFinishedWorkout(context, { daysAgo: 1, sets: [{ weightKg: 100, reps: 5 }] })
  await seedFinishedWorkout(context, { daysAgo: 5, sets: [{ weightKg: 90, reps: 10 }] })
  await seedFinishedWorkout(context, { daysAgo: 8, sets: [{ weightKg: 60, reps: 5 }] })
})

async function openReview() {
  await renderApp(context)
  await pressButton('This week')
}

describe('review', () => {
  it('compares each area with the same days of last week', async () => {
    await seedHabit(context, {}, ['2027-01-04', '2027-01-11', '2027-01-12'])
    await seedStudySession(context, { subjectId: await seedSubject(context), date: '2027-01-12', durationMin: 50 })
    await upsertTotalMinutes(context.database, [{ date: '2027-01-04', minutes: 20 }])
    await addGoalProgress(context, { goalId: await seedGoal(context), amount: 2 })
    await seedJournalEntry(context, { date: '2027-01-05', mood: 3 })
    await seedJournalEntry(context, { date: '2027-01-12', mood: 4 })

    await openReview()

    for (const expectedLabel of [
      'Success rate: 100%, +67 points vs week before',
      'Volume lifted: 500 kg, +200 kg vs week before',
      'Bench Press (Barbell), Heaviest weight, 100 kg',
      'Maths: 50 min',
      'Screen time: 0 min, −20 min vs week before',
      'Read books: +2 books',
      'Average out of 5: 4.0, +1.0 vs week before',
    ])
      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen()
  })

  it('charts the days of an earlier week', async () => {
    await openReview()

    await pressButton('Previous week')

    expect(screen.getByRole('img', { name: /^Volume lifted, Mon: 0 kg, Tue: 300 kg, .*Fri: 900 kg/ })).toBeOnTheScreen()
  })

  it('compares a month with the month before', async () => {
    await openReview()

    await pressRole('radio', 'Month')

    expect(screen.getByLabelText('Workouts: 3, +3 vs month before')).toBeOnTheScreen()
  })

  it('leaves out hidden Studies and a locked journal', async () => {
    context.settingsStore.setState({ isStudiesHidden: true, isJournalLockEnabled: true })

    await openReview()

    const sectionTitles = screen.getAllByRole('heading').slice(2).map(heading => heading.children.join(''))
    expect(sectionTitles).toEqual(['Habits', 'Training', 'Focus', 'Goals'])
  })

  it('shows a pattern with the day count of each side', async () => {
    const dates = listDates(getTrailingRange('2027-01-12', 22))
    await seedHabit(context, { name: 'Read' }, dates.slice(0, 10))
    for (const [dayIndex, date] of dates.entries())
      await seedJournalEntry(context, { date, mood: dayIndex < 10 ? 5 : 3 })

    await openReview()

    expect(screen.getByLabelText('Read: done: 5.0 · 10 days')).toBeOnTheScreen()
    expect(screen.getByLabelText('Read: not done: 3.0 · 12 days')).toBeOnTheScreen()
  })
})
