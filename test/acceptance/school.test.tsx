import type { TestContext } from '@test/support/test-context'
import { fillField, flushUpdates, pressButton, pressRole, pressTab } from '@test/support/interactions'
import { listPendingSummaries } from '@test/support/pending-notifications'
import { advanceClock, createAppContext, renderApp } from '@test/support/render-app'
import { seedAssignment, seedExam, seedGrade, seedSubject } from '@test/support/school'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { listTimetableSlots } from '@/db/school/timetable'
import { findLatestStudySession, listFocusBySubject } from '@/db/study/study-sessions'
import { getMonthRange, MS_PER_HOUR, toInstant, toTimeRange } from '@/domain/date'
import { DEFAULT_TERM_ID } from '@/domain/school/term'
import { DEFAULT_STUDY_PLAN } from '@/domain/study/study-session'
import { startStudySession } from '@/services/study/study-sessions'

let context: TestContext
let mathsId: string
beforeEach(async () => {
  context = await createAppContext()
  mathsId = await seedSubject(context)
})

async function openFromMore(name: string) {
  await pressTab('More')
  await pressButton(name)
}

describe('grades', () => {
  it('shows 7.00 for 8 with weight 2 and 5 with weight 1', async () => {
    await seedGrade(context, mathsId, 8, 2)
    await seedGrade(context, mathsId, 5, 1)
    await renderApp(context)
    await openFromMore('School')
    expect(screen.getByLabelText('Average: 7.00')).toBeOnTheScreen()
  })

  it('shows a dash without grades', async () => {
    await renderApp(context, { name: 'School' })
    expect(await screen.findByLabelText('Average: —')).toBeOnTheScreen()
  })

  it('adds a credit-weighted average when credits differ', async () => {
    await seedGrade(context, mathsId, 9, 1)
    await seedGrade(context, await seedSubject(context, { name: 'Art', creditWeight: 3 }), 6, 1)
    await renderApp(context, { name: 'School' })
    expect(await screen.findByLabelText('Credit-weighted: 8.00')).toBeOnTheScreen()
  })

  async function submitGrade(valueText: string) {
    await renderApp(context, { name: 'School' })
    await pressRole('radio', 'Grades')
    await pressButton('New grade')
    await pressRole('radio', 'Maths')
    await fillField('Grade (0–10)', valueText)
    await pressButton('Save')
  }

  it('updates the subject’s average after a grade is added', async () => {
    await submitGrade('7,5')
    expect(screen.getByLabelText('Maths: 7.50')).toBeOnTheScreen()
  })

  it('refuses a grade above 10', async () => {
    await submitGrade('11')
    expect(screen.getByText('Enter a number from 0 to 10.')).toBeOnTheScreen()
  })
})

describe('exams and assignments', () => {
  it('creates an exam together with its subject and reminder', async () => {
    await renderApp(context, { name: 'School' })
    await pressButton('New exam')
    await fillField('Title', 'Final')
    await pressButton('New subject')
    await fillField('Name', 'Physics')
    await fireEvent.press(screen.getAllByRole('button', { name: 'Save' })[0]!)
    await screen.findByRole('radio', { name: 'Physics', checked: true })
    await pressButton('Save')
    expect(await listPendingSummaries(context)).toEqual(['2027-01-19 09:00 Final · Physics'])
  })

  it('counts down in calendar days', async () => {
    await seedExam(context, mathsId, { startsAt: toInstant('2027-01-15', 30) })
    await renderApp(context, { name: 'School' })
    expect(await screen.findByText('In 2 days')).toBeOnTheScreen()

    await advanceClock(context, 14 * MS_PER_HOUR)
    expect(screen.getByText('In 1 day')).toBeOnTheScreen()
  })

  it('creates an assignment with a reminder', async () => {
    await renderApp(context, { name: 'AssignmentEditor' })
    await fillField('Title', 'Lab report')
    await pressRole('radio', 'Maths')
    await pressButton('Reminder, None')
    await pressRole('radio', '1 hour before')
    await pressButton('Save')
    expect(await listPendingSummaries(context)).toEqual(['2027-01-14 17:00 Lab report · Maths'])
  })

  it('reopens a ticked assignment with undo', async () => {
    await seedAssignment(context, mathsId)
    await renderApp(context, { name: 'School' })
    await pressRole('radio', 'Assignments')
    await pressRole('checkbox', 'Essay')
    expect(screen.getByRole('checkbox', { name: 'Essay' })).toBeChecked()

    await pressButton('Undo')
    expect(screen.getByRole('checkbox', { name: 'Essay' })).not.toBeChecked()
  })

  it('stops reminding of a done assignment', async () => {
    await seedAssignment(context, mathsId, { reminderLeadMin: 60 })
    await renderApp(context, { name: 'School' })
    await pressRole('radio', 'Assignments')
    expect(await listPendingSummaries(context)).toHaveLength(1)

    await pressRole('checkbox', 'Essay')
    expect(await listPendingSummaries(context)).toEqual([])
  })
})

