import type { ExerciseProgress, SetEntry, SetValues, WorkoutExercise, WorkoutSession } from './workout'
import type { WeightUnit } from '@/domain/units'
import { MS_PER_SECOND } from '@/domain/date'
import { computeWarmUpWeightsKg } from './set-plan'
import { findMatchingSet, isRoundComplete, isSameWeight, isSetDone, isWorkingSet } from './workout'

/** The part of a workout that a tick reads and changes. */
type TickableWorkout = Pick<WorkoutSession, 'endedAt' | 'restEndsAt' | 'restSetId'> & { exercises: ExerciseProgress[] }

export type SetChanges = Partial<Omit<SetEntry, 'id' | 'doneAt'>>

type SetWeight = Pick<SetEntry, 'id' | 'weightKg'>

export interface SetEdit {
  setId: string
  changes: SetChanges
  /** The other sets whose weight changes with `changes.weightKg`, from `listFollowers`. */
  followers?: readonly SetWeight[]
}

export interface SetCompletion {
  setId: string
  /** Defaults to now. A command from the watch can arrive later than it was given. */
  doneAt?: number
  values?: Partial<SetValues>
}

/** A set that joins a finished workout, whose end is `endedAt`, is done as soon as it has reps or seconds. */
export function createSetEntry(id: string, values: SetValues, endedAt: number | null): SetEntry {
  return { ...values, id, rpe: null, doneAt: values.reps || values.durationSec ? endedAt : null }
}

function mapSetLists<Target extends TickableWorkout>(workout: Target, mapSets: (sets: SetEntry[]) => SetEntry[]): Target {
  return { ...workout, exercises: workout.exercises.map(exercise => ({ ...exercise, sets: mapSets(exercise.sets) })) }
}

function applySetChanges<Target extends TickableWorkout>(workout: Target, setId: string, changes: Partial<SetEntry>) {
  return mapSetLists(workout, sets => sets.map(set => set.id === setId ? { ...set, ...changes } : set))
}

function hasPlannedWarmUps({ warmUpRestSec }: WorkoutExercise): boolean {
  return warmUpRestSec !== null
}

/** The later undone sets that have the weight of `set`. Warm-up and working sets are compared separately. */
function listSetsOfSameWeight(sets: readonly SetEntry[], set: SetEntry): SetEntry[] {
  return sets.slice(sets.indexOf(set) + 1)
    .filter(laterSet => !isSetDone(laterSet) && isWorkingSet(laterSet) === isWorkingSet(set))
    .filter(laterSet => isSameWeight(laterSet.weightKg, set.weightKg))
}

/** When `set` is the first working set: the planned warm-up sets that are undone and still have their calculated weight. */
function listWarmUpFollowers(exercise: WorkoutExercise, set: SetEntry, weightKg: number | null, weightUnit: WeightUnit) {
  if (!hasPlannedWarmUps(exercise) || set !== exercise.sets.find(isWorkingSet))
    return []
  const warmUpSets = exercise.sets.filter(candidate => !isWorkingSet(candidate))
  const oldWeightsKg = computeWarmUpWeightsKg(exercise, warmUpSets.length, set.weightKg ?? 0, weightUnit)
  const newWeightsKg = computeWarmUpWeightsKg(exercise, warmUpSets.length, weightKg ?? 0, weightUnit)
  return warmUpSets.flatMap((warmUpSet, setIndex): SetWeight[] => {
    const isFollower = !isSetDone(warmUpSet) && isSameWeight(warmUpSet.weightKg, oldWeightsKg[setIndex] ?? null)
    return isFollower ? [{ id: warmUpSet.id, weightKg: newWeightsKg[setIndex] ?? null }] : []
  })
}

/** The other sets of `exercise` that change when `set` takes `weightKg`, with their new weights. */
export function listFollowers(exercise: WorkoutExercise, set: SetEntry, weightKg: number | null, weightUnit: WeightUnit) {
  // Each planned warm-up set has its own weight.
  if (!isWorkingSet(set) && hasPlannedWarmUps(exercise))
    return []
  const laterFollowers = listSetsOfSameWeight(exercise.sets, set).map(({ id }): SetWeight => ({ id, weightKg }))
  return [...listWarmUpFollowers(exercise, set, weightKg, weightUnit), ...laterFollowers]
}

