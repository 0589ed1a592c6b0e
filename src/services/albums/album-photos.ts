import type { Photo } from '@/domain/photo'
import type { ServiceContext } from '@/services/dependencies'
import { deleteAlbumPhotoRow, deleteAlbumRows, insertAlbumPhoto } from '@/db/albums/albums'
import { commitWrite } from '@/services/commit-write'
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
    context.dataChanges.emit('albums')
  }
}

export async function deleteAlbumPhoto(context: ServiceContext, photo: Photo) {
  await commitWrite(context, ['albums'], transaction => deleteAlbumPhotoRow(transaction, photo.id))
  await deletePhotoFiles(context, [photo])
}

export async function deleteAlbum(context: ServiceContext, albumId: string) {
  const photos = await commitWrite(context, ['albums'], transaction => deleteAlbumRows(transaction, albumId))
  await deletePhotoFiles(context, photos)
}
