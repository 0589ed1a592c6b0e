import type { JournalFilter } from '@/domain/journal/journal-entry'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Column, Row } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { Notice } from '@/components/ui/notice'
import { SearchField } from '@/components/ui/search-field'
import { Text } from '@/components/ui/text'
import { useJournalDraftsQuery, useJournalEntriesQuery } from '@/hooks/queries/journal'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { JournalEntryCard } from './journal-entry-card'
import { JournalFilterChips } from './journal-filter-chips'
import { MoodPicker } from './mood-picker'

/** Offers the unfinished draft if there is one, and otherwise starts an entry from a mood. */
function EntryPrompt() {
  const { t } = useTranslation('journal')
  const navigation = useAppNavigation()
  const draft = useJournalDraftsQuery().data?.[0]

  if (draft) {
    const openDraft = () => navigation.navigate('JournalEditor', { entryId: draft.entryId, date: draft.date })
    return <Notice icon="create-outline" message={t('draft.notice')} action={{ label: t('draft.open'), onPress: openDraft }} />
  }
  return (
    <Card>
      <Text variant="subheading">{t('prompt')}</Text>
      <MoodPicker value={null} onChange={mood => navigation.navigate('JournalEditor', { entryId: null, mood })} />
    </Card>
  )
}

export function JournalEntryList() {
  const { t } = useTranslation('journal')
  const [searchText, setSearchText] = useState('')
  // null while the chips are hidden.
  const [chipFilter, setChipFilter] = useState<JournalFilter | null>(null)
  const query = useJournalEntriesQuery({ ...chipFilter, searchText })
  const isUnfiltered = searchText === '' && chipFilter === null
  const hasDraft = Boolean(useJournalDraftsQuery().data?.length)

  return (
    <List
      query={query}
      header={(
        <>
          <Row>
            <Column isFlexible><SearchField label={t('search')} value={searchText} onChange={setSearchText} /></Column>
            <IconButton
              icon={chipFilter ? 'close' : 'filter'}
              label={t(chipFilter ? 'clearFilter' : 'filter')}
              isFilled
              onPress={() => setChipFilter(chipFilter ? null : {})}
            />
          </Row>
          {chipFilter && <JournalFilterChips filter={chipFilter} onChange={setChipFilter} />}
          {isUnfiltered && <EntryPrompt />}
        </>
      )}
      renderItem={entry => <JournalEntryCard entry={entry} />}
      emptyState={isUnfiltered
        ? <EmptyState icon="book-outline" title={t('emptyTitle')} message={t(hasDraft ? 'draft.emptyMessage' : 'emptyMessage')} />
        : <EmptyState icon="search-outline" title={t('noMatchTitle')} message={t('noMatchMessage')} />}
    />
  )
}
