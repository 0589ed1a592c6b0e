import type { Weekday } from '@/domain/date'
import { sortBy } from 'es-toolkit/array/sortBy'
import { range } from 'es-toolkit/math/range'
import { listWeekdays } from '@/domain/date'

export const CELL_DURATION_MIN = 30

export const ROTATION_WEEKS = ['A', 'B'] as const
export type RotationWeek = typeof ROTATION_WEEKS[number]

/** The slots of one term and week never overlap. */
export interface TimetableSlot {
  subjectId: string
  weekday: Weekday
  /** null is both weeks. */
  week: RotationWeek | null
  startMinute: number
  /** Exclusive, at most 1440. */
  endMinute: number
  room: string
}

export interface TimetableSettings {
  hasWeekend: boolean
  startHour: number
  endHour: number
  /** Applies to every class. null is no reminder. */
  reminderLeadMin: number | null
}

export const DEFAULT_TIMETABLE_SETTINGS: TimetableSettings = {
  hasWeekend: false,
  startHour: 8,
  endHour: 18,
  reminderLeadMin: null,
}

export interface TimetableLayout {
  /** The week that is shown and painted. null is both. */
  week: RotationWeek | null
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
  week: RotationWeek | null,
): TimetableLayout {
  const isVisible = (weekday: Weekday) =>
    settings.hasWeekend || (weekday !== 0 && weekday !== 6) || slots.some(slot => slot.weekday === weekday)
  return {
    week,
    weekdays: listWeekdays(weekStartsOn).filter(isVisible),
    startHour: Math.min(settings.startHour, ...slots.map(slot => Math.floor(slot.startMinute / 60))),
    endHour: Math.max(settings.endHour, ...slots.map(slot => Math.ceil(slot.endMinute / 60))),
  }
}

type WeeklyInterval = Pick<TimetableSlot, 'weekday' | 'week' | 'startMinute' | 'endMinute'>

export function hasCommonWeek(first: Pick<TimetableSlot, 'week'>, second: Pick<TimetableSlot, 'week'>): boolean {
  return first.week === null || second.week === null || first.week === second.week
}

export function areSlotsOverlapping(first: WeeklyInterval, second: WeeklyInterval): boolean {
  const hasCommonMinute = first.startMinute < second.endMinute && second.startMinute < first.endMinute
  return first.weekday === second.weekday && hasCommonWeek(first, second) && hasCommonMinute
}

/** Adjacent slots of one subject merge, unless that would lose a room. */
function canMergeSlots(first: TimetableSlot, second: TimetableSlot): boolean {
  const isAdjacent = first.endMinute === second.startMinute || second.endMinute === first.startMinute
  const hasRoomConflict = first.room !== '' && second.room !== '' && first.room !== second.room
  const isSameDay = first.weekday === second.weekday && first.week === second.week
  return first.subjectId === second.subjectId && isSameDay && isAdjacent && !hasRoomConflict
}

/** Adds `newSlot`, which overlaps none of `slots`, and merges it with its neighbours. */
function addSlot(slots: readonly TimetableSlot[], newSlot: TimetableSlot): TimetableSlot[] {
  const mergedSlot = { ...newSlot }
  const otherSlots: TimetableSlot[] = []
  for (const slot of slots) {
    if (canMergeSlots(mergedSlot, slot)) {
      mergedSlot.startMinute = Math.min(mergedSlot.startMinute, slot.startMinute)
      mergedSlot.endMinute = Math.max(mergedSlot.endMinute, slot.endMinute)
      mergedSlot.room ||= slot.room
    }
    else {
      otherSlots.push(slot)
    }
  }
  return sortSlots([...otherSlots, mergedSlot])
}

/** The part of a slot of both weeks that remains in the other week when `interval` is erased from one. */
function getOtherWeekPart(slot: TimetableSlot, interval: WeeklyInterval): TimetableSlot {
  return {
    ...slot,
    week: interval.week === 'A' ? 'B' : 'A',
    startMinute: Math.max(slot.startMinute, interval.startMinute),
    endMinute: Math.min(slot.endMinute, interval.endMinute),
  }
}

/** Removes `interval`, splitting a slot that extends beyond it. */
function eraseInterval(slots: readonly TimetableSlot[], interval: WeeklyInterval): TimetableSlot[] {
  const remainingSlots = slots.flatMap((slot) => {
    if (!areSlotsOverlapping(slot, interval))
      return [slot]
    const parts = [{ ...slot, endMinute: interval.startMinute }, { ...slot, startMinute: interval.endMinute }]
    return parts.filter(part => part.startMinute < part.endMinute)
  })
  return slots
    .filter(slot => interval.week !== null && slot.week === null && areSlotsOverlapping(slot, interval))
    .map(slot => getOtherWeekPart(slot, interval))
    .reduce(addSlot, remainingSlots)
}

function paintInterval(slots: TimetableSlot[], interval: WeeklyInterval, subjectId: string): TimetableSlot[] {
  const ownSlot = slots.find(slot => slot.subjectId === subjectId && areSlotsOverlapping(slot, interval))
  // Painting one week of the subject's own slot would only split that slot in two.
  if (interval.week !== null && ownSlot?.week === null)
    return slots
  return addSlot(eraseInterval(slots, interval), { ...interval, subjectId, room: ownSlot?.room ?? '' })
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
  return { weekday: layout.weekdays[columnIndex]!, week: layout.week, startMinute, endMinute: startMinute + CELL_DURATION_MIN }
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
