import type { InstalledApp, PauseOutcome, ScreenTime, SystemPickerOptions } from '@/platform/screen-time'
import { requireNativeModule } from 'expo'
import { Platform } from 'react-native'

type SharedFunctionName
  = | 'getPermissionStatus'
    | 'requestPermission'
    | 'isSelectionValid'
    | 'listUsage'
    | 'listEnforcementGaps'
    | 'getClockAdjustmentMs'
    | 'deleteData'

/** Implemented in modules/screen-time. */
interface ScreenTimeModule extends Pick<ScreenTime, SharedFunctionName> {
  applyShieldRules: (rulesJson: string, textJson: string) => Promise<void>
  findPauseRequestJson: () => Promise<string | null>
  resolvePauseRequest: (requestedAt: number, outcome: PauseOutcome) => Promise<void>
  /** iOS only. */
  pickApps: (options: SystemPickerOptions) => Promise<string[] | null | undefined>
  /** Android only. */
  listApps: () => Promise<InstalledApp[]>
  /** Android only. */
  isPauseRefused: () => Promise<boolean>
}

// Above this count, ManagedSettings shields nothing.
const IOS_MAX_APP_COUNT = 50

export function createNativeScreenTime(): ScreenTime {
  const nativeModule = requireNativeModule<ScreenTimeModule>('DaykeelScreenTime')
  const isIos = Platform.OS === 'ios'
  return {
    appPicker: isIos
      ? { kind: 'system', pickApps: async options => await nativeModule.pickApps(options) ?? null }
      : { kind: 'list', listApps: () => nativeModule.listApps() },
    maxAppCount: isIos ? IOS_MAX_APP_COUNT : Infinity,
    isUsageEstimated: isIos,
    getPermissionStatus: () => nativeModule.getPermissionStatus(),
    requestPermission: () => nativeModule.requestPermission(),
    isSelectionValid: appTokens => nativeModule.isSelectionValid(appTokens),
    applyShieldRules: (rules, text) => nativeModule.applyShieldRules(JSON.stringify(rules), JSON.stringify(text)),
    async findPauseRequest() {
      const json = await nativeModule.findPauseRequestJson()
      // Swift's JSONEncoder omits nil values.
      return json ? { appToken: null, appName: null, ...JSON.parse(json) } : null
    },
    resolvePauseRequest: (request, outcome) => nativeModule.resolvePauseRequest(request.requestedAt, outcome),
    listUsage: () => nativeModule.listUsage(),
    listEnforcementGaps: () => nativeModule.listEnforcementGaps(),
    getClockAdjustmentMs: () => nativeModule.getClockAdjustmentMs(),
    isPauseRefused: async () => !isIos && nativeModule.isPauseRefused(),
    deleteData: () => nativeModule.deleteData(),
  }
}
