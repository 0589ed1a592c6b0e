import type { SetShape, SourceExercise } from './imported-set'
import type { Exercise, ExerciseDefinition, SetMetricKind } from '@/domain/gym/exercise'
import { CUSTOM_EXERCISE_DEFAULTS, EQUIPMENT_TYPES } from '@/domain/gym/exercise'
import { toLiteralNameKey } from '@/domain/gym/exercise-names'
import { findAvailableName } from '@/domain/names'
import { tokenizeText } from '@/domain/text'
import { forEachYielding } from '@/lib/yield'
import { computeNameDistance, listCategoryMuscles } from './library-match'

export interface ExerciseTarget extends ExerciseDefinition {
  /** The import creates it. */
  isNew: boolean
}

export interface ExerciseMatch extends SourceExercise {
  /** Where the sets of each shape go. null is a cardio workout. */
  targetByShape: Partial<Record<SetShape, ExerciseTarget | null>>
}

export interface MatchInput {
  sourceExercises: readonly SourceExercise[]
  /** By source exercise ID: the exercise that reliably has its name as a name or alias. */
  libraryMatches: ReadonlyMap<string, Exercise>
  /** By `toMatchKey`: the targets of earlier imports from the same app. */
  previousTargets: ReadonlyMap<string, Exercise>
  /** By source exercise ID. null asks for a custom exercise. */
  chosenExercises: ReadonlyMap<string, Exercise | null>
  customExercises: readonly Exercise[]
  catalogueNameKeys: ReadonlySet<string>
  generateId: () => string
  /** This and `formatKind` give the suffix that distinguishes a custom exercise from another of its name. */
  appName: string
  formatKind: (kind: SetMetricKind) => string
}

const KINDS_BY_SHAPE: Record<SetShape, SetMetricKind[]> = {
  reps: ['weight-reps', 'bodyweight', 'assisted'],
  repsAndTime: ['weight-reps', 'bodyweight', 'assisted', 'duration'],
  assistance: ['assisted'],
  time: ['duration'],
  cardio: ['duration'],
}

export function toMatchKey(sourceExercise: SourceExercise, shape: SetShape): string {
  return `${shape} ${sourceExercise.id}`
}

function fitsShape({ setMetricKind }: ExerciseDefinition, shape: SetShape): boolean {
  return KINDS_BY_SHAPE[shape].includes(setMetricKind)
}

/** Returns the ID of the source exercise that takes each library exercise, by exercise ID. */
async function assignLibraryExercises({ sourceExercises, libraryMatches, previousTargets }: MatchInput) {
  const ownerByExerciseId = new Map<string, { sourceId: string, distance: number }>()

  function addCandidate(exercise: Exercise, sourceId: string, distance: number) {
    if (distance < (ownerByExerciseId.get(exercise.id)?.distance ?? Infinity))
      ownerByExerciseId.set(exercise.id, { sourceId, distance })
  }

  await forEachYielding(sourceExercises, sourceExercise => sourceExercise.shapes.forEach((shape) => {
    const previousTarget = previousTargets.get(toMatchKey(sourceExercise, shape))
    const libraryMatch = libraryMatches.get(sourceExercise.id)
    // An earlier import's assignment takes precedence over every name.
    if (previousTarget)
      addCandidate(previousTarget, sourceExercise.id, -1)
    else if (libraryMatch && fitsShape(libraryMatch, shape))
      addCandidate(libraryMatch, sourceExercise.id, computeNameDistance(sourceExercise, libraryMatch))
  }))
  return new Map([...ownerByExerciseId].map(([exerciseId, { sourceId }]) => [exerciseId, sourceId]))
}

function getCustomKind({ name }: SourceExercise, shape: SetShape, template: Exercise | undefined): SetMetricKind {
  if (template && fitsShape(template, shape))
    return template.setMetricKind
  const [defaultKind] = KINDS_BY_SHAPE[shape]
  return defaultKind === 'weight-reps' && tokenizeText(name).includes('assisted') ? 'assisted' : defaultKind!
}

