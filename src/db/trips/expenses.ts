import type { Expense } from '@contracts/trips'
import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { SqlValue } from '@/platform/sql-driver'
import { PAGE_SIZE } from '@/config/limits'
import { insertRows, upsertRows } from '@/db/rows'
import { normalizeText } from '@/domain/text'
import { updateTotalsAround } from './trip-totals'

export interface StoredExpense extends Expense {
  /** Orders the expenses of one date. */
  rowId: number
}

async function listExpenses(executor: SqlExecutor, clauses: string, params: SqlValue[]): Promise<StoredExpense[]> {
  const rows = await executor.listRows<SqlRow<StoredExpense>>(
    `SELECT rowid AS rowId, id, kind, description, date, payer_id AS payerId, amount_minor_units AS amountMinorUnits,
       currency_code AS currencyCode, category, split, (
         SELECT json_group_array(json_object('memberId', member_id, 'amountMinorUnits', amount_minor_units))
         FROM expense_shares WHERE trip_id = expenses.trip_id AND expense_id = expenses.id
       ) AS shares
     FROM expenses WHERE trip_id = ? ${clauses}`,
    params,
  )
  return rows.map(row => ({ ...row, shares: JSON.parse(row.shares), split: JSON.parse(row.split) }))
}

/** Newest first. */
export function listExpensePage(executor: SqlExecutor, tripId: string, lastExpense: StoredExpense | null) {
  const pageClause = `ORDER BY date DESC, rowid DESC LIMIT ${PAGE_SIZE}`
  return lastExpense === null
    ? listExpenses(executor, pageClause, [tripId])
    : listExpenses(executor, `AND (date, rowid) < (?, ?) ${pageClause}`, [tripId, lastExpense.date, lastExpense.rowId])
}

export async function findExpense(executor: SqlExecutor, tripId: string, expenseId: string): Promise<Expense | null> {
  const [expense] = await listExpenses(executor, 'AND id = ?', [tripId, expenseId])
  return expense ?? null
}

/** Oldest row first. Without `expenseIds`, returns every expense of the trip. */
export function listExpensesById(executor: SqlExecutor, tripId: string, expenseIds?: readonly string[]) {
  return expenseIds
    ? listExpenses(executor, 'AND id IN (SELECT value FROM json_each(?)) ORDER BY rowid', [tripId, JSON.stringify(expenseIds)])
    : listExpenses(executor, 'ORDER BY rowid', [tripId])
}

async function upsertExpenseRows(transaction: SqlExecutor, tripId: string, expenses: readonly Expense[]) {
  await upsertRows(transaction, 'expenses', expenses.map((expense) => {
    const { id, kind, description, date, payerId, amountMinorUnits, currencyCode, category } = expense
    const split = JSON.stringify(expense.split)
    const searchText = normalizeText(description)
    return { tripId, id, kind, description, date, payerId, amountMinorUnits, currencyCode, category, split, searchText }
  }))
  await transaction.runStatement(
    'DELETE FROM expense_shares WHERE trip_id = ? AND expense_id IN (SELECT value FROM json_each(?))',
    [tripId, JSON.stringify(expenses.map(expense => expense.id))],
  )
  await insertRows(transaction, 'expense_shares', expenses.flatMap(
    ({ id, currencyCode, shares }) => shares.map(share => ({ tripId, expenseId: id, currencyCode, ...share })),
  ))
}

export function upsertExpenses(transaction: SqlExecutor, tripId: string, expenses: readonly Expense[]) {
  const expenseIds = expenses.map(expense => expense.id)
  return updateTotalsAround(transaction, { tripId, expenseIds }, () => upsertExpenseRows(transaction, tripId, expenses))
}

export function deleteExpenses(transaction: SqlExecutor, tripId: string, expenseIds: readonly string[]) {
  return updateTotalsAround(transaction, { tripId, expenseIds }, () => transaction.runStatement(
    'DELETE FROM expenses WHERE trip_id = ? AND id IN (SELECT value FROM json_each(?))',
    [tripId, JSON.stringify(expenseIds)],
  ))
}
