import type { TestContext } from '@test/support/test-context'
import { seedAppGroup } from '@test/support/focus'
import { seedActiveWorkout } from '@test/support/gym'
import { createTestContext } from '@test/support/test-context'
import { MS_PER_HOUR } from '@/domain/date'
import { createUsageLimit } from '@/domain/focus/limit'
import { deleteWorkout } from '@/services/gym/delete-workout'

// The tests run on a Wednesday, when this limit shields nothing.
const WEEKEND_LIMITS = [createUsageLimit('minutes', 30, [0, 6])]

describe('the workout block', () => {
  let context: TestContext
  let workoutId: string
  beforeEach(async () => {
    context = await createTestContext()
    await seedAppGroup(context, { limits: WEEKEND_LIMITS, isBlockedDuringWorkouts: true })
    await seedAppGroup(context, { limits: WEEKEND_LIMITS, appTokens: ['YouTube'] })
    workoutId = (await seedActiveWorkout(context)).id
    await context.taskScheduler.waitUntilIdle()
  })

  it('shields only the groups that have it', () => {
    expect(['Instagram', 'YouTube'].filter(context.screenTime.isAppShielded)).toEqual(['Instagram'])
  })

  it('lifts when the workout ends', async () => {
    await deleteWorkout(context, { workoutId })
    await context.taskScheduler.waitUntilIdle()

    expect(context.screenTime.isAppShielded('Instagram')).toBe(false)
  })

  it('lifts after three hours with the app closed', () => {
    context.clock.advanceBy(3 * MS_PER_HOUR)

    expect(context.screenTime.isAppShielded('Instagram')).toBe(false)
  })
})
