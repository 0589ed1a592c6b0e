import type { Expense, Member, TripDetails } from '@contracts/trips'
import type { ImportChoices, SourcePlan } from './import-plan'
import type { RecordLookup } from './new-items'
import type { SqlExecutor } from '@/db/database'
import type { SplitwiseFile, SplitwiseRow } from '@/domain/import/parse-splitwise'
import type { ServiceContext } from '@/services/dependencies'
import { compact } from 'es-toolkit/array/compact'
import { groupBy } from 'es-toolkit/array/groupBy'
import { maxBy } from 'es-toolkit/array/maxBy'
import { upperFirst } from 'es-toolkit/string/upperFirst'
import { listExistingRecords, listImportedExpenses } from '@/db/import/import-records'
import { upsertExpenses } from '@/db/trips/expenses'
import { upsertChanges } from '@/db/trips/trip-changes'
import { getTripOverview, listMemberRecords, upsertMembers, upsertTrip } from '@/db/trips/trips'
import { countDaysBetween } from '@/domain/date'
import { createSkipLog, processOrSkipRow } from '@/domain/import/import-error'
import { needsRounding, toExpenses } from '@/domain/import/splitwise-mapping'
import { truncateText } from '@/domain/names'
import { isSameName } from '@/domain/text'
import { i18n } from '@/lib/i18n'
import { forEachYielding } from '@/lib/yield'
import { excludeDeletedItems } from './new-items'

/** A group that lasts longer is a household, which should not fill the agenda. */
const MAX_DATED_TRIP_DAY_COUNT = 60
/** An expense has up to 50 shares. */
const EXPENSE_BATCH_SIZE = 50
const ROW_LOOKUP: RecordLookup<SplitwiseRow> = { kinds: ['expense'], listKeys: row => [row.sourceKey] }

/**
 * Finds the trip that an earlier export of the group became. `hasDiverged` is true when each has expenses that the other
 * lacks: one may have been edited in Splitwise, and adding its new version would count it twice.
 */
async function findImportedTrip(executor: SqlExecutor, fileKeys: ReadonlySet<string>) {
  const expensesByTrip = groupBy(await listImportedExpenses(executor), expense => expense.tripId)
  const candidates = Object.entries(expensesByTrip).map(([tripId, expenses]) => {
    const sourceKeys = new Set(expenses.map(expense => expense.sourceKey))
    const commonCount = [...sourceKeys].filter(key => fileKeys.has(key)).length
    return { tripId, sourceKeys, commonCount, hasDiverged: commonCount < Math.min(sourceKeys.size, fileKeys.size) }
  }).filter(candidate => candidate.commonCount > 0)
  const match = maxBy(candidates, ({ hasDiverged, commonCount }) => hasDiverged ? 0 : commonCount)
  return match && { ...match, name: (await getTripOverview(executor, match.tripId)).name }
}

/** Returns one member per name of the file. An imported member is recognised also after being renamed. */
async function planMembers({ database, generateId }: ServiceContext, tripId: string, memberNames: string[]) {
  const storedMembers = await listMemberRecords(database, tripId)
  const records = await listExistingRecords(database, 'tripMember', memberNames)
  const members = memberNames.map((name): Member =>
    storedMembers.find(({ id }) => records.some(record => record.sourceKey === name && record.recordId === id))
    ?? storedMembers.find(member => isSameName(member.name, name) && !records.some(record => record.recordId === member.id))
    ?? { id: generateId(), name, isRemoved: false })
  return { memberIds: members.map(({ id }) => id), newMembers: members.filter(member => !storedMembers.includes(member)) }
}

/** Splitwise names an export `<group>_<date>_export.csv`. */
function createTripDetails(fileName: string, { rows }: SplitwiseFile): TripDetails {
  const groupName = fileName.replace(/^.*\/|(?:_\d{4}-\d\d-\d\d_export.*|\.\w+)$/g, '').replace(/[-_]+/g, ' ').trim()
  const dates = rows.map(row => row.date).sort()
  const [startDate, endDate] = [dates[0]!, dates.at(-1)!]
  const hasDates = countDaysBetween(startDate, endDate) <= MAX_DATED_TRIP_DAY_COUNT
  const name = truncateText(upperFirst(groupName)) || 'Splitwise'
  return { name, countryCodes: [], ...hasDates ? { startDate, endDate } : { startDate: null, endDate: null } }
}

export async function planTrip(
  context: ServiceContext,
  file: SplitwiseFile,
  fileName: string,
  choices: ImportChoices,
): Promise<SourcePlan> {
  const rowsWithPayer = file.rows.filter(row => row.netMilliunits.some(net => net !== 0))
  const importedTrip = await findImportedTrip(context.database, new Set(rowsWithPayer.map(row => row.sourceKey)))
  const continuedTrip = importedTrip?.hasDiverged ? undefined : importedTrip
  const { tripId, sourceKeys: storedKeys } = continuedTrip ?? { tripId: context.generateId(), sourceKeys: new Set() }
  const { memberIds, newMembers } = await planMembers(context, tripId, file.memberNames)
  const missingRows = file.rows.filter(row => !storedKeys.has(row.sourceKey))
  // A new trip needs every row for the balances of the file.
  const { items: newRows, deletedCount } = continuedTrip
    ? await excludeDeletedItems(context.database, missingRows, ROW_LOOKUP, choices)
    : { items: missingRows, deletedCount: 0 }
  const skipLog = createSkipLog(file.skipLog)
  const expenses: (Expense & { sourceKey: string })[] = []
  let splitRowCount = 0
  await forEachYielding(newRows, row => processOrSkipRow(skipLog, row.rowNumber, () => {
    const rowExpenses = toExpenses(row, memberIds, context.generateId)
    splitRowCount += Number(rowExpenses.length > 1)
    expenses.push(...rowExpenses.map(expense => ({ ...expense, sourceKey: row.sourceKey })))
  }))
  const repaymentCount = expenses.filter(expense => expense.kind === 'repayment').length
  const counts = { expenses: expenses.length - repaymentCount, repayments: repaymentCount, members: newMembers.length }
  const notices = compact([
    importedTrip && i18n.t(continuedTrip ? 'notices.sameTrip' : 'notices.newTrip', { ns: 'import', name: importedTrip.name }),
    splitRowCount > 0 && i18n.t('notices.severalPayers', { ns: 'import', count: splitRowCount }),
    newRows.some(needsRounding) && i18n.t('notices.rounded', { ns: 'import' }),
  ])

  return {
    ...expenses.length > 0 ? { counts, notices } : { counts: {} },
    duplicateCount: file.rows.length - missingRows.length,
    deletedCount,
    skipLog,
    target: { name: 'Trip', params: { tripId } },
    async storeRows({ transaction, insertRecords, storeInBatches }) {
      if (!continuedTrip) {
        await upsertTrip(transaction, tripId, createTripDetails(fileName, file))
        await insertRecords('trip', [{ recordId: tripId }])
      }
      await upsertMembers(transaction, tripId, newMembers)
      await upsertChanges(transaction, tripId, newMembers.map(({ id }) => ({ recordKind: 'member', recordId: id })))
      await insertRecords('tripMember', newMembers.map(({ id, name }) => ({ recordId: id, sourceKey: name })))
      await storeInBatches(expenses, async (batch) => {
        await upsertExpenses(transaction, tripId, batch)
        await upsertChanges(transaction, tripId, batch.map(({ id }) => ({ recordKind: 'expense', recordId: id })))
        await insertRecords('expense', batch.map(({ id, sourceKey }) => ({ recordId: id, sourceKey })))
      }, EXPENSE_BATCH_SIZE)
    },
  }
}
