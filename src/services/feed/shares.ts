import type { NewShare } from '@contracts/feed'
import type { SqlExecutor } from '@/db/database'
import type { ShareDraft } from '@/domain/feed/payloads'
import type { ShareSubject } from '@/domain/feed/share-subject'
import type { ServiceContext } from '@/services/dependencies'
import { FEED_ENDPOINTS } from '@contracts/feed'
import { compact } from 'es-toolkit/array/compact'
import { pick } from 'es-toolkit/object/pick'
import { findExercise } from '@/db/gym/exercises'
import { findWorkoutOverview } from '@/db/gym/history'
import { findRoutine } from '@/db/gym/routines'
import { findWorkout } from '@/db/gym/workouts'
import { validatePayloadLimits } from '@/domain/feed/payload-limits'
import { buildRoutinePayload, buildWorkoutPayload } from '@/domain/feed/payloads'
import { i18n } from '@/lib/i18n'
import { createSessionApi } from '@/services/auth/session'
import { syncFeed } from './sync-feed'

async function loadRoutineDraft(executor: SqlExecutor, routineId: string): Promise<ShareDraft | null> {
  const routine = await findRoutine(executor, routineId)
  if (!routine)
    return null
  const exercises = await Promise.all(routine.items.map(item => findExercise(executor, item.exerciseId)))
  return { payload: buildRoutinePayload(routine, compact(exercises)), photos: [] }
}

async function loadWorkoutDraft(executor: SqlExecutor, workoutId: string): Promise<ShareDraft | null> {
  const workout = await findWorkout(executor, workoutId)
  const overview = await findWorkoutOverview(executor, workoutId)
  return workout && overview && { payload: buildWorkoutPayload(workout, overview), photos: workout.photos }
}

/** Resolves with null when the subject was deleted. */
export async function loadShareDraft(executor: SqlExecutor, subject: ShareSubject): Promise<ShareDraft | null> {
  switch (subject.kind) {
    case 'routine':
      return loadRoutineDraft(executor, subject.routineId)
    case 'workout':
      return loadWorkoutDraft(executor, subject.workoutId)
    case 'goal':
      return { payload: { name: subject.title, ...pick(subject, ['kind', 'progress', 'target', 'unit']) }, photos: [] }
    case 'streak':
      return { payload: pick(subject, ['kind', 'name', 'count', 'period']), photos: [] }
  }
}

/** The stored photos were re-encoded without metadata when they were added. */
export async function publishShare(context: ServiceContext, { photos, ...share }: ShareDraft & Omit<NewShare, 'photoRefs'>) {
  validatePayloadLimits(share.payload, i18n.t)
  const api = createSessionApi(context)
  const photoRefs: string[] = []
  for (const photo of photos)
    photoRefs.push(await api.uploadMedia('photo', await context.fileStore.readFile(photo.path)))
  await api.callEndpoint(FEED_ENDPOINTS.createShare, { ...share, photoRefs })
  await syncFeed(context)
}

export async function changeAllowSave(context: ServiceContext, params: { shareId: string, allowSave: boolean }) {
  await createSessionApi(context).callEndpoint(FEED_ENDPOINTS.updateShare, params)
  await syncFeed(context)
}

export async function withdrawShare(context: ServiceContext, shareId: string) {
  await createSessionApi(context).callEndpoint(FEED_ENDPOINTS.deleteShare, { shareId })
  await syncFeed(context)
}
