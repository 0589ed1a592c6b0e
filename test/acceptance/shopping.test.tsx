import type { TestContext } from '@test/support/test-context'
import { fillField, flushUpdates, pressButton, pressRole } from '@test/support/interactions'
import { createAppContext, renderApp } from '@test/support/render-app'
import { fireEvent, screen } from '@testing-library/react-native'
import { listAisles } from '@/db/shopping/aisles'
import { listUncheckedShoppingItems, loadShoppingSections } from '@/services/shopping/shopping-list'

let context: TestContext

/** Sorted alphabetically, because recycled list rows are not in display order in the tree. */
function listLabels(role: string) {
  return screen.queryAllByRole(role).map(element => element.props.accessibilityLabel ?? element.props.children).sort()
}

async function addItem(name: string, aisleName?: string) {
  await fillField('Add an item', name)
  if (aisleName)
    await pressRole('radio', aisleName)
  await fireEvent(screen.getByLabelText('Add an item'), 'submitEditing')
  await flushUpdates()
}

async function clearMilk() {
  await pressRole('checkbox', 'Milk, 2 l')
  await pressButton('Clear checked')
}

beforeEach(async () => {
  context = await createAppContext()
  await renderApp(context, { name: 'Shopping' })
  await fillField('Quantity', '2 l')
  await addItem('Milk', 'Dairy and eggs')
  await addItem('Plátanos', 'Fruit and vegetables')
})

describe('shopping list', () => {
  it('shows only the aisles that have items', () => {
    expect(listLabels('heading')).toEqual(['Dairy and eggs', 'Fruit and vegetables', 'Shopping'])
  })

  it('moves a checked item down', async () => {
    await pressRole('checkbox', 'Plátanos')
    expect(await loadShoppingSections(context.database))
      .toMatchObject([{ items: [{ name: 'Milk' }] }, { aisle: null, items: [{ name: 'Plátanos' }] }])
  })

  it('restores cleared items with undo', async () => {
    await clearMilk()
    expect(listLabels('checkbox')).toEqual(['Plátanos'])

    await pressButton('Undo')
    expect(screen.getByRole('checkbox', { name: 'Milk, 2 l' })).toBeChecked()
  })

  it('edits an item', async () => {
    await pressButton('Edit Milk')
    await fillField('Quantity (optional)', '6')
    await pressButton('Save')
    expect(screen.getByRole('checkbox', { name: 'Milk, 6' })).toBeOnTheScreen()
  })
})

describe('quick add', () => {
  it('empties the field and does not blur it on submit', () => {
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('')
    expect(screen.getByLabelText('Add an item')).toHaveProp('submitBehavior', 'submit')
  })

  it('suggests a past item and returns it to its aisle', async () => {
    await clearMilk()
    await fillField('Add an item', 'mi')
    await pressButton('Add Milk')
    expect((await listUncheckedShoppingItems(context.database))[1])
      .toMatchObject({ name: 'Milk', aisleId: 'dairy', quantity: '' })
  })

  it('reuses the aisle of a name that is typed without accents', async () => {
    await addItem('platanos')
    expect(listLabels('heading')).toEqual(['Dairy and eggs', 'Fruit and vegetables', 'Shopping'])
  })

  it('does not duplicate an item that is on the list', async () => {
    await addItem(' milk ')
    expect(await listUncheckedShoppingItems(context.database)).toMatchObject([{ name: 'Plátanos' }, { quantity: '2 l' }])
  })

  it('preselects the aisle of a common product', async () => {
    await fillField('Add an item', 'Rye bread')
    expect(screen.getByRole('radio', { name: 'Bakery' })).toBeChecked()
  })

  it('ignores a blank name', async () => {
    await addItem('  ')
    expect(listLabels('checkbox')).toHaveLength(2)
  })
})

describe('aisles', () => {
  beforeEach(async () => {
    await pressButton('Options for Groceries')
    await pressButton('Aisles')
  })

  it('reorders the list', async () => {
    for (let moveCount = 0; moveCount < 3; moveCount++)
      await pressButton('Move Dairy and eggs up')
    expect(await listUncheckedShoppingItems(context.database)).toMatchObject([{ name: 'Milk' }, { name: 'Plátanos' }])
  })

  it('renames a default aisle', async () => {
    await pressButton('Dairy and eggs')
    await fillField('Name', 'Fridge')
    await pressButton('Save')
    await pressButton('Back')
    expect(listLabels('heading')).toContain('Fridge')
  })

  it('refuses the name of another aisle', async () => {
    await pressButton('Dairy and eggs')
    await fillField('Name', 'bakery')
    await pressButton('Save')
    expect(screen.getByText('That name is already in use.')).toBeOnTheScreen()
  })

  it('adds an aisle at the end', async () => {
    await pressButton('New aisle')
    await fillField('Name', 'Pets')
    await pressButton('Save')
    expect((await listAisles(context.database)).at(-1)).toMatchObject({ name: 'Pets' })
  })

  it('moves the items of a deleted aisle to Other', async () => {
    await pressButton('Dairy and eggs')
    await pressButton('Delete')
    await pressButton('Delete')
    await pressButton('Back')
    expect(listLabels('heading')).toContain('Other')
  })

  it('does not offer to delete Other', async () => {
    await pressButton('Other')

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull()
  })
})
