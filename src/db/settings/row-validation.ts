import type { ColumnValues, RowRange } from './table-rows'
import type { BackupTable } from '@/db/backup-table'
import type { SqlExecutor } from '@/db/database'
import { uniq } from 'es-toolkit/array/uniq'
import { memoize } from 'es-toolkit/function/memoize'
import { z } from 'zod'
import { findForeignKeyViolation, listForeignKeyColumns } from '@/db/schema'
import { createRowError } from '@/domain/settings/backup-error'

const compileArraySchema = memoize((valueSchema: z.ZodType) => z.compile(valueSchema.array()))

/** Rejects at the first row, in storage order, for which `condition` is false. */
async function validateCondition(executor: SqlExecutor, tableName: string, condition: string, description: string) {
  const row = await executor.findRow<{ rowIndex: number }>(
    `SELECT rowIndex FROM (SELECT row_number() OVER () - 1 AS rowIndex, (${condition}) AS isValid FROM ${tableName} NOT INDEXED)
     WHERE NOT isValid LIMIT 1`,
  )
  if (row)
    throw createRowError(tableName, row.rowIndex, `expected that ${description}`)
}

export async function validateForeignKeys(executor: SqlExecutor) {
  const violation = await findForeignKeyViolation(executor)
  if (!violation)
    return
  // SQLite does not identify the row in a WITHOUT ROWID table.
  const { tableName, parentTableName } = violation
  const columns = await listForeignKeyColumns(executor, violation)
  const key = columns.map(column => column.name).join(', ')
  const conditions = [
    ...columns.map(column => `${column.name} IS NULL`),
    `(${key}) IN (SELECT ${columns.map(column => column.parentName).join(', ')} FROM ${parentTableName})`,
  ]
  await validateCondition(executor, tableName, conditions.join(' OR '), `${parentTableName} has its ${key}`)
}

export async function validateRules(executor: SqlExecutor, { name, rules = {} }: BackupTable) {
  for (const [description, condition] of Object.entries(rules))
    await validateCondition(executor, name, condition, description)
}

/** Most values of a column repeat, so each is parsed once. */
export function validateValues(table: BackupTable, rowRange: RowRange, valuesByColumn: ColumnValues) {
  for (const [columnName, values] of Object.entries(valuesByColumn)) {
    const distinctValues = uniq(values)
    const issue = compileArraySchema(table.columns[columnName]!).safeParse(distinctValues).error?.issues[0]
    if (issue) {
      const rowIndex = rowRange.startIndex + values.indexOf(distinctValues[Number(issue.path[0])]!)
      throw createRowError(table.name, rowIndex, `${columnName}: ${issue.message}`)
    }
  }
}
