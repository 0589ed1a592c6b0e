import type { ImportedSet } from './row-parser'
import type { CardioSegment, CardioType } from '@/domain/cardio/cardio-session'
import type { ExerciseDefinition } from '@/domain/gym/exercise'
import { compact } from 'es-toolkit/array/compact'
import { uniq } from 'es-toolkit/array/uniq'
import { CUSTOM_EXERCISE_DEFAULTS, EQUIPMENT_TYPES, MUSCLES } from '@/domain/gym/exercise'
import { tokenizeText } from '@/domain/text'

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

/** Returns null for a strength set. Call it only for a set whose name matches no exercise of the library. */
export function toCardioSegment(set: ImportedSet): CardioSegment | null {
  if (set.reps !== null || set.weightKg !== null)
    return null
  const [type] = CARDIO_NAME_PATTERNS.find(([, pattern]) => pattern.test(set.exerciseName)) ?? []
  const isCardio = type !== undefined || set.distanceM !== null || set.category === 'Cardio'
  return isCardio ? { type: type ?? 'other', durationSec: set.durationSec ?? 0, distanceM: set.distanceM } : null
}

/** Defines a custom exercise from what its first set shows. */
export function toCustomExercise(id: string, { exerciseName, category, reps }: ImportedSet): ExerciseDefinition {
  const nameSlug = `-${tokenizeText(exerciseName).join('-')}-`
  const repsKind = nameSlug.endsWith('-assisted-') ? 'assisted' : 'weight-reps'
  return {
    ...CUSTOM_EXERCISE_DEFAULTS,
    id,
    name: exerciseName,
    primaryMuscles: MUSCLES.filter(muscle => muscle === category.toLowerCase()),
    equipment: EQUIPMENT_TYPES.find(equipment => nameSlug.includes(`-${equipment}-`)) ?? 'other',
    setMetricKind: reps === null ? 'duration' : repsKind,
  }
}

/** A gym set has no distance, so the distance of a carry or sled push is kept in the note. */
function joinNotes(sets: readonly ImportedSet[]): string {
  const distances = compact(sets.map(set => set.distanceM)).map(distanceM => `${Math.round(distanceM)} m`)
  return compact([...uniq(sets.map(set => set.note)), distances.join(', ')]).join('\n')
}

/** Groups consecutive sets of one exercise. */
export function groupIntoExercises(sets: readonly ImportedSet[], getExerciseId: (firstSet: ImportedSet) => string) {
  const blocks: { firstSet: ImportedSet, sets: ImportedSet[] }[] = []
  for (const set of sets) {
    const block = blocks.at(-1)
    if (block?.firstSet.exerciseName === set.exerciseName)
      block.sets.push(set)
    else
      blocks.push({ firstSet: set, sets: [set] })
  }
  return blocks.map(block => ({
    exerciseId: getExerciseId(block.firstSet),
    supersetId: block.firstSet.supersetKey || null,
    note: joinNotes(block.sets),
    sets: block.sets,
  }))
}
