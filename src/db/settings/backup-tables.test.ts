import type { TestContext } from '@test/support/test-context'
import { createPopulatedContext } from '@test/support/backup'
import { listColumns, listTableNames } from '@/db/schema'
import { BACKUP_TABLES, EXCLUDED_TABLE_NAMES } from './backup-tables'
import { countTableRows, listPhotoPaths } from './table-rows'

let context: TestContext
beforeAll(async () => {
  context = await createPopulatedContext()
})

it('lists every table as either exported or excluded', async () => {
  const listedNames = [...BACKUP_TABLES.map(table => table.name), ...EXCLUDED_TABLE_NAMES]

  expect(listedNames.sort()).toEqual((await listTableNames(context.database)).sort())
})

it('finds every file of the sample data through a photo column', async () => {
  expect((await listPhotoPaths(context.database)).sort()).toEqual(context.fileStore.listAllFiles().sort())
})

describe.each(BACKUP_TABLES)('table $name', ({ name, columns, derivedColumns, photoColumns = [] }) => {
  it('has a schema or a derivation for every column', async () => {
    const expectedNames = (await listColumns(context.database, name)).map(column => column.name)

    expect(Object.keys({ ...columns, ...derivedColumns }).sort()).toEqual(expectedNames.sort())
  })

  it('lists every path column as a photo column', () => {
    expect(photoColumns).toEqual(Object.keys(columns).filter(columnName => columnName.endsWith('path')))
  })

  it('has rows in the sample data', async () => {
    expect((await countTableRows(context.database))[name]).toBeGreaterThan(0)
  })
})
