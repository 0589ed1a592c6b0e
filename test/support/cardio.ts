import type { CardioSession } from '@/domain/cardio/cardio-session'
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/date'
import { TEST_NOW } from './test-context'

/** A finished run of 30 minutes. */
export function createRun({ id = 'run', daysAgo = 1, distanceM = 5000 } = {}): CardioSession {
  const startedAt = TEST_NOW - daysAgo * 24 * MS_PER_HOUR
  const segments = [{ type: 'running' as const, durationSec: 1800, distanceM }]
  return { id, startedAt, endedAt: startedAt + 30 * MS_PER_MINUTE, resumedAt: null, pausedAt: null, segments, note: '' }
}
