import type { Expense } from '@contracts/trips'
import type { TestContext } from '@test/support/test-context'
import type { SeededTrip } from '@test/support/trips'
import type { TripRecord } from '@/domain/trips/trip-record'
import { createFriendship } from '@dev/test-users'
import { fetchTrip } from '@test/support/shared-trips'
import { createSignedInContext } from '@test/support/social'
import { setUpTestServer } from '@test/support/test-server'
import { editExpense, inviteMember, readExpensesById, syncPhones, syncWithLostResponse } from '@test/support/trip-phones'
import { seedExpense, seedTrip } from '@test/support/trips'
import { difference, keyBy } from 'es-toolkit'
import fc from 'fast-check'
import { listExpensesById } from '@/db/trips/expenses'
import { listConflicts } from '@/db/trips/trip-conflicts'
import { isExpense, normalizeExpense } from '@/domain/trips/trip-record'
import { deleteExpense } from '@/services/trips/edit-trip'
import { joinTrip } from '@/services/trips/share-trip'
import { syncTrips } from '@/services/trips/sync-trips'

const PROPERTY_OPTIONS = { seed: 17, numRuns: 12, endOnFailure: true }
const ACTIONS = ['add', 'rename', 'rename', 'reprice', 'reprice', 'delete', 'sync', 'sync', 'loseResponse'] as const

const stepsArbitrary = fc.array(
  fc.record({ action: fc.constantFrom(...ACTIONS), phoneIndex: fc.nat(2), expenseIndex: fc.nat(2) }),
  { minLength: 60, maxLength: 60 },
)

const server = setUpTestServer()

/** Every edit writes a value that no other edit writes, so a value identifies its edit. */
interface Edit {
  writtenValues: string[]
  /** The value that the edit was based on. */
  replacedValues: string[]
}

function listValues(expenseId: string, record: TripRecord): string[] {
  return isExpense(record) ? [record.description, String(record.amountMinorUnits)] : [`Deleted ${expenseId}`]
}

async function runAction(
  context: TestContext,
  trip: SeededTrip,
  { action, stepNumber, expense }: { action: typeof ACTIONS[number], stepNumber: number, expense?: Expense },
): Promise<Edit> {
  const description = `Step ${stepNumber}`
  if (action === 'sync' || action === 'loseResponse') {
    await (action === 'sync' ? syncTrips(context) : syncWithLostResponse(context))
    return { writtenValues: [], replacedValues: [] }
  }
  if (action === 'add' || !expense) {
    await seedExpense(context, trip, { description, amountMinorUnits: stepNumber })
    return { writtenValues: [description, String(stepNumber)], replacedValues: [] }
  }
  if (action === 'delete') {
    await deleteExpense(context, { tripId: trip.tripId, expenseId: expense.id })
    return { writtenValues: listValues(expense.id, null), replacedValues: listValues(expense.id, expense) }
  }
  const fieldName = action === 'rename' ? 'description' : 'amountMinorUnits'
  const value = action === 'rename' ? description : stepNumber
  await editExpense(context, trip.tripId, expense.id, { [fieldName]: value })
  return { writtenValues: [String(value)], replacedValues: [String(expense[fieldName])] }
}

async function seedThreePhones() {
  const { ana, ben } = await server.createFriends()
  const chloe = await server.createUser('Chloe')
  await Promise.all([createFriendship(ana, chloe), createFriendship(ben, chloe)])
  const users = [ana, ben, chloe]
  const contexts = await Promise.all(users.map(user => createSignedInContext(server.getSettings(), user)))
  const trip = await seedTrip(contexts[0]!)
  for (const memberIndex of [1, 2]) {
    await inviteMember(contexts[0]!, trip, users[memberIndex]!, memberIndex)
    await joinTrip(contexts[memberIndex]!, trip.tripId)
  }
  return { ana, contexts, trip }
}

describe('three phones that edit one trip and sync at random', () => {
  it('converge, with each edit applied, knowingly replaced or shown to its author', async () => {
    await fc.assert(fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { ana, contexts, trip } = await seedThreePhones()
      const edits: (Edit & { context: TestContext })[] = []
      for (const [stepIndex, { action, phoneIndex, expenseIndex }] of steps.entries()) {
        const context = contexts[phoneIndex]!
        const expense = (await listExpensesById(context.database, trip.tripId))[expenseIndex]
        edits.push({ context, ...await runAction(context, trip, { action, stepNumber: stepIndex + 1, expense }) })
      }

      await syncPhones(...contexts)

      const { expenses, deletedExpenseIds } = await fetchTrip(ana, trip.tripId)
      const settledValues = [
        ...expenses.flatMap(expense => listValues(expense.id, expense)),
        ...deletedExpenseIds.flatMap(expenseId => listValues(expenseId, null)),
        ...edits.flatMap(edit => edit.replacedValues),
      ]
      for (const context of contexts) {
        const conflicts = await listConflicts(context.database, trip.tripId)
        const shownValues = conflicts.flatMap(conflict => listValues(conflict.recordId, conflict.ownRecord))
        const writtenValues = edits.filter(edit => edit.context === context).flatMap(edit => edit.writtenValues)
        expect(await readExpensesById(context, trip.tripId)).toEqual(keyBy(expenses.map(normalizeExpense), ({ id }) => id))
        expect(difference(writtenValues, [...settledValues, ...shownValues])).toEqual([])
      }
    }), PROPERTY_OPTIONS)
  })
})
