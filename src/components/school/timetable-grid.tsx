import type { Subject } from '@/domain/school/school'
import type { Brush, GridCell, TimetableLayout, TimetableSlot } from '@/domain/school/timetable'
import { compact } from 'es-toolkit/array/compact'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, ScrollView } from 'react-native-gesture-handler'
import { convertMinutesToPoints, HOUR_LABEL_WIDTH, HourGrid, HourGridBlock } from '@/components/ui/hour-grid'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { applyStroke, CELL_DURATION_MIN, findSlotAtCell } from '@/domain/school/timetable'
import { usePaintGesture } from '@/hooks/school/use-paint-gesture'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'

interface TimetableGridProps {
  layout: TimetableLayout
  slots: TimetableSlot[]
  subjects: readonly Subject[]
  /** null scrolls instead of painting. */
  brush: Brush | null
  onChangeSlots: (slots: TimetableSlot[]) => void
  onEditSlot: (slot: TimetableSlot) => void
}

const styles = StyleSheet.create({
  weekdays: { gap: 0, paddingLeft: HOUR_LABEL_WIDTH, paddingRight: SPACING.sm, paddingTop: SPACING.sm },
  canvas: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, borderLeftWidth: 1 },
})

function SlotBlock(
  { slot, subject, layout, onPress }: { slot: TimetableSlot, subject: Subject, layout: TimetableLayout, onPress: () => void },
) {
  const { formatWeekday, formatMinuteOfDay } = useFormatters()
  const timeText = `${formatMinuteOfDay(slot.startMinute)}–${formatMinuteOfDay(slot.endMinute)}`

  return (
    <HourGridBlock
      title={subject.name}
      detail={slot.room}
      accessibilityLabel={compact([subject.name, formatWeekday(slot.weekday), timeText, slot.room]).join(', ')}
      color={subject.color}
      offsetMin={slot.startMinute - layout.startHour * 60}
      durationMin={slot.endMinute - slot.startMinute}
      columnIndex={layout.weekdays.indexOf(slot.weekday)}
      columnCount={layout.weekdays.length}
      onPress={onPress}
    />
  )
}

/** With a brush, touches on the cells paint and the hour labels still scroll. */
export function TimetableGrid({ layout, slots, subjects, brush, onChangeSlots, onEditSlot }: TimetableGridProps) {
  const { weekdays, startHour, endHour } = layout
  const { colors } = useTheme()
  const { formatWeekday } = useFormatters()
  const [canvasWidth, setCanvasWidth] = useState(0)
  const paintCells = (sampledCells: GridCell[]) => brush ? applyStroke(slots, { ...brush, sampledCells }, layout) : slots

  function handleStrokeEnd(sampledCells: GridCell[]) {
    // A tap that moves a few points arrives as a drag within one cell.
    const isTap = sampledCells.every(cell => isEqual(cell, sampledCells[0]))
    const tappedSlot = isTap ? findSlotAtCell(slots, sampledCells[0]!, layout) : undefined
    // Painting a slot with its own subject would change nothing, so that tap edits it.
    if (tappedSlot && tappedSlot.subjectId === brush?.subjectId)
      onEditSlot(tappedSlot)
    else
      onChangeSlots(paintCells(sampledCells))
  }

  const { gesture, pendingCells } = usePaintGesture({
    isEnabled: brush !== null,
    columnCount: weekdays.length,
    rowCount: (endHour - startHour) * 60 / CELL_DURATION_MIN,
    columnWidth: canvasWidth / weekdays.length,
    rowHeight: convertMinutesToPoints(CELL_DURATION_MIN),
    onStrokeEnd: handleStrokeEnd,
  })

  return (
    <>
      <Row aria-hidden style={styles.weekdays}>
        {weekdays.map(weekday => (
          <Text key={weekday} variant="smallBold" maxFontSizeMultiplier={1.2} isCentered isFlexible>
            {formatWeekday(weekday, 'weekdayShort')}
          </Text>
        ))}
      </Row>
      <ScrollView>
        <HourGrid startHour={startHour} endHour={endHour}>
          <GestureDetector gesture={gesture}>
            <View
              testID="timetable-canvas"
              collapsable={false}
              pointerEvents={brush ? 'box-only' : 'auto'}
              style={styles.canvas}
              onLayout={event => setCanvasWidth(event.nativeEvent.layout.width)}
            >
              {weekdays.map(weekday => <View key={weekday} style={[styles.column, { borderColor: colors.fill }]} />)}
              {paintCells(pendingCells).map((slot) => {
                const subject = subjects.find(({ id }) => id === slot.subjectId)
                const key = `${slot.weekday}:${slot.startMinute}`
                return subject && (
                  <SlotBlock key={key} slot={slot} subject={subject} layout={layout} onPress={() => onEditSlot(slot)} />
                )
              })}
            </View>
          </GestureDetector>
        </HourGrid>
      </ScrollView>
    </>
  )
}
