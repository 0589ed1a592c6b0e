import type { TestContext } from '@test/support/test-context'
import { seedTask } from '@test/support/agenda'
import { createTestContext } from '@test/support/test-context'
import { deleteTask, findTask, listDoneTaskPage, updateTask } from '@/db/tasks/tasks'
import { MS_PER_HOUR } from '@/domain/date'
import { applyTaskEdit, getTaskValues } from '@/domain/tasks/task-form'
import { syncReminders } from '@/services/reminders/sync-reminders'
import { completeTaskFromReminder, setTaskDone } from './complete-task'
import { loadTaskItems } from './task-agenda-items'
import { loadOpenOccurrences } from './task-lists'

const TODAY_DATE = '2027-01-13'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

const listOpenDates = async () => (await loadOpenOccurrences(context.database, TODAY_DATE)).map(occurrence => occurrence.date)
const listTodayItems = () => loadTaskItems(context.database, { startDate: TODAY_DATE, endDate: TODAY_DATE }, TODAY_DATE)

it('lists due tasks, then those without a date, then later ones', async () => {
  for (const dueDate of ['2027-01-14', null, TODAY_DATE, '2027-01-02'])
    await seedTask(context, { dueDate })
  expect(await listOpenDates()).toEqual(['2027-01-02', TODAY_DATE, null, '2027-01-14'])
})

it('leaves out a series whose last occurrence is done', async () => {
  const taskId = await seedTask(context, { dueDate: '2027-01-12', frequency: 'daily', repeatCount: 2 })
  expect(await listOpenDates()).toHaveLength(1)

  await setTaskDone(context, { taskId, date: TODAY_DATE, isDone: true })
  expect(await listOpenDates()).toEqual([])
})

describe('a weekly task that was missed on 4 and 11 January', () => {
  let taskId: string
  beforeEach(async () => {
    taskId = await seedTask(context, { dueDate: '2027-01-04', frequency: 'weekly' })
  })

  const setDone = (date: string, isDone = true) => setTaskDone(context, { taskId, date, isDone })

  it('is overdue once', async () => {
    expect(await listTodayItems()).toMatchObject([{ missedDate: '2027-01-11', isDone: false }])
  })

  it('stays on today once it is checked', async () => {
    await setDone('2027-01-11')
    expect(await listTodayItems()).toMatchObject([{ missedDate: '2027-01-11', isDone: true }])
  })

  it('moves to the next occurrence that is not done', async () => {
    await setDone('2027-01-18')
    await setDone('2027-01-11')
    expect(await listOpenDates()).toEqual(['2027-01-25'])
  })

  it('is overdue again when it is unchecked', async () => {
    await setDone('2027-01-11')
    await setDone('2027-01-11', false)
    expect(await listOpenDates()).toEqual(['2027-01-11'])
  })

  it('keeps its start when a later occurrence is saved unchanged', async () => {
    const task = (await findTask(context.database, taskId))!
    expect(applyTaskEdit(task, '2027-01-11', getTaskValues(task, '2027-01-11'))).toEqual(task)
  })

  it('reopens an occurrence from before a reschedule as a single task', async () => {
    await setDone('2027-01-11')
    await updateTask(context.database, { ...(await findTask(context.database, taskId))!, dueDate: '2027-01-19' })
    await setDone('2027-01-11', false)
    expect(await listOpenDates()).toEqual(['2027-01-11', '2027-01-19'])
  })

  it('keeps its done occurrences when it is deleted', async () => {
    await setDone('2027-01-11')
    await deleteTask(context.database, taskId)
    expect(await listDoneTaskPage(context.database, null)).toMatchObject([{ seriesId: null, dueDate: '2027-01-11' }])
  })
})

it('completes the next day’s occurrence from a reminder with a lead of one day', async () => {
  context.notifications.setPermissionStatus('granted')
  await seedTask(context, { frequency: 'daily', dueMinute: 11 * 60, reminderLeadMin: 1440 })
  await syncReminders(context)
  context.clock.advanceBy(MS_PER_HOUR)
  const { doneAction, fireAt } = context.notifications.deliveredRequests[0]!

  await completeTaskFromReminder(context, { action: doneAction!, firedAt: fireAt })

  expect(await listDoneTaskPage(context.database, null)).toMatchObject([{ dueDate: '2027-01-14' }])
})
