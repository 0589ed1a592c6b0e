import type { TestUser } from '@dev/test-users'
import type { TestContext } from '@test/support/test-context'
import type { ShareSubject } from '@/domain/feed/share-subject'
import { FEED_ENDPOINTS } from '@contracts/feed'
import { seedFinishedWorkout, seedRoutine } from '@test/support/gym'
import { createSignedInContext, fetchShares, PHOTO_BYTES, ROUTINE_PAYLOAD, seedShare } from '@test/support/social'
import { setUpTestServer } from '@test/support/test-server'
import { range } from 'es-toolkit'
import { findExercise, upsertCustomExercises } from '@/db/gym/exercises'
import { listRoutines } from '@/db/gym/routines'
import { updateWorkoutSession } from '@/db/gym/workouts'
import { CUSTOM_EXERCISE_DEFAULTS } from '@/domain/gym/exercise'
import { saveSharedRoutine } from '@/services/feed/save-shared-routine'
import { loadShareDraft, publishShare } from '@/services/feed/shares'
import { loadSharePage, loadSharePhotos, syncFeed } from '@/services/feed/sync-feed'

const server = setUpTestServer()

let ana: TestUser
let ben: TestUser
let benContext: TestContext
beforeEach(async () => {
  ({ ana, ben } = await server.createFriends())
  benContext = await createSignedInContext(server.getSettings(), ben)
})

/** Resolves with the share's ID. */
async function shareSubject(context: TestContext, subject: ShareSubject, recipient: TestUser) {
  const shareId = context.generateId()
  const draft = await loadShareDraft(context.database, subject)
  await publishShare(context, { ...draft!, shareId, subjectId: subject.id, recipientIds: [recipient.userId], allowSave: true })
  return shareId
}

describe('a share draft', () => {
  it('holds only the results of a workout', async () => {
    const sets = [{ weightKg: 80, reps: 5 }, { weightKg: 85, reps: 3 }]
    const workoutId = await seedFinishedWorkout(benContext, { name: 'Push', sets })
    await updateWorkoutSession(benContext.database, workoutId, { note: 'Shoulder hurts' })

    expect((await loadShareDraft(benContext.database, { kind: 'workout', id: workoutId }))?.payload).toEqual({
      kind: 'workout',
      name: 'Push',
      durationSec: 3600,
      volumeKg: 655,
      recordCount: 4,
      exercises: [{
        name: 'Bench Press (Barbell)',
        setMetricKind: 'weight-reps',
        setCount: 2,
        bestSet: { weightKg: 85, reps: 3, durationSec: null },
      }],
    })
  })

  it('holds only the name and count of a streak', async () => {
    const subject = { kind: 'streak', id: 'group', name: 'Social', count: 4, period: 'daily', selectionToken: 'apps' } as const

    expect((await loadShareDraft(benContext.database, subject))?.payload)
      .toEqual({ kind: 'streak', name: 'Social', count: 4, period: 'daily' })
  })
})

describe('sharing past the limits of the contract', () => {
  const longName = `${'a'.repeat(98)}💪 and more`
  const expectedName = `${'a'.repeat(98)}…`
  beforeEach(() => upsertCustomExercises(benContext.database, [{ ...CUSTOM_EXERCISE_DEFAULTS, id: 'custom', name: longName }]))

  it('truncates the names in a workout', async () => {
    const workoutId = await seedFinishedWorkout(benContext, { name: longName, exerciseId: 'custom', sets: [{ reps: 5 }] })

    await shareSubject(benContext, { kind: 'workout', id: workoutId }, ana)

    expect(await fetchShares(ana)).toMatchObject([{ payload: { name: expectedName, exercises: [{ name: expectedName }] } }])
  })

  it('truncates the names in a routine', async () => {
    const routineId = await seedRoutine(benContext, [{ exerciseId: 'custom' }])

    await shareSubject(benContext, { kind: 'routine', id: routineId }, ana)

    expect(await fetchShares(ana)).toMatchObject([{ payload: { items: [{ name: expectedName }] } }])
  })

  it.each([
    ['201 exercises', range(201).map(() => ({})), 'This has 201 exercises, and a post can hold up to 200.'],
    ['101 sets', [{ setCount: 101 }], expect.stringMatching(/^The sets, reps or rest of Bench Press/)],
  ])('names the cause for a routine with %s', async (_description, items, userMessage) => {
    const routineId = await seedRoutine(benContext, items)

    await expect(shareSubject(benContext, { kind: 'routine', id: routineId }, ana)).rejects.toMatchObject({ userMessage })
  })
})

