import type { TestContext } from '@test/support/test-context'
import { fillField, pressButton, pressRole } from '@test/support/interactions'
import { createAppContext, renderApp } from '@test/support/render-app'
import { seedShoppingItems } from '@test/support/shopping'
import { screen } from '@testing-library/react-native'
import { listAisles } from '@/db/shopping/aisles'
import { DEFAULT_LIST_ID } from '@/domain/shopping/shopping-list'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
  await seedShoppingItems(context, 'Milk 2 l, Apples')
  await renderApp(context, { name: 'Shopping' })
})

/** Sorted alphabetically, because recycled list rows are not in display order in the tree. */
const listItemLabels = () => screen.queryAllByRole('checkbox').map(element => element.props.accessibilityLabel).sort()

async function addItems(text: string) {
  await fillField('Add an item', text)
  await pressButton('Add')
}

describe('adding', () => {
  it('adds several items with their quantities', async () => {
    await addItems('rice, 6 eggs\n1,5 kg potatoes')
    expect(listItemLabels()).toEqual(['Apples', 'Milk, 2 l', 'eggs, 6', 'potatoes, 1,5 kg', 'rice'])
  })

  it('announces a replaced quantity, with Undo', async () => {
    await addItems('milk 1 l')
    expect(screen.getByText('Milk: 1 l instead of 2 l')).toBeOnTheScreen()

    await pressButton('Undo')
    expect(listItemLabels()).toContain('Milk, 2 l')
  })

  it('drops the aisle that was chosen for cleared text', async () => {
    await fillField('Add an item', 'Peas')
    await pressRole('radio', 'Drinks')
    await fillField('Add an item', '')
    await fillField('Add an item', 'Bread')
    expect(screen.getByRole('radio', { name: 'Bakery' })).toBeChecked()
  })

  it('refuses to rename an item to another one on the list', async () => {
    await pressButton('Edit Apples')
    await fillField('Name', 'MILK')
    await pressButton('Save')
    expect(screen.getByText('That name is already in use.')).toBeOnTheScreen()
  })
})

describe('sending a list', () => {
  it('shares its unchecked items by aisle', async () => {
    const handleShare = jest.fn()
    context.sharedTexts.subscribe(handleShare)
    await pressButton('Options for Groceries')
    await pressButton('Send as text')
    expect(handleShare).toHaveBeenCalledWith('Groceries:\n\nFruit and vegetables:\n- Apples\n\nDairy and eggs:\n- Milk (2 l)')
  })
})

describe('a second list', () => {
  beforeEach(async () => {
    await pressButton('Options for Groceries')
    await pressButton('New list')
    await fillField('Name', 'Market')
    await pressButton('Save')
    await addItems('Bread')
  })

  it('has its own items', async () => {
    expect(listItemLabels()).toEqual(['Bread'])

    await pressRole('radio', 'Groceries')
    expect(listItemLabels()).toEqual(['Apples', 'Milk, 2 l'])
  })

  it('has its own aisle order', async () => {
    await pressButton('Options for Market')
    await pressButton('Aisles')
    await pressButton('Move Bakery up')

    const getFirstAisleId = async (listId: string) => (await listAisles(context.database, listId))[0]!.id
    expect(await getFirstAisleId(context.settingsStore.getState().shoppingListId)).toBe('bakery')
    expect(await getFirstAisleId(DEFAULT_LIST_ID)).toBe('produce')
  })

  it('is filled by tapping what was bought before', async () => {
    await pressButton('Bought before')
    await pressRole('checkbox', 'Apples')
    await pressRole('checkbox', 'Bread')
    await pressButton('Back')
    expect(listItemLabels()).toEqual(['Apples'])
  })

  it('shows an empty state when a search of past items has no match', async () => {
    await pressButton('Bought before')
    await fillField('Search items', 'Saffron')
    expect(screen.getByRole('heading', { name: 'Nothing found' })).toBeOnTheScreen()
  })

  it('returns to the first list when it is deleted', async () => {
    await pressButton('Options for Market')
    await pressButton('Delete list')
    await pressButton('Delete')
    expect(listItemLabels()).toEqual(['Apples', 'Milk, 2 l'])
  })
})
