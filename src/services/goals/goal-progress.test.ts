import type { TestContext } from '@test/support/test-context'
import type { Goal } from '@/domain/goals/goal'
import { SAMPLE_GOAL } from '@dev/sample-data/goals'
import { createRun } from '@test/support/cardio'
import { seedFinishedWorkout } from '@test/support/gym'
import { createTestContext } from '@test/support/test-context'
import { findGoal } from '@/db/goals/goals'
import { upsertMeasurements } from '@/db/measurements/measurements'
import { insertStudySession } from '@/db/study/study-sessions'
import { MS_PER_HOUR } from '@/domain/date'
import { createStudySession, DEFAULT_STUDY_PLAN } from '@/domain/study/study-session'
import { deleteCardio, saveCardio } from '@/services/cardio/cardio-history'
import { loadGoalHistory } from './goal-history'
import { addGoalProgress, dequeueReachedGoals, saveGoal, syncSourcedGoals } from './goal-progress'

const GOAL: Goal = { ...SAMPLE_GOAL, id: 'goal' }

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

function saveSourcedGoal(overrides: Partial<Goal>) {
  return saveGoal(context, { ...GOAL, sourceStartDate: '2027-01-10', ...overrides })
}

async function getProgress() {
  await context.taskScheduler.waitUntilIdle()
  return (await findGoal(context.database, GOAL.id))!.progress
}

describe('a manual goal', () => {
  it('keeps the last value of each day', async () => {
    await saveGoal(context, GOAL)
    context.clock.advanceBy(48 * MS_PER_HOUR)
    await addGoalProgress(context, { goalId: GOAL.id, amount: 1 })
    await addGoalProgress(context, { goalId: GOAL.id, amount: 0.5 })
    expect(await loadGoalHistory(context.database, GOAL))
      .toEqual([{ date: '2027-01-13', value: 10 }, { date: '2027-01-15', value: 11.5 }])
  })

  it('adds no value when only its title changes', async () => {
    await saveGoal(context, GOAL)
    context.clock.advanceBy(48 * MS_PER_HOUR)
    await saveGoal(context, { ...GOAL, title: 'Read more' })
    expect(await loadGoalHistory(context.database, GOAL)).toHaveLength(1)
  })
})

describe('a goal with a source', () => {
  it('adds the workouts since sourceStartDate to startValue', async () => {
    for (const daysAgo of [1, 3, 4])
      await seedFinishedWorkout(context, { daysAgo, sets: [{ weightKg: 60, reps: 5 }] })
    await saveSourcedGoal({ source: 'workouts', startValue: 5 })
    expect(await getProgress()).toBe(7)
  })

  it.each([['km', 5], ['mi', 3.11]])('follows a saved run in %s', async (unit, expectedProgress) => {
    await saveSourcedGoal({ source: 'cardio', unit })
    await saveCardio(context, createRun())
    expect(await getProgress()).toBe(expectedProgress)
  })

  it('drops a deleted run', async () => {
    await saveCardio(context, createRun())
    await saveSourcedGoal({ source: 'cardio', unit: 'km' })
    await deleteCardio(context, 'run')
    expect(await getProgress()).toBe(0)
  })

  it('follows study hours', async () => {
    await saveSourcedGoal({ source: 'study' })
    const session = createStudySession('session', DEFAULT_STUDY_PLAN, context.clock.getNow())
    const focusMs = 1.5 * MS_PER_HOUR
    await insertStudySession(context.database, { ...session, state: 'done', positionMs: focusMs, focusMs })
    await syncSourcedGoals(context)
    expect(await getProgress()).toBe(1.5)
  })

  it('follows the latest weight in its own unit', async () => {
    await saveSourcedGoal({ source: 'weight', unit: 'lb', startValue: 185, target: 170 })
    await upsertMeasurements(context.database, [
      { id: 'latest', kind: 'weight', date: '2027-01-12', value: 80 },
      { id: 'earlier', kind: 'weight', date: '2027-01-11', value: 82 },
    ])
    await syncSourcedGoals(context)
    expect(await getProgress()).toBe(176.37)
  })
})

describe('dequeueReachedGoals', () => {
  async function reachCardioGoal() {
    await saveSourcedGoal({ source: 'cardio', unit: 'km', target: 5 })
    await saveCardio(context, createRun())
    await context.taskScheduler.waitUntilIdle()
  }

  it('returns a goal only for the record that completes it', async () => {
    await reachCardioGoal()
    expect(await dequeueReachedGoals(context)).toMatchObject([{ id: 'goal' }])

    await saveCardio(context, createRun({ id: 'second-run' }))
    await context.taskScheduler.waitUntilIdle()

    expect(await dequeueReachedGoals(context)).toEqual([])
  })

  it('omits a goal that is no longer complete', async () => {
    await reachCardioGoal()
    expect(await getProgress()).toBe(5)

    await deleteCardio(context, 'run')
    await context.taskScheduler.waitUntilIdle()

    expect(await dequeueReachedGoals(context)).toEqual([])
  })

  it('returns a goal that an edit of its progress completes', async () => {
    await saveGoal(context, GOAL)
    await saveGoal(context, { ...GOAL, progress: 12 })
    expect(await dequeueReachedGoals(context)).toMatchObject([{ id: 'goal' }])
  })
})
