import { range } from 'es-toolkit'
import { createRetryTimer } from './retry-timer'

let retryTimer: ReturnType<typeof createRetryTimer>
let retriedAt: number

beforeEach(() => {
  jest.useFakeTimers()
  retryTimer = createRetryTimer(() => {
    retriedAt = Date.now()
  })
})
afterEach(() => jest.useRealTimers())

function measureDelaySec(minDelayMs?: number): number {
  const failedAt = Date.now()
  retryTimer.scheduleRetry(minDelayMs)
  jest.runOnlyPendingTimers()
  return (retriedAt - failedAt) / 1000
}

describe('createRetryTimer', () => {
  it('doubles the delay up to five minutes', () => {
    expect(range(8).map(() => measureDelaySec())).toEqual([5, 10, 20, 40, 80, 160, 300, 300])
  })

  it('waits for at least minDelayMs', () => {
    expect(measureDelaySec(42_000)).toBe(42)
  })

  it('starts from five seconds again after cancelRetry', () => {
    measureDelaySec()

    retryTimer.cancelRetry()

    expect(measureDelaySec()).toBe(5)
  })
})
