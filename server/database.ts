import type { PoolClient, QueryResultRow } from 'pg'
import type { Logger } from 'pino'
import type { ServerConfig } from './config'
import { join } from 'node:path'
import { runner as runMigrations } from 'node-pg-migrate'
import { DatabaseError, Pool, TypeOverrides, types } from 'pg'

/** The pool, or the client of an open transaction. */
export type SqlExecutor = Pool | PoolClient

const CONNECTION_TIMEOUT_MS = 5000

export async function migrateDatabase(config: ServerConfig, logger: Logger) {
  await runMigrations({
    databaseUrl: config.DATABASE_URL,
    dir: join(__dirname, 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    // Several processes can start at once.
    advisoryLockMode: 'wait',
    log: message => logger.info(message),
  })
}

/** `timestamptz` columns arrive as epoch milliseconds, and `bigint` columns as numbers. */
export function createPool(databaseUrl: string, poolSize: number, logger: Logger): Pool {
  const typeOverrides = new TypeOverrides()
  const parseTimestamp = types.getTypeParser(types.builtins.TIMESTAMPTZ)
  typeOverrides.setTypeParser(types.builtins.TIMESTAMPTZ, text => parseTimestamp(text).getTime())
  typeOverrides.setTypeParser(types.builtins.INT8, Number)
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: typeOverrides,
  })
  // Without listeners, a dropped connection ends the process. The pool listens only to its idle clients.
  const logError = (error: Error) => logger.warn({ err: error }, 'PostgreSQL connection failed')
  return pool.on('error', logError).on('connect', client => client.on('error', logError))
}

export async function listRows<Row extends QueryResultRow>(executor: SqlExecutor, sql: string, params: unknown[]) {
  return (await executor.query<Row>(sql, params)).rows
}

export async function findRow<Row extends QueryResultRow>(executor: SqlExecutor, sql: string, params: unknown[]) {
  const [row] = await listRows<Row>(executor, sql, params)
  return row ?? null
}

/** Returns the first column of each row. */
export async function listValues<Value = string>(executor: SqlExecutor, sql: string, params: unknown[]) {
  const { rows } = await executor.query<[Value]>({ text: sql, values: params, rowMode: 'array' })
  return rows.map(([value]) => value)
}

/** `fromClause` is the SQL after FROM. */
export async function countRows(executor: SqlExecutor, fromClause: string, params: unknown[]): Promise<number> {
  const [rowCount] = await listValues<number>(executor, `SELECT count(*) FROM ${fromClause}`, params)
  return rowCount!
}

/** Commits when `callback` resolves and rolls back when it rejects. */
export async function runTransaction<Result>(pool: Pool, callback: (transaction: PoolClient) => Promise<Result>) {
  const client = await pool.connect()
  try {
    await client.query('BEGIN')
    const result = await callback(client)
    await client.query('COMMIT')
    return result
  }
  catch (error) {
    await client.query('ROLLBACK')
    throw error
  }
  finally {
    client.release()
  }
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof DatabaseError && error.constraint === constraintName
}
