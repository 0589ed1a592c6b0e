import type { LocalDate } from '@/domain/date'
import type { HabitStatus } from '@/domain/habits/habit'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Row } from '@/components/ui/layout'
import { getTrailingRange, listDates } from '@/domain/date'
import { findRangeOnDate, getFirstDate, getLogCount, HEAT_MAP_DAY_COUNT, isPartialDay } from '@/domain/habits/habit'
import { useTodayDate } from '@/hooks/use-clock'
import { useTheme } from '@/hooks/use-theme'

const PARTIAL_ALPHA_HEX = '66'

const styles = StyleSheet.create({
  map: { gap: 2 },
  cell: { flex: 1, height: 18, borderRadius: 3 },
  skippedCell: { height: 4 },
})

export function RecentDaysStrip({ status: { habit, habitLogs, skips } }: { status: HabitStatus }) {
  const { t } = useTranslation('habits')
  const theme = useTheme()
  const dates = listDates(getTrailingRange(useTodayDate(), HEAT_MAP_DAY_COUNT))
  const days = dates.map(date => ({ date, count: getLogCount(habitLogs, date) }))
  const habitColor = theme.swatches[habit.color]
  const isSkipped = (date: LocalDate) => habit.kind === 'habit' && findRangeOnDate(skips, date) !== undefined
  const loggedDayCount = days.filter(day => day.count > 0).length

  /** An anti-habit fills its days without a relapse. */
  function getCellColor(date: LocalDate, count: number) {
    if (habit.kind === 'anti')
      return count === 0 && date >= getFirstDate(habit) ? habitColor : theme.colors.fill
    if (count === 0)
      return theme.colors.fill
    return isPartialDay(habit, { date, count }) ? `${habitColor}${PARTIAL_ALPHA_HEX}` : habitColor
  }

  return (
    <Row
      accessible
      role="img"
      aria-label={t(`heatMap.${habit.kind}`, { loggedDayCount, dayCount: HEAT_MAP_DAY_COUNT })}
      style={styles.map}
    >
      {days.map(({ date, count }) => (
        <View
          key={date}
          style={[
            styles.cell,
            count === 0 && isSkipped(date) && styles.skippedCell,
            { backgroundColor: getCellColor(date, count) },
          ]}
        />
      ))}
    </Row>
  )
}
