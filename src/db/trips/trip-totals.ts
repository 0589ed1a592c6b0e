import type { SqlExecutor } from '@/db/database'
import type { SqlCondition } from '@/db/paging'
import type { CurrencyAmount, TripOverview, TripTotals } from '@/domain/trips/trip'
/** Adds the expenses that match `condition`, times `sign`, to trip_totals. */
async function upsertTotals(transaction: SqlExecutor, sign: 1 | -1, { sql, params }: SqlCondition) {
  await transaction.runStatement(
    `WITH changed AS (SELECT * FROM expenses WHERE ${sql})
     INSERT INTO trip_totals
     SELECT trip_id, member_id, currency_code, kind, category, ${sign} * sum(paid), ${sign} * sum(share), ${sign} * count(*)
     FROM (
       SELECT trip_id, payer_id AS member_id, currency_code, kind, category, amount_minor_units AS paid, 0 AS share FROM changed
       UNION ALL
       SELECT share.trip_id, member_id, share.currency_code, kind, category, 0, share.amount_minor_units
       FROM changed CROSS JOIN expense_shares AS share ON share.trip_id = changed.trip_id AND expense_id = id
     ) GROUP BY trip_id, member_id, currency_code, kind, category
     ON CONFLICT DO UPDATE SET paid_minor_units = paid_minor_units + excluded.paid_minor_units,
       share_minor_units = share_minor_units + excluded.share_minor_units, row_count = row_count + excluded.row_count`,
    params,
  )
}

/** Runs `writeExpenses`, which changes the expenses of `expenseIds`, and updates trip_totals to match. */
export async function updateTotalsAround(
  transaction: SqlExecutor,
  { tripId, expenseIds }: { tripId: string, expenseIds: readonly string[] },
  writeExpenses: () => Promise<unknown>,
) {
  if (expenseIds.length === 0)
    return
  const sql = 'trip_id = ? AND id IN (SELECT value FROM json_each(?))'
  const condition = { sql, params: [tripId, JSON.stringify(expenseIds)] }
  await upsertTotals(transaction, -1, condition)
  await writeExpenses()
  await upsertTotals(transaction, 1, condition)
  await transaction.runStatement('DELETE FROM trip_totals WHERE trip_id = ? AND row_count = 0', [tripId])
}

/** Fills an empty trip_totals. */
export function insertAllTripTotals(transaction: SqlExecutor) {
  return upsertTotals(transaction, 1, { sql: 'TRUE', params: [] })
}

/** One row per member and currency. `spentMinorUnits` and `shareMinorUnits` leave out repayments. */
export function listBalances(executor: SqlExecutor, tripId: string) {
  return executor.listRows<TripTotals['members'][number] & CurrencyAmount>(
    `SELECT currency_code AS currencyCode, member_id AS memberId, sum(paid_minor_units - share_minor_units) AS amountMinorUnits,
       sum(iif(kind = 'expense', paid_minor_units, 0)) AS spentMinorUnits,
       sum(iif(kind = 'expense', share_minor_units, 0)) AS shareMinorUnits
     FROM trip_totals WHERE trip_id = ?
     GROUP BY currency_code, member_id ORDER BY currency_code, amountMinorUnits DESC, member_id`,
    [tripId],
  )
}

/** Largest first. */
export function listCategoryTotals(executor: SqlExecutor, tripId: string) {
  return executor.listRows<TripTotals['categories'][number] & CurrencyAmount>(
    `SELECT currency_code AS currencyCode, category, sum(paid_minor_units) AS amountMinorUnits
     FROM trip_totals WHERE trip_id = ? AND kind = 'expense' GROUP BY currency_code, category ORDER BY amountMinorUnits DESC`,
    [tripId],
  )
}

/** The user's balances that are not zero, by trip and currency. */
export function listOwnBalances(executor: SqlExecutor, trips: readonly TripOverview[]) {
  return executor.listRows<CurrencyAmount & { tripId: string }>(
    `SELECT trip_id AS tripId, currency_code AS currencyCode, sum(paid_minor_units - share_minor_units) AS amountMinorUnits
     FROM json_each(?) AS own_member CROSS JOIN trip_totals ON trip_id = own_member.key AND member_id = own_member.value
     GROUP BY trip_id, currency_code HAVING amountMinorUnits <> 0`,
    [JSON.stringify(Object.fromEntries(trips.map(trip => [trip.id, trip.ownMemberId])))],
  )
}
