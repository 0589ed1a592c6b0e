import type { ScreenProps } from '@/config/routes'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SearchEmptyState } from '@/components/search/search-empty-state'
import { Card } from '@/components/ui/card'
import { CheckRow } from '@/components/ui/check-row'
import { EmptyState } from '@/components/ui/empty-state'
import { List } from '@/components/ui/list'
import { Screen } from '@/components/ui/screen'
import { SearchField } from '@/components/ui/search-field'
import { Toolbar } from '@/components/ui/toolbar'
import { SPACING } from '@/config/tokens'
import { usePastItemsQuery, useSetPastItemListedMutation } from '@/hooks/queries/shopping'
/** The item names of all lists. A tap adds an item to `list`, and another removes it. */
export function PastItemsScreen({ route: { params: { list } } }: ScreenProps<'PastItems'>) {
  const { t } = useTranslation('shopping')
  const [searchText, setSearchText] = useState('')
  const query = usePastItemsQuery({ listId: list.id, searchText })
  const setPastItemListedMutation = useSetPastItemListedMutation()

  return (
    <Screen title={t('past.title')} subtitle={list.name} isScrollable={false}>
      <Toolbar>
        <SearchField label={t('past.search')} value={searchText} onChange={setSearchText} />
      </Toolbar>
      <List
        query={query}
        gap={SPACING.xs}
        scrollResetKey={searchText}
        renderItem={item => (
          <Card isList>
            <CheckRow
              title={item.name}
              isChecked={item.isListed}
              isSelection
              onChange={isListed => setPastItemListedMutation.mutate({ listId: list.id, item: { ...item, isListed } })}
            />
          </Card>
        )}
        emptyState={searchText.trim() === ''
          ? <EmptyState icon="time-outline" title={t('past.emptyTitle')} message={t('past.emptyMessage')} />
          : <SearchEmptyState searchText={searchText} />}
      />
    </Screen>
  )
}
