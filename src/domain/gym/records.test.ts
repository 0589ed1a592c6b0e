import type { ExerciseSummary } from './records'
import { computeRecordRange, computeRecordSeries } from './records'

function createSummary(maxWeight: number, bestSession: number): ExerciseSummary {
  const otherValues = { bestSet: null, maxReps: null, maxDuration: null, oneRepMax: null, minAssistance: null }
  return { sessionId: '', startedAt: 0, setCount: 3, maxWeight, bestSession, ...otherValues }
}

const summaries = [createSummary(80, 1000), createSummary(90, 500), createSummary(70, 700)]

describe('record ranges', () => {
  it('spans the lowest and highest per-session value', () => {
    expect(computeRecordRange(computeRecordSeries(summaries, 'maxWeight', 0))).toEqual({ min: 70, max: 90 })
  })

  it('spans the running total at the first and last session for volume', () => {
    expect(computeRecordRange(computeRecordSeries(summaries, 'volume', 10_000))).toEqual({ min: 8800, max: 10_000 })
  })

  it('is null for a kind that does not apply', () => {
    expect(computeRecordRange(computeRecordSeries(summaries, 'maxDuration', 0))).toBeNull()
  })
})
