import type { MinuteRange } from './agenda-item'
import { minutesInDay } from 'date-fns/constants'
import { sortBy } from 'es-toolkit/array/sortBy'

/** A shorter item is drawn this long, so that it can be read and tapped. */
const MIN_BLOCK_DURATION_MIN = 30

export interface TimelineBlock<Item> extends MinuteRange {
  item: Item
  columnIndex: number
  columnCount: number
}

function getDrawnRange(time: MinuteRange): MinuteRange {
  const startMinute = Math.min(time.startMinute, minutesInDay - MIN_BLOCK_DURATION_MIN)
  return { startMinute, endMinute: Math.max(time.endMinute, startMinute + MIN_BLOCK_DURATION_MIN) }
}

/** Places each timed item in the first free column. Items that overlap, directly or through others, share the width. */
export function layOutTimeline<Item extends { time: MinuteRange | null }>(items: readonly Item[]): TimelineBlock<Item>[] {
  const entries = items.flatMap(item => item.time ? [{ item, ...getDrawnRange(item.time) }] : [])
  let columnEndMinutes: number[] = []
  const placements = sortBy(entries, ['startMinute']).map((entry) => {
    // Without an overlap, a new group starts. Earlier placements keep the array of their own group.
    if (columnEndMinutes.every(endMinute => endMinute <= entry.startMinute))
      columnEndMinutes = []
    const freeIndex = columnEndMinutes.findIndex(endMinute => endMinute <= entry.startMinute)
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex
    columnEndMinutes[columnIndex] = entry.endMinute
    return { entry, columnIndex, groupColumns: columnEndMinutes }
  })
  return placements.map(({ entry, columnIndex, groupColumns }) => ({ ...entry, columnIndex, columnCount: groupColumns.length }))
}
