import type { TestContext } from '@test/support/test-context'
import { listMonthItems } from '@test/support/agenda'
import { sqlProbe } from '@test/support/app-activity'
import { fillField, pressButton, pressRole } from '@test/support/interactions'
import { listPendingSummaries } from '@test/support/pending-notifications'
import { createReleaseEnvironment, openReleaseFixture } from '@test/support/release-fixture'
import { advanceClock, createAppContext, renderApp } from '@test/support/render-app'
import { seedExam, seedGrade, seedSlot, seedSubject, seedTerm } from '@test/support/school'
import { createTestContext } from '@test/support/test-context'
import { fireEvent, screen } from '@testing-library/react-native'
import { createDatabase } from '@/db/database'
import { listTerms } from '@/db/school/terms'
import { MS_PER_MINUTE } from '@/domain/date'
import { PRESET_SCALES } from '@/domain/school/grade-scale'
import { DEFAULT_TERM_ID } from '@/domain/school/term'

let context: TestContext
let mathsId: string
beforeEach(async () => {
  context = await createAppContext()
  mathsId = await seedSubject(context)
})

async function openGrades() {
  await renderApp(context, { name: 'School' })
  await pressRole('radio', 'Grades')
}

describe('terms and holidays', () => {
  it('starts a new term with the copied subjects and without their grades', async () => {
    await seedGrade(context, mathsId, 8, 1)
    await openGrades()
    await pressButton('Terms')
    await pressButton('New term')
    await fillField('Name', 'Spring')
    await fireEvent(screen.getByRole('switch', { name: 'Copy the subjects of “First term”' }), 'valueChange', true)
    await pressButton('Save')
    await pressButton('Back')
    expect(screen.getByLabelText('Average: —')).toBeOnTheScreen()
    expect(screen.getByRole('radio', { name: 'Maths' })).toBeOnTheScreen()

    await pressButton('Term, Spring')
    await pressRole('radio', 'First term')
    expect(screen.getByLabelText('Average: 8.00')).toBeOnTheScreen()
  })

  it('replaces a class with a holiday in the agenda', async () => {
    await seedSlot(context, mathsId)
    await renderApp(context, { name: 'Terms' })
    await pressButton('New holiday')
    await fillField('Name', 'Founders’ day')
    await fillField('First day', '2027-01-20')
    await pressButton('Save')
    expect(await listMonthItems(context)).toEqual(['06 Maths', '13 Maths', '20 Founders’ day', '27 Maths'])
  })
})

describe('the timetable', () => {
  beforeEach(async () => {
    await seedSlot(context, mathsId)
    await renderApp(context, { name: 'Timetable' })
  })

  it('marks today’s classes', () => {
    expect(screen.getByRole('button', { name: 'Maths, Today, Wednesday, 10:00–11:00, B12' })).toBeOnTheScreen()
  })

  it('reminds of a week A class every other week', async () => {
    await pressButton(/^Maths, Today/)
    await pressRole('radio', 'Week A')
    await pressButton('Save')
    await pressButton('Timetable settings')
    await pressRole('radio', 'Week B')
    await pressButton('Class reminders, None')
    await pressRole('radio', '10 minutes before')
    await pressButton('Save')
    expect((await listPendingSummaries(context)).slice(0, 2))
      .toEqual(['2027-01-20 09:50 Maths · B12', '2027-02-03 09:50 Maths · B12'])
  })
})

