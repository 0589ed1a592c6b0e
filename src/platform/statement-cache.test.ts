import { range } from 'es-toolkit/math/range'
import { createStatementCache, MAX_CACHED_STATEMENT_COUNT } from './statement-cache'

let preparedSql: string[]
let finalizedSql: string[]
let cache: ReturnType<typeof createStatementCache>

beforeEach(() => {
  preparedSql = []
  finalizedSql = []
  cache = createStatementCache(async (sql) => {
    preparedSql.push(sql)
    return {
      runStatement: () => Promise.reject(new Error('constraint failed')),
      queryRows: async () => [],
      finalize: async () => void finalizedSql.push(sql),
    }
  })
})

it('prepares a repeated statement once', async () => {
  await cache.queryRows('SELECT ?', [1])
  await cache.queryRows('SELECT ?', [2])

  expect(preparedSql).toEqual(['SELECT ?'])
})

it('prepares another copy for a concurrent call', async () => {
  await cache.queryRows('SELECT ?', [1])

  await Promise.all([cache.queryRows('SELECT ?', [2]), cache.queryRows('SELECT ?', [3])])

  expect(preparedSql).toEqual(['SELECT ?', 'SELECT ?'])
})

it('finalizes the least recently used statement above the limit', async () => {
  for (const index of [...range(MAX_CACHED_STATEMENT_COUNT), 0, MAX_CACHED_STATEMENT_COUNT])
    await cache.queryRows(`SELECT ${index}`, [])

  expect(finalizedSql).toEqual(['SELECT 1'])
})

it('finalizes a statement that fails', async () => {
  await expect(cache.runStatement('DELETE FROM notes', [])).rejects.toThrow('constraint failed')

  expect(finalizedSql).toEqual(['DELETE FROM notes'])
})
