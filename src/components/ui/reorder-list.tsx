import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { Gesture } from 'react-native-gesture-handler'
import ReorderableList, { reorderItems, useReorderableDrag } from 'react-native-reorderable-list'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { IconButton } from './button'
import { Icon } from './icon'
import { Row } from './layout'
import { StackingRow } from './stacking-row'

interface ReorderListProps<Item> {
  items: Item[]
  getItemName: (item: Item) => string
  /** The row's content, between the drag handle and the move buttons. */
  renderItem: (item: Item) => ReactNode
  header?: ReactNode
  footer?: ReactNode
  onReorder: (items: Item[]) => void
}

interface ReorderRowProps {
  name: string
  isFirst: boolean
  isLast: boolean
  children: ReactNode
  onMove: (offset: number) => void
}

const MIN_DRAG_DISTANCE = 10

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.sm },
  section: { gap: SPACING.md, paddingBottom: SPACING.md },
  row: { gap: 0, marginBottom: SPACING.sm, borderRadius: RADIUS.lg },
  gapless: { gap: 0 },
  handle: { width: MIN_TOUCH_SIZE, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
})

function ReorderRow({ name, isFirst, isLast, children, onMove }: ReorderRowProps) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const startDrag = useReorderableDrag()
  const moveButtons = (
    <Row style={styles.gapless}>
      <IconButton icon="chevron-up" label={t('actions.moveUp', { name })} isDisabled={isFirst} onPress={() => onMove(-1)} />
      <IconButton icon="chevron-down" label={t('actions.moveDown', { name })} isDisabled={isLast} onPress={() => onMove(1)} />
    </Row>
  )
  return (
    <Row style={[styles.row, { backgroundColor: colors.surface }]}>
      <Pressable aria-hidden style={styles.handle} onPressIn={startDrag}>
        <Icon name="reorder-three" color="textSecondary" />
      </Pressable>
      <StackingRow isFlexible justify="flex-end" trailing={moveButtons} style={styles.gapless}>{children}</StackingRow>
    </Row>
  )
}

/** A list that is reordered by dragging a handle or with buttons, for a `Screen` with `isScrollable={false}`. */
export function ReorderList<Item extends { id: string }>(props: ReorderListProps<Item>) {
  const { items, getItemName, renderItem, header, footer, onReorder } = props
  // The default gesture also claims horizontal swipes, which navigate back on iOS.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE]))
  // A dropped row must render in its new position at once, before the saved order arrives through `items`.
  const [pendingOrder, setPendingOrder] = useState<{ sourceItems: Item[], items: Item[] } | null>(null)
  const displayedItems = pendingOrder?.sourceItems === items ? pendingOrder.items : items

  function moveItem(fromIndex: number, toIndex: number) {
    const reorderedItems = reorderItems(displayedItems, fromIndex, toIndex)
    setPendingOrder({ sourceItems: items, items: reorderedItems })
    onReorder(reorderedItems)
  }

  return (
    <ReorderableList
      data={displayedItems}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <ReorderRow
          name={getItemName(item)}
          isFirst={index === 0}
          isLast={index === displayedItems.length - 1}
          onMove={offset => moveItem(index, index + offset)}
        >
          {renderItem(item)}
        </ReorderRow>
      )}
      ListHeaderComponent={header ? <View style={styles.section}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.section}>{footer}</View> : null}
      contentContainerStyle={styles.content}
      panGesture={panGesture}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      onReorder={({ from, to }) => moveItem(from, to)}
    />
  )
}
