import type { ServiceContext } from '@/services/dependencies'
import { upsertTasks } from '@/db/tasks/tasks'
import { addDaysToDate } from '@/domain/date'
import { createTask } from '@/domain/tasks/task'
import { getTodayDate } from '@/services/calendar'
import { setTaskDone } from '@/services/tasks/complete-task'

export async function loadTasksSamples(context: ServiceContext) {
  const { database, generateId } = context
  const getDate = (dayOffset: number) => addDaysToDate(getTodayDate(context), dayOffset)
  const seriesId = generateId()
  await upsertTasks(database, [
    createTask(generateId(), 'Call the landlord', getDate(-2)),
    createTask(generateId(), 'Renew the library card', null),
    { ...createTask(generateId(), 'Pay the rent', getDate(5)), frequency: 'monthly', dueMinute: 10 * 60 },
    { ...createTask(seriesId, 'Water the plants', getDate(0)), frequency: 'daily', repeatInterval: 3 },
  ])
  await setTaskDone(context, { taskId: seriesId, date: getDate(0), isDone: true })
}
