import type { Database } from './database'
import { openBetterSqliteDriver } from '@test/support/better-sqlite-driver'
import fc from 'fast-check'
import { convertToKg } from '@/domain/units'
import { createDatabase } from './database'
import { insertRows, updateRows } from './rows'

let database: Database
beforeEach(async () => {
  database = createDatabase(await openBetterSqliteDriver(':memory:'))
  await database.executeScript('CREATE TABLE items (id TEXT, weight_kg REAL, done_at INTEGER) STRICT')
})

function listItems() {
  return database.listRows('SELECT id, weight_kg AS weightKg, done_at AS doneAt FROM items ORDER BY rowid')
}

describe('bulk writes', () => {
  it('store text, unrounded weights and instants exactly', async () => {
    const itemArbitrary = fc.record({
      id: fc.string({ unit: 'binary' }),
      weightKg: fc.option(fc.nat(500_000).map(hundredths => convertToKg(hundredths / 100, 'lb'))),
      doneAt: fc.maxSafeNat(),
    })
    await fc.assert(fc.asyncProperty(fc.array(itemArbitrary, { minLength: 20 }), async (items) => {
      await database.executeScript('DELETE FROM items')
      await insertRows(database, 'items', items)
      expect(await listItems()).toEqual(items)
    }), { seed: 1 })
  })

  it('update only the given columns of the given rows', async () => {
    await insertRows(database, 'items', ['a', 'b', 'c'].map(id => ({ id, weightKg: 20, doneAt: null })))

    await updateRows(database, 'items', [{ id: 'a', doneAt: 1 }, { id: 'c', doneAt: 3 }])

    expect(await listItems()).toEqual([
      { id: 'a', weightKg: 20, doneAt: 1 },
      { id: 'b', weightKg: 20, doneAt: null },
      { id: 'c', weightKg: 20, doneAt: 3 },
    ])
  })
})
