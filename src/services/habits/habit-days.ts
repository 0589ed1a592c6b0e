import type { SqlExecutor } from '@/db/database'
import type { DateRange } from '@/domain/date'
import type { HabitDay, HabitNote, HabitRecords } from '@/domain/habits/habit'
import type { ServiceContext } from '@/services/dependencies'
import { updateHabitCount } from '@/db/habits/habit-logs'
import { deleteHabitNote, listHabitNotes, upsertHabitNotes } from '@/db/habits/habit-notes'
import { getHabitRecords } from '@/db/habits/habit-records'
import { deleteHabitSkip, insertHabitSkips } from '@/db/habits/habit-skips'
import { commitWrite } from '@/services/commit-write'

export interface HabitDays extends HabitRecords {
  notes: HabitNote[]
}

interface HabitDayEdit extends HabitDay {
  /** undefined leaves the day's logs unchanged. */
  count?: number
  isSkipped: boolean
  note: string
}

export async function loadHabitDays(executor: SqlExecutor, habitId: string, dateRange: DateRange): Promise<HabitDays> {
  return { ...await getHabitRecords(executor, habitId, dateRange), notes: await listHabitNotes(executor, habitId, dateRange) }
}

export function saveHabitDay(context: ServiceContext, { count, isSkipped, note, ...habitDay }: HabitDayEdit) {
  return commitWrite(context, ['habits'], async (transaction) => {
    await updateHabitCount(transaction, habitDay, storedCount => count ?? storedCount)
    await deleteHabitSkip(transaction, habitDay)
    if (isSkipped)
      await insertHabitSkips(transaction, [habitDay])
    if (note === '')
      await deleteHabitNote(transaction, habitDay)
    else
      await upsertHabitNotes(transaction, [{ ...habitDay, text: note }])
  })
}
