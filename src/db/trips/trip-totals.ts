import type { SqlExecutor } from '@/db/database'
import type { Balance } from '@/domain/trips/settlement'
import type { CurrencyAmount, TripOverview, TripTotals } from '@/domain/trips/trip'
/** Largest first. */
export function listCategoryTotals(executor: SqlExecutor, tripId: string) {
  return executor.listRows<TripTotals['categories'][number] & CurrencyAmount>(
    `SELECT currency_code AS currencyCode, category, sum(amount_minor_units) AS amountMinorUnits
     FROM expenses WHERE trip_id = ? AND kind = 'expense' GROUP BY currency_code, category ORDER BY amountMinorUnits DESC`,
    [tripId],
  )
}

/** By member and currency: the repayments that the member has made, less those received. */
export function listNetRepayments(executor: SqlExecutor, tripId: string) {
  return executor.listRows<Balance & CurrencyAmount>(
    `WITH repayments AS (SELECT * FROM expenses WHERE trip_id = ? AND kind = 'repayment')
     SELECT memberId, currency_code AS currencyCode, sum(amount_minor_units) AS amountMinorUnits FROM (
       SELECT payer_id AS memberId, currency_code, amount_minor_units FROM repayments
       UNION ALL
       SELECT member_id, share.currency_code, -share.amount_minor_units
       FROM repayments CROSS JOIN expense_shares AS share ON share.trip_id = repayments.trip_id AND expense_id = id
     ) GROUP BY memberId, currency_code`,
    [tripId],
  )
}

/** The user's balances that are not zero, by trip and currency. */
export function listOwnBalances(executor: SqlExecutor, trips: readonly TripOverview[]) {
  return executor.listRows<CurrencyAmount & { tripId: string }>(
    `WITH own_members AS (SELECT key AS tripId, value AS memberId FROM json_each(?))
     SELECT tripId, currency_code AS currencyCode, sum(amount_minor_units) AS amountMinorUnits FROM (
       SELECT tripId, currency_code, amount_minor_units
       FROM own_members CROSS JOIN expenses ON trip_id = tripId AND payer_id = memberId
       UNION ALL
       SELECT tripId, currency_code, -amount_minor_units
       FROM own_members CROSS JOIN expense_shares ON trip_id = tripId AND member_id = memberId
     ) GROUP BY tripId, currency_code HAVING amountMinorUnits <> 0`,
    [JSON.stringify(Object.fromEntries(trips.map(trip => [trip.id, trip.ownMemberId])))],
  )
}