describe('saving a routine with a custom exercise', () => {
  let shareId: string
  beforeEach(async () => {
    const anaContext = await createSignedInContext(server.getSettings(), ana)
    await upsertCustomExercises(anaContext.database, [
      { ...CUSTOM_EXERCISE_DEFAULTS, id: 'custom', name: 'Sofa Lift', primaryMuscles: ['glutes'], description: 'Private' },
    ])
    const routineId = await seedRoutine(anaContext, [{ exerciseId: 'custom' }, {}])
    shareId = await shareSubject(anaContext, { kind: 'routine', id: routineId }, ben)
    await saveSharedRoutine(benContext, shareId)
  })

  it('copies the exercise without its description', async () => {
    const [routine] = await listRoutines(benContext.database)

    expect(await findExercise(benContext.database, routine!.items[0]!.exerciseId))
      .toMatchObject({ name: 'Sofa Lift', primaryMuscles: ['glutes'], description: '', isCustom: true })
  })

  it('stores one copy when repeated', async () => {
    await saveSharedRoutine(benContext, shareId)

    expect(await listRoutines(benContext.database)).toHaveLength(1)
  })

  it('numbers a copy whose name another routine has', async () => {
    const [share] = await fetchShares(ben)

    await saveSharedRoutine(benContext, await seedShare(ana, ben, { payload: share!.payload }))

    expect(await listRoutines(benContext.database)).toMatchObject([{ name: 'Push day' }, { name: 'Push day (2)' }])
  })

  it('reuses the copied exercise for another share', async () => {
    const [share] = await fetchShares(ben)

    await saveSharedRoutine(benContext, await seedShare(ana, ben, { payload: share!.payload }))

    const [firstCopy, secondCopy] = await listRoutines(benContext.database)
    expect(secondCopy?.items).toEqual(firstCopy?.items)
  })
})

describe('saving a routine’s programme', () => {
  it('keeps its range, warm-ups and increment', async () => {
    const anaContext = await createSignedInContext(server.getSettings(), ana)
    const targets = { reps: 6, maxReps: 8, warmUpCount: 2, warmUpRestSec: 30, incrementKg: 1.25 }
    const routineId = await seedRoutine(anaContext, [targets])

    await saveSharedRoutine(benContext, await shareSubject(anaContext, { kind: 'routine', id: routineId }, ben))

    expect(await listRoutines(benContext.database)).toMatchObject([{ items: [targets] }])
  })

  it('uses the defaults for a payload of release 1.0', async () => {
    await saveSharedRoutine(benContext, await seedShare(ana, ben, { payload: ROUTINE_PAYLOAD }))

    const [routine] = await listRoutines(benContext.database)
    expect(routine?.items[0]).toMatchObject({ maxReps: null, warmUpCount: null, warmUpRestSec: 45, incrementKg: null })
  })
})

describe('publishing', () => {
  it('reduces photos to 1,600 pixels', async () => {
    const encodePhoto = jest.spyOn(benContext.photoPicker, 'encodePhoto')
    const photo = { id: 'photo', path: 'photos/photo.jpg' }
    await benContext.fileStore.writeFile(photo.path, PHOTO_BYTES)
    const share = { shareId: benContext.generateId(), subjectId: 'routine', recipientIds: [ana.userId], allowSave: true }

    await publishShare(benContext, { ...share, payload: ROUTINE_PAYLOAD, photos: [photo] })

    expect(encodePhoto).toHaveBeenCalledWith(benContext.fileStore.getFileUri(photo.path), 1600)
  })

  it('succeeds when only the refresh afterwards fails', async () => {
    const id = await seedRoutine(benContext, [{}])
    jest.spyOn(benContext.connectivity, 'isConnected').mockReturnValue(false).mockReturnValueOnce(true)

    await shareSubject(benContext, { kind: 'routine', id }, ana)

    expect(await fetchShares(ana)).toHaveLength(1)
  })
})

describe('the feed cache', () => {
  it('keeps a second page for reading offline', async () => {
    await Promise.all(range(32).map(() => seedShare(ana, ben)))
    await syncFeed(benContext)
    const lastShare = (await loadSharePage(benContext, 'received', null)).at(-1)!
    await loadSharePage(benContext, 'received', lastShare)

    benContext.connectivity.setConnected(false)

    expect(await loadSharePage(benContext, 'received', lastShare)).toHaveLength(2)
  })

  it('deletes the photos of a withdrawn share', async () => {
    const photoRefs = [await ana.api.uploadMedia('photo', PHOTO_BYTES)]
    const shareId = await seedShare(ana, ben, { photoRefs })
    const [photo] = await loadSharePhotos(benContext, photoRefs)
    await ana.api.callEndpoint(FEED_ENDPOINTS.deleteShare, { shareId })

    await syncFeed(benContext)

    expect(await benContext.fileStore.hasFile(photo!.path)).toBe(false)
  })
})
