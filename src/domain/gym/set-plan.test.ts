import type { Equipment } from './exercise'
import type { RoutineItem } from './routine'
import type { SetType } from './workout'
import type { WeightUnit } from '@/domain/units'
import { convertFromKg, convertToKg } from '@/domain/units'
import { createRoutineItem } from './routine'
import { EMPTY_SET, planRoutineItem } from './set-plan'

type LoggedSet = [weight: number, reps: number, setType?: SetType]

const ITEM: RoutineItem = {
  ...createRoutineItem('item', { id: 'bench', name: 'Bench', equipment: 'barbell', setMetricKind: 'weight-reps' }),
  setCount: 2,
  reps: 6,
  maxReps: 8,
}

function planItem(overrides: Partial<RoutineItem>, loggedSets: LoggedSet[], unit: WeightUnit = 'kg') {
  const previousSets = loggedSets.map(([weight, reps, setType = 'normal']) => (
    { ...EMPTY_SET, setType, weightKg: convertToKg(weight, unit), reps }
  ))
  const { sets } = planRoutineItem({ ...ITEM, ...overrides }, previousSets, unit)
  return sets.map(set => [convertFromKg(set.weightKg ?? 0, unit), set.reps])
}

describe('double progression', () => {
  it.each<[Equipment, WeightUnit, number]>([
    ['barbell', 'kg', 42.5],
    ['barbell', 'lb', 45],
    ['dumbbell', 'kg', 42],
    ['machine', 'lb', 50],
  ])('adds the default increment of a %s in %s', (equipment, unit, expectedWeight) => {
    expect(planItem({ equipment }, [[40, 8], [40, 9]], unit)).toEqual([[expectedWeight, 6], [expectedWeight, 6]])
  })

  it('adds incrementKg to each set’s own weight', () => {
    expect(planItem({ incrementKg: 1 }, [[60, 8], [50, 8]])).toEqual([[61, 6], [51, 6]])
  })

  it.each<[string, Partial<RoutineItem>, LoggedSet[], LoggedSet[]]>([
    ['a set is below maxReps', {}, [[60, 8], [60, 7]], [[60, 8], [60, 7]]],
    ['a set was skipped', {}, [[60, 8]], [[60, 8], [60, 8]]],
    ['maxReps is null', { maxReps: null }, [[60, 8], [60, 8]], [[60, 8], [60, 8]]],
    ['incrementKg is 0', { incrementKg: 0 }, [[60, 8], [60, 8]], [[60, 8], [60, 8]]],
    ['a bodyweight exercise had no added weight', { setMetricKind: 'bodyweight' }, [[0, 8], [0, 8]], [[0, 8], [0, 8]]],
  ])('repeats the sets when %s', (_condition, overrides, loggedSets, expectedSets) => {
    expect(planItem(overrides, loggedSets)).toEqual(expectedSets)
  })

  it('leaves warm-up and drop sets out', () => {
    expect(planItem({}, [[20, 5, 'warm-up'], [60, 8], [40, 4, 'drop']])).toEqual([[20, 5], [62.5, 6], [40, 4]])
  })

  it('lowers assistance, and not below 0', () => {
    expect(planItem({ setMetricKind: 'assisted', equipment: 'machine' }, [[2, 8], [20, 8]])).toEqual([[0, 6], [15, 6]])
  })
})

describe('planned warm-up sets', () => {
  it('rise towards the working weight in loadable steps', () => {
    expect(planItem({ warmUpCount: 2, setCount: 1 }, [[82.5, 7]])).toEqual([[42.5, 6], [57.5, 6], [82.5, 7]])
  })

  it('follow the progression when the previous ones had the calculated weights', () => {
    expect(planItem({ warmUpCount: 2, setCount: 1, incrementKg: 10 }, [[50, 5, 'warm-up'], [70, 3, 'warm-up'], [100, 8]]))
      .toEqual([[55, 5], [77.5, 3], [110, 6]])
  })

  it('repeat an edited weight that equals the calculated weight of another warm-up set', () => {
    expect(planItem({ warmUpCount: 2, setCount: 1 }, [[20, 10, 'warm-up'], [50, 5, 'warm-up'], [100, 7]]))
      .toEqual([[20, 10], [50, 5], [100, 7]])
  })

  it('rise again after a session that skipped the first one', () => {
    expect(planItem({ warmUpCount: 2, setCount: 1 }, [[70, 6, 'warm-up'], [100, 7]])).toEqual([[50, 6], [70, 6], [100, 7]])
  })

  it('gain a weight when the previous ones had none', () => {
    const previousSets = [{ ...EMPTY_SET, setType: 'warm-up' as const, reps: 6 }, { ...EMPTY_SET, weightKg: 60, reps: 6 }]

    expect(planRoutineItem({ ...ITEM, warmUpCount: 1 }, previousSets, 'kg').sets[0]?.weightKg).toBe(30)
  })

  it('repeat the previous warm-up sets, up to warmUpCount', () => {
    expect(planItem({ warmUpCount: 1, setCount: 1 }, [[20, 10, 'warm-up'], [60, 3, 'warm-up'], [80, 7]]))
      .toEqual([[20, 10], [80, 7]])
  })
})
