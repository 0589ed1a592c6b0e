import type { SearchGroup } from '@/domain/search/search-result'
import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SearchEmptyState } from '@/components/search/search-empty-state'
import { SearchResultRow } from '@/components/search/search-result-row'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { List } from '@/components/ui/list'
import { Screen } from '@/components/ui/screen'
import { SearchField } from '@/components/ui/search-field'
import { SectionHeader } from '@/components/ui/section-header'
import { Toolbar } from '@/components/ui/toolbar'
import { useSearchGroupsQuery } from '@/hooks/queries/search'
import { useAppNavigation } from '@/hooks/use-app-navigation'

function ResultGroup({ group: { id: kind, results, hasMore }, searchText }: { group: SearchGroup, searchText: string }) {
  const { t } = useTranslation('search')
  const navigation = useAppNavigation()
  const title = t(`kinds.${kind}`)
  return (
    <>
      <SectionHeader title={title}>
        {hasMore && (
          <Button
            label={t('actions.seeAll')}
            accessibilityLabel={`${t('actions.seeAll')}: ${title}`}
            variant="ghost"
            isCompact
            onPress={() => navigation.navigate('SearchResults', { kind, searchText })}
          />
        )}
      </SectionHeader>
      <Card isList>{results.map(result => <SearchResultRow key={result.id} result={result} />)}</Card>
    </>
  )
}

export function SearchScreen() {
  const { t } = useTranslation('search')
  const [typedText, setTypedText] = useState('')
  const searchText = useDeferredValue(typedText)
  const query = useSearchGroupsQuery(searchText)
  return (
    <Screen title={t('title')} isScrollable={false}>
      <Toolbar><SearchField label={t('field')} value={typedText} autoFocus onChange={setTypedText} /></Toolbar>
      <List
        query={query}
        scrollResetKey={searchText}
        renderItem={group => <ResultGroup group={group} searchText={searchText} />}
        emptyState={<SearchEmptyState searchText={searchText} />}
      />
    </Screen>
  )
}
