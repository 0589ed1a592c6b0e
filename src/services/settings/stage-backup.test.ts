import type { ArchiveEntries } from '@test/support/backup'
import type { TestContext } from '@test/support/test-context'
import type { PickedDocument } from '@/platform/documents'
import { createDocument } from '@dev/fakes/fake-documents'
import { decodeDataUri } from '@dev/fakes/fake-file-store'
import { loadEveryArea } from '@test/support/area-reads'
import { createPopulatedContext, editManifest, editRow, exportDocument, readFirstPage, readManifest, readSnapshot, replaceEntry, unzipDocument, zipEntries } from '@test/support/backup'
import { seedFinishedWorkout } from '@test/support/gym'
import { readReleaseArchive } from '@test/support/release-fixture'
import { createTestContext } from '@test/support/test-context'
import { omit } from 'es-toolkit'
import fc from 'fast-check'
import { strFromU8, strToU8 } from 'fflate'
import { MIGRATIONS } from '@/db/migrations'
import { BACKUP_TABLES } from '@/db/settings/backup-tables'
import { finalizeRestore, restoreBackup } from './restore-backup'
import { stageBackup } from './stage-backup'

const NOTES_PATH = 'tables/notes.1.json'

let entries: ArchiveEntries
let context: TestContext
beforeAll(async () => {
  entries = unzipDocument(await exportDocument(await createPopulatedContext()))
})
beforeEach(async () => {
  context = await createTestContext()
  await seedFinishedWorkout(context, { sets: [{ weightKg: 80, reps: 5 }] })
})
afterEach(() => finalizeRestore(context))

function stageEntries(editedEntries: ArchiveEntries) {
  return stageBackup(context, zipEntries(editedEntries))
}

function findPhotoPath(archiveEntries: ArchiveEntries): string {
  return Object.keys(archiveEntries).find(path => path.startsWith('photos/'))!
}

it('changes no data while it validates', async () => {
  const expectedSnapshot = await readSnapshot(context)

  await stageEntries(entries)

  expect(await readSnapshot(context)).toEqual(expectedSnapshot)
})

describe('the archive', () => {
  it.each<[string, string, () => PickedDocument]>([
    ['is truncated', 'corrupt', () => createDocument('part.zip', decodeDataUri(zipEntries(entries).uri).slice(0, 5000))],
    ['has invalid JSON', 'corrupt', () => zipEntries(replaceEntry(entries, NOTES_PATH, '[{'))],
    ['is of another app', 'foreign', () => zipEntries({ 'notes.txt': strToU8('text') })],
    ['has a later formatVersion', 'newer', () => zipEntries(editManifest(entries, { formatVersion: 3 }))],
    ['has a later schemaVersion', 'newer', () => zipEntries(editManifest(entries, { schemaVersion: MIGRATIONS.length + 1 }))],
    ['is above the size limit', 'oversized', () => ({ ...zipEntries(entries), sizeBytes: 51e9 })],
    ['lacks a page', 'damagedFile tables/notes', () => zipEntries(omit(entries, [NOTES_PATH]))],
  ])('is rejected when it %s, as %s', async (_fault, expectedFault, createArchive) => {
    await expect(stageBackup(context, createArchive())).rejects.toThrow(`rejected as ${expectedFault}`)
  })

  it('is rejected when a table is in neither the files nor the manifest', async () => {
    const rowCounts = omit(readManifest(entries).rowCounts, ['notes'])

    await expect(stageEntries(editManifest(omit(entries, [NOTES_PATH]), { rowCounts }))).rejects.toThrow('tables/notes')
  })

  it('is rejected when the phone lacks the space for it', async () => {
    context.archiver.getFreeDiskBytes = () => 1000

    await expect(stageEntries(entries)).rejects.toMatchObject({ userMessage: expect.stringMatching(/needs \d MB of free/) })
  })
})

