import type { TestContext } from '@test/support/test-context'
import type { ShoppingItem } from '@/domain/shopping/shopping-list'
import { seedShoppingItems } from '@test/support/shopping'
import { createTestContext } from '@test/support/test-context'
import { deleteAisle } from '@/db/shopping/aisles'
import { listShoppingItemsNamed, updateShoppingItem, updateShoppingItemStates } from '@/db/shopping/shopping-items'
import { DEFAULT_LIST_ID } from '@/domain/shopping/shopping-list'
import { resolveAisleId } from './add-items'
import { listUncheckedShoppingItems, loadAisles } from './shopping-list'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
  await loadAisles(context.database)
})

const resolveAisle = (text: string) => resolveAisleId(context.database, { listId: DEFAULT_LIST_ID, text })
const listItems = () => listUncheckedShoppingItems(context.database)

async function setAllStates(state: ShoppingItem['state']) {
  await updateShoppingItemStates(context.database, { itemIds: (await listItems()).map(item => item.id), state })
}

describe('resolveAisleId', () => {
  it('prefers the last aisle of a name to its default aisle', async () => {
    await seedShoppingItems(context, 'Milk', { aisleId: 'drinks' })
    expect(await resolveAisle('milk 2 l')).toBe('drinks')
  })

  it('returns Other when the default aisle is deleted', async () => {
    await deleteAisle(context.database, 'dairy')
    expect(await resolveAisle('Milk')).toBe('other')
  })

  it('returns Household for a health product when there is no health aisle', async () => {
    await deleteAisle(context.database, 'health')
    expect(await resolveAisle('Paracetamol')).toBe('household')
  })
})

describe('addTypedItems', () => {
  it('keeps the quantity of a checked item that is added again', async () => {
    await seedShoppingItems(context, 'Milk 2 l')
    await setAllStates('checked')
    await seedShoppingItems(context, 'milk')
    expect(await listItems()).toMatchObject([{ name: 'Milk', quantity: '2 l' }])
  })

  it('keeps both quantities of an item that the text names twice', async () => {
    await seedShoppingItems(context, '2 eggs, 3 Eggs')
    expect(await listItems()).toMatchObject([{ name: 'eggs', quantity: '2 + 3' }])
  })

  it('rejects a name above the limit', async () => {
    await expect(seedShoppingItems(context, `rice, ${'a'.repeat(101)}`)).rejects.toThrow('at most 100, got 101')
  })
})

describe('updateShoppingItem', () => {
  it('merges a cleared item that has the new name', async () => {
    await seedShoppingItems(context, 'Milk')
    await setAllStates('cleared')
    await seedShoppingItems(context, 'Mlik')
    await updateShoppingItem(context.database, { ...(await listItems())[0]!, name: 'milk' })
    expect(await listShoppingItemsNamed(context.database, ['milk'])).toMatchObject([{ state: 'unchecked', addedCount: 2 }])
  })
})
