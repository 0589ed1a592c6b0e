import type { ArchiveJob, StagedTables } from './write-archive'
import type { ExternalDirectory } from '@/platform/external-directories'
import type { ServiceContext } from '@/services/dependencies'
import type { AutomaticBackupState } from '@/stores/automatic-backup-store'
import { Mutex } from 'async-mutex'
import { compact } from 'es-toolkit/array/compact'
import { difference } from 'es-toolkit/array/difference'
import { omit } from 'es-toolkit/object/omit'
import { countChanges } from '@/db/settings/change-count'
import { MS_PER_HOUR, toLocalDate } from '@/domain/date'
import { MAX_AUTOMATIC_BACKUP_COUNT } from '@/domain/settings/backup-suggestion'
import { isDiskFullError } from '@/lib/user-facing-error'
import { requireUnlockedJournal } from '@/services/journal/journal-lock'
import { INITIAL_BACKUP_STATE } from '@/stores/automatic-backup-store'
import { stageTables, writeArchive } from './write-archive'

// Apart from STAGING_DIRECTORY, which an export or a restore can be using at the same time.
const WORK_DIRECTORY = 'automatic-backup'
const MAX_READ_ATTEMPT_COUNT = 3
const COMPARISON_INTERVAL_MS = MS_PER_HOUR

const backupMutex = new Mutex()

/** Reads without a transaction, so that no screen waits for it. Resolves with null when a write interrupts every attempt. */
async function stageUnchangedTables(job: ArchiveJob): Promise<StagedTables | null> {
  const { database, fileStore } = job.context
  for (let attemptCount = 0; attemptCount < MAX_READ_ATTEMPT_COUNT; attemptCount++) {
    await fileStore.deleteDirectory(WORK_DIRECTORY)
    const changeCount = await countChanges(database)
    const tables = await stageTables(job, database)
    if (changeCount === await countChanges(database))
      return tables
  }
  return null
}

function computeContentChecksum({ settingsStore, computeSha256 }: ServiceContext, { checksums }: StagedTables) {
  const settings = omit(settingsStore.getState(), ['lastExportAt', 'exportSuggestionResetAt'])
  return computeSha256(new TextEncoder().encode(JSON.stringify([checksums, settings])))
}

async function writeVerifiedCopy(job: ArchiveJob, tables: StagedTables, directory: ExternalDirectory, fileName: string) {
  const { archiver, externalDirectories, fileStore } = job.context
  const archivePath = `${WORK_DIRECTORY}/${fileName}`
  const manifest = await writeArchive(job, tables, archivePath)
  const entries = await archiver.listEntries(fileStore.getFileUri(archivePath))
  const [missingPath] = difference(Object.keys(manifest.checksums ?? {}), entries.map(entry => entry.path))
  if (missingPath !== undefined)
    throw new Error(`The archive lacks ${missingPath}`)
  await externalDirectories.copyFile(directory, archivePath)
  if (!await externalDirectories.isCopyIntact(directory, archivePath))
    throw new Error(`The copy of ${fileName} differs from the archive`)
}

async function writeChangedData(context: ServiceContext, directory: ExternalDirectory) {
  const { automaticBackupStore: store, settingsStore } = context
  const job = { context, contentDirectory: `${WORK_DIRECTORY}/content` }
  const tables = await stageUnchangedTables(job)
  if (!tables)
    return
  const { exportedAt } = tables
  const { archives } = store.getState()
  const contentChecksum = await computeContentChecksum(context, tables)
  if (contentChecksum !== archives.at(-1)?.contentChecksum) {
    // The random part keeps the name apart from the files of other phones.
    const fileName = `daykeel-backup-${toLocalDate(exportedAt)}-${context.generateId().slice(0, 6)}.zip`
    store.setState({ unverifiedFileName: fileName })
    await writeVerifiedCopy(job, tables, directory, fileName)
    store.setState({ unverifiedFileName: null, archives: [...archives, { fileName, exportedAt, contentChecksum }] })
    settingsStore.setState({ lastExportAt: exportedAt })
  }
  store.setState({ comparedAt: exportedAt, failure: null })
}

/** Deletes an unverified copy, and the archives before the newest `MAX_AUTOMATIC_BACKUP_COUNT`. */
async function deleteObsoleteCopies(context: ServiceContext, directory: ExternalDirectory) {
  const { automaticBackupStore: store, externalDirectories } = context
  const { archives, unverifiedFileName } = store.getState()
  const oldFileNames = archives.slice(0, -MAX_AUTOMATIC_BACKUP_COUNT).map(archive => archive.fileName)
  for (const fileName of compact([unverifiedFileName, ...oldFileNames]))
    await externalDirectories.deleteFile(directory, fileName)
  store.setState({ unverifiedFileName: null, archives: archives.slice(-MAX_AUTOMATIC_BACKUP_COUNT) })
}

/** A clock that was wrong in either direction delays nothing. */
function isComparisonDue({ archives, comparedAt }: AutomaticBackupState, now: number): boolean {
  const hasTodaysArchive = toLocalDate(archives.at(-1)?.exportedAt ?? 0) === toLocalDate(now)
  return !hasTodaysArchive && Math.abs(now - comparedAt) >= COMPARISON_INTERVAL_MS
}

async function updateDirectory(context: ServiceContext, directory: ExternalDirectory) {
  const { automaticBackupStore: store, externalDirectories, fileStore, clock } = context
  if (!await externalDirectories.isAvailable(directory))
    return store.setState({ failure: 'unavailable' })
  if (!isComparisonDue(store.getState(), clock.getNow()))
    return store.setState({ failure: null })
  try {
    // A killed process can have left an unverified copy.
    await deleteObsoleteCopies(context, directory)
    await writeChangedData(context, directory)
  }
  finally {
    await fileStore.deleteDirectory(WORK_DIRECTORY)
    await deleteObsoleteCopies(context, directory)
  }
}

/** Writes an archive, at most one a day, when data has changed. A failure is stored for Home to show, and is not thrown. */
export function runAutomaticBackup(context: ServiceContext): Promise<void> {
  return backupMutex.runExclusive(async () => {
    const { directory } = context.automaticBackupStore.getState()
    if (!directory)
      return
    await updateDirectory(context, directory).catch((error) => {
      console.warn(error)
      context.automaticBackupStore.setState({ failure: isDiskFullError(error) ? 'diskFull' : 'failed' })
    })
  })
}

/** Asks for a directory and writes the first archive there. Archives in an earlier directory stay. */
export async function enableAutomaticBackup(context: ServiceContext) {
  await requireUnlockedJournal(context)
  const directory = await context.externalDirectories.pickDirectory()
  if (!directory)
    return
  await backupMutex.runExclusive(() => context.automaticBackupStore.setState({ ...INITIAL_BACKUP_STATE, directory }))
  await runAutomaticBackup(context)
}

/** The archives stay in their directory. */
export function disableAutomaticBackup({ automaticBackupStore, fileStore }: ServiceContext): Promise<void> {
  return backupMutex.runExclusive(async () => {
    automaticBackupStore.setState(INITIAL_BACKUP_STATE)
    await fileStore.deleteDirectory(WORK_DIRECTORY)
  })
}
