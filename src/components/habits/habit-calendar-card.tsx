import type { DayMark } from '@/components/ui/month-calendar'
import type { StoredHabit } from '@/domain/habits/habit'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { Card, Divider } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { Metric } from '@/components/ui/metric'
import { MonthCalendar } from '@/components/ui/month-calendar'
import { getMonthRange } from '@/domain/date'
import { getLogCount, isPartialDay } from '@/domain/habits/habit'
import { useAddHabitLogMutation, useDeleteHabitLogMutation, useHabitLogRangeQuery } from '@/hooks/queries/habits'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useSelectedDate } from '@/hooks/use-selected-date'
import { useTheme } from '@/hooks/use-theme'

/** A month of logs. The stepper that corrects the selected day is above it, so that a small screen shows both. */
export function HabitCalendarCard({ habit }: { habit: StoredHabit }) {
  const { t } = useTranslation('habits')
  const { colors, swatches } = useTheme()
  const { formatRelativeDate } = useFormatters()
  const todayDate = useTodayDate()
  const addHabitLogMutation = useAddHabitLogMutation()
  const deleteHabitLogMutation = useDeleteHabitLogMutation()
  const [date, setDate] = useSelectedDate()
  const { data: monthLogs = [] } = useHabitLogRangeQuery(habit.id, getMonthRange(date))
  const selectedCount = getLogCount(monthLogs, date)
  const dateText = formatRelativeDate(date, todayDate)
  const markColor = habit.kind === 'anti' ? colors.danger : swatches[habit.color]

  function createMark(count: number): DayMark {
    const label = t(`dayCounts.${habit.kind}`, { count })
    return isPartialDay(habit, count) ? { label, dotColors: [markColor] } : { label, fillColor: markColor }
  }

  return (
    <Card>
      <Row>
        <Metric title={dateText} value={t(`dayCounts.${habit.kind}`, { count: selectedCount })} />
        <IconButton
          icon="remove"
          label={t('decrementDay', { date: dateText })}
          isFilled
          isDisabled={selectedCount === 0}
          isRepeatable
          onPress={() => deleteHabitLogMutation.mutate({ habitId: habit.id, date })}
        />
        <IconButton
          icon="add"
          label={t('incrementDay', { date: dateText })}
          isFilled
          isRepeatable
          onPress={() => addHabitLogMutation.mutate({ habitId: habit.id, date })}
        />
      </Row>
      <Divider />
      <MonthCalendar
        monthDate={date}
        selectedDate={date}
        maxDate={todayDate}
        marks={Object.fromEntries(monthLogs.map(log => [log.date, createMark(log.count)]))}
        onChangeMonth={setDate}
        onSelectDate={setDate}
      />
    </Card>
  )
}
