import type { LocalDate, Weekday } from '@/domain/date'
import { sortBy } from 'es-toolkit/array/sortBy'
import { range } from 'es-toolkit/math/range'
import { listWeekdays } from '@/domain/date'

export const CELL_DURATION_MIN = 30

/** Slots never overlap. */
export interface TimetableSlot {
  subjectId: string
  weekday: Weekday
  startMinute: number
  /** Exclusive, at most 1440. */
  endMinute: number
  room: string
}

export interface TimetableSettings {
  hasWeekend: boolean
  startHour: number
  endHour: number
  /** The agenda shows classes only within the term. null leaves that end open. */
  termStartDate: LocalDate | null
  termEndDate: LocalDate | null
}

export const DEFAULT_TIMETABLE_SETTINGS: TimetableSettings = {
  hasWeekend: false,
  startHour: 8,
  endHour: 18,
  termStartDate: null,
  termEndDate: null,
}

export function isDateInTerm(date: LocalDate, { termStartDate, termEndDate }: TimetableSettings): boolean {
  return date >= (termStartDate ?? date) && date <= (termEndDate ?? date)
}

export interface TimetableLayout {
  weekdays: Weekday[]
  startHour: number
  endHour: number
}

export interface GridCell {
  columnIndex: number
  rowIndex: number
}

/** Widens the configured days and hours where needed, so that no slot is hidden. */
export function computeTimetableLayout(
  settings: TimetableSettings,
  slots: readonly TimetableSlot[],
  weekStartsOn: Weekday,
): TimetableLayout {
  const isVisible = (weekday: Weekday) =>
    settings.hasWeekend || (weekday !== 0 && weekday !== 6) || slots.some(slot => slot.weekday === weekday)
  return {
    weekdays: listWeekdays(weekStartsOn).filter(isVisible),
    startHour: Math.min(settings.startHour, ...slots.map(slot => Math.floor(slot.startMinute / 60))),
    endHour: Math.max(settings.endHour, ...slots.map(slot => Math.ceil(slot.endMinute / 60))),
  }
}

type WeeklyInterval = Pick<TimetableSlot, 'weekday' | 'startMinute' | 'endMinute'>

export function areSlotsOverlapping(first: WeeklyInterval, second: WeeklyInterval): boolean {
  return first.weekday === second.weekday && first.startMinute < second.endMinute && second.startMinute < first.endMinute
}

/** Removes `interval`, splitting a slot that extends beyond it on both sides. */
function eraseInterval(slots: readonly TimetableSlot[], interval: WeeklyInterval): TimetableSlot[] {
  return slots.flatMap((slot) => {
    if (!areSlotsOverlapping(slot, interval))
      return [slot]
    const parts = [{ ...slot, endMinute: interval.startMinute }, { ...slot, startMinute: interval.endMinute }]
    return parts.filter(part => part.startMinute < part.endMinute)
  })
}

/** Adjacent slots of one subject merge, unless that would lose a room. */
function canMergeSlots(first: TimetableSlot, second: TimetableSlot): boolean {
  const isAdjacent = first.endMinute === second.startMinute || second.endMinute === first.startMinute
  const hasRoomConflict = first.room !== '' && second.room !== '' && first.room !== second.room
  return first.subjectId === second.subjectId && first.weekday === second.weekday && isAdjacent && !hasRoomConflict
}

function paintInterval(slots: readonly TimetableSlot[], interval: WeeklyInterval, subjectId: string): TimetableSlot[] {
  const room = slots.find(slot => slot.subjectId === subjectId && areSlotsOverlapping(slot, interval))?.room ?? ''
  const paintedSlot = { ...interval, subjectId, room }
  const otherSlots: TimetableSlot[] = []
  for (const slot of eraseInterval(slots, interval)) {
    if (canMergeSlots(paintedSlot, slot)) {
      paintedSlot.startMinute = Math.min(paintedSlot.startMinute, slot.startMinute)
      paintedSlot.endMinute = Math.max(paintedSlot.endMinute, slot.endMinute)
      paintedSlot.room ||= slot.room
    }
    else {
      otherSlots.push(slot)
    }
  }
  return sortSlots([...otherSlots, paintedSlot])
}

export function sortSlots(slots: readonly TimetableSlot[]): TimetableSlot[] {
  return sortBy(slots, ['weekday', 'startMinute'])
}

/** Touch samples can be several cells apart, so this adds the cells on the line between each pair. */
function interpolateCells(sampledCells: readonly GridCell[]): GridCell[] {
  return sampledCells.flatMap((cell, sampleIndex) => {
    const previousCell = sampledCells[sampleIndex - 1] ?? cell
    const columnDelta = cell.columnIndex - previousCell.columnIndex
    const rowDelta = cell.rowIndex - previousCell.rowIndex
    const stepCount = Math.max(1, Math.abs(columnDelta), Math.abs(rowDelta))
    return range(1, stepCount + 1).map(step => ({
      columnIndex: previousCell.columnIndex + Math.round(columnDelta * step / stepCount),
      rowIndex: previousCell.rowIndex + Math.round(rowDelta * step / stepCount),
    }))
  })
}

function getCellInterval({ columnIndex, rowIndex }: GridCell, layout: TimetableLayout): WeeklyInterval {
  const startMinute = layout.startHour * 60 + rowIndex * CELL_DURATION_MIN
  return { weekday: layout.weekdays[columnIndex]!, startMinute, endMinute: startMinute + CELL_DURATION_MIN }
}

export function findSlotAtCell(slots: readonly TimetableSlot[], cell: GridCell, layout: TimetableLayout) {
  return slots.find(slot => areSlotsOverlapping(slot, getCellInterval(cell, layout)))
}

export interface Brush {
  /** null erases. */
  subjectId: string | null
}

interface Stroke extends Brush {
  sampledCells: readonly GridCell[]
}

export function applyStroke(slots: TimetableSlot[], { subjectId, sampledCells }: Stroke, layout: TimetableLayout) {
  let nextSlots = slots
  for (const cell of interpolateCells(sampledCells)) {
    const interval = getCellInterval(cell, layout)
    nextSlots = subjectId === null ? eraseInterval(nextSlots, interval) : paintInterval(nextSlots, interval, subjectId)
  }
  return nextSlots
}
