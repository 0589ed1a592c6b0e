import type { SqlExecutor } from '@/db/database'
import type { ClockChange, ClockReading } from '@/domain/focus/clock-change'
import type { UsageReport } from '@/domain/focus/day-result'
import type { ServiceContext } from '@/services/dependencies'
import { Mutex } from 'async-mutex'
import { listWorkoutBlockGroupIds } from '@/db/focus/app-groups'
import { compareClockReadings } from '@/domain/focus/clock-change'
import { evaluateUsageDates, rescheduleDeferredEdits } from './evaluate-usage-dates'
import { resolveObsoletePauseRequest } from './pause'
import { clearInvalidSelections } from './selections'
import { applyShieldRules } from './shield-rules'

// Without it, rules that were read before an edit could be applied after the edit's own rules.
const focusMutex = new Mutex()

const CLOCK_READING_KEY = 'focus-clock-reading'

async function readClock({ screenTime, keyValueStore, clock }: ServiceContext) {
  const adjustmentMs = await screenTime.getClockAdjustmentMs()
  const now = clock.getNow()
  const previous: ClockReading | null = JSON.parse(keyValueStore.getItem(CLOCK_READING_KEY) ?? 'null')
  return compareClockReadings(previous ?? { readAt: now, adjustmentMs, offsetMs: 0, isReset: false }, adjustmentMs, now)
}

async function readUsageReport({ screenTime, clock }: ServiceContext, clockChange: ClockChange | null): Promise<UsageReport> {
  const isGranted = await screenTime.getPermissionStatus() === 'granted'
  const enforcementGaps = [...await screenTime.listEnforcementGaps(), ...clockChange?.enforcementGaps ?? []]
  const now = clock.getNow()
  return {
    measurements: await screenTime.listUsage(),
    isEstimated: screenTime.isUsageEstimated,
    enforcementGaps: isGranted ? enforcementGaps : [...enforcementGaps, { startAt: now, endAt: now + 1 }],
  }
}

/**
 * The single write path for app groups. It evaluates the dates first, so that `applyEdit` cannot change a past result,
 * and applies the resulting shield rules afterwards.
 */
export function editFocus(context: ServiceContext, applyEdit: (transaction: SqlExecutor, now: number) => Promise<void>) {
  return focusMutex.runExclusive(async () => {
    const { reading: clockReading, change: clockChange } = await readClock(context)
    const report = await readUsageReport(context, clockChange)
    await context.database.runTransaction(async (transaction) => {
      const now = context.clock.getNow()
      await clearInvalidSelections(context, transaction)
      await evaluateUsageDates(transaction, report, now)
      if (clockChange)
        await rescheduleDeferredEdits(transaction, clockChange, now)
      await applyEdit(transaction, now)
    })
    context.keyValueStore.setItem(CLOCK_READING_KEY, JSON.stringify(clockReading))
    try {
      await applyShieldRules(context)
      await resolveObsoletePauseRequest(context)
    }
    finally {
      context.dataChanges.emit('appGroups')
    }
  })
}

/** Evaluates the completed dates and applies all shield rules, including the study and workout blocks. */
export function syncFocus(context: ServiceContext): Promise<void> {
  return editFocus(context, async () => {})
}

/** Applies or lifts the workout block. It costs one statement when no group has one. */
export async function syncWorkoutBlock(context: ServiceContext): Promise<void> {
  if ((await listWorkoutBlockGroupIds(context.database)).length > 0)
    await syncFocus(context)
}

/** Removes the shields, and everything that focus stores outside the database. */
export async function deleteScreenTimeData({ screenTime, keyValueStore }: ServiceContext) {
  await screenTime.deleteData()
  keyValueStore.removeItem(CLOCK_READING_KEY)
}