/** `template` is the library exercise that the sets could not go to. */
function getCustomAttributes({ name, category }: SourceExercise, template: Exercise | undefined) {
  const nameSlug = `-${tokenizeText(name).join('-')}-`
  const namedEquipment = EQUIPMENT_TYPES.find(equipment => nameSlug.includes(`-${equipment}-`)) ?? 'other'
  const { primaryMuscles, secondaryMuscles, equipment } = template
    ?? { primaryMuscles: listCategoryMuscles(category), secondaryMuscles: [], equipment: namedEquipment }
  return { ...CUSTOM_EXERCISE_DEFAULTS, primaryMuscles, secondaryMuscles, equipment }
}

/** Returns a function that finds, or else defines, the custom exercise for a source exercise's sets of one shape. */
function createCustomResolver(input: MatchInput, ownerIdByExerciseId: ReadonlyMap<string, string>) {
  const sourceIds = new Set(input.sourceExercises.map(({ id }) => id))
  const customByNameKey = new Map<string, ExerciseTarget>(
    input.customExercises.map(exercise => [toLiteralNameKey(exercise.name), { ...exercise, isNew: false }]),
  )

  return (sourceExercise: SourceExercise, shape: SetShape, template: Exercise | undefined): ExerciseTarget => {
    const setMetricKind = getCustomKind(sourceExercise, shape, template)

    function isAvailable(name: string) {
      const nameKey = toLiteralNameKey(name)
      const custom = customByNameKey.get(nameKey)
      if (nameKey !== sourceExercise.id && sourceIds.has(nameKey))
        return false
      if (!custom)
        return !input.catalogueNameKeys.has(nameKey)
      const ownerId = ownerIdByExerciseId.get(custom.id) ?? sourceExercise.id
      return custom.setMetricKind === setMetricKind && ownerId === sourceExercise.id
    }

    const otherKind = (customByNameKey.get(sourceExercise.id) ?? template)?.setMetricKind ?? setMetricKind
    const suffix = otherKind === setMetricKind ? input.appName : input.formatKind(setMetricKind)
    const name = findAvailableName(sourceExercise.name, isAvailable, suffix)
    const nameKey = toLiteralNameKey(name)
    const target = customByNameKey.get(nameKey)
      ?? { ...getCustomAttributes(sourceExercise, template), id: input.generateId(), name, setMetricKind, isNew: true }
    customByNameKey.set(nameKey, target)
    return target
  }
}

/**
 * Decides where each source exercise's sets go: to the user's choice, to the target of an earlier import, or to the
 * library match if no other name is closer to it. Sets that this exercise cannot hold go to a custom exercise.
 */
export async function matchExercises(input: MatchInput): Promise<ExerciseMatch[]> {
  const ownerIdByExerciseId = await assignLibraryExercises(input)
  const resolveCustom = createCustomResolver(input, ownerIdByExerciseId)

  function findAssignedExercise(sourceExercise: SourceExercise, shape: SetShape) {
    if (input.chosenExercises.has(sourceExercise.id))
      return input.chosenExercises.get(sourceExercise.id)
    const libraryMatch = input.libraryMatches.get(sourceExercise.id)
    const isOwner = libraryMatch && ownerIdByExerciseId.get(libraryMatch.id) === sourceExercise.id
    return input.previousTargets.get(toMatchKey(sourceExercise, shape)) ?? (isOwner ? libraryMatch : undefined)
  }

  function resolveTarget(sourceExercise: SourceExercise, shape: SetShape): ExerciseTarget | null {
    const assigned = findAssignedExercise(sourceExercise, shape)
    if (assigned && fitsShape(assigned, shape))
      return { ...assigned, isNew: false }
    const template = assigned ?? input.libraryMatches.get(sourceExercise.id)
    const isCardio = shape === 'cardio' && !template && !input.chosenExercises.has(sourceExercise.id)
    return isCardio ? null : resolveCustom(sourceExercise, shape, template)
  }

  const matches: ExerciseMatch[] = []
  await forEachYielding(input.sourceExercises, sourceExercise => matches.push({
    ...sourceExercise,
    targetByShape: Object.fromEntries(sourceExercise.shapes.map(shape => [shape, resolveTarget(sourceExercise, shape)])),
  }))
  return matches
}
