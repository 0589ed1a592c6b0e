import type { ImportWriter, SourcePlan } from './import-plan'
import type { SqlExecutor } from '@/db/database'
import type { LocalDate } from '@/domain/date'
import type { HabitDay, StoredHabit } from '@/domain/habits/habit'
import type { LoopFile, LoopHabit } from '@/domain/import/parse-loop'
import type { ServiceContext } from '@/services/dependencies'
import { compact } from 'es-toolkit/array/compact'
import { sumBy } from 'es-toolkit/math/sumBy'
import { insertHabitLogs } from '@/db/habits/habit-logs'
import { listHabitNotes, upsertHabitNotes } from '@/db/habits/habit-notes'
import { getHabitRecords } from '@/db/habits/habit-records'
import { insertHabitSkips, updateHabitArchived } from '@/db/habits/habit-skips'
import { listHabits, upsertHabits } from '@/db/habits/habits'
import { listExistingRecords } from '@/db/import/import-records'
import { addDaysToDate } from '@/domain/date'
import { findInexactPart, toHabit, toHabitDay } from '@/domain/import/loop-mapping'
import { findAvailableName } from '@/domain/import/names'
import { MAX_DATE } from '@/domain/recurrence'
import { isSameName } from '@/domain/text'
import { i18n } from '@/lib/i18n'
import { forEachYielding, yieldIfDue } from '@/lib/yield'
import { getTodayDate } from '@/services/calendar'

type PlannedDay = HabitDay & ReturnType<typeof toHabitDay>

interface PlannedHabit {
  loopHabit: LoopHabit
  habit: StoredHabit
  isNew: boolean
  /** Each without the parts that are already stored. */
  days: PlannedDay[]
  duplicateCount: number
}

const ALL_DATES = { startDate: '1970-01-01', endDate: MAX_DATE }

function hasContent({ count, isSkipped, note }: ReturnType<typeof toHabitDay>): boolean {
  return count > 0 || isSkipped || note !== ''
}

/** A day keeps the log, skip or note that it has in Daykeel. */
async function planDays(executor: SqlExecutor, loopHabit: LoopHabit, habitId: string) {
  const { habitLogs, skips } = await getHabitRecords(executor, habitId, ALL_DATES)
  const skippedDates = skips.filter(skip => skip.reason === 'skip').map(skip => skip.startDate)
  const recordedDates = new Set([...habitLogs.map(log => log.date), ...skippedDates])
  const notedDates = new Set((await listHabitNotes(executor, habitId, ALL_DATES)).map(note => note.date))
  const days: PlannedDay[] = []
  let duplicateCount = 0
  await forEachYielding(loopHabit.days, (loopDay) => {
    const { date } = loopDay
    const fileDay = toHabitDay(loopHabit, loopDay)
    const { count, isSkipped } = recordedDates.has(date) ? { count: 0, isSkipped: false } : fileDay
    const day = { habitId, date, count, isSkipped, note: notedDates.has(date) ? '' : fileDay.note }
    if (hasContent(day))
      days.push(day)
    else if (hasContent(fileDay))
      duplicateCount++
  })
  return { days, duplicateCount }
}

/** A habit continues the one that an earlier import stored, or else one with its name, kind and unit. */
async function listPlannedHabits(context: ServiceContext, file: LoopFile): Promise<PlannedHabit[]> {
  const { database, generateId } = context
  const storedHabits = (await Promise.all([false, true].map(isArchived => listHabits(database, { isArchived })))).flat()
  const records = await listExistingRecords(database, 'habit', file.habits.map(habit => habit.sourceKey))
  const plannedHabits: PlannedHabit[] = []
  for (const loopHabit of file.habits) {
    const startDate = loopHabit.days.map(day => day.date).sort()[0] ?? getTodayDate(context)
    const newHabit = toHabit(loopHabit, generateId(), startDate)
    const usedHabits = plannedHabits.map(planned => planned.habit)
    const recordId = records.findLast(record => record.sourceKey === loopHabit.sourceKey)?.recordId
    const isEquivalent = (other: StoredHabit) =>
      isSameName(other.name, newHabit.name) && other.kind === newHabit.kind && isSameName(other.unit, newHabit.unit)
    const storedHabit = storedHabits.find(other => other.id === recordId)
      ?? storedHabits.find(other => isEquivalent(other) && !usedHabits.includes(other))
    const isAvailable = (name: string) => ![...storedHabits, ...usedHabits].some(other => isSameName(other.name, name))
    const habit = storedHabit ?? { ...newHabit, name: findAvailableName(newHabit.name, 'Loop', isAvailable) }
    plannedHabits.push({ loopHabit, habit, isNew: !storedHabit, ...await planDays(database, loopHabit, habit.id) })
    await yieldIfDue()
  }
  return plannedHabits
}

