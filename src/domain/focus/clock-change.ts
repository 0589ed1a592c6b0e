import type { LocalDate, TimeRange } from '@/domain/date'
import { addDaysToDate, MS_PER_MINUTE, toLocalDate } from '@/domain/date'

export interface ClockReading {
  readAt: number
  /** From `ScreenTime.getClockAdjustmentMs`. */
  adjustmentMs: number
  /** The sum of all detected changes. It is negative while the clock is behind its earlier setting. */
  offsetMs: number
  /** True from a reset of the clock by a reboot until its correction. */
  isReset: boolean
}

/** A change of the system time between two readings. */
export interface ClockChange {
  /** An edit that took effect after this date did so because of a wrong clock. */
  lastUnaffectedDate: LocalDate
  /** The time that a move forward has skipped, and the instant at which it ended. */
  enforcementGaps: TimeRange[]
}

interface ClockComparison {
  reading: ClockReading
  change: ClockChange | null
}

// Covers network time corrections, and the drift of the time since boot over months.
const TOLERANCE_MS = 30 * MS_PER_MINUTE

function createClockChange(changeMs: number, previousOffsetMs: number, now: number): ClockChange {
  if (changeMs < 0)
    return { lastUnaffectedDate: toLocalDate(now), enforcementGaps: [] }
  // The part of a move that undoes an earlier move back skips nothing.
  const skippedMs = Math.max(0, changeMs + Math.min(0, previousOffsetMs))
  const wasBehind = previousOffsetMs < -TOLERANCE_MS
  return {
    lastUnaffectedDate: addDaysToDate(toLocalDate(now - changeMs), wasBehind ? -1 : 0),
    enforcementGaps: [{ startAt: now - skippedMs, endAt: now + 1 }],
  }
}

/** Neither a reset of the clock by a reboot nor its correction is a change. */
export function compareClockReadings(previous: ClockReading, adjustmentMs: number, now: number): ClockComparison {
  const reportedMs = adjustmentMs - previous.adjustmentMs
  // Elapsed time is never negative, so the minimum includes a move back across a reboot, which the platform does not report.
  const changeMs = Math.min(reportedMs, now - previous.readAt)
  const wasAhead = previous.offsetMs > TOLERANCE_MS
  if (previous.isReset || (reportedMs - changeMs > TOLERANCE_MS && !wasAhead)) {
    const isCorrected = Math.abs(reportedMs) > TOLERANCE_MS
    return { reading: { ...previous, readAt: now, adjustmentMs, isReset: !isCorrected }, change: null }
  }
  return {
    reading: { readAt: now, adjustmentMs, offsetMs: previous.offsetMs + changeMs, isReset: false },
    change: Math.abs(changeMs) > TOLERANCE_MS ? createClockChange(changeMs, previous.offsetMs, now) : null,
  }
}
