import { createReleaseEnvironment } from '@test/support/release-fixture'
import { openDatabase } from '@/db/open-database'
import { listUncheckedShoppingItems } from '@/services/shopping/shopping-list'

describe('the shopping list of release 1.0.0', () => {
  it('keeps its aisle order', async () => {
    const driver = await (await createReleaseEnvironment('1.0.0')).openSqlDriver()
    await driver.executeScript(`UPDATE aisles SET sort_index = iif(id = 'dairy', 0, 1)`)

    const items = await listUncheckedShoppingItems(await openDatabase(driver))

    expect(items.map(item => item.name)).toEqual(['Greek yoghurt', 'Bananas', 'Spinach', 'Chicken breast'])
  })
})
