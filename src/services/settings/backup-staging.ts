import type { ServiceContext } from '@/services/dependencies'

/** Holds the files of the current export or restore. It is deleted when the next one starts and at launch. */
export const STAGING_DIRECTORY = 'backup-staging'
export const STAGED_CONTENT_DIRECTORY = `${STAGING_DIRECTORY}/content`

/** `archivePath` is relative to the root of the archive. */
export function getStagedPath(archivePath: string): string {
  return `${STAGED_CONTENT_DIRECTORY}/${archivePath}`
}

export function writeStagedJson({ fileStore }: ServiceContext, archivePath: string, value: unknown) {
  return fileStore.writeFile(getStagedPath(archivePath), new TextEncoder().encode(JSON.stringify(value)))
}

export async function readStagedJson({ fileStore, documents }: ServiceContext, archivePath: string): Promise<unknown> {
  return JSON.parse(await documents.readText(fileStore.getFileUri(getStagedPath(archivePath))))
}

export function deleteStagedFiles({ fileStore }: ServiceContext) {
  return fileStore.deleteDirectory(STAGING_DIRECTORY)
}
