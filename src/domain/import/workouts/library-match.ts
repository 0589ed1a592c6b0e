import type { SourceExercise } from './imported-set'
import type { Exercise, Muscle } from '@/domain/gym/exercise'
import { uniq } from 'es-toolkit/array/uniq'
import { xor } from 'es-toolkit/array/xor'
import { toLiteralNameKey, toNameKey } from '@/domain/gym/exercise-names'
import { listNamedMuscles } from '@/domain/gym/muscle-words'
import { tokenizeText } from '@/domain/text'

/** Catalogue aliases that lifters also use for an exercise of other muscles. */
const AMBIGUOUS_ALIAS_KEYS = new Set([
  'Cable Kickback',
  'Cable Lift',
  'Curl',
  'Glute Machine',
  'Row',
  'Spiderman',
  'Walkout',
  'Trineo',
].map(toNameKey))

/** The muscles whose exercises lifters file under one category. */
const MUSCLE_GROUPS: Muscle[][] = [
  ['chest', 'serratus'],
  ['front-delts', 'side-delts', 'rear-delts', 'rotator-cuff', 'traps', 'neck'],
  ['lats', 'upper-back', 'lower-back', 'traps', 'rear-delts', 'neck'],
  ['biceps', 'forearms'],
  ['triceps', 'forearms'],
  ['abs', 'obliques', 'serratus', 'hip-flexors', 'lower-back'],
  ['quads', 'hamstrings', 'glutes', 'calves', 'abductors', 'adductors', 'hip-flexors', 'tibialis'],
]

export function listCategoryMuscles(category: string): Muscle[] {
  return uniq(tokenizeText(category).flatMap(listNamedMuscles))
}

function contradictsCategory(exercise: Exercise, category: string): boolean {
  const mainMuscles = tokenizeText(category).map(word => listNamedMuscles(word)[0])
  const relatedMuscles = MUSCLE_GROUPS.filter(group => group.some(muscle => mainMuscles.includes(muscle))).flat()
  const workedMuscles = [...exercise.primaryMuscles, ...exercise.secondaryMuscles]
  return relatedMuscles.length > 0 && !workedMuscles.some(muscle => relatedMuscles.includes(muscle))
}

/** False when `exercise`, which has the name of `sourceExercise` as its name or alias, may be another movement. */
export function isReliableMatch({ name, category }: SourceExercise, exercise: Exercise): boolean {
  return exercise.isCustom || !(AMBIGUOUS_ALIAS_KEYS.has(toNameKey(name)) || contradictsCategory(exercise, category))
}

/** Counts the words that only one of the names has. A catalogue ID holds the English name, in any app language. */
export function computeNameDistance(sourceExercise: SourceExercise, { id, name }: Exercise): number {
  const words = sourceExercise.id.split(' ')
  return Math.min(...[name, id].map(text => xor(words, toLiteralNameKey(text).split(' ')).length))
}
