import type { TestContext } from './test-context'
import type { AgendaEvent } from '@/domain/agenda/event'
import type { LocalDate } from '@/domain/date'
import type { Task } from '@/domain/tasks/task'
import { upsertEvent } from '@/db/agenda/events'
import { upsertTasks } from '@/db/tasks/tasks'
import { createEventValues } from '@/domain/agenda/event-form'
import { getMonthRange } from '@/domain/date'
import { createTask } from '@/domain/tasks/task'
import { loadAgenda } from '@/services/agenda/agenda-items'

/** By default "Dentist" on 14 January 2027 from 09:00 to 10:00. */
export function createEvent(overrides: Partial<AgendaEvent> = {}): AgendaEvent {
  const values = createEventValues(overrides.startDate ?? '2027-01-14', overrides.startMinute ?? 9 * 60)
  return { ...values, id: 'event', title: 'Dentist', seriesId: null, excludedDates: [], ...overrides }
}

export async function seedEvent(context: TestContext, overrides: Partial<AgendaEvent> = {}): Promise<string> {
  const id = context.generateId()
  await upsertEvent(context.database, createEvent({ ...overrides, id }))
  return id
}

/** Stores a task, by default "Call the landlord", due on 13 January 2027. */
export async function seedTask(context: TestContext, overrides: Partial<Task> = {}): Promise<string> {
  const task = { ...createTask(context.generateId(), 'Call the landlord', '2027-01-13'), ...overrides }
  await upsertTasks(context.database, [task])
  return task.id
}

/** Returns the items of a month, by default January 2027, as `14 Dentist`. */
export async function listMonthItems(context: TestContext, monthDate: LocalDate = '2027-01-01') {
  const itemsByDate = await loadAgenda(context, getMonthRange(monthDate))
  return Object.values(itemsByDate).flat().map(item => `${item.date.slice(8)} ${item.title}`).sort()
}
