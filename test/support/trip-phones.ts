import type { TestUser } from '@dev/test-users'
import type { TestContext } from './test-context'
import type { SeededTrip } from './trips'
import type { ExpenseDraft } from '@/domain/trips/trip'
import { Axios } from 'axios'
import { findExpense, listExpensesById } from '@/db/trips/expenses'
import { findTrip } from '@/db/trips/trips'
import { normalizeExpense } from '@/domain/trips/trip-record'
import { saveExpense } from '@/services/trips/edit-trip'
import { inviteFriend } from '@/services/trips/share-trip'
import { syncTrips } from '@/services/trips/sync-trips'
import { getOutcome } from './social'

/** Invites `friend` as the member at `memberIndex`. The first member is the signed-in user. */
export async function inviteMember(context: TestContext, { tripId, memberIds }: SeededTrip, friend: TestUser, memberIndex = 1) {
  const trip = (await findTrip(context.database, tripId))!
  await inviteFriend(context, { trip, ownMemberId: memberIds[0]!, memberId: memberIds[memberIndex]!, userId: friend.userId })
}

/** Saves `changes` to a stored expense, as its form does. */
export async function editExpense(context: TestContext, tripId: string, expenseId: string, changes: Partial<ExpenseDraft>) {
  const original = normalizeExpense((await findExpense(context.database, tripId, expenseId))!)
  const { shares, ...fields } = original
  const draft = { ...fields, participantIds: shares.map(share => share.memberId), ...changes }
  await saveExpense(context, { tripId, draft, original })
}

/** The changes reach the server in the order of `contexts`, and every phone then downloads the result. */
export async function syncPhones(...contexts: TestContext[]) {
  for (const context of [...contexts, ...contexts])
    await syncTrips(context)
}

/** The server processes the first upload, but its response does not arrive. */
export async function syncWithLostResponse(context: TestContext) {
  const sendRequest = Axios.prototype.request
  const spy = jest.spyOn(Axios.prototype, 'request').mockImplementation(async function (this: Axios, config) {
    const response = await sendRequest.call(this, config)
    return config.method === 'post' ? Promise.reject(new Error('The response was lost')) : response
  })
  await getOutcome(syncTrips(context)).finally(() => spy.mockRestore())
}

export async function readExpensesById({ database }: TestContext, tripId: string) {
  return Object.fromEntries((await listExpensesById(database, tripId)).map(expense => [expense.id, normalizeExpense(expense)]))
}
