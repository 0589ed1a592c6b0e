import type { SqlExecutor } from '@/db/database'
import type { Album, AlbumOverview } from '@/domain/albums/album'
import type { Photo } from '@/domain/photo'
import { listPageRows } from '@/db/paging'
import { deleteRow, insertRows, upsertRows } from '@/db/rows'

/** The most recently created first. */
export function listAlbumPage(executor: SqlExecutor, lastAlbum: AlbumOverview | null) {
  return listPageRows<AlbumOverview>(executor, {
    tableName: 'albums',
    selectSql: `
      SELECT id, name,
        (SELECT count(*) FROM album_photos WHERE album_id = albums.id) AS photoCount,
        (SELECT path FROM album_photos WHERE album_id = albums.id ORDER BY rowid LIMIT 1) AS coverPath
      FROM albums`,
    sortColumns: [],
    direction: 'DESC',
    lastRow: lastAlbum,
  })
}

function listAlbumPhotos(executor: SqlExecutor, albumId: string) {
  return executor.listRows<Photo>('SELECT id, path FROM album_photos WHERE album_id = ? ORDER BY rowid', [albumId])
}

export async function findAlbum(executor: SqlExecutor, albumId: string): Promise<Album | null> {
  const row = await executor.findRow<Omit<Album, 'photos'>>('SELECT id, name FROM albums WHERE id = ?', [albumId])
  return row && { ...row, photos: await listAlbumPhotos(executor, albumId) }
}

export function upsertAlbum(executor: SqlExecutor, { id, name }: Omit<Album, 'photos'>) {
  return upsertRows(executor, 'albums', [{ id, name }])
}

/** Returns the album's photos, whose files the caller deletes after the commit. */
export async function deleteAlbumRows(transaction: SqlExecutor, albumId: string): Promise<Photo[]> {
  const photos = await listAlbumPhotos(transaction, albumId)
  await deleteRow(transaction, 'albums', albumId)
  return photos
}

export function insertAlbumPhoto(executor: SqlExecutor, albumId: string, photo: Photo) {
  return insertRows(executor, 'album_photos', [{ ...photo, albumId }])
}

export function deleteAlbumPhotoRow(executor: SqlExecutor, photoId: string) {
  return deleteRow(executor, 'album_photos', photoId)
}

/** Newest first. */
export function listAlbumNames(executor: SqlExecutor) {
  return executor.listRows<{ id: string, name: string }>('SELECT id, name FROM albums ORDER BY rowid DESC')
}
