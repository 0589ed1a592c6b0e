import type { Album } from '@/domain/albums/album'
import { useTranslation } from 'react-i18next'
import { NameSheet } from '@/components/form/name-sheet'
import { listOtherNames } from '@/domain/names'
import { useAlbumNamesQuery } from '@/hooks/queries/albums'

interface AlbumSheetProps {
  album?: Album
  onSubmit: (name: string) => unknown
  onDelete?: () => void
  onClose: () => void
}

/** Names a new album, or renames `album`. */
export function AlbumSheet({ album, ...sheetProps }: AlbumSheetProps) {
  const { t } = useTranslation('albums')
  const { data: albums } = useAlbumNamesQuery()
  return (
    <NameSheet
      title={t(album ? 'edit' : 'new')}
      label={t('name')}
      defaultName={album?.name}
      otherNames={albums && listOtherNames(albums, album?.name)}
      {...sheetProps}
    />
  )
}
