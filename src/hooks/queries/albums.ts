import { findAlbum, listAlbumNames, listAlbumPage, upsertAlbum } from '@/db/albums/albums'
import { rootKeys } from '@/lib/query-keys'
import { addAlbumPhotos, deleteAlbum, deleteAlbumPhoto } from '@/services/albums/album-photos'
import { useDatabaseMutation, useDatabaseQuery, usePagedQuery, useServiceMutation } from './base'

const albumKeys = {
  list: [...rootKeys.albums, 'list'],
  names: [...rootKeys.albums, 'names'],
  detail: (albumId: string) => [...rootKeys.albums, 'detail', albumId],
}

export function useAlbumsQuery() {
  return usePagedQuery(albumKeys.list, listAlbumPage)
}

export function useAlbumQuery(albumId: string) {
  return useDatabaseQuery(albumKeys.detail(albumId), database => findAlbum(database, albumId))
}

export function useAlbumNamesQuery() {
  return useDatabaseQuery(albumKeys.names, listAlbumNames)
}

export function useSaveAlbumMutation() {
  return useDatabaseMutation(upsertAlbum, ['albums'])
}

export function useDeleteAlbumMutation() {
  return useServiceMutation(deleteAlbum)
}

export function useAddAlbumPhotosMutation() {
  return useServiceMutation(addAlbumPhotos)
}

export function useDeleteAlbumPhotoMutation() {
  return useServiceMutation(deleteAlbumPhoto)
}
