import type { AttachmentField } from '@/domain/trips/attachment'
import { useAppNavigation } from '@/hooks/use-app-navigation'

export function useOpenAttachment() {
  const navigation = useAppNavigation()
  return (field: AttachmentField, id: string) => field === 'albumId'
    ? navigation.navigate('Album', { albumId: id })
    : navigation.navigate('NoteEditor', { noteId: id, kind: 'note' })
}
