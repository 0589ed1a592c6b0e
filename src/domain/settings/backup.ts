import { minBy } from 'es-toolkit/array/minBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { sumBy } from 'es-toolkit/math/sumBy'
import { z } from 'zod'
import { instantSchema } from '@/domain/column-schemas'
import { BackupError } from './backup-error'

/** docs/development/backup-format.md describes the format. */
export const BACKUP_FORMAT_VERSION = 2

export const MANIFEST_PATH = 'manifest.json'
export const SETTINGS_PATH = 'settings.json'
export const TABLE_DIRECTORY = 'tables'

export const MAX_BACKUP_GB = 50
const MAX_BACKUP_BYTES = MAX_BACKUP_GB * 1e9
/** The limit of a file that is read into memory whole. */
export const MAX_ENTRY_BYTES = 200e6
/** A table of format 1, which is one file of any size and is read in chunks. */
const UNPAGED_TABLE_PATH_PATTERN = /\btables\/\w+\.json$/

/** The fields that every format version has. */
const manifestHeaderSchema = z.looseObject({ app: z.literal('daykeel'), formatVersion: z.int().positive() })
const manifestSchema = z.object({
  ...manifestHeaderSchema.shape,
  /** The `user_version` of the exported database. */
  schemaVersion: z.int().positive(),
  exportedAt: instantSchema,
  rowCounts: z.record(z.string(), z.int()),
  /** The derived columns that the rows leave out, by table name. */
  omittedColumns: z.record(z.string(), z.array(z.string())),
  /** Paths that a row names, but whose file was missing or damaged on the phone at the export. */
  missingPhotoPaths: z.array(z.string()),
  /** The SHA-256 of every other file, by path. null in format 1. */
  checksums: z.record(z.string(), z.string()).nullable(),
})
export type BackupManifest = z.infer<typeof manifestSchema>

const FORMAT_1_FIELDS = { schemaVersion: 17, omittedColumns: {}, checksums: null }

export function parseManifest(json: unknown, maxSchemaVersion: number): BackupManifest {
  const header = manifestHeaderSchema.safeParse(json)
  if (!header.success)
    throw new BackupError({ code: 'foreign' }, header.error)
  const { formatVersion } = header.data
  if (formatVersion > BACKUP_FORMAT_VERSION)
    throw new BackupError({ code: 'newer' }, `formatVersion is ${formatVersion}`)
  const manifest = manifestSchema.parse(formatVersion === 1 ? { ...header.data, ...FORMAT_1_FIELDS } : json)
  if (manifest.schemaVersion > maxSchemaVersion)
    throw new BackupError({ code: 'newer' }, `schemaVersion is ${manifest.schemaVersion}`)
  return manifest
}

export function getPagePath(tableName: string, pageNumber: number): string {
  return `${TABLE_DIRECTORY}/${tableName}.${pageNumber}.json`
}

/** Returns a table's entries of `paths` in row order. The single page of format 1 has no number. */
export function listPagePaths(paths: readonly string[], tableName: string): string[] {
  const pages = paths
    .filter(path => path.startsWith(`${TABLE_DIRECTORY}/${tableName}.`) && path.endsWith('.json'))
    .map(path => ({ path, pageNumber: Number(path.split('.')[1]) }))
  return sortBy(pages, ['pageNumber']).map(page => page.path)
}

export function assertWithinSizeLimit(sizeBytes: number, maxBytes = MAX_BACKUP_BYTES) {
  if (sizeBytes > maxBytes)
    throw new BackupError({ code: 'oversized' }, `sizeBytes must be at most ${maxBytes}, got ${sizeBytes}`)
}

interface ArchiveEntry {
  path: string
  sizeBytes: number
}

/** Returns the prefix of every path: '', or `<directory>/` after the archive was extracted and zipped again. */
export function getRootPrefix(entries: readonly ArchiveEntry[]): string {
  const manifestPaths = entries.map(entry => entry.path).filter(path => path.split('/').at(-1) === MANIFEST_PATH)
  const manifestPath = minBy(manifestPaths, path => path.length)
  if (manifestPath === undefined)
    throw new BackupError({ code: 'foreign' }, `no entry is named ${MANIFEST_PATH}`)
  return manifestPath.slice(0, -MANIFEST_PATH.length)
}

/** Checks an archive's index before anything is extracted. */
export function validateEntrySizes(entries: readonly ArchiveEntry[], freeDiskBytes: number) {
  for (const { sizeBytes } of entries.filter(({ path }) => !UNPAGED_TABLE_PATH_PATTERN.test(path)))
    assertWithinSizeLimit(sizeBytes, MAX_ENTRY_BYTES)
  assertWithinSizeLimit(sumBy(entries, entry => entry.sizeBytes))
  // A photo is extracted and then copied. Rows are also in the scratch database and the write-ahead log.
  const requiredBytes = sumBy(entries, ({ path, sizeBytes }) => sizeBytes * (path.endsWith('.json') ? 4 : 2))
  if (requiredBytes > freeDiskBytes)
    throw new BackupError({ code: 'noSpace', requiredMb: Math.ceil(requiredBytes / 1e6) }, `${freeDiskBytes} bytes are free`)
}
