import type { SqlExecutor } from '@/db/database'
import type { StoredTrip } from '@/db/trips/trips'
import type { Trip, TripTotals } from '@/domain/trips/trip'
import type { ServiceContext } from '@/services/dependencies'
import { groupBy } from 'es-toolkit/array/groupBy'
import { orderBy } from 'es-toolkit/array/orderBy'
import { sumBy } from 'es-toolkit/math/sumBy'
import { listExpensesById } from '@/db/trips/expenses'
import { listBalances, listCategoryTotals, listOwnBalances } from '@/db/trips/trip-totals'
import { listTripPage } from '@/db/trips/trips'
import { tokenizeText } from '@/domain/text'
import { formatExpenseCsv } from '@/domain/trips/expense-csv'
import { i18n } from '@/lib/i18n'
/** One entry per currency that has an expense. */
export async function loadTripTotals(executor: SqlExecutor, tripId: string): Promise<TripTotals[]> {
  const categoriesByCurrency = groupBy(await listCategoryTotals(executor, tripId), total => total.currencyCode)
  const balances = await listBalances(executor, tripId)
  return Object.keys(categoriesByCurrency).sort().map((currencyCode) => {
    const categories = categoriesByCurrency[currencyCode]!
    const members = balances.filter(balance => balance.currencyCode === currencyCode)
    const amountMinorUnits = sumBy(categories, category => category.amountMinorUnits)
    return { currencyCode, amountMinorUnits, categories, members: orderBy(members, ['shareMinorUnits'], ['desc']) }
  })
}

/** A page of `listTripPage`, with the user's open balances. */
export async function loadTripPage(executor: SqlExecutor, lastTrip: StoredTrip | null) {
  const trips = await listTripPage(executor, lastTrip)
  const balancesByTripId = groupBy(await listOwnBalances(executor, trips), balance => balance.tripId)
  return trips.map(trip => ({ ...trip, ownBalances: balancesByTripId[trip.id] ?? [] }))
}

export async function shareExpenseCsv({ database, documents }: ServiceContext, trip: Trip) {
  const csvText = formatExpenseCsv(trip, await listExpensesById(database, trip.id), i18n.t)
  await documents.shareCsv(`${tokenizeText(trip.name).join('-').slice(0, 50) || 'trip'}.csv`, csvText)
}
