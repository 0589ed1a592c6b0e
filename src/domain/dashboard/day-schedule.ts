import type { AgendaItem } from '@/domain/agenda/agenda-item'

export const EVENING_START_MINUTE = 18 * 60

const MAX_UNCOLLAPSED_COUNT = 6
const MAX_UNTIMED_WORK_COUNT = 3

/** The first timed item that has not started and is not done. `items` are in time order. */
export function findNextItem(items: readonly AgendaItem[], minuteOfDay: number): AgendaItem | undefined {
  return items.find(({ time, isDone }) => time !== null && time.startMinute >= minuteOfDay && !isDone)
}

export function isItemInProgress({ time }: AgendaItem, minuteOfDay: number): boolean {
  return time !== null && time.startMinute <= minuteOfDay && minuteOfDay < time.endMinute
}

/** Above `MAX_UNCOLLAPSED_COUNT` items, omits ended ones without a `checkTarget`, and the later untimed ones with one. */
export function collapseDayItems(items: readonly AgendaItem[], minuteOfDay: number): readonly AgendaItem[] {
  if (items.length <= MAX_UNCOLLAPSED_COUNT)
    return items
  const omittedItems = items.filter(item => item.checkTarget && item.time === null).slice(MAX_UNTIMED_WORK_COUNT)
  const isOver = ({ time, checkTarget }: AgendaItem) => time !== null && time.endMinute < minuteOfDay && !checkTarget
  return items.filter(item => !isOver(item) && !omittedItems.includes(item))
}
