import { MS_PER_MINUTE } from '@/domain/date'

const FIRST_DELAY_MS = 5000
const MAX_DELAY_MS = 5 * MS_PER_MINUTE

/** Calls `onRetry` after a delay that doubles with each consecutive failure. */
export function createRetryTimer(onRetry: () => void) {
  let failureCount = 0
  let timer: ReturnType<typeof setTimeout> | undefined
  return {
    scheduleRetry(minDelayMs = 0) {
      clearTimeout(timer)
      timer = setTimeout(onRetry, Math.max(minDelayMs, Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS)))
      failureCount++
    },
    cancelRetry() {
      clearTimeout(timer)
      failureCount = 0
    },
  }
}
