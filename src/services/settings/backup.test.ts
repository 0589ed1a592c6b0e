import type { TestContext } from '@test/support/test-context'
import type { PickedDocument } from '@/platform/documents'
import { createPopulatedContext, exportDocument, readFirstPage, readSnapshot, restoreDocument, unzipDocument, zipEntries } from '@test/support/backup'
import { seedFinishedWorkout } from '@test/support/gym'
import { openReleaseFixture, readReleaseArchive } from '@test/support/release-fixture'
import { createTestContext } from '@test/support/test-context'
import { mapKeys, noop, range } from 'es-toolkit'
import { strToU8 } from 'fflate'
import { findActiveCardioSession } from '@/db/cardio/cardio-sessions'
import { upsertNote } from '@/db/notes/notes'
import { findLatestStudySession } from '@/db/study/study-sessions'
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/date'
import { MAX_NOTE_TEXT_LENGTH } from '@/domain/notes/note'
import { DEFAULT_STUDY_PLAN } from '@/domain/study/study-session'
import { startCardio } from '@/services/cardio/active-cardio'
import { startStudySession } from '@/services/study/study-sessions'
import { deleteAllData } from './delete-all-data'
import { exportBackup } from './export-backup'
import { finalizeRestore } from './restore-backup'

describe('export, delete all data and restore', () => {
  let context: TestContext
  let document: PickedDocument
  beforeEach(async () => {
    context = await createPopulatedContext()
    document = await exportDocument(context)
  })

  it.each([
    ['tables and files', readSnapshot],
    ['triggers', ({ database }: TestContext) => database.listRows(`SELECT sql FROM sqlite_schema WHERE type = 'trigger'`)],
    ['reminders', ({ notifications }: TestContext) => notifications.listPendingNotifications()],
  ])('gives equal %s', async (_subject, readState) => {
    const expectedState = await readState(context)

    await deleteAllData(context)
    await restoreDocument(context, document)

    expect(await readState(context)).toEqual(expectedState)
  })

  it('restores the settings', async () => {
    await deleteAllData(context)
    await restoreDocument(context, document)

    expect(context.settingsStore.getState()).toMatchObject({ weightUnit: 'lb', greeting: 'Hi, Ana' })
  })

  it('restores an archive that Finder zipped again as a directory', async () => {
    const expectedSnapshot = await readSnapshot(context)
    const entries = {
      'My backup/': new Uint8Array(),
      'My backup/tables/.DS_Store': strToU8('Bud1'),
      '__MACOSX/My backup/._manifest.json': strToU8('attributes'),
      ...mapKeys(unzipDocument(document), (_bytes, path) => `My backup/${path}`),
    }

    await deleteAllData(context)
    await restoreDocument(context, zipEntries(entries))

    expect(await readSnapshot(context)).toEqual(expectedSnapshot)
  })
})

describe('a restore while signed in', () => {
  it.each([
    ['trip_changes', 1, 0],
    ['outbox_messages', 2, 2],
  ])('takes %s from %d rows to %d', async (tableName, initialCount, expectedCount) => {
    const context = await openReleaseFixture('1.0.0')
    expect(await context.database.listRows(`SELECT 1 FROM ${tableName}`)).toHaveLength(initialCount)

    await restoreDocument(context, readReleaseArchive('1.0.0'))

    expect(await context.database.listRows(`SELECT 1 FROM ${tableName}`)).toHaveLength(expectedCount)
  })
})

describe('a table of long notes', () => {
  let context: TestContext
  let document: PickedDocument
  beforeAll(async () => {
    context = await createTestContext()
    for (const noteIndex of range(220)) {
      const text = noteIndex === 0 ? '€'.repeat(MAX_NOTE_TEXT_LENGTH) : `Note ${noteIndex}`
      await upsertNote(context.database, { id: context.generateId(), kind: 'note', text, isPinned: false, updatedAt: 0 })
    }
    document = await exportDocument(context)
  })

  it('is exported in pages of 20 rows', () => {
    expect(Object.keys(unzipDocument(document)).filter(path => path.startsWith('tables/notes.'))).toHaveLength(11)
  })

  it('is exported without its search text', () => {
    const row = readFirstPage(unzipDocument(document), 'notes')[1]

    expect(row).toHaveProperty('text', 'Note 1')
    expect(row).not.toHaveProperty('search_text')
  })

  it('is restored whole and in order', async () => {
    const targetContext = await createTestContext()

    await restoreDocument(targetContext, document)

    expect((await readSnapshot(targetContext)).notes).toBe((await readSnapshot(context)).notes)
  })
})

