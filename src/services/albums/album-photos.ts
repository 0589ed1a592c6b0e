import type { Photo } from '@/domain/photo'
import type { ServiceContext } from '@/services/dependencies'
import { deleteAlbum, deleteAlbumPhoto, insertAlbumPhoto } from '@/db/albums/albums'
import { rootKeys } from '@/lib/query-keys'
import { deletePhotoFiles, storePhoto } from '@/services/photos'

interface AddAlbumPhotosParams {
  albumId: string
  sourceUris: string[]
  /** Called before each photo, with the number that are already stored. */
  onProgress?: (storedCount: number) => void
}

/** Stores the photos one by one. After a failure, those already stored stay in the album. */
export async function addAlbumPhotos(context: ServiceContext, { albumId, sourceUris, onProgress }: AddAlbumPhotosParams) {
  for (const [photoIndex, sourceUri] of sourceUris.entries()) {
    onProgress?.(photoIndex)
    await storePhoto(context, sourceUri, photo => insertAlbumPhoto(context.database, albumId, photo))
    context.dataChanges.emit(rootKeys.albums)
  }
}

export async function removeAlbumPhoto(context: ServiceContext, photo: Photo) {
  await deleteAlbumPhoto(context.database, photo.id)
  await deletePhotoFiles(context, [photo])
}

export async function removeAlbum(context: ServiceContext, albumId: string) {
  const photos = await context.database.runTransaction(transaction => deleteAlbum(transaction, albumId))
  await deletePhotoFiles(context, photos)
}
