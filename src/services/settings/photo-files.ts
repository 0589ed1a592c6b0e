import type { ServiceContext } from '@/services/dependencies'
import { difference } from 'es-toolkit/array/difference'
import { listPhotoPaths } from '@/db/settings/table-rows'
import { isJpeg } from '@/domain/photo'
import { PHOTO_DIRECTORY } from '@/services/photos'

/** Resolves with null when the file is missing or is not a JPEG. */
export async function findPhotoBytes({ fileStore }: ServiceContext, path: string): Promise<Uint8Array | null> {
  const bytes = await fileStore.hasFile(path) ? await fileStore.readFile(path) : null
  return bytes && isJpeg(bytes) ? bytes : null
}

export async function deleteUnreferencedPhotos({ database, fileStore }: ServiceContext) {
  for (const path of difference(await fileStore.listFiles(PHOTO_DIRECTORY), await listPhotoPaths(database)))
    await fileStore.deleteFile(path)
}