describe.each([
  ['missing', ({ fileStore }: TestContext, path: string) => fileStore.deleteFile(path)],
  ['empty', ({ fileStore }: TestContext, path: string) => fileStore.writeFile(path, new Uint8Array())],
])('a photo whose file is %s', (_state, damagePhoto) => {
  let context: TestContext
  let damagedPath: string
  beforeEach(async () => {
    context = await createPopulatedContext()
    damagedPath = (await context.fileStore.listFiles('photos'))[0]!
    await damagePhoto(context, damagedPath)
  })

  it('is listed in the manifest', async () => {
    expect(await exportBackup(context, noop)).toMatchObject({ missingPhotoPaths: [damagedPath] })
  })

  it('does not prevent restoring all rows and the other photos', async () => {
    const expectedSnapshot = { ...await readSnapshot(context), [damagedPath]: undefined }
    const document = await exportDocument(context)

    await deleteAllData(context)
    await restoreDocument(context, document)

    expect(await readSnapshot(context)).toEqual(expectedSnapshot)
  })
})

describe('a timer that ran at the export', () => {
  async function restoreTwoDaysLater(context: TestContext, exportDelayMin: number) {
    context.clock.advanceBy(exportDelayMin * MS_PER_MINUTE)
    const document = await exportDocument(context)
    context.clock.advanceBy(48 * MS_PER_HOUR)
    await restoreDocument(context, document)
  }

  it('is paused at the export time in a cardio session', async () => {
    const context = await createTestContext()
    await startCardio(context, { sessionId: 'run', type: 'running' })

    await restoreTwoDaysLater(context, 10)

    expect(await findActiveCardioSession(context.database)).toMatchObject({ resumedAt: null, segments: [{ durationSec: 600 }] })
  })

  it.each([
    [10, { state: 'paused', focusMs: 600_000 }],
    [180, { state: 'done', focusMs: 6_000_000 }],
  ])('has the state of minute %d in a study session', async (exportDelayMin, expectedSession) => {
    const context = await createTestContext()
    await startStudySession(context, DEFAULT_STUDY_PLAN)

    await restoreTwoDaysLater(context, exportDelayMin)

    expect(await findLatestStudySession(context.database)).toMatchObject(expectedSession)
  })
})

describe('an interrupted restore', () => {
  let document: PickedDocument
  let context: TestContext
  beforeAll(async () => {
    document = await exportDocument(await createPopulatedContext())
  })
  beforeEach(async () => {
    context = await createTestContext()
    await seedFinishedWorkout(context, { sets: [{ weightKg: 80, reps: 5 }] })
  })

  it('changes nothing when the disk fills up while photos are copied', async () => {
    const expectedSnapshot = await readSnapshot(context)
    context.fileStore.failImportsAfter(1)

    await expect(restoreDocument(context, document)).rejects.toThrow('ENOSPC')

    expect(await readSnapshot(context)).toEqual(expectedSnapshot)
  })

  it('stores the settings at the next launch when the process ends after the commit', async () => {
    const { setItem } = context.keyValueStore
    context.keyValueStore.setItem = (key, value) => {
      if (key === 'settings')
        throw new Error('Simulated process exit')
      setItem(key, value)
    }
    await expect(restoreDocument(context, document)).rejects.toThrow('Simulated process exit')
    context.keyValueStore.setItem = setItem

    await finalizeRestore(context)

    expect(context.keyValueStore.getItem('settings')).toContain('Hi, Ana')
  })
})
