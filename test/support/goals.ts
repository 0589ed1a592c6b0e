import type { TestContext } from './test-context'
import type { Goal } from '@/domain/goals/goal'
import { upsertGoal } from '@/db/goals/goals'

/** Stores a goal, by default "Read books" at 10 of 12 books. */
export async function seedGoal(context: TestContext, overrides: Partial<Goal> = {}): Promise<string> {
  const id = context.generateId()
  await upsertGoal(context.database, {
    id,
    title: 'Read books',
    target: 12,
    progress: 10,
    unit: 'books',
    quickAddAmount: 1,
    dueDate: null,
    reminderAt: null,
    reminderFrequency: null,
    ...overrides,
  })
  return id
}
