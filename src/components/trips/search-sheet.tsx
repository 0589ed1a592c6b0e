import type { ReactElement, ReactNode } from 'react'
import type { QueryResult } from '@/components/ui/query-state'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { EmptyState } from '@/components/ui/empty-state'
import { Column } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { SearchField } from '@/components/ui/search-field'
import { Sheet } from '@/components/ui/sheet'
import { SPACING } from '@/config/tokens'
import { normalizeText } from '@/domain/text'

interface SearchSheetProps<Item> {
  title: string
  searchLabel: string
  query: QueryResult<readonly Item[]>
  renderItem: (item: Item) => ReactElement
  footer?: ReactNode
  onClose: () => void
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg },
  footer: { padding: SPACING.md },
})

/** A full-height sheet that filters the items of `query` by their `searchText`. */
export function SearchSheet<Item extends { id: string, searchText: string }>(props: SearchSheetProps<Item>) {
  const { title, searchLabel, query, renderItem, footer, onClose } = props
  const { t } = useTranslation('trips')
  const [searchText, setSearchText] = useState('')
  const searchKey = normalizeText(searchText.trim())
  const matchingItems = query.data?.filter(item => normalizeText(item.searchText).includes(searchKey))
  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <Column style={styles.search}><SearchField label={searchLabel} value={searchText} onChange={setSearchText} /></Column>
      <List
        query={{ data: matchingItems, error: query.error }}
        gap={0}
        scrollResetKey={searchKey}
        renderItem={renderItem}
        emptyState={<EmptyState icon="search-outline" title={t('search.emptyTitle')} message={t('search.emptyMessage')} />}
      />
      {Boolean(footer) && <KeyboardStickyView style={styles.footer}>{footer}</KeyboardStickyView>}
    </Sheet>
  )
}
