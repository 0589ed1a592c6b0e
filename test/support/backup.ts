import type { TestContext } from './test-context'
import type { BackupManifest } from '@/domain/settings/backup'
import type { PickedDocument } from '@/platform/documents'
import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { createDocument } from '@dev/fakes/fake-documents'
import { decodeDataUri } from '@dev/fakes/fake-file-store'
import { loadSampleData } from '@dev/sample-data'
import { noop } from 'es-toolkit'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { listTableNames } from '@/db/schema'
import { getPagePath, MANIFEST_PATH } from '@/domain/settings/backup'
import { exportBackup } from '@/services/settings/export-backup'
import { restoreBackup } from '@/services/settings/restore-backup'
import { stageBackup } from '@/services/settings/stage-backup'
import { createTestContext } from './test-context'

/** The files of an archive, by path. */
export type ArchiveEntries = Record<string, Uint8Array>
type ArchiveRow = Record<string, unknown>

export function readFixtureDocument(fixturePath: string): PickedDocument {
  return createDocument(fixturePath, readFileSync(`test/fixtures/${fixturePath}`))
}

/** The sample data, with reminders, shields and changed settings. */
export async function createPopulatedContext(): Promise<TestContext> {
  const context = await createTestContext()
  context.notifications.setPermissionStatus('granted')
  context.screenTime.setPermissionStatus('granted')
  context.settingsStore.setState({ weightUnit: 'lb', greeting: 'Hi, Ana' })
  await loadSampleData(context)
  return context
}

/** All rows and photo files. Today's usage is left out, because a restore marks it as unenforced. */
export async function readSnapshot({ database, fileStore }: TestContext) {
  const snapshot: Record<string, unknown> = {}
  for (const tableName of await listTableNames(database)) {
    const condition = tableName === 'usage_days' ? `date < '2027-01-13'` : 'TRUE'
    snapshot[tableName] = JSON.stringify(await database.listRows(`SELECT * FROM ${tableName} NOT INDEXED WHERE ${condition}`))
  }
  for (const path of await fileStore.listFiles('photos'))
    snapshot[path] = fileStore.getFileUri(path)
  return snapshot
}

/** Returns the archive that an export passes to the share sheet. */
export async function exportDocument(context: TestContext): Promise<PickedDocument> {
  await exportBackup(context, noop)
  return (await context.documents.pickDocument())!
}

export async function restoreDocument(context: TestContext, document: PickedDocument) {
  return restoreBackup(context, await stageBackup(context, document))
}

export function unzipDocument(document: PickedDocument): ArchiveEntries {
  return unzipSync(decodeDataUri(document.uri))
}

export function zipEntries(entries: ArchiveEntries): PickedDocument {
  return createDocument('edited.zip', zipSync(entries, { level: 0 }))
}

export function readManifest(entries: ArchiveEntries): BackupManifest {
  return JSON.parse(strFromU8(entries[MANIFEST_PATH]!))
}

export function editManifest(entries: ArchiveEntries, changes: Partial<BackupManifest>): ArchiveEntries {
  return { ...entries, [MANIFEST_PATH]: strToU8(JSON.stringify({ ...readManifest(entries), ...changes })) }
}

/** Also updates the file's checksum, so that a restore goes on to validate its content. */
export function replaceEntry(entries: ArchiveEntries, path: string, text: string): ArchiveEntries {
  const checksums = { ...readManifest(entries).checksums, [path]: createHash('sha256').update(text).digest('hex') }
  return editManifest({ ...entries, [path]: strToU8(text) }, { checksums })
}

export function readFirstPage(entries: ArchiveEntries, tableName: string): ArchiveRow[] {
  return JSON.parse(strFromU8(entries[getPagePath(tableName, 1)]!))
}

/** A value of undefined in `changes` removes its key. */
export function editRow(entries: ArchiveEntries, tableName: string, rowIndex: number, changes: ArchiveRow): ArchiveEntries {
  const rows = readFirstPage(entries, tableName).map((row, index) => index === rowIndex ? { ...row, ...changes } : row)
  return replaceEntry(entries, getPagePath(tableName, 1), JSON.stringify(rows))
}
