import type { LocalDate } from '@/domain/date'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { List } from '@/components/ui/list'
import { MonthCalendar } from '@/components/ui/month-calendar'
import { Text } from '@/components/ui/text'
import { getMonthRange, toLocalDate } from '@/domain/date'
import { useWorkoutsInRangeQuery } from '@/hooks/queries/workouts'
import { useTodayDate } from '@/hooks/use-clock'
import { useTheme } from '@/hooks/use-theme'
import { WorkoutCard } from './workout-card'

/** A month with its workout days marked, above the workouts of that month or of the selected day. */
export function WorkoutCalendar() {
  const { t } = useTranslation('gym')
  const { colors } = useTheme()
  const todayDate = useTodayDate()
  const [monthDate, setMonthDate] = useState(todayDate)
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null)
  const { data: workouts, error } = useWorkoutsInRangeQuery(getMonthRange(monthDate))
  const marks = Object.fromEntries((workouts ?? []).map(workout => (
    [toLocalDate(workout.startedAt), { label: workout.name, fillColor: colors.accent }]
  )))
  const data = workouts?.filter(workout => selectedDate === null || toLocalDate(workout.startedAt) === selectedDate)

  function changeMonth(date: LocalDate) {
    setMonthDate(date)
    setSelectedDate(null)
  }

  return (
    <List
      query={{ data, error }}
      header={(
        <Card>
          <MonthCalendar
            monthDate={monthDate}
            marks={marks}
            selectedDate={selectedDate}
            maxDate={todayDate}
            onChangeMonth={changeMonth}
            onSelectDate={date => setSelectedDate(date === selectedDate ? null : date)}
          />
        </Card>
      )}
      renderItem={overview => <WorkoutCard overview={overview} />}
      emptyState={(
        <Text color="textSecondary" isCentered>{t(selectedDate ? 'history.emptyDay' : 'history.emptyMonth')}</Text>
      )}
    />
  )
}