describe('a file', () => {
  it('is rejected when a valid value in it was changed', async () => {
    const editedBytes = strToU8(strFromU8(entries[NOTES_PATH]!).replace('"is_pinned":0', '"is_pinned":1'))

    await expect(stageEntries({ ...entries, [NOTES_PATH]: editedBytes })).rejects.toThrow(`damagedFile ${NOTES_PATH}`)
  })

  it('is rejected when it is a truncated photo', async () => {
    const path = findPhotoPath(entries)

    await expect(stageEntries({ ...entries, [path]: entries[path]!.slice(0, 100) })).rejects.toThrow(`damagedFile ${path}`)
  })

  it('is rejected when it is a missing photo', async () => {
    const path = findPhotoPath(entries)

    await expect(stageEntries(omit(entries, [path]))).rejects.toThrow(`damagedFile ${path}`)
  })

  it('is rejected when it is an empty photo of format 1, which has no checksums', async () => {
    const releaseEntries = unzipDocument(readReleaseArchive('1.0.0'))
    const path = findPhotoPath(releaseEntries)

    await expect(stageEntries({ ...releaseEntries, [path]: new Uint8Array() })).rejects.toThrow(`damagedFile ${path}`)
  })
})

describe('a row', () => {
  it.each([
    ['habits', 'a weekday of 7', { weekdays: '[7]' }],
    ['app_groups', 'a restriction without a limit', { restriction: '{"appTokens":[]}' }],
    ['habit_logs', 'a month of 19', { date: '2026-19-10' }],
    ['notes', 'a time in nanoseconds', { updated_at: 1.7e18 }],
    ['set_entries', 'a missing column', { weight_kg: undefined }],
    ['routines', 'an unknown column', { 'name) --': 'text' }],
    ['routines', 'a nested value', { name: ['Push day'] }],
    ['journal_entries', 'a value outside its CHECK constraint', { mood: 9 }],
    ['grades', 'a dangling reference', { subject_id: 'other' }],
    ['album_photos', 'a path outside photos/', { path: 'manifest.json' }],
    ['expenses', 'an amount that differs from its shares', { amount_minor_units: 1 }],
    ['expenses', 'a currency that differs from its shares', { currency_code: 'JPY' }],
  ])('of %s is rejected for %s', async (tableName, _fault, changes) => {
    await expect(stageEntries(editRow(entries, tableName, 1, changes))).rejects.toThrow(`invalidRow ${tableName} 2:`)
  })

  it('of a WITHOUT ROWID table is rejected for a dangling reference', async () => {
    await expect(stageEntries(editRow(entries, 'expense_shares', 0, { member_id: '0' }))).rejects.toThrow('expense_shares 1:')
  })

  it('of an earlier schema is validated after its migration', async () => {
    const oldEntries = editRow(unzipDocument(readReleaseArchive('1.1.0')), 'habit_logs', 1, { date: '2026-19-10' })

    await expect(stageEntries(oldEntries)).rejects.toThrow('invalidRow habit_logs 2:')
  })

  it('is named with its table in the message', async () => {
    await expect(stageEntries(editRow(entries, 'set_entries', 0, { weight_kg: undefined }))).rejects.toMatchObject({
      userMessage: 'Row 1 of the table “set_entries” in this backup isn’t valid. Nothing was changed.',
    })
  })
})

describe('an archive with one mutated value', () => {
  const COLUMNS = BACKUP_TABLES.flatMap(({ name, columns }) => Object.keys(columns).map(column => [name, column] as const))
  const NUMBERS = [null, -1, 0, 0.5, 1, 7, 1440, 1e6, 2 ** 31 - 1, -3e13, 2e14, 1.8e18, 1e300]
  const TEXTS = [null, '', 'text', 'null', '[]', '[7]', '[{}]', '{}', '2026-19-10', '2026-02-30', '0001-01-01', '9999-12-31']

  it('is rejected, or loads in every area', async () => {
    context.notifications.setPermissionStatus('granted')
    const mutations = fc.record({
      column: fc.constantFrom(...COLUMNS),
      rowOffset: fc.nat(),
      number: fc.constantFrom(...NUMBERS),
      text: fc.constantFrom(...TEXTS),
    })

    await fc.assert(fc.asyncProperty(mutations, async ({ column: [tableName, columnName], rowOffset, number, text }) => {
      const rows = readFirstPage(entries, tableName)
      const rowIndex = rowOffset % rows.length
      const value = typeof rows[rowIndex]![columnName] === 'number' || columnName.endsWith('_at') ? number : text

      const [staging] = await Promise.allSettled([stageEntries(editRow(entries, tableName, rowIndex, { [columnName]: value }))])

      if (staging.status === 'rejected') {
        expect(staging.reason.userMessage).toMatch(/^Row [\d,]+ of the table/)
        return
      }
      await restoreBackup(context, staging.value)
      await expect(loadEveryArea(context)).resolves.toBeDefined()
    }), { seed: 1, numRuns: 60, unbiased: true, endOnFailure: true })
  })
})
