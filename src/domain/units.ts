import { round } from 'es-toolkit/math/round'

export const WEIGHT_UNITS = ['kg', 'lb'] as const
export type WeightUnit = typeof WEIGHT_UNITS[number]

export const DISTANCE_UNITS = ['km', 'mi'] as const
export type DistanceUnit = typeof DISTANCE_UNITS[number]

export const UNITS_BY_MEASUREMENT_SYSTEM = {
  metric: { weightUnit: 'kg', distanceUnit: 'km' },
  uk: { weightUnit: 'kg', distanceUnit: 'mi' },
  us: { weightUnit: 'lb', distanceUnit: 'mi' },
} as const
export type MeasurementSystem = keyof typeof UNITS_BY_MEASUREMENT_SYSTEM

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 }
const METERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 }

export function convertToKg(weight: number, unit: WeightUnit): number {
  return weight * KG_PER_UNIT[unit]
}

/** Rounds to two decimals. Use the result for display only. */
export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return round(weightKg / KG_PER_UNIT[unit], 2)
}

export function convertToMeters(distance: number, unit: DistanceUnit): number {
  return distance * METERS_PER_UNIT[unit]
}

/** Rounds to two decimals. Use the result for display only. */
export function convertFromMeters(distanceM: number, unit: DistanceUnit): number {
  return round(distanceM / METERS_PER_UNIT[unit], 2)
}