describe('deleting a subject', () => {
  beforeEach(async () => {
    await seedExam(context, mathsId)
    await seedGrade(context, mathsId, 8, 1)
    await startStudySession(context, { ...DEFAULT_STUDY_PLAN, subjectId: mathsId })
    context.clock.advanceBy(3 * MS_PER_HOUR)
    await renderApp(context, { name: 'Subjects' })
    await pressButton(/^Maths/)
    await pressButton('Delete')
  })

  it('lists the dependent records', () => {
    expect(screen.getByText('This also deletes: 1 exam, 1 grade. Your study time is kept.')).toBeOnTheScreen()
  })

  it('keeps its study time', async () => {
    await pressButton('Delete')
    expect(await listFocusBySubject(context.database, toTimeRange(getMonthRange('2027-01-13'))))
      .toMatchObject([{ subjectId: null, focusSec: 6000 }])
  })
})

describe('timetable', () => {
  const listSlots = () => listTimetableSlots(context.database, DEFAULT_TERM_ID)

  /** The grid starts on Monday at 08:00; a column is 100 points wide and a row 32 high. */
  const getCellCenter = (columnIndex: number, rowIndex: number) => ({ x: columnIndex * 100 + 50, y: rowIndex * 32 + 16 })

  /** Sends only the first and the last position, as a fast drag does. */
  async function dragTuesday(fromRowIndex: number, toRowIndex: number, finalState: State = State.END) {
    const start = getCellCenter(1, fromRowIndex)
    const end = getCellCenter(1, toRowIndex)
    await act(async () => fireGestureHandler(getByGestureTestId('timetable-pan'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: finalState, ...end },
    ]))
    await flushUpdates()
  }

  async function tapTuesday(rowIndex: number) {
    const events = [State.BEGAN, State.ACTIVE, State.END].map(state => ({ state, ...getCellCenter(1, rowIndex) }))
    await act(async () => fireGestureHandler(getByGestureTestId('timetable-tap'), events))
    await flushUpdates()
  }

  beforeEach(async () => {
    await renderApp(context, { name: 'Timetable' })
    await fireEvent(await screen.findByTestId('timetable-canvas'), 'layout', { nativeEvent: { layout: { width: 500 } } })
    await pressRole('radio', 'Maths')
    await dragTuesday(2, 7)
  })

  it('paints one slot without a gap from a fast drag', async () => {
    expect(await listSlots())
      .toEqual([{ subjectId: mathsId, weekday: 2, week: null, startMinute: 540, endMinute: 720, room: '' }])
  })

  it('saves nothing for a stroke that is not released', async () => {
    await dragTuesday(10, 14, State.CANCELLED)
    expect(await listSlots()).toHaveLength(1)
  })

  it('extends the slot with a tap on the next cell', async () => {
    await tapTuesday(8)
    expect(await listSlots()).toMatchObject([{ startMinute: 540, endMinute: 750 }])
  })

  it('splits the slot with the eraser', async () => {
    await pressRole('radio', 'Eraser')
    await dragTuesday(4, 5)
    expect(await listSlots()).toMatchObject([{ endMinute: 600 }, { startMinute: 660 }])
  })

  it('undoes a whole stroke', async () => {
    expect(await listSlots()).toHaveLength(1)

    await pressButton('Undo')
    expect(await listSlots()).toEqual([])
  })

  it('edits the exact time and the room of a tapped slot', async () => {
    await tapTuesday(3)
    await fillField('Starts', '09:15')
    await fillField('Room', 'B12')
    await pressButton('Save')
    expect(await listSlots()).toMatchObject([{ startMinute: 555, room: 'B12' }])
  })

  it('treats a drag within one cell of a slot as a tap', async () => {
    await dragTuesday(3, 3)
    expect(screen.getByRole('heading', { name: 'Edit class' })).toBeOnTheScreen()
  })

  it('releases drags to the scroll view after Done', async () => {
    await pressButton('Done')
    await dragTuesday(10, 14)
    expect(await listSlots()).toHaveLength(1)
  })

  it('presets the subject of a new class from the brush', async () => {
    await pressButton('New class')
    await pressButton('Save')
    expect(await listSlots()).toHaveLength(2)
  })

  it('refuses a class that overlaps another', async () => {
    await pressButton('New class')
    await pressButton('Day, Monday')
    await pressRole('radio', 'Tuesday')
    await pressButton('Save')
    expect(screen.getByText('Another class is already at this time.')).toBeOnTheScreen()
  })

  it('shows weekends once they are switched on', async () => {
    await pressButton('Timetable settings')
    await fireEvent(screen.getByRole('switch', { name: 'Show weekends' }), 'valueChange', true)
    await pressButton('Save')
    expect(screen.getByText('Sat', { includeHiddenElements: true })).toBeOnTheScreen()
  })
})

