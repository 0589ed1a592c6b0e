import type { SqlExecutor } from '@/db/database'
import type { HabitCalendar } from '@/domain/habits/habit'
import type { HabitOutcome } from '@/domain/review/habit-outcomes'
import type { ReviewPeriod } from '@/domain/review/review-period'
import { countBy } from 'es-toolkit/array/countBy'
import { listHabitRecords } from '@/db/habits/habit-records'
import { listHabits } from '@/db/habits/habits'
import { listDates } from '@/domain/date'
import { formatDayIndex, getPeriodBoundary, listRuleSpans, toDayIndex } from '@/domain/habits/period'
import { countOutcomes, listHabitOutcomes } from '@/domain/review/habit-outcomes'

/** Includes archived habits, so that archiving one leaves earlier reviews unchanged. */
export async function loadHabitReview(executor: SqlExecutor, period: ReviewPeriod, calendar: HabitCalendar) {
  const dateRange = { startDate: period.previous.startDate, endDate: period.current.endDate }
  const habits = [...await listHabits(executor, { isArchived: false }), ...await listHabits(executor, { isArchived: true })]
  const starts = habits.map((habit) => {
    const startIndex = getPeriodBoundary(listRuleSpans(habit), toDayIndex(dateRange.startDate), calendar.weekStartsOn)
    return { habitId: habit.id, startDate: formatDayIndex(startIndex) }
  })
  const records = await listHabitRecords(executor, starts, dateRange.endDate)
  const outcomeLists = habits.map((habit, index) => listHabitOutcomes({ habit, ...records[index]!, ...calendar }, dateRange))
  const allOutcomes = outcomeLists.flat()
  const metCountByDay = countBy(allOutcomes.filter(outcome => outcome.isMet), outcome => outcome.dayIndex)
  const compareCounts = (outcomes: HabitOutcome[]) =>
    ({ current: countOutcomes(outcomes, period.current), previous: countOutcomes(outcomes, period.previous) })

  return {
    ...compareCounts(allOutcomes),
    dailyMetCounts: listDates(period.calendarRange).map(date => metCountByDay[toDayIndex(date)] ?? 0),
    habits: habits
      .map(({ id, name, color }, index) => ({ id, name, color, ...compareCounts(outcomeLists[index]!) }))
      .filter(habit => habit.current.dueCount > 0),
  }
}
