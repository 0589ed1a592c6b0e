import type { Limit, Restriction, UsageDay } from './app-group'
import type { Weekday } from '@/domain/date'
import { planRestrictionChange } from './restriction-change'

const TODAY: UsageDay = { groupId: 'group', date: '2027-01-13', opens: 2, minutes: 0, result: null }
const CURRENT: Restriction = { appTokens: ['a', 'b'], limit: { type: 'opens', value: 4 }, unlockMin: 5 }

function createScheduleLimit(weekdays: Weekday[], startHour: number, endHour: number): Limit {
  return { type: 'schedule', schedule: { weekdays, startMinute: startHour * 60, endMinute: endHour * 60 } }
}

describe('planRestrictionChange', () => {
  it.each<[string, Partial<Restriction>]>([
    ['a lower limit', { limit: { type: 'opens', value: 3 } }],
    ['an added app', { appTokens: ['c', 'a', 'b'] }],
    ['a shorter unlock time', { unlockMin: 2 }],
  ])('applies %s today', (_name, changes) => {
    const requested = { ...CURRENT, ...changes }

    expect(planRestrictionChange(CURRENT, requested, TODAY)).toEqual({ restriction: requested, pendingChange: null })
  })

  it.each<[string, Partial<Restriction>]>([
    ['a higher limit', { limit: { type: 'opens', value: 5 } }],
    ['a removed app', { appTokens: ['a'] }],
    ['a longer unlock time', { unlockMin: 10 }],
    ['another limit type', { limit: { type: 'minutes', value: 1 } }],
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
    const { restriction } = planRestrictionChange(CURRENT, { ...CURRENT, limit: { type: 'opens', value: 1 } }, TODAY)

    expect(restriction.limit).toEqual({ type: 'opens', value: 2 })
  })

  it.each([
    { name: 'a longer window', limit: createScheduleLimit([6], 21, 8), isDeferred: false },
    { name: 'two whole days that cover it', limit: createScheduleLimit([6, 0], 0, 0), isDeferred: false },
    { name: 'a shifted window', limit: createScheduleLimit([6], 21, 6), isDeferred: true },
    { name: 'another weekday', limit: createScheduleLimit([0], 22, 7), isDeferred: true },
  ])('replaces an overnight schedule by $name (deferred: $isDeferred)', ({ limit, isDeferred }) => {
    const current = { ...CURRENT, limit: createScheduleLimit([6], 22, 7) }

    const { pendingChange } = planRestrictionChange(current, { ...current, limit }, TODAY)

    expect(pendingChange !== null).toBe(isDeferred)
  })
})
