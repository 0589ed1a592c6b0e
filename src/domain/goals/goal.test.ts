import type { Goal } from './goal'
import { SAMPLE_GOAL } from '@dev/sample-data/goals'
import { computeGoalFraction, computeGoalPace, isGoalComplete } from './goal'

describe('a goal from 84 down to 78', () => {
  it.each([[85, 0, false], [81, 0.5, false], [78, 1, true], [77, 1, true]])(
    'at %d has fraction %d and isGoalComplete %s',
    (progress, expectedFraction, expectedIsComplete) => {
      const goal = { startValue: 84, target: 78, progress }
      expect([computeGoalFraction(goal), isGoalComplete(goal)]).toEqual([expectedFraction, expectedIsComplete])
    },
  )
})

describe('computeGoalPace', () => {
  it.each<[Partial<Goal>, ReturnType<typeof computeGoalPace>]>([
    [{ target: 100, dueDate: '2027-01-20' }, { interval: 'daily', amount: 5 }],
    [{ target: 8, dueDate: '2027-01-28' }, { interval: 'weekly', amount: 2 }],
    [{ startValue: 84, progress: 84, target: 78, dueDate: '2027-03-31' }, { interval: 'monthly', amount: 2 }],
    [{ target: 1, dueDate: '2027-12-08' }, null],
    [{ target: 100, dueDate: '2026-12-31' }, null],
  ])('on 1 January maps %j to %j', (overrides, expectedPace) => {
    expect(computeGoalPace({ ...SAMPLE_GOAL, id: 'goal', progress: 0, ...overrides }, '2027-01-01')).toEqual(expectedPace)
  })
})
