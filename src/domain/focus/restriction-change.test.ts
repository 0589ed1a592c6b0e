import type { Restriction, UsageDay } from './app-group'
import { createScheduleLimit } from '@test/support/focus'
import { createUsageLimit } from './limit'
import { planRestrictionChange } from './restriction-change'

const TODAY: UsageDay = { groupId: 'group', date: '2027-01-13', opens: 2, minutes: 0, exemptMinutes: 0, result: null }
const FOUR_OPENS = createUsageLimit('opens', 4)
const CURRENT: Restriction = { appTokens: ['a', 'b'], limits: [FOUR_OPENS], unlockMin: 5, isBlockedDuringWorkouts: true }

describe('planRestrictionChange', () => {
  it.each<[string, Partial<Restriction>]>([
    ['a lower limit', { limits: [createUsageLimit('opens', 3)] }],
    ['an added schedule', { limits: [createScheduleLimit(22, 7), FOUR_OPENS] }],
    ['a lower weekend value', { limits: [FOUR_OPENS, createUsageLimit('opens', 1, [0, 6])] }],
    ['an added app', { appTokens: ['c', 'a', 'b'] }],
    ['a shorter unlock time', { unlockMin: 2 }],
  ])('applies %s today', (_name, changes) => {
    const requested = { ...CURRENT, ...changes }

    expect(planRestrictionChange(CURRENT, requested, TODAY)).toEqual({ restriction: requested, pendingChange: null })
  })

  it.each<[string, Partial<Restriction>]>([
    ['a higher limit', { limits: [createUsageLimit('opens', 5)] }],
    ['a removed app', { appTokens: ['a'] }],
    ['a longer unlock time', { unlockMin: 10 }],
    ['a higher weekend value', { limits: [FOUR_OPENS, createUsageLimit('opens', 8, [0, 6])] }],
    ['a limit on fewer weekdays', { limits: [createUsageLimit('opens', 4, [1, 2])] }],
    ['the end of the workout block', { isBlockedDuringWorkouts: false }],
  ])('defers %s to tomorrow', (_name, changes) => {
    const requested = { ...CURRENT, ...changes }

    expect(planRestrictionChange(CURRENT, requested, TODAY)).toEqual({
      restriction: CURRENT,
      pendingChange: { startDate: '2027-01-14', restriction: requested },
    })
  })

  it('limits both the replaced and the new app today', () => {
    const { restriction } = planRestrictionChange(CURRENT, { ...CURRENT, appTokens: ['a', 'c'] }, TODAY)

    expect(restriction.appTokens).toEqual(['a', 'c', 'b'])
  })

  it('lowers today’s limit no further than today’s use', () => {
    const { restriction } = planRestrictionChange(CURRENT, { ...CURRENT, limits: [createUsageLimit('opens', 1)] }, TODAY)

    expect(restriction.limits).toMatchObject([{ type: 'opens', value: 2 }])
  })

  it('applies both the replaced and the new limit type today', () => {
    const { restriction } = planRestrictionChange(CURRENT, { ...CURRENT, limits: [createUsageLimit('minutes', 20)] }, TODAY)

    expect(restriction.limits).toMatchObject([{ type: 'minutes', value: 20 }, { type: 'opens', value: 4 }])
  })

  it('defers nothing when an exceeded limit is saved unchanged', () => {
    expect(planRestrictionChange(CURRENT, CURRENT, { ...TODAY, opens: 9 })).toEqual({ restriction: CURRENT, pendingChange: null })
  })

  it.each([
    { name: 'a longer window', limit: createScheduleLimit(21, 8, [6]), isDeferred: false },
    { name: 'two whole days that cover it', limit: createScheduleLimit(0, 0, [6, 0]), isDeferred: false },
    { name: 'a shifted window', limit: createScheduleLimit(21, 6, [6]), isDeferred: true },
    { name: 'another weekday', limit: createScheduleLimit(22, 7, [0]), isDeferred: true },
  ])('replaces an overnight schedule by $name (deferred: $isDeferred)', ({ limit, isDeferred }) => {
    const current = { ...CURRENT, limits: [createScheduleLimit(22, 7, [6])] }

    const { pendingChange } = planRestrictionChange(current, { ...current, limits: [limit] }, TODAY)

    expect(pendingChange !== null).toBe(isDeferred)
  })
})
