import type { SqlDriver } from '@/platform/sql-driver'
import { copyFileSync, existsSync, readFileSync } from 'node:fs'
import BetterSqlite from 'better-sqlite3'
import { createBetterSqliteDriver, openBetterSqliteDriver } from './better-sqlite-driver'

/** A newly installed database. The migrations and the catalogue take longer than most tests, so they run once per Jest run. */
export const TEMPLATE_PATH = '.cache/database-template.sqlite'

export async function openTemplateInMemory(): Promise<SqlDriver> {
  return createBetterSqliteDriver(new BetterSqlite(readFileSync(TEMPLATE_PATH)))
}

/** Opens `filePath`, which starts as a copy of the template. */
export async function openTemplateFile(filePath: string): Promise<SqlDriver> {
  if (!existsSync(filePath))
    copyFileSync(TEMPLATE_PATH, filePath)
  return openBetterSqliteDriver(filePath)
}
