import type { SqlExecutor } from './database'
import type { Migration } from './migrate'
import type { SqlDriver } from '@/platform/sql-driver'
import { openBetterSqliteDriver } from '@test/support/better-sqlite-driver'
import { openDatabase } from './open-database'

const ITEMS_MIGRATION = 'CREATE TABLE items (name TEXT)'

function openWithMigrations(driver: SqlDriver, migrations: Migration[]) {
  return openDatabase(driver, migrations.map(migration => () => migration))
}

async function createItemsDatabase() {
  return openWithMigrations(await openBetterSqliteDriver(':memory:'), [ITEMS_MIGRATION])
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
    await openWithMigrations(driver, [ITEMS_MIGRATION])
    await driver.executeScript(`INSERT INTO items VALUES ('first')`)

    const database = await openWithMigrations(driver, [ITEMS_MIGRATION, 'ALTER TABLE items ADD quantity INTEGER'])

    expect(await database.listRows('SELECT * FROM items')).toEqual([{ name: 'first', quantity: null }])
  })

  it('rolls back every pending migration when one fails', async () => {
    const driver = await createReusableDriver()
    await openWithMigrations(driver, [ITEMS_MIGRATION])

    const opening = openWithMigrations(driver, [ITEMS_MIGRATION, 'DROP TABLE items', 'INVALID SQL'])

    await expect(opening).rejects.toMatchObject({ code: 'SQLITE_ERROR' })
    expect(await driver.queryRows('SELECT name FROM sqlite_schema', [])).toEqual([{ name: 'items' }])
    expect(await driver.queryRows('PRAGMA user_version', [])).toEqual([{ user_version: 1 }])
  })

  it('rejects a database from a newer release', async () => {
    const driver = await createReusableDriver()
    await driver.executeScript('PRAGMA user_version = 2')

    await expect(openWithMigrations(driver, [ITEMS_MIGRATION])).rejects.toThrow('user_version must be at most 1, got 2')
  })
})

describe('a migration of a table with child rows', () => {
  const LISTS_MIGRATION = `
    CREATE TABLE lists (name TEXT PRIMARY KEY);
    CREATE TABLE entries (list_name TEXT REFERENCES lists ON DELETE CASCADE);
    INSERT INTO lists VALUES ('Café');
    INSERT INTO entries VALUES ('Café')`
  const REBUILD_MIGRATION = `
    CREATE TABLE new_lists (name TEXT PRIMARY KEY CHECK (name <> ''), label TEXT);
    INSERT INTO new_lists (name) SELECT name FROM lists;
    DROP TABLE lists;
    ALTER TABLE new_lists RENAME TO lists`

  async function migrateLists(...migrations: Migration[]) {
    const driver = await createReusableDriver()
    await openWithMigrations(driver, [LISTS_MIGRATION])
    return openWithMigrations(driver, [LISTS_MIGRATION, ...migrations])
  }

  it('keeps the child rows through a rebuild', async () => {
    const database = await migrateLists(REBUILD_MIGRATION)

    expect(await database.listRows('SELECT * FROM entries')).toEqual([{ list_name: 'Café' }])
  })

  it('enforces foreign keys afterwards', async () => {
    const database = await migrateLists(REBUILD_MIGRATION)

    await expect(database.runStatement(`INSERT INTO entries VALUES ('Unknown')`))
      .rejects
      .toMatchObject({ code: 'SQLITE_CONSTRAINT_FOREIGNKEY' })
  })

  it('fails when it leaves a child row without its parent', async () => {
    await expect(migrateLists('DELETE FROM lists')).rejects.toThrow('A row of entries has no parent in lists')
  })

  it('can be a function', async () => {
    async function updateLabels(transaction: SqlExecutor) {
      const { name } = await transaction.getRow<{ name: string }>('SELECT name FROM lists')
      await transaction.runStatement('UPDATE lists SET label = ?', [name.toUpperCase()])
    }

    const database = await migrateLists(REBUILD_MIGRATION, updateLabels)

    expect(await database.listRows('SELECT label FROM lists')).toEqual([{ label: 'CAFÉ' }])
  })
})
