import type { Permission } from './permission'
import type { TimeRange } from '@/domain/date'
import type { UsageMeasurement } from '@/domain/focus/day-result'
import type { PauseRequest } from '@/domain/focus/pause'
import type { ShieldRule } from '@/domain/focus/shield-rule'

export interface InstalledApp {
  /** The app's token. */
  id: string
  name: string
  iconUri: string | null
  isSocial: boolean
}

export interface SystemPickerOptions {
  appTokens: string[]
  title: string
  doneLabel: string
  cancelLabel: string
}

/** iOS has a system picker, whose `pickApps` resolves with null when cancelled. Android has a list of apps. */
export type AppPicker
  = | { kind: 'system', pickApps: (options: SystemPickerOptions) => Promise<string[] | null> }
    | { kind: 'list', listApps: () => Promise<InstalledApp[]> }

/** Translated text for the iOS shield. Android shows the pause screen itself. */
export interface ShieldText {
  title: string
  phrases: string[]
  studyMessage: string
  workoutMessage: string
  unknownAppMessage: string
  closeLabel: string
  openLabel: string
  notificationBody: string
}

/** On Android, `continue` returns to the limited app and `close` to the home screen. `dismiss` leaves the screen as it is. */
export type PauseOutcome = 'continue' | 'close' | 'dismiss'

export interface ScreenTime extends Permission {
  appPicker: AppPicker
  /** The number of distinct apps that the platform can shield at once. */
  maxAppCount: number
  /** True on iOS, where minutes are inferred from usage thresholds. */
  isUsageEstimated: boolean
  /** False for tokens from another phone or from a revoked authorisation. */
  isSelectionValid: (appTokens: string[]) => Promise<boolean>
  /** Replaces all rules. They stay enforced while the app is closed and after a reboot. */
  applyShieldRules: (rules: ShieldRule[], text: ShieldText) => Promise<void>
  findPauseRequest: () => Promise<PauseRequest | null>
  /** Does nothing when a newer request has replaced `request`. */
  resolvePauseRequest: (request: PauseRequest, outcome: PauseOutcome) => Promise<void>
  /** Minutes per group and recent date, counted while the group had a rule, and their total under `TOTAL_USAGE_ID`. */
  listUsage: () => Promise<UsageMeasurement[]>
  /** Periods in which the rules were not enforced, including one that is still going on. */
  listEnforcementGaps: () => Promise<TimeRange[]>
  /** The sum of the changes to the system time, measured against the time since boot. Forward is positive. */
  getClockAdjustmentMs: () => Promise<number>
  /** True after Android has refused both the pause screen and the overlay, until the pause screen opens again. */
  isPauseRefused: () => Promise<boolean>
  /** Removes the shields and everything that native code has stored. */
  deleteData: () => Promise<void>
}
