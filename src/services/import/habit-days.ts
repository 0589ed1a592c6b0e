import type { ImportChoices } from './import-plan'
import type { SqlExecutor } from '@/db/database'
import type { ImportedHabitDates } from '@/db/import/import-records'
import type { LocalDate } from '@/domain/date'
import type { HabitDay } from '@/domain/habits/habit'
import type { LoopHabit } from '@/domain/import/parse-loop'
import { partition } from 'es-toolkit/array/partition'
import { listHabitNotes } from '@/db/habits/habit-notes'
import { getHabitRecords } from '@/db/habits/habit-records'
import { toHabitDay } from '@/domain/import/loop-mapping'
import { MAX_DATE } from '@/domain/recurrence'
import { forEachYielding } from '@/lib/yield'

export type PlannedDay = HabitDay & ReturnType<typeof toHabitDay>

interface RecordedDates {
  /** With a log or a skip. */
  loggedDates: ReadonlySet<LocalDate>
  notedDates: ReadonlySet<LocalDate>
}

const ALL_DATES = { startDate: '1970-01-01', endDate: MAX_DATE }

function countParts({ count, isSkipped, note }: PlannedDay): number {
  return Number(count > 0 || isSkipped) + Number(note !== '')
}

function omitRecordedParts(day: PlannedDay, { loggedDates, notedDates }: RecordedDates): PlannedDay {
  return { ...day, ...loggedDates.has(day.date) && { count: 0, isSkipped: false }, ...notedDates.has(day.date) && { note: '' } }
}

async function loadStoredDates(executor: SqlExecutor, habitId: string): Promise<RecordedDates> {
  const { habitLogs, skips } = await getHabitRecords(executor, habitId, ALL_DATES)
  const skippedDates = skips.filter(skip => skip.reason === 'skip').map(skip => skip.startDate)
  return {
    loggedDates: new Set([...habitLogs.map(log => log.date), ...skippedDates]),
    notedDates: new Set((await listHabitNotes(executor, habitId, ALL_DATES)).map(note => note.date)),
  }
}

function getImportedDates(importedDates: readonly ImportedHabitDates[], habitId: string): RecordedDates {
  const [notes, logs] = partition(importedDates.filter(entry => entry.habitId === habitId), entry => entry.kind === 'habitNote')
  return { loggedDates: new Set(logs.flatMap(entry => entry.dates)), notedDates: new Set(notes.flatMap(entry => entry.dates)) }
}

/** Returns the days to store. A day keeps the log, skip or note that it has in Daykeel. */
export async function planHabitDays(
  executor: SqlExecutor,
  { loopHabit, habitId }: { loopHabit: LoopHabit, habitId: string },
  allImportedDates: readonly ImportedHabitDates[],
  { shouldRestoreDeleted }: ImportChoices,
) {
  const storedDates = await loadStoredDates(executor, habitId)
  const importedDates = getImportedDates(allImportedDates, habitId)
  const plan = { days: [] as PlannedDay[], duplicateCount: 0, deletedCount: 0 }
  await forEachYielding(loopHabit.days, (loopDay) => {
    const fileDay = { ...toHabitDay(loopHabit, loopDay), habitId, date: loopDay.date }
    const missingDay = omitRecordedParts(fileDay, storedDates)
    const newDay = omitRecordedParts(missingDay, importedDates)
    const day = shouldRestoreDeleted ? missingDay : newDay
    if (countParts(day) > 0)
      plan.days.push(day)
    plan.duplicateCount += Number(countParts(fileDay) > 0 && countParts(missingDay) === 0)
    plan.deletedCount += Number(countParts(newDay) < countParts(missingDay))
  })
  return plan
}
