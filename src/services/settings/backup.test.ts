import type { TestContext } from '@test/support/test-context'
import type { PickedDocument } from '@/platform/documents'
import { createDocument } from '@dev/fakes/fake-documents'
import { decodeDataUri } from '@dev/fakes/fake-file-store'
import { loadSampleData } from '@dev/sample-data'
import { exportDocument, readFixtureDocument } from '@test/support/backup'
import { seedFinishedWorkout } from '@test/support/gym'
import { createTestContext } from '@test/support/test-context'
import { noop } from 'es-toolkit'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { listTableNames } from '@/db/schema'
import { BACKUP_TABLES, EXCLUDED_TABLES } from '@/db/settings/backup-tables'
import { importWorkouts, planWorkoutImport } from '@/services/gym/import-workouts'
import { deleteAllData } from './delete-all-data'
import { exportBackup } from './export-backup'
import { finalizeRestore, restoreBackup } from './restore-backup'
import { stageBackup } from './stage-backup'

/** All rows and photo files. Today's usage is left out, because a restore marks it as unenforced. */
async function readSnapshot({ database, fileStore }: TestContext) {
  const snapshot: Record<string, unknown> = {}
  for (const tableName of await listTableNames(database)) {
    const condition = tableName === 'usage_days' ? `date < '2027-01-13'` : 'TRUE'
    snapshot[tableName] = JSON.stringify(await database.listRows(`SELECT * FROM ${tableName} NOT INDEXED WHERE ${condition}`))
  }
  for (const path of await fileStore.listFiles('photos'))
    snapshot[path] = fileStore.getFileUri(path)
  return snapshot
}

async function createPopulatedContext() {
  const context = await createTestContext()
  context.notifications.setPermissionStatus('granted')
  context.screenTime.setPermissionStatus('granted')
  context.settingsStore.setState({ weightUnit: 'lb', greeting: 'Hi, Ana' })
  await loadSampleData(context)
  const csvDocument = readFixtureDocument('import/hevy-portuguese.csv')
  await importWorkouts(context, await planWorkoutImport(context, csvDocument, { weightUnit: 'kg', distanceUnit: 'km' }))
  return context
}

async function restoreDocument(context: TestContext, document: PickedDocument) {
  await restoreBackup(context, await stageBackup(context, document))
}

describe('backup tables', () => {
  it('lists every table as either exported or excluded', async () => {
    const { database } = await createTestContext()

    expect([...BACKUP_TABLES, ...EXCLUDED_TABLES].sort()).toEqual((await listTableNames(database)).sort())
  })
})

describe('export, delete all data and restore', () => {
  let context: TestContext
  let document: PickedDocument
  beforeEach(async () => {
    context = await createPopulatedContext()
    document = await exportDocument(context)
  })

  it('leaves the tables and files of a fresh install after the deletion', async () => {
    await deleteAllData(context)

    expect(await readSnapshot(context)).toEqual(await readSnapshot(await createTestContext()))
  })

  it('leaves no notification after the deletion', async () => {
    await deleteAllData(context)

    expect(await context.notifications.listPendingNotifications()).toEqual([])
  })

  it.each([
    ['tables and files', readSnapshot],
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
})

describe('a photo whose file is missing', () => {
  let context: TestContext
  let missingPath: string
  beforeEach(async () => {
    context = await createPopulatedContext()
    missingPath = (await context.fileStore.listFiles('photos'))[0]!
    await context.fileStore.deleteFile(missingPath)
  })

  it('is listed in the manifest', async () => {
    expect(await exportBackup(context, noop)).toMatchObject({ missingPhotoPaths: [missingPath] })
  })

  it('does not prevent restoring all rows and the other photos', async () => {
    const expectedSnapshot = await readSnapshot(context)
    const document = await exportDocument(context)

    await deleteAllData(context)
    await restoreDocument(context, document)

    expect(await readSnapshot(context)).toEqual(expectedSnapshot)
  })
})

describe('restoring over existing data', () => {
  let document: PickedDocument
  let context: TestContext
  let initialSnapshot: unknown
  beforeAll(async () => {
    document = await exportDocument(await createPopulatedContext())
  })
  beforeEach(async () => {
    context = await createTestContext()
    await seedFinishedWorkout(context, { sets: [{ weightKg: 80, reps: 5 }] })
    initialSnapshot = await readSnapshot(context)
  })

  function editEntry(path: string, pattern: string | RegExp, replacement: string): PickedDocument {
    const entries = unzipSync(decodeDataUri(document.uri))
    const editedText = strFromU8(entries[path]!).replace(pattern, replacement)
    return createDocument('edited.zip', zipSync({ ...entries, [path]: strToU8(editedText) }))
  }

  it.each<[string, string, () => PickedDocument]>([
    ['a truncated file', 'corrupt', () => createDocument('part.zip', decodeDataUri(document.uri).slice(0, 5000))],
    ['invalid JSON', 'corrupt', () => editEntry('tables/notes.json', /\]$/, '')],
    ['missing rows', 'corrupt', () => editEntry('tables/notes.json', /.+/s, '[]')],
    ['a value outside its constraint', 'corrupt', () => editEntry('tables/journal_entries.json', /"mood":\d/, '"mood":9')],
    ['a nested value', 'corrupt', () => editEntry('tables/journal_entries.json', /"mood":\d/, '"mood":[3]')],
    ['a dangling reference', 'corrupt', () => editEntry('tables/routines.json', '"id":"', '"id":"other')],
    ['an unknown column', 'corrupt', () => editEntry('tables/routines.json', '"name"', '"name) --"')],
    ['a photo path outside photos/', 'corrupt', () => editEntry('tables/album_photos.json', /photos\/[^"]+/, 'manifest.json')],
    ['a zip of another app', 'foreign', () => createDocument('other.zip', zipSync({ 'notes.txt': strToU8('text') }))],
    ['a later formatVersion', 'newer', () => editEntry('manifest.json', '"formatVersion":1', '"formatVersion":2')],
    ['a file above the size limit', 'oversized', () => ({ ...document, sizeBytes: 51e9 })],
  ])('rejects %s as %s and changes nothing', async (_archive, expectedCode, createArchive) => {
    await expect(restoreDocument(context, createArchive())).rejects.toThrow(`rejected as ${expectedCode}`)

    expect(await readSnapshot(context)).toEqual(initialSnapshot)
  })

  it('changes nothing by validating', async () => {
    await stageBackup(context, document)

    expect(await readSnapshot(context)).toEqual(initialSnapshot)
  })

  it('changes nothing when the disk fills up while photos are copied', async () => {
    const { importFile } = context.fileStore
    jest.spyOn(context.fileStore, 'importFile').mockImplementationOnce(importFile).mockRejectedValue(new Error('ENOSPC'))

    await expect(restoreDocument(context, document)).rejects.toThrow('ENOSPC')

    expect(await readSnapshot(context)).toEqual(initialSnapshot)
  })

  it('applies the settings at the next launch when the process ends after the commit', async () => {
    jest.spyOn(context.settingsStore, 'setState').mockImplementationOnce(() => {
      throw new Error('Simulated process exit')
    })
    await expect(restoreDocument(context, document)).rejects.toThrow('Simulated process exit')

    await finalizeRestore(context)

    expect(context.settingsStore.getState().greeting).toBe('Hi, Ana')
  })
})
