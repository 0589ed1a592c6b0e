import { openBetterSqliteDriver } from '@test/support/better-sqlite-driver'
import { openDatabase } from './open-database'

const ITEMS_MIGRATION = 'CREATE TABLE items (name TEXT)'

async function createItemsDatabase() {
  return openDatabase(await openBetterSqliteDriver(':memory:'), [ITEMS_MIGRATION])
}

/** An in-memory driver that stays open, so that it can be migrated more than once. */
async function createReusableDriver() {
  return { ...await openBetterSqliteDriver(':memory:'), close: async () => {} }
}

describe('runTransaction', () => {
  it('keeps a concurrent statement out of a transaction that rolls back', async () => {
    const database = await createItemsDatabase()

    await Promise.allSettled([
      database.runTransaction(async (transaction) => {
        await transaction.runStatement(`INSERT INTO items VALUES ('rolled back')`)
        throw new Error('Simulated failure')
      }),
      database.runStatement(`INSERT INTO items VALUES ('concurrent')`),
    ])

    expect(await database.listRows('SELECT name FROM items')).toEqual([{ name: 'concurrent' }])
  })

  it('reports SQLITE_FULL rather than the failed rollback that follows it', async () => {
    const database = await createItemsDatabase()
    await database.executeScript('PRAGMA max_page_count = 4')

    const write = database.runTransaction(transaction => transaction.runStatement('INSERT INTO items VALUES (zeroblob(1e6))'))

    await expect(write).rejects.toMatchObject({ code: 'SQLITE_FULL' })
  })
})

describe('openDatabase', () => {
  it('applies only the pending migrations and keeps the rows', async () => {
    const driver = await createReusableDriver()
    await openDatabase(driver, [ITEMS_MIGRATION])
    await driver.executeScript(`INSERT INTO items VALUES ('first')`)

    const database = await openDatabase(driver, [ITEMS_MIGRATION, 'ALTER TABLE items ADD quantity INTEGER'])

    expect(await database.listRows('SELECT * FROM items')).toEqual([{ name: 'first', quantity: null }])
  })

  it('rolls back every pending migration when one fails', async () => {
    const driver = await createReusableDriver()
    await openDatabase(driver, [ITEMS_MIGRATION])

    const opening = openDatabase(driver, [ITEMS_MIGRATION, 'DROP TABLE items', 'INVALID SQL'])

    await expect(opening).rejects.toMatchObject({ code: 'SQLITE_ERROR' })
    expect(await driver.queryRows('SELECT name FROM sqlite_schema', [])).toEqual([{ name: 'items' }])
    expect(await driver.queryRows('PRAGMA user_version', [])).toEqual([{ user_version: 1 }])
  })

  it('rejects a database from a newer release', async () => {
    const driver = await createReusableDriver()
    await driver.executeScript('PRAGMA user_version = 2')

    await expect(openDatabase(driver, [ITEMS_MIGRATION])).rejects.toThrow('user_version must be at most 1, got 2')
  })
})
