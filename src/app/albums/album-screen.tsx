import type { QueryResult } from '@/components/ui/query-state'
import type { ScreenProps } from '@/config/routes'
import type { Album } from '@/domain/albums/album'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AddPhotosFooter } from '@/components/albums/add-photos-footer'
import { AlbumSheet } from '@/components/albums/album-sheet'
import { PhotoThumbnail } from '@/components/photos/photo-thumbnail'
import { PhotoViewer } from '@/components/photos/photo-viewer'
import { IconButton } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { GridList } from '@/components/ui/grid-list'
import { QueryScreen } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { SPACING } from '@/config/tokens'
import { useAlbumQuery, useDeleteAlbumMutation, useDeleteAlbumPhotoMutation, useSaveAlbumMutation } from '@/hooks/queries/albums'
import { useConfirmations } from '@/hooks/use-confirmations'

function AlbumContent({ album, query }: { album: Album, query: QueryResult<Album> }) {
  const { id, name, photos } = album
  const { t } = useTranslation('albums')
  const { confirmDelete } = useConfirmations()
  const saveAlbumMutation = useSaveAlbumMutation()
  const deleteAlbumMutation = useDeleteAlbumMutation()
  const deleteAlbumPhotoMutation = useDeleteAlbumPhotoMutation()
  const [openIndex, setOpenIndex] = useState<number | null>(null)
  const [isEditing, setIsEditing] = useState(false)

  async function requestDeletion() {
    if (await confirmDelete(name, t('deleteMessage')))
      deleteAlbumMutation.mutate(id)
  }

  return (
    <Screen
      title={name}
      subtitle={t('photoCount', { count: photos.length })}
      isScrollable={false}
      actions={<IconButton icon="create-outline" label={t('edit')} onPress={() => setIsEditing(true)} />}
      footer={<AddPhotosFooter album={album} />}
    >
      <GridList
        query={{ ...query, data: photos }}
        columnCount={3}
        gap={SPACING.xs}
        renderItem={(photo, photoIndex) => (
          <PhotoThumbnail
            path={photo.path}
            label={t('photos.position', { position: photoIndex + 1, total: photos.length })}
            onPress={() => setOpenIndex(photoIndex)}
          />
        )}
        emptyState={<EmptyState icon="camera-outline" title={t('noPhotosTitle')} message={t('noPhotosMessage')} />}
      />
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onRemove={deleteAlbumPhotoMutation.mutate}
          onClose={() => setOpenIndex(null)}
        />
      )}
      {isEditing && (
        <AlbumSheet
          album={album}
          onSubmit={nextName => saveAlbumMutation.mutateAsync({ id, name: nextName })}
          onDelete={requestDeletion}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  )
}

export function AlbumScreen({ route }: ScreenProps<'Album'>) {
  const { t } = useTranslation()
  const query = useAlbumQuery(route.params.albumId)
  return (
    <QueryScreen title={t('areas.albums')} query={query}>{album => <AlbumContent album={album} query={query} />}</QueryScreen>
  )
}
