import type { ComponentProps } from 'react'
import { chunk } from 'es-toolkit/array/chunk'
import { range } from 'es-toolkit/math/range'
import { SPACING } from '@/config/tokens'
import { Column, Row } from './layout'
import { List } from './list'

type GridListProps<Item extends { id: string }> = ComponentProps<typeof List<Item>> & { columnCount: number }

/** A `List` that lays its items out in rows of `columnCount` equal cells. */
export function GridList<Item extends { id: string }>(props: GridListProps<Item>) {
  const { query: { data, error, hasNextPage, fetchNextPage }, columnCount, renderItem, ...listProps } = props
  const rows = data && chunk(data, columnCount).map((items, rowIndex) => ({ id: String(rowIndex), items }))

  return (
    <List
      {...listProps}
      query={{ data: rows, error, hasNextPage, fetchNextPage }}
      renderItem={({ items }, rowIndex) => (
        <Row align="flex-start" style={{ gap: listProps.gap ?? SPACING.md }}>
          {range(columnCount).map((columnIndex) => {
            const item = items[columnIndex]
            return <Column key={columnIndex} isFlexible>{item && renderItem(item, rowIndex * columnCount + columnIndex)}</Column>
          })}
        </Row>
      )}
    />
  )
}
