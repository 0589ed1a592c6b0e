import type { ShieldRule } from './shield-rule'
import shieldVectors from '@test/fixtures/shield-vectors.json'
import { createTestDependencies } from '@test/support/test-context'
import { setTimeZone } from '@test/support/time-zone'

describe('isShieldActive, through the fake ScreenTime', () => {
  it.each(shieldVectors)('$name', async ({ timeZone, now, rule, expected }) => {
    setTimeZone(timeZone)
    const { clock, screenTime } = createTestDependencies()
    clock.setNow(Date.parse(now))
    screenTime.setPermissionStatus('granted')

    await screenTime.applyShieldRules([rule as ShieldRule])

    expect(screenTime.isAppShielded('app')).toBe(expected)
  })
})
