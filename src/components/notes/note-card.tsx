import type { NoteWithPhotos } from '@/domain/notes/note'
import { compact } from 'es-toolkit/array/compact'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { countChecklistItems } from '@/domain/notes/checklist'
import { splitNoteText } from '@/domain/notes/note'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useDateTimeFormatter } from '@/hooks/use-date-time-formatter'

export function NoteCard({ note }: { note: NoteWithPhotos }) {
  const { t } = useTranslation('notes')
  const navigation = useAppNavigation()
  const formatDateTime = useDateTimeFormatter()
  const { title, body } = splitNoteText(note.text)
  const { checkedCount, itemCount } = countChecklistItems(note.text)
  const details = compact([
    t(`kinds.${note.kind}`),
    formatDateTime(note.updatedAt),
    itemCount > 0 && t('checkedCount', { checkedCount, itemCount }),
    note.photos.length > 0 && t('photoCount', { count: note.photos.length }),
  ])

  return (
    <Card onPress={() => navigation.navigate('NoteEditor', { noteId: note.id, kind: note.kind })}>
      <Column gap="xs">
        <Text variant="bodyBold" numberOfLines={2}>{title || t('untitled')}</Text>
        {body !== '' && <Text variant="small" color="textSecondary" numberOfLines={3}>{body}</Text>}
      </Column>
      <Row gap="xs">
        <Icon name={note.kind === 'idea' ? 'bulb-outline' : 'document-text-outline'} size={14} color="textSecondary" />
        <Text variant="caption" color="textSecondary" isFlexible>{details.join(' · ')}</Text>
        {note.isPinned && <Icon name="bookmark" size={14} color="accent" />}
        {note.isPinned && <Text variant="caption" color="accent">{t('pinned')}</Text>}
      </Row>
    </Card>
  )
}
