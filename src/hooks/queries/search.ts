import type { SearchKind, SearchResult } from '@/domain/search/search-result'
import { listSearchableKinds } from '@/domain/search/search-result'
import { useIsJournalLocked } from '@/hooks/journal/use-is-journal-locked'
import { useServices } from '@/hooks/use-services'
import { useSetting } from '@/hooks/use-settings'
import { rootKeys } from '@/lib/query-keys'
import { loadSearchGroups, loadSearchPage } from '@/services/search/search-results'
import { usePagedQuery, useServiceQuery } from './base'

const searchKeys = {
  groups: (kinds: SearchKind[], searchText: string) => [...rootKeys.search, 'groups', kinds, searchText],
  results: (kind: SearchKind, searchText: string) => [...rootKeys.search, 'results', kind, searchText],
}

function useSearchableKinds() {
  return listSearchableKinds({ isStudiesHidden: useSetting('isStudiesHidden'), isJournalLocked: useIsJournalLocked() })
}

export function useSearchGroupsQuery(searchText: string) {
  const kinds = useSearchableKinds()
  const { data, error, isPlaceholderData } = useServiceQuery(
    searchKeys.groups(kinds, searchText),
    context => loadSearchGroups(context, kinds, searchText),
  )
  // When the journal locks, `data` is that of the previous key until the next read.
  return { data: data?.filter(group => kinds.includes(group.id)), error, isPlaceholderData }
}

export function useSearchResultsQuery(kind: SearchKind, searchText: string) {
  const context = useServices()
  const isSearchable = useSearchableKinds().includes(kind)
  const query = usePagedQuery<SearchResult>(
    searchKeys.results(kind, searchText),
    (_database, lastResult) => loadSearchPage(context, kind, searchText, lastResult),
  )
  return { ...query, data: isSearchable ? query.data : [] }
}
