import type { ScreenProps } from '@/config/routes'
import type { SearchKind } from '@/domain/search/search-result'
import { useTranslation } from 'react-i18next'
import { SearchEmptyState } from '@/components/search/search-empty-state'
import { SearchResultRow } from '@/components/search/search-result-row'
import { Card } from '@/components/ui/card'
import { List } from '@/components/ui/list'
import { Screen } from '@/components/ui/screen'
import { SPACING } from '@/config/tokens'
import { useSearchResultsQuery } from '@/hooks/queries/search'

/** Every result of one kind. */
export function SearchResultsScreen({ route: { params } }: ScreenProps<'SearchResults'>) {
  const { t } = useTranslation('search')
  const { searchText } = params
  const kind = params.kind as SearchKind
  const query = useSearchResultsQuery(kind, searchText)
  return (
    <Screen title={t(`kinds.${kind}`)} subtitle={t('resultsFor', { searchText })} isScrollable={false}>
      <List
        query={query}
        gap={SPACING.sm}
        renderItem={result => <Card isList><SearchResultRow result={result} /></Card>}
        emptyState={<SearchEmptyState searchText={searchText} />}
      />
    </Screen>
  )
}
