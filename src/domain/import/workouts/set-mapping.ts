import type { SetRun } from './imported-set'
import type { ExerciseMatch } from './match-exercises'
import type { ImportedWorkout } from './parse-workout-csv'
import type { CardioSession } from '@/domain/cardio/cardio-session'
import type { SetValues } from '@/domain/gym/workout'
import type { DistanceUnit, WeightUnit } from '@/domain/units'
import { compact } from 'es-toolkit/array/compact'
import { uniq } from 'es-toolkit/array/uniq'
import { sumBy } from 'es-toolkit/math/sumBy'
import { computeTotals, MAX_SEGMENT_COUNT } from '@/domain/cardio/cardio-session'
import { MS_PER_SECOND, toLocalDate } from '@/domain/date'
import { MAX_EXERCISE_COUNT, SET_COUNT_RULE } from '@/domain/gym/workout'
import { InvalidRowError } from '@/domain/import/import-error'
import { convertToKg, convertToMeters } from '@/domain/units'
import { getSetShape } from './imported-set'
import { unpackSets } from './packed-sets'

/** The units of values for which the file states none. */
export interface ImportUnits {
  weightUnit: WeightUnit
  distanceUnit: DistanceUnit
}

export interface MatchedSet extends SetValues {
  match: ExerciseMatch
  /** null for a cardio segment. */
  exerciseId: string | null
  distanceM: number | null
  rpe: number | null
  note: string
  supersetKey: string
}

export interface MatchedRun extends Pick<MatchedSet, 'match' | 'exerciseId'> {
  setCount: number
}

export function listMatchedRuns(workout: ImportedWorkout, matches: readonly ExerciseMatch[]): MatchedRun[] {
  return (JSON.parse(workout.packedRuns) as SetRun[]).map(([nameIndex, shape, setCount]) => {
    const match = matches[nameIndex]!
    return { match, exerciseId: match.targetByShape[shape]?.id ?? null, setCount }
  })
}

export function countRunSets(runs: readonly MatchedRun[]): number {
  return sumBy(runs, run => run.setCount)
}

export function listMatchedSets(workout: ImportedWorkout, matches: readonly ExerciseMatch[], units: ImportUnits): MatchedSet[] {
  const kgPerUnit = convertToKg(1, units.weightUnit)
  const metersPerUnit = convertToMeters(1, units.distanceUnit)
  return unpackSets(workout.packedSets).map((set) => {
    const { setType, weight, reps, durationSec, distance, rpe, note, supersetKey } = set
    const match = matches[set.nameIndex]!
    const exerciseId = match.targetByShape[getSetShape(set, match)]?.id ?? null
    const weightKg = weight && Math.abs(set.hasWeightUnit ? weight : weight * kgPerUnit)
    const distanceM = distance && (set.hasDistanceUnit ? distance : distance * metersPerUnit)
    return { match, exerciseId, setType, weightKg, reps, durationSec, distanceM, rpe, note, supersetKey }
  })
}

/** Separates the cardio segments, and groups the consecutive gym sets, or runs, of one exercise into blocks. */
export function groupSets<Item extends MatchedSet | MatchedRun>(sets: readonly Item[]) {
  const cardioSets: Item[] = []
  const blocks: Item[][] = []
  let block: Item[] = []
  for (const set of sets) {
    if (set.exerciseId === null) {
      cardioSets.push(set)
    }
    else if (set.exerciseId === block[0]?.exerciseId) {
      block.push(set)
    }
    else {
      block = [set]
      blocks.push(block)
    }
  }
  return { cardioSets, gymSets: cardioSets.length === 0 ? sets : blocks.flat(), blocks }
}

export type GroupedSets = ReturnType<typeof groupSets<MatchedSet>>

/** The editors cannot save a workout over these limits. */
export function validateWorkoutSize({ startedAt }: ImportedWorkout, runs: readonly MatchedRun[]) {
  const { cardioSets, blocks } = groupSets(runs)
  if (blocks.length > MAX_EXERCISE_COUNT)
    throw new InvalidRowError('tooManyExercises', toLocalDate(startedAt))
  if (countRunSets(cardioSets) > MAX_SEGMENT_COUNT || blocks.some(block => countRunSets(block) > SET_COUNT_RULE.max))
    throw new InvalidRowError('tooManySets', toLocalDate(startedAt))
}

/** A gym set has no distance, so the distance of a carry or sled push is kept in the note. */
function joinNotes(sets: readonly MatchedSet[]): string {
  if (sets.every(set => set.note === '' && set.distanceM === null))
    return ''
  const distances = compact(sets.map(set => set.distanceM)).map(distanceM => `${Math.round(distanceM)} m`)
  return compact([...uniq(sets.map(set => set.note)), distances.join(', ')]).join('\n')
}

/** `sets` is a block of `groupSets`. */
export function toLoggedExercise(sets: MatchedSet[]) {
  const { exerciseId, supersetKey } = sets[0]!
  return { exerciseId: exerciseId!, supersetId: supersetKey || null, note: joinNotes(sets), sets }
}

export function toCardioSession(id: string, { startedAt, note }: ImportedWorkout, sets: readonly MatchedSet[]): CardioSession {
  const segments = sets.map(({ match, durationSec, distanceM }) => (
    { type: match.cardioType ?? 'other', name: match.name, durationSec: durationSec ?? 0, distanceM }
  ))
  const endedAt = startedAt + computeTotals(segments).durationSec * MS_PER_SECOND
  const notes = uniq(compact([note, ...sets.map(set => set.note)]))
  return { id, startedAt, endedAt, resumedAt: null, pausedAt: null, segments, note: notes.join('\n') }
}
