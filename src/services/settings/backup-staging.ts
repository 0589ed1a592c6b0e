import type { ServiceContext } from '@/services/dependencies'

/** Holds the files of the current export or restore. It is deleted when the next one starts and at launch. */
export const STAGING_DIRECTORY = 'backup-staging'
export const STAGED_CONTENT_DIRECTORY = `${STAGING_DIRECTORY}/content`

/** A file that exists for as long as a restore can have left a scratch database or unreferenced photos. */
export const RESTORE_MARKER_PATH = `${STAGING_DIRECTORY}/restore-marker`

export async function deleteStagedFiles({ fileStore, scratchDatabase }: ServiceContext) {
  if (await fileStore.hasFile(RESTORE_MARKER_PATH))
    await scratchDatabase.deleteFile()
  await fileStore.deleteDirectory(STAGING_DIRECTORY)
}
