import type { NewShare } from '@contracts/feed'
import type { SqlExecutor } from '@/db/database'
import type { ShareDraft } from '@/domain/feed/payloads'
import type { ShareSubject } from '@/domain/feed/share-subject'
import type { Photo } from '@/domain/photo'
import type { ServiceContext } from '@/services/dependencies'
import { FEED_ENDPOINTS } from '@contracts/feed'
import { compact } from 'es-toolkit/array/compact'
import { pick } from 'es-toolkit/object/pick'
import { ignoreRequestFailure } from '@/api/api-error'
import { insertSharedSubjects } from '@/db/feed/shared-subjects'
import { findExercise } from '@/db/gym/exercises'
import { findWorkoutOverview } from '@/db/gym/history'
import { findRoutine } from '@/db/gym/routines'
import { findWorkout } from '@/db/gym/workouts'
import { validatePayloadLimits } from '@/domain/feed/payload-limits'
import { buildRoutinePayload, buildWorkoutPayload } from '@/domain/feed/payloads'
import { i18n } from '@/lib/i18n'
import { ACCOUNT_MEDIA_DIRECTORY, createSessionApi } from '@/services/auth/session'
import { syncFeed } from './sync-feed'

type PublicationParams = ShareDraft & Required<Omit<NewShare, 'photoRefs'>>

const SHARED_PHOTO_EDGE_PIXELS = 1600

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
      return loadRoutineDraft(executor, subject.id)
    case 'workout':
      return loadWorkoutDraft(executor, subject.id)
    case 'goal':
      return { payload: pick(subject, ['kind', 'name', 'startValue', 'progress', 'target', 'unit']), photos: [] }
    case 'streak':
      return { payload: pick(subject, ['kind', 'name', 'count', 'period', 'isAntiHabit']), photos: [] }
  }
}

async function readReducedPhoto({ fileStore, photoPicker, generateId }: ServiceContext, photo: Photo): Promise<Uint8Array> {
  const path = `${ACCOUNT_MEDIA_DIRECTORY}/uploads/${generateId()}.jpg`
  await fileStore.importFile(await photoPicker.encodePhoto(fileStore.getFileUri(photo.path), SHARED_PHOTO_EDGE_PIXELS), path)
  return fileStore.readFile(path).finally(() => fileStore.deleteFile(path))
}

export async function publishShare(context: ServiceContext, { photos, ...share }: PublicationParams) {
  validatePayloadLimits(share.payload, i18n.t)
  const api = createSessionApi(context)
  const photoRefs: string[] = []
  for (const photo of photos)
    photoRefs.push(await api.uploadMedia('photo', await readReducedPhoto(context, photo)))
  // The subject is stored first in case the response is lost, and under the mutex because a sync would delete it as unshared.
  await context.syncMutexes.feed.runExclusive(async () => {
    await insertSharedSubjects(context.database, [share.subjectId])
    await api.callEndpoint(FEED_ENDPOINTS.createShare, { ...share, photoRefs })
  })
  await syncFeed(context).catch(ignoreRequestFailure)
}

export async function changeAllowSave(context: ServiceContext, params: { shareId: string, allowSave: boolean }) {
  await createSessionApi(context).callEndpoint(FEED_ENDPOINTS.updateShare, params)
  await syncFeed(context).catch(ignoreRequestFailure)
}

export async function withdrawShare(context: ServiceContext, shareId: string) {
  await createSessionApi(context).callEndpoint(FEED_ENDPOINTS.deleteShare, { shareId })
  await syncFeed(context).catch(ignoreRequestFailure)
}
