import type { ProgressListener } from './import-plan'
import type { PickedDocument } from '@/platform/documents'
import type { ServiceContext } from '@/services/dependencies'
import { sumBy } from 'es-toolkit/math/sumBy'
import { InvalidFileError } from '@/domain/import/import-error'
import { parseLoop } from '@/domain/import/parse-loop'
import { MANIFEST_PATH } from '@/domain/settings/backup'
import { isDiskFullError } from '@/lib/user-facing-error'
import { getTodayDate } from '@/services/calendar'
import { STAGING_DIRECTORY } from '@/services/settings/backup-staging'
import { assertWithinSizeLimit, openTextFile } from './text-file'

interface ArchiveEntry {
  path: string
  sizeBytes: number
}

const MAX_EXTRACTED_SIZE_MB = 30
// The next launch deletes what a killed process leaves here.
const EXTRACTION_DIRECTORY = `${STAGING_DIRECTORY}/import`
/** A directory's name keeps only the ASCII characters of its habit's name, so only its number identifies the habit. */
const CHECKMARKS_PATH_PATTERN = /^(\d+)(?: [^/]*)?\/Checkmarks\.csv$/

function throwArchiveError(error: unknown): never {
  throw isDiskFullError(error) ? error : new InvalidFileError('damagedArchive', { cause: String(error) })
}

function getHabitsEntry(entries: readonly ArchiveEntry[]): ArchiveEntry {
  const findEntry = (fileName: string) => entries.find(({ path }) => path.split('/').at(-1) === fileName)
  const habitsEntry = findEntry('Habits.csv')
  if (habitsEntry)
    return habitsEntry
  if (findEntry(MANIFEST_PATH))
    throw new InvalidFileError('backupArchive')
  throw new InvalidFileError(findEntry('workbook.xml') || findEntry('content.xml') ? 'spreadsheet' : 'unknownArchive')
}

export async function readLoopArchive(context: ServiceContext, { uri }: PickedDocument, onProgress: ProgressListener) {
  const { archiver, fileStore } = context
  const entries = await archiver.listEntries(uri).catch(throwArchiveError)
  const habitsEntry = getHabitsEntry(entries)
  assertWithinSizeLimit(sumBy(entries, entry => entry.sizeBytes), MAX_EXTRACTED_SIZE_MB)
  // An archive that was extracted and zipped again has its files inside a directory.
  const rootLength = habitsEntry.path.lastIndexOf('/') + 1
  const parsePosition = ({ path }: ArchiveEntry) => Number(CHECKMARKS_PATH_PATTERN.exec(path.slice(rootLength))?.[1])
  const entryByPosition = new Map(entries.map(entry => [parsePosition(entry), entry]))
  const openEntry = ({ path, sizeBytes }: ArchiveEntry) =>
    openTextFile(context, { uri: fileStore.getFileUri(`${EXTRACTION_DIRECTORY}/${path}`), sizeBytes })

  async function openCheckmarks(position: number) {
    const entry = entryByPosition.get(position)
    onProgress(Math.min(1, position / entryByPosition.size))
    return entry?.sizeBytes ? openEntry(entry) : null
  }

  try {
    await archiver.unzipArchive(uri, EXTRACTION_DIRECTORY).catch(throwArchiveError)
    return await parseLoop(await openEntry(habitsEntry), openCheckmarks, getTodayDate(context))
  }
  finally {
    await fileStore.deleteDirectory(EXTRACTION_DIRECTORY)
  }
}
