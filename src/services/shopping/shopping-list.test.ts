import type { TestContext } from '@test/support/test-context'
import { createTestContext } from '@test/support/test-context'
import { deleteAisle } from '@/db/shopping/aisles'
import { addShoppingItem, loadAisles, resolveAisleId } from './shopping-list'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
  await loadAisles(context.database)
})

describe('resolveAisleId', () => {
  it('prefers the last aisle of a name to its default aisle', async () => {
    await addShoppingItem(context.database, { newId: 'milk', name: 'Milk', quantity: '', aisleId: 'drinks' })
    expect(await resolveAisleId(context.database, 'milk')).toBe('drinks')
  })

  it('returns Other when the default aisle is deleted', async () => {
    await deleteAisle(context.database, 'dairy')
    expect(await resolveAisleId(context.database, 'Milk')).toBe('other')
  })
})
