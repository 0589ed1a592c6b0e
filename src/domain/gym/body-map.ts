import type { BodyRegion, Muscle } from './exercise'
import { sortBy } from 'es-toolkit/array/sortBy'
import { uniq } from 'es-toolkit/array/uniq'
import { MUSCLES, REGION_BY_MUSCLE } from './exercise'

export const BODY_MAP_DAY_COUNT = 7
export const SHADE_LEVELS = [0, 1, 2, 3] as const
export type ShadeLevel = typeof SHADE_LEVELS[number]

export const BODY_REGIONS = uniq(Object.values(REGION_BY_MUSCLE))
const SECONDARY_WEIGHT = 0.5
const MAJOR_REGIONS: readonly BodyRegion[] = ['chest', 'deltoids', 'upper-back', 'gluteal', 'quadriceps', 'hamstring']
/** Few programmes train these, so they would always sort first. */
const MINOR_REGIONS: readonly BodyRegion[] = ['tibialis', 'neck']

interface TrainedMuscles {
  primaryMuscles: Muscle[]
  secondaryMuscles: Muscle[]
}

export interface ExerciseSetCount extends TrainedMuscles {
  setCount: number
}

export interface RegionLoad {
  region: BodyRegion
  setCount: number
  shadeLevel: ShadeLevel
}

/** A set counts once per region: 1 when any of its muscles there is primary, otherwise 0.5. */
export function computeRegionWeights({ primaryMuscles, secondaryMuscles }: TrainedMuscles): Map<BodyRegion, number> {
  const weightByRegion = new Map<BodyRegion, number>()
  for (const muscle of secondaryMuscles)
    weightByRegion.set(REGION_BY_MUSCLE[muscle], SECONDARY_WEIGHT)
  for (const muscle of primaryMuscles)
    weightByRegion.set(REGION_BY_MUSCLE[muscle], 1)
  return weightByRegion
}

/** Returns every region, least trained first. Major regions sort first in a tie, and minor ones last. */
export function computeRegionLoads(exercises: readonly ExerciseSetCount[]): RegionLoad[] {
  const loads = BODY_REGIONS.map(region => ({ region, setCount: 0 }))
  for (const exercise of exercises) {
    const weightByRegion = computeRegionWeights(exercise)
    for (const load of loads)
      load.setCount += exercise.setCount * (weightByRegion.get(load.region) ?? 0)
  }
  return sortBy(loads, [load => MINOR_REGIONS.includes(load.region), 'setCount', load => !MAJOR_REGIONS.includes(load.region)])
    .map(load => ({ ...load, shadeLevel: getShadeLevel(load.setCount) }))
}

export function getShadeLevel(setCount: number): ShadeLevel {
  if (setCount === 0)
    return 0
  if (setCount < 6)
    return 1
  return setCount < 12 ? 2 : 3
}

export function listRegionMuscles(region: string): Muscle[] {
  return MUSCLES.filter(muscle => REGION_BY_MUSCLE[muscle] === region)
}
