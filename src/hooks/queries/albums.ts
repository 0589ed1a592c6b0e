import { findAlbum, listAlbumPage, upsertAlbum } from '@/db/albums/albums'
import { rootKeys } from '@/lib/query-keys'
import { addAlbumPhotos, removeAlbum, removeAlbumPhoto } from '@/services/albums/album-photos'
import { useDatabaseMutation, useDatabaseQuery, usePagedQuery, useServiceMutation } from './base'

const albumKeys = {
  list: [...rootKeys.albums, 'list'],
  detail: (albumId: string) => [...rootKeys.albums, 'detail', albumId],
}

export function useAlbumsQuery() {
  return usePagedQuery(albumKeys.list, listAlbumPage)
}

export function useAlbumQuery(albumId: string) {
  return useDatabaseQuery(albumKeys.detail(albumId), database => findAlbum(database, albumId))
}

export function useSaveAlbumMutation() {
  return useDatabaseMutation(upsertAlbum, [rootKeys.albums])
}

export function useRemoveAlbumMutation() {
  return useServiceMutation(removeAlbum, [rootKeys.albums])
}

export function useAddAlbumPhotosMutation() {
  return useServiceMutation(addAlbumPhotos, [rootKeys.albums])
}

export function useRemoveAlbumPhotoMutation() {
  return useServiceMutation(removeAlbumPhoto, [rootKeys.albums])
}
