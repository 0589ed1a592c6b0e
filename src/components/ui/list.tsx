import type { FlashListRef } from '@shopify/flash-list'
import type { FetchNextPageOptions } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import type { QueryResult } from './query-state'
import { FlashList } from '@shopify/flash-list'
import { memo, useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/config/tokens'
import { AnimatedCell, CellAnimationContext, useAnimatedItems } from './animated-cell'
import { QueryFallback } from './query-state'

interface ListQuery<Item> extends QueryResult<readonly Item[]> {
  isPlaceholderData?: boolean
  hasNextPage?: boolean
  fetchNextPage?: (options: FetchNextPageOptions) => unknown
}

interface ListProps<Item> {
  /** A plain or paged query. A paged one loads its next page near the end of the list. */
  query: ListQuery<Item>
  /** Rows are recycled, so a row must not keep item-specific state. */
  renderItem: (item: Item, index: number) => ReactElement
  header?: ReactNode
  emptyState: ReactElement
  /** Points between rows. */
  gap?: number
  /** The list scrolls to the top when this changes, such as for a new search. */
  scrollResetKey?: string
}

const NO_ITEMS: readonly never[] = []

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.sm },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
})

/** While the data is that of the previous filter, the empty state is too. It would otherwise report no match too early. */
const RetainedEmptyState = memo(
  ({ children }: { isPlaceholderData?: boolean, children: ReactElement }) => children,
  (_previousProps, { isPlaceholderData = false }) => isPlaceholderData,
)

/** A virtualised list with loading, error and empty states, for a `Screen` with `isScrollable={false}`. */
export function List<Item extends { id: string }>(props: ListProps<Item>) {
  const { query, renderItem, header, emptyState, gap = SPACING.md, scrollResetKey } = props
  const listRef = useRef<FlashListRef<Item>>(null)
  const { items, isAnimationEnabled, disableAnimation } = useAnimatedItems(query.data ?? NO_ITEMS, listRef)

  useEffect(() => {
    listRef.current?.scrollToTop()
  }, [scrollResetKey])

  return (
    <CellAnimationContext value={isAnimationEnabled}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item, index }) => <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>}
        CellRendererComponent={AnimatedCell}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={query.data
          ? <RetainedEmptyState isPlaceholderData={query.isPlaceholderData}>{emptyState}</RetainedEmptyState>
          : <QueryFallback query={query} isFullScreen={!header} />}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={disableAnimation}
        // Cancelling a running refetch would keep the outdated pages.
        onEndReached={() => query.hasNextPage && query.fetchNextPage?.({ cancelRefetch: false })}
      />
    </CellAnimationContext>
  )
}
