import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AlbumSheet } from '@/components/albums/album-sheet'
import { AlbumTile } from '@/components/albums/album-tile'
import { IconButton } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { GridList } from '@/components/ui/grid-list'
import { Screen } from '@/components/ui/screen'
import { useAlbumsQuery, useSaveAlbumMutation } from '@/hooks/queries/albums'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useServices } from '@/hooks/use-services'

export function AlbumsScreen() {
  const { t } = useTranslation('albums')
  const navigation = useAppNavigation()
  const { generateId } = useServices()
  const query = useAlbumsQuery()
  const saveAlbumMutation = useSaveAlbumMutation()
  const [isCreating, setIsCreating] = useState(false)
  const createAction = { label: t('new'), onPress: () => setIsCreating(true) }

  async function createAlbum(name: string) {
    const albumId = generateId()
    await saveAlbumMutation.mutateAsync({ id: albumId, name })
    navigation.navigate('Album', { albumId })
  }

  return (
    <Screen title={t('areas.albums')} isScrollable={false} actions={<IconButton icon="add" isFilled {...createAction} />}>
      <GridList
        query={query}
        columnCount={2}
        renderItem={album => <AlbumTile album={album} />}
        emptyState={(
          <EmptyState icon="images-outline" title={t('emptyTitle')} message={t('emptyMessage')} action={createAction} />
        )}
      />
      {isCreating && <AlbumSheet onSubmit={createAlbum} onClose={() => setIsCreating(false)} />}
    </Screen>
  )
}
