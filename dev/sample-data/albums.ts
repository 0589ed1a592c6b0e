import type { ServiceContext } from '@/services/dependencies'
import { createSamplePhotoUri } from '@dev/fakes/fake-photo-picker'
import { range } from 'es-toolkit/math/range'
import { upsertAlbum } from '@/db/albums/albums'
import { addAlbumPhotos } from '@/services/albums/album-photos'

const SAMPLE_ALBUMS = [
  { name: 'Pyrenees', photoIndexes: range(0, 8) },
  { name: 'Summer', photoIndexes: range(11, 15) },
]

export async function loadAlbumsSamples(context: ServiceContext) {
  for (const { name, photoIndexes } of SAMPLE_ALBUMS) {
    const albumId = context.generateId()
    await upsertAlbum(context.database, { id: albumId, name })
    await addAlbumPhotos(context, { albumId, sourceUris: photoIndexes.map(createSamplePhotoUri) })
  }
}
