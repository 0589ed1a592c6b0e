import type { HabitDaySelection } from './habit-day-sheet'
import type { DayMark } from '@/components/ui/month-calendar'
import type { LocalDate } from '@/domain/date'
import type { StoredHabit } from '@/domain/habits/habit'
import type { HabitDays } from '@/services/habits/habit-days'
import { compact } from 'es-toolkit/array/compact'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { Card, Divider } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { Metric } from '@/components/ui/metric'
import { MonthCalendar } from '@/components/ui/month-calendar'
import { QueryState } from '@/components/ui/query-state'
import { Text } from '@/components/ui/text'
import { getMonthRange, listDates } from '@/domain/date'
import { mapMetPeriodsByDate } from '@/domain/habits/day-status'
import { findRangeOnDate, getLogCount, isPartialDay } from '@/domain/habits/habit'
import { useHabitFormatters } from '@/hooks/habits/use-habit-formatters'
import { useAddHabitCountMutation, useHabitCalendar, useHabitMonthQuery } from '@/hooks/queries/habits'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useSelectedDate } from '@/hooks/use-selected-date'
import { useTheme } from '@/hooks/use-theme'
import { HabitDaySheet } from './habit-day-sheet'

const NO_DAYS: HabitDays = { habitLogs: [], skips: [], notes: [] }
const MET_PERIOD_ALPHA_HEX = '29'

function useDayMarks(habit: StoredHabit, days: HabitDays, monthDate: LocalDate): Record<LocalDate, DayMark> {
  const { t } = useTranslation('habits')
  const { colors, swatches } = useTheme()
  const { formatCount } = useHabitFormatters()
  const monthRange = getMonthRange(monthDate)
  const metPeriodByDate = mapMetPeriodsByDate({ habit, ...days, ...useHabitCalendar() }, monthRange)
  const markColor = habit.kind === 'anti' ? colors.danger : swatches[habit.color]
  const skips = habit.kind === 'anti' ? [] : days.skips

  function createMark(date: LocalDate): DayMark {
    const count = getLogCount(days.habitLogs, date)
    const isFilled = count > 0 && !isPartialDay(habit, { date, count })
    const skip = isFilled ? undefined : findRangeOnDate(skips, date)
    const metPeriod = metPeriodByDate.get(date)
    const hasNote = days.notes.some(note => note.date === date)
    const labels = [
      count > 0 && formatCount(habit, count),
      skip && t(`skipReasons.${skip.reason}`),
      metPeriod && t(`metPeriods.${metPeriod}`),
      hasNote && t('day.note'),
    ]
    return {
      label: compact(labels).join(', '),
      fillColor: isFilled ? markColor : undefined,
      dotColors: compact([count > 0 && !isFilled && markColor, hasNote && colors.textSecondary]),
      backgroundColor: metPeriod && `${markColor}${MET_PERIOD_ALPHA_HEX}`,
      isStruckThrough: skip !== undefined,
    }
  }

  return Object.fromEntries(listDates(monthRange).map(date => [date, createMark(date)]))
}

function SelectedDay({ habit, date, days }: HabitDaySelection & { days: HabitDays }) {
  const { t } = useTranslation('habits')
  const { formatRelativeDate } = useFormatters()
  const { formatCount } = useHabitFormatters()
  const addHabitCountMutation = useAddHabitCountMutation()
  const [editedDay, setEditedDay] = useState<HabitDaySelection | null>(null)
  const dayCount = getLogCount(days.habitLogs, date)
  const skip = habit.kind === 'anti' ? undefined : findRangeOnDate(days.skips, date)
  const dateText = formatRelativeDate(date, useTodayDate())
  const addCount = (count: number) => addHabitCountMutation.mutate({ habitId: habit.id, date, count })

  return (
    <>
      <Row>
        <Metric title={dateText} value={formatCount(habit, dayCount)} detail={skip && t(`skipReasons.${skip.reason}`)} />
        <IconButton
          icon="remove"
          label={t('decrementDay', { date: dateText })}
          isFilled
          isDisabled={dayCount === 0}
          isRepeatable
          onPress={() => addCount(-habit.step)}
        />
        <IconButton
          icon="add"
          label={t('incrementDay', { date: dateText })}
          isFilled
          isRepeatable
          onPress={() => addCount(habit.step)}
        />
      </Row>
      <ListRow
        title={t(`day.edit.${habit.kind}`)}
        subtitle={days.notes.find(note => note.date === date)?.text}
        hasChevron
        onPress={() => setEditedDay({ habit, date })}
      />
      {editedDay && <HabitDaySheet {...editedDay} onClose={() => setEditedDay(null)} />}
    </>
  )
}

/** A month of logs. The controls that correct the selected day are above it, so that a small screen shows both. */
export function HabitCalendarCard({ habit }: { habit: StoredHabit }) {
  const { t } = useTranslation('habits')
  const todayDate = useTodayDate()
  const [date, setDate] = useSelectedDate()
  const query = useHabitMonthQuery(habit.id, date)
  const marks = useDayMarks(habit, query.data ?? NO_DAYS, date)

  return (
    <Card>
      <QueryState query={query}>{days => <SelectedDay habit={habit} date={date} days={days} />}</QueryState>
      <Divider />
      <MonthCalendar
        monthDate={date}
        selectedDate={date}
        maxDate={todayDate}
        marks={marks}
        onChangeMonth={setDate}
        onSelectDate={setDate}
      />
      {habit.period !== 'daily' && <Text variant="small" color="textSecondary">{t(`metPeriodHints.${habit.period}`)}</Text>}
    </Card>
  )
}
