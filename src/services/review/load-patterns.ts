import type { SqlExecutor } from '@/db/database'
import type { DateRange } from '@/domain/date'
import type { MoodFactor, MoodPattern } from '@/domain/review/mood-patterns'
import type { ServiceContext } from '@/services/dependencies'
import { listSourceAmounts } from '@/db/goals/goal-history'
import { listHabitRecords } from '@/db/habits/habit-records'
import { listHabits } from '@/db/habits/habits'
import { listDailyMoods } from '@/db/journal/entries'
import { listGroupResults } from '@/db/review/group-results'
import { addDaysToDate, getTrailingRange, toInstant, toLocalDate } from '@/domain/date'
import { findRangeOnDate, getFirstDate, isPartialDay } from '@/domain/habits/habit'
import { findMoodPatterns, PATTERN_DAY_COUNT } from '@/domain/review/mood-patterns'
import { getTodayDate } from '@/services/calendar'

async function loadSessionFactor(executor: SqlExecutor, kind: 'workout' | 'study', dateRange: DateRange): Promise<MoodFactor> {
  const sessions = await listSourceAmounts(executor, kind === 'workout' ? 'workouts' : 'study', toInstant(dateRange.startDate))
  const dates = new Set(sessions.map(session => toLocalDate(session.startedAt)))
  return { id: kind, kind, isPresentOn: date => dates.has(date) }
}

async function loadAppLimitFactors(executor: SqlExecutor, dateRange: DateRange): Promise<MoodFactor[]> {
  return (await listGroupResults(executor, dateRange)).map(({ id, name, resultByDate }) => (
    { id, kind: 'appLimit', name, isPresentOn: date => resultByDate[date] && resultByDate[date] === 'passed' }
  ))
}

/** A habit is present on a date on which it was done, and an anti-habit on the date of a relapse. */
async function loadHabitFactors(executor: SqlExecutor, { startDate, endDate }: DateRange): Promise<MoodFactor[]> {
  const habits = await listHabits(executor, { isArchived: false })
  const records = await listHabitRecords(executor, habits.map(habit => ({ habitId: habit.id, startDate })), endDate)
  return habits.map((habit, habitIndex) => {
    const { habitLogs, skips } = records[habitIndex]!
    const dates = new Set(habitLogs.filter(log => !isPartialDay(habit, log)).map(log => log.date))
    const firstDate = getFirstDate(habit)
    const archivedRanges = skips.filter(skip => skip.reason === 'archive')
    return {
      id: habit.id,
      kind: habit.kind,
      name: habit.name,
      isPresentOn: date => date < firstDate || findRangeOnDate(archivedRanges, date) ? undefined : dates.has(date),
    }
  })
}

/** Covers the `PATTERN_DAY_COUNT` days before today, which is incomplete. The caller checks the journal's lock. */
export async function loadMoodPatterns(context: ServiceContext): Promise<MoodPattern[]> {
  const { database, settingsStore } = context
  const dateRange = getTrailingRange(addDaysToDate(getTodayDate(context), -1), PATTERN_DAY_COUNT)
  return findMoodPatterns(await listDailyMoods(database, dateRange), [
    await loadSessionFactor(database, 'workout', dateRange),
    ...settingsStore.getState().isStudiesHidden ? [] : [await loadSessionFactor(database, 'study', dateRange)],
    ...await loadAppLimitFactors(database, dateRange),
    ...await loadHabitFactors(database, dateRange),
  ])
}
