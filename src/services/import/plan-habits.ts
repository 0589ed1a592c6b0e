import type { PlannedDay } from './habit-days'
import type { ImportChoices, ImportWriter, SourcePlan } from './import-plan'
import type { RecordLookup } from './new-items'
import type { SqlExecutor } from '@/db/database'
import type { LocalDate } from '@/domain/date'
import type { HabitDay, StoredHabit } from '@/domain/habits/habit'
import type { LoopFile, LoopHabit } from '@/domain/import/parse-loop'
import type { ServiceContext } from '@/services/dependencies'
import { compact } from 'es-toolkit/array/compact'
import { sumBy } from 'es-toolkit/math/sumBy'
import { insertHabitLogs } from '@/db/habits/habit-logs'
import { upsertHabitNotes } from '@/db/habits/habit-notes'
import { insertHabitSkips, updateHabitArchived } from '@/db/habits/habit-skips'
import { listHabits, upsertHabits } from '@/db/habits/habits'
import { listExistingRecords, listImportedHabitDates } from '@/db/import/import-records'
import { addDaysToDate } from '@/domain/date'
import { findInexactPart, toHabit } from '@/domain/import/loop-mapping'
import { createUniqueName } from '@/domain/names'
import { isSameName } from '@/domain/text'
import { i18n } from '@/lib/i18n'
import { forEachYielding, yieldIfDue } from '@/lib/yield'
import { getTodayDate } from '@/services/calendar'
import { planHabitDays } from './habit-days'
import { excludeDeletedItems } from './new-items'

interface HabitMatch {
  loopHabit: LoopHabit
  habit: StoredHabit
  /** How the stored habit was found. null for a new one. */
  matchedBy: 'record' | 'name' | null
}

type PlannedHabit = HabitMatch & Awaited<ReturnType<typeof planHabitDays>>

const HABIT_LOOKUP: RecordLookup<HabitMatch> = {
  kinds: ['habit', 'habitMatch'],
  listKeys: ({ loopHabit, matchedBy }) => matchedBy === null ? [loopHabit.sourceKey] : [],
}

/** A habit continues the one that an earlier import stored or continued, or else one with its name, kind and unit. */
async function matchHabits(context: ServiceContext, file: LoopFile): Promise<HabitMatch[]> {
  const { database, generateId } = context
  const storedHabits = (await Promise.all([false, true].map(isArchived => listHabits(database, { isArchived })))).flat()
  const sourceKeys = file.habits.map(habit => habit.sourceKey)
  const records = (await Promise.all(HABIT_LOOKUP.kinds.map(kind => listExistingRecords(database, kind, sourceKeys)))).flat()
  const matches: HabitMatch[] = []
  await forEachYielding(file.habits, (loopHabit) => {
    const startDate = loopHabit.days.map(day => day.date).sort()[0] ?? getTodayDate(context)
    const newHabit = toHabit(loopHabit, generateId(), startDate)
    const usedHabits = matches.map(match => match.habit)
    const recordId = records.findLast(record => record.sourceKey === loopHabit.sourceKey)?.recordId
    const isEquivalent = (other: StoredHabit) =>
      isSameName(other.name, newHabit.name) && other.kind === newHabit.kind && isSameName(other.unit, newHabit.unit)
    const storedHabit = storedHabits.find(other => other.id === recordId)
      ?? storedHabits.find(other => isEquivalent(other) && !usedHabits.includes(other))
    const name = createUniqueName(newHabit.name, [...storedHabits, ...usedHabits], 'Loop')
    matches.push(storedHabit
      ? { loopHabit, habit: storedHabit, matchedBy: storedHabit.id === recordId ? 'record' : 'name' }
      : { loopHabit, habit: { ...newHabit, name }, matchedBy: null })
  })
  return matches
}

async function listPlannedHabits(executor: SqlExecutor, matches: readonly HabitMatch[], choices: ImportChoices) {
  const importedDates = await listImportedHabitDates(executor)
  const plannedHabits: PlannedHabit[] = []
  for (const match of matches) {
    const dayPlan = await planHabitDays(executor, { loopHabit: match.loopHabit, habitId: match.habit.id }, importedDates, choices)
    plannedHabits.push({ ...match, ...dayPlan })
    await yieldIfDue()
  }
  return plannedHabits
}

function toHabitRecord({ habit, loopHabit }: HabitMatch) {
  return { recordId: habit.id, sourceKey: loopHabit.sourceKey }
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

export async function planHabits(context: ServiceContext, file: LoopFile, choices: ImportChoices): Promise<SourcePlan> {
  const { database } = context
  const allMatches = await matchHabits(context, file)
  const { items: matches, deletedCount } = await excludeDeletedItems(database, allMatches, HABIT_LOOKUP, choices)
  const plannedHabits = await listPlannedHabits(database, matches, choices)
  const newHabits = plannedHabits.filter(planned => planned.matchedBy === null)
  const days = plannedHabits.flatMap(planned => planned.days)
  return {
    counts: {
      habits: newHabits.length,
      habitLogs: days.filter(day => day.count > 0).length,
      habitSkips: days.filter(day => day.isSkipped).length,
      habitNotes: days.filter(day => day.note !== '').length,
    },
    duplicateCount: sumBy(plannedHabits, planned => planned.duplicateCount),
    deletedCount: deletedCount + sumBy(plannedHabits, planned => planned.deletedCount),
    skipLog: file.skipLog,
    target: { name: 'Habits' },
    notices: compact(newHabits.map(formatRuleNotice)),
    async storeRows(writer) {
      const { transaction, insertRecords, storeInBatches } = writer
      await upsertHabits(transaction, newHabits.map(({ habit }) => habit))
      await insertRecords('habit', newHabits.map(toHabitRecord))
      await insertRecords('habitMatch', matches.filter(match => match.matchedBy === 'name').map(toHabitRecord))
      await storeInBatches(days, batch => storeDays(writer, batch))
      for (const planned of newHabits.filter(({ loopHabit }) => loopHabit.isArchived))
        await updateHabitArchived(transaction, { habitId: planned.habit.id, date: getArchiveDate(planned), isArchived: true })
    },
  }
}
