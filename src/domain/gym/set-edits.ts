import type { ExerciseProgress, SetEntry, SetValues, WorkoutSession } from './workout'
import { MS_PER_SECOND } from '@/domain/date'
import { isRoundComplete } from './workout'

/** The part of a workout that a tick reads and changes. */
type TickableWorkout = Pick<WorkoutSession, 'endedAt' | 'restEndsAt' | 'restSetId'> & { exercises: ExerciseProgress[] }

export type SetChanges = Partial<Omit<SetEntry, 'id' | 'doneAt'>>

export interface SetCompletion {
  setId: string
  /** Defaults to now. A command from the watch can arrive later than it was given. */
  doneAt?: number
  values?: Partial<SetValues>
}

function mapSetLists<Target extends TickableWorkout>(workout: Target, mapSets: (sets: SetEntry[]) => SetEntry[]): Target {
  return { ...workout, exercises: workout.exercises.map(exercise => ({ ...exercise, sets: mapSets(exercise.sets) })) }
}

export function applySetChanges<Target extends TickableWorkout>(workout: Target, setId: string, changes: Partial<SetEntry>) {
  return mapSetLists(workout, sets => sets.map(set => set.id === setId ? { ...set, ...changes } : set))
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
  const restSec = isRoundComplete(exercises, exercise, set) ? exercise.restSec : 0
  return { ...filledWorkout, restEndsAt: doneAt + restSec * MS_PER_SECOND, restSetId: setId }
}
