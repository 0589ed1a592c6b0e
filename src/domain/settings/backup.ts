import type { en } from '@/locales/en'
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject'
import { z } from 'zod'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'

/** docs/backup.md describes the format. */
export const BACKUP_FORMAT_VERSION = 1

export const MANIFEST_PATH = 'manifest.json'
export const SETTINGS_PATH = 'settings.json'
export const PHOTO_PATH_PATTERN = /^photos\/[\w-]+\.jpg$/

export const MAX_BACKUP_GB = 50
const MAX_BACKUP_BYTES = MAX_BACKUP_GB * 1e9
// A JSON file is parsed in memory.
const MAX_ENTRY_BYTES = 200e6

/** The fields that every format version has. */
const manifestHeaderSchema = z.object({ app: z.literal('daykeel'), formatVersion: z.int().positive() })
const manifestSchema = manifestHeaderSchema.extend({
  exportedAt: z.int(),
  rowCounts: z.record(z.string(), z.int()),
  /** Paths that a row names, but whose file was not on the phone at the export. */
  missingPhotoPaths: z.array(z.string()),
})
export type BackupManifest = z.infer<typeof manifestSchema>

export type TableRow = Record<string, string | number | null>

function isColumnValue(value: unknown): boolean {
  return value === null || typeof value === 'string' || typeof value === 'number'
}

// A zod union per value would take half the time of a restore.
export const tableRowsSchema = z.array(z.custom<TableRow>(row => isPlainObject(row) && Object.values(row).every(isColumnValue)))

export function getTablePath(tableName: string): string {
  return `tables/${tableName}.json`
}

export function createBackupError(code: keyof typeof en.settings.restore.errors, cause: unknown): UserFacingError {
  return new UserFacingError(
    `The archive was rejected as ${code}: ${String(cause)}`,
    i18n.t(`restore.errors.${code}`, { ns: 'settings', maxSize: MAX_BACKUP_GB }),
  )
}

export function assertWithinSizeLimit(sizeBytes: number, maxBytes = MAX_BACKUP_BYTES) {
  if (sizeBytes > maxBytes)
    throw createBackupError('oversized', `sizeBytes must be at most ${maxBytes}, got ${sizeBytes}`)
}

/** Checks an archive's index before anything is extracted. */
export function validateEntries(entries: readonly { path: string, sizeBytes: number }[], freeDiskBytes: number) {
  if (!entries.some(entry => entry.path === MANIFEST_PATH))
    throw createBackupError('foreign', `no entry is named ${MANIFEST_PATH}`)
  let totalBytes = 0
  for (const { sizeBytes } of entries) {
    assertWithinSizeLimit(sizeBytes, MAX_ENTRY_BYTES)
    totalBytes += sizeBytes
  }
  assertWithinSizeLimit(totalBytes)
  // The content exists twice during a restore: extracted, and in app storage.
  if (2 * totalBytes > freeDiskBytes)
    throw createBackupError('noSpace', `${2 * totalBytes} bytes are needed and ${freeDiskBytes} are free`)
}

export function parseManifest(json: unknown): BackupManifest {
  const header = manifestHeaderSchema.safeParse(json)
  if (!header.success)
    throw createBackupError('foreign', header.error)
  if (header.data.formatVersion > BACKUP_FORMAT_VERSION)
    throw createBackupError('newer', `formatVersion is ${header.data.formatVersion}`)
  return manifestSchema.parse(json)
}
