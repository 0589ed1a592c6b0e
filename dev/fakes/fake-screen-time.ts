import type { createFakeClock } from './fake-clock'
import type { TimeRange } from '@/domain/date'
import type { UsageMeasurement } from '@/domain/focus/day-result'
import type { PauseRequest } from '@/domain/focus/pause'
import type { ShieldRule } from '@/domain/focus/shield-rule'
import type { KeyValueStore } from '@/platform/key-value-store'
import type { AppPicker, InstalledApp, PauseOutcome } from '@/platform/screen-time'
import { partition } from 'es-toolkit/array/partition'
import { sumBy } from 'es-toolkit/math/sumBy'
import { toLocalDate } from '@/domain/date'
import { TOTAL_USAGE_ID } from '@/domain/focus/day-result'
import { isShieldActive } from '@/domain/focus/shield-rule'
import { createStoredValue } from './fake-key-value-store'
import { createFakePermission } from './fake-permission'

const SOCIAL_APP_NAMES = ['Instagram', 'Reddit', 'Snapchat', 'TikTok']
const OTHER_APP_NAMES = ['Chess', 'Netflix', 'News', 'Twitch', 'YouTube']

/** A fake app's token is its name. */
const INSTALLED_APPS = [...SOCIAL_APP_NAMES, ...OTHER_APP_NAMES].map((name): InstalledApp => (
  { id: name, name, iconUri: null, isSocial: SOCIAL_APP_NAMES.includes(name) }
))

export function createFakeScreenTime(clock: ReturnType<typeof createFakeClock>, keyValueStore: KeyValueStore) {
  const permission = createFakePermission(keyValueStore, 'screenTime')
  const rules = createStoredValue<ShieldRule[]>(keyValueStore, 'screenTime.rules', [])
  const usage = createStoredValue<UsageMeasurement[]>(keyValueStore, 'screenTime.usage', [])
  const gaps = createStoredValue<TimeRange[]>(keyValueStore, 'screenTime.gaps', [])
  const pauseRequest = createStoredValue<PauseRequest | null>(keyValueStore, 'screenTime.pauseRequest', null)
  const clockAdjustmentMs = createStoredValue(keyValueStore, 'screenTime.clockAdjustmentMs', 0)
  const pauseOutcomes: PauseOutcome[] = []
  const listRulesOfApp = (appToken: string) => rules.getValue().filter(rule => rule.appTokens.includes(appToken))

  function isAppShielded(appToken: string) {
    return permission.isGranted() && listRulesOfApp(appToken).some(rule => isShieldActive(rule, clock.getNow()))
  }

  return {
    ...permission,
    appPicker: { kind: 'list', listApps: async () => INSTALLED_APPS } as AppPicker,
    maxAppCount: Infinity,
    isUsageEstimated: false,
    isSelectionValid: async (appTokens: string[]) => appTokens.every(token => INSTALLED_APPS.some(app => app.id === token)),
    applyShieldRules: async (nextRules: ShieldRule[]) => rules.setValue(nextRules),
    findPauseRequest: async () => pauseRequest.getValue(),
    async resolvePauseRequest(request: PauseRequest, outcome: PauseOutcome) {
      if (pauseRequest.getValue()?.requestedAt !== request.requestedAt)
        return
      pauseRequest.setValue(null)
      pauseOutcomes.push(outcome)
    },
    listUsage: async () => usage.getValue(),
    listEnforcementGaps: async () => gaps.getValue(),
    getClockAdjustmentMs: async () => clockAdjustmentMs.getValue(),
    isPauseRefused: async () => false,
    async deleteData() {
      rules.setValue([])
      usage.setValue([])
      gaps.setValue([])
      pauseRequest.setValue(null)
    },

    pauseOutcomes,
    isAppShielded,
    listShieldRules: rules.getValue,
    setPauseRequest: pauseRequest.setValue,
    addEnforcementGap: (gap: TimeRange) => gaps.setValue([...gaps.getValue(), gap]),
    /** Simulates setting the time in the system settings. `clock.setNow` alone simulates elapsed time. */
    setSystemTime(now: number) {
      clockAdjustmentMs.setValue(clockAdjustmentMs.getValue() + now - clock.getNow())
      clock.setNow(now)
    },
    /** Simulates opening an app. A shielded one leaves a pause request, which the app reads on its next foreground. */
    openApp(appToken: string) {
      if (isAppShielded(appToken))
        pauseRequest.setValue({ appToken, appName: appToken, requestedAt: clock.getNow() })
    },
    /** Adds `minutes` to today's use of every group that contains the app, and once to the total. */
    addUsage(appToken: string, minutes: number) {
      const date = toLocalDate(clock.getNow())
      const groupIds = listRulesOfApp(appToken).map(rule => rule.groupId)
      if (groupIds.length === 0)
        return
      for (const groupId of [...groupIds, TOTAL_USAGE_ID]) {
        const [matches, others] = partition(usage.getValue(), entry => entry.groupId === groupId && entry.date === date)
        usage.setValue([...others, { groupId, date, minutes: minutes + sumBy(matches, entry => entry.minutes) }])
      }
    },
  }
}
