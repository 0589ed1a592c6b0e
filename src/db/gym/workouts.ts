import type { SqlExecutor } from '@/db/database'
import type { SetEntry, Workout, WorkoutSession } from '@/domain/gym/workout'
import type { Photo } from '@/domain/photo'
import { deleteRow, insertRows, updateRow } from '@/db/rows'
import { normalizeText } from '@/domain/text'
import { groupByParentId, SET_VALUE_COLUMNS, toSetEntry } from './set-entries'
import { listWorkoutExercises } from './workout-exercises'

const SELECT_SESSIONS = `
  SELECT id, routine_id AS routineId, name, note, state, started_at AS startedAt, ended_at AS endedAt,
    rest_ends_at AS restEndsAt, rest_set_id AS restSetId
  FROM workout_sessions`

export function findWorkoutSession(executor: SqlExecutor, workoutId: string) {
  return executor.findRow<WorkoutSession>(`${SELECT_SESSIONS} WHERE id = ?`, [workoutId])
}

export function findActiveSession(executor: SqlExecutor) {
  return executor.findRow<WorkoutSession>(`${SELECT_SESSIONS} WHERE state = 'active'`)
}

export function listWorkoutPhotos(executor: SqlExecutor, workoutId: string) {
  return executor.listRows<Photo>('SELECT id, path FROM workout_photos WHERE session_id = ? ORDER BY rowid', [workoutId])
}

export async function getWorkout(executor: SqlExecutor, session: WorkoutSession): Promise<Workout> {
  return {
    ...session,
    exercises: await listWorkoutExercises(executor, session),
    photos: await listWorkoutPhotos(executor, session.id),
  }
}

export async function findWorkout(executor: SqlExecutor, workoutId: string): Promise<Workout | null> {
  const session = await findWorkoutSession(executor, workoutId)
  return session && getWorkout(executor, session)
}

export async function findActiveWorkout(executor: SqlExecutor): Promise<Workout | null> {
  const session = await findActiveSession(executor)
  return session && getWorkout(executor, session)
}

/** Returns `workout` with its current sets and rest, which one statement reads. */
export async function getWorkoutWithCurrentSets(executor: SqlExecutor, workout: Workout): Promise<Workout> {
  const rows = await executor.listRows<SetEntry & Pick<Workout, 'restEndsAt' | 'restSetId'> & { parentId: string }>(
    `SELECT workout_exercise_id AS parentId, set_entries.id, ${SET_VALUE_COLUMNS}, rpe, done_at AS doneAt,
       rest_ends_at AS restEndsAt, rest_set_id AS restSetId
     FROM workout_sessions AS session
     JOIN workout_exercises AS exercise ON session_id = session.id JOIN set_entries ON workout_exercise_id = exercise.id
     WHERE session.id = ? ORDER BY set_entries.sort_index`,
    [workout.id],
  )
  const setsById = groupByParentId(rows, toSetEntry)
  return {
    ...workout,
    restEndsAt: rows[0]?.restEndsAt ?? null,
    restSetId: rows[0]?.restSetId ?? null,
    exercises: workout.exercises.map(exercise => ({ ...exercise, sets: setsById.get(exercise.id) ?? [] })),
  }
}

function addSearchText<Session extends Partial<WorkoutSession>>(session: Session) {
  const { name, note } = session
  return { ...session, nameSearchText: name && normalizeText(name), noteSearchText: note && normalizeText(note) }
}

export function insertWorkoutSessions(
  executor: SqlExecutor,
  sessions: readonly Omit<WorkoutSession, 'restEndsAt' | 'restSetId'>[],
) {
  return insertRows(executor, 'workout_sessions', sessions.map(addSearchText))
}

export function updateWorkoutSession(executor: SqlExecutor, workoutId: string, changes: Partial<WorkoutSession>) {
  return updateRow(executor, 'workout_sessions', workoutId, addSearchText(changes))
}

/** Ends the rest when the set that started it was unticked or deleted. */
export async function deleteOrphanedRest(executor: SqlExecutor, workoutId: string) {
  await executor.runStatement(
    `UPDATE workout_sessions SET rest_ends_at = NULL, rest_set_id = NULL
     WHERE id = ? AND rest_set_id IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM set_entries WHERE id = rest_set_id AND done_at IS NOT NULL)`,
    [workoutId],
  )
}

export function deleteWorkoutSession(executor: SqlExecutor, workoutId: string) {
  return deleteRow(executor, 'workout_sessions', workoutId)
}

export function insertWorkoutPhoto(executor: SqlExecutor, workoutId: string, photo: Photo) {
  return insertRows(executor, 'workout_photos', [{ ...photo, sessionId: workoutId }])
}

export function deleteWorkoutPhotoRow(executor: SqlExecutor, photoId: string) {
  return deleteRow(executor, 'workout_photos', photoId)
}
