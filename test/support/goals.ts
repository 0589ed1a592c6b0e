import type { Goal } from '@/domain/goals/goal'
import type { ServiceContext } from '@/services/dependencies'
import { SAMPLE_GOAL } from '@dev/sample-data/goals'
import { upsertGoal } from '@/db/goals/goals'

/** Stores a goal, by default "Read books" at 10 of 12 books. */
export async function seedGoal(context: ServiceContext, overrides: Partial<Goal> = {}): Promise<string> {
  const goal = { ...SAMPLE_GOAL, id: context.generateId(), ...overrides }
  await upsertGoal(context.database, goal)
  return goal.id
}
