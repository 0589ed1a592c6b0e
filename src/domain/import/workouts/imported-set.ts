import type { CardioType } from '@/domain/cardio/cardio-session'
import type { SetType } from '@/domain/gym/workout'

export interface ImportedSet {
  /** The index of its name in the file's `sourceExercises`. */
  nameIndex: number
  setType: SetType
  /** In kg when `hasWeightUnit` is true, and otherwise in the unit that the user chooses. Negative for assistance. */
  weight: number | null
  hasWeightUnit: boolean
  reps: number | null
  durationSec: number | null
  /** In metres when `hasDistanceUnit` is true, and otherwise in the unit that the user chooses. */
  distance: number | null
  hasDistanceUnit: boolean
  rpe: number | null
  note: string
  /** Equal for the exercises of one superset within a workout; '' for none. */
  supersetKey: string
}

/** The values that a set has, which decide the kinds of exercise that it fits. */
export type SetShape = 'reps' | 'repsAndTime' | 'assistance' | 'time' | 'cardio'

/** Consecutive sets of one name and shape. Planning reads these in place of the sets. */
export type SetRun = [nameIndex: number, shape: SetShape, setCount: number]

/** An exercise as the file names it. */
export interface SourceExercise {
  /** Its `toLiteralNameKey`. */
  id: string
  name: string
  /** FitNotes' muscle group, or `Cardio`; '' in other formats. */
  category: string
  cardioType: CardioType | null
  shapes: SetShape[]
  /** Of the values for which the file states no unit. */
  unitlessTotals: Record<'weight' | 'distance', { sum: number, max: number }>
}

const CARDIO_NAME_PATTERNS: [CardioType, RegExp][] = [
  ['walking', /\bwalk/i],
  ['running', /\b(?:run|jog|sprint|treadmill)/i],
  ['cycling', /\b(?:cycl|bik|spinning)/i],
  ['rowing', /\b(?:rowing|rower)/i],
  ['swimming', /\bswim/i],
  ['elliptical', /\b(?:elliptical|cross ?trainer)/i],
  ['stairs', /\bstair/i],
  ['hiking', /\bhik/i],
  ['other', /^(?:aerobics|boxing|climbing|hiit|skating|skiing|snowboarding)$/i],
]

export function createSourceExercise(id: string, name: string, category: string): SourceExercise {
  const namedType = CARDIO_NAME_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0]
  const cardioType = namedType ?? (category.toLowerCase() === 'cardio' ? 'other' : null)
  const unitlessTotals = { weight: { sum: 0, max: 0 }, distance: { sum: 0, max: 0 } }
  return { id, name, category, cardioType, shapes: [], unitlessTotals }
}

export function getSetShape({ weight, reps, durationSec, distance }: ImportedSet, { cardioType }: SourceExercise): SetShape {
  if (reps === null)
    return weight === null && (cardioType !== null || distance !== null) ? 'cardio' : 'time'
  if (weight !== null && weight < 0)
    return 'assistance'
  return durationSec === null ? 'reps' : 'repsAndTime'
}

function addToTotals(totals: { sum: number, max: number }, value: number) {
  totals.sum += value
  totals.max = Math.max(totals.max, value)
}

export function addToUnitlessTotals(sourceExercises: readonly SourceExercise[], sets: readonly ImportedSet[]) {
  for (const set of sets) {
    const { unitlessTotals } = sourceExercises[set.nameIndex]!
    if (set.weight !== null && !set.hasWeightUnit)
      addToTotals(unitlessTotals.weight, Math.abs(set.weight))
    if (set.distance !== null && !set.hasDistanceUnit)
      addToTotals(unitlessTotals.distance, set.distance)
  }
}

export function listSetRuns(sourceExercises: readonly SourceExercise[], sets: readonly ImportedSet[]): SetRun[] {
  const runs: SetRun[] = []
  let run: SetRun | undefined
  for (const set of sets) {
    const shape = getSetShape(set, sourceExercises[set.nameIndex]!)
    if (run?.[0] !== set.nameIndex || run[1] !== shape) {
      run = [set.nameIndex, shape, 0]
      runs.push(run)
    }
    run[2]++
  }
  return runs
}
