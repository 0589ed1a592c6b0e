import type { SqlExecutor } from './database'
import type { SqlValue } from '@/platform/sql-driver'
import { PAGE_SIZE } from '@/config/limits'
import { splitSearchWords } from '@/domain/text'

export interface SqlCondition {
  sql: string
  params: SqlValue[]
}

interface PageQuery {
  tableName: string
  /** A statement that selects from `tableName`, up to its WHERE clause. */
  selectSql: string
  conditions?: SqlCondition[]
  /** Columns of `tableName`. The rowid, which every index ends with, breaks ties in insertion order. */
  sortColumns: string[]
  direction: 'ASC' | 'DESC'
  /** The last row of the previous page, or null for the first page. */
  lastRow: { id: string } | null
}

export function joinConditions(operator: 'AND' | 'OR', conditions: readonly SqlCondition[]): SqlCondition {
  const identity = operator === 'AND' ? 'TRUE' : 'FALSE'
  return {
    sql: `(${[identity, ...conditions.map(condition => condition.sql)].join(` ${operator} `)})`,
    params: conditions.flatMap(condition => condition.params),
  }
}

/** Reads up to `PAGE_SIZE` rows after `lastRow`. Everything but the parameters becomes SQL text, so it must come from code. */
export function listPageRows<Row>(executor: SqlExecutor, query: PageQuery): Promise<Row[]> {
  const { tableName, selectSql, sortColumns, direction, lastRow } = query
  const keyColumns = [...sortColumns, 'rowid'].map(columnName => `${tableName}.${columnName}`)
  const conditions = [...query.conditions ?? []]
  if (lastRow) {
    const key = keyColumns.join(', ')
    const operator = direction === 'ASC' ? '>' : '<'
    conditions.push({ sql: `(${key}) ${operator} (SELECT ${key} FROM ${tableName} WHERE id = ?)`, params: [lastRow.id] })
  }
  return executor.listRows<Row>(
    `${selectSql} WHERE ${conditions.map(condition => condition.sql).join(' AND ') || 'TRUE'}
     ORDER BY ${keyColumns.map(column => `${column} ${direction}`).join(', ')} LIMIT ${PAGE_SIZE}`,
    conditions.flatMap(condition => condition.params),
  )
}

/** Matches rows whose `search_text` column, a result of `normalizeText`, contains every word of `searchText`. */
export function buildSearchConditions(searchText: string): SqlCondition[] {
  const words = splitSearchWords(searchText)
  // GLOB scans about twice as fast as instr(). Brackets make its wildcard characters literal.
  return words.map(word => ({ sql: 'search_text GLOB ?', params: [`*${word.replace(/[*?[]/g, '[$&]')}*`] }))
}
