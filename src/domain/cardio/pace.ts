import type { CardioSegment, CardioType } from './cardio-session'
import type { DistanceUnit } from '@/domain/units'
import { convertToMeters } from '@/domain/units'
import { computeTotals } from './cardio-session'

export type Pace
  = | { kind: 'speed', unitsPerHour: number }
    | { kind: 'split', durationSec: number, distanceLabel: string }

// The pace of these cardio types uses a fixed distance, independent of the distance unit.
const SPLIT_DISTANCES_M: Partial<Record<CardioType, number>> = { rowing: 500, swimming: 100 }

/** The pace over the segments that have a distance, in the unit of their type. null when they differ in type. */
export function computePace(segments: readonly CardioSegment[], distanceUnit: DistanceUnit): Pace | null {
  const measuredSegments = segments.filter(segment => segment.distanceM)
  const { durationSec, distanceM } = computeTotals(measuredSegments)
  const [type, otherType] = new Set(measuredSegments.map(segment => segment.type))
  if (!type || otherType || !distanceM || durationSec === 0)
    return null

  const unitM = convertToMeters(1, distanceUnit)
  if (type === 'cycling')
    return { kind: 'speed', unitsPerHour: distanceM / unitM / (durationSec / 3600) }
  const splitM = SPLIT_DISTANCES_M[type]
  return {
    kind: 'split',
    durationSec: Math.round(durationSec * (splitM ?? unitM) / distanceM),
    distanceLabel: splitM ? `${splitM} m` : distanceUnit,
  }
}
