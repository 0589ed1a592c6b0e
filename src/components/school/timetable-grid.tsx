import type { Weekday } from '@/domain/date'
import type { Subject } from '@/domain/school/school'
import type { Brush, GridCell, TimetableLayout, TimetableSlot } from '@/domain/school/timetable'
import { compact } from 'es-toolkit/array/compact'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, ScrollView } from 'react-native-gesture-handler'
import { convertMinutesToPoints, HOUR_LABEL_WIDTH, HourGrid, HourGridBlock } from '@/components/ui/hour-grid'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { RADIUS, SPACING } from '@/config/tokens'
import { applyStroke, areSlotsOverlapping, CELL_DURATION_MIN, findSlotAtCell, hasCommonWeek } from '@/domain/school/timetable'
import { usePaintGesture } from '@/hooks/school/use-paint-gesture'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'

interface TimetableGridProps {
  layout: TimetableLayout
  slots: TimetableSlot[]
  subjects: readonly Subject[]
  /** null when today is not in the shown term and week. */
  todayWeekday: Weekday | null
  /** null scrolls instead of painting. */
  brush: Brush | null
  onChangeSlots: (slots: TimetableSlot[]) => void
  onEditSlot: (slot: TimetableSlot) => void
}

const styles = StyleSheet.create({
  weekdays: { gap: 0, paddingLeft: HOUR_LABEL_WIDTH, paddingRight: SPACING.sm, paddingTop: SPACING.sm },
  weekday: { flex: 1, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
  canvas: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, borderLeftWidth: 1 },
})

interface SlotBlockProps extends Pick<TimetableGridProps, 'layout' | 'todayWeekday' | 'onEditSlot'> {
  slot: TimetableSlot
  subject: Subject
  visibleSlots: readonly TimetableSlot[]
}

/** A slot shares its column with a visible slot of the other week at the same time. */
function SlotBlock({ slot, subject, visibleSlots, layout, todayWeekday, onEditSlot }: SlotBlockProps) {
  const { weekday, week, startMinute, endMinute, room } = slot
  const { t } = useTranslation('school')
  const { formatWeekday, formatMinuteOfDay } = useFormatters()
  const isHalfWidth = visibleSlots.some(other => other !== slot && areSlotsOverlapping(other, { ...slot, week: null }))
  const subcolumnCount = isHalfWidth ? 2 : 1
  const subcolumnIndex = isHalfWidth && week === 'B' ? 1 : 0
  const labelParts = [
    subject.name,
    weekday === todayWeekday && t('dates.today'),
    formatWeekday(weekday),
    week && t('timetable.week', { week }),
    `${formatMinuteOfDay(startMinute)}–${formatMinuteOfDay(endMinute)}`,
    room,
  ]

  return (
    <HourGridBlock
      title={subject.name}
      detail={compact([week, room]).join(' · ')}
      accessibilityLabel={compact(labelParts).join(', ')}
      color={subject.color}
      offsetMin={startMinute - layout.startHour * 60}
      durationMin={endMinute - startMinute}
      columnIndex={layout.weekdays.indexOf(weekday) * subcolumnCount + subcolumnIndex}
      columnCount={layout.weekdays.length * subcolumnCount}
      onPress={() => onEditSlot(slot)}
    />
  )
}

function WeekdayLabel({ weekday, isToday }: { weekday: Weekday, isToday: boolean }) {
  const { colors } = useTheme()
  const { formatWeekday } = useFormatters()
  return (
    <View style={[styles.weekday, isToday && { backgroundColor: colors.text }]}>
      <Text variant="smallBold" color={isToday ? 'textInverse' : 'text'} maxFontSizeMultiplier={1.2} isCentered>
        {formatWeekday(weekday, 'weekdayShort')}
      </Text>
    </View>
  )
}

function WeekdayColumn({ isToday }: { isToday: boolean }) {
  const { colors } = useTheme()
  return <View style={[styles.column, { borderColor: colors.fill }, isToday && { backgroundColor: colors.accentTint }]} />
}

/** With a brush, touches on the cells paint and the hour labels still scroll. */
export function TimetableGrid({ layout, slots, subjects, todayWeekday, brush, onChangeSlots, onEditSlot }: TimetableGridProps) {
  const { weekdays, startHour, endHour } = layout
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
  const visibleSlots = paintCells(pendingCells).filter(slot => hasCommonWeek(slot, layout))

  return (
    <>
      <Row aria-hidden style={styles.weekdays}>
        {weekdays.map(weekday => <WeekdayLabel key={weekday} weekday={weekday} isToday={weekday === todayWeekday} />)}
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
              {weekdays.map(weekday => <WeekdayColumn key={weekday} isToday={weekday === todayWeekday} />)}
              {visibleSlots.map((slot) => {
                const subject = subjects.find(({ id }) => id === slot.subjectId)
                return subject && (
                  <SlotBlock
                    key={`${slot.weekday}:${slot.week}:${slot.startMinute}`}
                    slot={slot}
                    subject={subject}
                    visibleSlots={visibleSlots}
                    layout={layout}
                    todayWeekday={todayWeekday}
                    onEditSlot={onEditSlot}
                  />
                )
              })}
            </View>
          </GestureDetector>
        </HourGrid>
      </ScrollView>
    </>
  )
}