describe('hiding Studies', () => {
  async function toggleHideStudies(isHidden: boolean) {
    await fireEvent(await screen.findByRole('switch', { name: 'Hide Studies' }), 'valueChange', isHidden)
    await flushUpdates()
  }

  it('shows subjects and exams again when switched off', async () => {
    await seedExam(context, mathsId)
    await renderApp(context)
    await openFromMore('Settings')
    await toggleHideStudies(true)
    await pressButton('Back')
    expect(screen.queryByRole('button', { name: 'School' })).toBeNull()

    await pressButton('Settings')
    await toggleHideStudies(false)
    await pressButton('Back')
    await pressButton('School')
    expect(screen.getByText('Midterm')).toBeOnTheScreen()
    await pressButton('Subjects')
    expect(screen.getByText('Maths')).toBeOnTheScreen()
  })

  it('cancels school reminders until it is switched off', async () => {
    await seedExam(context, mathsId, { reminderLeadMin: 0 })
    await renderApp(context, { name: 'Settings' })
    await toggleHideStudies(true)
    expect(await listPendingSummaries(context)).toEqual([])

    await toggleHideStudies(false)
    expect(await listPendingSummaries(context)).toEqual(['2027-01-20 09:00 Midterm · Maths'])
  })

  it.each([['End and hide', 'cancelled', true], ['Cancel', 'running', false]])(
    'asks about a running timer, where %s leaves it %s',
    async (buttonName, state, isStudiesHidden) => {
      await startStudySession(context, DEFAULT_STUDY_PLAN)
      await renderApp(context, { name: 'Settings' })
      await toggleHideStudies(true)
      await pressButton(buttonName)
      expect(await findLatestStudySession(context.database)).toMatchObject({ state })
      expect(context.settingsStore.getState()).toMatchObject({ isStudiesHidden })
    },
  )
})