/** In a finished workout, entering reps or seconds also ticks the set. */
export function resolveSetChanges({ endedAt }: Pick<WorkoutSession, 'endedAt'>, changes: SetChanges): Partial<SetEntry> {
  return endedAt !== null && (changes.reps || changes.durationSec) ? { doneAt: endedAt, ...changes } : changes
}

export function applySetEdit<Target extends TickableWorkout>(workout: Target, edit: SetEdit): Target {
  const { setId, changes, followers = [] } = edit
  return followers.reduce(
    (editedWorkout, follower) => applySetChanges(editedWorkout, follower.id, follower),
    applySetChanges(workout, setId, resolveSetChanges(workout, changes)),
  )
}

/** The undone working sets with the values of the previous session, and the warm-up sets that follow them. */
export function listRevertedSets(exercise: WorkoutExercise, weightUnit: WeightUnit): SetEntry[] {
  const { sets, previousSets } = exercise
  return sets.filter(set => isWorkingSet(set) && !isSetDone(set)).flatMap((set) => {
    const previousSet = findMatchingSet(sets, set, previousSets) ?? previousSets.findLast(isWorkingSet)
    const revertedSet = { ...set, ...previousSet, setType: set.setType }
    const warmUpSets = listWarmUpFollowers(exercise, set, revertedSet.weightKg, weightUnit)
      .map(follower => ({ ...sets.find(({ id }) => id === follower.id)!, ...follower }))
    return [...warmUpSets, revertedSet]
  })
}

/** Unticks a set, and ends the rest that its tick started. */
export function applySetReopening<Target extends TickableWorkout>(workout: Target, setId: string): Target {
  const reopenedWorkout = applySetChanges(workout, setId, { doneAt: null })
  return workout.restSetId === setId ? { ...reopenedWorkout, restEndsAt: null, restSetId: null } : reopenedWorkout
}

/** Returns `set` itself when `source` fills none of its fields. */
function fillEmptyValues(set: SetEntry, source: SetEntry): SetEntry {
  const weightKg = set.weightKg ?? source.weightKg
  const reps = set.reps ?? source.reps
  const durationSec = set.durationSec ?? source.durationSec
  const isUnchanged = weightKg === set.weightKg && reps === set.reps && durationSec === set.durationSec
  return isUnchanged ? set : { ...set, weightKg, reps, durationSec }
}

/** Copies the values of a working set into the empty fields of the later undone sets. */
function fillLaterSets(sets: SetEntry[], sourceId: string): SetEntry[] {
  const sourceIndex = sets.findIndex(set => set.id === sourceId)
  const source = sets[sourceIndex]
  if (!source || source.setType === 'warm-up')
    return sets
  return sets.map((set, setIndex) => setIndex > sourceIndex && set.doneAt === null ? fillEmptyValues(set, source) : set)
}

function getRestSec({ restSec, warmUpRestSec }: ExerciseProgress, set: SetEntry): number {
  return isWorkingSet(set) ? restSec : Math.min(restSec, warmUpRestSec ?? restSec)
}

/**
 * Ticks a set and gives it `values`. In an active workout, the rest starts at `doneAt` unless the superset's round
 * continues, or another set has been ticked since `doneAt`. Unchanged sets keep their identity.
 */
export function applySetCompletion<Target extends TickableWorkout>(workout: Target, completion: SetCompletion, now: number) {
  const { setId, values, doneAt = now } = completion
  const tickedWorkout = applySetChanges(workout, setId, { ...values, doneAt: workout.endedAt ?? doneAt })
  const filledWorkout = mapSetLists(tickedWorkout, sets => fillLaterSets(sets, setId))
  const { exercises } = filledWorkout
  const exercise = exercises.find(({ sets }) => sets.some(set => set.id === setId))
  const set = exercise?.sets.find(({ id }) => id === setId)
  if (!exercise || !set)
    throw new Error(`The workout has no set with setId ${setId}`)

  const hasLaterTick = doneAt < now && exercises.some(({ sets }) => sets.some(other => (other.doneAt ?? 0) > doneAt))
  if (workout.endedAt !== null || hasLaterTick)
    return filledWorkout
  const restSec = isRoundComplete(exercises, exercise, set) ? getRestSec(exercise, set) : 0
  return { ...filledWorkout, restEndsAt: doneAt + restSec * MS_PER_SECOND, restSetId: setId }
}
