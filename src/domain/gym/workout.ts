import type { Equipment, SetMetricKind } from './exercise'
import type { RecordKind } from './records'
import type { Photo } from '@/domain/photo'
import { MS_PER_HOUR, MS_PER_SECOND } from '@/domain/date'

export const SET_TYPES = ['normal', 'warm-up', 'drop', 'failure'] as const
export type SetType = typeof SET_TYPES[number]

export const DEFAULT_REST_SEC = 90
export const DEFAULT_SET_COUNT = 3
export const REST_STEP_SEC = 15
export const MAX_EXERCISE_COUNT = 60
export const MAX_WORKOUT_PHOTO_COUNT = 10
/** A weight is shown to two decimals, so retyping it in the other unit changes it by up to this much. */
export const WEIGHT_TOLERANCE_KG = 0.005
export const STALE_WORKOUT_AGE_MS = 12 * MS_PER_HOUR

/** In the user's weight unit. */
export const WEIGHT_RULE = { min: 0, max: 5000 }
export const REPS_RULE = { min: 1, max: 9999, isInteger: true }
export const SET_DURATION_RULE = { min: 1, max: 86_400, isInteger: true }
export const SET_COUNT_RULE = { min: 1, max: 100, isInteger: true }
/** An imported workout that was left running can last for days. */
export const WORKOUT_DURATION_MIN_RULE = { min: 0, max: 999_999, isInteger: true }
export const REST_RULE = { min: 0, max: 3600, isInteger: true }

export interface SetValues {
  setType: SetType
  weightKg: number | null
  reps: number | null
  durationSec: number | null
}

export interface SetEntry extends SetValues {
  id: string
  rpe: number | null
  /** null until the set is ticked. */
  doneAt: number | null
}

/** What a routine planned for an exercise of a workout. */
export interface ExerciseTargets {
  routineItemId: string | null
  /** Reps or seconds. */
  targetReps: number | null
  targetMaxReps: number | null
  /** null when a warm-up set has the rest of a working set. */
  warmUpRestSec: number | null
  /** The weight that double progression added to the prefilled sets, or the assistance that it removed. */
  progressionKg: number | null
}

export const NO_TARGETS: ExerciseTargets = {
  routineItemId: null,
  targetReps: null,
  targetMaxReps: null,
  warmUpRestSec: null,
  progressionKg: null,
}

export interface WorkoutExercise extends ExerciseTargets {
  id: string
  exerciseId: string
  name: string
  equipment: Equipment
  setMetricKind: SetMetricKind
  restSec: number
  note: string
  supersetId: string | null
  sets: SetEntry[]
  /** The latest earlier sets of this routine item, or else of this exercise. */
  previousSets: SetValues[]
  /** The exercise's note in its latest earlier workout. */
  previousNote: string | null
  /** The records that a set can exceed. Empty in a finished workout. */
  recordValues: Partial<Record<RecordKind, number>>
}

/** The part of an exercise that decides the rest after a tick. */
export type ExerciseProgress = Pick<WorkoutExercise, 'id' | 'restSec' | 'warmUpRestSec' | 'supersetId' | 'sets'>

export interface WorkoutSession {
  id: string
  routineId: string | null
  name: string
  note: string
  /** A discarded workout is deleted. */
  state: 'active' | 'finished'
  startedAt: number
  endedAt: number | null
  restEndsAt: number | null
  /** The set whose tick started the rest. */
  restSetId: string | null
}

export interface Workout extends WorkoutSession {
  exercises: WorkoutExercise[]
  photos: Photo[]
}

/** A finished workout as lists show it. */
export interface WorkoutOverview {
  id: string
  name: string
  startedAt: number
  endedAt: number
  volumeKg: number
  recordCount: number
  exercises: { name: string, setCount: number }[]
}

export function listSets(workout: { exercises: ExerciseProgress[] }): SetEntry[] {
  return workout.exercises.flatMap(exercise => exercise.sets)
}

export function isSetDone(set: SetEntry): boolean {
  return set.doneAt !== null
}

export function listDoneExercises(workout: Workout): WorkoutExercise[] {
  return workout.exercises.filter(exercise => exercise.sets.some(isSetDone))
}

export function isWorkingSet(set: SetValues): boolean {
  return set.setType !== 'warm-up'
}

/** null counts as 0. */
export function isSameWeight(firstKg: number | null, secondKg: number | null): boolean {
  return Math.abs((firstKg ?? 0) - (secondKg ?? 0)) <= WEIGHT_TOLERANCE_KG
}

export function getRepsOrSeconds(set: SetValues, setMetricKind: SetMetricKind): number | null {
  return setMetricKind === 'duration' ? set.durationSec : set.reps
}

export function isWorkoutStale(session: WorkoutSession, now: number): boolean {
  return now - session.startedAt > STALE_WORKOUT_AGE_MS
}

export function computeElapsedSec(session: Pick<WorkoutSession, 'startedAt' | 'endedAt'>, now: number): number {
  return ((session.endedAt ?? now) - session.startedAt) / MS_PER_SECOND
}

/** Rounds up, so that the countdown reaches 0 when the rest ends. */
export function computeRemainingRestSec({ restEndsAt }: WorkoutSession, now: number): number {
  return restEndsAt === null ? 0 : Math.max(0, Math.ceil((restEndsAt - now) / MS_PER_SECOND))
}

function listSetsOfSamePhase<Entry extends SetValues>(sets: readonly Entry[], set: SetValues): Entry[] {
  return sets.filter(candidate => (candidate.setType === 'warm-up') === (set.setType === 'warm-up'))
}

/** The index of `set` among the warm-up sets or among the working sets of `sets`. */
export function getRoundIndex(sets: readonly SetValues[], set: SetValues): number {
  return listSetsOfSamePhase(sets, set).indexOf(set)
}

/** Returns the set of `otherSets` in the round that `set` has in `sets`. */
export function findMatchingSet<Entry extends SetValues>(
  sets: readonly SetValues[],
  set: SetValues,
  otherSets: readonly Entry[],
): Entry | undefined {
  return listSetsOfSamePhase(otherSets, set)[getRoundIndex(sets, set)]
}

/** False while another exercise of the same superset has an undone set in the round of `set`. */
export function isRoundComplete(exercises: readonly ExerciseProgress[], exercise: ExerciseProgress, set: SetEntry): boolean {
  return exercises
    .filter(other => other !== exercise && other.supersetId !== null && other.supersetId === exercise.supersetId)
    .every(other => findMatchingSet(exercise.sets, set, other.sets)?.doneAt !== null)
}
