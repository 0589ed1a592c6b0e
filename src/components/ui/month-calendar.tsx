import type { DateData } from 'react-native-calendars'
import type { LocalDate } from '@/domain/date'
import { createContext, use } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Calendar } from 'react-native-calendars'
import { MIN_TOUCH_SIZE, RADIUS } from '@/config/tokens'
import { addDaysToDate, getMonthRange, listWeekdays } from '@/domain/date'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useWeekStartsOn } from '@/hooks/use-settings'
import { useTheme } from '@/hooks/use-theme'
import { IconButton } from './button'
import { Row } from './layout'
import { Text } from './text'
import { Touchable } from './touchable'

export interface DayMark {
  /** What the mark means, for screen readers. */
  label: string
  fillColor?: string
  dotColors?: string[]
}

interface MonthCalendarProps {
  /** Any date of the displayed month. */
  monthDate: LocalDate
  marks: Record<LocalDate, DayMark>
  selectedDate?: LocalDate | null
  /** Later dates are disabled. */
  maxDate?: LocalDate
  /** Earlier dates are disabled. */
  minDate?: LocalDate
  onChangeMonth: (monthDate: LocalDate) => void
  onSelectDate: (date: LocalDate) => void
}

// The library memoises its day cells and passes them no custom props.
const CalendarPropsContext = createContext<MonthCalendarProps | null>(null)

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 }
const MAX_DOT_COUNT = 4

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { gap: 0 },
  day: { minHeight: MIN_TOUCH_SIZE, alignSelf: 'stretch', alignItems: 'center' },
  circle: { width: 36, height: 36, justifyContent: 'center', borderWidth: 2, borderRadius: RADIUS.pill },
  dots: { flexDirection: 'row', gap: 2, paddingTop: 2 },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
})

function isDateDisabled(date: LocalDate, { minDate = date, maxDate = date }: MonthCalendarProps): boolean {
  return date < minDate || date > maxDate
}

function DayNumber({ date, fillColor, isSelected }: { date: DateData, fillColor?: string, isSelected: boolean }) {
  const { colors } = useTheme()
  const isToday = useTodayDate() === date.dateString
  const defaultFillColor = isToday ? colors.fill : 'transparent'
  const borderColor = isSelected ? colors.text : 'transparent'
  return (
    <View style={[styles.circle, { backgroundColor: fillColor ?? defaultFillColor, borderColor }]}>
      <Text
        variant={isToday ? 'bodyBold' : 'small'}
        color={fillColor ? 'textInverse' : 'text'}
        maxFontSizeMultiplier={1.3}
        isCentered
      >
        {date.day}
      </Text>
    </View>
  )
}

function DayCell({ date }: { date?: DateData }) {
  const calendarProps = use(CalendarPropsContext)
  const { formatDate } = useFormatters()
  if (!date || !calendarProps)
    return null

  const { label, fillColor, dotColors = [] } = calendarProps.marks[date.dateString] ?? {}
  const isSelected = calendarProps.selectedDate === date.dateString
  return (
    <Touchable
      aria-label={[formatDate(date.dateString, 'long'), label].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={isDateDisabled(date.dateString, calendarProps)}
      style={styles.day}
      onPress={() => calendarProps.onSelectDate(date.dateString)}
    >
      <DayNumber date={date} fillColor={fillColor} isSelected={isSelected} />
      <View style={styles.dots}>
        {dotColors.slice(0, MAX_DOT_COUNT).map((backgroundColor, dotIndex) => (
          <View key={dotIndex} style={[styles.dot, { backgroundColor }]} />
        ))}
      </View>
    </Touchable>
  )
}

function HiddenHeader() {
  return null
}

export function MonthCalendar(props: MonthCalendarProps) {
  const { t } = useTranslation()
  const { formatDate, formatWeekday } = useFormatters()
  const weekStartsOn = useWeekStartsOn()
  const { startDate, endDate } = getMonthRange(props.monthDate)
  const previousMonthDate = addDaysToDate(startDate, -1)
  const nextMonthDate = addDaysToDate(endDate, 1)

  return (
    <View>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('calendar.previousMonth')}
          isDisabled={isDateDisabled(previousMonthDate, props)}
          isRepeatable
          onPress={() => props.onChangeMonth(previousMonthDate)}
        />
        <Text role="heading" variant="subheading" isCentered isFlexible>{formatDate(startDate, 'month')}</Text>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.nextMonth')}
          isDisabled={isDateDisabled(nextMonthDate, props)}
          isRepeatable
          onPress={() => props.onChangeMonth(nextMonthDate)}
        />
      </Row>
      <Row aria-hidden style={styles.weekdays}>
        {listWeekdays(weekStartsOn).map(weekday => (
          <Text key={weekday} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} isCentered isFlexible>
            {formatWeekday(weekday, 'weekdayShort')}
          </Text>
        ))}
      </Row>
      <CalendarPropsContext value={props}>
        <Calendar
          key={startDate}
          current={startDate}
          firstDay={weekStartsOn}
          hideExtraDays
          customHeader={HiddenHeader}
          dayComponent={DayCell}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </CalendarPropsContext>
    </View>
  )
}
