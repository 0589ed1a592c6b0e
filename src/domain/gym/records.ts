import type { SetMetricKind } from './exercise'
import type { NumberRange } from '@/domain/number'
import { chunk } from 'es-toolkit/array/chunk'
import { groupBy } from 'es-toolkit/array/groupBy'
import { maxBy } from 'es-toolkit/array/maxBy'
import { sumBy } from 'es-toolkit/math/sumBy'
import { toLocalDate } from '@/domain/date'

export const RECORD_KINDS = ['maxWeight', 'bestSet', 'bestSession', 'maxReps', 'volume'] as const

/** `maxDuration` is the longest set of a `duration` exercise. */
export type RecordKind = typeof RECORD_KINDS[number] | 'maxDuration'

/** What an exercise's chart can show. */
export type SeriesKind = RecordKind | 'oneRepMax' | 'minAssistance'

export const RECORD_RANGE_DAY_COUNT = 90

export interface PersonalRecord {
  exerciseId: string
  exerciseName: string
  kind: RecordKind
  /** kg, kg × reps, reps or seconds, depending on `kind`. */
  value: number
  /** The reps of the set, for `bestSet`. */
  reps: number | null
  sessionId: string
  achievedAt: number
}

/** One exercise in one finished workout. A value is null when it does not apply. */
export interface ExerciseSummary extends Record<Exclude<SeriesKind, 'volume'>, number | null> {
  sessionId: string
  startedAt: number
  setCount: number
}

export interface RecordPoint {
  startedAt: number
  value: number
}

/**
 * Returns the per-session values of `kind`. For `volume` they are the running total, which ends at `totalVolumeKg`.
 * `summaries` are the exercise's latest sessions, oldest first.
 */
export function computeRecordSeries(
  summaries: readonly ExerciseSummary[],
  kind: SeriesKind,
  totalVolumeKg: number,
): RecordPoint[] {
  const points = summaries.flatMap((summary) => {
    const value = summary[kind === 'volume' ? 'bestSession' : kind]
    return value === null ? [] : { startedAt: summary.startedAt, value }
  })
  if (kind !== 'volume')
    return points

  let runningTotalKg = totalVolumeKg - sumBy(points, point => point.value)
  return points.map(({ startedAt, value }) => {
    runningTotalKg += value
    return { startedAt, value: runningTotalKg }
  })
}

export function computeRecordRange(points: readonly RecordPoint[]): NumberRange | null {
  const values = points.map(point => point.value)
  return values.length === 0 ? null : { min: Math.min(...values), max: Math.max(...values) }
}

/** The charts of an exercise that holds records of `recordKinds`, the default one first. */
export function listSeriesKinds(setMetricKind: SetMetricKind, recordKinds: readonly RecordKind[]): readonly SeriesKind[] {
  if (setMetricKind === 'assisted')
    return ['minAssistance', ...recordKinds]
  return recordKinds.flatMap(kind => kind === 'maxWeight' && setMetricKind === 'weight-reps' ? [kind, 'oneRepMax'] : kind)
}

/** -1 when a lower value is better. */
export function getProgressSign(kind: SeriesKind): number {
  return kind === 'minAssistance' ? -1 : 1
}

export const MAX_CHART_POINT_COUNT = 90

/** Keeps the best point of each date, and of each run of dates when there are more than a chart can show. */
export function downsampleSeries(points: readonly RecordPoint[], kind: SeriesKind): RecordPoint[] {
  const dailyPoints = Object.values(groupBy(points, point => toLocalDate(point.startedAt)))
  const bucketSize = Math.max(1, Math.ceil(dailyPoints.length / MAX_CHART_POINT_COUNT))
  return chunk(dailyPoints, bucketSize)
    .flatMap(bucket => maxBy(bucket.flat(), point => point.value * getProgressSign(kind)) ?? [])
}
