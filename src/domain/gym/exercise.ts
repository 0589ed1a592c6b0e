/** Each muscle's region of the body figure. The regions are react-native-body-highlighter slugs. */
export const REGION_BY_MUSCLE = {
  'chest': 'chest',
  'front-delts': 'deltoids',
  'side-delts': 'deltoids',
  'rear-delts': 'deltoids',
  'rotator-cuff': 'deltoids',
  'traps': 'trapezius',
  'lats': 'upper-back',
  'upper-back': 'upper-back',
  'lower-back': 'lower-back',
  'biceps': 'biceps',
  'triceps': 'triceps',
  'forearms': 'forearm',
  'abs': 'abs',
  'obliques': 'obliques',
  'serratus': 'obliques',
  'glutes': 'gluteal',
  'abductors': 'gluteal',
  'adductors': 'adductors',
  'hip-flexors': 'quadriceps',
  'quads': 'quadriceps',
  'hamstrings': 'hamstring',
  'calves': 'calves',
  'tibialis': 'tibialis',
  'neck': 'neck',
} as const

export type Muscle = keyof typeof REGION_BY_MUSCLE
export type BodyRegion = typeof REGION_BY_MUSCLE[Muscle]
export const MUSCLES = Object.keys(REGION_BY_MUSCLE) as Muscle[]

export const EQUIPMENT_TYPES = [
  'barbell',
  'dumbbell',
  'cable',
  'machine',
  'smith-machine',
  'bodyweight',
  'kettlebell',
  'band',
  'suspension',
  'ez-bar',
  'trap-bar',
  'landmine',
  'plate',
  'medicine-ball',
  'stability-ball',
  'strongman',
  'foam-roller',
  'other',
] as const
export type Equipment = typeof EQUIPMENT_TYPES[number]

/** A set's weight is the load, added weight (`bodyweight` and `duration`) or assistance (`assisted`). */
export const SET_METRIC_KINDS = ['weight-reps', 'bodyweight', 'assisted', 'duration'] as const
export type SetMetricKind = typeof SET_METRIC_KINDS[number]

export interface ExerciseDefinition {
  id: string
  name: string
  description: string
  primaryMuscles: Muscle[]
  secondaryMuscles: Muscle[]
  equipment: Equipment
  setMetricKind: SetMetricKind
}

export const CUSTOM_EXERCISE_DEFAULTS: Omit<ExerciseDefinition, 'id' | 'name'> = {
  description: '',
  primaryMuscles: [],
  secondaryMuscles: [],
  equipment: 'other',
  setMetricKind: 'weight-reps',
}

/** An entry of src/assets/exercises.json. */
export interface CatalogueExercise extends ExerciseDefinition {
  aliases: string[]
}

/** An entry of src/assets/exercises-es.json, which lists the same IDs in the same order. */
export type ExerciseTranslation = Pick<CatalogueExercise, 'id' | 'name' | 'aliases' | 'description'>

export interface Exercise extends ExerciseDefinition {
  isCustom: boolean
  isArchived: boolean
  /** A workout or a routine refers to it. */
  isReferenced: boolean
}

export interface ExerciseSearchResult extends Pick<Exercise, 'id' | 'name' | 'primaryMuscles' | 'equipment' | 'setMetricKind'> {
  resultIndex: number
  /** The search found it only after treating every word as a possible typo. */
  isSecondPass: boolean
}

export interface ExerciseFilter {
  searchText: string
  /** Matches an exercise with any of these as a primary muscle. Empty matches all. */
  muscles: readonly Muscle[]
  equipment: Equipment | null
}

type MergeCandidate = Pick<Exercise, 'id' | 'setMetricKind'>

/** False when logged values would change their meaning: seconds are not reps, and assistance is not load. */
export function canMergeExercises(source: MergeCandidate, target: MergeCandidate): boolean {
  const hasLoad = ({ setMetricKind }: MergeCandidate) => setMetricKind === 'weight-reps' || setMetricKind === 'bodyweight'
  return source.id !== target.id && (source.setMetricKind === target.setMetricKind || (hasLoad(source) && hasLoad(target)))
}