function formatRuleNotice({ loopHabit, habit: { name, period, targetCount, unit } }: PlannedHabit): string | null {
  const { isNumerical, repeatCount, targetValue, dayCount } = loopHabit
  const inexactPart = findInexactPart(loopHabit)
  const formatAmount = (count: number) => i18n.t(isNumerical ? 'notices.amount' : 'notices.times', { ns: 'import', count, unit })
  return inexactPart && i18n.t(`notices.${inexactPart}`, {
    ns: 'import',
    name,
    dayCount,
    targetValue,
    sourceAmount: formatAmount(isNumerical ? targetValue : repeatCount),
    amount: formatAmount(targetCount),
    period: i18n.t(`notices.periods.${period}`, { ns: 'import' }),
  })
}

async function storeDays({ transaction, insertRecords }: ImportWriter, days: readonly PlannedDay[]) {
  const logs = days.filter(day => day.count > 0)
  const skips = days.filter(day => day.isSkipped)
  const notes = days.filter(day => day.note !== '').map(({ habitId, date, note }) => ({ habitId, date, text: note }))
  const toRecord = ({ habitId, date }: HabitDay) => ({ recordId: habitId, sourceKey: date })
  await insertHabitLogs(transaction, logs)
  await insertHabitSkips(transaction, skips)
  await upsertHabitNotes(transaction, notes)
  await insertRecords('habitLog', logs.map(toRecord))
  await insertRecords('habitSkip', skips.map(toRecord))
  await insertRecords('habitNote', notes.map(toRecord))
}

/** Loop does not export the date, so the habit counts as archived since its last record. */
function getArchiveDate({ habit, days }: PlannedHabit): LocalDate {
  const lastDate = days.map(day => day.date).sort().at(-1)
  return lastDate ? addDaysToDate(lastDate, 1) : habit.startDate
}

export async function planHabits(context: ServiceContext, file: LoopFile): Promise<SourcePlan> {
  const plannedHabits = await listPlannedHabits(context, file)
  const newHabits = plannedHabits.filter(planned => planned.isNew)
  const days = plannedHabits.flatMap(planned => planned.days)
  return {
    counts: {
      habits: newHabits.length,
      habitLogs: days.filter(day => day.count > 0).length,
      habitSkips: days.filter(day => day.isSkipped).length,
      habitNotes: days.filter(day => day.note !== '').length,
    },
    duplicateCount: sumBy(plannedHabits, planned => planned.duplicateCount),
    skipLog: file.skipLog,
    target: { name: 'Habits' },
    notices: compact(newHabits.map(formatRuleNotice)),
    async storeRows(writer) {
      const { transaction, insertRecords, storeInBatches } = writer
      await upsertHabits(transaction, newHabits.map(({ habit }) => habit))
      await insertRecords('habit', newHabits.map(({ habit, loopHabit: { sourceKey } }) => ({ recordId: habit.id, sourceKey })))
      await storeInBatches(days, batch => storeDays(writer, batch))
      for (const planned of newHabits.filter(({ loopHabit }) => loopHabit.isArchived))
        await updateHabitArchived(transaction, { habitId: planned.habit.id, date: getArchiveDate(planned), isArchived: true })
    },
  }
}
