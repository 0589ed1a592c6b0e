const SECONDS = { name: 'seconds', lengthSec: 1 } as const
const MINUTES = { name: 'minutes', lengthSec: 60 } as const
const HOURS = { name: 'hours', lengthSec: 3600 } as const

// With fewer units, the axis ticks are fractions.
const MIN_UNIT_COUNT = 3

/** The unit of a duration axis whose highest value is `maxDurationSec`. */
export function getChartUnit(maxDurationSec: number) {
  return [HOURS, MINUTES].find(unit => maxDurationSec >= MIN_UNIT_COUNT * unit.lengthSec) ?? SECONDS
}
