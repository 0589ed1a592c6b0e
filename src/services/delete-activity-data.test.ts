import type { TestContext } from '@test/support/test-context'
import { seedAppGroup } from '@test/support/focus'
import { seedActiveWorkout } from '@test/support/gym'
import { createTestContext } from '@test/support/test-context'
import { findActiveCardioSession } from '@/db/cardio/cardio-sessions'
import { deleteActivityData } from './delete-activity-data'
import { syncWatch } from './watch/sync-watch'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

describe('deleteActivityData', () => {
  it('removes the shields and the measured usage', async () => {
    await seedAppGroup(context)
    context.screenTime.addUsage('Instagram', 10)

    await deleteActivityData(context)

    expect(context.screenTime.isAppShielded('Instagram')).toBe(false)
    expect(await context.screenTime.listUsage()).toEqual([])
  })

  it('empties the watch', async () => {
    await seedActiveWorkout(context)
    await syncWatch(context)

    await deleteActivityData(context)

    expect(context.watchConnection.findSnapshot()).toMatchObject({ routines: [], workout: null })
  })

  it('invalidates the commands that the watch still holds', async () => {
    context.watch.setReachable(false)
    context.watch.issueCommand({ type: 'startCardio', workoutId: 'run', cardioType: 'running' })
    context.clock.advanceBy(1000)
    expect(context.watch.listUnacknowledgedCommands()).toHaveLength(1)

    await deleteActivityData(context)
    context.watch.setReachable(true)
    await syncWatch(context)

    expect(await findActiveCardioSession(context.database)).toBeNull()
    expect(context.watch.listUnacknowledgedCommands()).toEqual([])
  })
})
