import type { Album } from '@/domain/albums/album'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { LabelledBar } from '@/components/ui/labelled-bar'
import { Notice } from '@/components/ui/notice'
import { MAX_ALBUM_PHOTO_COUNT, MAX_PHOTOS_PER_PICK } from '@/domain/albums/album'
import { useAddAlbumPhotosMutation } from '@/hooks/queries/albums'
import { usePhotoPicker } from '@/hooks/use-photo-picker'

/** The button that adds photos, replaced by a progress bar while they are stored. */
export function AddPhotosFooter({ album }: { album: Album }) {
  const { t } = useTranslation('albums')
  const addAlbumPhotosMutation = useAddAlbumPhotosMutation()
  const [storedCount, setStoredCount] = useState(0)
  const remainingCount = MAX_ALBUM_PHOTO_COUNT - album.photos.length
  const pickPhotos = usePhotoPicker(
    Math.min(remainingCount, MAX_PHOTOS_PER_PICK),
    sourceUris => addAlbumPhotosMutation.mutate({ albumId: album.id, sourceUris, onProgress: setStoredCount }),
  )

  if (addAlbumPhotosMutation.isPending) {
    const totalCount = addAlbumPhotosMutation.variables.sourceUris.length
    return (
      <LabelledBar label={t('adding')} value={t('progress', { storedCount, totalCount })} fraction={storedCount / totalCount} />
    )
  }
  if (remainingCount <= 0)
    return <Notice message={t('limit', { maxCount: MAX_ALBUM_PHOTO_COUNT })} />
  return <Button icon="add" label={t('photos.add')} onPress={pickPhotos} />
}