describe('grades', () => {
  it('accepts a grade of 68 after the user chooses to convert the stored grades', async () => {
    await seedGrade(context, mathsId, 8, 1)
    await openGrades()
    await pressButton('Grade scale, 0–10')
    await pressButton('Scale, 0–10')
    await pressRole('radio', 'Percentage')
    await pressButton('Save')
    expect(screen.getByText('Choose what happens to the grades you already have.')).toBeOnTheScreen()

    await pressRole('radio', 'Convert them')
    await pressButton('Save')
    await pressButton('New grade')
    await pressRole('radio', 'Maths')
    await fillField('Grade (0–100)', '68')
    await pressButton('Save')
    expect(screen.getByLabelText('Average: 74.00%')).toBeOnTheScreen()
  })

  it('opens the grade scale after a failed read of the stored grades', async () => {
    sqlProbe.failurePattern = /min\(value\)/
    await openGrades()
    sqlProbe.failurePattern = null

    await pressButton('Grade scale, 0–10')

    expect(screen.getByRole('button', { name: 'Scale, 0–10' })).toBeOnTheScreen()
  })

  it('shows an error in the subject field when the subjects cannot be read', async () => {
    await openGrades()
    sqlProbe.failurePattern = /FROM subjects/

    await pressButton('New grade')

    expect(screen.getByText('Couldn’t load this')).toBeOnTheScreen()
  })

  it('computes a GPA from a letter', async () => {
    await seedTerm(context, { id: DEFAULT_TERM_ID, scale: PRESET_SCALES.letters })
    await openGrades()
    await pressButton('New grade')
    await pressRole('radio', 'Maths')
    await pressButton('Grade, Not set')
    await pressRole('radio', 'B+')
    await pressButton('Save')
    expect(screen.getByLabelText('GPA: 3.30')).toBeOnTheScreen()
  })

  it('shows the mean of subject averages beside a different overall average', async () => {
    for (const value of [10, 10, 10])
      await seedGrade(context, mathsId, value, 1)
    await seedGrade(context, await seedSubject(context, { name: 'Art' }), 4, 1)
    await renderApp(context, { name: 'School' })
    expect(screen.getByLabelText('Average: 8.50')).toBeOnTheScreen()
    expect(screen.getByLabelText('Credit-weighted: 7.00')).toBeOnTheScreen()
  })

  it('shows the required average of the remaining exams', async () => {
    await seedGrade(context, mathsId, 8, 30)
    await seedExam(context, mathsId, { weight: 50 })
    await renderApp(context, { name: 'Subjects' })
    await pressButton(/^Maths/)
    await fillField('Target average', '7')
    await pressButton('Save')
    expect(screen.getByText(/You need 6\.4 on the rest/)).toBeOnTheScreen()
  })

  it('creates the grade of an exam with the exam’s weight', async () => {
    await seedGrade(context, mathsId, 5, 1)
    await renderApp(context, { name: 'School' })
    await pressButton('New exam')
    await fillField('Title', 'Final')
    await pressRole('radio', 'Maths')
    await pressButton('More options')
    await fillField('Room', 'Hall')
    await fillField('Duration (minutes)', '90')
    await fillField('Weight', '2')
    await pressButton('Save')
    await pressButton(/1 h 30 min · Hall/)
    await pressButton(/^Enter your grade/)
    await fillField('Grade (0–10)', '8')
    await pressButton('Save')
    await pressButton('Back')
    expect(screen.getByLabelText('Average: 7.00')).toBeOnTheScreen()
  })
})

describe('study', () => {
  beforeEach(() => renderApp(context, { name: 'Study' }))

  it('times a session with the stopwatch', async () => {
    await pressButton('Start studying')
    await pressRole('radio', 'Stopwatch')
    await pressButton('Start')
    await advanceClock(context, 130 * MS_PER_MINUTE)
    expect(screen.getByRole('timer', { name: '2:10:00' })).toBeOnTheScreen()

    await pressButton('Finish')
    expect(screen.getByRole('heading', { name: 'Session complete' })).toBeOnTheScreen()
  })

  it('offers to correct a stopwatch that ran to its limit', async () => {
    await pressButton('Start studying')
    await pressRole('radio', 'Stopwatch')
    await pressButton('Start')
    await advanceClock(context, 13 * 60 * MS_PER_MINUTE)

    await pressButton('Edit session')
    await fillField('Focus (minutes)', '45')
    await pressButton('Save')

    expect(screen.getByLabelText('Focus time: 45 min')).toBeOnTheScreen()
  })

  it('plans a long break after every second round', async () => {
    await pressButton('Start studying')
    await pressButton('Long break, Never')
    await pressRole('radio', 'Every 2 rounds')
    await pressButton('Start')
    expect((await listPendingSummaries(context)).slice(2, 4))
      .toEqual(['2027-01-13 10:55 Time for a long break', '2027-01-13 11:10 Back to focus'])
  })

  it('counts an entered and corrected session towards the daily target', async () => {
    await pressButton('Set a daily target')
    await fillField('Minutes a day', '60')
    await pressButton('Save')
    await pressButton('Add a past session')
    await pressButton('Save')
    await pressButton(/^No subject, Today/)
    await fillField('Focus (minutes)', '20')
    await pressButton('Save')
    expect(screen.getByLabelText('Today’s target: 20 min of 1 h')).toBeOnTheScreen()
  })
})

describe('the data of release 1.0.0', () => {
  it('has the same averages', async () => {
    await renderApp(await createAppContext(await createReleaseEnvironment('1.0.0')), { name: 'School' })
    expect(await screen.findByLabelText('Average: 7.81')).toBeOnTheScreen()
    expect(screen.getByLabelText('Credit-weighted: 7.46')).toBeOnTheScreen()
  })

  it.each([
    ['Physics', ['01', '05', '08', '12', '15', '19', '22', '26', '29']],
    ['Climbing', ['04', '11', '18', '25']],
    ['Dentist', ['17']],
  ])('has %s on the same days', async (title, expectedDays) => {
    const items = await listMonthItems(await openReleaseFixture('1.0.0'))
    expect(items.filter(item => item.endsWith(title)).map(item => item.slice(0, 2))).toEqual(expectedDays)
  })

  it('has its term dates in the first term', async () => {
    const environment = await createReleaseEnvironment('1.0.0')
    const releaseDatabase = createDatabase(await environment.openSqlDriver())
    const termDates = ['2026-09-14', '2027-01-22']
    await releaseDatabase.runStatement('UPDATE timetable_settings SET term_start_date = ?, term_end_date = ?', termDates)
    await releaseDatabase.close()

    const { database } = await createTestContext(environment)

    expect(await listTerms(database)).toMatchObject([{ startDate: '2026-09-14', endDate: '2027-01-22' }])
  })
})
