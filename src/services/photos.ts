import type { ServiceContext } from './dependencies'
import type { Photo } from '@/domain/photo'

export const PHOTO_DIRECTORY = 'photos'
const STORED_PHOTO_EDGE_PIXELS = 2560

/** Copies a picked photo into app storage and calls `insertPhoto`. A failed insert removes the copy. */
export async function storePhoto(
  { photoPicker, fileStore, generateId }: ServiceContext,
  sourceUri: string,
  insertPhoto: (photo: Photo) => Promise<void>,
) {
  const id = generateId()
  const path = `${PHOTO_DIRECTORY}/${id}.jpg`
  await fileStore.importFile(await photoPicker.encodePhoto(sourceUri, STORED_PHOTO_EDGE_PIXELS), path)
  try {
    await insertPhoto({ id, path })
  }
  catch (error) {
    await fileStore.deleteFile(path)
    throw error
  }
}

/** Call after the rows are deleted, so that no row refers to a missing file. */
export async function deletePhotoFiles({ fileStore }: ServiceContext, photos: readonly Photo[]) {
  for (const photo of photos)
    await fileStore.deleteFile(photo.path)
}
