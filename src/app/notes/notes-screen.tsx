import type { NoteKind } from '@/domain/notes/note'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { NoteCard } from '@/components/notes/note-card'
import { IconButton } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { FilterChips } from '@/components/ui/filter-chips'
import { List } from '@/components/ui/list'
import { Screen } from '@/components/ui/screen'
import { SearchField } from '@/components/ui/search-field'
import { Toolbar } from '@/components/ui/toolbar'
import { NOTE_KINDS } from '@/domain/notes/note'
import { useNotesQuery } from '@/hooks/queries/notes'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useServices } from '@/hooks/use-services'

export function NotesScreen() {
  const { t } = useTranslation('notes')
  const navigation = useAppNavigation()
  const { generateId } = useServices()
  const [kind, setKind] = useState<NoteKind | null>(null)
  const [searchText, setSearchText] = useState('')
  const query = useNotesQuery({ kind, searchText })
  const newKind = kind ?? 'note'
  const createAction = {
    label: t(`new.${newKind}`),
    onPress: () => navigation.navigate('NoteEditor', { noteId: generateId(), kind: newKind }),
  }

  return (
    <Screen title={t('areas.notes')} isScrollable={false} actions={<IconButton icon="add" isFilled {...createAction} />}>
      <Toolbar>
        <SearchField label={t('search')} value={searchText} onChange={setSearchText} />
        <FilterChips
          options={[null, ...NOTE_KINDS].map(value => ({ value, label: t(`filters.${value ?? 'all'}`) }))}
          value={kind}
          onChange={setKind}
        />
      </Toolbar>
      <List
        query={query}
        scrollResetKey={`${kind}:${searchText}`}
        renderItem={note => <NoteCard note={note} />}
        emptyState={searchText === ''
          ? <EmptyState icon="bulb-outline" title={t('emptyTitle')} message={t('emptyMessage')} action={createAction} />
          : <EmptyState icon="search-outline" title={t('noMatchTitle')} message={t('noMatchMessage')} />}
      />
    </Screen>
  )
}
