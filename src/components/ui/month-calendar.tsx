import type { LocalDate } from '@/domain/date'
import { chunk } from 'es-toolkit/array/chunk'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/config/tokens'
import { addDaysToDate, getMonthRange, getWeekRange, isDateInRange, listDates, listWeekdays } from '@/domain/date'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useWeekStartsOn } from '@/hooks/use-settings'
import { useTheme } from '@/hooks/use-theme'
import { IconButton } from './button'
import { Column, Row } from './layout'
import { Text } from './text'
import { Touchable } from './touchable'

export interface DayMark {
  /** What the mark means, for screen readers. */
  label: string
  fillColor?: string
  dotColors?: string[]
  /** Fills the whole cell, so that consecutive dates form a band. */
  backgroundColor?: string
  isStruckThrough?: boolean
}

interface MonthCalendarProps {
  /** Any date of the displayed month. */
  monthDate: LocalDate
  marks: Record<LocalDate, DayMark>
  selectedDate?: LocalDate | null
  /** Later dates are disabled. */
  maxDate?: LocalDate
  /** Receives today for the current month, and otherwise the nearest date of the month. */
  onChangeMonth: (monthDate: LocalDate) => void
  onSelectDate: (date: LocalDate) => void
}

const MAX_DOT_COUNT = 4

const styles = StyleSheet.create({
  // The negative margin gives each day the width of a touch target in a card on a screen of 360 points.
  week: { gap: 0, marginVertical: 1, marginHorizontal: -SPACING.sm },
  day: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', paddingTop: 3 },
  circle: { width: 36, height: 36, justifyContent: 'center', borderWidth: 2, borderRadius: RADIUS.pill },
  struckThrough: { textDecorationLine: 'line-through' },
  dots: { flexDirection: 'row', gap: 2, height: 6, paddingTop: 1 },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
})

function isDateDisabled(date: LocalDate, { maxDate = date }: MonthCalendarProps): boolean {
  return date > maxDate
}

function DayNumber({ date, mark, isSelected }: { date: LocalDate, mark?: DayMark, isSelected: boolean }) {
  const { fillColor, isStruckThrough } = mark ?? {}
  const { colors } = useTheme()
  const isToday = useTodayDate() === date
  const defaultFillColor = isToday ? colors.fill : 'transparent'
  const borderColor = isSelected ? colors.text : 'transparent'
  return (
    <View style={[styles.circle, { backgroundColor: fillColor ?? defaultFillColor, borderColor }]}>
      <Text
        variant={isToday ? 'bodyBold' : 'small'}
        color={fillColor ? 'textInverse' : 'text'}
        maxFontSizeMultiplier={1.3}
        isCentered
        style={isStruckThrough && styles.struckThrough}
      >
        {Number(date.slice(-2))}
      </Text>
    </View>
  )
}

function DayCell({ date, ...calendarProps }: MonthCalendarProps & { date: LocalDate }) {
  const { formatDate } = useFormatters()
  const mark = calendarProps.marks[date]
  const { label, backgroundColor, dotColors = [] } = mark ?? {}
  const isSelected = calendarProps.selectedDate === date
  return (
    <Touchable
      aria-label={[formatDate(date, 'long'), label].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={isDateDisabled(date, calendarProps)}
      style={[styles.day, { backgroundColor }]}
      onPress={() => calendarProps.onSelectDate(date)}
    >
      <DayNumber date={date} mark={mark} isSelected={isSelected} />
      <View style={styles.dots}>
        {dotColors.slice(0, MAX_DOT_COUNT).map((backgroundColor, dotIndex) => (
          <View key={dotIndex} style={[styles.dot, { backgroundColor }]} />
        ))}
      </View>
    </Touchable>
  )
}

export function MonthCalendar(props: MonthCalendarProps) {
  const { t } = useTranslation()
  const { formatDate, formatWeekday } = useFormatters()
  const todayDate = useTodayDate()
  const weekStartsOn = useWeekStartsOn()
  const { startDate, endDate } = getMonthRange(props.monthDate)
  const previousMonthDate = addDaysToDate(startDate, -1)
  const nextMonthDate = addDaysToDate(endDate, 1)
  const weeks = chunk(listDates({
    startDate: getWeekRange(startDate, weekStartsOn).startDate,
    endDate: getWeekRange(endDate, weekStartsOn).endDate,
  }), 7)
  const changeMonth = (date: LocalDate) => props.onChangeMonth(isDateInRange(todayDate, getMonthRange(date)) ? todayDate : date)

  return (
    <View>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('calendar.previousMonth')}
          isRepeatable
          onPress={() => changeMonth(previousMonthDate)}
        />
        <Text role="heading" variant="subheading" isCentered isFlexible>{formatDate(startDate, 'month')}</Text>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.nextMonth')}
          isDisabled={isDateDisabled(nextMonthDate, props)}
          isRepeatable
          onPress={() => changeMonth(nextMonthDate)}
        />
      </Row>
      <Row aria-hidden style={styles.week}>
        {listWeekdays(weekStartsOn).map(weekday => (
          <Text key={weekday} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} isCentered isFlexible>
            {formatWeekday(weekday, 'weekdayShort')}
          </Text>
        ))}
      </Row>
      {weeks.map(weekDates => (
        <Row key={weekDates[0]} align="flex-start" style={styles.week}>
          {weekDates.map(date => (
            <Column key={date} isFlexible>{date >= startDate && date <= endDate && <DayCell date={date} {...props} />}</Column>
          ))}
        </Row>
      ))}
    </View>
  )
}
