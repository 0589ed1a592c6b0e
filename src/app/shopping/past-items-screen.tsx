import { Screen } from '@/components/ui/screen'
import { useTranslation } from 'react-i18next'
import { useState } from 'react'
import { useSetPastItemListedMutation } from '@/hooks/queries/shopping'
import { usePastItemsQuery } from '@/hooks/queries/shopping'
import { Toolbar } from '@/components/ui/toolbar'
import { SearchField } from '@/components/ui/search-field'
import type { ScreenProps } from '@/config/routes'
import { SPACING } from '@/config/tokens'
import { List } from '@/components/ui/list'
import { EmptyState } from '@/components/ui/empty-state'
import { CheckRow } from '@/components/ui/check-row'
import { Card } from '@/components/ui/card'
/** Everything that has been on a list. A tap puts it on `list`, and another takes it off. */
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
        emptyState={<EmptyState icon="time-outline" title={t('past.emptyTitle')} message={t('past.emptyMessage')} />}
      />
    </Screen>
  )
}
