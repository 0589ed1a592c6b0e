import type { GridCell } from '@/domain/school/timetable'
import { useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

// Below the touch slop of both platforms, so that painting activates before the surrounding scroll view does.
const MIN_PAN_DISTANCE = 3

interface PaintGestureOptions {
  isEnabled: boolean
  columnCount: number
  rowCount: number
  columnWidth: number
  rowHeight: number
  /** Called once per stroke, on release. */
  onStrokeEnd: (sampledCells: GridCell[]) => void
}

/** Collects the cells under a drag or a tap. `pendingCells` is the stroke in progress. */
export function usePaintGesture({ isEnabled, columnCount, rowCount, columnWidth, rowHeight, onStrokeEnd }: PaintGestureOptions) {
  const sampledCells = useSharedValue<GridCell[]>([])
  const [pendingCells, setPendingCells] = useState<GridCell[]>([])

  const getCell = ({ x, y }: { x: number, y: number }): GridCell => {
    'worklet'
    return {
      columnIndex: Math.max(0, Math.min(Math.floor(x / columnWidth), columnCount - 1)),
      rowIndex: Math.max(0, Math.min(Math.floor(y / rowHeight), rowCount - 1)),
    }
  }

  const pan = Gesture.Pan()
    .withTestId('timetable-pan')
    .enabled(isEnabled)
    .minDistance(MIN_PAN_DISTANCE)
    .maxPointers(1)
    .onBegin(event => sampledCells.set([getCell(event)]))
    .onUpdate((event) => {
      const cells = sampledCells.get()
      const lastCell = cells[cells.length - 1]
      const cell = getCell(event)
      if (cell.columnIndex !== lastCell?.columnIndex || cell.rowIndex !== lastCell.rowIndex) {
        sampledCells.set([...cells, cell])
        scheduleOnRN(setPendingCells, [...cells, cell])
      }
    })
    .onEnd((event, isReleased) => {
      if (isReleased)
        scheduleOnRN(onStrokeEnd, [...sampledCells.get(), getCell(event)])
    })
    .onFinalize(() => scheduleOnRN(setPendingCells, []))

  const tap = Gesture.Tap()
    .withTestId('timetable-tap')
    .enabled(isEnabled)
    .onStart(event => scheduleOnRN(onStrokeEnd, [getCell(event)]))

  return { gesture: Gesture.Race(pan, tap), pendingCells }
}
