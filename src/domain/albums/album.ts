import type { Photo } from '@/domain/photo'

export const MAX_ALBUM_PHOTO_COUNT = 2000
export const MAX_PHOTOS_PER_PICK = 100

export interface Album {
  id: string
  name: string
  /** In the order in which they were added. */
  photos: Photo[]
}

export interface AlbumOverview extends Omit<Album, 'photos'> {
  photoCount: number
  /** The path of the first photo. */
  coverPath: string | null
}
